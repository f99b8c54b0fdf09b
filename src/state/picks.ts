import { convertHexToLab } from '@tonelle/engine/color/color';
import type { Traits } from '@tonelle/engine/members/traits';
import { filterPicksForAge } from '@tonelle/engine/picks/age-filter';
import type { Picks } from '@tonelle/engine/schemas/picks';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { getPicksPath } from '../services/picks/picks-cache';
import { useMemberServices } from './contexts';
import { useProfile } from './member';

interface PicksState {
  /** Null until picks for these traits are on this phone. */
  picks: Picks | null;
  hasFailed: boolean;
  retry: () => void;
}

/** Returns the products that the server matched to `traits`, from the cache first. */
export function usePicks({ archetypeId, undertone, coloring }: Traits): PicksState {
  const { picks: cache } = useMemberServices();
  const { ageBand } = useProfile();
  const requestPath = getPicksPath({
    archetypeId,
    undertone,
    skinLightness: convertHexToLab(coloring.skinHex).l,
  });
  const cachedPicks = useStore(cache.cached.store, ({ value }) =>
    value?.requestPath === requestPath ? value.picks : null,
  );
  const hasFailed = useStore(cache.status, ({ failedPath }) => failedPath === requestPath);

  useEffect(() => {
    void cache.selectRequest(requestPath);
  }, [cache, requestPath]);

  // The server filters too; this covers an age band that was changed offline.
  const picks = useMemo(() => cachedPicks && filterPicksForAge(cachedPicks, ageBand), [cachedPicks, ageBand]);
  return { picks, hasFailed, retry: () => void cache.refresh() };
}
