import { curveCatmullRom, curveCatmullRomClosed, line } from 'd3-shape';
import { clampValue, convertToDegrees, convertToRadians, interpolateValue } from '../math/scalar';
import type { Point } from '../schemas/primitives';

/** Control points of a Catmull-Rom spline, which passes through each of them. */
export type Curve = readonly Point[];

export interface Ellipse {
  center: Point;
  radiusX: number;
  radiusY: number;
  /** Degrees, clockwise. */
  rotation: number;
}

const formatOpenCurve = line().curve(curveCatmullRom).digits(1);
const formatClosedCurve = line().curve(curveCatmullRomClosed).digits(1);
/** The control point distance at which a cubic Bézier approximates a quarter of a unit circle. */
const CIRCLE_CONTROL_DISTANCE = 0.5523;
const TANGENT_STEP = 0.01;

export function getPoint(points: Curve, index: number): Point {
  const point = points[index];
  if (!point) throw new RangeError(`index must be 0-${points.length - 1}, received ${index}`);
  return point;
}

export function interpolatePoint(start: Point, end: Point, ratio: number): Point {
  return [interpolateValue(start[0], end[0], ratio), interpolateValue(start[1], end[1], ratio)];
}

export function translatePoint(point: Point, deltaX: number, deltaY: number): Point {
  return [point[0] + deltaX, point[1] + deltaY];
}

/** Moves `point` by `distance` in the direction `degrees`, measured clockwise from the x axis. */
export function projectPoint(point: Point, degrees: number, distance: number): Point {
  const radians = convertToRadians(degrees);
  return translatePoint(point, Math.cos(radians) * distance, Math.sin(radians) * distance);
}

export function mirrorPoint([x, y]: Point): Point {
  return [-x, y];
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

/** Returns degrees clockwise from the x axis. */
export function getDirection(start: Point, end: Point): number {
  return convertToDegrees(Math.atan2(end[1] - start[1], end[0] - start[0]));
}

export function reverseCurve(curve: Curve): Point[] {
  return [...curve].reverse();
}

/** Returns the point that follows `third`, on a parabola through all three or a line through the last two. */
function extrapolatePoint(first: Point | undefined, second: Point, third: Point): Point {
  if (!first) return interpolatePoint(second, third, 2);
  return translatePoint(first, 3 * (third[0] - second[0]), 3 * (third[1] - second[1]));
}

function evaluateCatmullRom(p0: number, p1: number, p2: number, p3: number, t: number): number {
  return p1 + 0.5 * t * (p2 - p0 + t * (2 * p0 - 5 * p1 + 4 * p2 - p3 + t * (3 * (p1 - p2) + p3 - p0)));
}

/** Returns the point at `position`, 0-1, with the control points evenly spaced over that range. */
export function getCurvePoint(curve: Curve, position: number): Point {
  const scaledPosition = clampValue(position, 0, 1) * (curve.length - 1);
  const index = Math.min(Math.floor(scaledPosition), curve.length - 2);
  const t = scaledPosition - index;
  const start = getPoint(curve, index);
  const end = getPoint(curve, index + 1);
  const previous = curve[index - 1] ?? extrapolatePoint(curve[index + 2], end, start);
  const next = curve[index + 2] ?? extrapolatePoint(curve[index - 1], start, end);
  return [
    evaluateCatmullRom(previous[0], start[0], end[0], next[0], t),
    evaluateCatmullRom(previous[1], start[1], end[1], next[1], t),
  ];
}

/** Returns the direction of travel at `position`, in degrees clockwise from the x axis. */
export function getCurveDirection(curve: Curve, position: number): number {
  return getDirection(
    getCurvePoint(curve, position - TANGENT_STEP),
    getCurvePoint(curve, position + TANGENT_STEP),
  );
}

/** Returns `count` evenly spaced values from `start` to `end`, both included. */
export function createRange(count: number, start = 0, end = 1): number[] {
  return Array.from(
    { length: count },
    (_, index) => start + ((end - start) * index) / Math.max(count - 1, 1),
  );
}

export function sampleCurve(curve: Curve, count: number, start = 0, end = 1): Point[] {
  return createRange(count, start, end).map((position) => getCurvePoint(curve, position));
}

export function getPolylineLength(points: Curve): number {
  return points
    .slice(1)
    .reduce((length, point, index) => length + getDistance(getPoint(points, index), point), 0);
}

/** Returns a pseudorandom value in 0-1 that depends only on its arguments. */
export function getNoise(index: number, seed: number): number {
  const value = Math.sin(index * 127.1 + seed * 311.7) * 43758.5453;
  return value - Math.floor(value);
}

export function formatPoint(point: Point): string {
  return `${Math.round(point[0] * 10) / 10},${Math.round(point[1] * 10) / 10}`;
}

export function createCurvePath(curve: Curve): string {
  return formatOpenCurve(curve) ?? '';
}

export function createClosedCurvePath(curve: Curve): string {
  return formatClosedCurve(curve) ?? '';
}

/** Returns a closed path along `curves` in order, with a sharp corner between each two. */
export function joinCurves(...curves: Curve[]): string {
  return `M${curves.map((curve) => createCurvePath(curve).slice(1)).join('L')}Z`;
}

/** Returns the outline of a stroke along `curve` whose width passes through `widths`, evenly spaced. */
export function createTaperedPath(curve: Curve, widths: readonly number[]): string {
  const sections = widths.map((width, index) => {
    const position = index / (widths.length - 1);
    return { width, center: getCurvePoint(curve, position), normal: getCurveDirection(curve, position) + 90 };
  });
  return joinCurves(
    sections.map(({ center, normal, width }) => projectPoint(center, normal, width / 2)),
    sections.map(({ center, normal, width }) => projectPoint(center, normal, -width / 2)).reverse(),
  );
}

/** Returns a stroke outline that is `width` wide in the middle and pointed at both ends. */
export function createPointedPath(curve: Curve, width: number): string {
  const positions = createRange(Math.max(curve.length, 7));
  return createTaperedPath(
    curve,
    positions.map((position) => width * Math.sin(Math.PI * position)),
  );
}

/** Returns a crescent whose middle lies `bulge` to the left of the direction from `start` to `end`. */
export function createCrescentPath(start: Point, end: Point, bulge: number, width: number): string {
  const middle = interpolatePoint(start, end, 0.5);
  const normal = getDirection(start, end) - 90;
  const outerControl = formatPoint(projectPoint(middle, normal, 2 * bulge + width));
  const innerControl = formatPoint(projectPoint(middle, normal, 2 * bulge - width));
  return `M${formatPoint(start)}Q${outerControl} ${formatPoint(end)}Q${innerControl} ${formatPoint(start)}Z`;
}

export function createEllipse(center: Point, radiusX: number, radiusY: number, rotation = 0): Ellipse {
  return { center, radiusX, radiusY, rotation };
}

/** Returns an axis-aligned ellipse, or a circle when `radiusY` is omitted. */
export function createEllipsePath([x, y]: Point, radiusX: number, radiusY = radiusX): string {
  const k = CIRCLE_CONTROL_DISTANCE;
  const format = (unitX: number, unitY: number): string =>
    formatPoint([x + unitX * radiusX, y + unitY * radiusY]);
  return [
    `M${format(1, 0)}`,
    `C${format(1, k)} ${format(k, 1)} ${format(0, 1)}`,
    `C${format(-k, 1)} ${format(-1, k)} ${format(-1, 0)}`,
    `C${format(-1, -k)} ${format(-k, -1)} ${format(0, -1)}`,
    `C${format(k, -1)} ${format(1, -k)} ${format(1, 0)}Z`,
  ].join('');
}
