import { inArray, sql } from 'drizzle-orm';
import { filterExistingUserIds } from '../auth/users';
import { splitIntoBatches } from '../database/batches';
import { deletedAccountTokens, photos, users } from '../database/schema';
import type { StorageDependencies } from '../dependencies';
import { repeatAccountDeletions, repeatRecordDeletions } from './logged-deletions';

interface RestoreSummary {
  deletedAccountCount: number;
  removedFileCount: number;
}

/**
 * Moves every revision past the cursors that phones hold. The time in milliseconds exceeds them all, also
 * those issued after an earlier restore of the same backup.
 */
async function markUsersRestored({ database, clock }: StorageDependencies): Promise<void> {
  const now = clock.now();
  await database
    .update(users)
    .set({ restoredAt: now, revision: sql`greatest(${users.revision}, ${now.getTime()})` });
}

/** Covers the sessions that were opened after the backup, so that their devices erase their data too. */
async function markDeletedAccountTokens({ database, deletionLog }: StorageDependencies): Promise<void> {
  const rows: { tokenHash: string }[] = [];
  for (const userId of await deletionLog.listAccountIds()) {
    for (const tokenHash of await deletionLog.readTokenHashes(userId)) rows.push({ tokenHash });
  }
  for (const batch of splitIntoBatches(rows)) {
    await database.insert(deletedAccountTokens).values(batch).onConflictDoNothing();
  }
}

/** A photo that was stored after the dump has no row, so deleting its member's account would miss it. */
async function removeOrphanedPhotos({ database, mediaStore }: StorageDependencies): Promise<number> {
  let removedFileCount = 0;
  for await (const keys of mediaStore.iteratePhotoKeys()) {
    for (const batch of splitIntoBatches(keys)) {
      const rows = await database.select({ key: photos.key }).from(photos).where(inArray(photos.key, batch));
      const knownKeys = new Set(rows.map((row) => row.key));
      const orphanedKeys = batch.filter((key) => !knownKeys.has(key));
      for (const key of orphanedKeys) await mediaStore.removeFile(key);
      removedFileCount += orphanedKeys.length;
    }
  }
  return removedFileCount;
}

/** Prepares a restored database for serving. Safe to repeat. */
export async function finishRestore(dependencies: StorageDependencies): Promise<RestoreSummary> {
  const { database, deletionLog } = dependencies;
  await markUsersRestored(dependencies);
  const deletedAccountCount = await repeatAccountDeletions(dependencies);
  await markDeletedAccountTokens(dependencies);
  for (const userId of await filterExistingUserIds(database, await deletionLog.listRecordOwnerIds())) {
    await repeatRecordDeletions(dependencies, userId);
  }
  return { deletedAccountCount, removedFileCount: await removeOrphanedPhotos(dependencies) };
}
