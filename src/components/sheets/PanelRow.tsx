import { StyleSheet, View } from 'react-native';

import { PartTile } from '@/components/cutList/PartTile';
import { LIMITED_FONT_SCALE, Text } from '@/components/ui';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { describeEdges, describeItem, formatCutSize, type CutList } from '@core/cutList';
import type { SheetPanel } from '@core/sheetLayout';
import { spacing } from '@core/theme';

/** Names a panel of a run that is current for `cutList`, with its cabinet, cut size and bands. */
export function PanelRow({ panel, cutList }: { panel: SheetPanel; cutList: CutList }) {
  const { unit } = useLengthDisplay();
  const part = cutList.parts.find(({ id }) => id === panel.part.id);
  if (!part) throw new Error(`cutList has no part with id ${panel.part.id}`);
  const textProps = { maxFontSizeMultiplier: LIMITED_FONT_SCALE };
  return (
    <View accessible style={styles.row}>
      <PartTile part={part} />
      <View style={styles.text}>
        <Text {...textProps} variant="bodyStrong" numberOfLines={1}>
          {part.label}
        </Text>
        <Text {...textProps} variant="caption" color="textMuted" numberOfLines={1}>
          {describeItem(part)}
        </Text>
        <Text {...textProps} variant="caption" color="textSecondary" numeric>
          {`${formatCutSize(part, unit)} ${unit} · ${describeEdges(part.edges)}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
