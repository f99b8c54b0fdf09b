import { randomUUID } from 'node:crypto';
import { editorUploads } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import type { MediaSource } from './media-store';

/** Stores an editor's image or video and returns its key. A job removes it once no content names it. */
export async function storeEditorUpload(
  { database, mediaStore, clock }: ServerDependencies,
  extension: 'webp' | 'mp4',
  source: MediaSource,
): Promise<string> {
  const key = `uploads/${randomUUID()}.${extension}`;
  await database.insert(editorUploads).values({ key, lastUsedAt: clock.now() });
  await mediaStore.writeFile(key, source);
  return key;
}
