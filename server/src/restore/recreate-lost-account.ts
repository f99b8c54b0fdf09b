import type { Account } from '@tonelle/engine/schemas/api';
import { eq, max } from 'drizzle-orm';
import { users } from '../database/schema';
import type { StorageDependencies } from '../dependencies';

/**
 * Recreates an account that is newer than the restored backup under the id that its phone still holds, so
 * that the phone resends its records. `email` must be verified. A deleted account is never recreated.
 */
export async function recreateLostAccount(
  { database, deletionLog }: StorageDependencies,
  email: string | null,
  previousAccount: Account | undefined,
): Promise<void> {
  if (email === null || previousAccount?.email !== email) return;
  const { userId } = previousAccount;
  if ((await database.$count(users, eq(users.email, email))) > 0) return;

  const [latest] = await database.select({ restoredAt: max(users.restoredAt) }).from(users);
  const restoredAt = latest?.restoredAt ?? null;
  if (restoredAt === null || (await deletionLog.listAccountIds()).includes(userId.toLowerCase())) return;
  await database.insert(users).values({ id: userId, email, restoredAt }).onConflictDoNothing();
}
