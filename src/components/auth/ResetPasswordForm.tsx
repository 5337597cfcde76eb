import { useState } from 'react';
import * as z from 'zod';

import { EmailField, FormField, NewPasswordField } from '@/components/form';
import { Button, Notice, Text } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import {
  emailSchema,
  newPasswordSchema,
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
  resetCodeSchema,
} from '@core/accounts';

import { PromptLink } from './PromptLink';

const requestSchema = z.object({ email: emailSchema });
const confirmationSchema = z.object({ code: resetCodeSchema, password: newPasswordSchema });

interface ResetPasswordFormProps {
  initialEmail: string;
  isEmailFixed?: boolean;
}

/** Asks for a code by e-mail, then sets the new password and signs in. */
export function ResetPasswordForm({ initialEmail, isEmailFixed }: ResetPasswordFormProps) {
  const requestPasswordReset = useSession((session) => session.requestPasswordReset);
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useValidatedForm(requestSchema, { email: initialEmail }, async ({ email }) => {
    await requestPasswordReset(email);
    setRecipient(email);
  });

  if (recipient) return <NewPasswordForm email={recipient} onRestart={() => setRecipient(null)} />;
  return (
    <>
      <Text color="textSecondary">We will e-mail you a code for choosing a new password.</Text>
      <EmailField
        control={form.control}
        name="email"
        readOnly={isEmailFixed}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      {form.error && <Notice tone="danger" message={form.error} />}
      <Button label="Send code" busy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}

function NewPasswordForm({ email, onRestart }: { email: string; onRestart: () => void }) {
  const resetPassword = useSession((session) => session.resetPassword);
  const form = useValidatedForm(confirmationSchema, { code: '', password: '' }, (values) =>
    resetPassword({ email, ...values }),
  );
  return (
    <>
      <Notice
        icon="mail-unread"
        message={`If ${email} has a Kerfbench password, a code is on its way. It works for ${RESET_CODE_LIFETIME_MINUTES} minutes.`}
      />
      <FormField
        control={form.control}
        name="code"
        label="Code"
        icon="keypad-outline"
        placeholder={`${RESET_CODE_LENGTH} digits`}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label="New password"
        onSubmitEditing={form.submitForm}
      />
      {form.error && <Notice tone="danger" message={form.error} />}
      <Button label="Save and sign in" busy={form.isSubmitting} onPress={form.submitForm} />
      <PromptLink prompt="No e-mail?" label="Get a new code" onPress={onRestart} />
    </>
  );
}
