import type { Traits } from '@tonelle/engine/members/traits';
import type { Archetype } from '@tonelle/engine/schemas/archetype';
import type { ReactNode } from 'react';
import { NavigationHeader } from '../../components/ui/headers';
import { Screen } from '../../components/ui/screen';
import { useContent } from '../../state/content';
import { useTraits } from '../../state/member';
import { ScanRequiredScreen } from '../traits/scan-required-screen';
import { MissingPalette } from './missing-palette';

export interface MemberPalette {
  traits: Traits;
  archetype: Archetype;
}

interface PaletteGuardProps {
  title: string;
  children: (memberPalette: MemberPalette) => ReactNode;
}

/** Renders the screen in `children` once the member has a scan and its archetype is on the phone. */
export function PaletteGuard({ title, children }: PaletteGuardProps): ReactNode {
  const traits = useTraits();
  const archetype = useContent().archetypes.find(({ id }) => id === traits?.archetypeId);
  if (traits === null) return <ScanRequiredScreen title={title} />;
  if (archetype) return children({ traits, archetype });
  return (
    <Screen header={<NavigationHeader title={title} />}>
      <MissingPalette />
    </Screen>
  );
}
