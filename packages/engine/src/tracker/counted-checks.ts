import type { LocalDate } from '../dates/local-date';
import type { Scores, SkinCheck } from '../schemas/skin-check';
import type { Metric } from '../schemas/vocabulary';

/** The fields of a check that trends and verdicts read. */
export type TrackedCheck = Scores &
  Pick<SkinCheck, 'date' | 'capturedAt' | 'quality' | 'analyzerVersion' | 'baselineId'> & { id: string };

/** Both dates are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export function isInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

/** Orders checks by day, then by capture time. The id breaks ties, so that every device agrees. */
export function compareChecks(first: TrackedCheck, second: TrackedCheck): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return Date.parse(first.capturedAt) - Date.parse(second.capturedAt) || first.id.localeCompare(second.id);
}

/** Returns the last `ok` capture of each day, oldest day first. */
export function listCountedChecks<Check extends TrackedCheck>(checks: readonly Check[]): Check[] {
  const okChecks = checks.filter((check) => check.quality === 'ok').sort(compareChecks);
  return [...new Map(okChecks.map((check) => [check.date, check])).values()];
}

/** Scores are comparable only within one baseline and one analyzer version. */
export function isSameSeries(first: TrackedCheck, second: TrackedCheck): boolean {
  return first.baselineId === second.baselineId && first.analyzerVersion === second.analyzerVersion;
}

/** Skips checks without `metric`: those of members aged 13-17 have no aging score. */
export function listScores(checks: readonly TrackedCheck[], metric: Metric): number[] {
  return checks.flatMap((check) => check[metric] ?? []);
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns null when no check has a score for `metric`. */
export function computeMeanScore(checks: readonly TrackedCheck[], metric: Metric): number | null {
  const scores = listScores(checks, metric);
  return scores.length === 0 ? null : sumValues(scores) / scores.length;
}
