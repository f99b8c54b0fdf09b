import { countCalendarDays, type LocalDate } from '@tonelle/engine/dates/local-date';
import { clampValue } from '@tonelle/engine/math/scalar';
import { getNextRescanDate } from '@tonelle/engine/members/traits';
import { useToday } from '../../state/clock';
import { useProfile } from '../../state/member';

interface RescanSchedule {
  date: LocalDate;
  isDue: boolean;
  /** How much of the interval has passed, from 0 to 1. */
  elapsedFraction: number;
}

export function useRescanSchedule(scanDate: LocalDate): RescanSchedule {
  const today = useToday();
  const date = getNextRescanDate(scanDate, useProfile().rescanWeeks);
  const elapsedFraction = countCalendarDays(scanDate, today) / countCalendarDays(scanDate, date);
  return { date, isDue: today >= date, elapsedFraction: clampValue(elapsedFraction, 0, 1) };
}
