import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui';

export interface FormFieldProps<Values extends FieldValues> extends Partial<TextFieldProps> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` whose value and error belong to a react-hook-form form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  ...textFieldProps
}: FormFieldProps<Values> & { label: string }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior={textFieldProps.enterKeyHint === 'next' ? 'submit' : 'blurAndSubmit'}
      {...textFieldProps}
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
