import type { MemberCore } from './member-core';

/** The share sheet shows this name. The file stays in the cache, since Android's receiver reads it after the sheet closes. */
const ARCHIVE_PATH = 'export/tonelle-export.zip';

interface ExportOptions {
  signal: AbortSignal;
  onProgress: (progress: { bytesWritten: number }) => void;
}

/** Sends the unsent changes, downloads the member's archive to a file and opens the share sheet. */
export async function shareDataExport(
  { adapters, api, storage, sync }: MemberCore,
  options: ExportOptions,
): Promise<'shared' | 'offline' | 'unauthorized'> {
  if (!(await sync.run()))
    return sync.store.getState().outcome === 'unauthorized' ? 'unauthorized' : 'offline';
  await storage.cache.download(`${adapters.apiUrl}/me/export`, ARCHIVE_PATH, {
    ...options,
    headers: await api.getAuthorizationHeader(),
  });
  const archive = await storage.cache.find(ARCHIVE_PATH);
  if (archive === null) throw new Error(`The downloaded archive is missing: ${ARCHIVE_PATH}`);
  await adapters.shareFile(archive.uri, 'application/zip');
  return 'shared';
}
