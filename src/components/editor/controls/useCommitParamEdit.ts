import isEqual from 'lodash/isEqual';
import { useRef } from 'react';

import { useAccess, useAccessGate } from '@/hooks/useAccess';
import { useDraftActions } from '@/hooks/useDraft';
import { findItem, updateItem } from '@core/sceneEditor';
import type { ProjectContent, SceneItem } from '@core/types';

import type { ItemIds } from './useEditedItem';

interface ParamEditOptions {
  /** Consecutive calls with the same key are one edit. */
  mergeKey?: string;
  /** Runs after the edit, which the Paywall may defer or prevent. */
  onApplied?: () => void;
}

/**
 * Returns the function that commits every change of an item's params: a typed value, a finished
 * drag, a stepper tap or a fix. Each edit that changes the item uses one of the free allowance.
 */
export function useCommitParamEdit({ projectId, itemId }: ItemIds) {
  const { edit, cancelPreview, getContent } = useDraftActions(projectId);
  const recordUsage = useAccess((access) => access.recordUsage);
  const runWithAccess = useAccessGate();
  const lastEdit = useRef<{ mergeKey?: string; result?: ProjectContent | null }>({});

  return (update: (item: SceneItem) => SceneItem, options: ParamEditOptions = {}): void => {
    const { mergeKey, onApplied } = options;
    cancelPreview();
    const content = getContent();
    const item = content && findItem(content, itemId);
    if (!item || isEqual(update(item), item)) return;

    function applyEdit() {
      edit((current) => updateItem(current, itemId, update), { mergeKey });
      lastEdit.current = { mergeKey, result: getContent() };
      onApplied?.();
    }

    const continuesLastEdit =
      mergeKey !== undefined &&
      mergeKey === lastEdit.current.mergeKey &&
      content === lastEdit.current.result;
    if (continuesLastEdit) return applyEdit();

    runWithAccess({ kind: 'paramEdit' }, () => {
      applyEdit();
      recordUsage('paramEdit');
    });
  };
}
