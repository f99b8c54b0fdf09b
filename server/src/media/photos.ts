import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { PHOTO_KEY_PREFIX } from '@tonelle/engine/schemas/primitives';
import { and, eq, inArray } from 'drizzle-orm';
import { createAccountDeletedError, lockUser } from '../auth/users';
import type { Queryable } from '../database/database';
import { photos } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/api-error';

type Photo = typeof photos.$inferSelect;

/** Keys are never reused, so a queued deletion cannot remove a photo that was uploaded again. */
export function createPhotoKey(): string {
  return `${PHOTO_KEY_PREFIX}${randomUUID()}.jpg`;
}

export function createMediaNotFoundError(key: string): ApiError {
  return new ApiError(404, 'media_not_found', `No media has the key ${key}`);
}

export async function findUpload(
  database: Queryable,
  userId: string,
  uploadId: string,
): Promise<Photo | undefined> {
  const [photo] = await database
    .select()
    .from(photos)
    .where(and(eq(photos.userId, userId), eq(photos.uploadId, uploadId)));
  return photo;
}

/** Stores an accepted photo and returns its key, which is the same for every attempt at `uploadId`. */
export async function storePhoto(
  { database, mediaStore, clock }: ServerDependencies,
  userId: string,
  uploadId: string,
  jpeg: Uint8Array,
): Promise<string> {
  const key = await database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const earlierAttempt = await findUpload(transaction, userId, uploadId);
    const photo = { key: earlierAttempt?.key ?? createPhotoKey(), userId, uploadId, uploadedAt: clock.now() };
    await transaction.insert(photos).values(photo).onConflictDoUpdate({ target: photos.key, set: photo });
    return photo.key;
  });

  await mediaStore.writeFile(key, jpeg);
  const { rowCount } = await database.update(photos).set({ isStored: true }).where(eq(photos.key, key));
  if (rowCount === 0) {
    // The account was deleted during the write, and its purge may already have run.
    await mediaStore.removeFile(key);
    throw createAccountDeletedError();
  }
  return key;
}

/** Returns those of `keys` that name the member's stored photos. */
export async function filterOwnedPhotoKeys(
  database: Queryable,
  userId: string,
  keys: string[],
): Promise<string[]> {
  const rows = await database
    .select({ key: photos.key })
    .from(photos)
    .where(and(inArray(photos.key, keys), eq(photos.userId, userId), eq(photos.isStored, true)));
  return rows.map((row) => row.key);
}

/** Returns the JPEG bytes, or null when the photo is gone or is another member's. */
export async function findPhotoBytes(
  { database, mediaStore }: ServerDependencies,
  userId: string,
  key: string,
): Promise<Uint8Array | null> {
  const ownedKeys = await filterOwnedPhotoKeys(database, userId, [key]);
  const file = ownedKeys.length === 0 ? null : await mediaStore.findFile(key);
  return file === null ? null : buffer(file.createStream());
}

export async function readPhotoBytes(
  dependencies: ServerDependencies,
  userId: string,
  key: string,
): Promise<Uint8Array> {
  const bytes = await findPhotoBytes(dependencies, userId, key);
  if (bytes === null) throw createMediaNotFoundError(key);
  return bytes;
}
