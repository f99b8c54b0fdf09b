import type { Point } from '../schemas/primitives';
import { LANDMARK_COUNT } from '../schemas/scan';
import {
  getDistance,
  getPoint,
  interpolatePoint,
  mirrorPoint,
  reverseCurve,
  translatePoint,
  type Curve,
} from './curves';
import { createFaceHalf, type AnchorName, type CurveName, type FaceHalf } from './face-half';
import { mergeNodes, mirrorNode } from './merge-nodes';
import type { SceneNode } from './scene';

/** The cheekbone width of every face in chart coordinates, whose origin lies between the level eyes. */
const FACE_WIDTH = 180;

/** A side of the image, not of the person. */
export type FaceSide = 'left' | 'right';

/** The left half is stored mirrored, so one drawing function serves both halves. */
export type FaceGeometry = Record<FaceSide, FaceHalf>;

/** The similarity transform from chart coordinates to photo pixels. */
interface FacePose {
  origin: Point;
  rollRadians: number;
  scale: number;
}

export function measureFacePose(landmarks: readonly Point[]): FacePose {
  if (landmarks.length !== LANDMARK_COUNT) {
    throw new RangeError(`landmarks must have ${LANDMARK_COUNT} points, received ${landmarks.length}`);
  }
  const leftEyeCorner = getPoint(landmarks, 33);
  const rightEyeCorner = getPoint(landmarks, 263);
  return {
    origin: interpolatePoint(leftEyeCorner, rightEyeCorner, 0.5),
    rollRadians: Math.atan2(rightEyeCorner[1] - leftEyeCorner[1], rightEyeCorner[0] - leftEyeCorner[0]),
    scale: getDistance(getPoint(landmarks, 234), getPoint(landmarks, 454)) / FACE_WIDTH,
  };
}

function rotatePoint([x, y]: Point, radians: number): Point {
  return [x * Math.cos(radians) - y * Math.sin(radians), x * Math.sin(radians) + y * Math.cos(radians)];
}

export function convertToPhotoPoint(chartPoint: Point, { origin, rollRadians, scale }: FacePose): Point {
  const [x, y] = rotatePoint(chartPoint, rollRadians);
  return [origin[0] + x * scale, origin[1] + y * scale];
}

/** Returns `landmarks` in chart coordinates. */
export function normalizeLandmarks(landmarks: readonly Point[]): Point[] {
  const { origin, rollRadians, scale } = measureFacePose(landmarks);
  return landmarks.map(([x, y]) =>
    rotatePoint([(x - origin[0]) / scale, (y - origin[1]) / scale], -rollRadians),
  );
}

/** Keeps each half where the photo has it. */
export function createPhotoGeometry(landmarks: readonly Point[]): FaceGeometry {
  const points = normalizeLandmarks(landmarks);
  return {
    left: createFaceHalf((leftIndex) => mirrorPoint(getPoint(points, leftIndex))),
    right: createFaceHalf((_, rightIndex) => getPoint(points, rightIndex)),
  };
}

/** The mesh rounds off the Cupid's bow, and a neutral mouth looks stern once it is drawn. */
function refineMouth(half: FaceHalf): FaceHalf {
  const shiftCurve = (name: CurveName, offsets: number[]): Curve =>
    half.curves[name].map((point, index) => translatePoint(point, 0, offsets[index] ?? 0));
  return {
    ...half,
    curves: {
      ...half.curves,
      upperLipTop: shiftCurve('upperLipTop', [0.9, -0.9, -0.6, -0.7, -1.5]),
      upperLipBottom: shiftCurve('upperLipBottom', [1.2, 0.4, -0.2, -0.3, -1.5]),
      lowerLipTop: shiftCurve('lowerLipTop', [1.2, 0.4, -0.2, -0.3, -1.5]),
      lowerLipBottom: shiftCurve('lowerLipBottom', [0.6, 0.6, 0.6, 0, -1.5]),
    },
  };
}

/** Averages the two halves, which cancels a slight turn of the head. */
export function createChartGeometry(landmarks: readonly Point[]): FaceGeometry {
  const points = normalizeLandmarks(landmarks);
  const averageHalf = createFaceHalf((leftIndex, rightIndex) =>
    interpolatePoint(mirrorPoint(getPoint(points, leftIndex)), getPoint(points, rightIndex), 0.5),
  );
  const half = refineMouth(averageHalf);
  return { left: half, right: half };
}

/** Converts points of a `FaceHalf` to chart coordinates. */
export function orientCurve(curve: Curve, side: FaceSide): Point[] {
  return side === 'left' ? curve.map(mirrorPoint) : [...curve];
}

/** `side` makes no difference to an anchor on the midline. */
export function getAnchorPoint(geometry: FaceGeometry, name: AnchorName, side: FaceSide = 'right'): Point {
  return getPoint(orientCurve([geometry[side].anchors[name]], side), 0);
}

/** Joins both halves of a curve that starts on the midline, from left to right. */
export function getFullCurve(geometry: FaceGeometry, name: CurveName): Point[] {
  return [
    ...orientCurve(geometry.left.curves[name], 'left').reverse(),
    ...geometry.right.curves[name].slice(1),
  ];
}

/** Returns a closed curve along the jaw and over `top`. */
export function getOutline(geometry: FaceGeometry, top: 'hairline' | 'skull'): Point[] {
  return [...getFullCurve(geometry, 'jaw'), ...reverseCurve(getFullCurve(geometry, top))];
}

export function drawBothHalves(
  geometry: FaceGeometry,
  drawHalf: (half: FaceHalf) => SceneNode[],
): SceneNode[] {
  const rightNodes = drawHalf(geometry.right);
  const leftNodes = geometry.left === geometry.right ? rightNodes : drawHalf(geometry.left);
  return mergeNodes(leftNodes.map(mirrorNode), rightNodes);
}
