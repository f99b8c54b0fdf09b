import {
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from '../notifications';
import { createExpoPermission } from './expo-permission';

const CHANNEL_ID = 'reminders';

export function createNativeNotifications(): Notifications {
  return {
    permission: createExpoPermission(getPermissionsAsync, async () => {
      // Android 13 and later show the permission prompt only once a channel exists.
      if (Platform.OS === 'android') {
        await setNotificationChannelAsync(CHANNEL_ID, {
          name: 'Reminders',
          importance: AndroidImportance.DEFAULT,
        });
      }
      return requestPermissionsAsync();
    }),
  };
}
