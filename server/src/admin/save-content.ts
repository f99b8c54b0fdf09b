import { isDeepStrictEqual } from 'node:util';
import type { BulkResult, BulkUpdate, ContentRecord } from '@tonelle/engine/admin/api';
import { CONTENT_SCHEMAS, listMediaKeys } from '@tonelle/engine/admin/content-items';
import type { ContentItem, ContentKind } from '@tonelle/engine/schemas/content';
import { isPhotoKey } from '@tonelle/engine/schemas/primitives';
import { ApiError } from '../http/api-error';
import { mapInBatches } from '../map-in-batches';
import type { MediaStore } from '../media/media-store';
import { readItems, readRecord, readRecords, writeItems, type ContentEdit } from './content-store';

async function assertMediaExists(mediaStore: MediaStore, keys: string[]): Promise<void> {
  for (const key of keys) {
    if (isPhotoKey(key) || (await mediaStore.findFile(key)) === null) {
      throw new ApiError(422, 'media_missing', `The media key ${key} names no uploaded or starter file`);
    }
  }
}

interface SaveRequest {
  kind: ContentKind;
  item: ContentItem;
  /** The version that the editor loaded; null creates the item. */
  baseVersion: number | null;
}

/** Creates or replaces one item. A save that changes nothing succeeds, so a lost response can be retried. */
export async function saveItem(
  edit: ContentEdit,
  mediaStore: MediaStore,
  { kind, item, baseVersion }: SaveRequest,
): Promise<ContentRecord> {
  const [current] = await readRecords(edit.transaction, kind, [item.id]);
  if (current !== undefined && isDeepStrictEqual(current.item, item)) return current;

  if (current === undefined && baseVersion !== null) {
    throw new ApiError(409, 'content_deleted', `The item was deleted after baseVersion ${baseVersion}`);
  }
  if (current !== undefined && current.version !== baseVersion) {
    const message = `baseVersion is ${String(baseVersion)} but the stored version is ${current.version}`;
    throw new ApiError(409, 'version_conflict', message);
  }

  const currentKeys = current === undefined ? [] : listMediaKeys(kind, current.item);
  const addedKeys = listMediaKeys(kind, item).filter((key) => !currentKeys.includes(key));
  await assertMediaExists(mediaStore, addedKeys);

  await writeItems(edit, kind, [item]);
  return readRecord(edit.transaction, kind, item.id);
}

/** Applies `changes` to each selected item that stays valid with them, and reports the others. */
export async function updateItems(
  edit: ContentEdit,
  kind: ContentKind,
  { ids, changes }: BulkUpdate,
): Promise<BulkResult> {
  const updates = await mapInBatches(await readItems(edit.transaction, kind, ids), (item) => {
    const result = CONTENT_SCHEMAS[kind].safeParse({ ...item, ...changes });
    return { result, isChanged: !isDeepStrictEqual(result.data, item) };
  });
  const changedItems: ContentItem[] = [];
  const refusalCounts = new Map<string, number>();
  for (const { result, isChanged } of updates) {
    if (!result.success) {
      const reason = result.error.issues.map((issue) => issue.message).join('. ');
      refusalCounts.set(reason, (refusalCounts.get(reason) ?? 0) + 1);
    } else if (isChanged) {
      changedItems.push(result.data);
    }
  }
  await writeItems(edit, kind, changedItems);
  const refusals = [...refusalCounts].map(([reason, count]) => ({ reason, count }));
  return { changedCount: changedItems.length, refusals };
}
