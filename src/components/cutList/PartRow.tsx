import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { isCuttable } from '@core/cutList';
import { colors, radii, spacing } from '@core/theme';
import type { LengthDisplay } from '@core/types';

import type { PartEntry } from './partListEntries';
import { PartTableCells, type PartCellsProps } from './PartTableCells';
import { getPartTexts } from './partTexts';
import { PartTile } from './PartTile';

interface PartRowProps {
  entry: PartEntry;
  display: LengthDisplay;
  /** `stacked` puts the sizes under the name, `split` beside it, and `table` in columns. */
  layout: 'stacked' | 'split' | 'table';
  onPress: (partId: string) => void;
}

function PartSummary({ part, context, texts, isStacked }: PartCellsProps & { isStacked: boolean }) {
  const { finishedSize, cutSize, features } = texts;
  const leadingStyle = !isStacked && styles.fill;
  return (
    <View style={styles.fill}>
      <View style={!isStacked && styles.line}>
        <Text variant="bodyStrong" numberOfLines={3} style={leadingStyle}>
          {part.label}
          <Text variant="label" color="textMuted">{`\u00A0×\u00A0${part.qty}`}</Text>
        </Text>
        <Text variant="bodyStrong" numeric>
          {finishedSize}
        </Text>
      </View>
      <View style={isStacked ? styles.reversedStack : styles.line}>
        <Text variant="caption" color="textMuted" style={leadingStyle}>
          {features}
        </Text>
        {cutSize !== finishedSize && (
          <Text variant="caption" color={isCuttable(part) ? 'textSecondary' : 'danger'} numeric>
            Cut {cutSize}
          </Text>
        )}
      </View>
      {context && (
        <Text variant="caption" color="textMuted" numberOfLines={isStacked ? 2 : 1}>
          {context}
        </Text>
      )}
    </View>
  );
}

export function PartRow({ entry, display, layout, onPress }: PartRowProps) {
  const { part, context, isFirst, isLast } = entry;
  const texts = getPartTexts(part, display);
  const accessibilityLabel = [
    `${part.code} ${part.label}`,
    context,
    `quantity ${part.qty}`,
    `finished ${texts.finishedSize}`,
    `cut ${texts.cutSize}`,
    texts.features,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      aria-label={accessibilityLabel}
      feedback="fade"
      onPress={() => onPress(part.id)}
      style={[
        styles.row,
        isFirst && layout !== 'table' ? styles.first : styles.divided,
        isLast && styles.last,
      ]}
    >
      <PartTile part={part} />
      {layout === 'table' ? (
        <PartTableCells part={part} context={context} texts={texts} />
      ) : (
        <PartSummary part={part} context={context} texts={texts} isStacked={layout === 'stacked'} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.card,
  },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  fill: { flex: 1 },
  line: { flexDirection: 'row', gap: spacing.sm },
  // Keeps the cut size directly under the finished size.
  reversedStack: { flexDirection: 'column-reverse' },
});
