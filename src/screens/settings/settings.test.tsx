import { SINGLETON_ID } from '@tonelle/engine/schemas/collections';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createErrorResponse } from '../../../dev/memory/memory-api';
import { advanceTime, pressControl, renderApp } from '../../testing/render-app';
import { createTestDevice } from '../../testing/test-device';
import { TEST_ANTI_AGING_STEP, TEST_STEP, TEST_STEP_ID } from '../../testing/test-records';

describe('Settings', () => {
  it.each([
    ['/settings', 'radio', '8', 'profile', SINGLETON_ID, { rescanWeeks: 8 }],
    ['/settings', 'radio', 'Imperial', 'preferences', SINGLETON_ID, { units: 'imperial' }],
    ['/settings', 'radio', '24-hour', 'preferences', SINGLETON_ID, { timeFormat: '24h' }],
    ['/settings/about-you', 'radio', 'Advanced', 'profile', SINGLETON_ID, { skillLevel: 'advanced' }],
    ['/settings/reminders', 'switch', 'Evening routine', 'reminders', 'routine_pm', { enabled: false }],
  ] as const)('on %s syncs the %s "%s"', async (path, role, name, collection, id, expectedData) => {
    const device = createTestDevice();
    await renderApp(device, path);

    await pressControl(role, name);

    expect(device.api.findRecord(collection, id)).toMatchObject(expectedData);
  });

  it('offers a teenager no fine-lines goal', async () => {
    await renderApp(createTestDevice(), '/settings/about-you');

    await pressControl('radio', '13–17');

    expect(screen.queryByRole('checkbox', { name: 'Fine lines' })).toBeNull();
  });

  it('says that an export needs a sign-in when the session has expired', async () => {
    const device = createTestDevice();
    await renderApp(device, '/settings');
    device.api.setHandler('GET /sync/pull', () => createErrorResponse(401, 'unauthorized'));

    await pressControl('button', 'Export my data');

    expect(screen.getByText('Sign in again to export your data.')).toBeOnTheScreen();
  });

  it('says that an export needs a connection', async () => {
    const device = createTestDevice();
    await renderApp(device, '/settings');
    device.api.isOffline = true;

    await pressControl('button', 'Export my data');

    expect(screen.getByText(/Your export needs a connection/)).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  async function signOutWithOneEdit(isOffline: boolean) {
    const device = createTestDevice();
    await renderApp(device, '/settings');
    device.api.isOffline = true;
    await pressControl('radio', 'Imperial');
    await pressControl('button', 'Sign out');
    device.api.isOffline = isOffline;
    await pressControl('button', 'Sign out');
    return device;
  }

  it('sends the queue first', async () => {
    const { api } = await signOutWithOneEdit(false);

    expect(api.findRecord('preferences', SINGLETON_ID)).toMatchObject({ units: 'imperial' });
  });

  it('sends the deletion of a step whose undo window is still open', async () => {
    const device = createTestDevice();
    device.api.putRecord('routineSteps', TEST_STEP_ID, TEST_STEP);
    await renderApp(device, `/routine/${TEST_STEP_ID}`);
    await pressControl('button', 'Delete step');
    act(() => router.push('/settings'));

    await pressControl('button', 'Sign out');
    await pressControl('button', 'Sign out');

    expect(device.api.findRecord('routineSteps', TEST_STEP_ID)).toBeNull();
  });

  it('warns that nothing can be checked while the session has expired', async () => {
    const device = createTestDevice();
    await renderApp(device, '/settings');
    device.api.setHandler('GET /sync/pull', () => createErrorResponse(401, 'unauthorized'));
    act(() => device.adapters.foregroundEntries.emit());
    await advanceTime(0);

    await pressControl('button', 'Sign out');

    expect(screen.getByText('You may lose changes')).toBeOnTheScreen();
  });

  it('asks with the count of changes that it could not send', async () => {
    await signOutWithOneEdit(true);

    expect(screen.getByText('1 unsent change')).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  it('stays signed in when the server cannot be reached', async () => {
    const device = createTestDevice();
    const app = await renderApp(device, '/settings/delete-account');
    device.api.isOffline = true;

    await pressControl('button', 'Delete my account');
    await pressControl('button', 'Delete for good');

    expect(app.getPathname()).toBe('/settings/delete-account');
  });
});

describe('a due reminder', () => {
  async function openTodayAfterMorningReminder(permissionStatus: 'granted' | 'blocked') {
    jest.setSystemTime(new Date('2027-06-11T08:30:00'));
    const device = createTestDevice({ scan: {} });
    device.api.putRecord('routineSteps', TEST_STEP_ID, TEST_STEP);
    device.adapters.notifications.permission.status = permissionStatus;
    return { ...device, app: await renderApp(device) };
  }

  it('shows as a banner when notifications are denied', async () => {
    await openTodayAfterMorningReminder('blocked');

    expect(screen.getByText('Your morning routine')).toBeOnTheScreen();
  });

  it('shows no banner when notifications are granted', async () => {
    await openTodayAfterMorningReminder('granted');

    expect(screen.queryByText('Your morning routine')).toBeNull();
  });

  it('is hidden once a teenager has completed every visible step', async () => {
    jest.setSystemTime(new Date('2027-06-11T08:30:00'));
    const device = createTestDevice({ scan: {}, profile: { ageBand: '13-17' } });
    device.api.putRecord('routineSteps', TEST_STEP_ID, TEST_ANTI_AGING_STEP);
    device.adapters.notifications.permission.status = 'blocked';
    await renderApp(device);
    await screen.findByText('Your morning routine');

    for (const title of ['Cleanse', 'Moisturize', 'Protect']) await pressControl('checkbox', title);

    expect(screen.queryByText('Your morning routine')).toBeNull();
  });

  it('can be dismissed', async () => {
    await openTodayAfterMorningReminder('blocked');

    await pressControl('button', 'Dismiss');

    expect(screen.queryByText('Your morning routine')).toBeNull();
  });

  it('opens its screen when its notification is tapped', async () => {
    const { adapters, app } = await openTodayAfterMorningReminder('granted');

    act(() => adapters.notifications.emitTap('/uv'));
    await advanceTime(0);

    expect(app.getPathname()).toBe('/uv');
  });
});
