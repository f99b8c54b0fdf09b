import type { SocialProvider } from '@tonelle/engine/schemas/api';
import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { identities, users } from '../database/schema';
import type { VerifiedIdentity } from './identity-verifier';
import { findOrCreateUser, type User } from './users';

/** Returns the identity's account. A new identity joins the account that has its verified email. */
export async function findOrCreateSocialUser(
  transaction: Queryable,
  provider: SocialProvider,
  { subject, email }: VerifiedIdentity,
): Promise<User> {
  // Two concurrent first sign-ins of one identity must not create two accounts.
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${provider}), hashtext(${subject}))`);
  const [identity] = await transaction
    .select({ user: users })
    .from(identities)
    .innerJoin(users, eq(users.id, identities.userId))
    .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
  if (identity !== undefined) return identity.user;

  const user = await findOrCreateUser(transaction, email);
  await transaction.insert(identities).values({ provider, subject, userId: user.id });
  return user;
}
