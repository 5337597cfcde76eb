import type { ReactNode } from 'react';

import { ShareButton } from '@/components/share/ShareButton';
import { ScreenHeader } from '@/components/ui';
import { useAccess } from '@/hooks/useAccess';
import { useCommittedDraft } from '@/hooks/useCommittedDraft';
import { useReadOnlyMessage } from '@/hooks/useReadOnlyMessage';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useValidateFields } from '@/hooks/useValidateFields';
import { canAccess } from '@core/access';

import { SaveButton } from './SaveButton';

interface DraftHeaderProps {
  projectId: string;
  /** Buttons before Share and Save. A phone has no room for any. */
  children?: ReactNode;
}

/** Back, the project's name, whether it is saved, Share and Save. */
export function DraftHeader({ projectId, children }: DraftHeaderProps) {
  const navigation = useRootNavigation();
  const draft = useCommittedDraft(projectId);
  const isReadOnly = useReadOnlyMessage(projectId) !== null;
  const canSave = useAccess(
    (access) => draft !== null && canAccess({ kind: 'saveProject', ...draft }, access),
  );
  const validateFields = useValidateFields();
  if (!draft) return null;

  const { content, isSaved, hasUnsavedChanges } = draft;
  function describeStatus(): string {
    if (isReadOnly) return 'View only';
    if (!canSave) return 'Saving needs Pro';
    if (!isSaved) return 'Not saved yet';
    return hasUnsavedChanges ? 'Unsaved changes' : 'Saved';
  }

  return (
    <ScreenHeader
      title={content.name}
      subtitle={describeStatus()}
      width="full"
      onBack={navigation.goBack}
    >
      {children}
      <ShareButton projectId={projectId} />
      {!isReadOnly && (
        <SaveButton
          projectId={projectId}
          size="small"
          // It stays enabled when all is saved, since a field may hold uncommitted text.
          variant={isSaved && !hasUnsavedChanges ? 'secondary' : 'primary'}
          onBeforeSave={validateFields}
        />
      )}
    </ScreenHeader>
  );
}
