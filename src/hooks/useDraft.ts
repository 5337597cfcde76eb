import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { DraftActions } from '@/stores/drafts/draftsStore';
import { useAccountStores } from '@/stores/StoresProvider';
import type { ProjectContent } from '@core/types';

export function useDraftActions(projectId: string): DraftActions {
  const { drafts } = useAccountStores();
  return useMemo(() => drafts.getState().getDraftActions(projectId), [drafts, projectId]);
}

/** Returns a function that starts an unsaved project and returns its id. */
export function useCreateDraft(): (content: ProjectContent) => string {
  return useStore(useAccountStores().drafts, (state) => state.createDraft);
}
