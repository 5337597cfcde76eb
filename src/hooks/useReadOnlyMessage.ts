import { getReadOnlyReason, NEWER_APP_MESSAGE } from '@/services/projects/projectContent';
import { canAccess } from '@core/access';

import { useAccess } from './useAccess';
import { useCommittedDraft } from './useCommittedDraft';

export const NEEDS_PRO_MESSAGE =
  'Without Pro, this project is read-only. You can still view, export and delete it.';

/** Why the project cannot be edited, or null when it can. Every editing control reads this. */
export function useReadOnlyMessage(projectId: string): string | null {
  const draft = useCommittedDraft(projectId);
  const needsPro = useAccess(
    (access) => draft !== null && !canAccess({ kind: 'editProject', ...draft }, access),
  );
  if (draft && getReadOnlyReason(draft.content)) return NEWER_APP_MESSAGE;
  return needsPro ? NEEDS_PRO_MESSAGE : null;
}
