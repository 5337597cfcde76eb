import type { PartsTableFormat } from './partsTable';
import type { SheetParts } from './reportInput';
import { countPanels, describeBoard, formatCount } from '../../cutList';
import {
  describeSheetNumber,
  drawSheet,
  fitSheet,
  formatSheetSize,
  type RunSheet,
} from '../../sheetLayout';
import type { Unit } from '../../types';
import { formatLength } from '../../units';
import {
  createTable,
  createTextBlock,
  MIN_FONT_SIZE_PT,
  textStyles,
  translateShapes,
  trustSvg,
  type Block,
} from '../pdf';

const MAX_DRAWING_HEIGHT_PT = 390;
const DRAWING_GAP_PT = 10;
const CAPTION_GAP_PT = 3;
const LEGEND = 'Parts show their cut size. A heavy line is a banded edge. Hatching is waste.';

function createDrawingBlock(sheet: RunSheet, unit: Unit, widthPt: number): Block {
  const bounds = { width: widthPt, height: MAX_DRAWING_HEIGHT_PT };
  const { width, height } = fitSheet(sheet.boardLayout, bounds);
  const drawing = trustSvg(drawSheet(sheet, { width, unit, minFontSize: MIN_FONT_SIZE_PT }));
  const shapes = [translateShapes(drawing, { x: (widthPt - width) / 2, y: 0 })];
  return { heightPt: height, shapes, gapPt: DRAWING_GAP_PT };
}

export function createSheetSection(
  { sheet, parts }: SheetParts,
  unit: Unit,
  tableFormat: PartsTableFormat,
  widthPt: number,
): Block[] {
  const { board, kerfMm, trimMm, grain } = sheet.boardLayout;
  const title = `${describeBoard(board, unit)} · ${describeSheetNumber(sheet)}`;
  const settings = [
    formatSheetSize(sheet.boardLayout, unit),
    `Kerf ${formatLength(kerfMm, unit, 'exact')}`,
    `Trim ${formatLength(trimMm, unit, 'exact')}`,
    grain ? 'Grain runs from left to right' : 'Grain is not followed',
  ].join(' · ');
  const heading = `${formatCount(countPanels(parts), 'part')} on sheet ${sheet.sheetIndex + 1}`;
  return [
    createTextBlock(title, textStyles.heading, widthPt),
    createTextBlock(settings, textStyles.secondary, widthPt, CAPTION_GAP_PT),
    createDrawingBlock(sheet, unit, widthPt),
    createTextBlock(LEGEND, textStyles.note, widthPt, CAPTION_GAP_PT),
    ...createTable({ ...tableFormat, heading, rows: parts }, widthPt),
  ];
}
