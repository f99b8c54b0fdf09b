import type { Account, Session } from '@tonelle/engine/schemas/api';
import { eq, max } from 'drizzle-orm';
import { users } from '../database/schema';
import type { StorageDependencies } from '../dependencies';
import { areHashesEqual, computeKeyedHash } from '../keyed-hash';
import { repeatRecordDeletions } from './logged-deletions';
import { isRecoveryOpen } from './recovery-period';

/** Lets a phone prove whose account it held after a restore has lost that account's row. */
export function signAccount(secret: string, { userId, email }: Account): string {
  return computeKeyedHash(secret, 'account', userId, email ?? '');
}

/**
 * Returns what became of a phone's `previousAccount`, whose address now opens `account`. One that a restore
 * lost continues in `account`: that takes over its deletions, and accepts the records that the phone resends.
 */
export async function resolvePreviousAccount(
  dependencies: StorageDependencies,
  account: Account,
  previousAccount: Account | undefined,
): Promise<Session['previousAccountStatus']> {
  const { database, deletionLog, clock, secret } = dependencies;
  if (account.email === null || previousAccount?.email !== account.email) return undefined;
  const previousUserId = previousAccount.userId.toLowerCase();
  if ((await database.$count(users, eq(users.id, previousUserId))) > 0) return undefined;
  if (await deletionLog.hasAccount(previousUserId)) return 'deleted';
  if (!areHashesEqual(previousAccount.signature ?? '', signAccount(secret, previousAccount)))
    return undefined;

  const [latestRestore] = await database.select({ restoredAt: max(users.restoredAt) }).from(users);
  const restoredAt = latestRestore?.restoredAt ?? null;
  if (!isRecoveryOpen(restoredAt, clock.now())) return undefined;

  await database
    .update(users)
    .set({ restoredAt, lostUserId: previousUserId })
    .where(eq(users.id, account.userId));
  await repeatRecordDeletions(dependencies, previousUserId, account.userId);
  return 'lost';
}
