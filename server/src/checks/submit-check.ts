import { randomUUID } from 'node:crypto';
import type { CheckRequest } from '@tonelle/engine/schemas/api';
import { parseDatedId } from '@tonelle/engine/schemas/primitives';
import { clamp } from 'date-fns/clamp';
import type { ScoredCheck } from '../analysis/analyzer';
import { lockUser } from '../auth/users';
import type { Queryable } from '../database/database';
import { baselines } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { createCaptureError, throwAnalysisError } from '../http/analysis-errors';
import { readPhotoBytes } from '../media/photos';
import { findBaseline, resolveMeasurements, type Baseline } from './baselines';
import { addCheck, createCheckData, hasCheckRecord } from './check-records';

interface ScoredRequest {
  baseline: Baseline | null;
  analysis: ScoredCheck;
  /** True for an `ok` check that had no measurements to be compared with. */
  definesBaseline: boolean;
}

async function selectBaseline(
  database: Queryable,
  userId: string,
  request: CheckRequest,
): Promise<Baseline | null> {
  return request.startsNewBaseline ? null : findBaseline(database, userId, new Date(request.capturedAt));
}

async function scoreRequest(
  dependencies: ServerDependencies,
  userId: string,
  request: CheckRequest,
): Promise<ScoredRequest> {
  const { database, analyzer } = dependencies;
  const photo = await readPhotoBytes(dependencies, userId, request.photoKey);
  const baseline = await selectBaseline(database, userId, request);
  const measurements = baseline === null ? null : await resolveMeasurements(dependencies, baseline);

  const analysis = await analyzer.scoreCheck({ photo, baseline: measurements }).catch(throwAnalysisError);
  if (analysis.errorCode !== null) throw createCaptureError(analysis.errorCode);
  return { baseline, analysis, definesBaseline: measurements === null && analysis.quality === 'ok' };
}

/** Returns false, and stores nothing, if a concurrent check changed the baseline during scoring. */
function storeScoredRequest(
  dependencies: ServerDependencies,
  userId: string,
  request: CheckRequest,
  { baseline, analysis, definesBaseline }: ScoredRequest,
): Promise<boolean> {
  const { database, analyzer, clock } = dependencies;
  const { id, capturedAt, photoKey } = request;
  const analyzerVersion = analyzer.version;

  return database.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (await hasCheckRecord(transaction, userId, id)) return true;
    const currentBaseline = await selectBaseline(transaction, userId, request);
    if (currentBaseline?.id !== baseline?.id) return false;

    let baselineId = baseline?.id ?? null;
    if (definesBaseline) {
      baselineId ??= randomUUID();
      // A phone with a wrong clock must not postpone the baseline.
      const startTime = clamp(capturedAt, { start: 0, end: clock.now() });
      const measured = { analyzerVersion, measurements: analysis.measurements };
      await transaction
        .insert(baselines)
        .values({ ...measured, id: baselineId, userId, capturedAt: startTime })
        .onConflictDoUpdate({ target: baselines.id, set: measured });
    }

    const fields = { date: parseDatedId(id).date, capturedAt, photoKey, baselineId, analyzerVersion };
    await addCheck(transaction, dependencies, user, id, createCheckData(fields, analysis));
    return true;
  });
}

/** Scores and stores a daily check, unless its id already has a record. No lock is held during scoring. */
export async function submitCheck(
  dependencies: ServerDependencies,
  userId: string,
  request: CheckRequest,
): Promise<void> {
  let isStored = await hasCheckRecord(dependencies.database, userId, request.id);
  while (!isStored) {
    const scoredRequest = await scoreRequest(dependencies, userId, request);
    isStored = await storeScoredRequest(dependencies, userId, request, scoredRequest);
  }
}
