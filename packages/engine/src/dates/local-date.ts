import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

export const DAYS_PER_WEEK = 7;
const ROUTINE_ROLLOVER_HOUR = 3;

export const localDateSchema = z.iso.date();

/** A calendar day in the member's time zone at capture, formatted as `YYYY-MM-DD`. */
export type LocalDate = string;

/** A calendar month, formatted as `YYYY-MM`. */
export type LocalMonth = string;

/** Returns the calendar day of `time` in the runtime's current time zone. */
export function toLocalDate(time: Date): LocalDate {
  return formatISO(time, { representation: 'date' });
}

/** Returns the start of `date` in the runtime's current time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function getLocalMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 'YYYY-MM'.length);
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Returns `endDate - startDate` in calendar days, unaffected by clock changes. */
export function countCalendarDays(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

/** Returns the day of the routine checklist at `time`, which rolls over at 03:00 and not at midnight. */
export function getRoutineDate(time: Date): LocalDate {
  const date = toLocalDate(time);
  return time.getHours() < ROUTINE_ROLLOVER_HOUR ? addCalendarDays(date, -1) : date;
}
