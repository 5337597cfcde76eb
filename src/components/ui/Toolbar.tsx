import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '@core/theme';

import { IconButton, type IconButtonProps } from './IconButton';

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

interface ToolbarButtonProps extends Omit<IconButtonProps, 'label' | 'variant'> {
  caption: string;
  /** For screen readers, when `caption` alone is ambiguous. */
  label?: string;
}

export function ToolbarButton({ caption, label = caption, ...buttonProps }: ToolbarButtonProps) {
  return <IconButton {...buttonProps} variant="plain" caption={caption} label={label} />;
}

const styles = StyleSheet.create({
  toolbar: {
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  horizontal: { flexDirection: 'row' },
});
