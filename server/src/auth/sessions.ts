import { createHash, randomBytes } from 'node:crypto';
import type { Session } from '@tonelle/engine/schemas/api';
import { addDays } from 'date-fns/addDays';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { deletedAccountTokens, sessions, users } from '../database/schema';
import { ApiError } from '../http/api-error';
import { createAccountDeletedError, type User } from './users';

const TOKEN_BYTE_COUNT = 32;
/** A session expires after this many days without a request. */
const SESSION_IDLE_DAYS = 90;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export async function createSession(database: Queryable, user: User, now: Date): Promise<Session> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId: user.id, expiresAt: addDays(now, SESSION_IDLE_DAYS) });
  return { token, userId: user.id, email: user.email };
}

/** Returns the owner of `token` and extends the session, or throws a 401. */
export async function authenticateToken(database: Queryable, token: string, now: Date): Promise<User> {
  const tokenHash = hashToken(token);
  const [session] = await database
    .select({ expiresAt: sessions.expiresAt, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, tokenHash));

  if (session === undefined || session.expiresAt <= now) {
    const matchCount = await database.$count(
      deletedAccountTokens,
      eq(deletedAccountTokens.tokenHash, tokenHash),
    );
    if (matchCount > 0) throw createAccountDeletedError();
    throw new ApiError(401, 'unauthorized', 'The session token is unknown, revoked or expired');
  }

  const isRenewalDue = session.expiresAt < addDays(now, SESSION_IDLE_DAYS - 1);
  if (isRenewalDue) {
    await database
      .update(sessions)
      .set({ expiresAt: addDays(now, SESSION_IDLE_DAYS) })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return session.user;
}

export async function revokeSession(database: Queryable, token: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}
