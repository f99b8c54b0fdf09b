import type { SocialProvider, SocialRequest } from '@tonelle/engine/schemas/api';
import { createRequiredTextSchema, emailSchema } from '@tonelle/engine/schemas/primitives';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { APPLE_ORIGIN } from '../apple/apple-client';
import type { Clock } from '../clock';
import { ApiError } from '../http/api-error';
import { createInvalidTokenError, type IdentityVerifier, type VerifiedIdentity } from './identity-verifier';

const CLOCK_TOLERANCE_SECONDS = 30;
const MAX_SUBJECT_LENGTH = 255;

const ISSUERS: Record<SocialProvider, string[]> = {
  apple: [APPLE_ORIGIN],
  google: ['https://accounts.google.com', 'accounts.google.com'],
};

interface ProviderSettings {
  /** The accepted `aud` claims. An empty list turns the provider off. */
  clientIds: string[];
  keySetUrl: string;
}

const claimsSchema = z.object({
  sub: createRequiredTextSchema(MAX_SUBJECT_LENGTH),
  aud: z.string(),
  exp: z.number(),
  nonce: z.string(),
  email: emailSchema.nullable().catch(null),
  /** Apple may send a string. */
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
  /** The Google Workspace domain. */
  hd: z.string().optional(),
});

/** Google also verifies addresses that it does not host, and their owner may have changed since. */
function getAuthoritativeEmail(
  provider: SocialProvider,
  claims: z.infer<typeof claimsSchema>,
): string | null {
  if (claims.email === null || !claims.email_verified) return null;
  const isAuthoritative =
    provider === 'apple' || claims.email.endsWith('@gmail.com') || claims.hd !== undefined;
  return isAuthoritative ? claims.email : null;
}

/** Reports a key set that cannot be fetched as an outage, and not as a bad token. */
function createKeyResolver(keySetUrl: string): JWTVerifyGetKey {
  const resolveKey = createRemoteJWKSet(new URL(keySetUrl));
  return (header, token) =>
    resolveKey(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys)
        throw error;
      throw new ApiError(503, 'provider_unavailable', "The provider's key set is unreachable", {
        cause: error,
      });
    });
}

/** Verifies Apple's and Google's OpenID Connect identity tokens against their published keys. */
export function createJwtIdentityVerifier(
  settings: Record<SocialProvider, ProviderSettings>,
  clock: Clock,
): IdentityVerifier {
  const keyResolvers = {
    apple: createKeyResolver(settings.apple.keySetUrl),
    google: createKeyResolver(settings.google.keySetUrl),
  };

  async function verifyIdentity({
    provider,
    identityToken,
    nonce,
  }: SocialRequest): Promise<VerifiedIdentity> {
    const { clientIds } = settings[provider];
    if (clientIds.length === 0) {
      throw new ApiError(400, 'provider_not_configured', `The server has no client id for ${provider}`);
    }
    const { payload } = await jwtVerify(identityToken, keyResolvers[provider], {
      algorithms: ['RS256'],
      issuer: ISSUERS[provider],
      audience: clientIds,
      requiredClaims: ['exp'],
      currentDate: clock.now(),
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    }).catch((error: unknown) => {
      throw error instanceof errors.JOSEError ? createInvalidTokenError(error.message) : error;
    });

    const claims = claimsSchema.safeParse(payload);
    if (!claims.success) throw createInvalidTokenError('missing or malformed "sub", "aud" or "nonce" claim');
    if (claims.data.nonce !== nonce) throw createInvalidTokenError('unexpected "nonce" claim value');
    return {
      subject: claims.data.sub,
      email: getAuthoritativeEmail(provider, claims.data),
      clientId: claims.data.aud,
      expiresAt: fromUnixTime(claims.data.exp),
    };
  }

  return { verifyIdentity };
}
