import dayjs from 'dayjs';

import { paginateBlocks, type Block } from './blocks';
import { createPdfDocument, type PdfDocument } from './createPdfDocument';
import { markup, trustSvg, type Markup } from './markup';
import { getDrawableSize, getPdfPage, type PaperSize } from './paper';
import { drawLine, drawText, translateShapes } from './shapes';
import { measureText, truncateText } from './textLayout';
import { textStyles } from './textStyles';
import { createLogoSvg } from '../../theme';

/** What every page's header and footer show. */
export interface PageFrame {
  paperSize: PaperSize;
  projectName: string;
  /** "Workshop report". */
  documentName: string;
  date: Date;
  /** "Sizes in mm". */
  footnote: string;
  /** Omits the header from the first page, whose body starts with its own. */
  hasLetterhead?: boolean;
}

const MARGIN_PT = 36;
const HEADER_RULE_Y_PT = 18;
const HEADER_HEIGHT_PT = 32;
const FOOTER_HEIGHT_PT = 22;
const LOGO_SIZE_PT = 10;
const INLINE_GAP_PT = 4;
/** A glyph can extend past its advance width, and the page's SVG would clip it. */
export const GLYPH_OVERHANG_PT = 1;

/** The width to create a framed document's blocks at. */
export function getBodyWidthPt(paperSize: PaperSize): number {
  return getDrawableSize(getPdfPage(paperSize, MARGIN_PT)).widthPt;
}

export function getBodyHeightPt(paperSize: PaperSize): number {
  const { heightPt } = getDrawableSize(getPdfPage(paperSize, MARGIN_PT));
  return heightPt - HEADER_HEIGHT_PT - FOOTER_HEIGHT_PT;
}

function drawHeader({ projectName, documentName, date }: PageFrame, widthPt: number): Markup[] {
  const caption = `${documentName} · ${dayjs(date).format('D MMM YYYY')}`;
  const nameWidthPt = widthPt - measureText(caption, textStyles.secondary) - INLINE_GAP_PT;
  const name = truncateText(projectName, textStyles.strong, nameWidthPt);
  return [
    drawText(name, { x: 0, y: 0 }, textStyles.strong),
    drawText(caption, { x: widthPt - GLYPH_OVERHANG_PT, y: 0 }, textStyles.secondary, 'end'),
    drawLine({ x: 0, y: HEADER_RULE_Y_PT }, { x: widthPt, y: HEADER_RULE_Y_PT }),
  ];
}

function drawFooter(footnote: string, pageLabel: string, widthPt: number): Markup[] {
  return [
    markup`<svg width="${LOGO_SIZE_PT}" height="${LOGO_SIZE_PT}">${trustSvg(createLogoSvg())}</svg>`,
    drawText(`Kerfbench · ${footnote}`, { x: LOGO_SIZE_PT + INLINE_GAP_PT, y: 0 }, textStyles.note),
    drawText(pageLabel, { x: widthPt - GLYPH_OVERHANG_PT, y: 0 }, textStyles.note, 'end'),
  ];
}

/** Each of `sections` starts on a new page and flows onto as many pages as it needs. */
export function createFramedDocument(frame: PageFrame, sections: readonly Block[][]): PdfDocument {
  const page = getPdfPage(frame.paperSize, MARGIN_PT);
  const { widthPt, heightPt } = getDrawableSize(page);
  const bodyHeightPt = getBodyHeightPt(frame.paperSize);
  const bodies = sections.flatMap((blocks) => paginateBlocks(blocks, bodyHeightPt));
  const header = drawHeader(frame, widthPt);

  const pages = bodies.map((body, index) => {
    const footer = drawFooter(frame.footnote, `Page ${index + 1} of ${bodies.length}`, widthPt);
    return markup`${frame.hasLetterhead && index === 0 ? [] : header}
${translateShapes(body.shapes, { x: 0, y: HEADER_HEIGHT_PT })}
${translateShapes(footer, { x: 0, y: heightPt - LOGO_SIZE_PT })}`;
  });
  return createPdfDocument(`${frame.projectName} · ${frame.documentName}`, page, pages);
}
