import { useCommittedDraft } from '@/hooks/useCommittedDraft';
import { useToast } from '@/hooks/useToast';

import { SaveButton } from './SaveButton';

/** Shown while the draft has unsaved changes. */
export function SaveChangesButton({ projectId }: { projectId: string }) {
  const draft = useCommittedDraft(projectId);
  const showToast = useToast();
  if (!draft?.hasUnsavedChanges) return null;
  return (
    <SaveButton projectId={projectId} size="small" onSaved={() => showToast('Changes saved.')} />
  );
}
