import uniq from 'lodash/uniq';
import { StyleSheet, View } from 'react-native';

import { fitSheet, getSheetPanels, type RunSheet } from '@core/sheetLayout';

import { SheetDrawing } from './SheetDrawing';
import { useMeasuredSize } from './useMeasuredSize';

interface SheetPictureProps {
  sheet: RunSheet;
  highlightedCutIndex?: number;
}

export function describeSheetPicture(sheet: RunSheet): string {
  const codes = uniq(getSheetPanels(sheet).map(({ part }) => part.code));
  return `Drawing of the sheet with ${codes.join(', ')}`;
}

/** The whole sheet at the width of its parent, and never higher than wide. */
export function SheetPicture({ sheet, highlightedCutIndex }: SheetPictureProps) {
  const { boardLayout } = sheet;
  const [size, handleLayout] = useMeasuredSize();
  const aspectRatio = Math.max(1, boardLayout.sheetLengthMm / boardLayout.sheetWidthMm);
  return (
    <View
      accessible
      role="img"
      aria-label={describeSheetPicture(sheet)}
      onLayout={handleLayout}
      style={[styles.picture, { aspectRatio }]}
    >
      {size && (
        <View style={styles.drawing}>
          <SheetDrawing
            {...sheet}
            width={fitSheet(boardLayout, size).width}
            highlightedCutIndex={highlightedCutIndex}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%' },
  drawing: { ...StyleSheet.absoluteFill, alignItems: 'center', pointerEvents: 'none' },
});
