import type { SocialProvider } from '@tonelle/engine/schemas/api';
import type { CollectionName } from '@tonelle/engine/schemas/collections';
import type { ContentItem, ContentKind } from '@tonelle/engine/schemas/content';
import type { AgeBand } from '@tonelle/engine/schemas/vocabulary';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { BaselineMeasurements } from '../analysis/analyzer';

const WITH_TIME_ZONE = { withTimezone: true } as const;
const AS_NUMBER = { mode: 'number' } as const;
const CASCADE = { onDelete: 'cascade' } as const;

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Null when the member signed in with a provider that does not vouch for an address. */
  email: text().unique(),
  isEditor: boolean().notNull().default(false),
  /** A copy of the profile's age band, read on every request. Null before onboarding. */
  ageBand: text().$type<AgeBand>(),
  /** The highest revision among the member's records. Writers lock this row to advance it. */
  revision: bigint(AS_NUMBER).notNull().default(0),
  /** Rows in `member_records` by collection, tombstones included. */
  recordCounts: jsonb().$type<Partial<Record<CollectionName, number>>>().notNull().default({}),
  createdAt: timestamp(WITH_TIME_ZONE).notNull().defaultNow(),
  /** When the account was last restored from a backup. A change makes phones resend their records. */
  restoredAt: timestamp(WITH_TIME_ZONE),
  /** The id that the member had before a restore lost their account. Other phones may still hold it. */
  lostUserId: uuid(),
});

export const identities = pgTable(
  'identities',
  {
    provider: text().$type<SocialProvider>().notNull(),
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

/** Outlives an account, so that a token cannot be used again after the account is deleted. */
export const usedIdentityTokens = pgTable('used_identity_tokens', {
  tokenHash: text().primaryKey(),
  expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
});

/** One row per Sign in with Apple, kept only so that deleting the account can revoke it. */
export const appleAuthorizations = pgTable(
  'apple_authorizations',
  {
    id: uuid().primaryKey(),
    /** Null once the account is deleted, which queues the row for revocation. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    clientId: text().notNull(),
    /** The authorization code, until Apple has exchanged it for a refresh token. */
    credentialType: text().$type<'code' | 'refresh_token'>().notNull(),
    encryptedCredential: text().notNull(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.credentialType, table.createdAt)],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

/** The tokens of deleted accounts, so that their other devices learn to wipe local data. */
export const deletedAccountTokens = pgTable('deleted_account_tokens', { tokenHash: text().primaryKey() });

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  wrongAttemptCount: integer().notNull(),
  expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
});

export const rateLimitCounters = pgTable(
  'rate_limit_counters',
  {
    /** The keyed hash of an email address, a client address or a user id. */
    subjectHash: text().notNull(),
    name: text().notNull(),
    requestCount: integer().notNull(),
    resetsAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [primaryKey({ columns: [table.subjectHash, table.name] })],
);

/** The current version of every record in `COLLECTIONS`. */
export const memberRecords = pgTable(
  'member_records',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    collection: text().$type<CollectionName>().notNull(),
    id: text().notNull(),
    revision: bigint(AS_NUMBER).notNull(),
    editedAt: bigint(AS_NUMBER).notNull(),
    /** Breaks a tie between equal `editedAt` values. */
    mutationId: uuid().notNull(),
    /** Null is a tombstone. */
    data: jsonb().$type<Record<string, unknown>>(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.collection, table.id] }),
    index().on(table.userId, table.revision),
    index('member_records_analyzing_scans_index')
      .on(table.editedAt)
      .where(sql`collection = 'scans' and data->>'status' = 'analyzing'`),
    index('member_records_analyzer_version_index')
      .on(sql`((data->>'analyzerVersion')::integer)`)
      .where(sql`collection = 'skinChecks'`),
  ],
);

/** Mutations whose future `editedAt` was clamped. Repeated later, they would otherwise look newer. */
export const clampedMutations = pgTable(
  'clamped_mutations',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    mutationId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.mutationId] })],
);

export const baselines = pgTable(
  'baselines',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    capturedAt: timestamp(WITH_TIME_ZONE).notNull(),
    analyzerVersion: integer().notNull(),
    measurements: jsonb().$type<BaselineMeasurements>().notNull(),
  },
  (table) => [index().on(table.userId, table.capturedAt)],
);

export const photos = pgTable(
  'photos',
  {
    key: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    /** The id that the phone made, which makes an upload idempotent. */
    uploadId: uuid().notNull(),
    /** The row precedes the file, so that a crash never leaves a file without a row. */
    isStored: boolean().notNull().default(false),
    /** The number of scans and skin checks that show the photo. */
    referenceCount: integer().notNull().default(0),
    uploadedAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.uploadId),
    index('photos_unreferenced_index')
      .on(table.uploadedAt)
      .where(sql`reference_count = 0`),
  ],
);

export const editorUploads = pgTable('editor_uploads', {
  key: text().primaryKey(),
  /** The upload time, then the latest time at which a cleanup run found content that names the key. */
  lastUsedAt: timestamp(WITH_TIME_ZONE).notNull(),
});

/** Files whose rows are gone. The purge job removes the file first and this row second. */
export const mediaDeletions = pgTable('media_deletions', { key: text().primaryKey() });

export const contentItems = pgTable(
  'content_items',
  {
    kind: text().$type<ContentKind>().notNull(),
    id: text().notNull(),
    /** The whole item, `id` and `published` included. */
    data: jsonb().$type<ContentItem>().notNull(),
    /** Increases with every save; a save that names an older version is refused. */
    version: integer().notNull().default(1),
    updatedAt: timestamp(WITH_TIME_ZONE).notNull().defaultNow(),
    /** Null for starter content, and once the editor's account is deleted. */
    updatedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Members receive items in the order of their creation. */
    sequenceNumber: bigint(AS_NUMBER).generatedByDefaultAsIdentity(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.id] })],
);

/** Each starter item as it was last loaded. An item that still equals its row here is untouched. */
export const loadedStarterItems = pgTable(
  'loaded_starter_items',
  {
    kind: text().$type<ContentKind>().notNull(),
    id: text().notNull(),
    data: jsonb().$type<ContentItem>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.id] })],
);

/** One row, which a trigger on `content_items` increments on every write. */
export const contentRevision = pgTable('content_revision', { revision: bigint(AS_NUMBER).primaryKey() });
