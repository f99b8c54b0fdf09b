import { randomUUID } from 'node:crypto';
import { isPhotoKey } from '@tonelle/engine/schemas/primitives';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { photos } from '../database/schema';
import { deletePhotos } from './media-deletions';
import { createMediaNotFoundError } from './photos';

/** Counts a record's reference to the photo, which exempts it from the cleanup of abandoned uploads. */
export async function retainPhoto(transaction: Queryable, key: string): Promise<void> {
  const { rowCount } = await transaction
    .update(photos)
    .set({ referenceCount: sql`${photos.referenceCount} + 1` })
    .where(eq(photos.key, key));
  if (rowCount === 0) throw createMediaNotFoundError(key);
}

/** Drops a record's reference to the photo, and deletes the photo if that was the last one. */
export async function releasePhoto(transaction: Queryable, key: string): Promise<void> {
  await transaction
    .update(photos)
    .set({ referenceCount: sql`${photos.referenceCount} - 1` })
    .where(eq(photos.key, key));
  await deletePhotos(transaction, sql`${photos.key} = ${key} and ${photos.referenceCount} = 0`);
}

/**
 * Adds a row without a file for each of `keys` that a restore lost, so that a record can reference it.
 * Returns whether every key now belongs to the member.
 */
export async function registerLostPhotos(
  database: Queryable,
  userId: string,
  keys: string[],
  now: Date,
): Promise<boolean> {
  if (!keys.every(isPhotoKey)) return false;
  await database
    .insert(photos)
    .values(keys.map((key) => ({ key, userId, uploadId: randomUUID(), uploadedAt: now })))
    .onConflictDoNothing();
  const ownedCount = await database.$count(photos, and(inArray(photos.key, keys), eq(photos.userId, userId)));
  return ownedCount === new Set(keys).size;
}
