import { parseDatedId } from '@tonelle/engine/schemas/primitives';
import { createErrorResponse } from '../../../dev/memory/memory-api';
import { createTestDevice, startTestMember, type TestDevice } from '../../testing/test-device';
import type { MemberServices } from '../member-services';
import { selectRecord } from '../sync/record-selectors';
import { acceptChecks, listCheckRequests } from './testing/check-api';

const ALL_RETRIES_MS = 8000;

async function startQueue() {
  const device = createTestDevice();
  acceptChecks(device.api);
  return { ...device, ...(await startTestMember(device)) };
}

async function takeCheck({ adapters, storage, checkQueue }: MemberServices) {
  const captureId = adapters.createUuid();
  await storage.documents.writeText(`captures/${captureId}.jpg`, 'jpeg');
  const id = await checkQueue.add(captureId);
  await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);
  return id;
}

async function reconnectDevice({ api, adapters }: TestDevice) {
  api.isOffline = false;
  adapters.connectivityChanges.emit();
  await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);
}

function findCheck({ records }: MemberServices, id: string) {
  return selectRecord(records.store.getState(), 'skinChecks', id);
}

beforeEach(() => {
  jest.setSystemTime(new Date(2027, 2, 10, 23, 50));
});

afterEach(() => {
  jest.clearAllTimers();
});

describe('a check taken online', () => {
  it('is dequeued once its record is on the phone', async () => {
    const { member } = await startQueue();

    const id = await takeCheck(member);

    expect(findCheck(member, id)?.quality).toBe('ok');
    expect(member.checkQueue.state.get().pendingChecks).toEqual([]);
  });

  it('deletes its capture file', async () => {
    const { member } = await startQueue();

    const id = await takeCheck(member);

    expect(await member.captures.getUri(parseDatedId(id).uuid)).toBeNull();
  });

  it('makes one attempt and three retries while the analyzer is busy', async () => {
    const { api, member } = await startQueue();
    api.setHandler('POST /checks', () => createErrorResponse(429, 'analyzer_busy'));

    const id = await takeCheck(member);

    expect(listCheckRequests(api).map((request) => request.id)).toEqual([id, id, id, id]);
  });

  it.each([
    ['POST /checks', 503, 'analysis_error', null],
    ['POST /checks', 404, 'media_not_found', null],
    ['GET /sync/pull', 503, 'database_unavailable', null],
    ['POST /media', 422, 'not_neutral', 'not_neutral'],
    ['POST /checks', 422, 'no_face', 'no_face'],
    ['POST /checks', 400, 'invalid_request', 'analysis_error'],
  ])('stays queued when %s answers %i %s, with errorCode %s', async (route, status, code, errorCode) => {
    const { api, member } = await startQueue();
    api.setHandler(route, () => createErrorResponse(status, code));

    const id = await takeCheck(member);

    expect(member.checkQueue.state.get().pendingChecks).toMatchObject([{ id, errorCode }]);
  });

  it('is not sent again after a refusal', async () => {
    const device = await startQueue();
    device.api.setHandler('POST /checks', () => createErrorResponse(422, 'no_face'));
    await takeCheck(device.member);

    await reconnectDevice(device);

    expect(listCheckRequests(device.api)).toHaveLength(1);
  });
});

describe('a check taken offline', () => {
  it('keeps its capture date when it is scored the next day', async () => {
    const device = await startQueue();
    device.api.isOffline = true;
    const id = await takeCheck(device.member);
    jest.setSystemTime(new Date(2027, 2, 11, 8));

    await reconnectDevice(device);

    expect(findCheck(device.member, id)?.date).toBe('2027-03-10');
  });

  it('is scored after a restart', async () => {
    const device = await startQueue();
    device.api.isOffline = true;
    const id = await takeCheck(device.member);
    device.session.stop();
    device.api.isOffline = false;

    const { member } = await startTestMember(device);
    await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);

    expect(findCheck(member, id)?.quality).toBe('ok');
  });
});

describe('a new baseline', () => {
  it('is started by the first queued check that was captured after the request', async () => {
    const device = await startQueue();
    device.api.isOffline = true;
    await takeCheck(device.member);
    await device.member.checkQueue.setNewBaselineRequest(true);
    await takeCheck(device.member);
    await takeCheck(device.member);

    await reconnectDevice(device);

    expect(listCheckRequests(device.api).map((request) => request.startsNewBaseline)).toEqual([
      false,
      true,
      false,
    ]);
  });

  it('stays requested after a low-quality check', async () => {
    const { api, member } = await startQueue();
    acceptChecks(api, { quality: 'low_light' });
    await member.checkQueue.setNewBaselineRequest(true);
    await takeCheck(member);

    await takeCheck(member);

    expect(listCheckRequests(api).map((request) => request.startsNewBaseline)).toEqual([true, true]);
  });
});

describe('the cached photo of a check', () => {
  function findCachedPhoto({ storage }: MemberServices, id: string) {
    return storage.cache.find(`media/photos/${parseDatedId(id).uuid}.jpg`);
  }

  it('stays when another check is added', async () => {
    const { member } = await startQueue();
    const id = await takeCheck(member);

    await takeCheck(member);

    expect(await findCachedPhoto(member, id)).not.toBeNull();
  });

  it('is removed when the server deletes the check', async () => {
    const { api, member } = await startQueue();
    const id = await takeCheck(member);
    api.putRecord('skinChecks', id, null);

    await member.sync.run();

    expect(await findCachedPhoto(member, id)).toBeNull();
  });
});
