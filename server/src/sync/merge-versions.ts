import type { PushResponse } from '@tonelle/engine/schemas/sync';
import type { User } from '../auth/users';
import { getRecordKey, type StoredVersion } from './member-records';
import { findRecordLimitMessage } from './record-limits';

interface MergeInput {
  pushedVersions: StoredVersion[];
  storedVersions: ReadonlyMap<string, StoredVersion>;
  /** The pushed mutations that an earlier batch clamped. */
  repeatedMutationIds: ReadonlySet<string>;
  recordCounts: User['recordCounts'];
  nowMs: number;
}

interface MergeResult {
  /** The pushed versions to store, at most one per record. */
  winners: StoredVersion[];
  clampedMutationIds: string[];
  refusals: PushResponse['refusals'];
}

/** A tombstone takes precedence over every edit. Between edits the later one wins, then the greater mutation id. */
function shouldReplaceVersion(pushed: StoredVersion, current: StoredVersion): boolean {
  if (current.data === null) return false;
  if (pushed.data === null) return true;
  if (pushed.editedAt !== current.editedAt) return pushed.editedAt > current.editedAt;
  return pushed.mutationId > current.mutationId;
}

/** Decides a batch by last write wins, without I/O. */
export function mergeVersions(input: MergeInput): MergeResult {
  const winners = new Map<string, StoredVersion>();
  const clampedMutationIds = new Set<string>();
  const refusals: MergeResult['refusals'] = [];
  const recordCounts = { ...input.recordCounts };
  const oldestFirst = input.pushedVersions
    .filter((version) => !input.repeatedMutationIds.has(version.mutationId))
    .sort((first, second) => first.editedAt - second.editedAt);

  for (const pushed of oldestFirst) {
    const key = getRecordKey(pushed);
    const current = winners.get(key) ?? input.storedVersions.get(key);
    if (current === undefined) {
      const message = findRecordLimitMessage(recordCounts, pushed.collection);
      if (message !== null) {
        refusals.push({ mutationId: pushed.mutationId, message });
        continue;
      }
      recordCounts[pushed.collection] = (recordCounts[pushed.collection] ?? 0) + 1;
    }

    // Staying above the current version keeps the order of edits that are clamped in one millisecond.
    const maxEditedAt = Math.max(input.nowMs, (current?.editedAt ?? 0) + 1);
    if (pushed.editedAt > maxEditedAt) clampedMutationIds.add(pushed.mutationId);
    const candidate = { ...pushed, editedAt: Math.min(pushed.editedAt, maxEditedAt) };
    if (current === undefined || shouldReplaceVersion(candidate, current)) winners.set(key, candidate);
  }
  return { winners: [...winners.values()], clampedMutationIds: [...clampedMutationIds], refusals };
}
