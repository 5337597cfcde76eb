import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@core/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Six captions must fit one row of a small phone. */
const MAX_CAPTION_FONT_SCALE = 1.1;

export interface IconButtonProps {
  icon: IconName;
  label: string;
  /** One word, shown under the icon. */
  caption?: string;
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
  caption,
  onPress,
  variant = 'disc',
  checked,
  disabled,
}: IconButtonProps) {
  const idleColor = variant === 'disc' ? 'text' : 'textSecondary';
  const color = checked ? 'accentText' : idleColor;
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        Boolean(caption) && styles.captioned,
        checked && styles.checked,
      ]}
    >
      <Icon name={icon} color={color} />
      {caption ? (
        <Text variant="micro" color={color} maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}>
          {caption}
        </Text>
      ) : null}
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
  captioned: { width: 'auto', minWidth: sizes.touchTarget, paddingHorizontal: spacing.xs },
  checked: { backgroundColor: colors.accentTint },
});
