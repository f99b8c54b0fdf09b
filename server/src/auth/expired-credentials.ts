import { lte } from 'drizzle-orm';
import { rateLimitCounters, sessions, signInCodes, usedIdentityTokens } from '../database/schema';
import type { ServerDependencies } from '../dependencies';

/** Deletes expired sign-in codes, identity tokens, sessions and rate limit counters. */
export async function deleteExpiredCredentials({ database, clock }: ServerDependencies): Promise<void> {
  const now = clock.now();
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
  await database.delete(usedIdentityTokens).where(lte(usedIdentityTokens.expiresAt, now));
  await database.delete(sessions).where(lte(sessions.expiresAt, now));
  await database.delete(rateLimitCounters).where(lte(rateLimitCounters.resetsAt, now));
}
