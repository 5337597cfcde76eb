import { useNavigationState } from '@react-navigation/native';

import type { RootParamList } from '@/navigation/routes';

const NON_EDITOR_ROUTE_NAMES: string[] = [
  'OptimizeProject',
  'SheetLayout',
] satisfies (keyof RootParamList)[];

/** Whether an editor of this project is beneath the cut list. That editor then saves the draft. */
export function useHasEditor(projectId: string): boolean {
  return useNavigationState(({ routes }) => {
    const cutListIndex = routes.findIndex(({ name }) => name === 'CutList');
    return routes
      .slice(0, cutListIndex)
      .filter(({ params }) => params && 'projectId' in params && params.projectId === projectId)
      .some(({ name }) => !NON_EDITOR_ROUTE_NAMES.includes(name));
  });
}
