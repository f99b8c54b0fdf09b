import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import type { Analyzer } from './analysis/analyzer';
import type { AppleClient } from './apple/apple-client';
import type { IdentityVerifier } from './auth/identity-verifier';
import type { Clock } from './clock';
import type { ContentCache } from './content/content-cache';
import type { Database } from './database/database';
import type { RateLimits } from './http/rate-limits';
import type { Logger } from './logger';
import type { Mailer } from './mail/mailer';
import type { MediaStore } from './media/media-store';
import type { PendingWork } from './pending-work';
import type { DeletionLog } from './restore/deletion-log';
import type { UvSource } from './uv/uv-source';

/** What code needs to change stored data, also outside a server. */
export interface StorageDependencies {
  database: Database;
  mediaStore: MediaStore;
  deletionLog: DeletionLog;
  clock: Clock;
  logger: Logger;
  /** The key of media URL signatures, of hashed sign-in codes and addresses, and of Apple credentials. */
  secret: string;
}

export interface ServerDependencies extends StorageDependencies {
  analyzer: Analyzer;
  uvSource: UvSource;
  mailer: Mailer;
  identityVerifier: IdentityVerifier;
  /** Null without a Sign in with Apple key. */
  appleClient: AppleClient | null;
  /** Addresses or CIDR ranges of the proxies whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string[];
  rateLimits: RateLimits;
}

export interface RouteDependencies extends ServerDependencies {
  contentCache: ContentCache;
  /** Track here whatever continues after the reply, so that shutdown waits for it. */
  pendingWork: PendingWork;
}

/** A feature's routes. Each route declares `config.access`; a route without it answers 403. */
export type RoutePlugin = FastifyPluginCallbackZod<RouteDependencies>;
