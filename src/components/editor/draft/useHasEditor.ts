import { useNavigationState } from '@react-navigation/native';
import takeWhile from 'lodash/takeWhile';

import type { RootParamList } from '@/navigation/routes';

/** The screens that can offer Save and ask before a draft is left. */
const EDITOR_ROUTE_NAMES: string[] = [
  'PlanEditor',
  'BuildEditor',
  'CutList',
  'Quote',
] satisfies (keyof RootParamList)[];

/**
 * Whether an editor of this project is beneath `routeName`, or anywhere in a stack that lacks
 * `routeName`. That editor then saves the draft.
 */
export function useHasEditor(projectId: string, routeName: 'CutList' | 'Quote'): boolean {
  return useNavigationState(({ routes }) =>
    takeWhile(routes, ({ name }) => name !== routeName)
      .filter(({ params }) => params && 'projectId' in params && params.projectId === projectId)
      .some(({ name }) => EDITOR_ROUTE_NAMES.includes(name)),
  );
}
