import {
  createClosedCurvePath,
  createCrescentPath,
  createEllipse,
  createPointedPath,
  getPoint,
  interpolatePoint,
  translatePoint,
} from '../curves';
import type { FaceHalf } from '../face-half';
import { drawBothHalves, getOutline, type FaceGeometry } from '../geometry';
import {
  clipNodes,
  createRadialGradient,
  fillPath,
  fillSoftEllipse,
  strokePath,
  type SceneNode,
} from '../scene';
import type { FaceTones } from '../tones';

export function createHeadPath(geometry: FaceGeometry): string {
  return createClosedCurvePath(getOutline(geometry, 'skull'));
}

function shadeHalf({ anchors }: FaceHalf, tones: FaceTones): SceneNode[] {
  const { innerEye, outerEye, cheekApple, cheekHollow, noseWing, noseTip } = anchors;
  const eyeCenter = interpolatePoint(innerEye, outerEye, 0.5);
  return [
    fillSoftEllipse(createEllipse(translatePoint(cheekHollow, 12, 12), 62, 22, -62), tones.shadow, 0.2),
    fillSoftEllipse(createEllipse(cheekApple, 36, 28, -20), tones.flush, 0.17),
    fillSoftEllipse(createEllipse(translatePoint(cheekApple, -4, -17), 36, 19, -10), tones.light, 0.3),
    fillSoftEllipse(createEllipse(translatePoint(eyeCenter, 0, -7), 36, 19), tones.shadow, 0.32),
    fillSoftEllipse(createEllipse(translatePoint(innerEye, -6, -6), 12, 22, 14), tones.shadow, 0.34),
    fillSoftEllipse(createEllipse([noseWing[0] * 0.6, noseTip[1] - 12], 9, 34, -7), tones.shadow, 0.26),
  ];
}

function shadeMidline({ anchors, curves }: FaceHalf, tones: FaceTones): SceneNode[] {
  const { forehead, noseBridge, noseTip, noseBase, cupidsBow, chin } = anchors;
  const underLip = translatePoint(getPoint(curves.lowerLipBottom, 0), 0, 4);
  return [
    fillSoftEllipse(createEllipse(forehead, 60, 40), tones.light, 0.5),
    fillSoftEllipse(createEllipse(interpolatePoint(noseBridge, noseTip, 0.45), 8, 34), tones.light, 0.45),
    fillSoftEllipse(createEllipse(translatePoint(noseTip, 0, 6), 24, 14), tones.flush, 0.18),
    fillSoftEllipse(createEllipse(translatePoint(noseBase, 0, -2), 24, 9), tones.shadow, 0.6),
    fillSoftEllipse(createEllipse(translatePoint(noseTip, 0, 1), 10, 8), tones.light, 0.45),
    fillSoftEllipse(createEllipse(translatePoint(cupidsBow, 0, -6), 6, 10), tones.shadow, 0.18),
    fillSoftEllipse(createEllipse(underLip, 25, 9), tones.shadow, 0.48),
    fillSoftEllipse(createEllipse(translatePoint(chin, 0, -5), 26, 15), tones.light, 0.3),
  ];
}

/** Draws the skin of the head, lit from the front. */
export function drawHead(geometry: FaceGeometry, tones: FaceTones): SceneNode[] {
  const path = createHeadPath(geometry);
  const edgeShadow = createRadialGradient(
    [0.55, tones.shadow, 0],
    [0.8, tones.shadow, 0.08],
    [1, tones.shadow, 0.27],
  );
  return [
    fillPath(path, tones.skin),
    fillPath(path, edgeShadow),
    clipNodes(path, [
      ...drawBothHalves(geometry, (half) => shadeHalf(half, tones)),
      ...shadeMidline(geometry.right, tones),
    ]),
    strokePath(path, tones.shadow, 0.7, 0.65),
  ];
}

export function drawNostril({ anchors }: FaceHalf, tones: FaceTones): SceneNode[] {
  const { noseWing, noseBase } = anchors;
  const [wingX] = noseWing;
  const baseY = noseBase[1];
  const wing = [
    translatePoint(noseWing, -4, -11),
    translatePoint(noseWing, 0, -4),
    translatePoint(noseWing, -0.5, 2),
    translatePoint(noseWing, -6, 6),
  ];
  return [
    fillSoftEllipse(createEllipse(translatePoint(noseWing, 0, -1), 6, 12), tones.shadow, 0.3),
    fillPath(createPointedPath(wing, 1.2), tones.line, 0.42),
    fillPath(
      createCrescentPath([wingX * 0.24, baseY - 2.5], [wingX * 0.72, baseY - 4], 1.7, 3),
      tones.line,
      0.78,
    ),
  ];
}
