import type * as z from 'zod';

import type { Services } from '../services';
import { parseStoredJson } from './parseStoredJson';
import { createSerialQueue } from './serialQueue';
import { StorageWriteError, type StorageEntry } from './storage';

/**
 * One user's JSON values. Operations run in call order, and a failed write rejects with a
 * `StorageWriteError`.
 */
export interface AccountStorage {
  getKeys(prefix: string): Promise<string[]>;
  /** Omits a value that fails `schema`, after copying its text to a key under `unreadable/`. */
  readValues<Value>(keys: string[], schema: z.ZodType<Value>): Promise<Value[]>;
  writeValues(entries: [key: string, value: unknown][]): Promise<void>;
  removeValues(keys: string[]): Promise<void>;
  /** Removes all of the user's values, and ignores every later write. */
  eraseAll(): Promise<void>;
}

export function createAccountStorage(
  { storage, crashReporter }: Pick<Services, 'storage' | 'crashReporter'>,
  userId: string,
): AccountStorage {
  const scope = `users/${userId}/`;
  const queue = createSerialQueue();
  let isErased = false;

  const addScope = (key: string) => scope + key;
  const removeScope = (key: string) => key.slice(scope.length);

  async function listKeys(prefix: string): Promise<string[]> {
    const keys = await storage.getKeys();
    return keys.filter((key) => key.startsWith(addScope(prefix))).map(removeScope);
  }

  async function readValues<Value>(keys: string[], schema: z.ZodType<Value>): Promise<Value[]> {
    const values: Value[] = [];
    for (const [key, text] of await storage.getEntries(keys.map(addScope))) {
      const value = parseStoredJson(text, schema);
      if (value === undefined) await backUpUnreadableText(removeScope(key), text);
      else values.push(value);
    }
    return values;
  }

  async function backUpUnreadableText(key: string, text: string): Promise<void> {
    crashReporter.recordError(new Error(`stored value at key "${key}" failed its schema`));
    await storage.setEntries([[addScope(`unreadable/${key}`), text]]);
  }

  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    return queue.enqueue(async () => {
      try {
        if (!isErased) await write();
      } catch (cause) {
        crashReporter.recordError(cause);
        throw new StorageWriteError(cause);
      }
    });
  }

  return {
    getKeys: (prefix) => queue.enqueue(() => listKeys(prefix)),
    readValues: (keys, schema) => queue.enqueue(() => readValues(keys, schema)),
    writeValues: (entries) =>
      enqueueWrite(() =>
        storage.setEntries(
          entries.map(([key, value]): StorageEntry => [addScope(key), JSON.stringify(value)]),
        ),
      ),
    removeValues: (keys) => enqueueWrite(() => storage.removeEntries(keys.map(addScope))),
    eraseAll: () =>
      enqueueWrite(async () => {
        isErased = true;
        await storage.removeEntries((await listKeys('')).map(addScope));
      }),
  };
}
