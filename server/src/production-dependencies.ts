import { createAnalyzerPool } from './analysis/analyzer-pool';
import { APPLE_ORIGIN, createAppleClient, type AppleClient } from './apple/apple-client';
import { createJwtIdentityVerifier } from './auth/jwt-identity-verifier';
import { SYSTEM_CLOCK } from './clock';
import type { Config } from './config';
import { openDatabase } from './database/database';
import type { ServerDependencies, StorageDependencies } from './dependencies';
import { DEFAULT_RATE_LIMITS } from './http/rate-limits';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { DirectoryMediaStore } from './media/directory-media-store';
import { DeletionLog, getDefaultDeletionLogDirectory } from './restore/deletion-log';
import { ClearSkyUvSource } from './uv/clear-sky-uv-source';

export function createStorageDependencies(config: Config): StorageDependencies {
  const logger = createLogger(config.LOG_LEVEL);
  return {
    database: openDatabase(config.DATABASE_URL, logger),
    mediaStore: new DirectoryMediaStore(config.MEDIA_DIRECTORY),
    deletionLog: new DeletionLog(
      config.DELETION_LOG_DIRECTORY ?? getDefaultDeletionLogDirectory(config.MEDIA_DIRECTORY),
    ),
    clock: SYSTEM_CLOCK,
    logger,
    secret: config.SECRET_KEY,
  };
}

function createConfiguredAppleClient(config: Config): AppleClient | null {
  const { APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId, APPLE_PRIVATE_KEY: privateKey } = config;
  if (teamId === undefined || keyId === undefined || privateKey === undefined) return null;
  return createAppleClient({ apiUrl: APPLE_ORIGIN, teamId, keyId, privateKey }, SYSTEM_CLOCK);
}

export function createServerDependencies(config: Config): ServerDependencies {
  const identityProviders = {
    apple: { clientIds: config.APPLE_CLIENT_IDS, keySetUrl: `${APPLE_ORIGIN}/auth/keys` },
    google: { clientIds: config.GOOGLE_CLIENT_IDS, keySetUrl: 'https://www.googleapis.com/oauth2/v3/certs' },
  };
  return {
    ...createStorageDependencies(config),
    analyzer: createAnalyzerPool({ workerCount: config.ANALYSIS_WORKER_COUNT }),
    uvSource: new ClearSkyUvSource(),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    identityVerifier: createJwtIdentityVerifier(identityProviders, SYSTEM_CLOCK),
    appleClient: createConfiguredAppleClient(config),
    trustedProxies: config.TRUSTED_PROXIES,
    rateLimits: DEFAULT_RATE_LIMITS,
  };
}
