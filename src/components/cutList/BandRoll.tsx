import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, finishes, radii, sizes, spacing } from '@core/theme';
import type { FinishId } from '@core/types';

export const BandRoll = memo(function BandRoll({ finishId }: { finishId: FinishId }) {
  return (
    <View style={[styles.ring, styles.roll, { backgroundColor: finishes[finishId].color }]}>
      <View style={[styles.ring, styles.rollCore]} />
    </View>
  );
});

const styles = StyleSheet.create({
  ring: { borderWidth: 1, borderColor: colors.grabber, borderRadius: radii.round },
  roll: { width: sizes.touchTarget, height: sizes.touchTarget, padding: spacing.md },
  rollCore: { flex: 1, backgroundColor: colors.card },
});
