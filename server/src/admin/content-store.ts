import type { ContentRecord } from '@tonelle/engine/admin/api';
import { CONTENT_SCHEMAS } from '@tonelle/engine/admin/content-items';
import type { ContentItem, ContentKind } from '@tonelle/engine/schemas/content';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { lockContent } from '../content/content-table';
import { splitIntoBatches } from '../database/batches';
import type { Queryable } from '../database/database';
import { contentItems, users } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { mapInBatches } from '../map-in-batches';

/** One editor's transaction, during which nobody else changes content. */
export interface ContentEdit {
  transaction: Queryable;
  updatedBy: string;
  updatedAt: Date;
}

export function runContentEdit<Result>(
  { database, clock }: ServerDependencies,
  editorId: string,
  operation: (edit: ContentEdit) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    await lockContent(transaction);
    return operation({ transaction, updatedBy: editorId, updatedAt: clock.now() });
  });
}

function matchItems(kind: ContentKind, ids?: string[]): SQL | undefined {
  return and(eq(contentItems.kind, kind), ids && sql`${contentItems.id} = any(${sql.param(ids)})`);
}

/** Returns the records of `kind` in creation order; all of them when `ids` is omitted. */
export async function readRecords<Kind extends ContentKind>(
  database: Queryable,
  kind: Kind,
  ids?: string[],
): Promise<ContentRecord<Kind>[]> {
  const { data, version, updatedAt } = contentItems;
  const rows = await database
    .select({ data, version, updatedAt, updatedBy: users.email })
    .from(contentItems)
    .leftJoin(users, eq(users.id, contentItems.updatedBy))
    .where(matchItems(kind, ids))
    .orderBy(contentItems.sequenceNumber);
  return mapInBatches(rows, (row) => ({
    item: CONTENT_SCHEMAS[kind].parse(row.data),
    version: row.version,
    updatedAt: row.updatedAt.toISOString(),
    updatedBy: row.updatedBy,
  }));
}

export async function readRecord(database: Queryable, kind: ContentKind, id: string): Promise<ContentRecord> {
  const [record] = await readRecords(database, kind, [id]);
  if (record === undefined) throw new ApiError(404, 'not_found', `No item of kind ${kind} has the id ${id}`);
  return record;
}

export async function readItems<Kind extends ContentKind>(
  database: Queryable,
  kind: Kind,
  ids?: string[],
): Promise<ContentItem<Kind>[]> {
  return (await readRecords(database, kind, ids)).map((record) => record.item);
}

/** Inserts or replaces `items`, which must be valid and have distinct ids. */
export async function writeItems(
  { transaction, updatedBy, updatedAt }: ContentEdit,
  kind: ContentKind,
  items: ContentItem[],
): Promise<void> {
  for (const batch of splitIntoBatches(items)) {
    await transaction
      .insert(contentItems)
      .values(batch.map((data) => ({ kind, id: data.id, data, updatedBy, updatedAt })))
      .onConflictDoUpdate({
        target: [contentItems.kind, contentItems.id],
        set: { data: sql`excluded.data`, version: sql`${contentItems.version} + 1`, updatedBy, updatedAt },
      });
  }
}

export async function deleteItems(
  { transaction }: ContentEdit,
  kind: ContentKind,
  ids: string[],
): Promise<number> {
  const result = await transaction.delete(contentItems).where(matchItems(kind, ids));
  return result.rowCount ?? 0;
}
