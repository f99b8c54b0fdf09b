import type { DownloadOptions, FileStore } from '../../../src/platform/storage';

async function fetchBlob(url: string, { headers, signal, onProgress }: DownloadOptions = {}): Promise<Blob> {
  const response = await fetch(url, { headers, signal });
  if (!response.ok || !response.body) throw new Error(`Download failed with status ${response.status}`);
  const totalBytes = Number(response.headers.get('content-length') ?? -1);
  let bytesWritten = 0;
  const progressStream = new TransformStream<Uint8Array, Uint8Array>({
    transform: (chunk, controller) => {
      bytesWritten += chunk.length;
      onProgress?.({ bytesWritten, totalBytes });
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body.pipeThrough(progressStream), { headers: response.headers }).blob();
}

/** Keeps files in the browser's Cache Storage, so that they survive a reload. */
export function createBrowserFileStore(cacheName: string): FileStore {
  const objectUrls = new Map<string, string>();

  async function findBlob(path: string): Promise<Blob | undefined> {
    const cache = await caches.open(cacheName);
    return (await cache.match(`/${path}`))?.blob();
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    const cache = await caches.open(cacheName);
    await cache.put(`/${path}`, new Response(blob));
    objectUrls.delete(path);
  }

  return {
    find: async (path) => {
      const blob = await findBlob(path);
      if (!blob) return null;
      const uri = objectUrls.get(path) ?? URL.createObjectURL(blob);
      objectUrls.set(path, uri);
      return { uri, sizeBytes: blob.size };
    },
    readText: async (path) => (await findBlob(path))?.text() ?? null,
    readBlob: async (path) => {
      const blob = await findBlob(path);
      if (!blob) throw new Error(`File not found: ${path}`);
      return blob;
    },
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    copyFrom: async (sourceUri, path) => writeBlob(path, await fetchBlob(sourceUri)),
    download: async (url, path, options) => writeBlob(path, await fetchBlob(url, options)),
    remove: async (path) => {
      const cache = await caches.open(cacheName);
      for (const request of await cache.keys()) {
        if (`${new URL(request.url).pathname}/`.startsWith(`/${path}/`)) await cache.delete(request);
      }
    },
  };
}
