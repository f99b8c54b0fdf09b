import { convertHexToLch, convertLchToHex } from '../color/color';
import { clampValue, convertToDegrees } from '../math/scalar';
import type { LookZone } from '../schemas/look-template';
import type { Point } from '../schemas/primitives';
import type { ScanResult } from '../schemas/scan';
import { createClosedCurvePath, formatPoint } from './curves';
import type { ChartOverlay } from './face-chart';
import { createEyeGeometry, createEyeOpeningPath } from './features/eye-geometry';
import {
  convertToPhotoPoint,
  createPhotoGeometry,
  getOutline,
  measureFacePose,
  orientCurve,
  type FaceGeometry,
  type FaceSide,
} from './geometry';
import { drawZoneMark, selectGuideColor } from './guides';
import type { MakeupLayer, MakeupSurface } from './makeup/layer';
import { paintLayers } from './makeup/paint-layers';
import { clipNodes, transformNodes, type Scene, type ViewBox } from './scene';

export type PhotoFace = Pick<ScanResult, 'landmarks' | 'photoSize' | 'coloring' | 'faceShape' | 'eyeShape'>;

const BRIGHTENING_ZONES: readonly LookZone[] = ['base', 'under_eyes', 'highlight', 'inner_corners'];

/** Returns the closed outline of the face, hairline included, as an SVG path in photo pixels. */
export function createPhotoOutlinePath(landmarks: readonly Point[]): string {
  const pose = measureFacePose(landmarks);
  const outline = getOutline(createPhotoGeometry(landmarks), 'hairline');
  return createClosedCurvePath(outline.map((point) => convertToPhotoPoint(point, pose)));
}

/** Returns where a span of `length` starts, as near to centered on `center` as the photo allows. */
function fitSpan(center: number, length: number, photoLength: number): number {
  const remainingLength = photoLength - length;
  return remainingLength < 0 ? remainingLength / 2 : clampValue(center - length / 2, 0, remainingLength);
}

/**
 * Returns the part of the photo that frames the face as `chartViewBox` does, shrunk and moved to fit inside it.
 *
 * @param maxZoom How much larger than in the chart the face may get. Past it, the crop exceeds the photo.
 */
export function getPhotoCrop(
  { landmarks, photoSize }: Pick<PhotoFace, 'landmarks' | 'photoSize'>,
  chartViewBox: ViewBox,
  maxZoom = Infinity,
): ViewBox {
  const pose = measureFacePose(landmarks);
  const fittingScale = Math.min(photoSize.width / chartViewBox.width, photoSize.height / chartViewBox.height);
  const scale = clampValue(fittingScale, pose.scale / maxZoom, pose.scale);
  const width = chartViewBox.width * scale;
  const height = chartViewBox.height * scale;
  const [centerX, centerY] = convertToPhotoPoint(
    [chartViewBox.x + chartViewBox.width / 2, chartViewBox.y + chartViewBox.height / 2],
    pose,
  );
  return {
    x: fitSpan(centerX, width, photoSize.width),
    y: fitSpan(centerY, height, photoSize.height),
    width,
    height,
  };
}

/** A photo of a face is darker and grayer than its chart, so the chart's colors would glow on it. */
function dimForPhoto(layer: MakeupLayer): MakeupLayer {
  const { l, c, h } = convertHexToLch(layer.hex);
  const lightnessScale = BRIGHTENING_ZONES.includes(layer.zone) ? 0.92 : 0.76;
  return { ...layer, hex: convertLchToHex({ l: l * lightnessScale, c: c * 0.8, h }) };
}

function createEyeHolePath(geometry: FaceGeometry, side: FaceSide): string {
  const eye = createEyeGeometry(geometry[side], 'photo');
  return createEyeOpeningPath({
    ...eye,
    lashLine: orientCurve(eye.lashLine, side),
    lowerLashLine: orientCurve(eye.lowerLashLine, side),
  });
}

/** Returns makeup to lay over the scan photo, clipped to the face without its eyes. `viewBox` is in photo pixels. */
export function createPhotoOverlay(face: PhotoFace, overlay: Omit<ChartOverlay, 'arrows'>): Scene {
  const { layers = [], markedZone, viewBox = { x: 0, y: 0, ...face.photoSize } } = overlay;
  const geometry = createPhotoGeometry(face.landmarks);
  const surface: MakeupSurface = {
    geometry,
    faceShape: face.faceShape,
    eyeShape: face.eyeShape,
    eyeState: 'photo',
  };
  const { skinNodes, lashLineNodes } = paintLayers(surface, layers.map(dimForPhoto));
  const skinPath =
    createClosedCurvePath(getOutline(geometry, 'hairline')) +
    createEyeHolePath(geometry, 'left') +
    createEyeHolePath(geometry, 'right');
  const markNodes = markedZone
    ? drawZoneMark(surface, markedZone, selectGuideColor(face.coloring.skinHex))
    : [];

  const { origin, rollRadians, scale } = measureFacePose(face.landmarks);
  const rollDegrees = convertToDegrees(rollRadians);
  const transform = `translate(${formatPoint(origin)}) rotate(${rollDegrees.toFixed(2)}) scale(${scale.toFixed(4)})`;
  return {
    viewBox,
    nodes: [transformNodes(transform, [clipNodes(skinPath, [...skinNodes, ...lashLineNodes, ...markNodes])])],
  };
}
