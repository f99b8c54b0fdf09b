import { resolveTraits, type Traits } from '@tonelle/engine/members/traits';
import { SINGLETON_ID } from '@tonelle/engine/schemas/collections';
import { DEFAULT_PREFERENCES, type Preferences, type Profile } from '@tonelle/engine/schemas/profile';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { selectLatestScan } from '../services/sync/record-selectors';
import { useMemberServices } from './contexts';
import { useRecord } from './records';

/** For screens after onboarding; the route guard ensures that the profile exists. */
export function useProfile(): Profile {
  const profile = useRecord('profile', SINGLETON_ID);
  if (profile === null) throw new Error('useProfile requires an onboarded member');
  return profile;
}

export function usePreferences(): Preferences {
  return useRecord('preferences', SINGLETON_ID) ?? DEFAULT_PREFERENCES;
}

/** Returns null until the member has a `done` scan. */
export function useTraits(): Traits | null {
  const scan = useStore(useMemberServices().records.store, selectLatestScan);
  const overrides = useRecord('traitOverrides', SINGLETON_ID);
  const { ageBand } = useProfile();
  return useMemo(() => scan && resolveTraits(scan, overrides ?? {}, ageBand), [scan, overrides, ageBand]);
}
