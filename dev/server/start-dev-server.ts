import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { STARTER_CONTENT } from '@tonelle/content/starter-content';
import type { ContentBundle } from '@tonelle/engine/schemas/content';
import { createAnalyzerPool } from '@tonelle/server/analysis/analyzer-pool';
import { createJwtIdentityVerifier } from '@tonelle/server/auth/jwt-identity-verifier';
import { getDefaultWorkerCount } from '@tonelle/server/config';
import { loadStarterContent } from '@tonelle/server/content/load-starter-content';
import { createServer } from '@tonelle/server/create-server';
import { openDatabase } from '@tonelle/server/database/database';
import { migrateDatabase } from '@tonelle/server/database/migrate';
import type { ServerDependencies } from '@tonelle/server/dependencies';
import type { RateLimits } from '@tonelle/server/http/rate-limits';
import { createLogger } from '@tonelle/server/logger';
import { createSmtpMailer } from '@tonelle/server/mail/mailer';
import { DirectoryMediaStore } from '@tonelle/server/media/directory-media-store';
import { DeletionLog, getDefaultDeletionLogDirectory } from '@tonelle/server/restore/deletion-log';
import { ClearSkyUvSource } from '@tonelle/server/uv/clear-sky-uv-source';
import type { FastifyInstance } from 'fastify';
import { createDatabaseIfMissing, createThrowawayDatabaseUrl, dropDatabase } from './databases';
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
  databaseUrl: string;
  mediaDirectory: string;
  stop: () => Promise<void>;
}

/**
 * Starts the API with a local inbox and identity issuer, and without scheduled jobs. The analyzer and
 * the UV source are the real ones unless `options` passes others.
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

  const dependencies = {
    uvSource: new ClearSkyUvSource(),
    mailer: createSmtpMailer(inbox.url, 'Tonelle <hello@example.com>'),
    identityVerifier: createJwtIdentityVerifier({ apple: identityIssuer, google: identityIssuer }, clock),
    mediaStore: new DirectoryMediaStore(mediaDirectory),
    deletionLog: new DeletionLog(getDefaultDeletionLogDirectory(mediaDirectory)),
    secret: 'a-secret-key-for-development-only',
    trustedProxies: [],
    ...options,
    analyzer: options.analyzer ?? createAnalyzerPool({ workerCount: getDefaultWorkerCount() }),
    database: openDatabase(databaseUrl, logger),
    rateLimits: { ...RAISED_RATE_LIMITS, ...options.rateLimits },
    clock,
    logger,
  };
  await dependencies.deletionLog.createDirectories();
  await migrateDatabase(dependencies.database);
  await loadStarterContent(dependencies.database, options.content ?? STARTER_CONTENT);

  const app = await createServer(dependencies);
  await addPreviewSupport(app, identityIssuer);
  const address = new URL(await app.listen({ host, port }));

  async function stop(): Promise<void> {
    // A paused video keeps its response open, which would block `close`.
    app.server.closeAllConnections();
    await app.close();
    await Promise.all([
      dependencies.analyzer.close(),
      dependencies.database.$client.end(),
      inbox.stop(),
      identityIssuer.stop(),
    ]);
    if (options.databaseUrl === undefined) await dropDatabase(databaseUrl);
    if (options.mediaDirectory === undefined) await rm(mediaDirectory, { recursive: true, force: true });
  }

  const url = `http://127.0.0.1:${address.port}`;
  return { ...dependencies, url, app, inbox, identityIssuer, databaseUrl, mediaDirectory, stop };
}
