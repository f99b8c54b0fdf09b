import {
  createRange,
  getCurvePoint,
  projectPoint,
  sampleCurve,
  translatePoint,
  type Curve,
} from '@tonelle/engine/face-chart/curves';
import type { Point } from '@tonelle/engine/schemas/primitives';
import { smoothstep } from '../materials/math';

/** One contact of a tool with the skin. */
export interface Stroke {
  /** Returns the contact point at `progress`, 0-1. */
  getPoint: (progress: number) => Point;
  /** The nominal duration. A shot scales all its strokes to fit the chapter. */
  seconds: number;
  /** Guides that are drawn on the face. */
  arrows: Curve[];
  rings: Point[];
}

export function createGlide(route: Curve, seconds = 1.2): Stroke {
  const getPoint = (progress: number): Point => getCurvePoint(route, smoothstep(0, 1, progress));
  return { getPoint, seconds, arrows: [route], rings: [] };
}

export function createGlides(...routes: Curve[]): Stroke[] {
  return routes.map((route) => createGlide(route));
}

/** Moves along `route` in the first third of the stroke, then holds. */
export function createStretch(route: Curve): Stroke {
  const getPoint = (progress: number): Point => getCurvePoint(route, smoothstep(0, 0.35, progress) * 0.45);
  // The hand covers `route` for the whole stroke, so the arrow is drawn beside the fingertips.
  return { getPoint, seconds: 6, arrows: [route.map((point) => translatePoint(point, -18, -16))], rings: [] };
}

/** Moves back and forth along `route`. */
export function createSweep(route: Curve, passCount: number): Stroke {
  return {
    getPoint: (progress) => getCurvePoint(route, (1 - Math.cos(progress * passCount * Math.PI)) / 2),
    seconds: passCount * 0.5,
    arrows: [sampleCurve(route, 4, 0.5, 0), sampleCurve(route, 4, 0.5, 1)],
    rings: [],
  };
}

/** Circles while advancing along `route`. */
export function createCircles(route: Curve, radius: number, turnCount: number): Stroke {
  const center = getCurvePoint(route, 0.5);
  return {
    getPoint: (progress) =>
      projectPoint(getCurvePoint(route, progress), 180 + progress * turnCount * 360, radius),
    seconds: turnCount * 0.6,
    arrows: [createRange(9, 130, 420).map((degrees) => projectPoint(center, degrees, radius * 1.3 + 2))],
    rings: [],
  };
}

export function createTaps(points: Curve, seconds = 0.15): Stroke[] {
  return points.map((point) => ({ getPoint: () => point, seconds, arrows: [], rings: [point] }));
}

export function createPresses(points: Curve): Stroke[] {
  return createTaps(points, 0.8);
}

/** Taps along `route`, guided by one arrow instead of a ring at each tap. */
export function createTapsAlong(route: Curve, tapCount: number): Stroke[] {
  return createTaps(sampleCurve(route, tapCount)).map((tap) => ({ ...tap, arrows: [route], rings: [] }));
}

export function repeatStrokes(count: number, strokes: Stroke[]): Stroke[] {
  return Array.from({ length: count }, () => strokes).flat();
}
