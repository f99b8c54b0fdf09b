import {
  createEllipse,
  createTaperedPath,
  getPoint,
  interpolatePoint,
  joinCurves,
  reverseCurve,
  translatePoint,
  type Curve,
} from '../curves';
import { drawBothHalves, getFullCurve, type FaceGeometry } from '../geometry';
import { createLinearGradient, fillPath, fillSoftEllipse, strokePath, type SceneNode } from '../scene';
import { adjustColor, type FaceTones } from '../tones';

const LIP_SHADOW_HEX = '#3A0E10';
const SEAM_WIDTHS = [0.7, 1.4, 0.9, 1, 1.4, 1, 0.9, 1.4, 0.7];

export function createMouthPath(geometry: FaceGeometry): string {
  return joinCurves(
    getFullCurve(geometry, 'upperLipTop'),
    reverseCurve(getFullCurve(geometry, 'lowerLipBottom')),
  );
}

/** Returns the line on which the lips meet, from left to right. */
export function getLipSeam(geometry: FaceGeometry): Curve {
  const lowerEdge = getFullCurve(geometry, 'lowerLipTop');
  return getFullCurve(geometry, 'upperLipBottom').map((point, index) =>
    interpolatePoint(point, getPoint(lowerEdge, index), 0.5),
  );
}

export function drawLipColor(geometry: FaceGeometry, tones: FaceTones): SceneNode[] {
  const path = createMouthPath(geometry);
  return [strokePath(path, tones.lip, 1.6, 0.3), fillPath(path, tones.lip, 0.92)];
}

/** Translucent light and shadow, drawn over bare lips and lipstick alike. */
export function drawLipShading(geometry: FaceGeometry, tones: FaceTones): SceneNode[] {
  const seam = getLipSeam(geometry);
  const { anchors, curves } = geometry.right;
  const seamCenter = getPoint(curves.upperLipBottom, 0);
  const upperShadow = createLinearGradient(
    anchors.cupidsBow,
    seamCenter,
    [0, LIP_SHADOW_HEX, 0.04],
    [1, LIP_SHADOW_HEX, 0.26],
  );
  const lowerShadow = createLinearGradient(
    seamCenter,
    getPoint(curves.lowerLipBottom, 0),
    [0, LIP_SHADOW_HEX, 0.2],
    [0.4, LIP_SHADOW_HEX, 0],
    [0.7, LIP_SHADOW_HEX, 0],
    [1, LIP_SHADOW_HEX, 0.13],
  );
  return [
    fillPath(joinCurves(getFullCurve(geometry, 'upperLipTop'), reverseCurve(seam)), upperShadow),
    fillPath(joinCurves(getFullCurve(geometry, 'lowerLipBottom'), reverseCurve(seam)), lowerShadow),
    fillSoftEllipse(createEllipse(anchors.lowerLip, 17, 4.5), adjustColor(tones.lip, 38, 0.6), 0.36),
    ...drawBothHalves(geometry, (half) => [
      fillSoftEllipse(
        createEllipse(translatePoint(half.anchors.mouthCorner, 1, -2), 7, 5, -35),
        tones.shadow,
        0.4,
      ),
    ]),
    fillPath(createTaperedPath(seam, SEAM_WIDTHS), LIP_SHADOW_HEX, 0.68),
  ];
}
