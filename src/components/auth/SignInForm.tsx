import { StyleSheet, View } from 'react-native';
import * as z from 'zod';

import { EmailField, PasswordField } from '@/components/form';
import { Button, Notice } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { emailSchema, passwordSchema } from '@core/accounts';
import { spacing } from '@core/theme';

const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

interface SignInFormProps {
  /** Restricts the form to one account, to renew its session. */
  fixedEmail?: string;
  onForgotPassword: (email: string) => void;
}

export function SignInForm({ fixedEmail, onForgotPassword }: SignInFormProps) {
  const signIn = useSession((session) => session.signIn);
  const form = useValidatedForm(signInSchema, { email: fixedEmail ?? '', password: '' }, signIn);
  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        readOnly={fixedEmail !== undefined}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <View style={styles.password}>
        <PasswordField control={form.control} name="password" onSubmitEditing={form.submitForm} />
        <Button
          label="Forgot password?"
          variant="plain"
          size="small"
          onPress={() => onForgotPassword(form.getValues('email'))}
          style={styles.forgotLink}
        />
      </View>
      {form.error && <Notice tone="danger" message={form.error} />}
      <Button label="Sign in" busy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  // The link's touch target already leaves a gap under its text.
  password: { marginBottom: -spacing.sm },
  forgotLink: { alignSelf: 'flex-end', paddingHorizontal: spacing.xs },
});
