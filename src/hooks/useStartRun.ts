import { useAccountStores, useServices } from '@/stores/StoresProvider';
import type { CutList } from '@core/cutList';
import type { RunSettings } from '@core/sheetLayout';

import { useRootNavigation } from './useRootNavigation';
import { useToast } from './useToast';

/**
 * Returns the function through which every run starts, once `findRunProblems` finds none. It opens
 * the sheet layout, and never rejects.
 */
export function useStartRun(projectId: string) {
  const navigation = useRootNavigation();
  const { runs } = useAccountStores();
  const { crashReporter, haptics } = useServices();
  const showToast = useToast();

  return async (cutList: CutList, settings: RunSettings): Promise<void> => {
    navigation.navigate('SheetLayout', { projectId }, { pop: true });
    try {
      const isCompleted = await runs.getState().executeRun(projectId, cutList, settings);
      if (isCompleted) haptics.playFeedback('success');
    } catch (error) {
      crashReporter.recordError(error);
      showToast("The layout couldn't be finished. Try again.", 'danger');
    }
  };
}
