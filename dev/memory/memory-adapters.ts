import type { Adapters } from '../../src/platform/adapters';
import { Emitter } from '../../src/services/emitter';
import { MemoryNotifications } from './memory-notifications';
import { MemoryPermission } from './memory-permission';
import { MemoryFileStore, MemoryKeyValueStore } from './memory-storage';

const MUNICH_POSITION = { latitude: 48.137, longitude: 11.575 };
const CITY_LIST = 'Munich\tBavaria\tGermany\t48.1\t11.6\t524\tEurope/Berlin\tde\tmunchen\n';

/** A phone in memory, for tests and benchmarks. Passing the same adapters to a new app simulates a restart. */
export interface MemoryAdapters extends Adapters {
  keyValueStore: MemoryKeyValueStore;
  documents: MemoryFileStore;
  cache: MemoryFileStore;
  cameraPermission: MemoryPermission;
  location: Adapters['location'] & { permission: MemoryPermission };
  notifications: MemoryNotifications;
  connectivityChanges: Emitter;
  foregroundEntries: Emitter;
  openedLinks: string[];
  sharedUris: string[];
}

function createUnsupportedOperation(name: string): () => Promise<never> {
  return () => Promise.reject(new Error(`${name} has no in-memory implementation; replace it in the test`));
}

function createRecorder(values: string[]): (value: string) => Promise<void> {
  return (value) => {
    values.push(value);
    return Promise.resolve();
  };
}

export function createMemoryAdapters(api: Pick<Adapters, 'apiUrl' | 'fetch'>): MemoryAdapters {
  const secrets = new MemoryKeyValueStore();
  const connectivityChanges = new Emitter();
  const foregroundEntries = new Emitter();
  const openedLinks: string[] = [];
  const sharedUris: string[] = [];

  return {
    apiUrl: api.apiUrl,
    fetch: (url, init) => api.fetch(url, init),
    getTime: () => Date.now(),
    createUuid: () => crypto.randomUUID(),
    keyValueStore: new MemoryKeyValueStore(),
    secretStore: {
      get: (key) => secrets.get(key),
      set: (key, value) => secrets.set(key, value),
      remove: (key) => secrets.remove([key]),
    },
    documents: new MemoryFileStore(),
    cache: new MemoryFileStore(),
    subscribeToConnectivity: (listener) => connectivityChanges.subscribe(listener),
    subscribeToForeground: (listener) => foregroundEntries.subscribe(listener),
    cameraPermission: new MemoryPermission(),
    photoTools: {
      pickFromGallery: createUnsupportedOperation('pickFromGallery'),
      openPhoto: createUnsupportedOperation('openPhoto'),
      renderJpeg: createUnsupportedOperation('renderJpeg'),
      readBytes: createUnsupportedOperation('readBytes'),
      deleteTemporaryFile: () => undefined,
    },
    loadFaceDetector: createUnsupportedOperation('loadFaceDetector'),
    location: { permission: new MemoryPermission(), getPosition: () => Promise.resolve(MUNICH_POSITION) },
    readCityList: () => Promise.resolve(CITY_LIST),
    notifications: new MemoryNotifications(),
    socialSignIn: { providers: [], requestIdentity: createUnsupportedOperation('requestIdentity') },
    shareFile: createRecorder(sharedUris),
    openLink: createRecorder(openedLinks),
    openSystemSettings: () => createRecorder(openedLinks)('app-settings:'),
    connectivityChanges,
    foregroundEntries,
    openedLinks,
    sharedUris,
  };
}
