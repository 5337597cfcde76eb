import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '@core/theme';

export function Card({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
