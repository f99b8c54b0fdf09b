import { detectActives, detectProductActives } from '@tonelle/engine/routine/actives';
import type { Product } from '@tonelle/engine/schemas/product';
import { SKINCARE_CATEGORIES, type HarshActive } from '@tonelle/engine/schemas/vocabulary';
import type { ReactNode } from 'react';
import { Notice } from '../../components/tones';
import { formatList } from '../../format';

const ACTIVE_NAMES: Record<HarshActive, string> = {
  retinoid: 'a retinoid',
  exfoliating_acid: 'an exfoliating acid',
  hydroquinone: 'hydroquinone',
  other_irritant: 'benzoyl peroxide or pure vitamin C',
};

const ACTIVE_CONSEQUENCES: Record<HarshActive, string> = {
  retinoid: 'Routines pick a retinoid only as an evening treatment, and show a pregnancy caution.',
  exfoliating_acid: 'Routines pick an acid only as an evening exfoliant.',
  hydroquinone: 'Routines never pick hydroquinone. A member who adds it sees a pregnancy caution.',
  other_irritant:
    'Routines pick benzoyl peroxide or vitamin C only as a morning serum or an evening treatment.',
};

function formatActives(actives: HarshActive[]): string {
  return formatList(actives.map((active) => ACTIVE_NAMES[active]));
}

/** The harsh actives that the routine rules detect in `product`, and those that only its description names. */
export function ActivesNotice({ product }: { product: Product }): ReactNode {
  if (!SKINCARE_CATEGORIES.some((category) => category === product.category)) return null;
  const actives = detectProductActives(product);
  const undetectedActives = detectActives(product.description).filter((active) => !actives.includes(active));

  return (
    <>
      {actives.length > 0 && (
        <Notice tone="brand">
          <strong>Contains {formatActives(actives)}</strong>
          <span>
            Never recommended for sensitive skin or under-18s.{' '}
            {actives.map((active) => ACTIVE_CONSEQUENCES[active]).join(' ')}
          </span>
        </Notice>
      )}
      {undetectedActives.length > 0 && (
        <Notice tone="warning">
          <strong>The description mentions {formatActives(undetectedActives)}</strong>
          <span>
            If it’s in the product, add it to the key ingredients, so that routines keep it from sensitive
            skin.
          </span>
        </Notice>
      )}
    </>
  );
}
