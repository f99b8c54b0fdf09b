import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { COLLECTIONS, isCollectionName } from '@tonelle/engine/schemas/collections';
import { contentBundleSchema } from '@tonelle/engine/schemas/content';
import { afterAll, beforeAll, expect, it } from 'vitest';
import {
  createDatabaseIfMissing,
  createThrowawayDatabaseUrl,
  dropDatabase,
} from '../../../dev/server/databases';
import journal from '../../migrations/meta/_journal.json' with { type: 'json' };
import { createLogger } from '../logger';
import { ApiClient, readBody } from '../testing/api-client';
import { createTestServer, type TestServer } from '../testing/test-server';
import { openDatabase } from './database';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from './migrate';

const RELEASE_1_MIGRATION_COUNT = 2;

const databaseUrl = createThrowawayDatabaseUrl();
let server: TestServer;
let member: ApiClient;

async function createRelease1Database() {
  const migrationsDirectory = await mkdtemp(path.join(os.tmpdir(), 'tonelle-migrations-'));
  await cp(MIGRATIONS_DIRECTORY, migrationsDirectory, { recursive: true });
  const entries = journal.entries.slice(0, RELEASE_1_MIGRATION_COUNT);
  await writeFile(
    path.join(migrationsDirectory, 'meta/_journal.json'),
    JSON.stringify({ ...journal, entries }),
  );

  await createDatabaseIfMissing(databaseUrl);
  const database = openDatabase(databaseUrl, createLogger('error'));
  await migrateDatabase(database, migrationsDirectory);
  await database.$client.query(
    await readFile(new URL('testing/release-1-rows.sql', import.meta.url), 'utf8'),
  );
  await Promise.all([database.$client.end(), rm(migrationsDirectory, { recursive: true })]);
}

beforeAll(async () => {
  await createRelease1Database();
  server = await createTestServer({ databaseUrl });
  server.clock.setTime(new Date('2027-01-06T09:00:00Z'));
  member = new ApiClient(server.url, 'release-1-token');
});

afterAll(async () => {
  await server.stop();
  await dropDatabase(databaseUrl);
});

it('serves every member record, with no field that the current schemas refuse or drop', async () => {
  const { records } = await member.pullPage();

  const parsedRecords = records.map((record) => ({
    ...record,
    data:
      isCollectionName(record.collection) &&
      COLLECTIONS[record.collection].dataSchema.nullable().parse(record.data),
  }));

  expect(records).toHaveLength(17);
  expect(parsedRecords).toMatchObject(records);
});

it('serves the content item of each kind', async () => {
  const content = await readBody(await member.get('/content'), contentBundleSchema);

  expect(content).toMatchObject({ archetypes: [{}], products: [{}], looks: [{}], lessons: [{}], tips: [{}] });
});

it("signs a URL for a check's photo", async () => {
  const checks = await member.pullData('skinChecks');

  expect(await member.signUrl(String(checks.at(-1)?.photoKey))).toBeDefined();
});

it('signs the member in by their Apple identity', async () => {
  const nonce = 'a-nonce-of-16-characters-or-more';
  const identityToken = await server.identityIssuer.issueToken('apple', { nonce, sub: 'fixture-subject' });

  const response = await member.post('/auth/social', { provider: 'apple', identityToken, nonce });

  expect(await response.json()).toMatchObject({ email: 'fixture@example.com' });
});
