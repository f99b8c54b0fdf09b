import { createPrivateKey } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Clock } from '../clock';

/** The audience of a client secret, the issuer of an identity token, and the address of the REST API. */
export const APPLE_ORIGIN = 'https://appleid.apple.com';

const CLIENT_SECRET_LIFETIME_MINUTES = 10;
const REQUEST_TIMEOUT_MS = 10_000;

const tokenResponseSchema = z.object({ refresh_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

export interface AppleClientSettings {
  apiUrl: string;
  teamId: string;
  keyId: string;
  /** The PEM text of the Sign in with Apple key. */
  privateKey: string;
}

/** The Sign in with Apple REST API. `clientId` is the bundle id of the app that the person authorized. */
export interface AppleClient {
  /** Returns the refresh token. */
  exchangeCode: (clientId: string, code: string) => Promise<string>;
  /** Also succeeds for a token that is already invalid. */
  revokeToken: (clientId: string, refreshToken: string) => Promise<void>;
}

/** Apple refused the code or token itself, so repeating the request cannot succeed. */
export class InvalidGrantError extends Error {}

export function createAppleClient(settings: AppleClientSettings, clock: Clock): AppleClient {
  const privateKey = createPrivateKey(settings.privateKey);

  function createClientSecret(clientId: string): Promise<string> {
    const now = clock.now();
    return new SignJWT({ iss: settings.teamId, sub: clientId, aud: APPLE_ORIGIN })
      .setProtectedHeader({ alg: 'ES256', kid: settings.keyId })
      .setIssuedAt(now)
      .setExpirationTime(addMinutes(now, CLIENT_SECRET_LIFETIME_MINUTES))
      .sign(privateKey);
  }

  async function postForm(path: string, clientId: string, fields: Record<string, string>): Promise<string> {
    const clientSecret = await createClientSecret(clientId);
    const response = await fetch(settings.apiUrl + path, {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = await response.text();
    if (response.ok) return body;
    if (response.status !== 400) throw new Error(`Apple answered ${path} with status ${response.status}`);

    const { error } = errorResponseSchema.parse(JSON.parse(body));
    const message = `Apple answered ${path} with ${error}`;
    throw error === 'invalid_grant' ? new InvalidGrantError(message) : new Error(message);
  }

  return {
    // A native app's authorization request has no redirect_uri, so its exchange has none either.
    exchangeCode: async (clientId, code) => {
      const body = await postForm('/auth/token', clientId, { grant_type: 'authorization_code', code });
      return tokenResponseSchema.parse(JSON.parse(body)).refresh_token;
    },
    revokeToken: async (clientId, refreshToken) => {
      await postForm('/auth/revoke', clientId, { token: refreshToken, token_type_hint: 'refresh_token' });
    },
  };
}
