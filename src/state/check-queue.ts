import { useStore } from 'zustand';
import { MAX_PENDING_CHECK_COUNT, type CheckQueue, type PendingCheck } from '../services/checks/check-queue';
import { useMemberServices } from './contexts';

export { MAX_PENDING_CHECK_COUNT };

/** Returns the checks that have no scores yet, oldest first. */
export function usePendingChecks(): readonly PendingCheck[] {
  return useStore(useMemberServices().checkQueue.state.store, ({ value }) => value.pendingChecks);
}

export function useIsSendingChecks(): boolean {
  return useStore(useMemberServices().checkQueue.activity, ({ flushCount }) => flushCount > 0);
}

export function useIsNewBaselineRequested(): boolean {
  return useStore(
    useMemberServices().checkQueue.state.store,
    ({ value }) => value.newBaselineRequestedAt !== null,
  );
}

export function useCheckQueue(): Pick<CheckQueue, 'add' | 'flush' | 'remove' | 'setNewBaselineRequest'> {
  return useMemberServices().checkQueue;
}
