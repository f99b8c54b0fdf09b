import { normalizeIP } from '@fastify/rate-limit';
import {
  codeRequestSchema,
  sessionSchema,
  socialRequestSchema,
  verifyRequestSchema,
  type Account,
  type Session,
} from '@tonelle/engine/schemas/api';
import { exchangeAppleCode } from '../apple/apple-authorizations';
import type { RoutePlugin } from '../dependencies';
import { enforceRateLimit } from '../http/rate-limits';
import { resolvePreviousAccount, signAccount } from '../restore/previous-account';
import { getBearerToken } from './access';
import { createSession, revokeSession } from './sessions';
import { redeemSignInCode, sendSignInCode } from './sign-in-codes';
import { signInWithIdentityToken } from './social-sign-in';
import { findOrCreateUser } from './users';

export const authRoutes: RoutePlugin = (app, dependencies, done) => {
  const { database, clock, pendingWork } = dependencies;

  async function addRecoveryFields(session: Session, previousAccount?: Account): Promise<Session> {
    const previousAccountStatus = await resolvePreviousAccount(dependencies, session, previousAccount);
    return { ...session, signature: signAccount(dependencies.secret, session), previousAccountStatus };
  }

  app.post(
    '/auth/code',
    { config: { access: 'public' }, schema: { summary: 'Email a sign-in code', body: codeRequestSchema } },
    async (request, reply) => {
      await enforceRateLimit(dependencies, 'codesPerClient', normalizeIP(request.ip));
      await enforceRateLimit(dependencies, 'codesPerAddress', request.body.email);
      await sendSignInCode(dependencies, request.body.email);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchange a sign-in code for a session',
        body: verifyRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    async (request) => {
      const { email, code, previousAccount } = request.body;
      await enforceRateLimit(dependencies, 'signInsPerClient', normalizeIP(request.ip));
      await redeemSignInCode(dependencies, email, code);
      const session = await createSession(database, await findOrCreateUser(database, email), clock.now());
      return addRecoveryFields(session, previousAccount);
    },
  );

  app.post(
    '/auth/social',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchange an Apple or Google identity token for a session',
        body: socialRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    async (request) => {
      await enforceRateLimit(dependencies, 'signInsPerClient', normalizeIP(request.ip));
      const { session, appleAuthorization } = await signInWithIdentityToken(dependencies, request.body);
      // Not awaited, so that a slow answer from Apple does not delay the member.
      if (appleAuthorization !== null) {
        pendingWork
          .trackOperation(exchangeAppleCode(dependencies, appleAuthorization))
          .catch((error: unknown) =>
            request.log.error({ err: error }, 'Failed to delete a refused Apple code'),
          );
      }
      return addRecoveryFields(session, request.body.previousAccount);
    },
  );

  app.delete(
    '/auth/session',
    { config: { access: 'member' }, schema: { summary: 'Revoke the session token' } },
    async (request, reply) => {
      await revokeSession(database, getBearerToken(request));
      return reply.code(204).send();
    },
  );

  done();
};
