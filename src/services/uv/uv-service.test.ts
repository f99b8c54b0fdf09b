import { SINGLETON_ID } from '@tonelle/engine/schemas/collections';
import { DEFAULT_PREFERENCES } from '@tonelle/engine/schemas/profile';
import { startTestMember, type TestDevice } from '../../testing/test-device';
import type { MemberServices } from '../member-services';
import { createUvDevice, listUvQueries } from './testing/uv-device';

const MINUTE_MS = 60_000;
const LISBON = { name: 'Lisbon', region: 'Lisbon', country: 'Portugal', latitude: 38.7, longitude: -9.1 };

async function startServices(device: TestDevice) {
  const testMember = await startTestMember(device);
  await testMember.member.uv.refresh();
  return testMember;
}

async function chooseLisbon(member: MemberServices) {
  await member.records.save('preferences', SINGLETON_ID, { ...DEFAULT_PREFERENCES, city: LISBON });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.setSystemTime(new Date('2027-06-11T12:00:00Z')));
afterEach(() => jest.clearAllTimers());

it('sends the position rounded to 0.1 degree', async () => {
  const device = createUvDevice();

  await startServices(device);

  expect(listUvQueries(device)).toEqual(['lat=48.1&lon=11.6']);
});

it.each([
  [59, 1],
  [61, 2],
])('after %d minutes has made %d requests', async (minuteCount, expectedCount) => {
  const device = createUvDevice();
  await startServices(device);

  await jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS);

  expect(listUvQueries(device)).toHaveLength(expectedCount);
});

it('requests a new reading within the hour when the phone has moved', async () => {
  const device = createUvDevice();
  const { member } = await startServices(device);

  device.adapters.location.getPosition = () => Promise.resolve({ latitude: 47.26, longitude: 11.39 });
  await member.uv.refresh();

  expect(listUvQueries(device).at(-1)).toBe('lat=47.3&lon=11.4');
});

it('prefers the chosen city to the device position', async () => {
  const { member } = await startServices(createUvDevice());

  await chooseLisbon(member);

  expect(member.uv.store.getState().reading).toMatchObject({ latitude: 38.7, longitude: -9.1 });
});

it('never shows one location’s reading for another', async () => {
  const device = createUvDevice();
  const { member } = await startServices(device);

  device.api.isOffline = true;
  await chooseLisbon(member);

  expect(member.uv.store.getState()).toMatchObject({ reading: null, failure: 'no_response' });
});

it.each([
  ['reading', { reading: { current: 7.2, fetchedAt: '2027-06-11T12:00:00.000Z' } }],
  ['last application', { lastAppliedAt: '2027-06-11T12:00:00.000Z' }],
])('keeps the %s across an offline restart', async (_name, expectedState) => {
  const device = createUvDevice();
  const { member, session } = await startServices(device);
  await member.uv.recordApplication();
  session.stop();

  device.api.isOffline = true;
  jest.setSystemTime(new Date('2027-06-11T15:00:00Z'));
  const restarted = await startServices(device);

  expect(restarted.member.uv.store.getState()).toMatchObject(expectedState);
});

it('stops using the position when the permission is revoked', async () => {
  const device = createUvDevice();
  const { member } = await startServices(device);

  device.adapters.location.permission.status = 'blocked';
  await member.uv.refresh();

  expect(member.uv.store.getState()).toMatchObject({ reading: null, failure: 'no_permission' });
});

describe('when the position never arrives', () => {
  async function startWithoutPosition() {
    const device = createUvDevice();
    device.adapters.location.getPosition = () => new Promise(() => undefined);
    return (await startTestMember(device)).member;
  }

  it('fails after the timeout', async () => {
    const member = await startWithoutPosition();

    await jest.advanceTimersByTimeAsync(16_000);

    expect(member.uv.store.getState().failure).toBe('no_position');
  });

  it('reads a chosen city without waiting', async () => {
    const member = await startWithoutPosition();

    await chooseLisbon(member);

    expect(member.uv.store.getState().reading?.current).toBe(7.2);
  });
});

it('does not notify subscribers of a refresh that changes nothing', async () => {
  const { member } = await startServices(createUvDevice());
  const listener = jest.fn();
  member.uv.store.subscribe(listener);

  await member.uv.refresh();

  expect(listener).not.toHaveBeenCalled();
});
