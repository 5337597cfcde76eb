import type { ProjectTransfer } from './projectTransfer';
import { createUnreachableError, isRefusal, isServerError, type ApiError } from '../api/apiError';
import { rejectOnTimeout, REQUEST_TIMEOUT_MS, TRANSFER_TIMEOUT_MS } from '../api/timeout';
import { createEmitter, type Unsubscribe } from '../device/emitter';
import type { PhotoQueue } from '../photos/photoQueue';
import type { ProjectRepository, RecordChange } from '../projects/projectRepository';
import type { Services } from '../services';
import { createSerialQueue, type SerialQueue } from '../storage/serialQueue';
import { UserFacingError } from '../userFacingError';

export const POLL_INTERVAL_MS = 30_000;
export const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface SyncState {
  isRunning: boolean;
  /** Why the last run failed, written for the user. null after a successful run. */
  errorMessage: string | null;
  /** The end of the last successful run since launch. */
  lastSyncedAt: string | null;
  /** The server's reason for each refused `revisionId` or `PhotoChange.id`. */
  refusals: Record<string, string>;
}

export function isFirstSyncRunning({ isRunning, lastSyncedAt, errorMessage }: SyncState): boolean {
  return isRunning && lastSyncedAt === null && errorMessage === null;
}

/** Decides when to sync, and keeps one request in flight at a time. */
export interface SyncEngine {
  /** Call it after the repository has loaded. */
  start(): void;
  stop(): void;
  /** Resolves when a run that starts after this call has ended. It never rejects. */
  requestSync(): Promise<void>;
  /** Lets the next run send the refused changes again. */
  clearRefusals(): void;
  /** Resolves once the server has the project's current revision, or rejects within 10 s. */
  pushProject(projectId: string): Promise<void>;
  /** Runs a task that exchanges project rows while no other sync request is in flight. */
  enqueueTransfer: SerialQueue['enqueue'];
  /** Adds a step to the end of every run. A rejection fails the run, which is then retried. */
  addTask(task: () => Promise<void>): void;
  getState(): SyncState;
  subscribe(listener: () => void): Unsubscribe;
}

interface SyncEngineOptions {
  services: Pick<Services, 'connectivity' | 'appLifecycle' | 'clock' | 'crashReporter'>;
  repository: ProjectRepository;
  transfer: ProjectTransfer;
  photoQueue: PhotoQueue;
  hasValidSession(): boolean;
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { repository, transfer, photoQueue, hasValidSession } = options;
  const { connectivity, appLifecycle, clock, crashReporter } = options.services;
  const queue = createSerialQueue();
  const stateChanges = createEmitter();
  const tasks: (() => Promise<void>)[] = [];
  let state: SyncState = { isRunning: false, errorMessage: null, lastSyncedAt: null, refusals: {} };
  let isStarted = false;
  let failureCount = 0;
  let queuedRun: Promise<void> | null = null;
  let subscriptions: Unsubscribe[] = [];
  let cancelTimer: (() => void) | undefined;

  function setState(changes: Partial<SyncState>): void {
    state = { ...state, ...changes };
    stateChanges.emit();
  }

  /** A retry waits longer, so that a large project also gets through a slow connection. */
  function getTimeoutMs(): number {
    return failureCount === 0 ? REQUEST_TIMEOUT_MS : TRANSFER_TIMEOUT_MS;
  }

  async function sendUnlessRefused(changeId: string, send: () => Promise<void>): Promise<void> {
    if (changeId in state.refusals) return;
    try {
      await send();
    } catch (error) {
      if (!isRefusal(error)) throw error;
      setState({ refusals: { ...state.refusals, [changeId]: error.message } });
    }
  }

  async function pushRevision(projectId: string): Promise<void> {
    const record = repository.getRecord(projectId);
    if (!record?.isDirty) return;
    const send = () => transfer.pushRecord(record, getTimeoutMs());
    await sendUnlessRefused(record.row.revisionId, send);
  }

  /** A dirty project may not exist on the server yet, so its photo waits. */
  async function pushPhoto(projectId: string): Promise<void> {
    const record = repository.getRecord(projectId);
    const change = record?.photoChange;
    if (!change || record.isDirty) return;
    await sendUnlessRefused(change.id, () => photoQueue.pushPhotoChange(projectId, change));
  }

  /** A 5xx or a refusal may be specific to one step, so it fails the run only after the rest. */
  async function runSteps(): Promise<void> {
    const records = repository.getRecords();
    const dirtyIds = records.filter((record) => record.isDirty).map(({ row }) => row.id);
    const photoIds = records.filter((record) => record.photoChange).map(({ row }) => row.id);
    const steps = [
      ...dirtyIds.map((id) => () => pushRevision(id)),
      () => transfer.pullRows(getTimeoutMs()),
      ...tasks,
      ...photoIds.map((id) => () => pushPhoto(id)),
    ];
    let stepError: ApiError | undefined;
    for (const step of steps) {
      if (!isStarted) return;
      try {
        await step();
      } catch (error) {
        if (!isServerError(error) && !isRefusal(error)) throw error;
        stepError = error;
      }
    }
    if (stepError) throw stepError;
  }

  async function runSync(): Promise<void> {
    queuedRun = null;
    cancelTimer?.();
    if (!isStarted || !connectivity.isOnline() || !hasValidSession()) return;
    setState({ isRunning: true });
    try {
      await runSteps();
      failureCount = 0;
      setState({ isRunning: false, errorMessage: null, lastSyncedAt: clock.now().toISOString() });
    } catch (error) {
      const isExpected = error instanceof UserFacingError;
      if (!isExpected) crashReporter.recordError(error);
      failureCount += 1;
      setState({ isRunning: false, errorMessage: isExpected ? error.message : "Couldn't sync." });
    }
    if (isStarted) cancelTimer = clock.startTimer(requestSync, getNextDelayMs(failureCount));
  }

  function requestSync(): Promise<void> {
    queuedRun ??= queue.enqueue(runSync);
    return queuedRun;
  }

  async function pushUntilClean(projectId: string): Promise<void> {
    let record = repository.getRecord(projectId);
    while (record?.isDirty) {
      await transfer.pushRecord(record, REQUEST_TIMEOUT_MS);
      record = repository.getRecord(projectId);
    }
  }

  return {
    start() {
      isStarted = true;
      subscriptions = [
        connectivity.subscribe(requestSync),
        appLifecycle.subscribeToForeground(requestSync),
        repository.subscribe((changes) => {
          if (changes.some(isLocalChange)) void requestSync();
        }),
      ];
      void requestSync();
    },
    stop() {
      isStarted = false;
      cancelTimer?.();
      for (const unsubscribe of subscriptions) unsubscribe();
    },
    requestSync,
    clearRefusals: () => setState({ refusals: {} }),
    async pushProject(projectId) {
      if (!repository.getRecord(projectId)?.isDirty) return;
      if (!connectivity.isOnline()) throw createUnreachableError();
      await rejectOnTimeout(queue.enqueue(() => pushUntilClean(projectId)));
    },
    enqueueTransfer: queue.enqueue,
    addTask: (task) => void tasks.push(task),
    getState: () => state,
    subscribe: stateChanges.subscribe,
  };
}

function getNextDelayMs(failureCount: number): number {
  if (failureCount === 0) return POLL_INTERVAL_MS;
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

function isLocalChange({ previous, current }: RecordChange): boolean {
  if (!current) return false;
  const isNewRevision = current.isDirty && current.row.revisionId !== previous?.row.revisionId;
  const isNewPhoto = current.photoChange !== null && current.photoChange !== previous?.photoChange;
  return isNewRevision || isNewPhoto;
}
