import type { SocialRequest } from '@tonelle/engine/schemas/api';
import { ApiError } from '../http/api-error';

export interface VerifiedIdentity {
  /** The provider's stable id for the person: the token's `sub` claim. */
  subject: string;
  /** Null unless the provider vouches that the person owns the address. */
  email: string | null;
  /** The app that the token was issued to: its `aud` claim. */
  clientId: string;
  expiresAt: Date;
}

export interface IdentityVerifier {
  /** Rejects with an `ApiError` unless the token is valid. */
  verifyIdentity: (request: SocialRequest) => Promise<VerifiedIdentity>;
}

export function createInvalidTokenError(reason: string): ApiError {
  return new ApiError(401, 'invalid_identity_token', `identityToken is invalid: ${reason}`);
}
