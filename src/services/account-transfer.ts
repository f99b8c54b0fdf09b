import { parseDatedId } from '@tonelle/engine/schemas/primitives';
import { DOWNLOADS_KEY } from './downloads/download-manager';
import type { MemberServices } from './member-services';
import { createAccountStorage } from './storage/account-storage';
import { loadSyncCheckpoint } from './sync/sync-checkpoint';

function listUnsentCaptureIds({ checkQueue, scan }: MemberServices): string[] {
  return [
    ...checkQueue.state.get().pendingChecks.map(({ id }) => parseDatedId(id).uuid),
    ...Object.values(scan.draft.get().captures).map(({ captureId }) => captureId),
  ];
}

/**
 * Copies the records, unsent edits and unsent photos of an account that a server restore lost into the
 * storage of `newUserId`, whose first sync sends them. Downloaded videos are not copied.
 */
export async function transferAccountData(lostMember: MemberServices, newUserId: string): Promise<void> {
  const { adapters, storage, captures } = lostMember;
  const newStorage = createAccountStorage(adapters, newUserId);
  for (const key of await storage.values.getKeys()) {
    const value = await storage.values.get(key);
    if (value !== null && key !== DOWNLOADS_KEY) await newStorage.values.set(key, value);
  }
  for (const captureId of listUnsentCaptureIds(lostMember)) {
    await captures.copyToStore(captureId, newStorage.documents);
  }

  const checkpoint = await loadSyncCheckpoint(newStorage.values);
  await checkpoint.set({
    ...checkpoint.get(),
    cursor: 0,
    restoredAt: undefined,
    hasUnrecoveredRecords: true,
  });
}
