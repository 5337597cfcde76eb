import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '@core/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `disc` is the white circle of headers; `plain` sits in toolbars, rows and fields. */
  variant?: 'disc' | 'plain';
  /** When defined, the button is a toggle and this is its state. */
  checked?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'disc',
  checked,
  disabled,
}: IconButtonProps) {
  const idleColor = variant === 'disc' ? 'text' : 'textSecondary';
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], checked && styles.checked]}
    >
      <Icon name={icon} color={checked ? 'accentText' : idleColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { borderRadius: radii.round, backgroundColor: colors.card },
  plain: { borderRadius: radii.tile },
  checked: { backgroundColor: colors.accentTint },
});
