import { drawPartGlyph } from './drawPartGlyph';
import { formatCutSize, type CutPart } from '../../cutList';
import type { Unit } from '../../types';
import { measureText, textStyles, type TableColumn, type TextStyle } from '../pdf';

const GLYPH_RECT = { x: 1, y: 0, width: 19, height: 12 };
const SIZE_COLUMN_PADDING_PT = 14;

export const CODE_COLUMN: TableColumn<CutPart> = {
  title: 'Code',
  widthPt: 42,
  style: textStyles.strong,
  getText: (part) => part.code,
};

export const QTY_COLUMN: TableColumn<CutPart> = {
  title: 'Qty',
  widthPt: 26,
  style: textStyles.strong,
  getText: (part) => String(part.qty),
};

export const GLYPH_COLUMN: TableColumn<CutPart> = {
  title: '',
  widthPt: 28,
  drawCell: (part) => ({ heightPt: GLYPH_RECT.height, shapes: drawPartGlyph(part, GLYPH_RECT) }),
};

/** Wide enough that no size of `parts` wraps. */
export function createSizeColumn(
  title: string,
  style: TextStyle,
  parts: readonly CutPart[],
  getText: (part: CutPart) => string,
): TableColumn<CutPart> {
  const widthsPt = [title, ...new Set(parts.map(getText))].map((text) => measureText(text, style));
  return { title, style, getText, widthPt: Math.max(...widthsPt) + SIZE_COLUMN_PADDING_PT };
}

export function createCutSizeColumn(parts: readonly CutPart[], unit: Unit): TableColumn<CutPart> {
  return createSizeColumn('Cut size', textStyles.strong, parts, (part) =>
    formatCutSize(part, unit),
  );
}
