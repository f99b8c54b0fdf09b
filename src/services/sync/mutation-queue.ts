import { COLLECTIONS, isCollectionName, type CollectionName } from '@tonelle/engine/schemas/collections';
import { mutationSchema, type Mutation, type RecordVersion } from '@tonelle/engine/schemas/sync';
import type { KeyValueStore } from '../../platform/storage';
import { parseStoredJson } from '../storage/parse-stored-json';

const KEY_PREFIX = 'queue/';

export type Validated<Version extends RecordVersion> = Version & { collection: CollectionName };

/** Returns null for a collection or data that this version of the app does not know. */
export function validateVersion<Version extends RecordVersion>(version: Version): Validated<Version> | null {
  const { collection } = version;
  if (!isCollectionName(collection)) return null;
  const data = version.data === null ? null : COLLECTIONS[collection].dataSchema.safeParse(version.data).data;
  return data === undefined ? null : { ...version, collection, data };
}

function getKey(collection: string, id: string): string {
  return `${KEY_PREFIX}${collection}/${id}`;
}

/** The unsent edits. Each record keeps only its latest edit, under its own storage key. */
export class MutationQueue {
  private readonly mutations = new Map<string, Validated<Mutation>>();

  constructor(private readonly values: KeyValueStore) {}

  /** Loads the entries among `storedKeys`, and returns how many were corrupt and are dropped. */
  async load(storedKeys: readonly string[]): Promise<number> {
    const keys = storedKeys.filter((key) => key.startsWith(KEY_PREFIX));
    await Promise.all(
      keys.map(async (key) => {
        const parsed = parseStoredJson((await this.values.get(key)) ?? '', mutationSchema);
        const mutation = parsed && validateVersion(parsed);
        if (mutation) this.mutations.set(key, mutation);
      }),
    );
    const corruptKeys = keys.filter((key) => !this.mutations.has(key));
    await this.values.remove(corruptKeys);
    return corruptKeys.length;
  }

  get size(): number {
    return this.mutations.size;
  }

  find(collection: CollectionName, id: string): Validated<Mutation> | undefined {
    return this.mutations.get(getKey(collection, id));
  }

  /** Returns the mutations, oldest edit first. */
  list(): Validated<Mutation>[] {
    return [...this.mutations.values()].sort((first, second) => first.editedAt - second.editedAt);
  }

  /** Adds `mutation` at once, and resolves when it is persisted. */
  add(mutation: Validated<Mutation>): Promise<void> {
    const key = getKey(mutation.collection, mutation.id);
    this.mutations.set(key, mutation);
    return this.values.set(key, JSON.stringify(mutation));
  }

  /** Removes each of `sentMutations` unless a later edit of its record has replaced it. */
  remove(sentMutations: readonly Validated<Mutation>[]): Promise<void> {
    const keys = sentMutations
      .filter(({ collection, id, mutationId }) => this.find(collection, id)?.mutationId === mutationId)
      .map(({ collection, id }) => getKey(collection, id));
    for (const key of keys) this.mutations.delete(key);
    return this.values.remove(keys);
  }
}
