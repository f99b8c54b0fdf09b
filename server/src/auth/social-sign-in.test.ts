import { randomUUID } from 'node:crypto';
import { sessionSchema, SOCIAL_PROVIDERS, type SocialProvider } from '@tonelle/engine/schemas/api';
import { sql } from 'drizzle-orm';
import { generateKeyPair, SignJWT, UnsecuredJWT, type JWTPayload } from 'jose';
import { describe, expect } from 'vitest';
import { ApiClient, readBody, readError } from '../testing/api-client';
import { it } from '../testing/server-test';
import { createSocialRequest } from '../testing/sign-in-requests';
import { createTestEmail, createTestMember } from '../testing/test-members';
import type { TestServer } from '../testing/test-server';
import { deleteExpiredCredentials } from './expired-credentials';
import { createJwtIdentityVerifier } from './jwt-identity-verifier';

const NONCE = 'a-nonce-of-16-characters-or-more';

function sendToken(server: TestServer, provider: SocialProvider, identityToken: string) {
  return new ApiClient(server.url).post('/auth/social', { provider, identityToken, nonce: NONCE });
}

async function sendClaims(server: TestServer, provider: SocialProvider, claims: JWTPayload) {
  return new ApiClient(server.url).post('/auth/social', await createSocialRequest(server, provider, claims));
}

async function signIn(server: TestServer, provider: SocialProvider, claims: JWTPayload) {
  return readBody(await sendClaims(server, provider, claims), sessionSchema);
}

describe.each(SOCIAL_PROVIDERS)('%s', (provider) => {
  it('identifies a returning member by subject, whatever the email', async ({ server }) => {
    const firstSession = await signIn(server, provider, { sub: 'returning', email: createTestEmail() });

    const secondSession = await signIn(server, provider, { sub: 'returning', email: createTestEmail() });

    expect(secondSession.userId).toBe(firstSession.userId);
  });

  it.for<[string, JWTPayload]>([
    ['an expired token', { exp: 1000 }],
    ['a token without expiry', { exp: undefined }],
    ['a wrong audience', { aud: 'com.example.other' }],
    ['a wrong issuer', { iss: 'https://issuer.example.com' }],
    ['a wrong nonce', { nonce: 'another-nonce-of-16-characters' }],
    ['a token without nonce', { nonce: undefined }],
    ['a token without subject', { sub: undefined }],
  ])('refuses %s', async ([, claims], { server }) => {
    expect(await readError(await sendClaims(server, provider, claims))).toBe('401 invalid_identity_token');
  });

  it('accepts a token once among concurrent requests', async ({ server, guest }) => {
    const request = await createSocialRequest(server, provider);

    const responses = await Promise.all([1, 2, 3].map(() => guest.post('/auth/social', request)));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 401, 401]);
  });

  it('refuses an unsigned token', async ({ server }) => {
    const token = new UnsecuredJWT(server.identityIssuer.createClaims(provider, { nonce: NONCE })).encode();

    expect(await readError(await sendToken(server, provider, token))).toBe('401 invalid_identity_token');
  });

  it('refuses a token signed with another key', async ({ server }) => {
    const { privateKey } = await generateKeyPair('RS256');
    const claims = server.identityIssuer.createClaims(provider, { nonce: NONCE });
    const token = await new SignJWT(claims).setProtectedHeader({ alg: 'RS256' }).sign(privateKey);

    expect(await readError(await sendToken(server, provider, token))).toBe('401 invalid_identity_token');
  });
});

describe('a used token', () => {
  async function createUsedRequest(server: TestServer) {
    const request = await createSocialRequest(server, 'apple');
    const { token } = await readBody(
      await new ApiClient(server.url).post('/auth/social', request),
      sessionSchema,
    );
    return { request, member: new ApiClient(server.url, token) };
  }

  it('is refused with another spelling of its signature', async ({ server, guest }) => {
    const { request } = await createUsedRequest(server);

    const response = await guest.post('/auth/social', {
      ...request,
      identityToken: `${request.identityToken}==`,
    });

    expect(await response.json()).toMatchObject({
      error: { message: 'identityToken is invalid: it was already used' },
    });
  });

  it('is refused after its account is deleted', async ({ server, guest }) => {
    const { request, member } = await createUsedRequest(server);
    await member.delete('/me');

    expect(await readError(await guest.post('/auth/social', request))).toBe('401 invalid_identity_token');
  });

  it('is refused after a cleanup within the clock tolerance of its expiry', async ({ server, guest }) => {
    const { request } = await createUsedRequest(server);
    server.clock.advanceTime({ minutes: 10, seconds: 5 });
    await deleteExpiredCredentials(server);

    expect(await readError(await guest.post('/auth/social', request))).toBe('401 invalid_identity_token');
  });
});

it('accepts a token again after its request failed to store the session', async ({ server, guest }) => {
  const request = await createSocialRequest(server, 'apple');
  await server.database.execute(sql`alter table sessions add constraint refuse_rows check (false) not valid`);
  const failedResponse = await guest.post('/auth/social', request);
  await server.database.execute(sql`alter table sessions drop constraint refuse_rows`);

  const response = await guest.post('/auth/social', request);

  expect([failedResponse.status, response.status]).toEqual([500, 200]);
});

it("accepts Google's issuer without a scheme", async ({ server }) => {
  expect((await sendClaims(server, 'google', { iss: 'accounts.google.com' })).status).toBe(200);
});

it.for<[SocialProvider, string, JWTPayload, boolean]>([
  ['apple', 'example.com', { email_verified: true }, true],
  ['apple', 'example.com', { email_verified: 'true' }, true],
  ['apple', 'example.com', { email_verified: 'false' }, false],
  ['google', 'gmail.com', { hd: undefined }, true],
  ['google', 'example.com', { hd: 'example.com' }, true],
  ['google', 'example.com', { hd: undefined }, false],
  ['google', 'example.com', { hd: 'example.com', email_verified: false }, false],
])(
  'links %s to an account at %s given %j: %s',
  async ([provider, domain, claims, isLinkExpected], { server }) => {
    const { email, userId } = await createTestMember(server, { email: `${randomUUID()}@${domain}` });

    const session = await signIn(server, provider, { ...claims, email });

    expect(session.userId === userId).toBe(isLinkExpected);
  },
);

it('creates one account for concurrent first sign-ins', async ({ server }) => {
  const claims = { sub: randomUUID(), email: undefined };

  const sessions = await Promise.all([1, 2, 3].map(() => signIn(server, 'apple', claims)));

  expect(new Set(sessions.map((session) => session.userId)).size).toBe(1);
});

it.for([
  { clientIds: [], expectedCode: 'provider_not_configured' },
  { clientIds: ['app.tonelle.mobile'], expectedCode: 'provider_unavailable' },
])(
  'reports $expectedCode for client ids $clientIds without a key set',
  async ({ clientIds, expectedCode }, { server }) => {
    const settings = { clientIds, keySetUrl: `${server.url}/missing-keys` };
    const verifier = createJwtIdentityVerifier({ apple: settings, google: settings }, server.clock);
    const identityToken = await server.identityIssuer.issueToken('apple', { nonce: NONCE });

    const verification = verifier.verifyIdentity({ provider: 'apple', identityToken, nonce: NONCE });

    await expect(verification).rejects.toMatchObject({ code: expectedCode });
  },
);
