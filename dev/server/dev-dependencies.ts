import { createAppleClient, type AppleClientSettings } from '@tonelle/server/apple/apple-client';
import { createJwtIdentityVerifier } from '@tonelle/server/auth/jwt-identity-verifier';
import type { Clock } from '@tonelle/server/clock';
import { openDatabase } from '@tonelle/server/database/database';
import type { ServerDependencies } from '@tonelle/server/dependencies';
import type { Logger } from '@tonelle/server/logger';
import { createSmtpMailer } from '@tonelle/server/mail/mailer';
import { DirectoryMediaStore } from '@tonelle/server/media/directory-media-store';
import { DeletionLog, getDefaultDeletionLogDirectory } from '@tonelle/server/restore/deletion-log';
import { ClearSkyUvSource } from '@tonelle/server/uv/clear-sky-uv-source';
import { RAISED_RATE_LIMITS } from './raised-rate-limits';

/** Where a development server's storage and stand-ins are. It is plain data, so processes can share it. */
export interface DevServices {
  databaseUrl: string;
  mediaDirectory: string;
  smtpUrl: string;
  identityProvider: { clientIds: string[]; keySetUrl: string };
  appleApi: AppleClientSettings;
}

export function createDevDependencies(
  { databaseUrl, mediaDirectory, smtpUrl, identityProvider, appleApi }: DevServices,
  clock: Clock,
  logger: Logger,
): Omit<ServerDependencies, 'analyzer'> {
  return {
    database: openDatabase(databaseUrl, logger),
    mediaStore: new DirectoryMediaStore(mediaDirectory),
    deletionLog: new DeletionLog(getDefaultDeletionLogDirectory(mediaDirectory)),
    uvSource: new ClearSkyUvSource(),
    mailer: createSmtpMailer(smtpUrl, 'Tonelle <hello@example.com>'),
    identityVerifier: createJwtIdentityVerifier({ apple: identityProvider, google: identityProvider }, clock),
    appleClient: createAppleClient(appleApi, clock),
    secret: 'a-secret-key-for-development-only',
    trustedProxies: [],
    rateLimits: { ...RAISED_RATE_LIMITS },
    clock,
    logger,
  };
}
