import {
  createClosedCurvePath,
  createCurvePath,
  createEllipse,
  createPointedPath,
  joinCurves,
  mirrorPoint,
  translatePoint,
  type Curve,
} from '../curves';
import type { FaceHalf } from '../face-half';
import { drawBothHalves, type FaceGeometry } from '../geometry';
import { parsePoints } from '../point-list';
import { clipNodes, fillPath, fillSoftEllipse, strokePath, type SceneNode } from '../scene';
import type { FaceTones } from '../tones';

/** Relative to the neck's edge at the height of the chin. */
const NECK_OFFSETS = parsePoints('6,-70 1,-20 1,12 10,38 38,57');
/** Relative to the chin. They leave the default view box through its bottom edge. */
const SHOULDER_OFFSETS = parsePoints('134,74 166,102 184,160 190,300');
const NECK_TO_JAW_RATIO = 0.7;

/** Relative to the `earFront` anchor. */
const EAR_OUTLINE = parsePoints('-6,-16 2,-27 9,-27 12,-15 9,2 4,15 1,24 -4,28 -10,24');
const EAR_RIM = parsePoints('1,-18 5,-23 8.5,-17 7,-4 2,9');

function getBodyEdge({ anchors }: FaceHalf): Curve {
  const chinY = anchors.chinTip[1];
  return [
    ...NECK_OFFSETS.map((offset) => translatePoint(offset, anchors.jawAngle[0] * NECK_TO_JAW_RATIO, chinY)),
    ...SHOULDER_OFFSETS.map((offset) => translatePoint(offset, 0, chinY)),
  ];
}

function shadeBodyHalf({ anchors }: FaceHalf, tones: FaceTones): SceneNode[] {
  const { neckSide, collarbone } = anchors;
  const collarboneLine = parsePoints('-40,9 -26,3 4,0 44,-3').map((offset) =>
    translatePoint(offset, ...collarbone),
  );
  return [
    fillSoftEllipse(createEllipse(translatePoint(neckSide, 13, -8), 20, 62, 4), tones.shadow, 0.4),
    fillSoftEllipse(createEllipse(translatePoint(collarbone, -2, -8), 34, 9, -6), tones.shadow, 0.22),
    fillSoftEllipse(createEllipse(translatePoint(collarbone, 6, 5), 52, 7, -5), tones.light, 0.45),
    fillPath(createPointedPath(collarboneLine, 1.3), tones.shadow, 0.35),
  ];
}

export function drawNeckAndShoulders(geometry: FaceGeometry, tones: FaceTones): SceneNode[] {
  const path = joinCurves(getBodyEdge(geometry.left).map(mirrorPoint).reverse(), getBodyEdge(geometry.right));
  const { chinTip } = geometry.right.anchors;
  return [
    fillPath(path, tones.skin),
    clipNodes(path, [
      fillSoftEllipse(createEllipse(translatePoint(chinTip, 0, -18), 92, 58), tones.shadow, 0.62, 'dense'),
      fillSoftEllipse(createEllipse(translatePoint(chinTip, 0, 70), 14, 14), tones.shadow, 0.16),
      ...drawBothHalves(geometry, (half) => shadeBodyHalf(half, tones)),
    ]),
    strokePath(path, tones.shadow, 0.7, 0.45),
  ];
}

export function drawEar({ anchors }: FaceHalf, tones: FaceTones): SceneNode[] {
  const { earFront } = anchors;
  const outline = EAR_OUTLINE.map((offset) => translatePoint(offset, ...earFront));
  const rim = EAR_RIM.map((offset) => translatePoint(offset, ...earFront));
  return [
    fillPath(createClosedCurvePath(outline), tones.skin),
    fillPath(createClosedCurvePath(outline), tones.flush, 0.16),
    fillSoftEllipse(createEllipse(translatePoint(earFront, 0, -2), 10, 28, 8), tones.shadow, 0.85),
    fillPath(createPointedPath(rim, 1.8), tones.shadow, 0.7),
    strokePath(createCurvePath(outline), tones.shadow, 0.7, 0.6),
  ];
}
