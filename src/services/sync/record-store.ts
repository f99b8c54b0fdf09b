import type { LocalMonth } from '@tonelle/engine/dates/local-date';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  isHistoryCollection,
  type CollectionName,
  type HistoryCollectionName,
  type RecordData,
} from '@tonelle/engine/schemas/collections';
import type { Mutation, RecordVersion } from '@tonelle/engine/schemas/sync';
import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../../platform/adapters';
import type { KeyValueStore } from '../../platform/storage';
import { Emitter } from '../emitter';
import { MutationQueue, validateVersion, type Validated } from './mutation-queue';
import {
  getPartitionId,
  getPartitionKey,
  listPartitionMonths,
  parsePartition,
  serializePartition,
  type Partition,
  type PartitionId,
} from './partitions';
import { selectLatestScan, type RecordState } from './record-selectors';
import type { SyncCheckpoint } from './sync-checkpoint';

interface Dependencies {
  adapters: Pick<Adapters, 'getTime' | 'createUuid'>;
  values: KeyValueStore;
  checkpoint: SyncCheckpoint;
  reportProblem: (message: string) => void;
}

type EditOrigin = 'member' | 'generated';

interface PartitionGroup<Version> {
  partitionId: PartitionId;
  versions: Version[];
}

function groupByPartition<Version extends Validated<RecordVersion>>(
  versions: readonly Version[],
): Map<string, PartitionGroup<Version>> {
  const groups = new Map<string, PartitionGroup<Version>>();
  for (const version of versions) {
    const partitionId = getPartitionId(version.collection, version.id);
    const key = getPartitionKey(partitionId);
    const group = groups.get(key) ?? { partitionId, versions: [] };
    group.versions.push(version);
    groups.set(key, group);
  }
  return groups;
}

function applyVersions(partition: Partition | undefined, versions: readonly RecordVersion[]): Partition {
  const result = new Map(partition);
  for (const { id, editedAt, data } of versions) {
    if (data === null) result.delete(id);
    else result.set(id, { editedAt, data });
  }
  return result;
}

/**
 * The member's records on this phone. Partitions hold only what the server has confirmed, and the
 * queue is applied over them for reading. An edit is therefore one storage write, and a refused
 * edit reverts by leaving the queue.
 */
export class RecordStore {
  readonly store = createStore<RecordState>(() => ({
    views: {},
    months: { routineCompletions: [], skinChecks: [], scans: [] },
    unsentCount: 0,
  }));
  /** Emits after each edit made on this phone. */
  readonly edits = new Emitter();
  private readonly queue: MutationQueue;
  private readonly partitions = new Map<string, Partition>();
  private readonly knownKeys = new Set<string>();
  /** Keeps a record's identity stable while its data is unchanged, so that memoized rows do not re-render. */
  private readonly recordsByData = new WeakMap<object, { id: string }>();

  constructor(private readonly dependencies: Dependencies) {
    this.queue = new MutationQueue(dependencies.values);
  }

  /** Loads what the first screen needs. The cost does not depend on the length of the member's history. */
  async load(): Promise<void> {
    const storedKeys = await this.dependencies.values.getKeys();
    if ((await this.queue.load(storedKeys)) > 0) {
      this.dependencies.reportProblem('An unsent change was damaged on this phone and could not be kept.');
    }
    for (const key of [...storedKeys, ...groupByPartition(this.queue.list()).keys()]) this.knownKeys.add(key);
    const months = this.listMonths();
    this.store.setState({ months, unsentCount: this.queue.size });

    const wholeCollections = COLLECTION_NAMES.filter((name) => !isHistoryCollection(name));
    await Promise.all([
      this.loadPartitions(wholeCollections.map((collection) => ({ collection, month: null }))),
      this.loadMonths('routineCompletions', months.routineCompletions.slice(-1)),
      this.loadMonths('skinChecks', months.skinChecks.slice(-1)),
      this.loadLatestScan(),
    ]);
  }

  loadMonths(collection: HistoryCollectionName, months: readonly LocalMonth[]): Promise<void> {
    return this.loadPartitions(months.map((month) => ({ collection, month })));
  }

  /**
   * Shows the edit at once and resolves when it is persisted. Rejects when `id` or `data` is invalid.
   *
   * @param origin `generated` marks a default that must lose to any edit that the member made on any device.
   */
  async save<Name extends CollectionName>(
    collection: Name,
    id: string,
    data: RecordData<Name>,
    origin: EditOrigin = 'member',
  ): Promise<void> {
    const { idSchema, dataSchema } = COLLECTIONS[collection];
    await this.enqueue(collection, idSchema.parse(id), dataSchema.parse(data), origin);
  }

  /** Deletes permanently: `id` cannot be saved again. */
  delete(collection: CollectionName, id: string): Promise<void> {
    return this.enqueue(collection, id, null, 'member');
  }

  listUnsent(): Validated<Mutation>[] {
    return this.queue.list();
  }

  /** Loads every partition, and returns the records as the server last confirmed them. */
  async loadConfirmedVersions(): Promise<RecordVersion[]> {
    const { months } = this.store.getState();
    const partitionIds = COLLECTION_NAMES.flatMap((collection) =>
      (isHistoryCollection(collection) ? months[collection] : [null]).map((month) => ({ collection, month })),
    );
    await this.loadPartitions(partitionIds);
    return partitionIds.flatMap((partitionId) =>
      [...(this.partitions.get(getPartitionKey(partitionId)) ?? [])].map(([id, { editedAt, data }]) => ({
        collection: partitionId.collection,
        id,
        editedAt,
        data: { ...data },
      })),
    );
  }

  /** Stores the server's `versions`, then dequeues `answeredMutations`. Calls must not overlap. */
  async applyServerVersions(
    versions: readonly RecordVersion[],
    answeredMutations: readonly Validated<Mutation>[] = [],
  ): Promise<void> {
    const groups = groupByPartition(versions.flatMap((version) => validateVersion(version) ?? []));
    await this.loadPartitions([...groups.values()].map((group) => group.partitionId));
    for (const [key, group] of groups) {
      const partition = applyVersions(this.partitions.get(key), group.versions);
      await this.dependencies.values.set(key, serializePartition(partition));
      this.partitions.set(key, partition);
    }
    const removal = this.queue.remove(answeredMutations);
    this.publishViews([...groups.keys(), ...groupByPartition(answeredMutations).keys()]);
    await removal;
  }

  private async enqueue(
    collection: CollectionName,
    id: string,
    data: Mutation['data'],
    origin: EditOrigin,
  ): Promise<void> {
    const { adapters, checkpoint, reportProblem } = this.dependencies;
    const partitionId = getPartitionId(collection, id);
    const key = getPartitionKey(partitionId);
    if (!this.partitions.has(key)) await this.loadPartitions([partitionId]);

    const previous = this.queue.find(collection, id) ?? this.partitions.get(key)?.get(id);
    if (previous && (previous.data === null || origin === 'generated')) return;
    const serverTime = Math.round(adapters.getTime() + checkpoint.get().clockOffsetMs);
    const editedAt = origin === 'generated' ? 0 : Math.max(serverTime, (previous?.editedAt ?? 0) + 1);

    const write = this.queue.add({ mutationId: adapters.createUuid(), collection, id, editedAt, data });
    this.publishViews([key]);
    // The edit stays queued in memory after a failed write, so it can still reach the server.
    await write.catch(() =>
      reportProblem('This phone couldn’t store your change. Stay online until it has synced.'),
    );
    this.edits.emit();
  }

  private async loadLatestScan(): Promise<void> {
    for (const month of [...this.store.getState().months.scans].reverse()) {
      await this.loadMonths('scans', [month]);
      if (selectLatestScan(this.store.getState())) return;
    }
  }

  private async loadPartitions(partitionIds: readonly PartitionId[]): Promise<void> {
    const missingIds = partitionIds.filter(
      (partitionId) => !this.partitions.has(getPartitionKey(partitionId)),
    );
    await Promise.all(
      missingIds.map(async (partitionId) => {
        const partition = await this.readPartition(partitionId);
        const key = getPartitionKey(partitionId);
        // A concurrent load may have finished first, and a pull may have updated its result.
        if (!this.partitions.has(key)) this.partitions.set(key, partition);
      }),
    );
    this.publishViews(missingIds.map(getPartitionKey));
  }

  /** An unreadable partition reads as empty, and a full pull restores it from the server. */
  private async readPartition(partitionId: PartitionId): Promise<Partition> {
    const { values, checkpoint } = this.dependencies;
    const text = await values.get(getPartitionKey(partitionId)).catch(() => '');
    const partition = text === null ? new Map() : parsePartition(partitionId.collection, text);
    if (partition === null)
      await checkpoint.set({ ...checkpoint.get(), needsFullPull: true, hasPulled: false });
    return partition ?? new Map();
  }

  private publishViews(keys: readonly string[]): void {
    if (keys.length === 0) return;
    const state = this.store.getState();
    const unsentGroups = groupByPartition(this.queue.list());
    const knownKeyCount = this.knownKeys.size;
    const views = { ...state.views };
    for (const key of keys.filter((candidate) => this.partitions.has(candidate))) {
      const partition = applyVersions(this.partitions.get(key), unsentGroups.get(key)?.versions ?? []);
      views[key] = [...partition].map(([id, { data }]) => this.getRecord(id, data));
      if (partition.size > 0) this.knownKeys.add(key);
    }
    const months = this.knownKeys.size === knownKeyCount ? state.months : this.listMonths();
    this.store.setState({ views, months, unsentCount: this.queue.size });
  }

  private getRecord(id: string, data: object): { id: string } {
    const record = this.recordsByData.get(data) ?? { ...data, id };
    this.recordsByData.set(data, record);
    return record;
  }

  private listMonths(): RecordState['months'] {
    return {
      routineCompletions: listPartitionMonths(this.knownKeys, 'routineCompletions'),
      skinChecks: listPartitionMonths(this.knownKeys, 'skinChecks'),
      scans: listPartitionMonths(this.knownKeys, 'scans'),
    };
  }
}
