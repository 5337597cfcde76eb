import { StyleSheet } from 'react-native';

import {
  EmptyState,
  LIMITED_FONT_SCALE,
  ListGroup,
  ListRow,
  PropertyRow,
  Text,
} from '@/components/ui';
import {
  describeBandAllowance,
  describeEdgeBand,
  formatCount,
  formatOrderLength,
  type CutList,
} from '@core/cutList';
import { spacing } from '@core/theme';
import type { Unit } from '@core/types';
import { formatLength } from '@core/units';

import { BandRoll } from './BandRoll';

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
          <PropertyRow label="Net length" value={formatLength(netLengthMm, unit)} />
          <PropertyRow label="To order" value={formatLength(orderLengthMm, unit)} />
        </ListGroup>
      ))}
      <Text variant="caption" color="textMuted" style={styles.footnote}>
        {describeBandAllowance(cutList, unit)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs },
});
