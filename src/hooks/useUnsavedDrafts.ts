import orderBy from 'lodash/orderBy';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useAccountStores } from '@/stores/StoresProvider';
import type { ProjectContent } from '@core/types';

export interface UnsavedDraft {
  id: string;
  content: ProjectContent;
  updatedAt: string;
  /** False if the project was never saved, or was deleted on another device. */
  isSaved: boolean;
}

/** Every draft with unsaved changes, most recent first. A drag's preview causes no render. */
export function useUnsavedDrafts(): UnsavedDraft[] {
  const { drafts, projects } = useAccountStores();
  const editedDrafts = useStore(drafts, (state) => state.editedDrafts);
  const projectsById = useStore(projects, (state) => state.projectsById);
  return useMemo(() => {
    const unsavedDrafts = Object.entries(editedDrafts).map(([id, { content, updatedAt }]) => ({
      id,
      content,
      updatedAt,
      isSaved: id in projectsById,
    }));
    return orderBy(unsavedDrafts, 'updatedAt', 'desc');
  }, [editedDrafts, projectsById]);
}
