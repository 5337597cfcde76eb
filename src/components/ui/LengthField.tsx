import type { Unit } from '@core/types';
import {
  describeLengthError,
  formatLengthValue,
  parseLength,
  type LengthPrecision,
} from '@core/units';

import { FieldRow, type FieldRowProps } from './FieldRow';
import { FractionKeys } from './FractionKeys';
import { NumericInput } from './NumericInput';
import { usePendingText, type CommitResult } from './usePendingText';

export interface LengthFieldProps extends Pick<
  FieldRowProps,
  'label' | 'hint' | 'error' | 'accessory' | 'stacksAccessory'
> {
  valueMm: number;
  unit: Unit;
  precision?: LengthPrecision;
  /** Called only after the user typed. Applies the length, or returns why it is refused. */
  onCommit: (lengthMm: number) => CommitResult;
  /** Called when the typed text is not a length. With `live`, on each keystroke. */
  onParseError?: (message: string) => void;
  /** Commits on each keystroke too. */
  live?: boolean;
  allowNegative?: boolean;
  disabled?: boolean;
}

export function LengthField(props: LengthFieldProps) {
  // The key discards uncommitted text with its unit, so that it is never parsed in another one.
  return <SingleUnitLengthField key={props.unit} {...props} />;
}

function SingleUnitLengthField({
  label,
  hint,
  error,
  accessory,
  stacksAccessory,
  valueMm,
  unit,
  precision,
  onCommit,
  onParseError,
  live = false,
  allowNegative,
  disabled,
}: LengthFieldProps) {
  const field = usePendingText({
    displayText: formatLengthValue(valueMm, unit, precision),
    commitText(text) {
      const result = parseLength(text, unit, { allowNegative });
      if (result.ok) return onCommit(result.lengthMm);
      const message = describeLengthError(result.errorCode, label, unit);
      onParseError?.(message);
      return message;
    },
    live,
  });
  const visibleError = field.error ?? error;
  const showsFractionKeys = unit === 'in' && field.isFocused && !disabled;

  return (
    <FieldRow
      label={label}
      hint={hint}
      error={visibleError}
      accessory={accessory}
      stacksAccessory={stacksAccessory}
      footer={
        showsFractionKeys && <FractionKeys text={field.text} onChangeText={field.changeText} />
      }
    >
      <NumericInput
        label={label}
        field={field}
        invalid={Boolean(visibleError)}
        suffix={unit}
        allowNegative={allowNegative}
        disabled={disabled}
      />
    </FieldRow>
  );
}
