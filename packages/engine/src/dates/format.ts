import { format } from 'date-fns/format';
import type { Preferences } from '../schemas/profile';
import { countCalendarDays, parseLocalDate, type LocalDate } from './local-date';

const DATE_PATTERNS = {
  /** Jul 23 */
  short: 'MMM d',
  /** July 23 */
  long: 'MMMM d',
  /** Friday, July 23 */
  weekday: 'EEEE, MMMM d',
  /** July 23, 2027 */
  year: 'MMMM d, yyyy',
  /** July 2027 */
  month: 'MMMM yyyy',
} as const;

export function formatLocalDate(date: LocalDate, style: keyof typeof DATE_PATTERNS = 'long'): string {
  return format(parseLocalDate(date), DATE_PATTERNS[style]);
}

/** Returns "Today", "Yesterday", or the date, with its year when that is not the current one. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const ageDays = countCalendarDays(date, today);
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  const isCurrentYear = parseLocalDate(date).getFullYear() === parseLocalDate(today).getFullYear();
  return formatLocalDate(date, isCurrentYear ? 'long' : 'year');
}

/** Returns "1:40 pm" or "13:40" in the runtime's current time zone. */
export function formatTime(time: Date, timeFormat: Preferences['timeFormat']): string {
  return format(time, timeFormat === '12h' ? 'h:mm aaa' : 'HH:mm');
}
