import { scanSchema, type Scan } from '@tonelle/engine/schemas/scan';
import { subMinutes } from 'date-fns/subMinutes';
import { eq, sql } from 'drizzle-orm';
import { lockUser } from '../auth/users';
import type { Queryable } from '../database/database';
import { memberRecords } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { retainPhoto } from '../media/photo-references';
import { createServerVersion, listRecords, writeVersions } from '../sync/member-records';
import { enforceRecordLimit } from '../sync/record-limits';

const ANALYSIS_TIMEOUT_MINUTES = 5;

export const ANALYSIS_FAILURE = { status: 'failed', errorCode: 'analysis_error', confidence: 0 } as const;

export async function findScan(
  database: Queryable,
  userId: string,
  scanId: string,
): Promise<Scan | undefined> {
  const [scan] = await listRecords(database, userId, 'scans', eq(memberRecords.id, scanId));
  return scan;
}

/**
 * Stores `scan`, or withdraws the record when it is null, and returns what is now stored.
 * A `done` scan is final, so the first of two concurrent analyses wins.
 */
export function saveScan<NewScan extends Scan | null>(
  { database, clock }: ServerDependencies,
  userId: string,
  scanId: string,
  scan: NewScan,
): Promise<Scan | NewScan> {
  return database.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    const storedScan = await findScan(transaction, userId, scanId);
    if (storedScan?.status === 'done') return storedScan;
    if (storedScan === undefined) enforceRecordLimit(user, 'scans');

    if (scan?.status === 'done') {
      for (const key of Object.values(scan.photoKeys)) await retainPhoto(transaction, key);
    }
    await writeVersions(transaction, user, [createServerVersion('scans', scanId, scan, clock.now())]);
    return scan;
  });
}

/** Fails the scans that a killed process left in `analyzing`. */
export async function failStuckScans(dependencies: ServerDependencies): Promise<void> {
  const cutoffMs = subMinutes(dependencies.clock.now(), ANALYSIS_TIMEOUT_MINUTES).getTime();
  const rows = await dependencies.database
    .select()
    .from(memberRecords)
    .where(sql`collection = 'scans' and data->>'status' = 'analyzing' and edited_at < ${cutoffMs}`);
  for (const { userId, id, data } of rows) {
    await saveScan(dependencies, userId, id, { ...scanSchema.parse(data), ...ANALYSIS_FAILURE });
  }
}
