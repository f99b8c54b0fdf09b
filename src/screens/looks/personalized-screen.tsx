import type { Traits } from '@tonelle/engine/members/traits';
import type { ComponentType, ReactNode } from 'react';
import { NavigationHeader } from '../../components/ui/headers';
import { Screen } from '../../components/ui/screen';
import { useTraits } from '../../state/member';
import { StartScanState } from '../shared/start-scan-state';

interface PersonalizedScreenProps {
  title: string;
  /** What a member without a scan reads. */
  invitation: { title: string; message: string };
  /** The whole screen for a member with a scan. */
  component: ComponentType<{ traits: Traits }>;
}

/** A pushed screen that draws the member's face, and so needs a scan. */
export function PersonalizedScreen({
  title,
  invitation,
  component: Component,
}: PersonalizedScreenProps): ReactNode {
  const traits = useTraits();
  if (traits !== null) return <Component traits={traits} />;
  return (
    <Screen header={<NavigationHeader title={title} />}>
      <StartScanState art="makeup" {...invitation} />
    </Screen>
  );
}
