import type { EyeShape } from '../../schemas/vocabulary';
import {
  createCrescentPath,
  createCurvePath,
  createEllipse,
  createEllipsePath,
  createPointedPath,
  createRange,
  createTaperedPath,
  getCurvePoint,
  getDistance,
  getNoise,
  interpolatePoint,
  projectPoint,
  translatePoint,
} from '../curves';
import {
  clipNodes,
  createRadialGradient,
  fillPath,
  fillSoftEllipse,
  strokePath,
  type SceneNode,
} from '../scene';
import { adjustColor, type FaceTones } from '../tones';
import { bendCurve, createEyeOpeningPath, type EyeGeometry } from './eye-geometry';

const IRIS_RADIUS_TO_EYE_WIDTH = 0.212;
const PUPIL_RADIUS_TO_IRIS = 0.4;
const LASH_LINE_WIDTHS = [0.4, 1.1, 1.6, 1.9, 2.1, 2, 0.9];
const BARE_LASHES = { count: 15, length: 6, width: 0.55 };

interface LashStyle {
  count: number;
  length: number;
  width: number;
}

/** Lashes fan outward and lengthen toward the outer corner; on a closed eye they point down. */
export function createLashesPath(eye: EyeGeometry, { count, length, width }: LashStyle): string {
  const verticalSign = eye.isClosed ? 1 : -1;
  const foreshortening = eye.isClosed ? 1 : 0.8;
  return createRange(count, 0.16, 0.99)
    .map((position, index) => {
      const root = getCurvePoint(eye.lashLine, position);
      const direction = verticalSign * (104 - 78 * position + 10 * getNoise(index, 1));
      const lashLength = length * foreshortening * (0.35 + 0.65 * position + 0.2 * getNoise(index, 2));
      const tip = projectPoint(root, direction, lashLength);
      return createCrescentPath(root, tip, -lashLength * 0.13, width);
    })
    .join('');
}

/** The parts of the eye that eyeshadow covers. */
export function drawEyelid(eye: EyeGeometry, eyeShape: EyeShape, tones: FaceTones): SceneNode[] {
  const crease = eyeShape === 'hooded' ? bendCurve(eye.crease, 1.5, 1) : eye.crease;
  const creaseOpacity = eye.isClosed ? 0.16 : 0.42;
  const lidHighlight = createEllipse(translatePoint(eye.center, -1, -1), 19, 8);
  const underEyeShadow = createEllipse(translatePoint(getCurvePoint(eye.lowerLashLine, 0.55), 0, 2), 25, 7);
  return [
    fillSoftEllipse(underEyeShadow, tones.shadow, 0.3),
    fillSoftEllipse(lidHighlight, tones.light, 0.6),
    fillPath(createPointedPath(crease, 1.1), tones.line, eyeShape === 'monolid' ? 0 : creaseOpacity),
  ];
}

export function drawEyeball(eye: EyeGeometry, tones: FaceTones): SceneNode[] {
  const openingPath = createEyeOpeningPath(eye);
  const radius = getDistance(eye.innerCorner, eye.outerCorner) * IRIS_RADIUS_TO_EYE_WIDTH;
  const [, irisY] = interpolatePoint(
    getCurvePoint(eye.lashLine, 0.5),
    getCurvePoint(eye.lowerLashLine, 0.5),
    0.38,
  );
  const irisCenter = translatePoint([eye.center[0], irisY], 0.3, 0);
  const irisFill = createRadialGradient(
    [0.35, tones.iris],
    [0.68, adjustColor(tones.iris, 9, 1.25)],
    [0.86, tones.iris],
    [1, adjustColor(tones.iris, -20)],
  );
  return [
    fillPath(openingPath, tones.sclera),
    clipNodes(openingPath, [
      fillSoftEllipse(createEllipse(eye.innerCorner, 7, 7), tones.flush, 0.9),
      fillSoftEllipse(createEllipse(eye.outerCorner, 10, 9), tones.shadow, 0.5),
      fillPath(createEllipsePath(irisCenter, radius), irisFill),
      fillPath(createEllipsePath(irisCenter, radius * PUPIL_RADIUS_TO_IRIS), '#120C0A'),
      strokePath(createCurvePath(eye.lashLine), tones.lash, 5.5, 0.2),
      fillPath(createEllipsePath(translatePoint(irisCenter, 0, -radius * 0.36), 1.7, 1.3), '#FFFFFF', 0.9),
    ]),
    fillPath(createTaperedPath(eye.lowerLashLine, [0.4, 0.5, 0.6, 0.8, 1, 1.2, 1]), tones.line, 0.6),
  ];
}

export function drawLashLine(eye: EyeGeometry, tones: FaceTones): SceneNode[] {
  return [
    fillPath(createTaperedPath(eye.lashLine, LASH_LINE_WIDTHS), tones.lash, 0.92),
    fillPath(createLashesPath(eye, BARE_LASHES), tones.lash, 0.8),
  ];
}
