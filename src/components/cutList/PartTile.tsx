import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { getBandedEdgeKeys, type CutPart } from '@core/cutList';
import { colors, sizes, spacing, typography } from '@core/theme';

export const PART_TILE_WIDTH = sizes.touchTarget + spacing.xs;
const TILE_HEIGHT = 36;
const BAND_WIDTH = 3;
const BORDER_WIDTH = 1;

/** The part's code on a small panel whose banded edges are marked. */
export function PartTile({ part }: { part: Pick<CutPart, 'code' | 'edges'> }) {
  return (
    <View style={styles.tile}>
      <View style={styles.panel} />
      {getBandedEdgeKeys(part.edges).map((edgeKey) => (
        <View key={edgeKey} style={[styles.band, styles[edgeKey]]} />
      ))}
      <Text variant="caption" maxFontSizeMultiplier={1} style={styles.code}>
        {part.code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: PART_TILE_WIDTH,
    height: TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: BAND_WIDTH,
  },
  panel: {
    ...StyleSheet.absoluteFill,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.panelStroke,
    borderRadius: BAND_WIDTH,
    backgroundColor: colors.panelFill,
  },
  code: { fontWeight: typography.heading.fontWeight },
  band: { position: 'absolute', backgroundColor: colors.accent },
  l1: { left: 0, right: 0, bottom: 0, height: BAND_WIDTH },
  l2: { left: 0, right: 0, top: 0, height: BAND_WIDTH },
  w1: { top: 0, bottom: 0, left: 0, width: BAND_WIDTH },
  w2: { top: 0, bottom: 0, right: 0, width: BAND_WIDTH },
});
