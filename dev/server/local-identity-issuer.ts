import { once } from 'node:events';
import { createServer } from 'node:http';
import type { SocialProvider } from '@tonelle/engine/schemas/api';
import type { Clock } from '@tonelle/server/clock';
import { addMinutes } from 'date-fns/addMinutes';
import { getUnixTime } from 'date-fns/getUnixTime';
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { listenOnLoopback } from './loopback';

export const LOCAL_CLIENT_ID = 'app.tonelle.mobile';
const KEY_HEADER = { alg: 'RS256', kid: 'local' };
const TOKEN_LIFETIME_MINUTES = 10;

const PROVIDER_CLAIMS = {
  apple: { iss: 'https://appleid.apple.com', sub: 'local-apple-user', email: 'apple@example.com' },
  google: {
    iss: 'https://accounts.google.com',
    sub: 'local-google-user',
    email: 'google@example.com',
    hd: 'example.com',
  },
};

export interface LocalIdentityIssuer {
  clientIds: string[];
  keySetUrl: string;
  /** Returns the claims of a valid token, with `overrides` applied. */
  createClaims: (provider: SocialProvider, overrides: JWTPayload) => JWTPayload;
  issueToken: (provider: SocialProvider, overrides: JWTPayload) => Promise<string>;
  stop: () => Promise<void>;
}

/** Stands in for Apple and Google: signs identity tokens, and serves its key set on loopback. */
export async function startLocalIdentityIssuer(clock: Clock): Promise<LocalIdentityIssuer> {
  const { publicKey, privateKey } = await generateKeyPair(KEY_HEADER.alg);
  const keySet = JSON.stringify({ keys: [{ ...(await exportJWK(publicKey)), ...KEY_HEADER }] });
  const server = createServer((_request, response) => {
    response.writeHead(200, { 'content-type': 'application/json' }).end(keySet);
  });
  const port = await listenOnLoopback(server);

  function createClaims(provider: SocialProvider, overrides: JWTPayload): JWTPayload {
    const exp = getUnixTime(addMinutes(clock.now(), TOKEN_LIFETIME_MINUTES));
    return { ...PROVIDER_CLAIMS[provider], aud: LOCAL_CLIENT_ID, email_verified: true, exp, ...overrides };
  }

  return {
    clientIds: [LOCAL_CLIENT_ID],
    keySetUrl: `http://127.0.0.1:${port}/keys`,
    createClaims,
    issueToken: (provider, overrides) =>
      new SignJWT(createClaims(provider, overrides)).setProtectedHeader(KEY_HEADER).sign(privateKey),
    stop: async () => {
      await once(server.close(), 'close');
    },
  };
}
