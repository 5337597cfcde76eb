import type * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountStorage } from '@/services/storage/accountStorage';
import { createSerialQueue } from '@/services/storage/serialQueue';
import { StorageWriteError } from '@/services/storage/storage';

/** A JSON value that one account keeps on this device. It is not synced. */
export interface PersistedValueDefinition<Value> {
  key: string;
  schema: z.ZodType<Value>;
  initialValue: Value;
}

export interface PersistedState<Value> {
  /** `initialValue` until the stored value is read. */
  value: Value;
  /** True once the first read has ended, even if it failed. */
  isLoaded: boolean;
  /**
   * Changes `value` at once, then stores it. It never rejects. `update` must be pure: one that
   * precedes a successful read is applied again to the stored value.
   */
  updateValue(update: (value: Value) => Value): Promise<void>;
  waitUntilLoaded(): Promise<void>;
}

export type PersistedStore<Value> = StoreApi<PersistedState<Value>>;

/** Returns the one store of `definition.key`. */
export type GetPersistedStore = <Value>(
  definition: PersistedValueDefinition<Value>,
) => PersistedStore<Value>;

function createPersistedStore<Value>(
  { key, schema, initialValue }: PersistedValueDefinition<Value>,
  storage: AccountStorage,
  onWriteError: (error: Error) => void,
): PersistedStore<Value> {
  const queue = createSerialQueue();
  /** null once the stored value has been read. Nothing is written before then. */
  let earlyUpdates: ((value: Value) => Value)[] | null = [];

  async function readStoredValue(): Promise<void> {
    if (!earlyUpdates) return;
    const [storedValue = initialValue] = await storage.readValues([key], schema);
    const value = earlyUpdates.reduce<Value>((result, update) => update(result), storedValue);
    earlyUpdates = null;
    store.setState({ value, isLoaded: true });
  }

  async function writeValue(): Promise<void> {
    await readStoredValue();
    await storage.writeValues([[key, store.getState().value]]);
  }

  const firstRead = queue.enqueue(readStoredValue).catch(() => store.setState({ isLoaded: true }));

  const store: PersistedStore<Value> = createStore<PersistedState<Value>>()((set, get) => ({
    value: initialValue,
    isLoaded: false,
    updateValue(update) {
      earlyUpdates?.push(update);
      set({ value: update(get().value) });
      return queue.enqueue(writeValue).catch((cause) => onWriteError(new StorageWriteError(cause)));
    },
    waitUntilLoaded: () => firstRead,
  }));
  return store;
}

export function createPersistedStoreCache(
  storage: AccountStorage,
  onWriteError: (error: Error) => void,
): GetPersistedStore {
  const stores = new Map<string, unknown>();
  return <Value>(definition: PersistedValueDefinition<Value>) => {
    if (!stores.has(definition.key)) {
      stores.set(definition.key, createPersistedStore(definition, storage, onWriteError));
    }
    return stores.get(definition.key) as PersistedStore<Value>;
  };
}
