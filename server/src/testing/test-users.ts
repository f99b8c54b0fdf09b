import { randomUUID } from 'node:crypto';
import type { Session } from '@tonelle/engine/schemas/api';
import type { AgeBand } from '@tonelle/engine/schemas/vocabulary';
import { eq } from 'drizzle-orm';
import { createSession } from '../auth/sessions';
import { findOrCreateUser } from '../auth/users';
import { users } from '../database/schema';
import type { ServerDependencies } from '../dependencies';

export interface TestUser extends Session {
  email: string;
  headers: { authorization: string };
}

interface TestUserOptions {
  email?: string;
  ageBand?: AgeBand;
  isEditor?: boolean;
}

/** Creates a signed-in adult with no records. A repeated `email` adds a session to the same account. */
export async function createTestUser(
  { database, clock }: ServerDependencies,
  { email = `${randomUUID()}@example.com`, ageBand = '30-44', isEditor = false }: TestUserOptions = {},
): Promise<TestUser> {
  const user = await findOrCreateUser(database, email);
  await database.update(users).set({ ageBand, isEditor }).where(eq(users.id, user.id));
  const session = await createSession(database, user, clock.now());
  return { ...session, email, headers: { authorization: `Bearer ${session.token}` } };
}

export function createTestEditor(server: ServerDependencies): Promise<TestUser> {
  return createTestUser(server, { isEditor: true });
}
