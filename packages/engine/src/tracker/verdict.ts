import { addCalendarDays, type LocalDate } from '../dates/local-date';
import type { ProductSwitch } from '../schemas/routine';
import { METRICS, type Metric } from '../schemas/vocabulary';
import {
  isInRange,
  isSameSeries,
  listCountedChecks,
  listScores,
  sumValues,
  type DateRange,
  type TrackedCheck,
} from './counted-checks';

export const MIN_WINDOW_CHECK_COUNT = 5;
export const VERDICT_THRESHOLD_POINTS = 5;
const BEFORE_START_DAY = -14;
const AFTER_START_DAY = 14;
export const TRIAL_DAY_COUNT = 28;

export type VerdictOutcome = 'keep' | 'change' | 'no_clear_effect' | 'not_enough_data';

export interface MetricChange {
  metric: Metric;
  beforeMean: number;
  afterMean: number;
  change: number;
  /** The 95% confidence interval of `change`, treating daily checks as independent. */
  likelyRange: readonly [number, number];
}

export interface VerdictWindow extends DateRange {
  checkCount: number;
  missingCheckCount: number;
}

export interface Trial extends Pick<ProductSwitch, 'startedOn' | 'targetMetric'> {
  /** The day on which the member stopped using the product, if that is day 28 or earlier. */
  stoppedOn?: LocalDate;
}

export interface Verdict {
  outcome: VerdictOutcome;
  /** True before the last day of `after`, while further checks can alter the outcome. */
  isProvisional: boolean;
  before: VerdictWindow;
  after: VerdictWindow;
  /** Null exactly when `outcome` is `not_enough_data`. */
  target: MetricChange | null;
  otherMetrics: MetricChange[];
  /** The first day with enough data if the member checks daily. Null when there is enough, or never can be. */
  dueDate: LocalDate | null;
  /** Checks in the two windows that belong to another baseline or analyzer version. */
  excludedCheckCount: number;
}

/** Returns every day that a switch's verdict reads: from day -14 to day +28, or to the day before `stoppedOn`. */
export function getVerdictRange(startedOn: LocalDate, stoppedOn?: LocalDate): DateRange {
  return {
    startDate: addCalendarDays(startedOn, BEFORE_START_DAY),
    endDate: stoppedOn ? addCalendarDays(stoppedOn, -1) : addCalendarDays(startedOn, TRIAL_DAY_COUNT),
  };
}

/** Approximates Student's two-sided 95% quantile, within 0.01 from 8 degrees of freedom. */
function getCriticalValue(degreesOfFreedom: number): number {
  return 1.96 + 2.4 / degreesOfFreedom + 3 / degreesOfFreedom ** 2;
}

function computeVarianceOfMean(scores: readonly number[], mean: number): number {
  return sumValues(scores.map((score) => (score - mean) ** 2)) / (scores.length - 1) / scores.length;
}

interface WindowChecks {
  before: TrackedCheck[];
  after: TrackedCheck[];
}

function computeMetricChange(checks: WindowChecks, metric: Metric): MetricChange | null {
  const before = listScores(checks.before, metric);
  const after = listScores(checks.after, metric);
  if (Math.min(before.length, after.length) < MIN_WINDOW_CHECK_COUNT) return null;

  const beforeMean = sumValues(before) / before.length;
  const afterMean = sumValues(after) / after.length;
  // One division of integers is exact at the threshold, whereas 68.6 - 63.6 is 4.999... in floating point.
  const change =
    (sumValues(after) * before.length - sumValues(before) * after.length) / (before.length * after.length);
  const margin =
    getCriticalValue(before.length + after.length - 2) *
    Math.sqrt(computeVarianceOfMean(before, beforeMean) + computeVarianceOfMean(after, afterMean));
  return { metric, beforeMean, afterMean, change, likelyRange: [change - margin, change + margin] };
}

function getOutcome(target: MetricChange | null): VerdictOutcome {
  if (target === null) return 'not_enough_data';
  if (target.change >= VERDICT_THRESHOLD_POINTS) return 'keep';
  return target.change <= -VERDICT_THRESHOLD_POINTS ? 'change' : 'no_clear_effect';
}

function describeWindow(range: DateRange, checkCount: number): VerdictWindow {
  return { ...range, checkCount, missingCheckCount: Math.max(0, MIN_WINDOW_CHECK_COUNT - checkCount) };
}

/** Returns the day on which daily checks from `nextCheckDate` fill `window`, or null if it ends first. */
function getFillDate(window: VerdictWindow, nextCheckDate: LocalDate): LocalDate | null {
  const firstDate = nextCheckDate > window.startDate ? nextCheckDate : window.startDate;
  const fillDate = addCalendarDays(firstDate, window.missingCheckCount - 1);
  return fillDate <= window.endDate ? fillDate : null;
}

/**
 * Compares days -14..-1 of a product switch with days +14..+28, or up to the day before `stoppedOn`. It reads
 * one series: the newest that has enough checks in both windows or, failing that, the one that new checks join.
 */
export function computeVerdict(
  checks: readonly TrackedCheck[],
  { startedOn, targetMetric, stoppedOn }: Trial,
  today: LocalDate,
): Verdict {
  const range = getVerdictRange(startedOn, stoppedOn);
  const beforeRange = { startDate: range.startDate, endDate: addCalendarDays(startedOn, -1) };
  const afterRange = { startDate: addCalendarDays(startedOn, AFTER_START_DAY), endDate: range.endDate };
  const splitByWindow = (group: readonly TrackedCheck[]): WindowChecks => ({
    before: group.filter((check) => isInRange(check.date, beforeRange)),
    after: group.filter((check) => isInRange(check.date, afterRange)),
  });

  const newestFirst = listCountedChecks(checks.filter((check) => isInRange(check.date, range))).reverse();
  const allSeries = newestFirst
    .filter((check) => newestFirst.find((other) => isSameSeries(other, check)) === check)
    .map((lastCheck) => splitByWindow(newestFirst.filter((check) => isSameSeries(check, lastCheck))));
  const series =
    allSeries.find((candidate) => computeMetricChange(candidate, targetMetric) !== null) ??
    allSeries[0] ??
    splitByWindow([]);

  const target = computeMetricChange(series, targetMetric);
  const before = describeWindow(beforeRange, listScores(series.before, targetMetric).length);
  const after = describeWindow(afterRange, listScores(series.after, targetMetric).length);
  const nextCheckDate = newestFirst.some((check) => check.date === today) ? addCalendarDays(today, 1) : today;
  const canFillBefore = before.missingCheckCount === 0 || getFillDate(before, nextCheckDate) !== null;

  return {
    outcome: getOutcome(target),
    isProvisional: today < range.endDate,
    before,
    after,
    target,
    otherMetrics: METRICS.filter((metric) => metric !== targetMetric).flatMap(
      (metric) => computeMetricChange(series, metric) ?? [],
    ),
    dueDate: target === null && canFillBefore ? getFillDate(after, nextCheckDate) : null,
    excludedCheckCount: sumValues(
      allSeries.filter((other) => other !== series).map((other) => other.before.length + other.after.length),
    ),
  };
}
