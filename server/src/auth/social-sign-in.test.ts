import { randomUUID } from 'node:crypto';
import { sessionSchema, SOCIAL_PROVIDERS, type SocialProvider } from '@tonelle/engine/schemas/api';
import { generateKeyPair, SignJWT, UnsecuredJWT, type JWTPayload } from 'jose';
import { describe, expect } from 'vitest';
import { ApiClient, readBody, readError } from '../testing/api-client';
import { it } from '../testing/server-test';
import { createTestEmail, createTestMember } from '../testing/test-members';
import type { TestServer } from '../testing/test-server';
import { createJwtIdentityVerifier } from './jwt-identity-verifier';

const NONCE = 'a-nonce-of-16-characters-or-more';

function sendToken(server: TestServer, provider: SocialProvider, identityToken: string) {
  return new ApiClient(server.url).post('/auth/social', { provider, identityToken, nonce: NONCE });
}

async function sendClaims(server: TestServer, provider: SocialProvider, claims: JWTPayload) {
  const token = await server.identityIssuer.issueToken(provider, {
    nonce: NONCE,
    sub: randomUUID(),
    ...claims,
  });
  return sendToken(server, provider, token);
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
