import type { LocalDate } from '@tonelle/engine/dates/local-date';
import type { MemberRecord } from '@tonelle/engine/schemas/collections';
import { createDatedId } from '@tonelle/engine/schemas/primitives';
import { skinCheckSchema, type SkinCheck } from '@tonelle/engine/schemas/skin-check';
import { compareChecks, listCountedChecks } from '@tonelle/engine/tracker/counted-checks';
import { between } from 'drizzle-orm';
import type { ScoredCheck } from '../analysis/analyzer';
import type { User } from '../auth/users';
import type { Queryable } from '../database/database';
import { memberRecords } from '../database/schema';
import type { StorageDependencies } from '../dependencies';
import { releasePhoto, retainPhoto } from '../media/photo-references';
import { createServerVersion, findVersions, listRecords, writeVersions } from '../sync/member-records';
import { enforceRecordLimit } from '../sync/record-limits';

const MIN_UUID = '00000000-0000-0000-0000-000000000000';
const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

type CaptureFields = Pick<SkinCheck, 'date' | 'capturedAt' | 'photoKey' | 'baselineId' | 'analyzerVersion'>;

export function createCheckData(
  fields: CaptureFields,
  { scores, quality, mismatch, geometry }: ScoredCheck,
): SkinCheck {
  return skinCheckSchema.parse({ ...fields, ...scores, quality, mismatch, geometry });
}

/** Returns whether the check was ever stored or deleted. */
export async function hasCheckRecord(database: Queryable, userId: string, id: string): Promise<boolean> {
  const versions = await findVersions(database, userId, [{ collection: 'skinChecks', id }]);
  return versions.size > 0;
}

export function listChecksOfDay(
  database: Queryable,
  userId: string,
  date: LocalDate,
): Promise<MemberRecord<'skinChecks'>[]> {
  const hasDate = between(memberRecords.id, createDatedId(date, MIN_UUID), createDatedId(date, MAX_UUID));
  return listRecords(database, userId, 'skinChecks', hasDate);
}

/**
 * Stores a new check. Every capture before the day's last `ok` one is deleted with its photo, the new
 * check included, so the outcome does not depend on upload order.
 */
export async function addCheck(
  transaction: Queryable,
  { deletionLog, clock }: StorageDependencies,
  user: User,
  id: string,
  data: SkinCheck,
): Promise<void> {
  const now = clock.now();
  enforceRecordLimit(user, 'skinChecks');
  await retainPhoto(transaction, data.photoKey);

  const dayChecks = [...(await listChecksOfDay(transaction, user.id, data.date)), { ...data, id }];
  const [countedCheck] = listCountedChecks(dayChecks);
  const replacedChecks = dayChecks.filter(
    (check) => countedCheck !== undefined && compareChecks(check, countedCheck) < 0,
  );
  for (const check of replacedChecks) await releasePhoto(transaction, check.photoKey);

  const versions = replacedChecks.map((check) => createServerVersion('skinChecks', check.id, null, now));
  const isReplaced = replacedChecks.some((check) => check.id === id);
  if (!isReplaced) versions.push(createServerVersion('skinChecks', id, data, now));
  await writeVersions(transaction, user, versions);
  for (const check of replacedChecks) {
    await deletionLog.addRecord(user.id, { collection: 'skinChecks', id: check.id });
  }
}
