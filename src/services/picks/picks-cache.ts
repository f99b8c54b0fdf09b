import { convertHexToLab } from '@tonelle/engine/color/color';
import type { Traits } from '@tonelle/engine/members/traits';
import { picksSchema, type PicksQuery } from '@tonelle/engine/schemas/picks';
import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import type { MemberCore } from '../member-core';
import { createSerialTask } from '../serial-task';
import { loadPersistedValue, type PersistedValue } from '../storage/persisted-value';
import { selectTraits } from '../sync/record-selectors';
import { unsubscribeOnAbort } from '../unsubscribe-on-abort';

const cachedPicksSchema = z.object({ requestPath: z.string(), picks: picksSchema }).nullable();

/** The server's most recent picks, together with the request that produced them. */
export type PicksCache = PersistedValue<z.infer<typeof cachedPicksSchema>>;

export function getPicksQuery({ archetypeId, undertone, coloring }: Traits): PicksQuery {
  return { archetypeId, undertone, skinLightness: Math.round(convertHexToLab(coloring.skinHex).l) };
}

export function getPicksPath({ archetypeId, undertone, skinLightness }: PicksQuery): string {
  return `/picks?archetypeId=${archetypeId}&undertone=${undertone}&skinLightness=${skinLightness}`;
}

/** Downloads the picks after a sync whenever the traits or the catalog have changed, so that they open offline. */
export async function loadPicksCache(core: MemberCore): Promise<PicksCache> {
  const { adapters, api, storage, records, sync, content, stopSignal } = core;
  const cache = await loadPersistedValue(storage.values, 'picks', cachedPicksSchema, null);
  let downloadedInputs = {};

  async function downloadPicks(): Promise<void> {
    const traits = selectTraits(records.store.getState());
    const { bundle } = content.store.getState();
    if (traits === null || bundle === null || sync.store.getState().outcome !== 'synced') return;
    const requestPath = getPicksPath(getPicksQuery(traits));
    if (shallow({ requestPath, bundle }, downloadedInputs)) return;

    const result = await api.requestJson('GET', requestPath, picksSchema);
    if (!result.ok) return;
    // After a failed write the picks are still in memory, and the next sync downloads and writes them again.
    downloadedInputs = await cache.set({ requestPath, picks: result.data }).then(
      () => ({ requestPath, bundle }),
      () => ({}),
    );
  }

  const runDownload = createSerialTask(downloadPicks);
  unsubscribeOnAbort(stopSignal, [
    sync.successes.subscribe(() => void runDownload()),
    content.store.subscribe(() => void runDownload()),
    // The bundle omits foundations, so an edit of one shows only in a new request. A sync follows this event.
    adapters.subscribeToForeground(() => {
      downloadedInputs = {};
    }),
  ]);
  return cache;
}
