import { addCalendarDays } from '@tonelle/engine/dates/local-date';
import { createDatedId } from '@tonelle/engine/schemas/primitives';
import { recoverRequestSchema } from '@tonelle/engine/schemas/sync';
import { createErrorResponse, createJsonResponse, type MemoryApi } from '../../../dev/memory/memory-api';
import { createTestDevice, startTestMember } from '../../testing/test-device';
import { TEST_STEP_ID } from '../../testing/test-records';
import { countUnsentChanges } from '../unsent-changes';

const RECOVER_ROUTE = 'POST /sync/recover';
/** Several batches, in months that a start does not load. */
const TICK_IDS = Array.from({ length: 250 }, (_, index) =>
  createDatedId(addCalendarDays('2026-01-01', index), TEST_STEP_ID),
);

/** Returns a restarted device that holds the ticks, whose server then reports a restore. */
async function startDeviceBeforeRestore() {
  const device = createTestDevice();
  for (const id of TICK_IDS) device.api.putRecord('routineCompletions', id, { done: true });
  (await startTestMember(device)).session.stop();
  const started = await startTestMember(device);
  device.api.setHandler('GET /sync/pull', () =>
    createJsonResponse({ records: [], cursor: 0, hasMore: false, serverTime: Date.now(), restoredAt: 1 }),
  );
  device.api.setHandler(RECOVER_ROUTE, () => createJsonResponse({ refusedCount: 0 }));
  return { ...device, ...started };
}

function listResentTickIds(api: MemoryApi) {
  return api.requests
    .filter(({ route }) => route === RECOVER_ROUTE)
    .flatMap(({ body }) => recoverRequestSchema.parse(body).records)
    .filter(({ collection }) => collection === 'routineCompletions')
    .map(({ id }) => id);
}

afterEach(() => {
  jest.clearAllTimers();
});

it('resends each stored record once per restore', async () => {
  const { api, member } = await startDeviceBeforeRestore();

  await member.sync.run();
  await member.sync.run();

  expect(listResentTickIds(api)).toEqual(TICK_IDS);
});

it('resends again after an outage', async () => {
  const { api, member } = await startDeviceBeforeRestore();
  api.setHandler(RECOVER_ROUTE, () => createErrorResponse(503, 'database_unavailable'));
  await member.sync.run();
  api.setHandler(RECOVER_ROUTE, () => createJsonResponse({ refusedCount: 0 }));

  await member.sync.run();

  expect(listResentTickIds(api).slice(-TICK_IDS.length)).toEqual(TICK_IDS);
});

it.each([
  ['a record', () => createJsonResponse({ refusedCount: 1 })],
  ['a request', () => createErrorResponse(409, 'record_limit_reached')],
])('tells the member once when the server refuses %s', async (_name, createResponse) => {
  const { api, member, problems } = await startDeviceBeforeRestore();
  api.setHandler(RECOVER_ROUTE, createResponse);

  await member.sync.run();

  expect(problems).toEqual([
    'Some recent changes couldn’t be restored to your account. They’re still on this phone.',
  ]);
});

it.each([
  [0, 'accepted', () => createJsonResponse({ refusedCount: 0 })],
  [1, 'refused', () => createJsonResponse({ refusedCount: 1 })],
  [1, 'interrupted', () => createErrorResponse(503, 'database_unavailable')],
])('counts %i unsent changes after a resend that was %s', async (expectedCount, _outcome, createResponse) => {
  const { api, member } = await startDeviceBeforeRestore();
  api.setHandler(RECOVER_ROUTE, createResponse);

  await member.sync.run();

  expect(countUnsentChanges(member)).toBe(expectedCount);
});
