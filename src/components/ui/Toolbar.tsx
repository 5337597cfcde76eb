import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '@core/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Six captions must fit one row of a small phone. */
const MAX_CAPTION_FONT_SCALE = 1.1;

interface ToolbarProps {
  label: string;
  vertical?: boolean;
  children: ReactNode;
}

/** Buttons that float over a viewport. */
export function Toolbar({ label, vertical = false, children }: ToolbarProps) {
  return (
    <View
      role="toolbar"
      aria-label={label}
      style={[styles.toolbar, !vertical && styles.horizontal]}
    >
      {children}
    </View>
  );
}

interface ToolbarButtonProps {
  icon: IconName;
  /** One word, shown under the icon. */
  caption: string;
  /** For screen readers, when `caption` alone is ambiguous. */
  label?: string;
  onPress: () => void;
  /** When defined, the button is a toggle and this is its state. */
  checked?: boolean;
  disabled?: boolean;
}

export function ToolbarButton({
  icon,
  caption,
  label = caption,
  onPress,
  checked,
  disabled,
}: ToolbarButtonProps) {
  const color = checked ? 'accentText' : 'textSecondary';
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, checked && styles.checkedButton]}
    >
      <Icon name={icon} color={color} />
      <Text variant="micro" color={color} maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}>
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  horizontal: { flexDirection: 'row' },
  button: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
  },
  checkedButton: { backgroundColor: colors.accentTint },
});
