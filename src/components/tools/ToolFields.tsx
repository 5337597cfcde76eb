import isEqual from 'lodash/isEqual';
import { useEffect } from 'react';

import { ChipGroup, FieldRow, LengthField, SegmentedControl, Stepper } from '@/components/ui';
import type { FieldDef, LengthFieldDef } from '@core/calculators';

import type { ToolFormState } from './useToolForm';

const MAX_SEGMENT_COUNT = 4;

interface ChoiceRowProps {
  label: string;
  hint?: string;
  options: readonly { label: string }[];
  /** -1 when no option is selected. */
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function ChoiceRow({ label, hint, options, selectedIndex, onSelect }: ChoiceRowProps) {
  const Control = options.length > MAX_SEGMENT_COUNT ? ChipGroup : SegmentedControl;
  const indexedOptions = options.map((option, index) => ({ label: option.label, value: index }));
  const control = (
    <Control label={label} options={indexedOptions} value={selectedIndex} onChange={onSelect} />
  );
  return (
    <FieldRow label={label} hint={hint} accessory={control} stacksAccessory>
      {null}
    </FieldRow>
  );
}

interface ToolFieldProps<Input, Field> {
  field: Field;
  form: ToolFormState<Input>;
}

function getFieldError<Input>({ error }: ToolFormState<Input>, fieldKey: string): string | null {
  return error?.fieldKey === fieldKey ? error.message : null;
}

function ToolLengthField<Input>({ field, form }: ToolFieldProps<Input, LengthFieldDef<Input>>) {
  const { key, label, hint } = field;
  const { input, unit, setParseError } = form;
  const valueMm = Number(input[key]);
  // The field drops its unparsed text when it unmounts, or gets another value or unit.
  useEffect(() => () => setParseError(key, null), [setParseError, key, valueMm, unit]);

  return (
    <LengthField
      live
      label={label}
      hint={hint}
      error={getFieldError(form, key)}
      valueMm={valueMm}
      unit={unit}
      precision="exact"
      onParseError={(message) => setParseError(key, message)}
      onCommit={(lengthMm) => {
        setParseError(key, null);
        form.updateInput({ ...input, [key]: lengthMm });
      }}
    />
  );
}

export function ToolField<Input>({ field, form }: ToolFieldProps<Input, FieldDef<Input>>) {
  const { input, updateInput } = form;
  const { label, hint } = field;
  switch (field.kind) {
    case 'length':
      return <ToolLengthField field={field} form={form} />;
    case 'count':
      return (
        <Stepper
          label={label}
          hint={hint}
          error={getFieldError(form, field.key)}
          value={Number(input[field.key])}
          min={field.min}
          max={field.max}
          onChange={(count) => updateInput({ ...input, [field.key]: count })}
        />
      );
    case 'choice':
      return (
        <ChoiceRow
          label={label}
          hint={hint}
          options={field.options}
          selectedIndex={field.options.findIndex(({ values }) =>
            isEqual(input, { ...input, ...values }),
          )}
          onSelect={(index) => updateInput({ ...input, ...field.options[index]?.values })}
        />
      );
  }
}
