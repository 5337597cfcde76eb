import { useStore } from 'zustand';

import { useProject } from '@/hooks/useProjects';
import { useAccountStores } from '@/stores/StoresProvider';

import { describeShareStatus, type RevisionMatch } from './describeShareStatus';
import { useShareLink } from './useShareLinks';

export function useShareState(projectId: string) {
  const link = useShareLink(projectId);
  const project = useProject(projectId);
  const isEdited = useStore(useAccountStores().drafts, (state) => projectId in state.editedDrafts);

  function getRevisionMatch(): RevisionMatch {
    if (!project || isEdited) return 'unsaved';
    if (project.isDirty) return 'unsynced';
    return project.revision.revisionId === link?.projectRevisionId ? 'same' : 'different';
  }

  const match = getRevisionMatch();
  return {
    link,
    liveLink: link?.status === 'revoked' ? undefined : link,
    match,
    /** Whether the server lacks something that is on this device. */
    hasLocalChanges: match === 'unsaved' || match === 'unsynced',
  };
}

/** The badge of a project's card and its explanation, or null without a live link. */
export function useShareFlag(projectId: string) {
  const { liveLink, match } = useShareState(projectId);
  if (!liveLink) return null;
  const { badgeLabel, tone, explanation } = describeShareStatus(liveLink, match);
  return { badge: { label: badgeLabel, tone }, explanation };
}
