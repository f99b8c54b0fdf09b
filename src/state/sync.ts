import { useState } from 'react';
import { useStore } from 'zustand';
import type { SyncOutcome } from '../services/sync/sync-scheduler';
import { useMemberServices } from './contexts';

export function useSyncOutcome(): SyncOutcome {
  return useStore(useMemberServices().sync.store, (state) => state.outcome);
}

export function useUnsentCount(): number {
  return useStore(useMemberServices().records.store, (state) => state.unsentCount);
}

/** Synchronizes records and content on request, for pull-to-refresh and Retry buttons. */
export function useRefresh(): { isRefreshing: boolean; onRefresh: () => void } {
  const { sync, content } = useMemberServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshAll(): Promise<void> {
    setIsRefreshing(true);
    if (await sync.run()) await content.refresh();
    setIsRefreshing(false);
  }

  return { isRefreshing, onRefresh: () => void refreshAll() };
}
