import { formatLocalDate } from '@tonelle/engine/dates/format';
import { countCalendarDays, type LocalDate } from '@tonelle/engine/dates/local-date';
import type { Metric } from '@tonelle/engine/schemas/vocabulary';
import { formatCount } from '@tonelle/engine/text/format-number';
import type { Adherence } from '@tonelle/engine/tracker/switch-context';
import {
  MIN_WINDOW_CHECK_COUNT,
  VERDICT_THRESHOLD_POINTS,
  type MetricChange,
  type Verdict,
  type VerdictOutcome,
} from '@tonelle/engine/tracker/verdict';
import type { IconName } from '../../components/ui/icon';
import type { Tone } from '../../components/ui/tones';
import { formatDelta } from './tracker-text';

export const OUTCOME_TAGS: Record<VerdictOutcome, { label: string; tone: Tone; icon: IconName }> = {
  keep: { label: 'Keep', tone: 'success', icon: 'checkmark-circle' },
  change: { label: 'Change', tone: 'danger', icon: 'swap-horizontal' },
  no_clear_effect: { label: 'No clear effect', tone: 'brand', icon: 'remove-circle-outline' },
  not_enough_data: { label: 'Not enough data', tone: 'warning', icon: 'hourglass-outline' },
};

const SCORE_NAMES: Record<Metric, string> = {
  hydration: 'Hydration',
  texture: 'Texture',
  pores: 'Your pore score',
  aging: 'Your fine-line score',
};

export function getVerdictHeadline({ target, outcome, before, after, dueDate }: Verdict): string {
  if (target === null) {
    const missingChecks = formatCount(before.missingCheckCount + after.missingCheckCount, 'check');
    return dueDate === null ? `${missingChecks} short of an answer` : `${missingChecks} to go`;
  }
  const name = SCORE_NAMES[target.metric];
  if (outcome === 'no_clear_effect') return `${name} moved less than ${VERDICT_THRESHOLD_POINTS} points`;
  return `${name} is ${target.change > 0 ? 'up' : 'down'} ${Math.round(Math.abs(target.change))} points`;
}

/** Returns 1 when whole numbers would contradict the headline, as 64 and 69 do for a change of 4.6. */
export function countMeanFractionDigits({ beforeMean, afterMean, change }: MetricChange): number {
  const apparentChange = Math.abs(Math.round(afterMean) - Math.round(beforeMean));
  const isConsistent =
    Math.abs(change) < VERDICT_THRESHOLD_POINTS
      ? apparentChange < VERDICT_THRESHOLD_POINTS
      : apparentChange === Math.round(Math.abs(change));
  return isConsistent ? 0 : 1;
}

export function describeEvidence(
  { before, after }: Verdict,
  { likelyRange }: MetricChange,
  adherence: Adherence | null,
): string {
  const [low, high] = [formatDelta(likelyRange[0]), formatDelta(likelyRange[1])];
  const range = low === high ? '' : `Likely between ${low} and ${high}. `;
  const basis = `Based on ${before.checkCount} checks before and ${after.checkCount} after`;
  const use = adherence
    ? `; you used it on ${adherence.doneDayCount} of ${adherence.scheduledDayCount} days`
    : '';
  return `${range}${basis}${use}.`;
}

/** Says when a `not_enough_data` verdict is due, or why it never will be. */
export function describeMissingData(
  { before, after, dueDate, excludedCheckCount }: Verdict,
  today: LocalDate,
): string {
  if (dueDate !== null) {
    const dueText = `With a check each day, your answer is due ${dueDate === today ? 'today' : formatLocalDate(dueDate)}.`;
    if (today >= after.startDate) return dueText;
    return `Skin needs two weeks to respond, so the comparison starts on ${formatLocalDate(after.startDate)}. ${dueText}`;
  }
  if (excludedCheckCount > 0)
    return 'Your baseline changed during these weeks, so the checks on either side can’t be compared.';
  const period =
    before.missingCheckCount > 0
      ? 'the two weeks before a switch'
      : 'the third and fourth week after a switch';
  return `A fair answer needs ${MIN_WINDOW_CHECK_COUNT} checks in ${period}. Keep checking, and your next switch will have them.`;
}

/** For a product that the member stopped using before it had enough checks. */
export function describeEarlyStop(
  startedOn: LocalDate,
  stoppedOn: LocalDate,
): { headline: string; detail: string } {
  const dayCount = countCalendarDays(startedOn, stoppedOn);
  return {
    headline: dayCount === 0 ? 'Replaced on the same day' : `Stopped after ${formatCount(dayCount, 'day')}`,
    detail: `You stopped using it on ${formatLocalDate(stoppedOn)}, too soon for a fair answer.`,
  };
}
