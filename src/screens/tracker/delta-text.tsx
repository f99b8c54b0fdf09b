import type { ReactNode } from 'react';
import { Text } from '../../components/ui/text';
import { formatDelta } from './tracker-text';

/** Smaller changes are within the day-to-day noise, and stay neutral. */
const MIN_COLORED_DELTA = 1.5;

export function DeltaText({ delta }: { delta: number }): ReactNode {
  const signColor = delta > 0 ? 'success' : 'warning';
  return (
    <Text variant="caption" color={Math.abs(delta) < MIN_COLORED_DELTA ? 'secondaryText' : signColor}>
      {formatDelta(delta)}
    </Text>
  );
}
