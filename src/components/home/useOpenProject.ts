import { useCallback } from 'react';

import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { ProjectSummary } from '@/stores/projects/projectSummary';

/** Returns a function that opens a saved project or a draft in its editor. */
export function useOpenProject() {
  const navigation = useRootNavigation();
  return useCallback(
    ({ id, content }: Pick<ProjectSummary, 'id' | 'content'>) =>
      navigation.navigate(content.kind === 'build' ? 'BuildEditor' : 'PlanEditor', {
        projectId: id,
      }),
    [navigation],
  );
}
