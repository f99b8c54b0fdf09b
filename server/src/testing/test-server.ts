import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import { createThrowawayDatabase } from '../../../dev/server/databases';
import { FakeUvSource } from '../../../dev/server/fake-uv-source';
import { RAISED_RATE_LIMITS } from '../../../dev/server/raised-rate-limits';
import { SettableClock } from '../../../dev/server/settable-clock';
import { createServer } from '../create-server';
import { openDatabase } from '../database/database';
import { migrateDatabase } from '../database/migrate';
import type { ServerDependencies } from '../dependencies';
import { createLogger } from '../logger';
import { DirectoryMediaStore } from '../media/directory-media-store';

export interface TestServer extends ServerDependencies {
  app: FastifyInstance;
  clock: SettableClock;
  databaseUrl: string;
  mediaDirectory: string;
  stop: () => Promise<void>;
}

function rejectCall(): Promise<never> {
  return Promise.reject(new Error('Pass this dependency to createTestServer'));
}

/** Builds the API on a throwaway database without content. Send requests with `app.inject`. */
export async function createTestServer(
  overrides: Partial<Omit<ServerDependencies, 'clock' | 'database'>> = {},
): Promise<TestServer> {
  const throwawayDatabase = await createThrowawayDatabase();
  const mediaDirectory = await mkdtemp(path.join(os.tmpdir(), 'tonelle-media-'));
  const logger = overrides.logger ?? createLogger('error');
  const dependencies = {
    database: openDatabase(throwawayDatabase.url, logger),
    analyzer: {
      version: 1,
      prepareCapture: rejectCall,
      analyzeScan: rejectCall,
      scoreCheck: rejectCall,
      close: rejectCall,
    },
    uvSource: new FakeUvSource(),
    mailer: { sendMail: rejectCall },
    identityVerifier: { verifyIdentity: rejectCall },
    mediaStore: new DirectoryMediaStore(mediaDirectory),
    clock: new SettableClock(),
    logger,
    secret: 'test-secret',
    trustedProxies: [],
    rateLimits: RAISED_RATE_LIMITS,
    ...overrides,
  };
  await migrateDatabase(dependencies.database);
  const app = await createServer(dependencies);

  async function stop(): Promise<void> {
    await app.close();
    await dependencies.database.$client.end();
    await throwawayDatabase.drop();
    await rm(mediaDirectory, { recursive: true, force: true });
  }
  return { ...dependencies, app, databaseUrl: throwawayDatabase.url, mediaDirectory, stop };
}
