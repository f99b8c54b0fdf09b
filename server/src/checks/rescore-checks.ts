import { setTimeout } from 'node:timers/promises';
import type { MemberRecord } from '@tonelle/engine/schemas/collections';
import type { SkinCheck } from '@tonelle/engine/schemas/skin-check';
import { addMinutes } from 'date-fns/addMinutes';
import { and, notInArray, sql, type SQL } from 'drizzle-orm';
import {
  AnalyzerBusyError,
  type Analyzer,
  type BaselineMeasurements,
  type CheckAnalysis,
  type CheckInput,
} from '../analysis/analyzer';
import { lockUser } from '../auth/users';
import { memberRecords } from '../database/schema';
import type { ServerDependencies } from '../dependencies';
import { findPhotoBytes } from '../media/photos';
import { createServerVersion, listRecords, writeVersions, type StoredVersion } from '../sync/member-records';
import { listBaselines, resolveMeasurements } from './baselines';
import { createCheckData } from './check-records';

const BUSY_RETRY_DELAY_MS = 1000;
/** No member is started after this; the next run continues. */
const MAX_RUN_MINUTES = 5;

function matchOutdatedChecks(analyzer: Analyzer): SQL {
  return sql`collection = 'skinChecks' and (data->>'analyzerVersion')::integer < ${analyzer.version}`;
}

async function scoreWithRetry(analyzer: Analyzer, input: CheckInput): Promise<CheckAnalysis> {
  try {
    return await analyzer.scoreCheck(input);
  } catch (error) {
    if (!(error instanceof AnalyzerBusyError)) throw error;
    await setTimeout(BUSY_RETRY_DELAY_MS);
    return scoreWithRetry(analyzer, input);
  }
}

/** A check whose photo the current analyzer cannot score is kept, but leaves charts and verdicts. */
async function rescoreCheck(
  dependencies: ServerDependencies,
  userId: string,
  { id, ...check }: MemberRecord<'skinChecks'>,
  baseline: BaselineMeasurements | null,
): Promise<SkinCheck> {
  const { analyzer } = dependencies;
  const updatedCheck = { ...check, analyzerVersion: analyzer.version };
  const photo = await findPhotoBytes(dependencies, userId, check.photoKey);
  const analysis = photo === null ? null : await scoreWithRetry(analyzer, { photo, baseline });
  if (analysis?.errorCode !== null) return { ...updatedCheck, quality: 'not_comparable' };

  // A check without a baseline belongs to no series, so it must not become `ok`.
  return createCheckData(
    updatedCheck,
    check.baselineId === null ? { ...analysis, quality: check.quality } : analysis,
  );
}

/** Replaces all of a member's scores in one transaction, so that a running verdict keeps its checks. */
async function rescoreMember(
  dependencies: ServerDependencies,
  userId: string,
  stopSignal?: AbortSignal,
): Promise<void> {
  const { database, analyzer, clock } = dependencies;
  const measurementsByBaselineId = new Map<string | null, BaselineMeasurements | null>();
  for (const baseline of await listBaselines(database, userId)) {
    measurementsByBaselineId.set(baseline.id, await resolveMeasurements(dependencies, baseline));
  }

  const versions: StoredVersion[] = [];
  for (const check of await listRecords(database, userId, 'skinChecks', matchOutdatedChecks(analyzer))) {
    if (stopSignal?.aborted) return;
    const measurements = measurementsByBaselineId.get(check.baselineId) ?? null;
    const data = await rescoreCheck(dependencies, userId, check, measurements);
    versions.push(createServerVersion('skinChecks', check.id, data, clock.now()));
  }

  await database.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    // The member may have deleted or re-taken checks during scoring.
    const remainingChecks = await listRecords(
      transaction,
      userId,
      'skinChecks',
      matchOutdatedChecks(analyzer),
    );
    const remainingIds = new Set(remainingChecks.map((check) => check.id));
    await writeVersions(
      transaction,
      user,
      versions.filter((version) => remainingIds.has(version.id)),
    );
  });
}

/** Scores again, member by member, the checks that an older analyzer version scored. */
export async function rescoreOutdatedChecks(
  dependencies: ServerDependencies,
  stopSignal?: AbortSignal,
): Promise<void> {
  const { database, analyzer, clock, logger } = dependencies;
  const deadline = addMinutes(clock.now(), MAX_RUN_MINUTES);
  const failedUserIds: string[] = [];

  while (clock.now() < deadline && !stopSignal?.aborted) {
    const [row] = await database
      .select({ userId: memberRecords.userId })
      .from(memberRecords)
      .where(and(matchOutdatedChecks(analyzer), notInArray(memberRecords.userId, failedUserIds)))
      .orderBy(sql`(data->>'analyzerVersion')::integer`)
      .limit(1);
    if (row === undefined) return;
    try {
      await rescoreMember(dependencies, row.userId, stopSignal);
    } catch (error) {
      logger.error({ err: error }, "Failed to re-score a member's checks");
      failedUserIds.push(row.userId);
    }
  }
}
