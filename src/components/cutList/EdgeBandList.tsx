import { StyleSheet, View } from 'react-native';

import { EmptyState, LIMITED_FONT_SCALE, ListGroup, ListRow, Text } from '@/components/ui';
import {
  describeBandAllowance,
  describeEdgeBand,
  formatCount,
  formatOrderLength,
  type CutList,
} from '@core/cutList';
import { colors, finishes, radii, sizes, spacing } from '@core/theme';
import type { FinishId, Unit } from '@core/types';
import { formatLength } from '@core/units';

import { FactRow } from './FactRow';

export function BandRoll({ finishId }: { finishId: FinishId }) {
  return (
    <View style={[styles.ring, styles.roll, { backgroundColor: finishes[finishId].color }]}>
      <View style={[styles.ring, styles.rollCore]} />
    </View>
  );
}

export function EdgeBandList({ cutList, unit }: { cutList: CutList; unit: Unit }) {
  const { edgeBands } = cutList;
  if (edgeBands.length === 0) {
    return (
      <EmptyState
        icon="disc-outline"
        title="No edge band"
        message="Open a part under Parts to band its edges."
      />
    );
  }
  return (
    <>
      {edgeBands.map(({ bandKey, edgeBand, edgeCount, netLengthMm, orderLengthMm }) => (
        <ListGroup key={bandKey} padded>
          <ListRow
            flush
            leading={<BandRoll finishId={edgeBand.finishId} />}
            title={describeEdgeBand(edgeBand, unit)}
            subtitle={formatCount(edgeCount, 'edge')}
            trailing={
              <Text
                variant="heading"
                color="accentText"
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                numeric
              >
                {formatOrderLength(orderLengthMm, unit)}
              </Text>
            }
          />
          <FactRow label="Net length" value={formatLength(netLengthMm, unit)} />
          <FactRow label="To order" value={formatLength(orderLengthMm, unit)} />
        </ListGroup>
      ))}
      <Text variant="caption" color="textMuted" style={styles.footnote}>
        {describeBandAllowance(cutList, unit)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: 1, borderColor: colors.grabber, borderRadius: radii.round },
  roll: { width: sizes.touchTarget, height: sizes.touchTarget, padding: spacing.md },
  rollCore: { flex: 1, backgroundColor: colors.card },
  footnote: { paddingHorizontal: spacing.xs },
});
