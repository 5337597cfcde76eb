import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { spacing, type ColorName } from '@core/theme';

import { Card } from './Card';
import { LIMITED_FONT_SCALE, Text } from './Text';

export interface Stat {
  label: string;
  value: string;
}

/** The longest value that fits a third of a small phone in the larger type. */
const LARGE_VALUE_MAX_LENGTH = 6;

/** A card of headline figures, each above its label, or beside it with large text. */
export function StatRow({ stats, color }: { stats: readonly Stat[]; color?: ColorName }) {
  const { isCompact } = useWindowLayout();
  const hasLongValue = stats.some(({ value }) => value.length > LARGE_VALUE_MAX_LENGTH);
  return (
    <Card style={!isCompact && styles.row}>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={isCompact ? styles.fullWidthStat : styles.stat}
        >
          <Text
            variant={hasLongValue ? 'heading' : 'title'}
            color={color}
            align="center"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            numeric
          >
            {value}
          </Text>
          <Text
            variant="caption"
            color="textMuted"
            align="center"
            style={isCompact && styles.fullWidthLabel}
          >
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.md },
  stat: { flexGrow: 1, minWidth: '22%', maxWidth: '100%' },
  fullWidthStat: { flexDirection: 'row-reverse', alignItems: 'center', gap: spacing.sm },
  fullWidthLabel: { flex: 1, textAlign: 'left' },
});
