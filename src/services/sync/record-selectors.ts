import type { LocalMonth } from '@tonelle/engine/dates/local-date';
import {
  listDoneScans,
  resolveTraits,
  type DoneScanRecord,
  type Traits,
} from '@tonelle/engine/members/traits';
import {
  SINGLETON_ID,
  type CollectionName,
  type HistoryCollectionName,
  type MemberRecord,
} from '@tonelle/engine/schemas/collections';
import { getPartitionId, getPartitionKey } from './partitions';

const NO_RECORDS: readonly never[] = [];

export interface RecordState {
  /** By partition key, for each loaded partition: the server's records with the unsent edits applied. */
  views: Readonly<Record<string, readonly { id: string }[]>>;
  /** The months that have a partition, loaded or not, oldest first. */
  months: Readonly<Record<HistoryCollectionName, readonly LocalMonth[]>>;
  unsentCount: number;
}

/** Returns the records of one partition, or none while it is not loaded. A history collection needs `month`. */
export function selectRecords<Name extends CollectionName>(
  state: RecordState,
  collection: Name,
  month: LocalMonth | null = null,
): readonly MemberRecord<Name>[] {
  // RecordStore validates each record against its collection's schema before it enters a view.
  return (state.views[getPartitionKey({ collection, month })] ?? NO_RECORDS) as readonly MemberRecord<Name>[];
}

export function selectRecord<Name extends CollectionName>(
  state: RecordState,
  collection: Name,
  id: string,
): MemberRecord<Name> | null {
  return (
    selectRecords(state, collection, getPartitionId(collection, id).month).find(
      (record) => record.id === id,
    ) ?? null
  );
}

export function selectIsMonthLoaded(
  state: RecordState,
  collection: HistoryCollectionName,
  month: LocalMonth,
): boolean {
  return getPartitionKey({ collection, month }) in state.views;
}

/** Returns the newest `done` scan among the loaded months. */
export function selectLatestScan(state: RecordState): DoneScanRecord | null {
  for (const month of [...state.months.scans].reverse()) {
    const [scan] = listDoneScans(selectRecords(state, 'scans', month));
    if (scan) return scan;
  }
  return null;
}

/** Returns a new object on each call, or null until the member has a profile and a `done` scan. */
export function selectTraits(state: RecordState): Traits | null {
  const profile = selectRecord(state, 'profile', SINGLETON_ID);
  const scan = selectLatestScan(state);
  const overrides = selectRecord(state, 'traitOverrides', SINGLETON_ID) ?? {};
  return profile && scan && resolveTraits(scan, overrides, profile.ageBand);
}
