import { Text } from './Text';
import { useErrorAnnouncement } from './useErrorAnnouncement';

interface FieldMessageProps {
  error?: string | null;
  hint?: string;
}

/** The line under a field: its error if it has one, otherwise its hint. */
export function FieldMessage({ error, hint }: FieldMessageProps) {
  useErrorAnnouncement(error);
  if (error) {
    return (
      <Text role="alert" aria-live="polite" variant="caption" color="danger">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="caption" color="textMuted">
      {hint}
    </Text>
  ) : null;
}
