import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, finishes, radii, spacing } from '@core/theme';
import type { Board } from '@core/types';

export const BoardSwatch = memo(function BoardSwatch({ board }: { board: Board }) {
  return <View style={[styles.swatch, { backgroundColor: finishes[board.finishId].color }]} />;
});

const styles = StyleSheet.create({
  swatch: {
    width: spacing.xxxl,
    height: spacing.xxxl,
    borderWidth: 1,
    borderColor: colors.grabber,
    borderRadius: radii.tile,
  },
});
