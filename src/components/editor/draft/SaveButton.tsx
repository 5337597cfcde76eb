import { useState } from 'react';

import { Button, NameDialog, type ButtonProps } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCommittedDraft } from '@/hooks/useCommittedDraft';
import { useDraftActions } from '@/hooks/useDraft';
import { useServices } from '@/stores/StoresProvider';

interface SaveButtonProps extends Partial<
  Pick<ButtonProps, 'label' | 'icon' | 'size' | 'variant' | 'disabled'>
> {
  projectId: string;
  /** Runs first, and cancels the save by returning false. */
  onBeforeSave?: () => boolean;
  onSaved?: () => void;
  /** Not called for a first save, whose dialog shows its own error. */
  onError: (message: string) => void;
}

/** Saves the draft, and asks for a name the first time. */
export function SaveButton({
  projectId,
  label = 'Save',
  disabled = false,
  onBeforeSave,
  onSaved,
  onError,
  ...buttonProps
}: SaveButtonProps) {
  const draft = useCommittedDraft(projectId);
  const actions = useDraftActions(projectId);
  const { haptics } = useServices();
  const [isNaming, setIsNaming] = useState(false);

  async function saveDraft(name?: string) {
    await actions.save(name);
    haptics.playFeedback('success');
    onSaved?.();
  }

  const saving = useAsyncAction(async () => {
    if (onBeforeSave?.() === false) return;
    if (draft?.isSaved) await saveDraft().catch((error: Error) => onError(error.message));
    else setIsNaming(true);
  });

  return (
    <>
      <Button
        {...buttonProps}
        label={label}
        disabled={disabled || saving.isRunning}
        onPress={saving.run}
      />
      {isNaming && draft && (
        <NameDialog
          title="Name this project"
          initialName={draft.content.name}
          submitLabel="Save project"
          onSubmit={saveDraft}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
