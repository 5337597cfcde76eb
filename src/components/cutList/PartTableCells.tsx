import { StyleSheet, View } from 'react-native';

import { Text, type TextProps } from '@/components/ui';
import { isCuttable, type CutPart } from '@core/cutList';
import { colors, radii, spacing } from '@core/theme';

import type { PartTexts } from './partTexts';
import { PART_TILE_WIDTH } from './PartTile';

export interface PartCellsProps {
  part: CutPart;
  context: string | null;
  texts: PartTexts;
}

/** Each column's share of the row, keyed by its title. */
const COLUMN_FLEX = { Part: 15, Qty: 3, Finished: 14, Cut: 14, Bands: 13, Grain: 5 };

interface CellProps extends TextProps {
  column: keyof typeof COLUMN_FLEX;
  detail?: string | null;
}

function Cell({ column, detail, ...textProps }: CellProps) {
  return (
    <View style={{ flex: COLUMN_FLEX[column] }}>
      <Text variant="note" numeric {...textProps} />
      {detail ? (
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

export function PartTableCells({ part, context, texts }: PartCellsProps) {
  const detail = [part.grooves.length > 0 && 'Groove', context].filter(Boolean).join(' · ');
  return (
    <>
      <Cell column="Part" variant="bodyStrong" numberOfLines={3} detail={detail}>
        {part.label}
      </Cell>
      <Cell column="Qty" variant="label">
        {part.qty}
      </Cell>
      <Cell column="Finished" variant="label">
        {texts.finishedSize}
      </Cell>
      <Cell column="Cut" variant="label" color={isCuttable(part) ? 'accentText' : 'danger'}>
        {texts.cutSize}
      </Cell>
      <Cell column="Bands" detail={texts.edgeBand}>
        {texts.edges}
      </Cell>
      <Cell column="Grain">{part.grainLocked ? 'Locked' : 'Free'}</Cell>
    </>
  );
}

export function PartTableHeader() {
  return (
    <View aria-hidden style={styles.header}>
      <Text variant="caption" color="textMuted" align="center" style={styles.codeTitle}>
        Code
      </Text>
      {Object.entries(COLUMN_FLEX).map(([title, flex]) => (
        <Text key={title} variant="caption" color="textMuted" style={{ flex }}>
          {title}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  codeTitle: { width: PART_TILE_WIDTH },
});
