import { addCalendarDays, countCalendarDays, DAYS_PER_WEEK, type LocalDate } from '../dates/local-date';
import type { Metric } from '../schemas/vocabulary';
import {
  computeMeanScore,
  isInRange,
  isSameSeries,
  listCountedChecks,
  type DateRange,
  type TrackedCheck,
} from './counted-checks';

/** The trend line breaks after more consecutive days than this without a counted check. */
const MAX_CONNECTED_GAP_DAYS = 2;

export interface TrendPoint {
  checkId: string;
  date: LocalDate;
  /** Calendar days from the start of the range. */
  dayIndex: number;
  score: number;
  /** The mean of this series' checks in the seven calendar days that end on `date`. */
  rollingMean: number;
  /** True when the point before it belongs to another baseline or analyzer version. */
  startsNewSeries: boolean;
}

/** Returns the seven calendar days that end on `endDate`. */
export function getWeekEndingOn(endDate: LocalDate): DateRange {
  return { startDate: addCalendarDays(endDate, 1 - DAYS_PER_WEEK), endDate };
}

/**
 * Returns one point per counted day in `range`, in segments that a gap or a change of series separates.
 * `checks` must include the six days before the range for its first rolling means to be complete.
 */
export function computeTrend(
  checks: readonly TrackedCheck[],
  metric: Metric,
  range: DateRange,
): TrendPoint[][] {
  const countedChecks = listCountedChecks(checks);
  const segments: TrendPoint[][] = [];
  let previous: { check: TrackedCheck; dayIndex: number; segment: TrendPoint[] } | null = null;

  for (const [index, check] of countedChecks.entries()) {
    const score = check[metric];
    if (score === undefined || !isInRange(check.date, range)) continue;

    const week = getWeekEndingOn(check.date);
    const weekChecks = countedChecks
      .slice(Math.max(0, index + 1 - DAYS_PER_WEEK), index + 1)
      .filter((other) => isInRange(other.date, week) && isSameSeries(other, check));
    const dayIndex = countCalendarDays(range.startDate, check.date);
    const rollingMean = computeMeanScore(weekChecks, metric) ?? score;

    const startsNewSeries: boolean = previous !== null && !isSameSeries(previous.check, check);
    const segment: TrendPoint[] =
      previous !== null && !startsNewSeries && dayIndex - previous.dayIndex - 1 <= MAX_CONNECTED_GAP_DAYS
        ? previous.segment
        : [];
    if (segment.length === 0) segments.push(segment);
    segment.push({ checkId: check.id, date: check.date, dayIndex, score, rollingMean, startsNewSeries });
    previous = { check, dayIndex, segment };
  }
  return segments;
}
