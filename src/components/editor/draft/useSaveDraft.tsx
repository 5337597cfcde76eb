import { useState } from 'react';

import { NameDialog } from '@/components/ui';
import { useAccessGate } from '@/hooks/useAccess';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCommittedDraft } from '@/hooks/useCommittedDraft';
import { useDescribeError } from '@/hooks/useDescribeError';
import { useDraftActions } from '@/hooks/useDraft';
import { useServices } from '@/stores/StoresProvider';

export interface SaveDraftOptions {
  projectId: string;
  onSaved?: () => void;
  /** Not called for a first save, whose dialog shows its own error. */
  onError: (message: string) => void;
}

/** Every save of a draft. The caller renders `nameDialog`, which a first save opens. */
export function useSaveDraft({ projectId, onSaved, onError }: SaveDraftOptions) {
  const draft = useCommittedDraft(projectId);
  const actions = useDraftActions(projectId);
  const { haptics } = useServices();
  const describeError = useDescribeError();
  const runWithAccess = useAccessGate();
  const [isNaming, setIsNaming] = useState(false);
  const closeNameDialog = () => setIsNaming(false);

  async function saveDraft(name?: string) {
    await actions.save(name);
    haptics.playFeedback('success');
    onSaved?.();
  }

  const saving = useAsyncAction(async () => {
    if (draft?.isSaved) await saveDraft().catch((error) => onError(describeError(error)));
    else setIsNaming(true);
  });

  return {
    isSaving: saving.isRunning,
    /** Returns false if the save waits for the Paywall. */
    requestSave: () =>
      draft !== null && runWithAccess({ kind: 'saveProject', content: draft.content }, saving.run),
    closeNameDialog,
    nameDialog: isNaming && draft && (
      <NameDialog
        title="Name this project"
        initialName={draft.content.name}
        submitLabel="Save project"
        onSubmit={saveDraft}
        onClose={closeNameDialog}
      />
    ),
  };
}
