import type { GeneratedStep } from '@tonelle/engine/looks/generate-look';
import type { Wearer } from '@tonelle/engine/looks/wearer';
import type { Traits } from '@tonelle/engine/members/traits';
import { findClosestProduct } from '@tonelle/engine/picks/closest-product';
import type { Archetype } from '@tonelle/engine/schemas/archetype';
import type { Product } from '@tonelle/engine/schemas/product';
import { useMemo } from 'react';
import { useContent } from './content';
import { usePicks } from './picks';
import { useRecord, useRecords, useRecordWriter } from './records';

/** Returns null while content loads, and when the member's archetype is unpublished. */
export function useArchetype({ archetypeId }: Traits): Archetype | null {
  return useContent().archetypes.find(({ id }) => id === archetypeId) ?? null;
}

export function useWearer(traits: Traits): Wearer {
  const archetype = useArchetype(traits);
  return useMemo(() => ({ ...traits, palette: archetype?.palette ?? [] }), [traits, archetype]);
}

export function useFavoriteLookIds(): ReadonlySet<string> {
  const records = useRecords('favoriteLooks');
  return useMemo(
    () => new Set(records.filter(({ isFavorite }) => isFavorite).map(({ id }) => id)),
    [records],
  );
}

export function useFavoriteLook(lookId: string): { isFavorite: boolean; toggleFavorite: () => void } {
  const isFavorite = useRecord('favoriteLooks', lookId)?.isFavorite ?? false;
  const { saveRecord } = useRecordWriter();
  return {
    isFavorite,
    toggleFavorite: () => void saveRecord('favoriteLooks', lookId, { isFavorite: !isFavorite }),
  };
}

/** Returns the product nearest to the step's shade. Foundation comes from the picks, which also match undertone. */
export function useStepProduct(traits: Traits, { productCategory, shade }: GeneratedStep): Product | null {
  const { products } = useContent();
  const { picks } = usePicks(traits);
  const closestProduct = useMemo(
    () => findClosestProduct(products, productCategory, shade.hex),
    [products, productCategory, shade.hex],
  );
  return productCategory === 'foundation' ? (picks?.foundation[0]?.product ?? null) : closestProduct;
}
