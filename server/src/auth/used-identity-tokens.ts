import { createHash } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import type { Queryable } from '../database/database';
import { usedIdentityTokens } from '../database/schema';
import { createInvalidTokenError } from './identity-verifier';

/** Exceeds the verifier's clock tolerance plus the skew between API machines. */
const RETENTION_MARGIN_MINUTES = 10;

/** Hashes the signed part only, because one signature has several valid base64url spellings. */
function hashIdentityToken(identityToken: string): string {
  const signedPart = identityToken.slice(0, identityToken.lastIndexOf('.'));
  return createHash('sha256').update(signedPart).digest('base64url');
}

/** Marks a verified token as used, or throws a 401 if it already is. A rollback leaves it unused. */
export async function consumeIdentityToken(
  transaction: Queryable,
  identityToken: string,
  tokenExpiresAt: Date,
): Promise<void> {
  const { rowCount } = await transaction
    .insert(usedIdentityTokens)
    .values({
      tokenHash: hashIdentityToken(identityToken),
      expiresAt: addMinutes(tokenExpiresAt, RETENTION_MARGIN_MINUTES),
    })
    .onConflictDoNothing();
  if (rowCount === 0) throw createInvalidTokenError('it was already used');
}
