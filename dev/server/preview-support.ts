import cors from '@fastify/cors';
import { socialRequestSchema } from '@tonelle/engine/schemas/api';
import { emailSchema } from '@tonelle/engine/schemas/primitives';
import { ApiError } from '@tonelle/server/http/api-error';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { LocalIdentityIssuer } from './local-identity-issuer';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
const PREFLIGHT_CACHE_SECONDS = 3600;

const tokenRequestSchema = socialRequestSchema
  .pick({ provider: true, nonce: true })
  .extend({ email: emailSchema.optional() });

/** Lets the browser preview, which has its own origin, call the API and sign in with a provider. */
export async function addPreviewSupport(
  app: FastifyInstance,
  identityIssuer: LocalIdentityIssuer,
): Promise<void> {
  await app.register(cors, {
    origin: LOOPBACK_ORIGIN_PATTERN,
    methods: ['GET', 'HEAD', 'POST', 'DELETE'],
    exposedHeaders: ['etag', 'retry-after', 'content-range', 'content-disposition', 'date'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cross-origin-resource-policy', 'cross-origin');
    done();
  });

  app
    .withTypeProvider<ZodTypeProvider>()
    .post(
      '/dev/identity-token',
      { config: { access: 'public' }, schema: { hide: true, body: tokenRequestSchema } },
      async (request) => {
        // The API listens on the local network for phones, and this token opens any account.
        if (request.ip !== '127.0.0.1')
          throw new ApiError(403, 'forbidden', 'The route answers loopback clients only');
        const { provider, nonce, email } = request.body;
        const claims = email === undefined ? { nonce } : { nonce, email, sub: email };
        return { identityToken: await identityIssuer.issueToken(provider, claims) };
      },
    );
}
