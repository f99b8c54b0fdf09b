import { useCallback, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { SyncOutcome } from '../services/sync/sync-scheduler';
import { countUnsentChanges } from '../services/unsent-changes';
import { useMemberServices } from './contexts';

export function useSyncOutcome(): SyncOutcome {
  return useStore(useMemberServices().sync.store, (state) => state.outcome);
}

export function useUnsentCount(): number {
  const services = useMemberServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      const sources = [services.records, services.checkpoint, services.checkQueue.state, services.scan.draft];
      const subscriptions = sources.map(({ store }) => store.subscribe(listener));
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [services],
  );
  return useSyncExternalStore(subscribe, () => countUnsentChanges(services));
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
