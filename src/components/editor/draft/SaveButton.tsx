import { Button, type ButtonProps } from '@/components/ui';
import { useToast } from '@/hooks/useToast';

import { useSaveDraft, type SaveDraftOptions } from './useSaveDraft';

interface SaveButtonProps
  extends
    Omit<SaveDraftOptions, 'onError'>,
    Partial<Pick<ButtonProps, 'label' | 'size' | 'variant' | 'disabled'>> {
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
  ...buttonProps
}: SaveButtonProps) {
  const showToast = useToast();
  const { isSaving, requestSave, nameDialog } = useSaveDraft({
    projectId,
    onSaved,
    onError: (message) => showToast(message, 'danger'),
  });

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
