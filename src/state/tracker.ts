import {
  addCalendarDays,
  DAYS_PER_WEEK,
  getLocalMonth,
  type LocalMonth,
} from '@tonelle/engine/dates/local-date';
import { getVisibleMetrics } from '@tonelle/engine/members/age-rules';
import type { MemberRecord } from '@tonelle/engine/schemas/collections';
import type { Metric } from '@tonelle/engine/schemas/vocabulary';
import { compareChecks, type DateRange } from '@tonelle/engine/tracker/counted-checks';
import {
  computeAdherence,
  listVisibleSwitches,
  type Adherence,
  type SwitchRecord,
} from '@tonelle/engine/tracker/switch-context';
import { computeTrend, getWeekEndingOn, type TrendPoint } from '@tonelle/engine/tracker/trend';
import { markStoppedSwitches } from '@tonelle/engine/tracker/trial-stops';
import { computeVerdict, getVerdictRange, type Verdict } from '@tonelle/engine/tracker/verdict';
import { computeWeeklyTable, type WeekSummary } from '@tonelle/engine/tracker/weekly-table';
import { useMemo } from 'react';
import { useToday } from './clock';
import { useProfile } from './member';
import { useHistory, useHistoryMonths, useRecord, useRecords } from './records';

export type CheckRecord = MemberRecord<'skinChecks'>;

interface Checks {
  /** In capture order, counted or not. */
  checks: CheckRecord[];
  isLoading: boolean;
}

export function useVisibleMetrics(): Metric[] {
  return getVisibleMetrics(useProfile().ageBand);
}

/** Returns the checks from the first to the last of `months`, and none for an empty list. */
export function useMonthChecks(months: readonly LocalMonth[]): Checks {
  const { records, isLoading } = useHistory(
    'skinChecks',
    `${months[0] ?? ''}-01`,
    `${months.at(-1) ?? ''}-31`,
  );
  return useMemo(() => ({ checks: [...records].sort(compareChecks), isLoading }), [records, isLoading]);
}

/** Returns the checks of the last two months that have any, however long ago those were. */
export function useLatestChecks(): Checks & { hasEarlierMonths: boolean } {
  const months = useHistoryMonths('skinChecks');
  const latestMonths = months.slice(-2);
  return { ...useMonthChecks(latestMonths), hasEarlierMonths: months.length > latestMonths.length };
}

/** Returns the checks of `month`, and of the nearest month with checks on each side of it. */
export function useSurroundingChecks(month: LocalMonth): Checks {
  const months = useHistoryMonths('skinChecks');
  const index = months.indexOf(month);
  return useMonthChecks(index === -1 ? [] : months.slice(Math.max(index - 1, 0), index + 2));
}

/** Returns null while the history is loading. */
export function useTrend(metric: Metric, { startDate, endDate }: DateRange): TrendPoint[][] | null {
  const { records, isLoading } = useHistory('skinChecks', getWeekEndingOn(startDate).startDate, endDate);
  return useMemo(
    () => (isLoading ? null : computeTrend(records, metric, { startDate, endDate })),
    [records, isLoading, metric, startDate, endDate],
  );
}

export function useWeeklyTable(weekCount: number): { weeks: WeekSummary[]; hasEarlierChecks: boolean } {
  const today = useToday();
  const firstDate = addCalendarDays(today, 1 - weekCount * DAYS_PER_WEEK);
  // The oldest row's delta reads one more week.
  const loadedMonth = getLocalMonth(addCalendarDays(firstDate, -DAYS_PER_WEEK));
  const { records } = useHistory('skinChecks', `${loadedMonth}-01`, today);
  const hasEarlierMonths = useHistoryMonths('skinChecks').some((month) => month < loadedMonth);
  const weeks = useMemo(() => computeWeeklyTable(records, today, weekCount), [records, today, weekCount]);
  return { weeks, hasEarlierChecks: hasEarlierMonths || records.some(({ date }) => date < firstDate) };
}

/** Returns the product switches that the member may see, newest first. */
export function useProductSwitches(): SwitchRecord[] {
  const switches = useRecords('productSwitches');
  const steps = useRecords('routineSteps');
  const { ageBand } = useProfile();
  return useMemo(
    () => listVisibleSwitches(markStoppedSwitches(switches, steps), ageBand),
    [switches, steps, ageBand],
  );
}

/** Returns null while the history is loading, so that a partial history never reads as "Not enough data". */
export function useVerdict(productSwitch: SwitchRecord): Verdict | null {
  const today = useToday();
  const { startDate, endDate } = getVerdictRange(productSwitch.startedOn);
  const { records, isLoading } = useHistory('skinChecks', startDate, endDate);
  return useMemo(
    () => (isLoading ? null : computeVerdict(records, productSwitch, today)),
    [records, isLoading, productSwitch, today],
  );
}

/** Returns null while the history is loading, and for a step that was deleted, whose schedule is unknown. */
export function useAdherence(productSwitch: SwitchRecord): Adherence | null {
  const today = useToday();
  const { startedOn, stepId } = productSwitch;
  const step = useRecord('routineSteps', stepId);
  const { records, isLoading } = useHistory(
    'routineCompletions',
    startedOn,
    getVerdictRange(startedOn).endDate,
  );
  return useMemo(
    () =>
      isLoading || step === null ? null : computeAdherence(records, productSwitch, step.weekdays, today),
    [records, isLoading, productSwitch, step, today],
  );
}
