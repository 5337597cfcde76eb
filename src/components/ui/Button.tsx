import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, type ColorName } from '@core/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentTint', foreground: 'accentText' },
  neutral: { background: 'inset', foreground: 'text' },
  plain: { background: 'transparent', foreground: 'accentText' },
  danger: { background: 'danger', foreground: 'onAccent' },
  dangerTint: { background: 'dangerTint', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and disables the button. */
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, when `label` alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  busy = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { background, foreground } = VARIANTS[variant];
  const iconSize = size === 'small' ? sizes.iconSmall : sizes.icon;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[size], { backgroundColor: colors[background] }, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !busy && <Icon name={icon} size={iconSize} color={foreground} />}
      <Text
        variant={size === 'small' ? 'label' : 'subheading'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: sizes.button, borderRadius: radii.control },
  small: { minHeight: sizes.touchTarget, borderRadius: sizes.touchTarget / 2 },
  label: { flexShrink: 1 },
});
