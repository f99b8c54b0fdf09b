import { listDoneScans, type DoneScanRecord } from '@tonelle/engine/members/traits';
import { useMemo } from 'react';
import { useHistory } from './records';

const EARLIEST_DATE = '0001-01-01';
const LATEST_DATE = '9999-12-31';

/** Returns every `done` scan, newest first. It reads all months of scans from storage. */
export function useScanHistory(): { scans: DoneScanRecord[]; isLoading: boolean } {
  const { records, isLoading } = useHistory('scans', EARLIEST_DATE, LATEST_DATE);
  return useMemo(() => ({ scans: listDoneScans(records), isLoading }), [records, isLoading]);
}
