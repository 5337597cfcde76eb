import { useNavigationState } from '@react-navigation/native';

import type { RootParamList } from '@/navigation/routes';

const NON_EDITOR_ROUTE_NAMES: string[] = [
  'OptimizeProject',
  'Share',
  'SheetLayout',
] satisfies (keyof RootParamList)[];

/** Whether an editor of this project is beneath `routeName`. That editor then saves the draft. */
export function useHasEditor(projectId: string, routeName: 'CutList' | 'Quote'): boolean {
  return useNavigationState(({ routes }) => {
    const routeIndex = routes.findIndex(({ name }) => name === routeName);
    return routes
      .slice(0, routeIndex)
      .filter(({ params }) => params && 'projectId' in params && params.projectId === projectId)
      .some(({ name }) => !NON_EDITOR_ROUTE_NAMES.includes(name));
  });
}
