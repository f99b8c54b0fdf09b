import { parseISO } from 'date-fns/parseISO';
import type { LocalDate } from './local-date';

const HOURS_PER_DAY = 24;

/** A 24-hour wall-clock time, formatted as `HH:mm`. */
export type ClockTime = string;

export function parseClockTime(time: ClockTime): { hour: number; minute: number } {
  const [hour, minute] = time.split(':');
  return { hour: Number(hour), minute: Number(minute) };
}

/** Wraps past midnight. */
export function addClockHours(time: ClockTime, hourCount: number): ClockTime {
  const hour = (parseClockTime(time).hour + hourCount) % HOURS_PER_DAY;
  return time.replace(/^\d\d/, String(hour).padStart(2, '0'));
}

/** Returns the instant at which the clock shows `time` on `date`, in the runtime's current time zone. */
export function combineDateAndTime(date: LocalDate, time: ClockTime): Date {
  return parseISO(`${date}T${time}`);
}
