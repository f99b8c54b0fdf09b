import AsyncStorage from '@react-native-async-storage/async-storage';
import { Camera } from 'expo-camera';
import { randomUUID } from 'expo-crypto';
import { openBrowserAsync } from 'expo-web-browser';
import { AppState } from 'react-native';
import type { Adapters } from '../adapters';
import { subscribeToConnectivity } from './connectivity';
import { createExpoPermission } from './expo-permission';
import { location } from './location';

/** The adapters whose libraries need no platform-specific setup. */
export const portableAdapters = {
  fetch: (url, init) => fetch(url, init),
  getTime: () => Date.now(),
  createUuid: randomUUID,
  keyValueStore: {
    getKeys: () => AsyncStorage.getAllKeys(),
    get: (key) => AsyncStorage.getItem(key),
    set: (key, value) => AsyncStorage.setItem(key, value),
    remove: async (keys) => {
      // Android rejects an empty key list.
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  },
  subscribeToConnectivity,
  subscribeToForeground: (listener) => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') listener();
    });
    return () => subscription.remove();
  },
  cameraPermission: createExpoPermission(
    Camera.getCameraPermissionsAsync,
    Camera.requestCameraPermissionsAsync,
  ),
  location,
  openLink: async (url) => {
    await openBrowserAsync(url);
  },
} satisfies Partial<Adapters>;
