import { addCalendarDays, getLocalMonth } from '@tonelle/engine/dates/local-date';
import { computeStreak } from '@tonelle/engine/routine/streak';
import { useMemo, useState } from 'react';
import { useRoutineDate } from './clock';
import { useHistory } from './records';
import { useSteps } from './routine';

const MIN_LOOKBACK_DAYS = 28;

/**
 * Returns the streak in days, or null while it is loading. Earlier months are read only as far back as
 * the streak reaches, and are counted apart from the current month so that a tick does not recount them.
 */
export function useRoutineStreak(): number | null {
  const routineDate = useRoutineDate();
  const steps = useSteps();
  const monthStart = `${getLocalMonth(routineDate)}-01`;
  const [lookbackDays, setLookbackDays] = useState(0);
  const lookbackStart = addCalendarDays(monthStart, -lookbackDays);

  const current = useHistory('routineCompletions', monthStart, addCalendarDays(routineDate, 1));
  const earlier = useHistory('routineCompletions', lookbackStart, addCalendarDays(monthStart, -1));
  const currentStreak = computeStreak(current.records, steps, routineDate);
  const earlierStreak = useMemo(
    () => computeStreak(earlier.records, steps, monthStart),
    [earlier.records, steps, monthStart],
  );

  if (current.isLoading || earlier.isLoading) return null;
  if (currentStreak.boundaryDate >= monthStart) return currentStreak.dayCount;
  if (earlierStreak.boundaryDate >= lookbackStart) return currentStreak.dayCount + earlierStreak.dayCount;
  setLookbackDays(Math.max(MIN_LOOKBACK_DAYS, lookbackDays * 2));
  return null;
}
