import { FieldRow, type FieldRowProps } from './FieldRow';
import { NumericInput } from './NumericInput';
import { usePendingText, type CommitResult } from './usePendingText';

interface NumberFieldProps extends Pick<FieldRowProps, 'label' | 'hint' | 'error' | 'accessory'> {
  /** The stored value, formatted. */
  text: string;
  /** Parses and applies the typed text, or returns why it is refused. */
  onCommit: (text: string) => CommitResult;
  suffix?: string;
  placeholder?: string;
  /** Commits on each keystroke too. */
  live?: boolean;
  allowNegative?: boolean;
  disabled?: boolean;
}

/** A number that is not a length: an angle, a price, a percentage. */
export function NumberField({
  label,
  hint,
  error,
  accessory,
  text,
  onCommit,
  live = false,
  ...inputProps
}: NumberFieldProps) {
  const field = usePendingText({ displayText: text, commitText: onCommit, live });
  const visibleError = field.error ?? error;
  return (
    <FieldRow label={label} hint={hint} error={visibleError} accessory={accessory}>
      <NumericInput {...inputProps} label={label} field={field} invalid={Boolean(visibleError)} />
    </FieldRow>
  );
}
