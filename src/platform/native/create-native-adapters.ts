import { File, Paths } from 'expo-file-system';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import type { Adapters } from '../adapters';
import { readCityList } from './bundled-assets';
import { loadFaceDetector } from './face-detector';
import { createNativeFileStore } from './file-store';
import { createNativeNotifications } from './notifications';
import { openPhoto, pickFromGallery, renderJpeg } from './photo-editing';
import { portableAdapters } from './portable-adapters';
import { createNativeSocialSignIn } from './social-sign-in';

const UNIFORM_TYPE_IDENTIFIERS = { 'image/png': 'public.png', 'application/zip': 'public.zip-archive' };

export function createNativeAdapters(): Adapters {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

  return {
    ...portableAdapters,
    apiUrl: apiUrl.replace(/\/+$/, ''),
    secretStore: { get: getItemAsync, set: setItemAsync, remove: deleteItemAsync },
    documents: createNativeFileStore(Paths.document),
    cache: createNativeFileStore(Paths.cache),
    photoTools: {
      pickFromGallery,
      openPhoto,
      renderJpeg,
      readBytes: (uri) => new File(uri).bytes(),
      deleteTemporaryFile: (uri) => {
        const file = new File(uri);
        if (file.exists) file.delete();
      },
    },
    loadFaceDetector,
    readCityList,
    notifications: createNativeNotifications(),
    socialSignIn: createNativeSocialSignIn(),
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),
    openSystemSettings: () => Linking.openSettings(),
  };
}
