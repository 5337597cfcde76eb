import { useCallback, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import { useDraftActions } from '@/hooks/useDraft';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { useReadOnlyMessage } from '@/hooks/useReadOnlyMessage';
import { useToast } from '@/hooks/useToast';
import type { HapticEvent } from '@/services/haptics/haptics';
import { useServices } from '@/stores/StoresProvider';
import type { Toast } from '@/stores/toastStore';
import {
  applyToolEvent,
  createToolState,
  ITEM_LIMIT_MESSAGE,
  type PointerView,
  type ToolEvent,
  type ToolOutcome,
} from '@core/sceneEditor';

const OUTCOME_FEEDBACK: Record<ToolOutcome, { haptic: HapticEvent; toast?: Toast }> = {
  held: { haptic: 'hold' },
  snapped: { haptic: 'snap' },
  itemAdded: { haptic: 'success' },
  placeholderAdded: {
    haptic: 'success',
    toast: { message: 'Added as a placeholder. It stays out of the cut list.', tone: 'success' },
  },
  pieceTooSmall: {
    haptic: 'error',
    toast: { message: 'Too narrow. Hold on the diagonally opposite corner.', tone: 'danger' },
  },
  itemLimitReached: { haptic: 'error', toast: { message: ITEM_LIMIT_MESSAGE, tone: 'danger' } },
};

/** Runs the tools' state machine on a project's draft. Events are ignored until `view` exists. */
export function useToolMachine(projectId: string, view: PointerView | null) {
  const { createId, haptics } = useServices();
  const { edit, getContent } = useDraftActions(projectId);
  const { unit } = useLengthDisplay();
  const isReadOnly = useReadOnlyMessage(projectId) !== null;
  const showToast = useToast();
  const [toolStore] = useState(() => createStore(() => createToolState(unit)));

  const sendEvent = useCallback(
    (event: ToolEvent) => {
      const content = getContent();
      if (!content || !view) return;
      const context = { content, view, unit, createId, isReadOnly };
      const {
        state,
        content: newContent,
        outcome,
      } = applyToolEvent(toolStore.getState(), event, context);
      if (newContent) edit(() => newContent);
      toolStore.setState(state, true);
      if (!outcome) return;
      const { haptic, toast } = OUTCOME_FEEDBACK[outcome];
      haptics.playFeedback(haptic);
      if (toast) showToast(toast.message, toast.tone);
    },
    [createId, edit, getContent, haptics, isReadOnly, showToast, toolStore, unit, view],
  );
  return { toolStore, sendEvent, isReadOnly };
}
