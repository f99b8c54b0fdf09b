import { isMinor } from '@tonelle/engine/members/age-rules';
import { profileSchema } from '@tonelle/engine/schemas/profile';
import { skinCheckSchema } from '@tonelle/engine/schemas/skin-check';
import type { Mutation, PushResponse } from '@tonelle/engine/schemas/sync';
import type { AgeBand } from '@tonelle/engine/schemas/vocabulary';
import { and, eq, inArray } from 'drizzle-orm';
import { getEffectiveAgeBand, lockUser, type User } from '../auth/users';
import type { Queryable } from '../database/database';
import { clampedMutations, users } from '../database/schema';
import type { StorageDependencies } from '../dependencies';
import { releasePhoto } from '../media/photo-references';
import type { DeletionLog } from '../restore/deletion-log';
import { AGE_FILTERED_COLLECTIONS, filterVersionForAge } from './age-filter';
import {
  findVersions,
  getRecordKey,
  resendCollections,
  writeVersions,
  type StoredVersion,
} from './member-records';
import { mergeVersions } from './merge-versions';
import { mergeHiddenData } from './merge-hidden-data';
import { validateMutation } from './validate-mutation';

async function findClampedMutationIds(
  transaction: Queryable,
  userId: string,
  versions: StoredVersion[],
): Promise<Set<string>> {
  const mutationIds = versions.map((version) => version.mutationId);
  const rows = await transaction
    .select()
    .from(clampedMutations)
    .where(and(eq(clampedMutations.userId, userId), inArray(clampedMutations.mutationId, mutationIds)));
  return new Set(rows.map((row) => row.mutationId));
}

async function changeAgeBand(transaction: Queryable, user: User, ageBand: AgeBand): Promise<void> {
  await transaction.update(users).set({ ageBand }).where(eq(users.id, user.id));
  if (isMinor(ageBand) !== isMinor(getEffectiveAgeBand(user))) {
    await resendCollections(transaction, user.id, AGE_FILTERED_COLLECTIONS);
  }
}

async function applyVersions(
  transaction: Queryable,
  deletionLog: DeletionLog,
  userId: string,
  pushedVersions: StoredVersion[],
  now: Date,
): Promise<Omit<PushResponse, 'serverTime'>> {
  const user = await lockUser(transaction, userId);
  const storedVersions = await findVersions(transaction, userId, pushedVersions);
  const { winners, clampedMutationIds, refusals } = mergeVersions({
    pushedVersions,
    storedVersions,
    repeatedMutationIds: await findClampedMutationIds(transaction, userId, pushedVersions),
    recordCounts: user.recordCounts,
    nowMs: now.getTime(),
  });

  const profile = winners.find((winner) => winner.collection === 'profile');
  const previousAgeBand = getEffectiveAgeBand(user);
  const ageBand = profile === undefined ? previousAgeBand : profileSchema.parse(profile.data).ageBand;
  const newVersions =
    isMinor(previousAgeBand) || isMinor(ageBand)
      ? winners.map((winner) => mergeHiddenData(winner, storedVersions.get(getRecordKey(winner))))
      : winners;

  await writeVersions(transaction, user, newVersions);
  if (profile !== undefined) await changeAgeBand(transaction, user, ageBand);
  if (clampedMutationIds.length > 0) {
    await transaction
      .insert(clampedMutations)
      .values(clampedMutationIds.map((mutationId) => ({ userId, mutationId })));
  }

  const tombstones = newVersions.filter((version) => version.data === null);
  for (const tombstone of tombstones) {
    const deletedVersion = storedVersions.get(getRecordKey(tombstone));
    if (deletedVersion?.collection === 'skinChecks') {
      await releasePhoto(transaction, skinCheckSchema.parse(deletedVersion.data).photoKey);
    }
    await deletionLog.addRecord(userId, tombstone);
  }

  const currentVersions = new Map(storedVersions);
  for (const version of newVersions) currentVersions.set(getRecordKey(version), version);
  return {
    refusals,
    records: [...currentVersions.values()].map((version) => filterVersionForAge(version, ageBand)),
  };
}

/** Applies the valid mutations of a batch in one transaction, and refuses each of the others. */
export async function pushMutations(
  { database, deletionLog, clock }: StorageDependencies,
  userId: string,
  mutations: Mutation[],
): Promise<PushResponse> {
  const now = clock.now();
  const validVersions: StoredVersion[] = [];
  const invalidMutations: PushResponse['refusals'] = [];
  for (const mutation of mutations) {
    const validation = validateMutation(mutation);
    if (validation.isValid) validVersions.push(validation.version);
    else invalidMutations.push({ mutationId: mutation.mutationId, message: validation.message });
  }

  const { refusals, records } = await database.transaction((transaction) =>
    applyVersions(transaction, deletionLog, userId, validVersions, now),
  );
  return { refusals: [...invalidMutations, ...refusals], records, serverTime: now.getTime() };
}
