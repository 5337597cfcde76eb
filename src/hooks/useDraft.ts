import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getReadOnlyReason, type ReadOnlyReason } from '@/services/projects/projectContent';
import type { DraftActions } from '@/stores/drafts/draftsStore';
import { useAccountStores } from '@/stores/StoresProvider';
import type { ProjectContent } from '@core/types';

export interface DraftView {
  /** Includes the preview of a drag. */
  content: ProjectContent;
  /** Whether a saved project has this id. */
  isSaved: boolean;
  /** Whether the content differs from what was last saved, or from what `createDraft` received. */
  hasUnsavedChanges: boolean;
  readOnlyReason: ReadOnlyReason | null;
  canUndo: boolean;
  canRedo: boolean;
}

/** The project as the maker is editing it, or null if it is gone. */
export function useDraft(projectId: string): DraftView | null {
  const { drafts, projects } = useAccountStores();
  const draft = useStore(drafts, (state) => state.drafts[projectId]);
  const savedContent = useStore(projects, (state) => state.projectsById[projectId]?.content);
  return useMemo(() => {
    const content = draft?.previewContent ?? draft?.content ?? savedContent;
    if (!content) return null;
    return {
      content,
      isSaved: savedContent !== undefined,
      hasUnsavedChanges: draft?.isEdited ?? false,
      readOnlyReason: getReadOnlyReason(content),
      canUndo: Boolean(draft?.undoStack.length),
      canRedo: Boolean(draft?.redoStack.length),
    };
  }, [draft, savedContent]);
}

export function useDraftActions(projectId: string): DraftActions {
  const { drafts } = useAccountStores();
  return useMemo(() => drafts.getState().getDraftActions(projectId), [drafts, projectId]);
}

/** Returns a function that starts an unsaved project and returns its id. */
export function useCreateDraft(): (content: ProjectContent) => string {
  return useStore(useAccountStores().drafts, (state) => state.createDraft);
}
