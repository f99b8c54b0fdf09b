import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { STARTER_CONTENT } from '@tonelle/content/starter-content';
import type { ContentBundle } from '@tonelle/engine/schemas/content';
import { createAnalyzerPool } from '@tonelle/server/analysis/analyzer-pool';
import { getDefaultWorkerCount } from '@tonelle/server/config';
import { loadStarterContent } from '@tonelle/server/content/load-starter-content';
import { createServer } from '@tonelle/server/create-server';
import { migrateDatabase } from '@tonelle/server/database/migrate';
import type { ServerDependencies } from '@tonelle/server/dependencies';
import type { RateLimits } from '@tonelle/server/http/rate-limits';
import { createLogger } from '@tonelle/server/logger';
import type { FastifyInstance } from 'fastify';
import { createDatabaseIfMissing, createThrowawayDatabaseUrl, dropDatabase } from './databases';
import { createDevDependencies, type DevServices } from './dev-dependencies';
import { startLocalAppleApi, type LocalAppleApi } from './local-apple-api';
import { startLocalIdentityIssuer, type LocalIdentityIssuer } from './local-identity-issuer';
import { addPreviewSupport } from './preview-support';
import { RAISED_RATE_LIMITS } from './raised-rate-limits';
import { SettableClock } from './settable-clock';
import { startSmtpInbox, type InboxMessage, type SmtpInbox } from './smtp-inbox';

export interface DevServerOptions extends Partial<
  Omit<ServerDependencies, 'database' | 'clock' | 'rateLimits'>
> {
  /** Defaults to a throwaway database, which `stop` drops. */
  databaseUrl?: string;
  /** Defaults to a temporary directory, which `stop` removes. */
  mediaDirectory?: string;
  host?: string;
  /** Defaults to a free port. */
  port?: number;
  /** Defaults to the starter content. */
  content?: ContentBundle;
  /** A limit that is not given is effectively unlimited. */
  rateLimits?: Partial<RateLimits>;
  onMail?: (message: InboxMessage) => void;
}

export interface DevServer extends ServerDependencies {
  url: string;
  app: FastifyInstance;
  clock: SettableClock;
  inbox: SmtpInbox;
  identityIssuer: LocalIdentityIssuer;
  appleApi: LocalAppleApi;
  services: DevServices;
  databaseUrl: string;
  mediaDirectory: string;
  stop: () => Promise<void>;
}

/**
 * Starts the API with stand-ins for mail, Apple and Google, and without scheduled jobs. The analyzer
 * and the UV source are the real ones unless `options` passes others.
 */
export async function startDevServer(options: DevServerOptions = {}): Promise<DevServer> {
  const {
    databaseUrl = createThrowawayDatabaseUrl(),
    logger = createLogger('error'),
    host = '127.0.0.1',
    port = 0,
  } = options;
  await createDatabaseIfMissing(databaseUrl);
  const mediaDirectory = options.mediaDirectory ?? (await mkdtemp(path.join(os.tmpdir(), 'tonelle-media-')));
  const clock = new SettableClock();
  const inbox = await startSmtpInbox(options.onMail);
  const identityIssuer = await startLocalIdentityIssuer(clock);
  const appleApi = await startLocalAppleApi(clock);
  const services: DevServices = {
    databaseUrl,
    mediaDirectory,
    smtpUrl: inbox.url,
    identityProvider: { clientIds: identityIssuer.clientIds, keySetUrl: identityIssuer.keySetUrl },
    appleApi: appleApi.settings,
  };

  const dependencies = {
    ...createDevDependencies(services, clock, logger),
    ...options,
    analyzer: options.analyzer ?? createAnalyzerPool({ workerCount: getDefaultWorkerCount() }),
    rateLimits: { ...RAISED_RATE_LIMITS, ...options.rateLimits },
    clock,
  };
  await dependencies.deletionLog.createDirectories();
  await migrateDatabase(dependencies.database);
  await loadStarterContent(dependencies.database, options.content ?? STARTER_CONTENT);

  const app = await createServer(dependencies);
  await addPreviewSupport(app, identityIssuer);
  const address = new URL(await app.listen({ host, port }));

  async function stop(): Promise<void> {
    // A paused video keeps its response open, which would delay `close`.
    app.server.closeAllConnections();
    await app.close();
    await Promise.all([
      dependencies.analyzer.close(),
      dependencies.database.$client.end(),
      inbox.stop(),
      identityIssuer.stop(),
      appleApi.stop(),
    ]);
    if (options.databaseUrl === undefined) await dropDatabase(databaseUrl);
    if (options.mediaDirectory === undefined) await rm(mediaDirectory, { recursive: true, force: true });
  }

  const url = `http://127.0.0.1:${address.port}`;
  return {
    ...dependencies,
    url,
    app,
    inbox,
    identityIssuer,
    appleApi,
    services,
    databaseUrl,
    mediaDirectory,
    stop,
  };
}
