import { useMemo } from 'react';

import { defineLastRun, type StoredRun } from '@/stores/runs/storedValues';
import { isRunCurrent, unpackRun, type OptimizeRun } from '@core/sheetLayout';

import { isCutListComplete, useCutList } from './useCutList';
import { usePersistedValue } from './usePersistedValue';

/** Several mounted screens show the same run. */
const runCache = new WeakMap<StoredRun, OptimizeRun>();

function getRun(storedRun: StoredRun): OptimizeRun {
  const run = runCache.get(storedRun) ?? unpackRun(storedRun);
  runCache.set(storedRun, run);
  return run;
}

/** The project's last finished run. Unless `isCurrent`, it must not be exported or cut from. */
export function useLastRun(projectId: string) {
  const project = useCutList(projectId);
  const { value: storedRun, isLoaded } = usePersistedValue(defineLastRun(projectId));
  const run = storedRun && getRun(storedRun);
  const cutList = project && isCutListComplete(project) ? project.cutList : null;
  const isCurrent = useMemo(
    () => run !== null && cutList !== null && isRunCurrent(run, cutList),
    [run, cutList],
  );
  return { run, isCurrent, isLoaded };
}
