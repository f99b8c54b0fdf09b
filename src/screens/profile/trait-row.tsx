import type { Traits } from '@tonelle/engine/members/traits';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useContent } from '../../state/content';
import { explainTrait, getTraitLabel } from '../traits/trait-options';
import { TraitThumbnail } from '../traits/trait-thumbnail';
import { ResultRow } from './result-row';

const TITLE_NOUNS = {
  archetypeId: 'palette',
  undertone: 'undertone',
  contrast: 'contrast',
  eyeShape: 'eyes',
  skinType: 'skin',
};

export function TraitRow({ name, traits }: { name: keyof typeof TITLE_NOUNS; traits: Traits }): ReactNode {
  const { archetypes } = useContent();
  return (
    <ResultRow
      thumbnail={<TraitThumbnail name={name} value={traits[name]} skinHex={traits.coloring.skinHex} />}
      title={`${getTraitLabel(name, traits[name], archetypes)} ${TITLE_NOUNS[name]}`}
      detail={explainTrait(name, traits, archetypes)}
      onPress={() => router.push(`/trait/${name}`)}
    />
  );
}
