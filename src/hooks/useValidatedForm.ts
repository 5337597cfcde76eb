import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type * as z from 'zod';

import { useAsyncAction } from './useAsyncAction';

/** A form that validates with `schema` before `onSubmit`, whose rejection becomes `error`. */
export function useValidatedForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
  onSubmit: (values: NoInfer<Values>) => Promise<void>,
) {
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { run, isRunning, error } = useAsyncAction(
    handleSubmit((values) => {
      Keyboard.dismiss();
      return onSubmit(values);
    }),
  );
  return { control, setFocus, getValues, submitForm: () => run(), isSubmitting: isRunning, error };
}
