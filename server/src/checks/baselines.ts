import { eq, sql } from 'drizzle-orm';
import type { BaselineMeasurements } from '../analysis/analyzer';
import type { Queryable } from '../database/database';
import { baselines } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { throwAnalysisError } from '../http/analysis-errors';
import { findPhotoBytes } from '../media/photos';
import { listRecords } from '../sync/member-records';

export type Baseline = typeof baselines.$inferSelect;

/** Returns the member's baselines, oldest first. */
export function listBaselines(database: Queryable, userId: string): Promise<Baseline[]> {
  return database
    .select()
    .from(baselines)
    .where(eq(baselines.userId, userId))
    .orderBy(baselines.capturedAt, baselines.id);
}

/** Returns the baseline in force at `capturedAt`. A capture that precedes them all gets the first. */
export async function findBaseline(
  database: Queryable,
  userId: string,
  capturedAt: Date,
): Promise<Baseline | null> {
  const memberBaselines = await listBaselines(database, userId);
  const earlierBaselines = memberBaselines.filter((baseline) => baseline.capturedAt <= capturedAt);
  return earlierBaselines.at(-1) ?? memberBaselines[0] ?? null;
}

/**
 * Returns measurements that the current analyzer can read. Those of another version are measured again
 * from the baseline's oldest usable photo; null means that no such photo remains.
 */
export async function resolveMeasurements(
  dependencies: ServerDependencies,
  baseline: Baseline,
): Promise<BaselineMeasurements | null> {
  const { database, analyzer } = dependencies;
  if (baseline.analyzerVersion === analyzer.version) return baseline.measurements;

  const isOkCheckOfBaseline = sql`data->>'baselineId' = ${baseline.id} and data->>'quality' = 'ok'`;
  for (const check of await listRecords(database, baseline.userId, 'skinChecks', isOkCheckOfBaseline)) {
    const photo = await findPhotoBytes(dependencies, baseline.userId, check.photoKey);
    if (photo === null) continue;
    const analysis = await analyzer.scoreCheck({ photo, baseline: null }).catch(throwAnalysisError);
    if (analysis.errorCode !== null || analysis.quality !== 'ok') continue;

    await database
      .update(baselines)
      .set({ analyzerVersion: analyzer.version, measurements: analysis.measurements })
      .where(eq(baselines.id, baseline.id));
    return analysis.measurements;
  }
  return null;
}
