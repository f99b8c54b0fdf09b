import {
  MAX_PUSH_BATCH_SIZE,
  pullResponseSchema,
  pushResponseSchema,
  type Mutation,
} from '@tonelle/engine/schemas/sync';
import type { Adapters } from '../../platform/adapters';
import type { ApiClient, ApiFailure } from '../api/api-client';
import type { Validated } from './mutation-queue';
import { resendConfirmedRecords } from './record-recovery';
import type { RecordStore } from './record-store';
import { getRefusalMessage } from './refusal-message';
import type { SyncCheckpoint } from './sync-checkpoint';

export interface SyncDependencies {
  adapters: Pick<Adapters, 'getTime'>;
  api: ApiClient;
  records: RecordStore;
  checkpoint: SyncCheckpoint;
  reportProblem: (message: string) => void;
}

/** Pushes the queue, then pulls. Resolves with null on success. Calls must not overlap. */
export async function synchronizeRecords(dependencies: SyncDependencies): Promise<ApiFailure | null> {
  return (await pushQueue(dependencies)) ?? (await pullChanges(dependencies));
}

async function pushQueue(dependencies: SyncDependencies): Promise<ApiFailure | null> {
  for (;;) {
    const batch = dependencies.records.listUnsent().slice(0, MAX_PUSH_BATCH_SIZE);
    if (batch.length === 0) return null;
    const failure = await pushBatch(dependencies, batch);
    if (failure) return failure;
  }
}

async function pushBatch(
  dependencies: SyncDependencies,
  mutations: Validated<Mutation>[],
): Promise<ApiFailure | null> {
  const { api, records, reportProblem } = dependencies;
  const result = await api.requestJson('POST', '/sync/push', pushResponseSchema, { body: { mutations } });
  if (!result.ok && result.failure.kind !== 'refused') return result.failure;
  if (!result.ok && mutations.length > 1) {
    // A refusal of the whole request does not name its cause; bisection isolates the mutation.
    const middleIndex = Math.ceil(mutations.length / 2);
    return (
      (await pushBatch(dependencies, mutations.slice(0, middleIndex))) ??
      (await pushBatch(dependencies, mutations.slice(middleIndex)))
    );
  }

  const refusedIds = new Set(
    (result.ok ? result.data.refusals : mutations).map(({ mutationId }) => mutationId),
  );
  await records.applyServerVersions(result.ok ? result.data.records : [], mutations);
  for (const mutation of mutations) {
    if (refusedIds.has(mutation.mutationId)) reportProblem(getRefusalMessage(mutation));
  }
  return null;
}

async function pullChanges(dependencies: SyncDependencies): Promise<ApiFailure | null> {
  const { adapters, api, records, checkpoint } = dependencies;
  for (;;) {
    if (checkpoint.get().needsFullPull)
      await checkpoint.set({ ...checkpoint.get(), cursor: 0, needsFullPull: false });
    const result = await api.requestJson(
      'GET',
      `/sync/pull?cursor=${checkpoint.get().cursor}`,
      pullResponseSchema,
    );
    if (!result.ok) return result.failure;

    const { cursor, hasMore, serverTime, restoredAt } = result.data;
    if (restoredAt !== undefined && restoredAt !== checkpoint.get().restoredAt) {
      // The page is discarded and pulled again, because it may hold older versions than this phone does.
      const failure = await resendConfirmedRecords(dependencies, restoredAt);
      if (failure) return failure;
      continue;
    }

    const clockOffsetMs = serverTime - adapters.getTime();
    await records.applyServerVersions(result.data.records);

    const { hasPulled, needsFullPull } = checkpoint.get();
    const isComplete = !hasMore && !needsFullPull;
    await checkpoint.set({
      ...checkpoint.get(),
      cursor,
      clockOffsetMs,
      hasPulled: hasPulled || isComplete,
    });
    if (isComplete) return null;
  }
}
