import type { ReminderTrigger } from '@tonelle/engine/reminders/plan-reminders';
import { cancelAllScheduledNotificationsAsync, scheduleNotificationAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { createNativeNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual<object>('expo-notifications/build/Notifications.types'),
  ...jest.requireActual<object>('expo-notifications/build/NotificationChannelManager.types'),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

function createReminder(trigger: ReminderTrigger) {
  return { id: 'tip', title: 'Title', body: 'Body', path: '/uv', trigger };
}

beforeEach(() => jest.clearAllMocks());

describe('replaceScheduled', () => {
  it.each<[ReminderTrigger, object]>([
    [
      { type: 'daily', time: '08:05' },
      { type: 'daily', hour: 8, minute: 5 },
    ],
    [
      { type: 'weekly', weekday: 0, time: '18:00' },
      { type: 'weekly', weekday: 1, hour: 18, minute: 0 },
    ],
    [
      { type: 'instant', timeMs: 1_800_000_000_000 },
      { type: 'date', date: 1_800_000_000_000 },
    ],
    [
      { type: 'date', date: '2027-07-23', time: '10:00' },
      Platform.OS === 'ios'
        ? { type: 'calendar', year: 2027, month: 7, day: 23, hour: 10, minute: 0 }
        : { type: 'date', date: new Date(2027, 6, 23, 10) },
    ],
  ])('schedules %j with the system’s trigger', async (trigger, expectedTrigger) => {
    await createNativeNotifications().replaceScheduled([createReminder(trigger)]);

    expect(scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({ identifier: 'tip', trigger: { ...expectedTrigger, channelId: 'reminders' } }),
    );
  });

  it('cancels after an overlapping earlier call has finished scheduling', async () => {
    const notifications = createNativeNotifications();

    await Promise.all([
      notifications.replaceScheduled([createReminder({ type: 'daily', time: '08:00' })]),
      notifications.replaceScheduled([]),
    ]);

    const [scheduleOrder = Infinity] = jest.mocked(scheduleNotificationAsync).mock.invocationCallOrder;
    expect(jest.mocked(cancelAllScheduledNotificationsAsync).mock.invocationCallOrder.at(-1)).toBeGreaterThan(
      scheduleOrder,
    );
  });
});
