import { useState } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { nameSchema } from '@core/project';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ModalSheet } from './ModalSheet';
import { TextField } from './TextField';

interface NameDialogProps {
  title: string;
  initialName: string;
  submitLabel: string;
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onSubmit: (name: string) => unknown;
  onClose: () => void;
}

export function NameDialog({
  title,
  initialName,
  submitLabel,
  onSubmit,
  onClose,
}: NameDialogProps) {
  const [text, setText] = useState(initialName);
  const [validationError, setValidationError] = useState<string>();
  const submission = useAsyncAction(async () => {
    const result = nameSchema.safeParse(text);
    setValidationError(result.error?.issues[0]?.message);
    if (!result.success) return;
    await onSubmit(result.data);
    onClose();
  });

  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Cancel" variant="neutral" onPress={onClose} />
          <Button label={submitLabel} busy={submission.isRunning} onPress={submission.run} />
        </ButtonRow>
      }
    >
      <TextField
        label="Name"
        value={text}
        error={validationError ?? submission.error}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={submission.run}
      />
    </ModalSheet>
  );
}
