import { picksSchema, type PicksQuery } from '@tonelle/engine/schemas/picks';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../api/api-client';
import type { MemberCore } from '../member-core';
import { createSerialTask } from '../serial-task';
import { loadPersistedValue, type PersistedValue } from '../storage/persisted-value';
import { unsubscribeOnAbort } from '../unsubscribe-on-abort';

const STORAGE_KEY = 'picks';

const cachedPicksSchema = z.object({ requestPath: z.string(), picks: picksSchema }).nullable();
type CachedPicks = z.infer<typeof cachedPicksSchema>;

export function getPicksPath({ archetypeId, undertone, skinLightness }: PicksQuery): string {
  return `/picks?archetypeId=${archetypeId}&undertone=${undertone}&skinLightness=${Math.round(skinLightness)}`;
}

/** The most recent picks, kept for offline use together with the request that produced them. */
export class PicksCache {
  readonly status = createStore<{ failedPath: string | null }>(() => ({ failedPath: null }));
  private readonly runDownload = createSerialTask(() => this.downloadPicks());
  private requestPath: string | null = null;

  constructor(
    private readonly api: ApiClient,
    readonly cached: PersistedValue<CachedPicks>,
  ) {}

  /** Downloads the picks, unless `requestPath` is already the current request. Never rejects. */
  async selectRequest(requestPath: string): Promise<void> {
    if (requestPath === this.requestPath) return;
    this.requestPath = requestPath;
    await this.refresh();
  }

  /** Repeats the current request, if there is one. Never rejects. */
  refresh(): Promise<void> {
    this.status.setState({ failedPath: null });
    return this.runDownload();
  }

  private async downloadPicks(): Promise<void> {
    const { requestPath } = this;
    if (requestPath === null) return;
    const result = await this.api.requestJson('GET', requestPath, picksSchema);
    this.status.setState({ failedPath: result.ok ? null : requestPath });
    if (!result.ok) return;
    // After a failed write the picks are still in memory, and the next sync downloads and writes them again.
    await this.cached
      .set({ requestPath, picks: result.data })
      .catch(() => this.status.setState({ failedPath: requestPath }));
  }
}

export async function loadPicksCache({
  api,
  storage,
  sync,
  content,
  stopSignal,
}: MemberCore): Promise<PicksCache> {
  const cache = new PicksCache(
    api,
    await loadPersistedValue(storage.values, STORAGE_KEY, cachedPicksSchema, null),
  );
  unsubscribeOnAbort(stopSignal, [
    sync.successes.subscribe(() => {
      if (cache.status.getState().failedPath !== null) void cache.refresh();
    }),
    content.store.subscribe(({ bundle }, previousState) => {
      if (bundle !== previousState.bundle) void cache.refresh();
    }),
  ]);
  return cache;
}
