import { getRoutineDate, toLocalDate, type LocalDate } from '@tonelle/engine/dates/local-date';
import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useAdapters } from './contexts';

/** Re-evaluates `select` at each minute and on return to the foreground, and re-renders when its result changes. */
export function useClockValue<Value extends string | number | boolean>(select: (time: Date) => Value): Value {
  const { getTime, subscribeToForeground } = useAdapters();

  const subscribe = useCallback(
    (listener: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const handleTick = (): void => {
        clearTimeout(timer);
        timer = setTimeout(handleTick, millisecondsInMinute - (getTime() % millisecondsInMinute));
        listener();
      };
      handleTick();
      const unsubscribe = subscribeToForeground(handleTick);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [getTime, subscribeToForeground],
  );

  return useSyncExternalStore(subscribe, () => select(new Date(getTime())));
}

export function useToday(): LocalDate {
  return useClockValue(toLocalDate);
}

/** Returns the day of the routine checklist, which rolls over at 03:00. */
export function useRoutineDate(): LocalDate {
  return useClockValue(getRoutineDate);
}

/** Returns the start of the current minute. */
export function useCurrentMinute(): Date {
  const minuteIndex = useClockValue((time) => Math.floor(time.getTime() / millisecondsInMinute));
  return useMemo(() => new Date(minuteIndex * millisecondsInMinute), [minuteIndex]);
}
