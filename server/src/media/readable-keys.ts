import { isPhotoKey } from '@tonelle/engine/schemas/primitives';
import type { Caller } from '../auth/access';
import { collectMediaKeys } from '../content/content-media-keys';
import type { RouteDependencies } from '../dependencies';
import { filterOwnedPhotoKeys } from './photos';

/**
 * Returns those of `keys` that the caller may read: their own photos, and the media of the content
 * that they may see. Editors also read drafts' media, but never another member's photos.
 */
export async function filterReadableKeys(
  { database, contentCache }: RouteDependencies,
  caller: Caller,
  keys: string[],
): Promise<string[]> {
  const photoKeys = await filterOwnedPhotoKeys(database, caller.userId, keys.filter(isPhotoKey));
  const publishedKeys = collectMediaKeys(await contentCache.getPublishedContent(caller.ageBand));
  const contentKeys = keys.filter((key) => !isPhotoKey(key) && (caller.isEditor || publishedKeys.has(key)));
  return [...photoKeys, ...contentKeys];
}
