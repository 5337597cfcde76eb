import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@core/theme';

import { FieldMessage } from './FieldMessage';
import { Icon, type IconName } from './Icon';
import { InputBox, type InputBoxProps } from './InputBox';
import { Text } from './Text';

export interface TextFieldProps extends Omit<InputBoxProps, 'invalid' | 'leading'> {
  label: string;
  icon?: IconName;
  error?: string | null;
  hint?: string;
}

export function TextField({ label, icon, error, hint, ...inputProps }: TextFieldProps) {
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <InputBox
        aria-label={label}
        invalid={Boolean(error)}
        leading={icon && <Icon name={icon} size={sizes.iconSmall + 2} color="textMuted" />}
        {...inputProps}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
