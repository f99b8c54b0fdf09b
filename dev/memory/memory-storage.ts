import type { DownloadOptions, FileStore, KeyValueStore, StoredFile } from '../../src/platform/storage';

export class MemoryKeyValueStore implements KeyValueStore {
  readonly entries = new Map<string, string>();

  getKeys(): Promise<string[]> {
    return Promise.resolve([...this.entries.keys()]);
  }

  get(key: string): Promise<string | null> {
    return Promise.resolve(this.entries.get(key) ?? null);
  }

  set(key: string, value: string): Promise<void> {
    this.entries.set(key, value);
    return Promise.resolve();
  }

  remove(keys: readonly string[]): Promise<void> {
    for (const key of keys) this.entries.delete(key);
    return Promise.resolve();
  }
}

/** Holds text only: a copied or downloaded file contains the address that it came from. */
export class MemoryFileStore implements FileStore {
  readonly files = new Map<string, string>();

  find(path: string): Promise<StoredFile | null> {
    const text = this.files.get(path);
    return Promise.resolve(text === undefined ? null : { uri: `file:///${path}`, sizeBytes: text.length });
  }

  readText(path: string): Promise<string | null> {
    return Promise.resolve(this.files.get(path) ?? null);
  }

  async readBlob(path: string): Promise<Blob> {
    const text = await this.readText(path);
    if (text === null) throw new Error(`File not found: ${path}`);
    return new Blob([text]);
  }

  writeText(path: string, text: string): Promise<void> {
    this.files.set(path, text);
    return Promise.resolve();
  }

  copyFrom(sourceUri: string, path: string): Promise<void> {
    return this.writeText(path, sourceUri);
  }

  download(url: string, path: string, options?: DownloadOptions): Promise<void> {
    options?.onProgress?.({ bytesWritten: url.length, totalBytes: url.length });
    return this.writeText(path, url);
  }

  remove(path: string): Promise<void> {
    for (const filePath of this.files.keys()) {
      if (`${filePath}/`.startsWith(`${path}/`)) this.files.delete(filePath);
    }
    return Promise.resolve();
  }
}
