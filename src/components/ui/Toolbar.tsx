import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '@core/theme';

interface ToolbarProps {
  label: string;
  vertical?: boolean;
  children: ReactNode;
}

/** Plain icon buttons that float over a viewport. */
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

const styles = StyleSheet.create({
  toolbar: {
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  horizontal: { flexDirection: 'row' },
});
