import { getCurrentPeriod } from '@tonelle/engine/routine/schedule';
import { PERIODS, type Period } from '@tonelle/engine/schemas/vocabulary';
import { useLocalSearchParams } from 'expo-router';
import { useClockValue } from '../../state/clock';

/** Returns the route's `period` parameter, or the current period when that is missing or invalid. */
export function usePeriodParameter(): Period {
  const parameters = useLocalSearchParams();
  const currentPeriod = useClockValue(getCurrentPeriod);
  return PERIODS.find((period) => period === parameters.period) ?? currentPeriod;
}
