import { MAX_SIGNED_URL_COUNT, signedUrlsResponseSchema } from '@tonelle/engine/schemas/api';
import type { ApiClient } from '../api/api-client';

/** Long enough for the images of one screen to share a request. */
const BATCH_WINDOW_MS = 20;

interface Batch {
  keys: string[];
  paths: Promise<Record<string, string>>;
}

export interface UrlSigner {
  /** Resolves with an expiring URL for streaming or downloading, or with null when offline or refused. */
  signUrl: (key: string) => Promise<string | null>;
  /** Returns whether the server's latest answer was that it has no such media. */
  isKeyRefused: (key: string) => boolean;
}

export function createUrlSigner(api: ApiClient, apiUrl: string): UrlSigner {
  const refusedKeys = new Set<string>();
  let openBatch: Batch | null = null;

  async function sendBatch(keys: string[]): Promise<Record<string, string>> {
    await new Promise((resolve) => setTimeout(resolve, BATCH_WINDOW_MS));
    if (openBatch?.keys === keys) openBatch = null;
    const result = await api.requestJson('POST', '/media/urls', signedUrlsResponseSchema, { body: { keys } });
    if (!result.ok) return {};
    for (const key of keys) {
      if (key in result.data.urls) refusedKeys.delete(key);
      else refusedKeys.add(key);
    }
    return result.data.urls;
  }

  async function signUrl(key: string): Promise<string | null> {
    if (openBatch === null || openBatch.keys.length === MAX_SIGNED_URL_COUNT) {
      const keys: string[] = [];
      openBatch = { keys, paths: sendBatch(keys) };
    }
    openBatch.keys.push(key);
    const path = (await openBatch.paths)[key];
    return path === undefined ? null : apiUrl + path;
  }

  return { signUrl, isKeyRefused: (key) => refusedKeys.has(key) };
}
