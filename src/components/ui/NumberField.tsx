import { FieldRow, type FieldRowProps } from './FieldRow';
import { NumericInput } from './NumericInput';
import { usePendingText, type CommitResult } from './usePendingText';

interface NumberFieldProps extends Pick<FieldRowProps, 'label' | 'hint'> {
  /** The stored value, formatted. */
  text: string;
  /** Parses and applies the typed text, or returns why it is refused. */
  onCommit: (text: string) => CommitResult;
  suffix?: string;
  allowNegative?: boolean;
  disabled?: boolean;
}

/** A number that is not a length: an angle, a price, a percentage. */
export function NumberField({
  label,
  hint,

  text,
  onCommit,

  ...inputProps
}: NumberFieldProps) {
  const field = usePendingText({ displayText: text, commitText: onCommit, live: false });
  return (
    <FieldRow label={label} hint={hint} error={field.error}>
      <NumericInput {...inputProps} label={label} field={field} invalid={Boolean(field.error)} />
    </FieldRow>
  );
}
