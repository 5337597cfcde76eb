import { useAsyncAction } from '@/hooks/useAsyncAction';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ModalSheet } from './ModalSheet';
import { Notice } from './Notice';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  destructive = false,
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Cancel" variant="neutral" onPress={onClose} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            busy={confirmation.isRunning}
            onPress={confirmation.run}
          />
        </ButtonRow>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {confirmation.error && <Notice tone="danger" message={confirmation.error} />}
    </ModalSheet>
  );
}
