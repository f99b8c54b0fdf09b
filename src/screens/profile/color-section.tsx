import type { Traits } from '@tonelle/engine/members/traits';
import type { Archetype } from '@tonelle/engine/schemas/archetype';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PaletteStripes } from '../../components/palette/palette-stripes';
import { SectionTitle } from '../../components/ui/headers';
import { MediaCard } from '../../components/ui/media-card';
import { usePicks } from '../../state/picks';
import { ProductThumbnail } from '../shared/product-card';
import { Moodboard } from './moodboard';
import { PaletteStrip } from './palette-strip';

export function ColorSection({ traits, archetype }: { traits: Traits; archetype: Archetype }): ReactNode {
  const lipstick = usePicks(traits).picks?.lipstick[0]?.product;
  return (
    <>
      <SectionTitle
        title="Your palette"
        link={{ label: 'Try them on', onPress: () => router.push('/colors/drape') }}
      />
      <PaletteStrip palette={archetype.palette} />
      {archetype.moodboardKeys.length > 0 && (
        <>
          <SectionTitle title="Moodboard" />
          <Moodboard archetype={archetype} />
        </>
      )}
      <MediaCard
        thumbnail={
          lipstick ? (
            <ProductThumbnail product={lipstick} />
          ) : (
            <PaletteStripes palette={archetype.palette} stripeCount={4} />
          )
        }
        title="Color guide"
        detail="Makeup and clothing picks"
        onPress={() => router.push('/colors')}
      />
    </>
  );
}
