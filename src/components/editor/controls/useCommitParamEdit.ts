import { useDraftActions } from '@/hooks/useDraft';

import { updateItem, type ItemIds, type ItemUpdate } from './editedItem';

/**
 * Returns the function that commits every change of an item's params: a typed value, a finished
 * drag, a stepper tap or a fix. Consecutive calls with the same `mergeKey` are one edit.
 */
export function useCommitParamEdit({ projectId, itemId }: ItemIds) {
  const { edit } = useDraftActions(projectId);
  return (update: ItemUpdate, mergeKey?: string): void =>
    edit((content) => updateItem(content, itemId, update), { mergeKey });
}
