import type { UvSample } from '@tonelle/engine/schemas/uv';
import { findPeak } from '@tonelle/engine/uv/hourly-curve';
import { PROTECTION_UV_INDEX } from '@tonelle/engine/uv/spf-advice';
import { area, curveMonotoneX, line } from 'd3-shape';

/** Leaves room for the marker at the curve's extremes. */
const INSET = 8;
/** A weak day is drawn low, below the protection threshold, and not stretched to the full height. */
const MIN_AXIS_INDEX = 5;

interface CurvePoint {
  x: number;
  y: number;
}

export interface CurveLayout {
  width: number;
  height: number;
  linePath: string;
  areaPath: string;
  thresholdY: number;
  points: (CurvePoint & UvSample)[];
  /** Null when the marked time is outside the drawn hours. */
  marker: CurvePoint | null;
}

/** Returns the daylight samples with one more on each side, or every sample in polar night. */
function listDaylightSamples(hourly: readonly UvSample[]): readonly UvSample[] {
  const samples = hourly.filter((_, index) =>
    hourly.slice(Math.max(0, index - 1), index + 2).some(({ uv }) => uv > 0),
  );
  return samples.length > 0 ? samples : hourly;
}

function interpolatePoint(points: CurveLayout['points'], timeMs: number): CurvePoint | null {
  const nextIndex = points.findIndex(({ time }) => Date.parse(time) > timeMs);
  const previous = points[nextIndex - 1];
  const next = points[nextIndex];
  if (!previous || !next) return null;
  const fraction = (timeMs - Date.parse(previous.time)) / (Date.parse(next.time) - Date.parse(previous.time));
  return {
    x: previous.x + (next.x - previous.x) * fraction,
    y: previous.y + (next.y - previous.y) * fraction,
  };
}

export function computeCurveLayout(
  hourly: readonly UvSample[],
  markedTime: Date,
  width: number,
  height: number,
): CurveLayout {
  const samples = listDaylightSamples(hourly);
  const maxIndex = Math.max(MIN_AXIS_INDEX, findPeak(hourly).uv);
  const getY = (uvIndex: number): number => height - INSET - (uvIndex / maxIndex) * (height - 2 * INSET);
  const points = samples.map((sample, index) => ({
    ...sample,
    x: INSET + (index / (samples.length - 1)) * (width - 2 * INSET),
    y: getY(sample.uv),
  }));
  const pairs = points.map(({ x, y }): [number, number] => [x, y]);
  return {
    width,
    height,
    linePath: line().curve(curveMonotoneX)(pairs) ?? '',
    areaPath: area().y0(getY(0)).curve(curveMonotoneX)(pairs) ?? '',
    thresholdY: getY(PROTECTION_UV_INDEX),
    points,
    marker: interpolatePoint(points, markedTime.getTime()),
  };
}
