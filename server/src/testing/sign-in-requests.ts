import { randomUUID } from 'node:crypto';
import type { SocialProvider, SocialRequest } from '@tonelle/engine/schemas/api';
import type { JWTPayload } from 'jose';
import type { DevServer } from '../../../dev/server/start-dev-server';
import { ApiClient } from './api-client';
import { createTestEmail } from './test-members';

/** Has a code emailed, and returns the body for `POST /auth/verify`. */
export async function requestCode(
  server: Pick<DevServer, 'url' | 'inbox'>,
  email = createTestEmail(),
): Promise<{ email: string; code: string }> {
  await new ApiClient(server.url).post('/auth/code', { email });
  return { email, code: await server.inbox.waitForCode(email) };
}

/** Returns the body for `POST /auth/social`, by default of a new person. */
export async function createSocialRequest(
  server: DevServer,
  provider: SocialProvider,
  claims: JWTPayload = {},
): Promise<SocialRequest> {
  const nonce = randomUUID();
  const identityToken = await server.identityIssuer.issueToken(provider, {
    nonce,
    sub: randomUUID(),
    email: createTestEmail(),
    ...claims,
  });
  return { provider, identityToken, nonce };
}
