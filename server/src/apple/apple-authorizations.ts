import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns/subMinutes';
import { subSeconds } from 'date-fns/subSeconds';
import { and, eq, isNull, lt } from 'drizzle-orm';
import { errors } from 'jose';
import type { Queryable } from '../database/database';
import { appleAuthorizations } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { InvalidGrantError } from './apple-client';
import { decryptCredential, encryptCredential } from './credential-encryption';

/** Set by Apple. */
const CODE_LIFETIME_MINUTES = 5;
/** Outlasts the exchange that follows the sign-in, because a code works only once. */
const CODE_RETRY_DELAY_SECONDS = 20;

export type AppleAuthorization = typeof appleAuthorizations.$inferSelect;

export async function storeAppleCode(
  transaction: Queryable,
  { secret, clock }: ServerDependencies,
  { userId, clientId, code }: { userId: string; clientId: string; code: string },
): Promise<AppleAuthorization> {
  const authorization: AppleAuthorization = {
    id: randomUUID(),
    userId,
    clientId,
    credentialType: 'code',
    encryptedCredential: await encryptCredential(secret, code),
    createdAt: clock.now(),
  };
  await transaction.insert(appleAuthorizations).values(authorization);
  return authorization;
}

function isPermanentFailure(error: unknown): boolean {
  return error instanceof InvalidGrantError || error instanceof errors.JWEDecryptionFailed;
}

/** Replaces the stored code with its refresh token. A temporary failure leaves the code for a retry. */
export async function exchangeAppleCode(
  { database, appleClient, secret, logger }: ServerDependencies,
  { id, clientId, encryptedCredential }: AppleAuthorization,
): Promise<void> {
  if (appleClient === null) return;
  try {
    const code = await decryptCredential(secret, encryptedCredential);
    const encryptedToken = await encryptCredential(secret, await appleClient.exchangeCode(clientId, code));
    await database
      .update(appleAuthorizations)
      .set({ credentialType: 'refresh_token', encryptedCredential: encryptedToken })
      .where(eq(appleAuthorizations.id, id));
  } catch (error) {
    logger.error({ err: error }, 'Failed to exchange an Apple authorization code');
    if (isPermanentFailure(error))
      await database.delete(appleAuthorizations).where(eq(appleAuthorizations.id, id));
  }
}

/** Exchanges the codes whose first exchange failed, and deletes those that have expired. */
export async function retryAppleCodes(
  dependencies: ServerDependencies,
  stopSignal?: AbortSignal,
): Promise<void> {
  const { database, clock } = dependencies;
  const { credentialType, createdAt } = appleAuthorizations;
  const isCode = eq(credentialType, 'code');
  await database
    .delete(appleAuthorizations)
    .where(and(isCode, lt(createdAt, subMinutes(clock.now(), CODE_LIFETIME_MINUTES))));

  const authorizations = await database
    .select()
    .from(appleAuthorizations)
    .where(and(isCode, lt(createdAt, subSeconds(clock.now(), CODE_RETRY_DELAY_SECONDS))));
  for (const authorization of authorizations) {
    if (stopSignal?.aborted) return;
    await exchangeAppleCode(dependencies, authorization);
  }
}

/** Revokes the refresh tokens of deleted accounts. A token stays queued until Apple has answered for it. */
export async function revokeAppleTokens(
  { database, appleClient, secret, logger }: ServerDependencies,
  stopSignal?: AbortSignal,
): Promise<void> {
  if (appleClient === null) return;
  const authorizations = await database
    .select()
    .from(appleAuthorizations)
    .where(and(isNull(appleAuthorizations.userId), eq(appleAuthorizations.credentialType, 'refresh_token')));

  for (const { id, clientId, encryptedCredential } of authorizations) {
    if (stopSignal?.aborted) return;
    try {
      await appleClient.revokeToken(clientId, await decryptCredential(secret, encryptedCredential));
    } catch (error) {
      const isPermanent = isPermanentFailure(error);
      logger.error({ err: error, isPermanent }, 'Failed to revoke an Apple refresh token');
      if (!isPermanent) continue;
    }
    await database.delete(appleAuthorizations).where(eq(appleAuthorizations.id, id));
  }
}
