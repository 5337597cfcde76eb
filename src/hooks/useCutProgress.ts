import { defineCutProgress, defineLastRun } from '@/stores/runs/storedValues';

import { usePersistedValue } from './usePersistedValue';

/** `stepIndex` is the number of cuts made from the project's last run. A new run starts at 0. */
export function useCutProgress(projectId: string) {
  const runId = usePersistedValue(defineLastRun(projectId)).value?.id;
  const { value, isLoaded, updateValue } = usePersistedValue(defineCutProgress(projectId));
  return {
    stepIndex: value && value.runId === runId ? value.stepIndex : 0,
    isLoaded,
    setStepIndex(stepIndex: number): void {
      if (runId) void updateValue(() => ({ runId, stepIndex }));
    },
  };
}
