import { getRoutineDate, parseLocalDate, toLocalDate, type LocalDate } from '../dates/local-date';
import { isMinor } from '../members/age-rules';
import type { MemberRecord } from '../schemas/collections';
import type { RoutineStep } from '../schemas/routine';
import type { AgeBand, Period } from '../schemas/vocabulary';

export type StepRecord = MemberRecord<'routineSteps'>;

/** 0 is Sunday, as in `Date.getDay`. */
export const ALL_WEEKDAYS: readonly number[] = [0, 1, 2, 3, 4, 5, 6];

const EVENING_START_HOUR = 16;

/** Omits, for a minor, the steps with an anti-aging product. */
export function listVisibleSteps(steps: readonly StepRecord[], ageBand: AgeBand): StepRecord[] {
  return steps.filter((step) => !isMinor(ageBand) || step.product?.isAntiAging !== true);
}

/**
 * Ignores `startedOn`: after midnight or a flight west, the routine date precedes the date on which a
 * new step started, and the step must still appear.
 */
export function isStepDue(step: RoutineStep, date: LocalDate): boolean {
  return step.active && step.weekdays.includes(parseLocalDate(date).getDay());
}

/** Returns the period on which the checklist opens: PM from 16:00 until the routine date rolls over. */
export function getCurrentPeriod(time: Date): Period {
  const isBeforeRollover = getRoutineDate(time) !== toLocalDate(time);
  return isBeforeRollover || time.getHours() >= EVENING_START_HOUR ? 'PM' : 'AM';
}
