import { signedUrlsRequestSchema, signedUrlsResponseSchema } from '@tonelle/engine/schemas/api';
import { isPhotoKey, mediaKeySchema } from '@tonelle/engine/schemas/primitives';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { getCaller } from '../auth/access';
import { photos } from '../database/schema';
import type { RoutePlugin } from '../dependencies';
import { createMediaNotFoundError } from './photos';
import { filterReadableKeys } from './readable-keys';
import { sendMediaFile } from './send-media-file';
import { createSignedUrl, verifySignedUrl } from './signed-urls';

export const downloadRoutes: RoutePlugin = (app, dependencies, done) => {
  const { database, mediaStore, clock, secret } = dependencies;

  app.post(
    '/media/urls',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Sign expiring URLs for the readable keys',
        body: signedUrlsRequestSchema,
        response: { 200: signedUrlsResponseSchema },
      },
    },
    async (request) => {
      const keys = await filterReadableKeys(dependencies, getCaller(request), request.body.keys);
      return {
        urls: Object.fromEntries(keys.map((key) => [key, createSignedUrl(secret, key, clock.now())])),
      };
    },
  );

  app.route({
    // Fastify's automatic HEAD route would read the whole file.
    method: ['GET', 'HEAD'],
    url: '/media/*',
    config: { access: 'public' },
    schema: {
      summary: 'Read a file through a signed URL; supports Range',
      params: z.object({ '*': mediaKeySchema }),
      querystring: z.object({ expires: z.coerce.number().int(), signature: z.string().max(100) }),
    },
    handler: async (request, reply) => {
      const key = request.params['*'];
      verifySignedUrl(secret, key, request.query, clock.now());
      // A deleted photo's file exists until the next purge.
      const isDeleted = isPhotoKey(key) && (await database.$count(photos, eq(photos.key, key))) === 0;
      const file = isDeleted ? null : await mediaStore.findFile(key);
      if (file === null) throw createMediaNotFoundError(key);
      return sendMediaFile(request, reply, key, file);
    },
  });

  done();
};
