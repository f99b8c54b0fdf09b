import { contentBundleSchema, type ContentBundle } from '@tonelle/engine/schemas/content';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { FileStore } from '../platform/storage';
import type { ApiClient } from './api/api-client';
import { createSerialTask } from './serial-task';
import { parseStoredJson } from './storage/parse-stored-json';

/** A file, because a large catalog exceeds Android's limit on one AsyncStorage entry. */
const FILE_PATH = 'content.json';
const DOWNLOAD_TIMEOUT_MS = 60_000;

const cachedContentSchema = z.object({ etag: z.string().nullable(), bundle: contentBundleSchema });
type CachedContent = z.infer<typeof cachedContentSchema>;

interface ContentState {
  bundle: ContentBundle | null;
  /** True once the cache file has been read, whether or not it exists. */
  isCacheRead: boolean;
  hasRefreshFailed: boolean;
}

async function readContentResponse(response: Response): Promise<CachedContent | null> {
  if (response.status === 304) return null;
  return { etag: response.headers.get('etag'), bundle: contentBundleSchema.parse(await response.json()) };
}

/** The published content, cached for offline use and revalidated by ETag. */
export class ContentCache {
  readonly store = createStore<ContentState>(() => ({
    bundle: null,
    isCacheRead: false,
    hasRefreshFailed: false,
  }));
  /** Revalidates the cache. Never rejects. */
  readonly refresh = createSerialTask(() => this.revalidate());
  private readonly cacheRead: Promise<void>;
  private etag: string | null = null;

  constructor(
    private readonly api: ApiClient,
    private readonly documents: FileStore,
  ) {
    this.cacheRead = this.readCache();
  }

  private async readCache(): Promise<void> {
    const text = await this.documents.readText(FILE_PATH).catch(() => null);
    const cached = text === null ? null : parseStoredJson(text, cachedContentSchema);
    this.etag = cached?.etag ?? null;
    this.store.setState({ bundle: cached?.bundle ?? null, isCacheRead: true });
  }

  private async revalidate(): Promise<void> {
    await this.cacheRead;
    const result = await this.api.request('GET', '/content', readContentResponse, {
      headers: this.etag === null ? {} : { 'if-none-match': this.etag },
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
    });
    this.store.setState({ hasRefreshFailed: !result.ok });
    if (!result.ok || result.data === null) return;

    const { etag, bundle } = result.data;
    // After a failed write the ETag stays unset, so the next refresh downloads and writes again.
    this.etag = await this.documents.writeText(FILE_PATH, JSON.stringify(result.data)).then(
      () => etag,
      () => null,
    );
    this.store.setState({ bundle });
  }
}
