import { millisecondsInHour } from 'date-fns/constants';
import { combineDateAndTime } from '../dates/clock-time';
import { addCalendarDays, parseLocalDate, toLocalDate, type LocalDate } from '../dates/local-date';
import type { PlannedReminder, ReminderTrigger } from './plan-reminders';

const DUE_DURATION_MS = 4 * millisecondsInHour;
/** The next reapply reminder replaces this one after this duration. */
const INSTANT_DUE_DURATION_MS = 2 * millisecondsInHour;

export interface DueReminder extends PlannedReminder {
  /** Identifies this firing of a repeating reminder. */
  occurrenceId: string;
}

function findFiringTimeMs(trigger: ReminderTrigger, date: LocalDate): number | null {
  if (trigger.type === 'instant')
    return toLocalDate(new Date(trigger.timeMs)) === date ? trigger.timeMs : null;
  if (trigger.type === 'date' && trigger.date !== date) return null;
  if (trigger.type === 'weekly' && trigger.weekday !== parseLocalDate(date).getDay()) return null;
  return combineDateAndTime(date, trigger.time).getTime();
}

/** Returns the reminders that fired in the last few hours, latest first. */
export function listDueReminders(plan: readonly PlannedReminder[], now: Date): DueReminder[] {
  const today = toLocalDate(now);
  return [addCalendarDays(today, -1), today]
    .flatMap((date) =>
      plan.flatMap((reminder) => {
        const firingTimeMs = findFiringTimeMs(reminder.trigger, date);
        return firingTimeMs === null ? [] : [{ reminder, date, ageMs: now.getTime() - firingTimeMs }];
      }),
    )
    .filter(
      ({ reminder, ageMs }) =>
        ageMs >= 0 &&
        ageMs < (reminder.trigger.type === 'instant' ? INSTANT_DUE_DURATION_MS : DUE_DURATION_MS),
    )
    .sort((first, second) => first.ageMs - second.ageMs)
    .map(({ reminder, date }) => ({ ...reminder, occurrenceId: `${date}_${reminder.id}` }));
}

/** Omits one-time reminders that are past: the system would reject them, or show them at once. */
export function listUpcomingReminders(plan: readonly PlannedReminder[], now: Date): PlannedReminder[] {
  return plan.filter(({ trigger }) => {
    if (trigger.type === 'instant') return trigger.timeMs > now.getTime();
    return trigger.type !== 'date' || combineDateAndTime(trigger.date, trigger.time) > now;
  });
}
