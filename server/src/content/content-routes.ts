import { createHash } from 'node:crypto';
import type { ContentBundle } from '@tonelle/engine/schemas/content';
import { getCaller } from '../auth/access';
import type { RoutePlugin } from '../dependencies';

interface SerializedContent {
  body: Buffer;
  etag: string;
}

/** Omits foundation shades that no lesson links: there can be thousands, and `GET /picks` matches them. */
function serializeContent(content: ContentBundle): SerializedContent {
  const linkedIds = new Set(content.lessons.flatMap((lesson) => lesson.productIds));
  const products = content.products.filter(
    ({ category, id }) => category !== 'foundation' || linkedIds.has(id),
  );
  const body = Buffer.from(JSON.stringify({ ...content, products }));
  return { body, etag: `"${createHash('sha256').update(body).digest('base64url')}"` };
}

export const contentRoutes: RoutePlugin = (app, { contentCache }, done) => {
  const serializedBundles = new WeakMap<ContentBundle, SerializedContent>();

  app.get(
    '/content',
    {
      config: { access: 'member' },
      schema: { summary: 'Get the published content; supports If-None-Match' },
    },
    async (request, reply) => {
      const content = await contentCache.getPublishedContent(getCaller(request).ageBand);
      const serialized = serializedBundles.get(content) ?? serializeContent(content);
      serializedBundles.set(content, serialized);

      reply.header('etag', serialized.etag);
      // A compressing proxy prefixes the tag with W/.
      const isFresh = request.headers['if-none-match']?.includes(serialized.etag) === true;
      return isFresh
        ? reply.code(304).send()
        : reply.type('application/json; charset=utf-8').send(serialized.body);
    },
  );

  done();
};
