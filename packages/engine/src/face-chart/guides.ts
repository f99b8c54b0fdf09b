import { convertHexToLab } from '../color/color';
import type { Point } from '../schemas/primitives';
import {
  createClosedCurvePath,
  createCurvePath,
  createEllipsePath,
  formatPoint,
  getCurveDirection,
  getCurvePoint,
  interpolatePoint,
  projectPoint,
  reverseCurve,
  createRange,
  sampleCurve,
  translatePoint,
  type Curve,
  type Ellipse,
} from './curves';
import type { FaceHalf } from './face-half';
import { bendCurve, createEyeGeometry } from './features/eye-geometry';
import { drawBothHalves, getFullCurve, orientCurve, type FaceSide } from './geometry';
import { getEyeshadowEllipse } from './makeup/eyeshadow';
import { getComplexionEllipses, getShapedBrow } from './makeup/face-placement';
import { isEyeZone, type MakeupSurface, type ZoneTarget } from './makeup/layer';
import { getFloatingLine, getLinerTip } from './makeup/liner';
import { fillPath, getEllipseShape, strokePath, type PathNode, type SceneNode } from './scene';

type Shape = Pick<PathNode, 'path' | 'transform'>;

const MAX_SKIN_LIGHTNESS_FOR_WHITE = 75;
const DOT_SIZE = 1.4;
/** The zones of the eye are small, and shown in close-up. */
const EYE_DOT_SIZE = 0.9;
const ARROWHEAD_LENGTH = 5.5;
const ARROWHEAD_ANGLE = 148;

function getMajorAxis({ center, radiusX, rotation }: Ellipse): Curve {
  return [
    projectPoint(center, rotation, -radiusX * 0.8),
    center,
    projectPoint(center, rotation, radiusX * 0.8),
  ];
}

function getHalfStrokes(half: FaceHalf, surface: MakeupSurface, target: ZoneTarget): Curve[] {
  const eye = createEyeGeometry(half, surface.eyeState);
  switch (target.zone) {
    case 'brows':
      return [getShapedBrow(half, surface)];
    case 'lids':
    case 'inner_corners':
      return [getMajorAxis(getEyeshadowEllipse(eye, target, surface.eyeShape))];
    case 'crease':
      return [reverseCurve(eye.crease)];
    case 'lower_lash_line':
      return [reverseCurve(bendCurve(eye.lowerLashLine, 0, 4))];
    case 'liner': {
      const tip = getLinerTip(eye, target, surface.eyeShape);
      return [target.technique === 'floating' ? getFloatingLine(eye, tip) : [...eye.lashLine, tip]];
    }
    case 'lashes':
      return [bendCurve(eye.lashLine, 0, eye.isClosed ? 3 : -3)];
    case 'lips':
      return [bendCurve(half.curves.upperLipBottom, -3, -2), bendCurve(half.curves.lowerLipTop, 3, 3)];
    default:
      return getComplexionEllipses(half, target, surface.faceShape).map(getMajorAxis);
  }
}

/** Returns the curves along which a brush applies `target` on one side, in chart coordinates. */
export function getZoneStrokes(surface: MakeupSurface, target: ZoneTarget, side: FaceSide): Point[][] {
  return getHalfStrokes(surface.geometry[side], surface, target).map((stroke) => orientCurve(stroke, side));
}

/** Returns an outline with round ends at `margin` from `curve`. */
function surroundCurve(curve: Curve, margin: number): Shape {
  const getMarginPoint = (position: number, angle: number): Point =>
    projectPoint(getCurvePoint(curve, position), getCurveDirection(curve, position) + angle, margin);
  return {
    path: createClosedCurvePath([
      getMarginPoint(0, 180),
      ...createRange(5).map((position) => getMarginPoint(position, -90)),
      getMarginPoint(1, 0),
      ...createRange(5, 1, 0).map((position) => getMarginPoint(position, 90)),
    ]),
  };
}

/** An open line marks each zone along the lashes, since an outline would cross the eye. */
function getHalfShapes(half: FaceHalf, surface: MakeupSurface, target: ZoneTarget): Shape[] {
  const eye = createEyeGeometry(half, surface.eyeState);
  const strokes = getHalfStrokes(half, surface, target);
  const offsetStrokes = (offset: number): Shape[] =>
    strokes.map((stroke) => ({ path: createCurvePath(bendCurve(sampleCurve(stroke, 4), 0, offset)) }));
  switch (target.zone) {
    case 'lids':
      return [
        {
          path: createCurvePath([
            eye.innerCorner,
            ...bendCurve(eye.crease, -2, -2).slice(1, -1),
            eye.outerCorner,
          ]),
        },
      ];
    case 'inner_corners':
      return [{ path: createEllipsePath(translatePoint(eye.innerCorner, -3, 0), 5) }];
    case 'brows':
      return strokes.map((stroke) => surroundCurve(stroke, 6.5));
    case 'crease':
      return offsetStrokes(-2);
    case 'liner':
      return offsetStrokes(-6.5);
    case 'lashes':
      return offsetStrokes(eye.isClosed ? 8 : -6);
    case 'lower_lash_line':
      return offsetStrokes(eye.isClosed ? 5 : 1);
    default:
      return getComplexionEllipses(half, target, surface.faceShape).map(getEllipseShape);
  }
}

function drawDottedLine(shape: Shape, hex: string, dotSize: number): SceneNode {
  return {
    kind: 'path',
    ...shape,
    opacity: 1,
    stroke: { hex, width: dotSize, dashArray: `0.1 ${(dotSize * 2.4).toFixed(1)}` },
  };
}

function getMouthShape({ geometry }: MakeupSurface): Shape {
  const lowerEdge = reverseCurve(getFullCurve(geometry, 'lowerLipBottom')).slice(1, -1);
  const center = getCurvePoint(geometry.right.curves.lowerLipTop, 0);
  const outline = [...getFullCurve(geometry, 'upperLipTop'), ...lowerEdge];
  return { path: createClosedCurvePath(outline.map((point) => interpolatePoint(center, point, 1.24))) };
}

/** Returns the color of marks and arrows: white, except on skin too light to show it. */
export function selectGuideColor(skinHex: string): string {
  return convertHexToLab(skinHex).l > MAX_SKIN_LIGHTNESS_FOR_WHITE ? '#6B4A3A' : '#FFFFFF';
}

/** Marks a zone with dots. Base covers the whole face, so arrows show the way to blend it. */
export function drawZoneMark(surface: MakeupSurface, target: ZoneTarget, hex: string): SceneNode[] {
  if (target.zone === 'lips') return [drawDottedLine(getMouthShape(surface), hex, DOT_SIZE)];
  const dotSize = isEyeZone(target.zone) ? EYE_DOT_SIZE : DOT_SIZE;
  return drawBothHalves(surface.geometry, (half) =>
    target.zone === 'base'
      ? getHalfStrokes(half, surface, target).flatMap((stroke) => drawArrow(stroke, hex))
      : getHalfShapes(half, surface, target).map((shape) => drawDottedLine(shape, hex, dotSize)),
  );
}

/** Draws an arrow along `curve`, with a dot where the movement starts. */
export function drawArrow(curve: Curve, hex: string): SceneNode[] {
  const end = getCurvePoint(curve, 1);
  const formatBarb = (angle: number): string =>
    formatPoint(projectPoint(end, getCurveDirection(curve, 1) + angle, ARROWHEAD_LENGTH));
  const path = `${createCurvePath(curve)}M${formatBarb(ARROWHEAD_ANGLE)}L${formatPoint(end)}L${formatBarb(-ARROWHEAD_ANGLE)}`;
  return [strokePath(path, hex, 1.1), fillPath(createEllipsePath(getCurvePoint(curve, 0), 1.8), hex)];
}
