import { CODE_COLUMN, createCutSizeColumn, GLYPH_COLUMN, QTY_COLUMN } from './partColumns';
import type { SheetParts } from './reportInput';
import {
  countPanels,
  describeBoard,
  describeEdges,
  formatCount,
  type CutPart,
} from '../../cutList';
import {
  describeSheetNumber,
  drawCodeCallouts,
  drawSheet,
  fitSheet,
  formatSheetSize,
  type RunSheet,
} from '../../sheetLayout';
import { colors } from '../../theme';
import type { Unit } from '../../types';
import { formatLength } from '../../units';
import {
  createTable,
  createTextBlock,
  drawRect,
  MIN_FONT_SIZE_PT,
  textStyles,
  translateShapes,
  trustSvg,
  type Block,
  type TableColumn,
} from '../pdf';

const MAX_DRAWING_HEIGHT_PT = 340;
const DRAWING_GAP_PT = 10;
const CAPTION_GAP_PT = 3;
const LEGEND = 'Parts show their cut size. A heavy line is a banded edge. Hatching is waste.';

/** As many full-width rows as fit under the tallest drawing on Letter paper. */
const MAX_FULL_ROW_COUNT = 12;

const CHECKBOX: Block = {
  heightPt: 9,
  shapes: [drawRect({ x: 4, y: 0, width: 9, height: 9 }, { stroke: colors.textSecondary }, 2)],
};

function createDrawingBlock(sheet: RunSheet, unit: Unit, widthPt: number): Block {
  const bounds = { width: widthPt, height: MAX_DRAWING_HEIGHT_PT };
  const { width, height } = fitSheet(sheet.boardLayout, bounds);
  const options = { width, unit, minFontSize: MIN_FONT_SIZE_PT };
  const callouts = drawCodeCallouts(sheet, options);
  const drawing = trustSvg(drawSheet(sheet, options) + callouts.svg);
  const shapes = [translateShapes(drawing, { x: (widthPt - width) / 2, y: 0 })];
  return { heightPt: height + callouts.height, shapes, gapPt: DRAWING_GAP_PT };
}

/** A long table keeps only its essential columns and is split, so that it stays on the page. */
function createPartsTable({ sheet, parts }: SheetParts, unit: Unit, widthPt: number): Block[] {
  const essentialColumns: TableColumn<CutPart>[] = [
    CODE_COLUMN,
    { title: 'Part', isSingleLine: true, getText: (part) => part.label },
    QTY_COLUMN,
    createCutSizeColumn(parts, unit),
    GLYPH_COLUMN,
  ];
  const extraColumns: TableColumn<CutPart>[] = [
    { title: 'Bands', widthPt: 60, getText: (part) => describeEdges(part.edges) },
    {
      title: 'Cabinet',
      widthPt: 104,
      isSingleLine: true,
      style: textStyles.secondary,
      getText: (part) => part.itemName,
    },
    { title: 'Done', widthPt: 30, drawCell: () => CHECKBOX },
  ];
  const isSplit = parts.length > MAX_FULL_ROW_COUNT;
  const columns = isSplit ? essentialColumns : [...essentialColumns, ...extraColumns];
  const sheetName = `sheet ${sheet.sheetIndex + 1} of ${describeBoard(sheet.boardLayout.board, unit)}`;
  const heading = `${formatCount(countPanels(parts), 'part')} from ${sheetName}`;
  return createTable({ heading, columns, rows: parts, isSplit }, widthPt);
}

export function createSheetSection(
  { sheet, parts }: SheetParts,
  unit: Unit,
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
  return [
    createTextBlock(title, textStyles.heading, widthPt),
    createTextBlock(settings, textStyles.secondary, widthPt, CAPTION_GAP_PT),
    createDrawingBlock(sheet, unit, widthPt),
    createTextBlock(LEGEND, textStyles.note, widthPt, CAPTION_GAP_PT),
    ...createPartsTable({ sheet, parts }, unit, widthPt),
  ];
}
