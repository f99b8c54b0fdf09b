import { randomUUID } from 'node:crypto';
import { inArray, sql } from 'drizzle-orm';
import { deleteAccount } from '../account/delete-account';
import { splitIntoBatches } from '../database/batches';
import type { Database } from '../database/database';
import { photos, users } from '../database/schema';
import type { StorageDependencies } from '../dependencies';
import { pushMutations } from '../sync/push-mutations';

interface RestoreSummary {
  deletedAccountCount: number;
  removedFileCount: number;
}

async function filterExistingUserIds(database: Database, userIds: string[]): Promise<string[]> {
  const existingIds: string[] = [];
  for (const batch of splitIntoBatches(userIds)) {
    const rows = await database.select({ id: users.id }).from(users).where(inArray(users.id, batch));
    existingIds.push(...rows.map((row) => row.id));
  }
  return existingIds;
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

async function repeatAccountDeletions(dependencies: StorageDependencies): Promise<number> {
  const { database, deletionLog } = dependencies;
  const userIds = await filterExistingUserIds(database, await deletionLog.listAccountIds());
  for (const userId of userIds) await deleteAccount(dependencies, userId);
  return userIds.length;
}

async function repeatRecordDeletions(dependencies: StorageDependencies): Promise<void> {
  const { database, deletionLog, clock } = dependencies;
  const editedAt = clock.now().getTime();
  for (const userId of await filterExistingUserIds(database, await deletionLog.listRecordOwnerIds())) {
    const addresses = await deletionLog.listRecordAddresses(userId);
    const deletions = addresses.map((address) => ({
      ...address,
      editedAt,
      data: null,
      mutationId: randomUUID(),
    }));
    for (const batch of splitIntoBatches(deletions)) await pushMutations(dependencies, userId, batch);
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
  await markUsersRestored(dependencies);
  const deletedAccountCount = await repeatAccountDeletions(dependencies);
  await repeatRecordDeletions(dependencies);
  return { deletedAccountCount, removedFileCount: await removeOrphanedPhotos(dependencies) };
}
