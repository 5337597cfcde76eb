import { useAccessGate } from '@/hooks/useAccess';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useToast } from '@/hooks/useToast';
import { useAccountStores, useServices } from '@/stores/StoresProvider';
import type { CutList } from '@core/cutList';
import type { RunSettings } from '@core/sheetLayout';

/**
 * Returns the function through which every run starts, once `findRunProblems` finds none. It opens
 * the sheet layout. Only a completed run uses the free allowance.
 */
export function useStartRun(projectId: string) {
  const navigation = useRootNavigation();
  const { access, runs } = useAccountStores();
  const { crashReporter, haptics } = useServices();
  const runWithAccess = useAccessGate();
  const showToast = useToast();

  async function executeRun(cutList: CutList, settings: RunSettings): Promise<void> {
    navigation.navigate('SheetLayout', { projectId }, { pop: true });
    try {
      const isCompleted = await runs.getState().executeRun(projectId, cutList, settings);
      if (!isCompleted) return;
      access.getState().recordUsage('optimizeRun');
      haptics.playFeedback('success');
    } catch (error) {
      crashReporter.recordError(error);
      showToast("The layout couldn't be finished. Try again.", 'danger');
    }
  }

  return (cutList: CutList, settings: RunSettings): void => {
    runWithAccess({ kind: 'optimizeRun' }, () => void executeRun(cutList, settings));
  };
}
