import cityListAssetId from '@tonelle/engine/data/cities.tsv';
import { SOCIAL_PROVIDERS, socialRequestSchema } from '@tonelle/engine/schemas/api';
import { Asset } from 'expo-asset';
import type { Adapters, SocialSignIn } from '../../../src/platform/adapters';
import { openPhoto, pickFromGallery, renderJpeg } from '../../../src/platform/native/photo-editing';
import { portableAdapters } from '../../../src/platform/native/portable-adapters';
import { API_URL_KEY, getSecretKey } from '../preview-settings';
import { loadBrowserFaceDetector } from './face-detector';
import { createBrowserFileStore } from './file-store';
import { createBrowserNotifications } from './notifications';
import { createBlockablePermission } from './stored-permission';

/** Gets identity tokens from the dev server's local issuer. */
function createLocalSocialSignIn(apiUrl: string): SocialSignIn {
  return {
    providers: SOCIAL_PROVIDERS,
    requestIdentity: async (provider) => {
      const nonce = crypto.randomUUID();
      const response = await fetch(`${apiUrl}/dev/identity-token`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ provider, nonce }),
      });
      const { identityToken } = socialRequestSchema
        .pick({ identityToken: true })
        .parse(await response.json());
      return { provider, nonce, identityToken };
    },
  };
}

/** Stands in for the share sheet. */
function downloadFile(uri: string, mimeType: string): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = mimeType === 'image/png' ? 'tonelle.png' : 'tonelle.zip';
  link.click();
  return Promise.resolve();
}

export function createBrowserAdapters(): Adapters {
  const apiUrl = localStorage.getItem(API_URL_KEY) ?? process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set; start the preview with npm run dev');
  const { keyValueStore, cameraPermission, location } = portableAdapters;

  return {
    ...portableAdapters,
    apiUrl,
    secretStore: {
      get: (key) => keyValueStore.get(getSecretKey(key)),
      set: (key, value) => keyValueStore.set(getSecretKey(key), value),
      remove: (key) => keyValueStore.remove([getSecretKey(key)]),
    },
    documents: createBrowserFileStore('documents'),
    cache: createBrowserFileStore('cache'),
    photoTools: {
      pickFromGallery,
      openPhoto,
      renderJpeg,
      readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
      deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
    },
    loadFaceDetector: loadBrowserFaceDetector,
    readCityList: async () => (await fetch(Asset.fromModule(cityListAssetId).uri)).text(),
    cameraPermission: createBlockablePermission('camera', cameraPermission),
    location: { ...location, permission: createBlockablePermission('location', location.permission) },
    notifications: createBrowserNotifications(),
    socialSignIn: createLocalSocialSignIn(apiUrl),
    shareFile: downloadFile,
    openSystemSettings: () => {
      alert("Change this permission in the browser's site settings.");
      return Promise.resolve();
    },
  };
}
