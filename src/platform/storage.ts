/** Operations complete in the order of their calls. */
export interface KeyValueStore {
  getKeys: () => Promise<readonly string[]>;
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (keys: readonly string[]) => Promise<void>;
}

export interface SecretStore {
  /** Can reject while the phone is locked. */
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

export interface DownloadOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** `totalBytes` is -1 when the response has no Content-Length. */
  onProgress?: (progress: { bytesWritten: number; totalBytes: number }) => void;
}

export interface StoredFile {
  /** Valid until the app restarts: iOS moves the app's directories on update, so persist paths, not URIs. */
  uri: string;
  sizeBytes: number;
}

/**
 * Paths are relative to the store's root. A write creates missing directories, and the file
 * appears at its path only once it is complete.
 */
export interface FileStore {
  find: (path: string) => Promise<StoredFile | null>;
  readText: (path: string) => Promise<string | null>;
  /** Returns a value that `FormData.append` accepts. Rejects when the file is missing. */
  readBlob: (path: string) => Promise<Blob>;
  writeText: (path: string, text: string) => Promise<void>;
  copyFrom: (sourceUri: string, path: string) => Promise<void>;
  /** Rejects on a status other than 2xx, on an interrupted transfer and on abort. */
  download: (url: string, path: string, options?: DownloadOptions) => Promise<void>;
  /** Removes a file or a directory tree, if it exists. */
  remove: (path: string) => Promise<void>;
}
