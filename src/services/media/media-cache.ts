import type { FileStore } from '../../platform/storage';
import type { UrlSigner } from './url-signer';

function getPath(key: string): string {
  return `media/${key}`;
}

/** Images on this phone, stored by media key because signed URLs expire. */
export class MediaCache {
  private readonly lastUris = new Map<string, string>();
  private readonly activeLoads = new Map<string, Promise<string | null>>();

  constructor(
    private readonly cache: FileStore,
    readonly signer: UrlSigner,
  ) {}

  /** Returns the URI from an earlier `loadUri`, so that a remounted image draws on its first frame. */
  peekUri(key: string): string | null {
    return this.lastUris.get(key) ?? null;
  }

  /** Resolves with a local URI, downloading the file if needed, or with null when that fails. */
  loadUri(key: string): Promise<string | null> {
    const load =
      this.activeLoads.get(key) ??
      this.findOrDownload(key)
        .catch(() => null)
        .finally(() => this.activeLoads.delete(key));
    this.activeLoads.set(key, load);
    return load;
  }

  /** Stores a photo that this phone uploaded, so that it is never downloaded. */
  add(key: string, sourceUri: string): Promise<void> {
    return this.cache.copyFrom(sourceUri, getPath(key));
  }

  /** Does nothing when the image is not on this phone. */
  async copyToStore(key: string, otherCache: FileStore): Promise<void> {
    const file = await this.cache.find(getPath(key));
    if (file) await otherCache.copyFrom(file.uri, getPath(key));
  }

  remove(key: string): Promise<void> {
    this.lastUris.delete(key);
    return this.cache.remove(getPath(key));
  }

  private async findOrDownload(key: string): Promise<string | null> {
    const path = getPath(key);
    let file = await this.cache.find(path);
    if (file === null) {
      this.lastUris.delete(key);
      const url = await this.signer.signUrl(key);
      if (url === null) return null;
      await this.cache.download(url, path);
      file = await this.cache.find(path);
    }
    if (file !== null) this.lastUris.set(key, file.uri);
    return file?.uri ?? null;
  }
}
