import { randomUUID } from 'node:crypto';
import { skinCheckSchema } from '@tonelle/engine/schemas/skin-check';
import { recoverResponseSchema, type RecordVersion } from '@tonelle/engine/schemas/sync';
import { describe, expect } from 'vitest';
import { users } from '../database/schema';
import { readBody, readError, type ApiClient } from '../testing/api-client';
import { it } from '../testing/server-test';
import { createTestMember } from '../testing/test-members';
import { createMutation, createStepMutation } from '../testing/test-mutations';
import { finishRestore } from './finish-restore';
import { createLostRecords } from './testing/lost-records';

const STEP_ID = '11111111-1111-4111-8111-111111111111';

async function sendRecords(member: ApiClient, ...records: RecordVersion[]) {
  return readBody(await member.post('/sync/recover', { records }), recoverResponseSchema);
}

it('refuses an account that was never restored', async ({ member }) => {
  const response = await member.post('/sync/recover', { records: [createStepMutation(STEP_ID)] });

  expect(await readError(response)).toBe('409 not_restored');
});

describe('a restored account', () => {
  it.beforeEach(async ({ server, member }) => {
    await member.pushMutations(createStepMutation(STEP_ID, { title: 'Stored' }, 2000));
    await finishRestore(server);
  });

  it.for([
    { editedAt: 1999, expectedTitle: 'Stored' },
    { editedAt: 2000, expectedTitle: 'Stored' },
    { editedAt: 2001, expectedTitle: 'Resent' },
  ])('keeps $expectedTitle given a version of $editedAt', async ({ editedAt, expectedTitle }, { member }) => {
    await sendRecords(member, createStepMutation(STEP_ID, { title: 'Resent' }, editedAt));

    expect(await member.pullData('routineSteps')).toMatchObject([{ title: expectedTitle }]);
  });

  it('keeps a record deleted', async ({ member }) => {
    await member.pushMutations(createMutation('routineSteps', STEP_ID, null));

    await sendRecords(member, createStepMutation(STEP_ID, {}, 3000));

    expect(await member.pullData('routineSteps')).toEqual([null]);
  });

  it.for(['scans', 'skinChecks'] as const)('stores lost %s', async (collection, { server, member }) => {
    const record = (await createLostRecords(server))[collection];

    await sendRecords(member, record);

    expect(await member.pullData(collection)).toEqual([record.data]);
  });

  it('replaces a later failure of a scan with its lost result', async ({ server, member }) => {
    const { scans: doneScan } = await createLostRecords(server);
    server.analyzer.confidence = 0.1;
    await member.analyzeScan(doneScan.id, await member.prepareScan());

    await sendRecords(member, doneScan);

    expect(await member.pullData('scans')).toEqual([doneScan.data]);
  });

  it('refuses a check with an oversized polygon', async ({ server, member }) => {
    const { skinChecks: record } = await createLostRecords(server);
    const data = skinCheckSchema.parse(record.data);
    data.geometry.regions.nose = [Array.from({ length: 2000 }, () => [100, 100])];

    expect(await sendRecords(member, { ...record, data })).toEqual({ refusedCount: 1 });
  });

  it('stores the records after one that exceeds its limit', async ({ server, member }) => {
    const { skinChecks: check, scans: scan } = await createLostRecords(server);
    await server.database.update(users).set({ recordCounts: { skinChecks: 30_000 } });

    await sendRecords(member, check, scan);

    expect(await member.pullData('scans')).toEqual([scan.data]);
  });

  it('refuses records after 90 days', async ({ server, member }) => {
    server.clock.advanceTime({ days: 80 });
    await member.pullPage();
    server.clock.advanceTime({ days: 11 });

    const response = await member.post('/sync/recover', { records: [createStepMutation(STEP_ID)] });

    expect(await readError(response)).toBe('409 not_restored');
  });

  it('signs no URL for the photo of a recovered check', async ({ server, member }) => {
    const { skinChecks: check } = await createLostRecords(server);

    await sendRecords(member, check);

    expect(await member.signUrl(String(check.data?.photoKey))).toBeUndefined();
  });

  it('replaces the check that a lost re-take had replaced', async ({ server, member }) => {
    await member.takeCheck('2025-03-01T06:00:00Z');
    const { skinChecks: retake } = await createLostRecords(server);

    await sendRecords(member, retake);

    expect(await member.pullData('skinChecks')).toEqual([null, retake.data]);
  });

  it("refuses a check that names another member's photo", async ({ server, member }) => {
    const { id, check } = await (await createTestMember(server)).takeCheck();

    expect(await sendRecords(member, createMutation('skinChecks', id, check))).toEqual({ refusedCount: 1 });
  });

  it.for(['routineSteps', 'skinChecks', 'scans', 'unknown'])(
    'counts an invalid record of %s as refused',
    async (collection, { member }) => {
      const records = [createMutation(collection, 'invalid', {}), createStepMutation(randomUUID())];

      expect(await sendRecords(member, ...records)).toEqual({ refusedCount: 1 });
    },
  );
});
