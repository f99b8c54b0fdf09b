import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { LocationSource } from '../adapters';
import { createExpoPermission } from './expo-permission';

const MAX_POSITION_AGE_MS = 30 * 60 * 1000;

export const location: LocationSource = {
  permission: createExpoPermission(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
  getPosition: async () => {
    const position =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog: false }));
    return position.coords;
  },
};
