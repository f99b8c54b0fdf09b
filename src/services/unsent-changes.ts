import type { MemberServices } from './member-services';
import { isScanUnfinished } from './scan/scan-draft';

/**
 * Counts what exists only on this phone: queued edits, unscored checks, an unfinished scan and, as one
 * change, the records that a restored server still lacks.
 */
export function countUnsentChanges({ records, checkpoint, checkQueue, scan }: MemberServices): number {
  const checkCount = checkQueue.state
    .get()
    .pendingChecks.filter(({ errorCode }) => errorCode === null).length;
  const scanCount = isScanUnfinished(scan.draft.get()) ? 1 : 0;
  const recoveryCount = checkpoint.get().hasUnrecoveredRecords ? 1 : 0;
  return records.store.getState().unsentCount + checkCount + scanCount + recoveryCount;
}
