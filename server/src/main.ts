import { STARTER_CONTENT } from '@tonelle/content/starter-content';
import { createAnalyzerPool } from './analysis/analyzer-pool';
import { createJwtIdentityVerifier } from './auth/jwt-identity-verifier';
import { SYSTEM_CLOCK } from './clock';
import { ConfigError, parseConfig, type Config } from './config';
import { loadStarterContent } from './content/load-starter-content';
import { createServer } from './create-server';
import { isConnectionError } from './database/connection-errors';
import { openDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import type { ServerDependencies } from './dependencies';
import { DEFAULT_RATE_LIMITS } from './http/rate-limits';
import { startJobScheduler } from './jobs/job-scheduler';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { DirectoryMediaStore } from './media/directory-media-store';
import { waitForStopSignal } from './stop-signal';
import { handleUnhandledRejection } from './unhandled-rejection';
import { ClearSkyUvSource } from './uv/clear-sky-uv-source';

function createDependencies(config: Config): ServerDependencies {
  const logger = createLogger(config.LOG_LEVEL);
  const identityProviders = {
    apple: { clientIds: config.APPLE_CLIENT_IDS, keySetUrl: 'https://appleid.apple.com/auth/keys' },
    google: { clientIds: config.GOOGLE_CLIENT_IDS, keySetUrl: 'https://www.googleapis.com/oauth2/v3/certs' },
  };
  return {
    database: openDatabase(config.DATABASE_URL, logger),
    analyzer: createAnalyzerPool({ workerCount: config.ANALYSIS_WORKER_COUNT }),
    uvSource: new ClearSkyUvSource(),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    identityVerifier: createJwtIdentityVerifier(identityProviders, SYSTEM_CLOCK),
    mediaStore: new DirectoryMediaStore(config.MEDIA_DIRECTORY),
    clock: SYSTEM_CLOCK,
    logger,
    secret: config.SECRET_KEY,
    trustedProxies: config.TRUSTED_PROXIES,
    rateLimits: DEFAULT_RATE_LIMITS,
  };
}

async function serveUntilSignal(config: Config): Promise<void> {
  const dependencies = createDependencies(config);
  process.on('unhandledRejection', (reason) => handleUnhandledRejection(dependencies.logger, reason));
  await migrateDatabase(dependencies.database);
  await loadStarterContent(dependencies.database, STARTER_CONTENT);
  const jobScheduler = await startJobScheduler(dependencies);
  const app = await createServer(dependencies);
  await app.listen({ host: config.HOST, port: config.PORT });

  await waitForStopSignal();
  await Promise.all([app.close(), jobScheduler.stop()]);
  await Promise.all([dependencies.analyzer.close(), dependencies.database.$client.end()]);
}

try {
  await serveUntilSignal(parseConfig(process.env));
} catch (error) {
  if (error instanceof ConfigError) console.error(error.message);
  else if (isConnectionError(error))
    console.error('Cannot reach the PostgreSQL server that DATABASE_URL names');
  else createLogger('error').fatal({ err: error }, 'The server failed');
  process.exit(1);
}
