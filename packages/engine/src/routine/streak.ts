import { addCalendarDays, DAYS_PER_WEEK, type LocalDate } from '../dates/local-date';
import type { MemberRecord } from '../schemas/collections';
import { parseDatedId } from '../schemas/primitives';
import type { RoutineStep } from '../schemas/routine';
import { isStepDue } from './schedule';

interface Streak {
  dayCount: number;
  /** The earliest day that was examined. `dayCount` is final if the completions reach back to it. */
  boundaryDate: LocalDate;
}

/**
 * Counts the consecutive days up to `routineDate` with at least one completed step. Neither an
 * unfinished `routineDate` nor a weekday without due steps ends the streak.
 */
export function computeStreak(
  completions: readonly MemberRecord<'routineCompletions'>[],
  steps: readonly RoutineStep[],
  routineDate: LocalDate,
): Streak {
  const completedDates = new Set(
    completions.filter(({ done }) => done).map(({ id }) => parseDatedId(id).date),
  );
  // After a flight west, the latest completion can be dated tomorrow.
  let dayCount = [addCalendarDays(routineDate, 1), routineDate].filter((date) =>
    completedDates.has(date),
  ).length;
  let gapDayCount = 0;

  for (let date = addCalendarDays(routineDate, -1); ; date = addCalendarDays(date, -1)) {
    if (completedDates.has(date)) {
      dayCount += 1;
      gapDayCount = 0;
      continue;
    }
    gapDayCount += 1;
    const isMissed = steps.some((step) => isStepDue(step, date));
    if (isMissed || gapDayCount === DAYS_PER_WEEK) return { dayCount, boundaryDate: date };
  }
}
