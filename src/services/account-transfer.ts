import { parseDatedId } from '@tonelle/engine/schemas/primitives';
import { scanSchema } from '@tonelle/engine/schemas/scan';
import { skinCheckSchema } from '@tonelle/engine/schemas/skin-check';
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

async function listPhotoKeys({ records }: MemberServices): Promise<string[]> {
  return (await records.loadConfirmedVersions()).flatMap(({ collection, data }) => {
    if (collection === 'skinChecks') return skinCheckSchema.parse(data).photoKey;
    return collection === 'scans' ? Object.values(scanSchema.parse(data).photoKeys) : [];
  });
}

/**
 * Copies the records, unsent edits and photos of an account that a server restore lost into the
 * storage of `newUserId`, whose first sync sends them. Downloaded videos are not copied.
 */
export async function transferAccountData(lostMember: MemberServices, newUserId: string): Promise<void> {
  const { adapters, storage, captures, media } = lostMember;
  const newStorage = createAccountStorage(adapters, newUserId);
  for (const key of await storage.values.getKeys()) {
    const value = await storage.values.get(key);
    if (value !== null && key !== DOWNLOADS_KEY) await newStorage.values.set(key, value);
  }
  for (const captureId of listUnsentCaptureIds(lostMember)) {
    await captures.copyToStore(captureId, newStorage.documents);
  }
  for (const photoKey of await listPhotoKeys(lostMember)) await media.copyToStore(photoKey, newStorage.cache);

  const checkpoint = await loadSyncCheckpoint(newStorage.values);
  await checkpoint.set({
    ...checkpoint.get(),
    cursor: 0,
    restoredAt: undefined,
    hasUnrecoveredRecords: true,
  });
}
