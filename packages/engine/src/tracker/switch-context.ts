import { addCalendarDays, parseLocalDate, type LocalDate } from '../dates/local-date';
import { isMinor } from '../members/age-rules';
import type { MemberRecord } from '../schemas/collections';
import { createDatedId } from '../schemas/primitives';
import type { AgeBand } from '../schemas/vocabulary';
import { isInRange } from './counted-checks';
import { getVerdictRange, TRIAL_DAY_COUNT, type Trial } from './verdict';

export type SwitchRecord = MemberRecord<'productSwitches'> & Trial;

export interface Adherence {
  doneDayCount: number;
  scheduledDayCount: number;
}

/** Returns the switches that the member may see, newest first: a minor sees none that concerns aging. */
export function listVisibleSwitches(switches: readonly SwitchRecord[], ageBand: AgeBand): SwitchRecord[] {
  const concernsAging = ({ targetMetric, newProduct, oldProduct }: SwitchRecord): boolean =>
    targetMetric === 'aging' || newProduct.isAntiAging || oldProduct?.isAntiAging === true;
  return switches
    .filter((productSwitch) => !isMinor(ageBand) || !concernsAging(productSwitch))
    .sort(
      (first, second) => second.startedOn.localeCompare(first.startedOn) || first.id.localeCompare(second.id),
    );
}

/** Returns the other switches that started in the weeks that the verdict of `productSwitch` reads. */
export function listOverlappingSwitches(
  switches: readonly SwitchRecord[],
  productSwitch: SwitchRecord,
): SwitchRecord[] {
  const range = getVerdictRange(productSwitch.startedOn, productSwitch.stoppedOn);
  return switches.filter((other) => other.id !== productSwitch.id && isInRange(other.startedOn, range));
}

/**
 * Counts how often the step was done in the first 28 days of a switch, before `stoppedOn`. A day counts as
 * scheduled when the step was done on it, or when it is one of `weekdays` (0 is Sunday) and precedes `today`.
 */
export function computeAdherence(
  completions: readonly MemberRecord<'routineCompletions'>[],
  { stepId, startedOn, stoppedOn }: Pick<SwitchRecord, 'stepId' | 'startedOn' | 'stoppedOn'>,
  weekdays: readonly number[],
  today: LocalDate,
): Adherence {
  const doneIds = new Set(completions.filter(({ done }) => done).map(({ id }) => id));
  const isDone = (date: LocalDate): boolean => doneIds.has(createDatedId(date, stepId));
  const wasDue = (date: LocalDate): boolean =>
    date < today && weekdays.includes(parseLocalDate(date).getDay());
  const dates = Array.from({ length: TRIAL_DAY_COUNT }, (_, dayIndex) =>
    addCalendarDays(startedOn, dayIndex),
  ).filter((date) => stoppedOn === undefined || date < stoppedOn);
  return {
    doneDayCount: dates.filter(isDone).length,
    scheduledDayCount: dates.filter((date) => isDone(date) || wasDue(date)).length,
  };
}
