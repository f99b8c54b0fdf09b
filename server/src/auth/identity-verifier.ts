import type { SocialRequest } from '@tonelle/engine/schemas/api';

export interface VerifiedIdentity {
  /** The provider's stable id for the person: the token's `sub` claim. */
  subject: string;
  /** Null unless the provider vouches that the person owns the address. */
  email: string | null;
}

export interface IdentityVerifier {
  /** Rejects with an `ApiError` unless the token is valid. */
  verifyIdentity: (request: SocialRequest) => Promise<VerifiedIdentity>;
}
