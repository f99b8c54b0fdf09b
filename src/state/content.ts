import { filterContentForAge } from '@tonelle/engine/members/age-rules';
import type { ContentBundle } from '@tonelle/engine/schemas/content';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useMemberServices } from './contexts';
import { useProfile } from './member';

const EMPTY_CONTENT: ContentBundle = { archetypes: [], products: [], looks: [], lessons: [], tips: [] };

/** Returns the published content that the member may see; every list is empty until it has loaded. */
export function useContent(): ContentBundle {
  const bundle = useStore(useMemberServices().content.store, (state) => state.bundle);
  const { ageBand } = useProfile();
  // The server filters too; this covers an age band that was changed offline.
  return useMemo(() => filterContentForAge(bundle ?? EMPTY_CONTENT, ageBand), [bundle, ageBand]);
}

/** `unavailable` means that nothing is cached and the API cannot be reached. */
export function useContentStatus(): 'loading' | 'ready' | 'unavailable' {
  const { content, sync } = useMemberServices();
  const hasSyncFailed = useStore(sync.store, ({ outcome }) => outcome !== 'pending' && outcome !== 'synced');
  return useStore(content.store, ({ bundle, isCacheRead, hasRefreshFailed }) => {
    if (bundle !== null) return 'ready';
    return isCacheRead && (hasRefreshFailed || hasSyncFailed) ? 'unavailable' : 'loading';
  });
}
