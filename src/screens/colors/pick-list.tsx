import type { Traits } from '@tonelle/engine/members/traits';
import { PICK_CATEGORIES, type PickCategory } from '@tonelle/engine/schemas/picks';
import { Fragment, type ReactNode } from 'react';
import { SectionTitle } from '../../components/ui/headers';
import { Notice } from '../../components/ui/notice';
import { usePicks } from '../../state/picks';
import { ProductCard } from '../shared/product-card';

const SECTION_TITLES: Record<PickCategory, string> = {
  foundation: 'Foundation',
  lipstick: 'Lipstick',
  blush: 'Blush',
  eyeshadow: 'Eyeshadow',
  clothing_accent: 'Clothing accents',
};

export function PickList({ traits }: { traits: Traits }): ReactNode {
  const { picks, isProvisional } = usePicks(traits);
  if (picks === null) return null;
  return PICK_CATEGORIES.map((category) => (
    <Fragment key={category}>
      <SectionTitle title={SECTION_TITLES[category]} />
      {picks[category].map(({ product, reason }) => (
        <ProductCard key={product.id} product={product} detail={reason} />
      ))}
      {picks[category].length === 0 &&
        (category === 'foundation' && isProvisional ? (
          <Notice
            icon="sync-outline"
            message="Your foundation matches arrive as soon as this phone has synced."
          />
        ) : (
          <Notice isStatic message="Nothing in the catalog is close enough to your colors yet." />
        ))}
      {category === 'foundation' && picks.foundation.length > 0 && (
        <Notice
          isStatic
          icon="sunny-outline"
          message="Cameras and screens shift color. Try a stripe along your jaw in daylight before you buy."
        />
      )}
    </Fragment>
  ));
}
