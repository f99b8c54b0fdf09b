import { addCalendarDays } from '@tonelle/engine/dates/local-date';
import { SINGLETON_ID } from '@tonelle/engine/schemas/collections';
import { createDatedId } from '@tonelle/engine/schemas/primitives';
import { pushRequestSchema } from '@tonelle/engine/schemas/sync';
import { createErrorResponse, createJsonResponse } from '../../../dev/memory/memory-api';
import { createTestDevice, startTestMember, TEST_SESSION } from '../../testing/test-device';
import { TEST_STEP, TEST_STEP_ID } from '../../testing/test-records';
import type { MemberServices } from '../member-services';
import { selectIsMonthLoaded, selectRecord } from './record-selectors';

const TICK_ID = createDatedId('2027-03-01', TEST_STEP_ID);
const KEY_PREFIX = `v1/${TEST_SESSION.userId}`;

async function startDevice() {
  const device = createTestDevice();
  return { ...device, ...(await startTestMember(device)) };
}

function findTick({ records }: MemberServices) {
  return selectRecord(records.store.getState(), 'routineCompletions', TICK_ID);
}

function saveTick({ records }: MemberServices, done = true) {
  return records.save('routineCompletions', TICK_ID, { done });
}

afterEach(() => {
  jest.clearAllTimers();
});

describe('an edit', () => {
  it('is readable before it is persisted or sent', async () => {
    const { member } = await startDevice();

    void member.records.save('routineSteps', TEST_STEP_ID, TEST_STEP);

    expect(selectRecord(member.records.store.getState(), 'routineSteps', TEST_STEP_ID)?.title).toBe(
      'Cleanse',
    );
  });

  it('reaches the server when the connection returns', async () => {
    const { api, adapters, member } = await startDevice();
    api.isOffline = true;
    await saveTick(member);
    await member.sync.run();

    api.isOffline = false;
    adapters.connectivityChanges.emit();
    await jest.advanceTimersByTimeAsync(0);

    expect(api.findRecord('routineCompletions', TICK_ID)).toEqual({ done: true });
  });

  it('survives a kill with a queue of several batches', async () => {
    const device = await startDevice();
    const tickIds = Array.from({ length: 450 }, (_, index) =>
      createDatedId(addCalendarDays('2026-01-01', index), TEST_STEP_ID),
    );
    for (const id of tickIds) await device.member.records.save('routineCompletions', id, { done: true });
    device.session.stop();

    await startTestMember(device);

    expect(tickIds.filter((id) => device.api.findRecord('routineCompletions', id) === undefined)).toEqual([]);
  });

  it('stays queued when it is made while an earlier edit of its record is in flight', async () => {
    const { api, member } = await startDevice();
    await saveTick(member);
    api.setHandler('POST /sync/push', async ({ body }) => {
      await saveTick(member, false);
      api.isOffline = true;
      return createJsonResponse({
        refusals: [],
        records: pushRequestSchema.parse(body).mutations,
        serverTime: 0,
      });
    });

    await member.sync.run();

    expect(member.records.listUnsent()).toMatchObject([{ id: TICK_ID, data: { done: false } }]);
  });

  it('is timed on the server clock when the device clock is an hour ahead', async () => {
    const device = createTestDevice();
    device.adapters.getTime = () => Date.now() + 3_600_000;
    const { member } = await startTestMember(device);

    await saveTick(member);

    expect(member.records.listUnsent()[0]?.editedAt).toBe(Date.now());
  });

  it('is later than the version it edits after the device clock is set back', async () => {
    const { adapters, member } = await startDevice();
    await saveTick(member);
    await member.sync.run();
    adapters.getTime = () => Date.now() - 3_600_000;

    await saveTick(member, false);

    expect(member.records.listUnsent()[0]?.editedAt).toBe(Date.now() + 1);
  });

  it('still syncs when phone storage refused to persist it', async () => {
    const { api, adapters, member } = await startDevice();
    jest.spyOn(adapters.keyValueStore, 'set').mockRejectedValueOnce(new Error('disk full'));

    await saveTick(member);
    await member.sync.run();

    expect(api.findRecord('routineCompletions', TICK_ID)).toEqual({ done: true });
  });
});

describe('a refused edit among valid ones', () => {
  async function pushStepAndTick(refusalScope: 'item' | 'request') {
    const device = await startDevice();
    device.api.setHandler('POST /sync/push', ({ body }) => {
      const { mutations } = pushRequestSchema.parse(body);
      const refusals = mutations
        .filter(({ id }) => id === TEST_STEP_ID)
        .map(({ mutationId }) => ({ mutationId, message: 'invalid' }));
      if (refusalScope === 'request' && refusals.length > 0)
        return createErrorResponse(400, 'invalid_request');
      return createJsonResponse({
        refusals,
        records: mutations.filter(({ id }) => id !== TEST_STEP_ID),
        serverTime: 0,
      });
    });
    await device.member.records.save('routineSteps', TEST_STEP_ID, TEST_STEP);
    await saveTick(device.member);
    await device.member.sync.run();
    return device;
  }

  it.each(['item', 'request'] as const)(
    'is named in one toast when the server refuses the %s',
    async (scope) => {
      const { problems } = await pushStepAndTick(scope);

      expect(problems).toEqual(['We couldn’t save your routine step “Cleanse”.']);
    },
  );

  it.each(['item', 'request'] as const)(
    'leaves the others saved when the server refuses the %s',
    async (scope) => {
      const { member } = await pushStepAndTick(scope);

      expect(findTick(member)?.done).toBe(true);
    },
  );

  it('is reverted on the phone', async () => {
    const { member } = await pushStepAndTick('item');

    expect(selectRecord(member.records.store.getState(), 'routineSteps', TEST_STEP_ID)).toBeNull();
  });
});

describe('a failed push', () => {
  it.each([
    ['401', () => createErrorResponse(401, 'unauthorized')],
    ['408', () => createErrorResponse(408, 'timeout')],
    ['429', () => createErrorResponse(429, 'rate_limited')],
    ['503', () => createErrorResponse(503, 'database_unavailable')],
    ['a captive portal’s 403', () => new Response('<html>', { status: 403 })],
    ['a captive portal’s 200', () => new Response('<html>')],
  ])('keeps the queue after %s', async (_name, createResponse) => {
    const { api, member } = await startDevice();
    api.setHandler('POST /sync/push', createResponse);
    await saveTick(member);

    await member.sync.run();

    expect(member.records.listUnsent()).toHaveLength(1);
  });

  it('is retried with exponential backoff', async () => {
    const { api, member } = await startDevice();
    const attemptTimes: number[] = [];
    api.setHandler('POST /sync/push', () => {
      attemptTimes.push(Date.now());
      return createErrorResponse(503, 'database_unavailable');
    });
    const random = jest.spyOn(Math, 'random').mockReturnValue(0);
    await saveTick(member);

    await jest.advanceTimersByTimeAsync(10_000);
    random.mockRestore();

    expect(attemptTimes.map((time) => time - Math.min(...attemptTimes))).toEqual([0, 500, 1500, 3500, 7500]);
  });
});

describe('loading stored records', () => {
  it('leaves earlier months of history unread', async () => {
    const device = await startDevice();
    await saveTick(device.member);
    await device.member.records.save('routineCompletions', createDatedId('2027-04-01', TEST_STEP_ID), {
      done: true,
    });
    await device.member.sync.run();
    device.session.stop();

    const { member } = await startTestMember(device);

    expect(selectIsMonthLoaded(member.records.store.getState(), 'routineCompletions', '2027-03')).toBe(false);
  });

  it.each(['{"truncated', '[["singleton",1,{"ageBand":7}]]'])(
    'restores the corrupt partition %s from the server',
    async (text) => {
      const device = await startDevice();
      device.session.stop();
      await device.adapters.keyValueStore.set(`${KEY_PREFIX}/records/profile`, text);

      const { member } = await startTestMember(device);

      expect(selectRecord(member.records.store.getState(), 'profile', SINGLETON_ID)?.firstName).toBe('Zoë');
    },
  );

  it('sends the intact edits beside a corrupt queue entry', async () => {
    const device = await startDevice();
    await saveTick(device.member);
    device.session.stop();
    await device.adapters.keyValueStore.set(
      `${KEY_PREFIX}/queue/routineSteps/${TEST_STEP_ID}`,
      '{"truncated',
    );

    await startTestMember(device);

    expect(device.api.findRecord('routineCompletions', TICK_ID)).toEqual({ done: true });
  });
});
