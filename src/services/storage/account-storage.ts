import type { Adapters } from '../../platform/adapters';
import type { FileStore, KeyValueStore } from '../../platform/storage';
import { FORMAT_PREFIX } from './device-keys';

/** One account's keys and files. */
export interface AccountStorage {
  values: KeyValueStore;
  documents: FileStore;
  cache: FileStore;
  /** Removes everything. Later writes, from work that was still in flight, are discarded. */
  erase: () => Promise<void>;
}

export function createAccountStorage(
  adapters: Pick<Adapters, 'keyValueStore' | 'documents' | 'cache'>,
  userId: string,
): AccountStorage {
  const { keyValueStore } = adapters;
  const directory = `${FORMAT_PREFIX}/${userId}`;
  const prefix = `${directory}/`;
  let isErased = false;

  const values: KeyValueStore = {
    getKeys: async () =>
      (await keyValueStore.getKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    get: (key) => keyValueStore.get(prefix + key),
    set: async (key, value) => {
      if (!isErased) await keyValueStore.set(prefix + key, value);
    },
    remove: (keys) => keyValueStore.remove(keys.map((key) => prefix + key)),
  };

  function scopeFileStore(files: FileStore): FileStore {
    async function finishWrite(path: string, write: Promise<void>): Promise<void> {
      await write;
      if (isErased) await files.remove(prefix + path);
    }
    return {
      find: (path) => files.find(prefix + path),
      readText: (path) => files.readText(prefix + path),
      readBlob: (path) => files.readBlob(prefix + path),
      writeText: (path, text) => finishWrite(path, files.writeText(prefix + path, text)),
      copyFrom: (sourceUri, path) => finishWrite(path, files.copyFrom(sourceUri, prefix + path)),
      download: (url, path, options) => finishWrite(path, files.download(url, prefix + path, options)),
      remove: (path) => files.remove(prefix + path),
    };
  }

  return {
    values,
    documents: scopeFileStore(adapters.documents),
    cache: scopeFileStore(adapters.cache),
    erase: async () => {
      isErased = true;
      await values.remove(await values.getKeys());
      await Promise.all([adapters.documents.remove(directory), adapters.cache.remove(directory)]);
    },
  };
}
