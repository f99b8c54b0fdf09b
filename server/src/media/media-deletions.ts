import { gt, inArray, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { iteratePages } from '../database/pages';
import { editorUploads, mediaDeletions, photos } from '../database/schema';
import type { ServerDependencies } from '../dependencies';

/** One statement deletes the rows and queues their files, so no file is ever without a row. */
async function deleteMediaRows(
  database: Queryable,
  table: typeof photos | typeof editorUploads,
  condition: SQL,
): Promise<void> {
  await database.execute(sql`
    with deleted as (delete from ${table} where ${condition} returning key)
    insert into ${mediaDeletions} (key) select key from deleted on conflict do nothing
  `);
}

export function deletePhotos(database: Queryable, condition: SQL): Promise<void> {
  return deleteMediaRows(database, photos, condition);
}

export function deleteEditorUploads(database: Queryable, condition: SQL): Promise<void> {
  return deleteMediaRows(database, editorUploads, condition);
}

/** Removes the queued files. A file that cannot be removed stays queued, and does not block the others. */
export async function purgeDeletedMedia(
  { database, mediaStore, logger }: ServerDependencies,
  stopSignal?: AbortSignal,
): Promise<void> {
  const pages = iteratePages((lastKey, pageSize) =>
    database
      .select()
      .from(mediaDeletions)
      .where(gt(mediaDeletions.key, lastKey))
      .orderBy(mediaDeletions.key)
      .limit(pageSize),
  );
  for await (const page of pages) {
    if (stopSignal?.aborted) return;
    const removedKeys: string[] = [];
    for (const { key } of page) {
      try {
        await mediaStore.removeFile(key);
        removedKeys.push(key);
      } catch (error) {
        logger.error({ err: error }, 'Failed to remove a deleted media file');
      }
    }
    await database.delete(mediaDeletions).where(inArray(mediaDeletions.key, removedKeys));
  }
}
