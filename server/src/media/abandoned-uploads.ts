import { subDays } from 'date-fns/subDays';
import { inArray, lt, sql } from 'drizzle-orm';
import { ContentCache } from '../content/content-cache';
import { collectMediaKeys } from '../content/content-media-keys';
import { splitIntoBatches } from '../database/batches';
import { editorUploads, photos } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { deleteEditorUploads, deletePhotos } from './media-deletions';

const UNUSED_PHOTO_RETENTION_DAYS = 1;
/** Leaves time to save a form that names the upload. */
const UNUSED_EDITOR_UPLOAD_RETENTION_DAYS = 7;

/** Deletes partial files, photos that no done scan or check shows, and uploads that no content names. */
export async function deleteAbandonedUploads({
  database,
  mediaStore,
  clock,
}: ServerDependencies): Promise<void> {
  const now = clock.now();
  const photoCutoff = subDays(now, UNUSED_PHOTO_RETENTION_DAYS);
  await deletePhotos(database, sql`${photos.referenceCount} = 0 and ${lt(photos.uploadedAt, photoCutoff)}`);

  const usedKeys = collectMediaKeys(await new ContentCache(database).getAllContent());
  for (const keys of splitIntoBatches([...usedKeys])) {
    await database.update(editorUploads).set({ lastUsedAt: now }).where(inArray(editorUploads.key, keys));
  }
  await deleteEditorUploads(
    database,
    lt(editorUploads.lastUsedAt, subDays(now, UNUSED_EDITOR_UPLOAD_RETENTION_DAYS)),
  );

  await mediaStore.removePartialFiles(photoCutoff);
}
