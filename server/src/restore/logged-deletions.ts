import { randomUUID } from 'node:crypto';
import { deleteAccount } from '../account/delete-account';
import { filterExistingUserIds } from '../auth/users';
import { splitIntoBatches } from '../database/batches';
import type { StorageDependencies } from '../dependencies';
import { pushMutations } from '../sync/push-mutations';

/**
 * Deletes the logged accounts that exist, and returns their count. As a job, it completes a deletion whose
 * commit failed after its entry was written.
 */
export async function repeatAccountDeletions(dependencies: StorageDependencies): Promise<number> {
  const { database, deletionLog } = dependencies;
  const userIds = await filterExistingUserIds(database, await deletionLog.listAccountIds());
  for (const userId of userIds) await deleteAccount(dependencies, userId);
  return userIds.length;
}

/** Applies the record deletions that are logged under `loggedUserId` to the account of `userId`. */
export async function repeatRecordDeletions(
  dependencies: StorageDependencies,
  loggedUserId: string,
  userId = loggedUserId,
): Promise<void> {
  const editedAt = dependencies.clock.now().getTime();
  const addresses = await dependencies.deletionLog.listRecordAddresses(loggedUserId);
  const deletions = addresses.map((address) => ({
    ...address,
    editedAt,
    data: null,
    mutationId: randomUUID(),
  }));
  for (const batch of splitIntoBatches(deletions)) await pushMutations(dependencies, userId, batch);
}
