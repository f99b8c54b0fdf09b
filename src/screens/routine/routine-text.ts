import { DAYS_PER_WEEK } from '@tonelle/engine/dates/local-date';
import { PERIOD_LABELS } from '@tonelle/engine/schemas/labels';
import type { Period } from '@tonelle/engine/schemas/vocabulary';
import type { Option } from '../../components/ui/chip';

/** From Monday, with each day's `Date.getDay` index. */
export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'].map(
  (name, index) => ({ name, dayIndex: (index + 1) % DAYS_PER_WEEK }),
);

export const PERIOD_OPTIONS: readonly Option<Period>[] = [
  { value: 'AM', label: PERIOD_LABELS.AM, icon: 'sunny-outline' },
  { value: 'PM', label: PERIOD_LABELS.PM, icon: 'moon-outline' },
];

/** Returns "Every day", "Sundays" or a list such as "Mon, Wed, Fri". */
export function formatWeekdays(dayIndexes: readonly number[]): string {
  const names = WEEKDAYS.filter(({ dayIndex }) => dayIndexes.includes(dayIndex)).map(({ name }) => name);
  if (names.length === DAYS_PER_WEEK) return 'Every day';
  return names.map((name) => (names.length === 1 ? `${name}s` : name.slice(0, 3))).join(', ');
}
