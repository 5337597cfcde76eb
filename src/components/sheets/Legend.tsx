import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui';
import { colors, spacing } from '@core/theme';

const AREA: ViewStyle = { height: spacing.md, borderWidth: 1 };
const LINE: ViewStyle = { height: 3 };

const SAMPLE_STYLES = {
  'Edge band': { ...LINE, backgroundColor: colors.accent },
  Grain: { height: 6, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.panelStroke },
  Offcut: { ...AREA, borderColor: colors.success, backgroundColor: colors.successTint },
  Waste: { ...AREA, borderColor: colors.fieldBorder, backgroundColor: colors.card },
  'This cut': { ...LINE, backgroundColor: colors.danger },
  'Against the fence': { ...LINE, backgroundColor: colors.text },
} satisfies Record<string, ViewStyle>;

/** Explains the marks of a sheet's drawing. */
export function Legend({ labels }: { labels: readonly (keyof typeof SAMPLE_STYLES)[] }) {
  return (
    <View aria-hidden style={styles.legend}>
      {labels.map((label) => (
        <View key={label} style={styles.entry}>
          <View style={[styles.sample, SAMPLE_STYLES[label]]} />
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  sample: { width: spacing.lg },
});
