import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui';
import { MIN_PASSWORD_LENGTH } from '@core/accounts';
import { spacing } from '@core/theme';

import { FormField, type FormFieldProps } from './FormField';

export function EmailField<Values extends FieldValues>(props: FormFieldProps<Values>) {
  return (
    <FormField
      label="E-mail"
      icon="mail-outline"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      // iOS offers saved passwords only for a field of this content type.
      textContentType="username"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: FormFieldProps<Values>) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      label="Password"
      icon="lock-closed-outline"
      autoComplete="current-password"
      enterKeyHint="go"
      secureTextEntry={!isVisible}
      boxStyle={styles.passwordBox}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          variant="plain"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: FormFieldProps<Values>) {
  return (
    <PasswordField
      autoComplete="new-password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  passwordBox: { paddingRight: spacing.xs },
});
