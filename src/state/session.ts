import { SINGLETON_ID } from '@tonelle/engine/schemas/collections';
import { use, useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { MemberServices } from '../services/member-services';
import { selectRecord } from '../services/sync/record-selectors';
import { MemberServicesContext, useAppServices } from './contexts';

interface SessionSummary {
  /** Null when nobody is signed in. */
  userId: string | null;
  email: string | null;
  isExpired: boolean;
}

export function useSession(): SessionSummary {
  const { session } = useAppServices();
  return {
    userId: use(MemberServicesContext)?.userId ?? null,
    email: useStore(session.account.store, ({ value }) => value?.email ?? null),
    isExpired: useStore(session.store, (state) => state.isExpired),
  };
}

/** `syncing` lasts from sign-in until this phone has the profile, or knows that there is none. */
export type AccountStage = 'signed_out' | 'syncing' | 'onboarding' | 'ready';

function getAccountStage(member: MemberServices | null): AccountStage {
  if (member === null) return 'signed_out';
  if (selectRecord(member.records.store.getState(), 'profile', SINGLETON_ID)) return 'ready';
  return member.checkpoint.get().hasPulled ? 'onboarding' : 'syncing';
}

export function useAccountStage(): AccountStage {
  const member = use(MemberServicesContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = [
        member?.records.store.subscribe(listener),
        member?.checkpoint.store.subscribe(listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
    },
    [member],
  );
  return useSyncExternalStore(subscribe, () => getAccountStage(member));
}

/** Returns a function that signs out at once and erases this phone's copy, unsent changes included. */
export function useSignOut(): () => Promise<void> {
  const { session } = useAppServices();
  return () => session.signOut();
}
