import { createDesignPictures } from '../designPictures';
import { createFramedDocument, getBodyWidthPt, prependHeading, type PdfDocument } from '../pdf';
import {
  createFinishSection,
  createItemTable,
  createPlaceholderNote,
  createSizeSection,
} from './designSections';
import { createLetterhead } from './letterhead';
import { createPriceSection } from './priceSection';
import type { QuoteDocumentInput } from './quoteDocumentInput';
import { createCaption, createParagraphs } from './quoteStyles';

/** With these, a letterhead, the price and a few lines of terms fit a Letter page. */
const ITEM_PICTURE_HEIGHT_PT = 240;
const ROOM_PICTURE_HEIGHT_PT = 290;

/** The client's quote. A design of several items lists them on a page of their own. */
export function createQuoteDocument(input: QuoteDocumentInput): PdfDocument {
  const { projectName, design, details, display, paperSize, date } = input;
  const widthPt = getBodyWidthPt(paperSize);
  const pictureHeightPt = design.items.length > 1 ? ROOM_PICTURE_HEIGHT_PT : ITEM_PICTURE_HEIGHT_PT;
  const footnote = `Prices in ${input.currencyCode}`;
  return createFramedDocument({ paperSize, projectName, documentName: 'Quote', date, footnote }, [
    [
      createLetterhead(input, widthPt),
      createDesignPictures(design, display, widthPt, pictureHeightPt),
      ...createPlaceholderNote(design, widthPt),
      ...createSizeSection(design, display.unit, widthPt),
      ...createFinishSection(design, widthPt),
      createPriceSection(input, widthPt),
      ...prependHeading(createCaption('Terms', widthPt), createParagraphs(details.terms, widthPt)),
    ],
    createItemTable(design, display.unit, widthPt),
  ]);
}
