import type { MemberCore } from '../member-core';
import { selectRecords } from '../sync/record-selectors';

/** Removes a check's cached photo when the check is deleted or replaced, on this phone or on another. */
export function startPhotoCleanup({ records, media }: MemberCore): void {
  records.store.subscribe((state, previousState) => {
    for (const month of previousState.months.skinChecks) {
      const checks = selectRecords(state, 'skinChecks', month);
      const previousChecks = selectRecords(previousState, 'skinChecks', month);
      if (checks === previousChecks) continue;
      for (const { photoKey } of previousChecks) {
        if (checks.every((check) => check.photoKey !== photoKey)) void media.remove(photoKey);
      }
    }
  });
}
