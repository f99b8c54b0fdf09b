import { SINGLETON_ID } from '@tonelle/engine/schemas/collections';
import { createTestDevice, startTestMember, TEST_PROFILE } from '../../testing/test-device';
import { TEST_ANTI_AGING_STEP, TEST_STEP, TEST_STEP_ID } from '../../testing/test-records';
import { setTimeZone } from '../../testing/time-zone';

async function startDevice(permissionStatus: 'granted' | 'blocked' = 'granted') {
  const device = createTestDevice();
  device.adapters.notifications.permission.status = permissionStatus;
  const started = await startTestMember(device);
  await started.member.records.save('routineSteps', TEST_STEP_ID, TEST_STEP);
  await jest.advanceTimersByTimeAsync(0);
  return { ...device, ...started, notifications: device.adapters.notifications };
}

async function enterForeground({ adapters }: ReturnType<typeof createTestDevice>) {
  adapters.foregroundEntries.emit();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => setTimeZone('Europe/Berlin'));
afterEach(() => jest.clearAllTimers());

describe('ReminderScheduler', () => {
  it('replaces a reminder whose time changed, without a duplicate', async () => {
    const { member, notifications } = await startDevice();

    await member.records.save('reminders', 'routine_am', { type: 'routine', time: '06:45', enabled: true });
    await jest.advanceTimersByTimeAsync(0);

    expect(notifications.scheduled).toMatchObject([
      { id: 'routine_am', trigger: { type: 'daily', time: '06:45' } },
    ]);
  });

  it('cancels the reminder of a period whose only step is hidden by the age band', async () => {
    const { member, notifications } = await startDevice();
    await member.records.save('routineSteps', TEST_STEP_ID, TEST_ANTI_AGING_STEP);

    await member.records.save('profile', SINGLETON_ID, { ...TEST_PROFILE, ageBand: '13-17' });
    await jest.advanceTimersByTimeAsync(0);

    expect(notifications.scheduled).toEqual([]);
  });

  it('does not reschedule when nothing changed', async () => {
    const device = await startDevice();
    const replaceScheduled = jest.spyOn(device.notifications, 'replaceScheduled');

    await enterForeground(device);

    expect(replaceScheduled).not.toHaveBeenCalled();
  });

  it('schedules again after travel to another time zone', async () => {
    const device = await startDevice();
    const replaceScheduled = jest.spyOn(device.notifications, 'replaceScheduled');

    setTimeZone('America/Los_Angeles');
    await enterForeground(device);

    expect(replaceScheduled).toHaveBeenCalledTimes(1);
  });

  it('schedules once the permission is granted in system settings', async () => {
    const device = await startDevice('blocked');

    device.notifications.permission.status = 'granted';
    await enterForeground(device);

    expect(device.notifications.scheduled).toHaveLength(1);
  });

  it('cancels every reminder on sign-out', async () => {
    const { session, notifications } = await startDevice();

    await session.signOut();

    expect(notifications.scheduled).toEqual([]);
  });

  it('keeps the reminders when the app closes', async () => {
    const { session, notifications } = await startDevice();

    session.stop();

    expect(notifications.scheduled).toHaveLength(1);
  });
});
