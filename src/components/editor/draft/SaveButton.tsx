import { Button, type ButtonProps } from '@/components/ui';

import { useSaveDraft, type SaveDraftOptions } from './useSaveDraft';

interface SaveButtonProps
  extends
    SaveDraftOptions,
    Partial<Pick<ButtonProps, 'label' | 'icon' | 'size' | 'variant' | 'disabled'>> {
  /** Runs first, and cancels the save by returning false. */
  onBeforeSave?: () => boolean;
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
  const { isSaving, requestSave, nameDialog } = useSaveDraft({ projectId, onSaved, onError });

  function handlePress() {
    if (onBeforeSave?.() !== false) requestSave();
  }

  return (
    <>
      <Button
        {...buttonProps}
        label={label}
        disabled={disabled || isSaving}
        onPress={handlePress}
      />
      {nameDialog}
    </>
  );
}
