import chunk from 'lodash/chunk';
import times from 'lodash/times';

import { drawPartLabel, LABEL_CONTENT_SIZE_PT } from './drawPartLabel';
import { listSheetParts, type ReportInput } from './reportInput';
import { colors } from '../../theme';
import type { DrawingRect } from '../../types';
import { MM_PER_INCH } from '../../units';
import {
  createPdfDocument,
  drawRect,
  getPdfPage,
  markup,
  POINTS_PER_INCH,
  translateShapes,
  type Markup,
  type PaperSize,
  type PdfDocument,
  type PdfPage,
} from '../pdf';

interface LabelStock {
  widthPt: number;
  heightPt: number;
  columnGapPt: number;
}

const COLUMN_COUNT = 2;
const ROW_COUNT = 7;
export const LABELS_PER_PAGE = COLUMN_COUNT * ROW_COUNT;

const PAGE_MARGIN_PT = 9;
const CORNER_RADIUS_PT = 6;
const POINTS_PER_MM = POINTS_PER_INCH / MM_PER_INCH;

/** The common adhesive sheets of 14, whose grid is centred on the page. */
const LABEL_STOCKS: Record<PaperSize, LabelStock> = {
  a4: {
    widthPt: 99.1 * POINTS_PER_MM,
    heightPt: 38.1 * POINTS_PER_MM,
    columnGapPt: 2.5 * POINTS_PER_MM,
  },
  letter: {
    widthPt: 4 * POINTS_PER_INCH,
    heightPt: (4 / 3) * POINTS_PER_INCH,
    columnGapPt: (3 / 16) * POINTS_PER_INCH,
  },
};

/** Relative to the page's margins. */
function getLabelRect(index: number, stock: LabelStock, page: PdfPage): DrawingRect {
  const columnPitchPt = stock.widthPt + stock.columnGapPt;
  const gridWidthPt = COLUMN_COUNT * columnPitchPt - stock.columnGapPt;
  const left = (page.widthPt - gridWidthPt) / 2 - page.marginPt;
  const top = (page.heightPt - ROW_COUNT * stock.heightPt) / 2 - page.marginPt;
  return {
    x: left + (index % COLUMN_COUNT) * columnPitchPt,
    y: top + Math.floor(index / COLUMN_COUNT) * stock.heightPt,
    width: stock.widthPt,
    height: stock.heightPt,
  };
}

/** Centres `content` in an outline, which is a cutting guide on plain paper. */
function placeLabel(content: Markup[], rect: DrawingRect): Markup[] {
  const x = rect.x + (rect.width - LABEL_CONTENT_SIZE_PT.width) / 2;
  const y = rect.y + (rect.height - LABEL_CONTENT_SIZE_PT.height) / 2;
  return [
    drawRect(rect, { stroke: colors.grabber }, CORNER_RADIUS_PT),
    translateShapes(content, { x, y }),
  ];
}

/** One label per panel, sheet by sheet. */
export function createPartLabels(input: ReportInput): PdfDocument {
  const stock = LABEL_STOCKS[input.paperSize];
  const page = getPdfPage(input.paperSize, PAGE_MARGIN_PT);
  const labels = listSheetParts(input).flatMap(({ sheet: { sheetIndex }, parts }) =>
    parts.flatMap((part) => {
      const content = drawPartLabel({ part, sheetIndex }, input);
      return times(part.qty, () => content);
    }),
  );
  const pages = chunk(labels, LABELS_PER_PAGE).map((pageLabels) => {
    const shapes = pageLabels.flatMap((content, index) =>
      placeLabel(content, getLabelRect(index, stock, page)),
    );
    return markup`${shapes}`;
  });
  return createPdfDocument(`${input.projectName} · Part labels`, page, pages);
}
