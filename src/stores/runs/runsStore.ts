import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services/services';
import type { CutList } from '@core/cutList';
import { optimizeCutList, packRun, type OptimizeRun, type RunSettings } from '@core/sheetLayout';

import type { GetPersistedStore } from '../persistedStore';
import { defineLastRun } from './storedValues';

/** Redraws take time from the search, so a better layout is published at most this often. */
const REDRAW_INTERVAL_MS = 600;

interface RunSearch {
  /** null until every board has a layout. */
  bestRun: OptimizeRun | null;
  /** From 0 to 1. */
  fraction: number;
}

export interface RunsState {
  /** The runs in progress, by project id. */
  searches: Record<string, RunSearch | undefined>;
  /** Resolves with true once the run is stored, or with false if it was cancelled. */
  executeRun(projectId: string, cutList: CutList, settings: RunSettings): Promise<boolean>;
  /** Discards the search. The project keeps its previous run. */
  cancelRun(projectId: string): void;
  cancelAllRuns(): void;
  /** Replaces the project's last run. */
  saveRun(projectId: string, run: OptimizeRun): void;
}

export function createRunsStore(
  { scheduler, clock, createId }: Services,
  getPersistedStore: GetPersistedStore,
) {
  const controllers = new Map<string, AbortController>();

  return createStore<RunsState>()((set, get) => {
    function setSearch(projectId: string, search: RunSearch | undefined): void {
      set({ searches: { ...get().searches, [projectId]: search } });
    }

    function saveRun(projectId: string, run: OptimizeRun): void {
      const storedRun = { ...packRun(run), id: createId(), createdAt: clock.now().toISOString() };
      const { updateValue } = getPersistedStore(defineLastRun(projectId)).getState();
      void updateValue(() => storedRun);
    }

    function cancelRun(projectId: string): void {
      controllers.get(projectId)?.abort();
      setSearch(projectId, undefined);
    }

    function cancelAllRuns(): void {
      for (const projectId of controllers.keys()) cancelRun(projectId);
    }

    async function executeRun(projectId: string, cutList: CutList, settings: RunSettings) {
      cancelRun(projectId);
      const controller = new AbortController();
      const { signal } = controller;
      controllers.set(projectId, controller);
      let bestRun: OptimizeRun | null = null;
      let nextRedrawMs = 0;

      function onProgress(run: OptimizeRun, fraction: number): void {
        if (signal.aborted) return;
        const timeMs = scheduler.getTimeMs();
        if (timeMs >= nextRedrawMs) {
          bestRun = run;
          nextRedrawMs = timeMs + REDRAW_INTERVAL_MS;
        }
        setSearch(projectId, { bestRun, fraction });
      }

      setSearch(projectId, { bestRun, fraction: 0 });
      try {
        const run = await optimizeCutList(cutList, settings, { ...scheduler, signal, onProgress });
        if (!signal.aborted) saveRun(projectId, run);
        return !signal.aborted;
      } finally {
        if (!signal.aborted) setSearch(projectId, undefined);
      }
    }

    return { searches: {}, executeRun, cancelRun, cancelAllRuns, saveRun };
  });
}

export type RunsStore = ReturnType<typeof createRunsStore>;
