import { getLocalMonth, type LocalMonth } from '@tonelle/engine/dates/local-date';
import { COLLECTIONS, isHistoryCollection, type CollectionName } from '@tonelle/engine/schemas/collections';
import { parseDatedId } from '@tonelle/engine/schemas/primitives';
import { z } from 'zod';
import { parseStoredJson } from '../storage/parse-stored-json';

/** The records stored under one key: one month of a history collection, or all of any other (`month` is null). */
export interface PartitionId {
  collection: CollectionName;
  month: LocalMonth | null;
}

export type Partition = ReadonlyMap<string, { editedAt: number; data: object }>;

/** Rows are `[id, editedAt, data]`: field names on every row would not fit five years in AsyncStorage. */
const storedRowsSchema = z.array(z.tuple([z.string(), z.number(), z.unknown()]));

export function getPartitionId(collection: CollectionName, recordId: string): PartitionId {
  return {
    collection,
    month: isHistoryCollection(collection) ? getLocalMonth(parseDatedId(recordId).date) : null,
  };
}

export function getPartitionKey({ collection, month }: PartitionId): string {
  return month === null ? `records/${collection}` : `records/${collection}/${month}`;
}

/** Returns the months of `collection` that `keys` name, oldest first. */
export function listPartitionMonths(keys: Iterable<string>, collection: CollectionName): LocalMonth[] {
  const prefix = `records/${collection}/`;
  return [...keys]
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length))
    .sort();
}

export function serializePartition(partition: Partition): string {
  return JSON.stringify([...partition].map(([id, { editedAt, data }]) => [id, editedAt, data]));
}

/** Returns null when `text` is corrupt. */
export function parsePartition(collection: CollectionName, text: string): Partition | null {
  const rows = parseStoredJson(text, storedRowsSchema);
  if (rows === null) return null;
  const partition = new Map<string, { editedAt: number; data: object }>();
  for (const [id, editedAt, storedData] of rows) {
    const { data } = COLLECTIONS[collection].dataSchema.safeParse(storedData);
    if (data === undefined) return null;
    partition.set(id, { editedAt, data });
  }
  return partition;
}
