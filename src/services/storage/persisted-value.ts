import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../../platform/storage';
import { parseStoredJson } from './parse-stored-json';

/** A small value that stays on this phone and survives a restart. */
export interface PersistedValue<Value> {
  store: StoreApi<{ value: Value }>;
  get: () => Value;
  /** Updates `store` at once, and resolves when the value is persisted. */
  set: (value: Value) => Promise<void>;
}

/** Loads the value of `key`. A missing or corrupt one reads as `defaultValue`. */
export async function loadPersistedValue<Value>(
  values: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): Promise<PersistedValue<Value>> {
  const text = await values.get(key);
  const storedValue = text === null ? null : parseStoredJson(text, schema);
  const store = createStore<{ value: Value }>(() => ({ value: storedValue ?? defaultValue }));
  return {
    store,
    get: () => store.getState().value,
    set: (value) => {
      // The write starts first, so that a write made by a subscriber is ordered after it.
      const write = values.set(key, JSON.stringify(value));
      store.setState({ value });
      return write;
    },
  };
}
