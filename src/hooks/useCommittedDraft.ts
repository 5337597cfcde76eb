import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccountStores } from '@/stores/StoresProvider';
import type { ProjectContent } from '@core/types';

import { useFocusedStore } from './useFocusedStore';

export interface DraftView {
  content: ProjectContent;
  /** Whether a saved project has this id. */
  isSaved: boolean;
  /** Whether the content differs from what was last saved, or from what `createDraft` received. */
  hasUnsavedChanges: boolean;
  canUndo: boolean;
  canRedo: boolean;
}

/**
 * The project as edited, or null if it is gone. Neither the preview of a drag nor an edit on
 * another screen causes a render.
 */
export function useCommittedDraft(projectId: string): DraftView | null {
  const { drafts, projects } = useAccountStores();
  const savedContent = useStore(projects, (state) => state.projectsById[projectId]?.content);
  return useStore(
    useFocusedStore(drafts),
    useShallow((state) => {
      const draft = state.drafts[projectId];
      const content = draft?.content ?? savedContent;
      if (!content) return null;
      return {
        content,
        isSaved: savedContent !== undefined,
        hasUnsavedChanges: draft?.isEdited ?? false,
        canUndo: Boolean(draft?.undoStack.length),
        canRedo: Boolean(draft?.redoStack.length),
      };
    }),
  );
}

/** A value from the preview of a drag, or undefined while nothing is dragged. */
export function usePreviewValue<Value>(
  projectId: string,
  selectValue: (content: ProjectContent) => Value,
): Value | undefined {
  return useStore(useAccountStores().drafts, (state) => {
    const previewContent = state.drafts[projectId]?.previewContent;
    return previewContent ? selectValue(previewContent) : undefined;
  });
}
