import { clampValue } from '@tonelle/engine/math/scalar';
import type { TrendPoint } from '@tonelle/engine/tracker/trend';
import { area, curveMonotoneX, line } from 'd3-shape';

export const CHART_HEIGHT = 168;
/** The margins hold the switch labels, the last point's dot, and the two axes. */
export const CHART_MARGIN = { top: 26, right: 7, bottom: 28, left: 26 };
/** A narrower axis would magnify day-to-day noise into a trend. */
const MIN_SCORE_SPAN = 20;
const SCORE_STEP = 10;
const MAX_SCORE = 100;

export interface ChartLayout {
  getX: (dayIndex: number) => number;
  getY: (score: number) => number;
  scoreTicks: number[];
  linePath: string;
  areaPath: string;
}

/** Returns the multiples of ten that enclose `scores`, at least `MIN_SCORE_SPAN` apart and within 0-100. */
function getScoreDomain(scores: readonly number[]): [number, number] {
  if (scores.length === 0) return [0, MAX_SCORE];
  const [lowest, highest] = [Math.min(...scores), Math.max(...scores)];
  const floor = Math.floor(lowest / SCORE_STEP) * SCORE_STEP;
  const ceiling = Math.ceil(highest / SCORE_STEP) * SCORE_STEP;
  if (ceiling - floor >= MIN_SCORE_SPAN) return [floor, ceiling];

  const center = Math.round((lowest + highest) / 2 / SCORE_STEP) * SCORE_STEP;
  const start = clampValue(center - MIN_SCORE_SPAN / 2, 0, MAX_SCORE - MIN_SCORE_SPAN);
  return [start, start + MIN_SCORE_SPAN];
}

export function computeChartLayout(
  segments: readonly TrendPoint[][],
  dayCount: number,
  width: number,
): ChartLayout {
  const [minScore, maxScore] = getScoreDomain(
    segments.flat().flatMap((point) => [point.score, point.rollingMean]),
  );
  const plotWidth = width - CHART_MARGIN.left - CHART_MARGIN.right;
  const plotBottom = CHART_HEIGHT - CHART_MARGIN.bottom;
  const getX = (dayIndex: number): number => CHART_MARGIN.left + (plotWidth * dayIndex) / (dayCount - 1);
  const getY = (score: number): number =>
    plotBottom - ((plotBottom - CHART_MARGIN.top) * (score - minScore)) / (maxScore - minScore);

  const getPointX = (point: TrendPoint): number => getX(point.dayIndex);
  const getPointY = (point: TrendPoint): number => getY(point.rollingMean);
  const drawLine = line(getPointX, getPointY).curve(curveMonotoneX);
  const drawArea = area(getPointX, plotBottom, getPointY).curve(curveMonotoneX);
  return {
    getX,
    getY,
    scoreTicks: [minScore, (minScore + maxScore) / 2, maxScore],
    linePath: segments.map((segment) => drawLine(segment)).join(''),
    areaPath: segments.map((segment) => drawArea(segment)).join(''),
  };
}

export function findNearestPoint(
  points: readonly TrendPoint[],
  layout: ChartLayout,
  x: number,
): TrendPoint | undefined {
  const distances = points.map((point) => Math.abs(layout.getX(point.dayIndex) - x));
  return points[distances.indexOf(Math.min(...distances))];
}
