import { getUnitName } from '../../units';
import { createDesignPictures } from '../designPictures';
import {
  createFramedDocument,
  getBodyHeightPt,
  getBodyWidthPt,
  prependHeading,
  stackBlocks,
  type Block,
  type PaperSize,
  type PdfDocument,
} from '../pdf';
import {
  createFinishSection,
  createItemTable,
  createPlaceholderNote,
  createSizeSection,
} from './designSections';
import { createLetterhead } from './letterhead';
import { createPriceSection } from './priceSection';
import type { QuoteDocumentInput } from './quoteDocumentInput';
import { createCaption, createParagraphs, SECTION_GAP_PT } from './quoteStyles';

const MIN_PICTURE_HEIGHT_PT = 190;
const MAX_PICTURE_HEIGHT_PT = 320;

/** Fills the first page beside `summary` and `terms`, or beside `summary` if the terms are long. */
function getPictureHeightPt(summary: Block[], terms: Block[], paperSize: PaperSize): number {
  const freeHeightPt = [[...summary, ...terms], summary]
    .map((blocks) => getBodyHeightPt(paperSize) - stackBlocks(blocks).heightPt - SECTION_GAP_PT)
    .find((heightPt) => heightPt >= MIN_PICTURE_HEIGHT_PT);
  return Math.min(freeHeightPt ?? MIN_PICTURE_HEIGHT_PT, MAX_PICTURE_HEIGHT_PT);
}

/** The client's quote: the design, the price and the terms, then the items of a room. */
export function createQuoteDocument(input: QuoteDocumentInput): PdfDocument {
  const { projectName, design, details, display, paperSize, date } = input;
  const widthPt = getBodyWidthPt(paperSize);
  const letterhead = createLetterhead(input, widthPt);
  const summary = [
    ...createPlaceholderNote(design, widthPt),
    ...createSizeSection(design, display.unit, widthPt),
    ...createFinishSection(design, widthPt),
    createPriceSection(input, widthPt),
  ];
  const terms = prependHeading(
    createCaption('Terms', widthPt),
    createParagraphs(details.terms, widthPt),
  );
  const pictureHeightPt = getPictureHeightPt([letterhead, ...summary], terms, paperSize);
  const blocks = [
    letterhead,
    createDesignPictures(design, display, widthPt, pictureHeightPt),
    ...summary,
    ...terms,
    ...createItemTable(design, display.unit, widthPt),
  ];
  const footnote = `Sizes in ${getUnitName(display.unit)} · Prices in ${input.currencyCode}`;
  return createFramedDocument(
    { paperSize, projectName, documentName: 'Quote', date, footnote, hasLetterhead: true },
    [blocks],
  );
}
