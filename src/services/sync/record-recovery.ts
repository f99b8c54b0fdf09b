import { MAX_PUSH_BATCH_SIZE, recoverResponseSchema } from '@tonelle/engine/schemas/sync';
import type { ApiFailure } from '../api/api-client';
import type { SyncDependencies } from './sync-engine';

/** Sends every confirmed record to a server that was restored from a backup. It keeps those that it lost. */
export async function resendConfirmedRecords(
  { api, records, checkpoint, reportProblem }: SyncDependencies,
  restoredAt: number,
): Promise<ApiFailure | null> {
  await checkpoint.set({ ...checkpoint.get(), hasUnrecoveredRecords: true });
  const versions = await records.loadConfirmedVersions();
  let hasRefusals = false;
  for (let startIndex = 0; startIndex < versions.length; startIndex += MAX_PUSH_BATCH_SIZE) {
    const body = { records: versions.slice(startIndex, startIndex + MAX_PUSH_BATCH_SIZE) };
    const result = await api.requestJson('POST', '/sync/recover', recoverResponseSchema, { body });
    if (!result.ok && result.failure.kind !== 'refused') return result.failure;
    if (!result.ok || result.data.refusedCount > 0) hasRefusals = true;
  }
  await checkpoint.set({ ...checkpoint.get(), restoredAt, hasUnrecoveredRecords: hasRefusals });
  if (hasRefusals) {
    reportProblem('Some recent changes couldn’t be restored to your account. They’re still on this phone.');
  }
  return null;
}
