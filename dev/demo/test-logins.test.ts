import { toLocalDate } from '@tonelle/engine/dates/local-date';
import type { CollectionName } from '@tonelle/engine/schemas/collections';
import { computeVerdict } from '@tonelle/engine/tracker/verdict';
import { findOrCreateUser } from '@tonelle/server/auth/users';
import { memberRecords } from '@tonelle/server/database/schema';
import { listRecords } from '@tonelle/server/sync/member-records';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { FakeAnalyzer } from '../server/fake-analyzer';
import { startDevServer, type DevServer } from '../server/start-dev-server';
import { seedTestLogins, TEST_LOGINS } from './test-logins';

let server: DevServer;

beforeAll(async () => {
  server = await startDevServer({ analyzer: new FakeAnalyzer() });
  await seedTestLogins(server);
});
afterAll(() => server.stop());

async function listAdultRecords<Name extends CollectionName>(collection: Name) {
  const user = await findOrCreateUser(server.database, TEST_LOGINS.adult.email);
  return listRecords(server.database, user.id, collection);
}

it('gives the adult a product switch whose verdict is keep', async () => {
  const checks = await listAdultRecords('skinChecks');
  const switches = await listAdultRecords('productSwitches');

  const verdicts = switches.map((productSwitch) =>
    computeVerdict(checks, productSwitch, toLocalDate(new Date())),
  );

  expect(verdicts).toMatchObject([{ outcome: 'keep' }]);
});

it('gives the adult a generated routine', async () => {
  expect(await listAdultRecords('routineSteps')).toContainEqual(
    expect.objectContaining({ category: 'sunscreen' }),
  );
});

it('adds nothing when it runs again', async () => {
  const recordCount = await server.database.$count(memberRecords);

  await seedTestLogins(server);

  expect(await server.database.$count(memberRecords)).toBe(recordCount);
});
