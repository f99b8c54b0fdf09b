import { randomUUID } from 'node:crypto';
import { sessionSchema } from '@tonelle/engine/schemas/api';
import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { createServer } from '../create-server';
import { appleAuthorizations } from '../database/schema';
import { ApiClient, readBody } from '../testing/api-client';
import { readAllRows } from '../testing/database-rows';
import { it } from '../testing/server-test';
import { createSocialRequest } from '../testing/sign-in-requests';
import type { TestServer } from '../testing/test-server';
import { retryAppleCodes, revokeAppleTokens } from './apple-authorizations';
import { createAppleClient, InvalidGrantError } from './apple-client';

it.afterEach(async ({ server }) => {
  await server.database.delete(appleAuthorizations);
});

async function signIn(server: TestServer, authorizationCode: string | undefined, subject = randomUUID()) {
  const request = await createSocialRequest(server, 'apple', { sub: subject });
  const response = await new ApiClient(server.url).post('/auth/social', { ...request, authorizationCode });
  return new ApiClient(server.url, (await readBody(response, sessionSchema)).token);
}

/** Resolves once the server has stored the refresh token, which it requests after its reply. */
async function signInWithGrant(server: TestServer, subject = randomUUID()) {
  const grant = server.appleApi.issueGrant();
  const member = await signIn(server, grant.code, subject);
  const isCode = eq(appleAuthorizations.credentialType, 'code');
  await expect.poll(() => server.database.$count(appleAuthorizations, isCode)).toBe(0);
  return { grant, member };
}

/** Resolves once the first exchange has failed and Apple is available again. */
async function signInDuringOutage(server: TestServer) {
  const { appleApi } = server;
  const grant = appleApi.issueGrant();
  const requestCount = appleApi.getRequestCount();
  appleApi.setAvailable(false);
  const member = await signIn(server, grant.code);
  await expect.poll(appleApi.getRequestCount).toBe(requestCount + 1);
  appleApi.setAvailable(true);
  return { grant, member };
}

describe('a sign-in', () => {
  it('succeeds without a code, as version 1.0.0 of the app sends it', async ({ server }) => {
    const member = await signIn(server, undefined);

    expect((await member.get('/sync/pull')).status).toBe(200);
  });

  it('succeeds while Apple is down', async ({ server }) => {
    const { member } = await signInDuringOutage(server);

    expect((await member.get('/sync/pull')).status).toBe(200);
  });

  it('is answered while the exchange is still pending', async ({ server }) => {
    const waitForever = () => new Promise<never>(() => undefined);
    const appleClient = { exchangeCode: waitForever, revokeToken: waitForever };
    const app = await createServer({ ...server, appleClient });
    const body = { ...(await createSocialRequest(server, 'apple')), authorizationCode: 'code' };

    const response = await app.inject({ method: 'POST', url: '/auth/social', body });

    expect(response.statusCode).toBe(200);
  });

  it('stores no code on a server without an Apple key', async ({ server }) => {
    const app = await createServer({ ...server, appleClient: null });
    const body = { ...(await createSocialRequest(server, 'apple')), authorizationCode: 'code' };

    const response = await app.inject({ method: 'POST', url: '/auth/social', body });

    expect(response.statusCode).toBe(200);
    expect(await server.database.$count(appleAuthorizations)).toBe(0);
  });

  it('stores the refresh token encrypted', async ({ server }) => {
    const { grant } = await signInWithGrant(server);

    expect(JSON.stringify(await readAllRows(server.database))).not.toContain(grant.refreshToken);
  });
});

describe('a code whose exchange failed', () => {
  it('is exchanged and revoked by the jobs, also after the account is deleted', async ({ server }) => {
    const { grant, member } = await signInDuringOutage(server);
    await member.delete('/me');
    server.clock.advanceTime({ minutes: 1 });

    await retryAppleCodes(server);
    await revokeAppleTokens(server);

    expect(grant.status).toBe('revoked');
  });

  it('is deleted at once when Apple refuses it', async ({ server }) => {
    await signIn(server, 'unknown-code');

    await expect.poll(() => server.database.$count(appleAuthorizations)).toBe(0);
  });

  it('is deleted once it has expired', async ({ server }) => {
    await signInDuringOutage(server);
    server.clock.advanceTime({ minutes: 6 });

    await retryAppleCodes(server);

    expect(await server.database.$count(appleAuthorizations)).toBe(0);
  });
});

describe('the revocation job', () => {
  it('leaves the authorization of an existing account', async ({ server }) => {
    const { grant } = await signInWithGrant(server);

    await revokeAppleTokens(server);

    expect(grant.status).toBe('exchanged');
  });

  it("revokes the authorization of each of a deleted account's devices", async ({ server }) => {
    const subject = randomUUID();
    const firstDevice = await signInWithGrant(server, subject);
    const secondDevice = await signInWithGrant(server, subject);
    await firstDevice.member.delete('/me');

    await revokeAppleTokens(server);

    expect([firstDevice.grant.status, secondDevice.grant.status]).toEqual(['revoked', 'revoked']);
  });

  it('deletes a revoked token', async ({ server }) => {
    await (await signInWithGrant(server)).member.delete('/me');

    await revokeAppleTokens(server);

    expect(await server.database.$count(appleAuthorizations)).toBe(0);
  });

  it('revokes an account that was deleted while Apple was down', async ({ server }) => {
    const { grant, member } = await signInWithGrant(server);
    server.appleApi.setAvailable(false);
    await member.delete('/me');
    await revokeAppleTokens(server);
    server.appleApi.setAvailable(true);

    await revokeAppleTokens(server);

    expect(grant.status).toBe('revoked');
  });

  it('keeps a token while Apple refuses the configured key', async ({ server }) => {
    await (await signInWithGrant(server)).member.delete('/me');
    const appleClient = createAppleClient({ ...server.appleApi.settings, keyId: 'WRONGKEY01' }, server.clock);

    await revokeAppleTokens({ ...server, appleClient });

    expect(await server.database.$count(appleAuthorizations)).toBe(1);
  });

  it('deletes a token that Apple refuses as an invalid grant', async ({ server }) => {
    await (await signInWithGrant(server)).member.delete('/me');
    const refuseGrant = () => Promise.reject(new InvalidGrantError());

    await revokeAppleTokens({
      ...server,
      appleClient: { exchangeCode: refuseGrant, revokeToken: refuseGrant },
    });

    expect(await server.database.$count(appleAuthorizations)).toBe(0);
  });

  it('deletes a token that a changed secret cannot decrypt', async ({ server }) => {
    await (await signInWithGrant(server)).member.delete('/me');

    await revokeAppleTokens({ ...server, secret: 'another-secret' });

    expect(await server.database.$count(appleAuthorizations)).toBe(0);
  });
});
