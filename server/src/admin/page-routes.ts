import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { z } from 'zod';
import type { RoutePlugin } from '../dependencies';

/** The output of `npm run build`. */
const PAGE_DIRECTORY = fileURLToPath(new URL('../../../admin/dist', import.meta.url));

/** Serves the admin page. It holds no content, so anyone may load it; its API requires the editor role. */
export const pageRoutes: RoutePlugin = (app, _dependencies, done) => {
  const config = { access: 'public' } as const;
  app.register(fastifyStatic, { serve: false });

  // Asset names contain a hash of their content.
  app.get(
    '/admin/assets/:fileName',
    { config, schema: { hide: true, params: z.object({ fileName: z.string().regex(/^\w[\w.-]*$/) }) } },
    (request, reply) =>
      reply.sendFile(`assets/${request.params.fileName}`, PAGE_DIRECTORY, { maxAge: '1y', immutable: true }),
  );

  // The page routes itself, so every other path gets the same document.
  for (const url of ['/admin', '/admin/*']) {
    app.get(url, { config, schema: { hide: true } }, (request, reply) => {
      if (request.url.startsWith('/admin/api/')) reply.callNotFound();
      else reply.sendFile('index.html', PAGE_DIRECTORY);
    });
  }

  done();
};
