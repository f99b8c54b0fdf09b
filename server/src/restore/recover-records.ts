import { randomUUID } from 'node:crypto';
import { parseDatedId } from '@tonelle/engine/schemas/primitives';
import { scanSchema } from '@tonelle/engine/schemas/scan';
import { skinCheckSchema } from '@tonelle/engine/schemas/skin-check';
import type { RecordVersion } from '@tonelle/engine/schemas/sync';
import { lockUser } from '../auth/users';
import { addCheck, hasCheckRecord } from '../checks/check-records';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { registerLostPhotos } from '../media/photo-references';
import { saveScan } from '../scans/scan-records';
import { findVersions, getRecordKey, type StoredVersion } from '../sync/member-records';
import { pushMutations } from '../sync/push-mutations';
import { validateVersion } from '../sync/validate-mutation';

/** The schema does not bound a check's polygons. The analyzer's have about 60 points in total. */
const MAX_CHECK_JSON_LENGTH = 8000;

function refuseAtRecordLimit(error: unknown): false {
  if (error instanceof ApiError && error.code === 'record_limit_reached') return false;
  throw error;
}

/** A tombstone is final, and the phone's copy of the stored version has the same `editedAt`. */
function isLostVersion(version: StoredVersion, storedVersion: StoredVersion | undefined): boolean {
  if (storedVersion === undefined) return true;
  return storedVersion.data !== null && storedVersion.editedAt < version.editedAt;
}

/** Returns false when the check is refused. */
async function recoverCheck(
  dependencies: ServerDependencies,
  userId: string,
  { id, data }: StoredVersion,
): Promise<boolean> {
  const { database, analyzer, clock } = dependencies;
  const check = skinCheckSchema.parse(data);
  if (JSON.stringify(check).length > MAX_CHECK_JSON_LENGTH) return false;
  if (check.date !== parseDatedId(id).date || check.analyzerVersion > analyzer.version) return false;
  if (!(await registerLostPhotos(database, userId, [check.photoKey], clock.now()))) return false;

  await database.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (await hasCheckRecord(transaction, userId, id)) return;
    await addCheck(transaction, dependencies, user, id, check);
  });
  return true;
}

/**
 * Returns false when the scan is refused. A `done` scan replaces any other version, even a later one: the
 * backup can hold the scan as `analyzing`, which a job then fails.
 */
async function recoverScan(
  dependencies: ServerDependencies,
  userId: string,
  { id, data }: StoredVersion,
): Promise<boolean> {
  const { database, clock } = dependencies;
  const scan = scanSchema.parse(data);
  if (scan.status !== 'done') return true;
  if (!(await registerLostPhotos(database, userId, Object.values(scan.photoKeys), clock.now()))) return false;

  await saveScan(dependencies, userId, id, scan);
  return true;
}

/**
 * Stores those of a phone's `records` that a restore lost, and returns how many it refused. Scans and
 * checks return without their photos.
 */
export async function recoverRecords(
  dependencies: ServerDependencies,
  userId: string,
  records: RecordVersion[],
): Promise<number> {
  const versions = records.flatMap((record) => {
    const validation = validateVersion({ ...record, mutationId: randomUUID() });
    return validation.isValid && record.data !== null ? validation.version : [];
  });
  const storedVersions = await findVersions(dependencies.database, userId, versions);

  let refusedCount = records.length - versions.length;
  const lostEdits: StoredVersion[] = [];
  for (const version of versions) {
    const isLost = isLostVersion(version, storedVersions.get(getRecordKey(version)));
    if (version.collection === 'scans') {
      if (!(await recoverScan(dependencies, userId, version).catch(refuseAtRecordLimit))) refusedCount += 1;
    } else if (isLost && version.collection === 'skinChecks') {
      if (!(await recoverCheck(dependencies, userId, version).catch(refuseAtRecordLimit))) refusedCount += 1;
    } else if (isLost) {
      lostEdits.push(version);
    }
  }

  const { refusals } = await pushMutations(dependencies, userId, lostEdits);
  return refusedCount + refusals.length;
}
