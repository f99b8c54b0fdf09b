import type { CollectionName } from '@tonelle/engine/schemas/collections';
import type { User } from '../auth/users';
import { ApiError } from '../http/api-error';

const DEFAULT_MAX_RECORD_COUNT = 5000;

/** Twenty years of 40 steps a day, and of four captures a day. Tombstones count. */
const MAX_RECORD_COUNTS: Partial<Record<CollectionName, number>> = {
  routineCompletions: 300_000,
  skinChecks: 30_000,
};

/** Returns why `collection` cannot take another record, or null if it can. */
export function findRecordLimitMessage(
  recordCounts: User['recordCounts'],
  collection: CollectionName,
): string | null {
  const maxCount = MAX_RECORD_COUNTS[collection] ?? DEFAULT_MAX_RECORD_COUNT;
  const isFull = (recordCounts[collection] ?? 0) >= maxCount;
  return isFull ? `${collection} is limited to ${maxCount} records per member` : null;
}

export function enforceRecordLimit(user: User, collection: CollectionName): void {
  const message = findRecordLimitMessage(user.recordCounts, collection);
  if (message !== null) throw new ApiError(409, 'record_limit_reached', message);
}
