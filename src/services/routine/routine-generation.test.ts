import { createRoutineStep } from '@tonelle/engine/routine/testing/routine-fixtures';
import { SINGLETON_ID } from '@tonelle/engine/schemas/collections';
import { createErrorResponse } from '../../../dev/memory/memory-api';
import { createTestDevice, startTestMember, TEST_SCAN, type TestDevice } from '../../testing/test-device';
import type { MemberServices } from '../member-services';
import { selectRecords } from '../sync/record-selectors';

const RESCAN_ID = '2099-01-01_11111111-1111-4111-8111-111111111111';
const MORNING_CLEANSER_ID = '00000000-0000-4000-8000-000000000001';

async function startServices(device: TestDevice) {
  const { member } = await startTestMember(device);
  await jest.advanceTimersByTimeAsync(1000);
  return member;
}

function listSteps(member: MemberServices) {
  return selectRecords(member.records.store.getState(), 'routineSteps');
}

async function pullRescan(device: TestDevice, member: MemberServices) {
  device.api.putRecord('scans', RESCAN_ID, { ...TEST_SCAN, skinType: 'dry' });
  await member.sync.run();
  await jest.advanceTimersByTimeAsync(1000);
}

afterEach(() => jest.clearAllTimers());

it('creates no routine before the first scan', async () => {
  expect(listSteps(await startServices(createTestDevice()))).toEqual([]);
});

it('creates the routine after the first scan', async () => {
  expect(listSteps(await startServices(createTestDevice({ scan: {} })))).toHaveLength(5);
});

it('waits for the catalog', async () => {
  const device = createTestDevice({ scan: {} });
  device.api.setHandler('GET /content', () => createErrorResponse(503, 'database_unavailable'));

  expect(listSteps(await startServices(device))).toEqual([]);
});

it('completes an interrupted routine without duplicating or overwriting a step', async () => {
  const device = createTestDevice({ scan: {} });
  device.api.putRecord(
    'routineSteps',
    MORNING_CLEANSER_ID,
    createRoutineStep({ period: 'AM', title: 'Rinse' }),
  );

  const morningSteps = listSteps(await startServices(device)).filter(({ period }) => period === 'AM');

  expect(morningSteps.map(({ title }) => title)).toEqual(['Rinse', 'Moisturize', 'Protect']);
});

it('does not restore deleted steps after a rescan', async () => {
  const device = createTestDevice({ scan: {} });
  const member = await startServices(device);
  for (const { id } of listSteps(member)) await member.records.delete('routineSteps', id);

  await pullRescan(device, member);

  expect(listSteps(member)).toEqual([]);
});

it('saves the review of a rescan that proposes no change', async () => {
  const device = createTestDevice({ scan: {} });

  await pullRescan(device, await startServices(device));

  expect(device.api.findRecord('routineReview', SINGLETON_ID)).toMatchObject({ scanId: RESCAN_ID });
});
