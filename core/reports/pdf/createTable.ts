import sumBy from 'lodash/sumBy';

import { createTextBlock, prependHeading, stackBlocks, type Block } from './blocks';
import { drawLine, drawRect, drawText, drawTextLines, translateShapes } from './shapes';
import { truncateText, wrapText } from './textLayout';
import { textStyles, type TextStyle } from './textStyles';
import { colors } from '../../theme';

interface TextColumn<Row> {
  /** Wraps onto as many lines as it needs. */
  getText(row: Row): string;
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
  /** Exactly one column omits it, and takes the remaining width. */
  widthPt?: number;
};

export interface Table<Row> {
  heading?: string;
  columns: readonly TableColumn<Row>[];
  rows: readonly Row[];
  /** Printed under a row's cells, from the column without a width to the table's end. */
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
const TABLE_GAP_PT = 10;
const HEADING_GAP_PT = 16;

function layOutColumns<Row>(table: Table<Row>, tableWidthPt: number): ColumnLayout<Row>[] {
  const remainingWidthPt = tableWidthPt - sumBy(table.columns, (column) => column.widthPt ?? 0);
  let nextX = CELL_PADDING_PT;
  return table.columns.map((column) => {
    const x = nextX;
    nextX += column.widthPt ?? remainingWidthPt;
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
  return { heightPt: HEADER_HEIGHT_PT, shapes, gapPt: TABLE_GAP_PT };
}

/** Drawn from the column's anchor. */
function createCell<Row>({ column, widthPt }: ColumnLayout<Row>, row: Row): Block {
  if ('drawCell' in column) return column.drawCell(row);

  const { style = textStyles.body, align } = column;
  const lines = wrapText(column.getText(row), style, widthPt);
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
  const layouts = layOutColumns(table, widthPt);
  const headerRow = createHeaderRow(layouts, widthPt);

  function createHeader(headingSuffix: string): Block {
    if (!table.heading) return headerRow;
    const text = table.heading + headingSuffix;
    const heading = createTextBlock(text, textStyles.subheading, widthPt, HEADING_GAP_PT);
    return stackBlocks([heading, { ...headerRow, gapPt: CELL_PADDING_PT }]);
  }

  const continuationHeader = createHeader(' (continued)');
  const bodyRows = table.rows.map((row) => ({
    ...createBodyRow(layouts, row, table.getNote?.(row) ?? null, widthPt),
    continuationHeader,
  }));
  return prependHeading(createHeader(''), bodyRows);
}
