import assert from 'node:assert';
import type { AgeBand } from '@tonelle/engine/schemas/vocabulary';
import { eq, inArray } from 'drizzle-orm';
import { splitIntoBatches } from '../database/batches';
import type { Queryable } from '../database/database';
import { users } from '../database/schema';
import { ApiError } from '../http/api-error';

export type User = typeof users.$inferSelect;

export function createAccountDeletedError(): ApiError {
  return new ApiError(401, 'account_deleted', 'The account of this session token was deleted');
}

/** Returns the member's age band, or the most restrictive band until the profile has synced. */
export function getEffectiveAgeBand(user: Pick<User, 'ageBand'>): AgeBand {
  return user.ageBand ?? '13-17';
}

/** `email` must already be normalized by `emailSchema`. Null always creates a user. */
export async function findOrCreateUser(database: Queryable, email: string | null): Promise<User> {
  const [user] = await database
    .insert(users)
    .values({ email })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  assert(user !== undefined, 'An upsert returns its row');
  return user;
}

/** Locks the user's row until `transaction` ends, which serializes all writes to one member's data. */
export async function lockUser(transaction: Queryable, userId: string): Promise<User> {
  const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for('update');
  if (user === undefined) throw createAccountDeletedError();
  return user;
}

export async function filterExistingUserIds(database: Queryable, userIds: string[]): Promise<string[]> {
  const existingIds: string[] = [];
  for (const batch of splitIntoBatches(userIds)) {
    const rows = await database.select({ id: users.id }).from(users).where(inArray(users.id, batch));
    existingIds.push(...rows.map((row) => row.id));
  }
  return existingIds;
}
