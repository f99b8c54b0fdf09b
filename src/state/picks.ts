import type { Traits } from '@tonelle/engine/members/traits';
import { filterPicksForAge } from '@tonelle/engine/picks/age-filter';
import { computePicks } from '@tonelle/engine/picks/compute-picks';
import { listProductShades } from '@tonelle/engine/picks/shades';
import type { Picks } from '@tonelle/engine/schemas/picks';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getPicksPath, getPicksQuery } from '../services/picks/picks-cache';
import { useContent } from './content';
import { useMemberServices } from './contexts';
import { useProfile } from './member';

interface PicksState {
  /** Null when the archetype is not published. */
  picks: Picks | null;
  /** True until the server, which alone has every foundation shade, has matched these traits. */
  isProvisional: boolean;
}

/** Returns the server's picks for `traits`. After an offline correction it matches the cached products instead. */
export function usePicks(traits: Traits): PicksState {
  const cached = useStore(useMemberServices().picks.store, ({ value }) => value);
  const { archetypes, products } = useContent();
  const { ageBand } = useProfile();

  return useMemo(() => {
    const query = getPicksQuery(traits);
    const archetype = archetypes.find(({ id }) => id === query.archetypeId);
    if (archetype === undefined) return { picks: null, isProvisional: false };

    const isProvisional = cached?.requestPath !== getPicksPath(query);
    const candidates = [
      ...products.filter(({ category }) => category !== 'foundation'),
      ...(cached?.picks.foundation.map(({ product }) => product) ?? []),
    ];
    const picks = isProvisional
      ? computePicks(listProductShades(candidates), archetype, query)
      : cached.picks;
    // The server filters too; this covers an age band that was changed offline.
    return { picks: filterPicksForAge(picks, ageBand), isProvisional };
  }, [traits, cached, archetypes, products, ageBand]);
}
