import type { ModelRunner } from '@tonelle/engine/capture/model-runner';
import type { SocialProvider, SocialRequest } from '@tonelle/engine/schemas/api';
import type { Notifications } from './notifications';
import type { Permission } from './permission';
import type { PhotoTools } from './photo-tools';
import type { FileStore, KeyValueStore, SecretStore } from './storage';

export type Unsubscribe = () => void;

export interface LocationSource {
  permission: Permission;
  /** Rejects when the device has no position, for example with location services off. */
  getPosition: () => Promise<{ latitude: number; longitude: number }>;
}

export interface SocialSignIn {
  /** The providers that this build is configured for. */
  providers: readonly SocialProvider[];
  /** Resolves with null when the member cancels. */
  requestIdentity: (provider: SocialProvider) => Promise<SocialRequest | null>;
}

/** Everything that the app needs from the device. The entry point supplies the implementation. */
export interface Adapters {
  /** The API's address, without a trailing slash. */
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  /** Returns the device clock in milliseconds since the epoch. */
  getTime: () => number;
  createUuid: () => string;
  keyValueStore: KeyValueStore;
  secretStore: SecretStore;
  /** Files that the system keeps. */
  documents: FileStore;
  /** Files that the system may delete when storage is low. */
  cache: FileStore;
  subscribeToConnectivity: (listener: () => void) => Unsubscribe;
  subscribeToForeground: (listener: () => void) => Unsubscribe;
  cameraPermission: Permission;
  photoTools: PhotoTools;
  loadFaceDetector: () => Promise<ModelRunner>;
  location: LocationSource;
  /** Returns the text of the bundled `cities.tsv`, which is an asset so that it stays out of the bytecode. */
  readCityList: () => Promise<string>;
  notifications: Notifications;
  socialSignIn: SocialSignIn;
  shareFile: (uri: string, mimeType: 'image/png' | 'application/zip') => Promise<void>;
  openLink: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}
