import { useDraftActions } from '@/hooks/useDraft';
import { updateItem } from '@core/sceneEditor';
import type { SceneItem } from '@core/types';

import type { ItemIds } from './editedItem';

/**
 * Returns the function that commits every change of an item's params: a typed value, a finished
 * drag, a stepper tap or a fix. Consecutive calls with the same `mergeKey` are one edit.
 */
export function useCommitParamEdit({ projectId, itemId }: ItemIds) {
  const { edit } = useDraftActions(projectId);
  return (update: (item: SceneItem) => SceneItem, mergeKey?: string): void =>
    edit((content) => updateItem(content, itemId, update), { mergeKey });
}
