import { randomUUID } from 'node:crypto';
import {
  COLLECTIONS,
  type CollectionName,
  type MemberRecord,
  type RecordData,
} from '@tonelle/engine/schemas/collections';
import { and, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { User } from '../auth/users';
import { splitIntoBatches } from '../database/batches';
import type { Queryable } from '../database/database';
import { memberRecords, users } from '../database/schema';

export type StoredVersion = Omit<typeof memberRecords.$inferSelect, 'userId' | 'revision'>;
export type RecordAddress = Pick<StoredVersion, 'collection' | 'id'>;

export function getRecordKey({ collection, id }: { collection: string; id: string }): string {
  return `${collection}/${id}`;
}

/** Returns a version that the server itself authors. Null `data` is a tombstone. */
export function createServerVersion<Name extends CollectionName>(
  collection: Name,
  id: string,
  data: RecordData<Name> | null,
  now: Date,
): StoredVersion {
  return { collection, id, data, editedAt: now.getTime(), mutationId: randomUUID() };
}

/** Returns the stored versions at `addresses`, tombstones included, by `getRecordKey`. */
export async function findVersions(
  database: Queryable,
  userId: string,
  addresses: RecordAddress[],
): Promise<Map<string, StoredVersion>> {
  const collections = [...new Set(addresses.map((address) => address.collection))];
  const ids = addresses.map((address) => address.id);
  const rows = await database
    .select()
    .from(memberRecords)
    .where(
      and(
        eq(memberRecords.userId, userId),
        inArray(memberRecords.collection, collections),
        inArray(memberRecords.id, ids),
      ),
    );
  const keys = new Set(addresses.map(getRecordKey));
  return new Map(rows.filter((row) => keys.has(getRecordKey(row))).map((row) => [getRecordKey(row), row]));
}

/** Returns the member's live records of one collection that match `condition`, in id order. */
export async function listRecords<Name extends CollectionName>(
  database: Queryable,
  userId: string,
  collection: Name,
  condition?: SQL,
): Promise<MemberRecord<Name>[]> {
  const rows = await database
    .select({ id: memberRecords.id, data: memberRecords.data })
    .from(memberRecords)
    .where(
      and(
        eq(memberRecords.userId, userId),
        eq(memberRecords.collection, collection),
        isNotNull(memberRecords.data),
        condition,
      ),
    )
    .orderBy(memberRecords.id);
  return rows.map(({ id, data }) => ({ ...COLLECTIONS[collection].dataSchema.parse(data), id }));
}

/**
 * Stores `versions`, which must have distinct addresses, under the member's next revisions.
 * `user` comes from `lockUser` in the same transaction and serves one call. Holding that lock until
 * the commit makes revisions visible in order, so a pull cursor never skips one.
 */
export async function writeVersions(
  transaction: Queryable,
  user: User,
  versions: StoredVersion[],
): Promise<void> {
  if (versions.length === 0) return;
  const rows = versions.map((version, index) => ({
    ...version,
    userId: user.id,
    revision: user.revision + index + 1,
  }));
  const recordCounts = { ...user.recordCounts };

  for (const batch of splitIntoBatches(rows)) {
    const writtenRows = await transaction
      .insert(memberRecords)
      .values(batch)
      .onConflictDoUpdate({
        target: [memberRecords.userId, memberRecords.collection, memberRecords.id],
        set: {
          revision: sql`excluded.revision`,
          editedAt: sql`excluded.edited_at`,
          mutationId: sql`excluded.mutation_id`,
          data: sql`excluded.data`,
        },
      })
      // The system column xmax is 0 in a row that the upsert inserted rather than updated.
      .returning({ collection: memberRecords.collection, isNew: sql<boolean>`xmax = 0` });
    for (const { collection, isNew } of writtenRows) {
      if (isNew) recordCounts[collection] = (recordCounts[collection] ?? 0) + 1;
    }
  }
  await transaction
    .update(users)
    .set({ revision: user.revision + rows.length, recordCounts })
    .where(eq(users.id, user.id));
}

/** Gives the live records of `collections` new revisions, so that every device pulls them again. */
export async function resendCollections(
  transaction: Queryable,
  userId: string,
  collections: CollectionName[],
): Promise<void> {
  await transaction.execute(sql`
    with numbered as (
      select collection, id, row_number() over (order by revision) as position
      from member_records
      where user_id = ${userId} and collection in ${collections} and data is not null
    ), advanced as (
      update users set revision = revision + (select count(*) from numbered)
      where id = ${userId}
      returning revision - (select count(*) from numbered) as previous_revision
    )
    update member_records set revision = advanced.previous_revision + numbered.position
    from numbered, advanced
    where user_id = ${userId}
      and member_records.collection = numbered.collection
      and member_records.id = numbered.id
  `);
}
