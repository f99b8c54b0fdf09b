import type { Intensity } from '../../schemas/look-template';
import type { Point } from '../../schemas/primitives';
import type { EyeShape } from '../../schemas/vocabulary';
import {
  createPointedPath,
  createTaperedPath,
  getCurvePoint,
  joinCurves,
  projectPoint,
  reverseCurve,
  sampleCurve,
  translatePoint,
} from '../curves';
import { bendCurve, type EyeGeometry } from '../features/eye-geometry';
import { createLashesPath } from '../features/eyes';
import { fillPath, strokeSoftPath, type SceneNode } from '../scene';
import type { MakeupLayer, ZoneTarget } from './layer';

interface LinerShape {
  /** Thickness at each lash line point before the outer corner. */
  thicknesses: readonly number[];
  /** Degrees above the horizontal. */
  wingAngle: number;
  wingLength: number;
}

const LINER_SHAPES: Record<EyeShape, LinerShape> = {
  almond: { thicknesses: [0.3, 1.2, 1.8, 2.3, 2.8, 3.3], wingAngle: 30, wingLength: 12 },
  round: { thicknesses: [0.2, 0.7, 1, 1.4, 2.3, 3.3], wingAngle: 18, wingLength: 14 },
  upturned: { thicknesses: [0.5, 1.5, 2, 2.2, 2.3, 2.5], wingAngle: 23, wingLength: 11 },
  downturned: { thicknesses: [0.2, 0.8, 1.3, 2, 3.1, 4.4], wingAngle: 44, wingLength: 12 },
  hooded: { thicknesses: [0.2, 0.8, 1.1, 1.3, 1.7, 2.8], wingAngle: 22, wingLength: 12 },
  monolid: { thicknesses: [0.6, 2.2, 3.2, 3.8, 4, 4.2], wingAngle: 28, wingLength: 11 },
};
const THICKNESS_SCALES: Record<Intensity, number> = { sheer: 0.65, medium: 0.95, bold: 1.3 };
const WINGLESS_LENGTH = 4;
const MASCARA_LASHES = {
  sheer: { count: 15, length: 7.5, width: 0.7 },
  medium: { count: 18, length: 9, width: 0.85 },
  bold: { count: 22, length: 10.5, width: 1 },
};

export function getLinerTip(
  eye: EyeGeometry,
  { technique = 'classic' }: ZoneTarget,
  eyeShape: EyeShape,
): Point {
  const { wingAngle, wingLength } = LINER_SHAPES[eyeShape];
  const hasWing = technique !== 'classic' && technique !== 'smoky';
  return projectPoint(eye.outerCorner, -wingAngle, hasWing ? wingLength : WINGLESS_LENGTH);
}

/** Returns the line above the crease that a floating liner follows to the tip of the wing. */
export function getFloatingLine(eye: EyeGeometry, tip: Point): Point[] {
  return [...sampleCurve(bendCurve(eye.crease, -1, -2), 4, 0.08, 0.8), tip];
}

export function paintLiner(
  eye: EyeGeometry,
  eyeShape: EyeShape,
  layer: MakeupLayer,
  opacity: number,
): SceneNode[] {
  const { hex, technique, intensity } = layer;
  const tip = getLinerTip(eye, layer, eyeShape);
  const { thicknesses } = LINER_SHAPES[eyeShape];
  const upperEdge = thicknesses.map((thickness, index) =>
    translatePoint(
      getCurvePoint(eye.lashLine, index / thicknesses.length),
      0,
      -0.5 - thickness * THICKNESS_SCALES[intensity],
    ),
  );
  const path = joinCurves(
    eye.lashLine,
    [translatePoint(eye.outerCorner, 0.5, 0.4), tip],
    [tip, ...reverseCurve(upperEdge)],
  );
  const line = fillPath(path, hex, opacity);

  switch (technique) {
    case 'smoky':
      return [...strokeSoftPath(path, hex, 6, opacity * 0.8), fillPath(path, hex, opacity * 0.6)];
    case 'floating':
      return [
        line,
        fillPath(
          createTaperedPath(getFloatingLine(eye, tip), [0.2, 1.3, 1.7, 1.9, 1.9, 1.9, 1.8, 1.5, 0.5]),
          hex,
          opacity,
        ),
      ];
    case 'double_wing': {
      const lowerWing = [
        translatePoint(getCurvePoint(eye.lowerLashLine, 0.7), 0, 2),
        translatePoint(eye.outerCorner, 2, 4),
        translatePoint(tip, 2, 5.5),
      ];
      return [line, fillPath(createPointedPath(lowerWing, 2), hex, opacity)];
    }
    default:
      return [line];
  }
}

export function paintMascara(eye: EyeGeometry, layer: MakeupLayer, opacity: number): SceneNode[] {
  return [fillPath(createLashesPath(eye, MASCARA_LASHES[layer.intensity]), layer.hex, opacity)];
}
