import { getLocalMonth, type LocalDate, type LocalMonth } from '@tonelle/engine/dates/local-date';
import type {
  CollectionName,
  HistoryCollectionName,
  MemberRecord,
  RecordData,
} from '@tonelle/engine/schemas/collections';
import { parseDatedId } from '@tonelle/engine/schemas/primitives';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { selectIsMonthLoaded, selectRecord, selectRecords } from '../services/sync/record-selectors';
import { useMemberServices } from './contexts';

type WholeCollectionName = Exclude<CollectionName, HistoryCollectionName>;

export function useRecords<Name extends WholeCollectionName>(
  collection: Name,
): readonly MemberRecord<Name>[] {
  return useStore(useMemberServices().records.store, (state) => selectRecords(state, collection));
}

export function useRecord<Name extends WholeCollectionName>(
  collection: Name,
  id: string,
): MemberRecord<Name> | null {
  return useStore(useMemberServices().records.store, (state) => selectRecord(state, collection, id));
}

/** Returns the months in which `collection` has or had records, oldest first, without loading them. */
export function useHistoryMonths(collection: HistoryCollectionName): readonly LocalMonth[] {
  return useStore(useMemberServices().records.store, (state) => state.months[collection]);
}

interface History<Name extends HistoryCollectionName> {
  /** Oldest date first. While `isLoading`, only the records of the months loaded so far. */
  records: readonly MemberRecord<Name>[];
  isLoading: boolean;
}

/** Returns the records dated from `startDate` to `endDate` inclusive, reading only those months from storage. */
export function useHistory<Name extends HistoryCollectionName>(
  collection: Name,
  startDate: LocalDate,
  endDate: LocalDate,
): History<Name> {
  const { records: recordStore } = useMemberServices();
  const months = useStore(
    recordStore.store,
    useShallow((state) =>
      state.months[collection].filter(
        (month) => month >= getLocalMonth(startDate) && month <= getLocalMonth(endDate),
      ),
    ),
  );
  const partitions = useStore(
    recordStore.store,
    useShallow((state) => months.map((month) => selectRecords(state, collection, month))),
  );
  const isLoading = useStore(recordStore.store, (state) =>
    months.some((month) => !selectIsMonthLoaded(state, collection, month)),
  );

  useEffect(() => {
    void recordStore.loadMonths(collection, months);
  }, [recordStore, collection, months]);

  return useMemo(() => {
    const records = partitions
      .flatMap((partition) => partition)
      .filter(({ id }) => parseDatedId(id).date >= startDate && parseDatedId(id).date <= endDate)
      .sort((first, second) => (first.id < second.id ? -1 : 1));
    return { records, isLoading };
  }, [partitions, startDate, endDate, isLoading]);
}

interface RecordWriter {
  /** Shows the edit at once and resolves when it is persisted. Rejects when `id` or `data` is invalid. */
  saveRecord: <Name extends CollectionName>(
    collection: Name,
    id: string,
    data: RecordData<Name>,
  ) => Promise<void>;
  /** Deletes permanently: `id` cannot be saved again. */
  deleteRecord: (collection: CollectionName, id: string) => Promise<void>;
  createUuid: () => string;
}

export function useRecordWriter(): RecordWriter {
  const { records, adapters } = useMemberServices();
  return useMemo(
    () => ({
      saveRecord: (collection, id, data) => records.save(collection, id, data),
      deleteRecord: (collection, id) => records.delete(collection, id),
      createUuid: adapters.createUuid,
    }),
    [records, adapters],
  );
}
