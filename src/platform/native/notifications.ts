import { combineDateAndTime, parseClockTime } from '@tonelle/engine/dates/clock-time';
import type { PlannedReminder, ReminderTrigger } from '@tonelle/engine/reminders/plan-reminders';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes as TriggerType,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
  type SchedulableNotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from '../notifications';
import { createExpoPermission } from './expo-permission';

const CHANNEL_ID = 'reminders';
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

/** Android 13 and later show the permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, { name: 'Reminders', importance: AndroidImportance.DEFAULT });
}

function toSystemTrigger(trigger: ReminderTrigger): SchedulableNotificationTriggerInput {
  switch (trigger.type) {
    case 'daily':
      return { type: TriggerType.DAILY, ...parseClockTime(trigger.time) };
    case 'weekly':
      // expo-notifications counts weekdays from 1 for Sunday.
      return { type: TriggerType.WEEKLY, weekday: trigger.weekday + 1, ...parseClockTime(trigger.time) };
    case 'instant':
      return { type: TriggerType.DATE, date: trigger.timeMs };
    case 'date': {
      const time = combineDateAndTime(trigger.date, trigger.time);
      // Android has no calendar trigger; the scheduler repeats this call when the time zone changes.
      if (Platform.OS === 'android') return { type: TriggerType.DATE, date: time };
      return {
        type: TriggerType.CALENDAR,
        year: time.getFullYear(),
        month: time.getMonth() + 1,
        day: time.getDate(),
        ...parseClockTime(trigger.time),
      };
    }
  }
}

async function scheduleReminders(reminders: readonly PlannedReminder[]): Promise<void> {
  await createChannel();
  await cancelAllScheduledNotificationsAsync();
  for (const { id, title, body, path, trigger } of reminders) {
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { path } },
      trigger: { ...toSystemTrigger(trigger), channelId: CHANNEL_ID },
    });
  }
}

function subscribeToTaps(listener: (path: string) => void): () => void {
  function handleResponse(response: NotificationResponse | null): void {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string') return;
    clearLastNotificationResponse();
    listener(path);
  }
  handleResponse(getLastNotificationResponse());
  const subscription = addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNativeNotifications(): Notifications {
  setNotificationHandler({ handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR) });
  let lastReplacement = Promise.resolve();

  return {
    permission: createExpoPermission(getPermissionsAsync, async () => {
      await createChannel();
      return requestPermissionsAsync();
    }),
    replaceScheduled: (reminders) => {
      const startReplacement = (): Promise<void> => scheduleReminders(reminders);
      lastReplacement = lastReplacement.then(startReplacement, startReplacement);
      return lastReplacement;
    },
    subscribeToTaps,
  };
}
