import { getReadOnlyReason, NEWER_APP_MESSAGE } from '@/services/projects/projectContent';

import { useCommittedDraft } from './useCommittedDraft';

/** Why the project cannot be edited, or null when it can. Every editing control reads this. */
export function useReadOnlyMessage(projectId: string): string | null {
  const draft = useCommittedDraft(projectId);
  return draft && getReadOnlyReason(draft.content) ? NEWER_APP_MESSAGE : null;
}
