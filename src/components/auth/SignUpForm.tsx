import * as z from 'zod';

import { EmailField, NewPasswordField } from '@/components/form';
import { Button, Notice } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { emailSchema, newPasswordSchema } from '@core/accounts';

const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export function SignUpForm() {
  const signUp = useSession((session) => session.signUp);
  const form = useValidatedForm(signUpSchema, { email: '', password: '' }, signUp);
  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={form.submitForm} />
      {form.error && <Notice tone="danger" message={form.error} />}
      <Button label="Create account" busy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
