import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';

import {
  createTextBlock,
  placeSideBySide,
  prependHeading,
  stackBlocks,
  type Block,
} from './blocks';
import { drawLine, drawRect, drawText, drawTextLines, translateShapes } from './shapes';
import { truncateText, wrapText } from './textLayout';
import { textStyles, type TextStyle } from './textStyles';
import { colors } from '../../theme';

interface TextColumn<Row> {
  getText(row: Row): string;
  /** Truncates the text, which otherwise wraps onto as many lines as it needs. */
  isSingleLine?: boolean;
  /** A smaller line under the text, truncated to the column. */
  getDetail?(row: Row): string | null;
  style?: TextStyle;
  align?: 'start' | 'end';
}

interface DrawingColumn<Row> {
  drawCell(row: Row): Block;
  align?: never;
}

export type TableColumn<Row> = (TextColumn<Row> | DrawingColumn<Row>) & {
  title: string;
  /** The columns that omit it share the remaining width. */
  widthPt?: number;
};

export interface Table<Row> {
  heading: string;
  columns: readonly TableColumn<Row>[];
  rows: readonly Row[];
  /** Sets the rows in two halves side by side, read from left to right. */
  isSplit?: boolean;
  /** Printed under a row's cells, from the first column without a width to the table's end. */
  getNote?(row: Row): string | null;
}

interface ColumnLayout<Row> {
  column: TableColumn<Row>;
  /** The left edge and the width of the cell's content. */
  x: number;
  widthPt: number;
}

const CELL_PADDING_PT = 5;
const ROW_PADDING_PT = 3.5;
const HEADER_HEIGHT_PT = textStyles.columnTitle.lineHeightPt + 2 * ROW_PADDING_PT;
const HEADING_GAP_PT = 16;
const SPLIT_GAP_PT = 14;

function layOutColumns<Row>(table: Table<Row>, tableWidthPt: number): ColumnLayout<Row>[] {
  const remainingWidthPt = tableWidthPt - sumBy(table.columns, (column) => column.widthPt ?? 0);
  const flexibleCount = table.columns.filter((column) => column.widthPt === undefined).length;
  let nextX = CELL_PADDING_PT;
  return table.columns.map((column) => {
    const x = nextX;
    nextX += column.widthPt ?? remainingWidthPt / flexibleCount;
    return { column, x, widthPt: nextX - x - 2 * CELL_PADDING_PT };
  });
}

function getAnchorX<Row>({ column, x, widthPt }: ColumnLayout<Row>): number {
  return column.align === 'end' ? x + widthPt : x;
}

function createHeaderRow<Row>(layouts: ColumnLayout<Row>[], widthPt: number): Block {
  const background = { x: 0, y: 0, width: widthPt, height: HEADER_HEIGHT_PT };
  const titles = layouts.map((layout) => {
    const origin = { x: getAnchorX(layout), y: ROW_PADDING_PT };
    return drawText(layout.column.title, origin, textStyles.columnTitle, layout.column.align);
  });
  const shapes = [drawRect(background, { fill: colors.track }, ROW_PADDING_PT), ...titles];
  return { heightPt: HEADER_HEIGHT_PT, shapes };
}

/** Drawn from the column's anchor. */
function createCell<Row>({ column, widthPt }: ColumnLayout<Row>, row: Row): Block {
  if ('drawCell' in column) return column.drawCell(row);

  const { style = textStyles.body, align } = column;
  const text = column.getText(row);
  const lines = column.isSingleLine
    ? [truncateText(text, style, widthPt)]
    : wrapText(text, style, widthPt);
  const shapes = drawTextLines(lines, { x: 0, y: 0 }, style, align);
  const heightPt = lines.length * style.lineHeightPt;
  const detail = column.getDetail?.(row);
  if (!detail) return { heightPt, shapes };

  const detailLine = truncateText(detail, textStyles.note, widthPt);
  shapes.push(drawText(detailLine, { x: 0, y: heightPt }, textStyles.note, align));
  return { heightPt: heightPt + textStyles.note.lineHeightPt, shapes };
}

function createBodyRow<Row>(
  layouts: ColumnLayout<Row>[],
  row: Row,
  note: string | null,
  widthPt: number,
): Block {
  const cells = layouts.map((layout) => ({ ...createCell(layout, row), x: getAnchorX(layout) }));
  const cellHeightPt = Math.max(...cells.map((cell) => cell.heightPt));
  const shapes = cells.map((cell) => {
    const y = ROW_PADDING_PT + (cellHeightPt - cell.heightPt) / 2;
    return translateShapes(cell.shapes, { x: cell.x, y });
  });
  let heightPt = ROW_PADDING_PT + cellHeightPt;
  if (note) {
    const x = layouts.find(({ column }) => column.widthPt === undefined)?.x ?? 0;
    const noteBlock = createTextBlock(note, textStyles.note, widthPt - x);
    shapes.push(translateShapes(noteBlock.shapes, { x, y: heightPt }));
    heightPt += noteBlock.heightPt;
  }
  heightPt += ROW_PADDING_PT;
  shapes.push(drawLine({ x: 0, y: heightPt }, { x: widthPt, y: heightPt }));
  return { heightPt, shapes };
}

/** One block per row, or none when there are no rows. Each page repeats the heading and header. */
export function createTable<Row>(table: Table<Row>, widthPt: number): Block[] {
  const rowWidthPt = table.isSplit ? (widthPt - SPLIT_GAP_PT) / 2 : widthPt;
  const joinRows = (rows: Block[]) => placeSideBySide(rows, rowWidthPt + SPLIT_GAP_PT);
  const layouts = layOutColumns(table, rowWidthPt);
  const titles = createHeaderRow(layouts, rowWidthPt);
  const headerRow = table.isSplit ? joinRows([titles, titles]) : titles;

  function createHeader(text: string): Block {
    const heading = createTextBlock(text, textStyles.subheading, widthPt, HEADING_GAP_PT);
    return stackBlocks([heading, { ...headerRow, gapPt: CELL_PADDING_PT }]);
  }

  const continuationHeader = createHeader(`${table.heading} (continued)`);
  const rows = table.rows.map((row) =>
    createBodyRow(layouts, row, table.getNote?.(row) ?? null, rowWidthPt),
  );
  const bodyRows = table.isSplit ? chunk(rows, 2).map(joinRows) : rows;
  return prependHeading(
    createHeader(table.heading),
    bodyRows.map((row) => ({ ...row, continuationHeader })),
  );
}
