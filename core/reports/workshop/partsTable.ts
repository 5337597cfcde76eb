import { drawPartGlyph } from './drawPartGlyph';
import {
  describeEdgeBand,
  describeEdges,
  describeGroove,
  formatCutSize,
  formatFinishedSize,
  getDistinctItemName,
  hasBands,
  type CutList,
  type CutPart,
} from '../../cutList';
import type { LengthDisplay } from '../../types';
import { measureText, textStyles, type Table, type TextStyle } from '../pdf';

export type PartsTableFormat = Pick<Table<CutPart>, 'columns' | 'getNote'>;

const GLYPH_RECT = { x: 3, y: 1, width: 20, height: 13 };
const MIN_SIZE_COLUMN_PT = 76;
const SIZE_COLUMN_PADDING_PT = 11;

/** Wide enough that no size wraps. */
function getSizeColumnWidthPt(sizeTexts: string[], style: TextStyle): number {
  const widthsPt = [...new Set(sizeTexts)].map((text) => measureText(text, style));
  return Math.max(MIN_SIZE_COLUMN_PT, Math.max(...widthsPt) + SIZE_COLUMN_PADDING_PT);
}

/** The columns and notes of every table of `cutList`'s parts. */
export function createPartsTableFormat(cutList: CutList, display: LengthDisplay): PartsTableFormat {
  const { unit } = display;
  const getCutSize = (part: CutPart) => formatCutSize(part, unit);
  const getFinishedSize = (part: CutPart) => formatFinishedSize(part, display);
  return {
    columns: [
      { title: 'Code', widthPt: 40, style: textStyles.strong, getText: (part) => part.code },
      {
        title: 'Part',
        getText: (part) => part.label,
        getDetail: (part) => getDistinctItemName(cutList, part),
      },
      { title: 'Qty', widthPt: 28, style: textStyles.strong, getText: (part) => String(part.qty) },
      {
        title: 'Cut size',
        widthPt: getSizeColumnWidthPt(cutList.parts.map(getCutSize), textStyles.strong),
        style: textStyles.strong,
        getText: getCutSize,
      },
      {
        title: 'Finished size',
        widthPt: getSizeColumnWidthPt(cutList.parts.map(getFinishedSize), textStyles.secondary),
        style: textStyles.secondary,
        getText: getFinishedSize,
      },
      {
        title: '',
        widthPt: 30,
        drawCell: (part) => ({
          heightPt: GLYPH_RECT.y + GLYPH_RECT.height,
          shapes: drawPartGlyph(part, GLYPH_RECT),
        }),
      },
      {
        title: 'Bands',
        widthPt: 108,
        getText: (part) => describeEdges(part.edges),
        getDetail: (part) => (hasBands(part) ? describeEdgeBand(part.edgeBand, unit) : null),
      },
      { title: 'Grain', widthPt: 42, getText: (part) => (part.grainLocked ? 'Locked' : 'Free') },
    ],
    getNote: (part) =>
      part.grooves.map((groove) => `Groove ${describeGroove(groove, unit)}`).join(' · '),
  };
}
