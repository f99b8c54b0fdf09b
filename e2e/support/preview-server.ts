import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

const BUILD_DIRECTORY = fileURLToPath(new URL('../../dev/mobile/dist', import.meta.url));

export interface PreviewServer {
  url: string;
  stop: () => Promise<void>;
}

/** Serves the exported browser preview on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (!existsSync(BUILD_DIRECTORY))
    throw new Error('dev/mobile/dist does not exist; run npm run build:preview');
  const app = Fastify({ forceCloseConnections: true });
  await app.register(fastifyStatic, { root: BUILD_DIRECTORY });
  app.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), stop: () => app.close() };
}
