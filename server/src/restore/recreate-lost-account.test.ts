import { randomUUID } from 'node:crypto';
import { sessionSchema, type Account } from '@tonelle/engine/schemas/api';
import { describe, expect } from 'vitest';
import { users } from '../database/schema';
import { ApiClient, readBody } from '../testing/api-client';
import { it } from '../testing/server-test';
import { createSocialRequest, requestCode } from '../testing/sign-in-requests';
import { createTestEmail, createTestMember } from '../testing/test-members';
import type { TestServer } from '../testing/test-server';
import { finishRestore } from './finish-restore';

function createLostAccount() {
  return { userId: randomUUID(), email: createTestEmail() };
}

async function signIn(server: TestServer, email: string, { userId, email: previousEmail }: Account) {
  const body = { ...(await requestCode(server, email)), previousAccount: { userId, email: previousEmail } };
  return readBody(await new ApiClient(server.url).post('/auth/verify', body), sessionSchema);
}

it('gives a new id on a server that was never restored', async ({ server }) => {
  await server.database.update(users).set({ restoredAt: null });
  const account = createLostAccount();

  expect((await signIn(server, account.email, account)).userId).not.toBe(account.userId);
});

describe('after a restore', () => {
  it.beforeEach(async ({ server }) => {
    await createTestMember(server);
    await finishRestore(server);
  });

  it('gives a lost account its id back on an email sign-in', async ({ server }) => {
    const account = createLostAccount();

    expect(await signIn(server, account.email, account)).toMatchObject(account);
  });

  it('gives a lost account its id back on a social sign-in', async ({ server, guest }) => {
    const previousAccount = createLostAccount();
    const request = await createSocialRequest(server, 'apple', { email: previousAccount.email });

    const response = await guest.post('/auth/social', { ...request, previousAccount });

    expect(await response.json()).toMatchObject(previousAccount);
  });

  it('gives a new id to a deleted account', async ({ server, member }) => {
    await member.delete('/me');

    expect((await signIn(server, member.email, member)).userId).not.toBe(member.userId);
  });

  it('gives a new id to another address on the same phone', async ({ server }) => {
    const account = createLostAccount();

    expect((await signIn(server, createTestEmail(), account)).userId).not.toBe(account.userId);
  });

  it("gives a new id when the named one is another member's", async ({ server, member }) => {
    const email = createTestEmail();

    expect((await signIn(server, email, { userId: member.userId, email })).userId).not.toBe(member.userId);
  });
});
