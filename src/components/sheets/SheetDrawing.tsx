import { memo } from 'react';
import { SvgXml } from 'react-native-svg';

import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { drawSheet, type RunSheet, type SheetDrawingOptions } from '@core/sheetLayout';

/** Phones take the first family, and browsers the first that they have. */
const FONT_FAMILY = 'System, Roboto, sans-serif';
const WIDE_DRAWING_WIDTH = 480;
const MIN_FONT_SIZES = { narrow: 8, wide: 10 };

type SheetDrawingProps = RunSheet &
  Omit<SheetDrawingOptions, 'unit' | 'minFontSize' | 'fontFamily'>;

export const SheetDrawing = memo(function SheetDrawing({
  boardLayout,
  sheetIndex,
  ...options
}: SheetDrawingProps) {
  const { unit } = useLengthDisplay();
  const minFontSize = MIN_FONT_SIZES[options.width < WIDE_DRAWING_WIDTH ? 'narrow' : 'wide'];
  const markup = drawSheet(
    { boardLayout, sheetIndex },
    { ...options, unit, minFontSize, fontFamily: FONT_FAMILY },
  );
  return <SvgXml testID="sheet-drawing" aria-hidden xml={markup} />;
});
