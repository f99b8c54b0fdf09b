import { MAX_SIGNED_URL_COUNT, signedUrlsResponseSchema } from '@tonelle/engine/schemas/api';
import type { ApiClient } from '../api/api-client';

/** Long enough for the images of one screen to share a request. */
const BATCH_WINDOW_MS = 20;

interface Batch {
  keys: string[];
  paths: Promise<Record<string, string>>;
}

/** Returns a function that resolves a media key to a signed URL, or to null when none can be had. */
export function createUrlSigner(api: ApiClient, apiUrl: string): (key: string) => Promise<string | null> {
  let openBatch: Batch | null = null;

  async function sendBatch(keys: string[]): Promise<Record<string, string>> {
    await new Promise((resolve) => setTimeout(resolve, BATCH_WINDOW_MS));
    if (openBatch?.keys === keys) openBatch = null;
    const result = await api.requestJson('POST', '/media/urls', signedUrlsResponseSchema, { body: { keys } });
    return result.ok ? result.data.urls : {};
  }

  return async (key) => {
    if (openBatch === null || openBatch.keys.length === MAX_SIGNED_URL_COUNT) {
      const keys: string[] = [];
      openBatch = { keys, paths: sendBatch(keys) };
    }
    openBatch.keys.push(key);
    const path = (await openBatch.paths)[key];
    return path === undefined ? null : apiUrl + path;
  };
}
