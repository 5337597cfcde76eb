import clamp from 'lodash/clamp';
import { memo } from 'react';
import { SvgXml } from 'react-native-svg';

import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import {
  createSheetProjection,
  drawSheet,
  type RunSheet,
  type SheetDrawingOptions,
} from '@core/sheetLayout';
import { SVG_FONT_FAMILY } from '@core/theme';

/** The smallest text grows with the sheet's drawn length, between these sizes. */
const FONT_SIZE_RANGE = { min: 8, max: 13 };
const DRAWN_LENGTH_PER_FONT_SIZE = 64;

type SheetDrawingProps = RunSheet &
  Omit<SheetDrawingOptions, 'unit' | 'minFontSize' | 'fontFamily'>;

export const SheetDrawing = memo(function SheetDrawing({
  boardLayout,
  sheetIndex,
  ...options
}: SheetDrawingProps) {
  const { unit } = useLengthDisplay();
  const { width, height } = createSheetProjection(boardLayout, options);
  const minFontSize = clamp(
    Math.max(width, height) / DRAWN_LENGTH_PER_FONT_SIZE,
    FONT_SIZE_RANGE.min,
    FONT_SIZE_RANGE.max,
  );
  const markup = drawSheet(
    { boardLayout, sheetIndex },
    { ...options, unit, minFontSize, fontFamily: SVG_FONT_FAMILY },
  );
  return <SvgXml testID="sheet-drawing" aria-hidden xml={markup} />;
});
