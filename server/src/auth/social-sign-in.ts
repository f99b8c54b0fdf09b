import type { Session, SocialRequest } from '@tonelle/engine/schemas/api';
import { storeAppleCode, type AppleAuthorization } from '../apple/apple-authorizations';
import type { ServerDependencies } from '../dependencies';
import { createSession } from './sessions';
import { findOrCreateSocialUser } from './social-accounts';
import { consumeIdentityToken } from './used-identity-tokens';

interface SocialSignInResult {
  session: Session;
  /** Holds a code that is still to be exchanged at Apple. */
  appleAuthorization: AppleAuthorization | null;
}

/** One transaction uses up the identity token and opens the session, so a failed request can be repeated. */
export async function signInWithIdentityToken(
  dependencies: ServerDependencies,
  request: SocialRequest,
): Promise<SocialSignInResult> {
  const { database, identityVerifier, appleClient, clock } = dependencies;
  const { provider, identityToken, authorizationCode: code } = request;
  const identity = await identityVerifier.verifyIdentity(request);

  return database.transaction(async (transaction) => {
    await consumeIdentityToken(transaction, identityToken, identity.expiresAt);
    const user = await findOrCreateSocialUser(transaction, provider, identity);
    const session = await createSession(transaction, user, clock.now());
    if (provider !== 'apple' || code === undefined || appleClient === null) {
      return { session, appleAuthorization: null };
    }
    const grant = { userId: user.id, clientId: identity.clientId, code };
    return { session, appleAuthorization: await storeAppleCode(transaction, dependencies, grant) };
  });
}
