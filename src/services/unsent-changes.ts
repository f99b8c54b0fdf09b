import type { MemberServices } from './member-services';
import { isScanUnfinished } from './scan/scan-draft';

/** Counts what exists only on this phone: queued edits, unscored checks and an unfinished scan. */
export function countUnsentChanges({ records, checkQueue, scan }: MemberServices): number {
  const checkCount = checkQueue.state
    .get()
    .pendingChecks.filter(({ errorCode }) => errorCode === null).length;
  const scanCount = isScanUnfinished(scan.draft.get()) ? 1 : 0;
  return records.store.getState().unsentCount + checkCount + scanCount;
}
