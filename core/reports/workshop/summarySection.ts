import { createCabinetTable } from './cabinetTable';
import { createDesignPictures } from '../designPictures';
import type { ReportInput } from './reportInput';
import {
  describeBoard,
  describeEdgeBand,
  describeHardware,
  describeHardwareQty,
  formatCount,
  formatOrderLength,
  type EdgeBandTotal,
  type HardwareTotal,
} from '../../cutList';
import { formatSheetSize, formatWastePct, type BoardLayout } from '../../sheetLayout';
import { formatLength, formatRunningLength } from '../../units';
import {
  createTable,
  createTextBlock,
  drawText,
  textStyles,
  type Block,
  type TableColumn,
  type TextStyle,
} from '../pdf';

const PICTURE_HEIGHT_PT = 220;
const FIGURE_COLUMN_PT = 96;
const STATS_GAP_PT = 12;

function createStatsBlock({ cutList, run, display }: ReportInput, widthPt: number): Block {
  const stats = [
    { label: run.sheetCount === 1 ? 'Sheet' : 'Sheets', value: String(run.sheetCount) },
    { label: cutList.panelCount === 1 ? 'Part' : 'Parts', value: String(cutList.panelCount) },
    { label: 'Waste', value: formatWastePct(run.wastePct) },
    { label: 'Edge band, net', value: formatRunningLength(run.edgeBandLengthMm, display.unit) },
  ];
  const { figure, secondary } = textStyles;
  const shapes = stats.flatMap(({ label, value }, index) => {
    const x = ((index + 0.5) * widthPt) / stats.length;
    return [
      drawText(value, { x, y: 0 }, figure, 'middle'),
      drawText(label, { x, y: figure.lineHeightPt }, secondary, 'middle'),
    ];
  });
  return { heightPt: figure.lineHeightPt + secondary.lineHeightPt, shapes, gapPt: STATS_GAP_PT };
}

function createFigureColumn<Row>(
  title: string,
  getText: (row: Row) => string,
  style: TextStyle = textStyles.secondary,
): TableColumn<Row> {
  return { title, getText, style, widthPt: FIGURE_COLUMN_PT, align: 'end' };
}

function createSheetsTable({ run, display: { unit } }: ReportInput, widthPt: number): Block[] {
  const columns: TableColumn<BoardLayout>[] = [
    { title: 'Board', getText: ({ board }) => describeBoard(board, unit) },
    createFigureColumn('Sheet size', (boardLayout) => formatSheetSize(boardLayout, unit)),
    createFigureColumn('Waste', ({ layout }) => formatWastePct(layout.wastePct)),
    createFigureColumn(
      'Buy',
      ({ layout }) => formatCount(layout.sheetCount, 'sheet'),
      textStyles.strong,
    ),
  ];
  return createTable({ heading: 'Sheets to buy', columns, rows: run.boards }, widthPt);
}

function createBandTable({ cutList, display: { unit } }: ReportInput, widthPt: number): Block[] {
  const columns: TableColumn<EdgeBandTotal>[] = [
    { title: 'Band', getText: ({ edgeBand }) => describeEdgeBand(edgeBand, unit) },
    createFigureColumn('Net length', (total) => formatLength(total.netLengthMm, unit)),
    createFigureColumn(`Plus ${formatLength(cutList.bandAllowanceMm, unit)} an edge`, (total) =>
      formatLength(total.orderLengthMm, unit),
    ),
    createFigureColumn(
      'Buy',
      (total) => formatOrderLength(total.orderLengthMm, unit),
      textStyles.strong,
    ),
  ];
  return createTable({ heading: 'Edge band to buy', columns, rows: cutList.edgeBands }, widthPt);
}

function createHardwareTable({ cutList, display }: ReportInput, widthPt: number): Block[] {
  const columns: TableColumn<HardwareTotal>[] = [
    { title: 'Item', getText: (total) => describeHardware(total, display.unit) },
    { ...createFigureColumn('Buy', describeHardwareQty, textStyles.strong), widthPt: 64 },
  ];
  const rows = cutList.hardware;
  return createTable(
    { heading: 'Hardware to buy', columns, rows, isSplit: rows.length > 1 },
    widthPt,
  );
}

export function createSummarySection(input: ReportInput, widthPt: number): Block[] {
  return [
    createTextBlock(input.projectName, textStyles.title, widthPt),
    createDesignPictures(input.design, input.display, widthPt, PICTURE_HEIGHT_PT),
    createStatsBlock(input, widthPt),
    ...createSheetsTable(input, widthPt),
    ...createBandTable(input, widthPt),
    ...createHardwareTable(input, widthPt),
    ...(input.cutList.items.length > 1 ? createCabinetTable(input, widthPt) : []),
  ];
}
