import { eq, inArray } from 'drizzle-orm';
import { hashEmail } from '../auth/sign-in-codes';
import { lockUser } from '../auth/users';
import {
  deletedAccountTokens,
  photos,
  rateLimitCounters,
  sessions,
  signInCodes,
  users,
} from '../database/schema';
import type { StorageDependencies } from '../dependencies';
import { hashRateLimitSubject } from '../http/rate-limits';
import { deletePhotos } from '../media/media-deletions';

/** Deletes every row of the member in one transaction, and queues their files for the purge job. */
export async function deleteAccount(
  { database, deletionLog, secret }: StorageDependencies,
  userId: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    const { email, lostUserId } = await lockUser(transaction, userId);
    const tokens = await transaction
      .insert(deletedAccountTokens)
      .select(
        transaction
          .select({ tokenHash: sessions.tokenHash })
          .from(sessions)
          .where(eq(sessions.userId, userId)),
      )
      .returning();
    await deletePhotos(transaction, eq(photos.userId, userId));

    const subjectHashes = [userId, email]
      .filter((subject) => subject !== null)
      .map((subject) => hashRateLimitSubject(secret, subject));
    await transaction.delete(rateLimitCounters).where(inArray(rateLimitCounters.subjectHash, subjectHashes));
    if (email !== null) {
      await transaction.delete(signInCodes).where(eq(signInCodes.emailHash, hashEmail(secret, email)));
    }

    // Every other table of the member cascades from this row.
    await transaction.delete(users).where(eq(users.id, userId));
    // Last before the commit, so that no committed deletion lacks its entry. If the commit fails, a
    // job completes the deletion.
    await deletionLog.addAccount(
      userId,
      tokens.map((token) => token.tokenHash),
    );
    if (lostUserId !== null) await deletionLog.addAccount(lostUserId, []);
  });
}
