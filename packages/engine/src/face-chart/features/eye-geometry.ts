import type { Point } from '../../schemas/primitives';
import {
  getCurvePoint,
  getPoint,
  interpolatePoint,
  joinCurves,
  reverseCurve,
  translatePoint,
  type Curve,
} from '../curves';
import type { FaceHalf } from '../face-half';

/** `photo` is an open eye exactly where the landmarks put it. */
export type EyeState = 'open' | 'closed' | 'photo';

/** Each curve runs from the inner corner outward. */
export interface EyeGeometry {
  isClosed: boolean;
  center: Point;
  innerCorner: Point;
  outerCorner: Point;
  lashLine: Curve;
  lowerLashLine: Curve;
  crease: Curve;
}

/** The mesh traces the inside of the lids, so an eye drawn at that size looks too small. */
const DRAWN_EYE_SCALE = 1.12;
const CLOSED_LID_DEPTH = 7;
const CREASE_HEIGHT = 5.5;

/** Moves the middle of `curve` down by `middleOffset`, and all of it by `offset`. */
export function bendCurve(curve: Curve, middleOffset: number, offset = 0): Point[] {
  return curve.map((point, index) =>
    translatePoint(point, 0, offset + middleOffset * Math.sin((Math.PI * index) / (curve.length - 1))),
  );
}

export function createEyeGeometry({ anchors, curves }: FaceHalf, state: EyeState): EyeGeometry {
  const center = interpolatePoint(anchors.innerEye, anchors.outerEye, 0.5);
  const scaleCurve = (curve: Curve, scale: number): Point[] =>
    curve.map((point) => interpolatePoint(center, point, scale));
  const scale = state === 'photo' ? 1 : DRAWN_EYE_SCALE;
  const upperLid = scaleCurve(curves.upperLid, scale);
  const lowerLid = scaleCurve(curves.lowerLid, scale);
  const innerCorner = getPoint(upperLid, 0);
  const outerCorner = getCurvePoint(upperLid, 1);
  const cornerLine = upperLid.map((_, index) =>
    interpolatePoint(innerCorner, outerCorner, index / (upperLid.length - 1)),
  );
  const closedLid = bendCurve(cornerLine, CLOSED_LID_DEPTH);
  const isClosed = state === 'closed';
  return {
    isClosed,
    center,
    innerCorner,
    outerCorner,
    lashLine: isClosed ? closedLid : upperLid,
    lowerLashLine: isClosed ? closedLid : lowerLid,
    crease: bendCurve(scaleCurve(upperLid, 1.08), -1, 1.5 - CREASE_HEIGHT),
  };
}

export function createEyeOpeningPath(eye: EyeGeometry): string {
  return joinCurves(eye.lashLine, reverseCurve(eye.lowerLashLine));
}
