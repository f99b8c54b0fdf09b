import { createCheck } from '@tonelle/engine/tracker/testing/checks';
import { createErrorResponse } from '../../dev/memory/memory-api';
import { createTestDevice, startTestMember, TEST_SESSION } from '../testing/test-device';
import { TEST_STEP, TEST_STEP_ID } from '../testing/test-records';
import { SessionManager } from './session-manager';

const OTHER_SESSION = {
  token: 'other-token',
  userId: '00000000-0000-4000-8000-000000000002',
  email: 'other@example.com',
};

const SUCCESSOR_SESSION = { ...OTHER_SESSION, email: TEST_SESSION.email };

/** Returns a signed-in device with one unsent edit, whose token the API then answers with 401 and `code`. */
async function startRejectedDevice(code = 'unauthorized') {
  const device = createTestDevice();
  const started = await startTestMember(device);
  device.adapters.fetch = (url, init) =>
    new Headers(init.headers).get('authorization') === `Bearer ${TEST_SESSION.token}`
      ? Promise.resolve(createErrorResponse(401, code))
      : device.api.fetch(url, init);
  await started.member.records.save('routineSteps', TEST_STEP_ID, TEST_STEP);
  await jest.advanceTimersByTimeAsync(1000);
  return { ...device, ...started };
}

function listMemberData({ adapters }: ReturnType<typeof createTestDevice>) {
  return [
    ...adapters.keyValueStore.entries.keys(),
    ...adapters.documents.files.keys(),
    ...adapters.cache.files.keys(),
  ].filter((name) => name.includes(TEST_SESSION.userId));
}

afterEach(() => {
  jest.clearAllTimers();
});

describe('an expired session', () => {
  it('keeps the member’s data readable', async () => {
    const { session, member } = await startRejectedDevice();

    expect(session.store.getState()).toEqual({ member, isExpired: true });
  });

  it('sends the held queue when the same member signs in again', async () => {
    const { api, session } = await startRejectedDevice();

    await session.signIn({ ...TEST_SESSION, token: 'renewed-token' });
    await jest.advanceTimersByTimeAsync(0);

    expect(api.findRecord('routineSteps', TEST_STEP_ID)).toEqual(TEST_STEP);
  });
});

describe('a second account on the same phone', () => {
  it('does not send the first account’s queue', async () => {
    const { api, session } = await startRejectedDevice();

    await session.signIn(OTHER_SESSION);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(api.findRecord('routineSteps', TEST_STEP_ID)).toBeUndefined();
  });

  it('leaves the first account’s queue for its next sign-in', async () => {
    const { api, session } = await startRejectedDevice();
    await session.signIn(OTHER_SESSION);
    await session.signOut();

    await session.signIn({ ...TEST_SESSION, token: 'renewed-token' });
    await jest.advanceTimersByTimeAsync(0);

    expect(api.findRecord('routineSteps', TEST_STEP_ID)).toEqual(TEST_STEP);
  });
});

describe('a sign-in that opens a different account', () => {
  it('says that the earlier account is gone when the address is the same', async () => {
    const { session, problems } = await startRejectedDevice();

    await session.signIn(SUCCESSOR_SESSION);

    expect(problems).toEqual(['Your earlier account no longer exists, so this is a fresh start.']);
  });

  it.each(['deleted', 'lost'] as const)(
    'erases what is stored under the id of a %s account',
    async (previousAccountStatus) => {
      const device = await startRejectedDevice();

      await device.session.signIn({ ...SUCCESSOR_SESSION, previousAccountStatus });

      expect(listMemberData(device)).toEqual([]);
    },
  );

  it('keeps the data of an account that the server knows nothing about', async () => {
    const device = await startRejectedDevice();
    const expectedNames = listMemberData(device);

    await device.session.signIn(SUCCESSOR_SESSION);

    expect(listMemberData(device)).toEqual(expectedNames);
  });

  it('sends the queue of a lost account', async () => {
    const { api, session } = await startRejectedDevice();

    await session.signIn({ ...SUCCESSOR_SESSION, previousAccountStatus: 'lost' });
    await jest.advanceTimersByTimeAsync(0);

    expect(api.findRecord('routineSteps', TEST_STEP_ID)).toEqual(TEST_STEP);
  });

  it('keeps the photo of a lost account’s unscored check', async () => {
    const { api, session, member } = await startRejectedDevice();
    const path = `captures/${TEST_STEP_ID}.jpg`;
    const check = { id: `2027-06-11_${TEST_STEP_ID}`, capturedAt: '2027-06-11T08:00:00Z', errorCode: null };
    await member.storage.documents.writeText(path, 'photo');
    await member.checkQueue.state.set({ pendingChecks: [check], newBaselineRequestedAt: null });
    api.isOffline = true;

    await session.signIn({ ...SUCCESSOR_SESSION, previousAccountStatus: 'lost' });

    expect(await session.store.getState().member?.storage.documents.find(path)).toHaveProperty('uri');
  });

  it('keeps the cached photo of a lost account’s check', async () => {
    const device = createTestDevice();
    const check = createCheck({ date: '2027-06-11' });
    device.api.putRecord('skinChecks', `2027-06-11_${TEST_STEP_ID}`, check);
    const { session, member } = await startTestMember(device);
    await member.media.add(check.photoKey, 'file:///check.jpg');
    device.api.isOffline = true;

    await session.signIn({ ...SUCCESSOR_SESSION, previousAccountStatus: 'lost' });

    expect(await session.store.getState().member?.media.loadUri(check.photoKey)).toContain(
      SUCCESSOR_SESSION.userId,
    );
  });

  it('says nothing when the address differs', async () => {
    const { session, problems } = await startRejectedDevice();

    await session.signIn(OTHER_SESSION);

    expect(problems).toEqual([]);
  });
});

describe('erasing a member', () => {
  it('removes records, files and photos on sign-out, also offline', async () => {
    const device = createTestDevice();
    const { session, member } = await startTestMember(device);
    await member.media.add('photos/check.jpg', 'file:///check.jpg');
    device.api.isOffline = true;

    await session.signOut();

    expect(listMemberData(device)).toEqual([]);
  });

  it('discards a write that finishes after sign-out', async () => {
    const device = createTestDevice();
    const { session, member } = await startTestMember(device);
    await session.signOut();

    await member.media.add('photos/check.jpg', 'file:///check.jpg');
    await member.records.save('routineSteps', TEST_STEP_ID, TEST_STEP);

    expect(listMemberData(device)).toEqual([]);
  });

  it('keeps the next session’s files when a write finishes after sign-out', async () => {
    const { session, member } = await startTestMember(createTestDevice());
    await session.signOut();
    await session.signIn(TEST_SESSION);
    const documents = session.store.getState().member?.storage.documents;
    await documents?.writeText('captures/new.jpg', 'photo');

    await member.storage.documents.writeText('content.json', '{}');

    expect(await documents?.readText('captures/new.jpg')).toBe('photo');
  });

  it('removes everything when the API answers account_deleted', async () => {
    const device = await startRejectedDevice('account_deleted');

    expect(listMemberData(device)).toEqual([]);
  });
});

describe('restoring a session', () => {
  it('stays signed in while the secure store cannot be read', async () => {
    const device = createTestDevice();
    (await startTestMember(device)).session.stop();
    device.adapters.secretStore.get = () => Promise.reject(new Error('User interaction is not allowed'));

    const session = await SessionManager.load(device.adapters, jest.fn());
    await jest.advanceTimersByTimeAsync(1000);

    expect(session.store.getState()).toMatchObject({
      member: { userId: TEST_SESSION.userId },
      isExpired: false,
    });
  });

  it('ignores a token that outlived a reinstall', async () => {
    const device = createTestDevice();
    (await startTestMember(device)).session.stop();
    device.adapters.keyValueStore.entries.clear();

    const session = await SessionManager.load(device.adapters, jest.fn());

    expect(session.store.getState().member).toBeNull();
  });
});
