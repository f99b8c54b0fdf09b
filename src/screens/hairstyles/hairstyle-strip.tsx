import { getMemberFace } from '@tonelle/engine/face-chart/face-chart';
import { suggestHairStyles } from '@tonelle/engine/looks/hair-suggestions';
import type { Traits } from '@tonelle/engine/members/traits';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { HairstyleCarousel } from '../../components/face-chart/hairstyle-carousel';
import { useArchetype } from '../../state/looks';

/** The member's suggested hairstyles, each opening the hairstyles screen. */
export function HairstyleStrip({ traits }: { traits: Traits }): ReactNode {
  const suggestions = suggestHairStyles(traits.faceShape, useArchetype(traits)?.hairStyleIds ?? []);
  return (
    <HairstyleCarousel
      face={getMemberFace(traits)}
      styleIds={suggestions.map(({ styleId }) => styleId)}
      onSelect={(styleId) => router.navigate({ pathname: '/hairstyles', params: { styleId } })}
    />
  );
}
