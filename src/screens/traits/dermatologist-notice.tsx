import { CONCERN_LABELS } from '@tonelle/engine/schemas/labels';
import type { Concern } from '@tonelle/engine/schemas/scan';
import type { ReactNode } from 'react';
import { Notice } from '../../components/ui/notice';

/** Renders nothing unless a concern is severe. */
export function DermatologistNotice({ concerns }: { concerns: readonly Concern[] }): ReactNode {
  const severeLabels = concerns
    .filter((concern) => concern.severity === 'severe')
    .map((concern) => CONCERN_LABELS[concern.type].toLowerCase());
  if (severeLabels.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="medkit-outline"
      title="Worth seeing a dermatologist"
      message={`Marked as severe: ${severeLabels.join(', ')}. Tonelle only makes cosmetic estimates. A dermatologist can look properly and suggest what will help.`}
    />
  );
}
