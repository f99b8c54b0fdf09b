import { addCalendarDays, DAYS_PER_WEEK, type LocalDate } from '../dates/local-date';
import type { Metric } from '../schemas/vocabulary';
import {
  computeMeanScore,
  isInRange,
  isSameSeries,
  listCountedChecks,
  type DateRange,
  type TrackedCheck,
} from './counted-checks';
import { getWeekEndingOn } from './trend';

export interface WeeklyMean {
  /** Null for a week without a counted check. */
  mean: number | null;
  /** The change from the seven days before; null when either week has no check of this series. */
  delta: number | null;
}

export interface WeekSummary extends DateRange {
  checkCount: number;
  metrics: Record<Metric, WeeklyMean>;
}

/** Summarizes the seven days that end on `endDate`, in the series of their last check. */
function summarizeWeek(countedChecks: readonly TrackedCheck[], endDate: LocalDate): WeekSummary {
  const week = getWeekEndingOn(endDate);
  const previousWeek = getWeekEndingOn(addCalendarDays(endDate, -DAYS_PER_WEEK));
  const lastCheck = countedChecks.filter((check) => isInRange(check.date, week)).at(-1);
  const seriesChecks = lastCheck ? countedChecks.filter((check) => isSameSeries(check, lastCheck)) : [];
  const weekChecks = seriesChecks.filter((check) => isInRange(check.date, week));
  const previousChecks = seriesChecks.filter((check) => isInRange(check.date, previousWeek));

  const summarizeMetric = (metric: Metric): WeeklyMean => {
    const mean = computeMeanScore(weekChecks, metric);
    const previousMean = computeMeanScore(previousChecks, metric);
    return { mean, delta: mean === null || previousMean === null ? null : mean - previousMean };
  };
  return {
    ...week,
    checkCount: weekChecks.length,
    metrics: {
      hydration: summarizeMetric('hydration'),
      texture: summarizeMetric('texture'),
      pores: summarizeMetric('pores'),
      aging: summarizeMetric('aging'),
    },
  };
}

/** Returns up to `maxWeekCount` seven-day rows, newest first, from `today` back to the first counted check. */
export function computeWeeklyTable(
  checks: readonly TrackedCheck[],
  today: LocalDate,
  maxWeekCount: number,
): WeekSummary[] {
  const countedChecks = listCountedChecks(checks);
  const firstDate = countedChecks[0]?.date;
  if (firstDate === undefined) return [];

  return Array.from({ length: maxWeekCount }, (_, weekIndex) =>
    addCalendarDays(today, -weekIndex * DAYS_PER_WEEK),
  )
    .filter((endDate) => endDate >= firstDate)
    .map((endDate) => summarizeWeek(countedChecks, endDate));
}
