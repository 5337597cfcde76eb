import { projectRecordSchema, type ProjectRecord } from './projectRecord';
import { createEmitter, type Unsubscribe } from '../device/emitter';
import type { AccountStorage } from '../storage/accountStorage';
import { createSerialQueue } from '../storage/serialQueue';

const KEY_PREFIX = 'projects/';

/** A null record removes the project from the device. */
export type RecordWrite = [projectId: string, record: ProjectRecord | null];

export type CommitWrites = (writes: RecordWrite[]) => Promise<void>;

export interface RecordChange {
  projectId: string;
  previous: ProjectRecord | null;
  current: ProjectRecord | null;
}

/** One account's project records. Memory changes only after storage has accepted the write. */
export interface ProjectRepository {
  loadRecords(): Promise<{ unreadableCount: number }>;
  getRecord(projectId: string): ProjectRecord | undefined;
  /** Includes the deletions that are not pushed yet. */
  getRecords(): ProjectRecord[];
  /** No other update runs between the call to `getWrites` and the end of its writes. */
  updateRecords(getWrites: () => RecordWrite[]): Promise<void>;
  /** Like `updateRecords`, for a `task` whose writes must reach storage in a given order. */
  runExclusive<Result>(task: (commit: CommitWrites) => Promise<Result>): Promise<Result>;
  subscribe(listener: (changes: RecordChange[]) => void): Unsubscribe;
}

export function createProjectRepository(storage: AccountStorage): ProjectRepository {
  const records = new Map<string, ProjectRecord>();
  const changes = createEmitter<RecordChange[]>();
  const queue = createSerialQueue();

  function applyWrite([projectId, current]: RecordWrite): RecordChange {
    const previous = records.get(projectId) ?? null;
    if (current) records.set(projectId, current);
    else records.delete(projectId);
    return { projectId, previous, current };
  }

  async function commitWrites(writes: RecordWrite[]): Promise<void> {
    if (writes.length === 0) return;
    const entries = writes.map(([id, record]): RecordWrite => [KEY_PREFIX + id, record]);
    const updates = entries.filter(([, record]) => record !== null);
    const removedKeys = entries.filter(([, record]) => record === null).map(([key]) => key);
    if (updates.length > 0) await storage.writeValues(updates);
    if (removedKeys.length > 0) await storage.removeValues(removedKeys);
    changes.emit(writes.map(applyWrite));
  }

  return {
    loadRecords: () =>
      queue.enqueue(async () => {
        const keys = await storage.getKeys(KEY_PREFIX);
        const loaded = await storage.readValues(keys, projectRecordSchema);
        changes.emit(loaded.map((record) => applyWrite([record.row.id, record])));
        return { unreadableCount: keys.length - loaded.length };
      }),
    getRecord: (projectId) => records.get(projectId),
    getRecords: () => [...records.values()],
    updateRecords: (getWrites) => queue.enqueue(() => commitWrites(getWrites())),
    runExclusive: (task) => queue.enqueue(() => task(commitWrites)),
    subscribe: changes.subscribe,
  };
}
