import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@tonelle/engine/schemas/api';
import { addMinutes } from 'date-fns/addMinutes';
import { eq } from 'drizzle-orm';
import { signInCodes } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { areHashesEqual, computeKeyedHash } from '../keyed-hash';
import type { MailMessage } from '../mail/mailer';

const CODE_LIFETIME_MINUTES = 10;
const MAX_WRONG_ATTEMPT_COUNT = 5;

export function hashEmail(secret: string, email: string): string {
  return computeKeyedHash(secret, 'email', email);
}

function hashCode(secret: string, email: string, code: string): string {
  return computeKeyedHash(secret, 'sign-in-code', email, code);
}

function createCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Tonelle code`,
    text: [
      `Your Tonelle sign-in code is ${code}.`,
      `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
      'If you didn’t ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}

/** Emails a new code. It replaces the earlier code for `email` only once the mail server has accepted it. */
export async function sendSignInCode(
  { database, mailer, clock, secret }: ServerDependencies,
  email: string,
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await mailer.sendMail(createCodeMessage(email, code));
  } catch (error) {
    throw new ApiError(503, 'mail_unavailable', 'The mail server did not accept the message', {
      cause: error,
    });
  }

  const row = {
    emailHash: hashEmail(secret, email),
    codeHash: hashCode(secret, email, code),
    wrongAttemptCount: 0,
    expiresAt: addMinutes(clock.now(), CODE_LIFETIME_MINUTES),
  };
  await database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: row });
}

/** Consumes the code for `email`, or throws a 401 with `invalid_code` or `expired_code`. */
export async function redeemSignInCode(
  { database, clock, secret }: ServerDependencies,
  email: string,
  code: string,
): Promise<void> {
  const matchesEmail = eq(signInCodes.emailHash, hashEmail(secret, email));
  // The refusal is thrown after the commit, because a rollback would undo the attempt count.
  const refusal = await database.transaction(async (transaction) => {
    const [row] = await transaction.select().from(signInCodes).where(matchesEmail).for('update');
    if (
      row === undefined ||
      row.expiresAt <= clock.now() ||
      row.wrongAttemptCount >= MAX_WRONG_ATTEMPT_COUNT
    ) {
      return new ApiError(401, 'expired_code', 'The address has no valid code; request a new one');
    }
    if (!areHashesEqual(row.codeHash, hashCode(secret, email, code))) {
      await transaction
        .update(signInCodes)
        .set({ wrongAttemptCount: row.wrongAttemptCount + 1 })
        .where(matchesEmail);
      return new ApiError(401, 'invalid_code', 'The code does not match the latest one that was sent');
    }
    await transaction.delete(signInCodes).where(matchesEmail);
    return null;
  });
  if (refusal !== null) throw refusal;
}
