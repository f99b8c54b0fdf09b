import type { Traits } from '@tonelle/engine/members/traits';
import { PICK_CATEGORIES, type PickCategory } from '@tonelle/engine/schemas/picks';
import { Fragment, type ReactNode } from 'react';
import { EmptyState } from '../../components/ui/empty-state';
import { SectionTitle } from '../../components/ui/headers';
import { Notice } from '../../components/ui/notice';
import { SkeletonList } from '../../components/ui/skeleton';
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
  const { picks, hasFailed, retry } = usePicks(traits);
  if (picks === null) {
    return hasFailed ? (
      <EmptyState
        icon="cloud-offline-outline"
        title="We couldn’t load your picks"
        message="Check your connection and try again. Once loaded, they work offline too."
        action={{ label: 'Try again', onPress: retry }}
      />
    ) : (
      <SkeletonList label="Loading your picks" heights={[84, 84, 84, 84]} />
    );
  }
  return PICK_CATEGORIES.map((category) => (
    <Fragment key={category}>
      <SectionTitle title={SECTION_TITLES[category]} />
      {picks[category].map(({ product, reason }) => (
        <ProductCard key={product.id} product={product} detail={reason} />
      ))}
      {picks[category].length === 0 && (
        <Notice message="Nothing in the catalog is close enough to your colors yet." />
      )}
      {category === 'foundation' && picks.foundation.length > 0 && (
        <Notice
          icon="sunny-outline"
          message="Cameras and screens shift color. Try a stripe along your jaw in daylight before you buy."
        />
      )}
    </Fragment>
  ));
}
