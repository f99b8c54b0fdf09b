import { isDeepStrictEqual } from 'node:util';
import {
  CONTENT_KINDS,
  contentBundleSchema,
  type ContentBundle,
  type ContentItem,
} from '@tonelle/engine/schemas/content';
import { sql } from 'drizzle-orm';
import { splitIntoBatches } from '../database/batches';
import type { Database } from '../database/database';
import { contentItems, loadedStarterItems } from '../database/schema';
import { lockContent } from './content-table';

type ItemRow = typeof loadedStarterItems.$inferSelect;

function getRowKey(row: ItemRow): string {
  return `${row.kind}/${row.id}`;
}

function indexItems(rows: ItemRow[]): Map<string, ContentItem> {
  return new Map(rows.map((row) => [getRowKey(row), row.data]));
}

/** Adds new starter items and updates untouched ones. What an editor changed or deleted stays that way. */
export async function loadStarterContent(database: Database, starterContent: ContentBundle): Promise<void> {
  const content = contentBundleSchema.parse(starterContent);
  const starterRows = CONTENT_KINDS.flatMap((kind) =>
    content[kind].map((data) => ({ kind, id: data.id, data })),
  );

  await database.transaction(async (transaction) => {
    await lockContent(transaction);
    const loadedItems = indexItems(await transaction.select().from(loadedStarterItems));
    const currentItems = indexItems(await transaction.select().from(contentItems));

    const changedRows = starterRows.filter(
      (row) => !isDeepStrictEqual(row.data, loadedItems.get(getRowKey(row))),
    );
    // A new item is absent from both maps; a deleted item is absent from `currentItems` only.
    const untouchedRows = changedRows.filter((row) =>
      isDeepStrictEqual(currentItems.get(getRowKey(row)), loadedItems.get(getRowKey(row))),
    );

    const data = sql`excluded.data`;
    for (const rows of splitIntoBatches(untouchedRows)) {
      await transaction
        .insert(contentItems)
        .values(rows)
        .onConflictDoUpdate({
          target: [contentItems.kind, contentItems.id],
          set: { data, version: sql`${contentItems.version} + 1`, updatedAt: sql`now()` },
        });
    }
    for (const rows of splitIntoBatches(changedRows)) {
      await transaction
        .insert(loadedStarterItems)
        .values(rows)
        .onConflictDoUpdate({ target: [loadedStarterItems.kind, loadedStarterItems.id], set: { data } });
    }
  });
}
