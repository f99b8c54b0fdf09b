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
import { signAccount } from './previous-account';

function createLostAccount({ secret }: TestServer, email = createTestEmail()) {
  const account = { userId: randomUUID(), email };
  return { ...account, signature: signAccount(secret, account) };
}

async function signIn(
  server: TestServer,
  email: string,
  { userId, email: previousEmail, signature }: Account,
) {
  const body = {
    ...(await requestCode(server, email)),
    previousAccount: { userId, email: previousEmail, signature },
  };
  return readBody(await new ApiClient(server.url).post('/auth/verify', body), sessionSchema);
}

it('reports nothing on a server that was never restored', async ({ server }) => {
  await server.database.update(users).set({ restoredAt: null });
  const account = createLostAccount(server);

  expect(await signIn(server, account.email, account)).not.toHaveProperty('previousAccountStatus');
});

describe('after a restore', () => {
  it.beforeEach(async ({ server }) => {
    await createTestMember(server);
    await finishRestore(server);
  });

  it('reports a lost account on an email sign-in', async ({ server }) => {
    const account = createLostAccount(server);

    expect(await signIn(server, account.email, account)).toMatchObject({ previousAccountStatus: 'lost' });
  });

  it('reports a lost account on a social sign-in', async ({ server, guest }) => {
    const previousAccount = createLostAccount(server);
    const request = await createSocialRequest(server, 'apple', { email: previousAccount.email });

    const response = await guest.post('/auth/social', { ...request, previousAccount });

    expect(await response.json()).toMatchObject({ previousAccountStatus: 'lost' });
  });

  it("applies a lost account's deletions to the account that another device opened", async ({
    server,
    member,
  }) => {
    const account = createLostAccount(server, member.email);
    await server.deletionLog.addRecord(account.userId, { collection: 'routineSteps', id: randomUUID() });

    await signIn(server, member.email, account);

    expect(await member.pullData('routineSteps')).toEqual([null]);
  });

  it('reports a deleted account', async ({ server, member }) => {
    await member.delete('/me');

    expect(await signIn(server, member.email, member)).toMatchObject({ previousAccountStatus: 'deleted' });
  });

  it('reports a lost account as deleted once its successor is', async ({ server }) => {
    const account = createLostAccount(server);
    const { token } = await signIn(server, account.email, account);
    await new ApiClient(server.url, token).delete('/me');

    expect(await signIn(server, account.email, account)).toMatchObject({ previousAccountStatus: 'deleted' });
  });

  it('reports nothing after 90 days', async ({ server }) => {
    const account = createLostAccount(server);
    server.clock.advanceTime({ days: 91 });

    expect(await signIn(server, account.email, account)).not.toHaveProperty('previousAccountStatus');
  });

  it('reports nothing to another address on the same phone', async ({ server }) => {
    expect(await signIn(server, createTestEmail(), createLostAccount(server))).not.toHaveProperty(
      'previousAccountStatus',
    );
  });

  it('reports nothing for a lost id that belonged to another address', async ({ server }) => {
    const email = createTestEmail();

    expect(await signIn(server, email, { ...createLostAccount(server), email })).not.toHaveProperty(
      'previousAccountStatus',
    );
  });

  it("reports nothing for another member's id", async ({ server, member }) => {
    const email = createTestEmail();

    expect(await signIn(server, email, { userId: member.userId, email })).not.toHaveProperty(
      'previousAccountStatus',
    );
  });
});
