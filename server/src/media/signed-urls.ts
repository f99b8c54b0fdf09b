import { isPhotoKey } from '@tonelle/engine/schemas/primitives';
import { addHours } from 'date-fns/addHours';
import { getUnixTime } from 'date-fns/getUnixTime';
import { ApiError } from '../http/api-error';
import { areHashesEqual, computeKeyedHash } from '../keyed-hash';

const PHOTO_URL_LIFETIME_HOURS = 1;
/** A paused video resumes with Range requests to the URL that it started with. */
const CONTENT_URL_LIFETIME_HOURS = 24;

/** `expires` is in seconds since the epoch. */
function computeSignature(secret: string, key: string, expires: number): string {
  return computeKeyedHash(secret, 'media-url', key, expires);
}

export function createSignedUrl(secret: string, key: string, now: Date): string {
  const lifetimeHours = isPhotoKey(key) ? PHOTO_URL_LIFETIME_HOURS : CONTENT_URL_LIFETIME_HOURS;
  const expires = getUnixTime(addHours(now, lifetimeHours));
  return `/media/${key}?expires=${expires}&signature=${computeSignature(secret, key, expires)}`;
}

/** Throws a 403 unless the query was signed for `key` and has not expired. */
export function verifySignedUrl(
  secret: string,
  key: string,
  { expires, signature }: { expires: number; signature: string },
  now: Date,
): void {
  if (!areHashesEqual(signature, computeSignature(secret, key, expires))) {
    throw new ApiError(403, 'invalid_signature', 'signature does not match the key and expires');
  }
  if (expires <= getUnixTime(now)) {
    throw new ApiError(403, 'url_expired', 'The URL has expired; request a new one from POST /media/urls');
  }
}
