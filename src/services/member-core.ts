import type { Adapters } from '../platform/adapters';
import type { ApiClient } from './api/api-client';
import { CaptureStore } from './capture/capture-store';
import { ContentCache } from './content-cache';
import { MediaCache } from './media/media-cache';
import { createUrlSigner } from './media/url-signer';
import { createAccountStorage, type AccountStorage } from './storage/account-storage';
import { RecordStore } from './sync/record-store';
import { loadSyncCheckpoint, type SyncCheckpoint } from './sync/sync-checkpoint';
import { synchronizeRecords } from './sync/sync-engine';
import { SyncScheduler } from './sync/sync-scheduler';
import { unsubscribeOnAbort } from './unsubscribe-on-abort';

export interface MemberContext {
  userId: string;
  adapters: Adapters;
  api: ApiClient;
  /** Aborts when the member signs out or another signs in. Timers and subscriptions end on it. */
  stopSignal: AbortSignal;
  /** Shows `message` to the member as an error toast. */
  reportProblem: (message: string) => void;
}

/** The services of a signed-in member that every feature builds on. */
export interface MemberCore extends MemberContext {
  storage: AccountStorage;
  checkpoint: SyncCheckpoint;
  records: RecordStore;
  sync: SyncScheduler;
  content: ContentCache;
  media: MediaCache;
  captures: CaptureStore;
}

/** Reads local storage only. Synchronization starts with the first `sync.run()`, edit or device event. */
export async function loadMemberCore(context: MemberContext): Promise<MemberCore> {
  const { userId, adapters, api, stopSignal, reportProblem } = context;
  const storage = createAccountStorage(adapters, userId);
  const checkpoint = await loadSyncCheckpoint(storage.values);
  const records = new RecordStore({ adapters, values: storage.values, checkpoint, reportProblem });
  await records.load();

  const sync = new SyncScheduler(
    () => synchronizeRecords({ adapters, api, records, checkpoint, reportProblem }),
    stopSignal,
  );
  const content = new ContentCache(api, storage.documents);
  const media = new MediaCache(storage.cache, createUrlSigner(api, adapters.apiUrl));
  const captures = new CaptureStore({ adapters, api, documents: storage.documents, media });

  unsubscribeOnAbort(stopSignal, [
    records.edits.subscribe(() => sync.scheduleDebouncedRun()),
    sync.successes.subscribe(() => void content.refresh()),
    adapters.subscribeToConnectivity(() => void sync.run()),
    adapters.subscribeToForeground(() => void sync.run()),
    checkpoint.store.subscribe(({ value }) => {
      if (value.needsFullPull) sync.scheduleDebouncedRun();
    }),
  ]);

  return { ...context, storage, checkpoint, records, sync, content, media, captures };
}
