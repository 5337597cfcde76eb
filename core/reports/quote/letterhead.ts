import dayjs from 'dayjs';

import {
  createTextBlock,
  drawText,
  GLYPH_OVERHANG_PT,
  stackBlocks,
  textStyles,
  type Block,
} from '../pdf';
import type { QuoteDocumentInput } from './quoteDocumentInput';
import { CAPTION_GAP_PT, createParagraphs, quoteTextStyles, SECTION_GAP_PT } from './quoteStyles';

const TITLE_COLUMN_PT = 130;
const MAX_CONTACT_LINE_COUNT = 8;

/** Keeps the maker's line breaks, unless there are so many that they would fill the page. */
function formatContactDetails(text: string): string {
  const lines = text.split(/\s*\n\s*/);
  return lines.join(lines.length > MAX_CONTACT_LINE_COUNT ? ' · ' : '\n');
}

/** The maker on the left, "Quote" and the date on the right, then the project and the client. */
export function createLetterhead(input: QuoteDocumentInput, widthPt: number): Block {
  const { businessName, contactDetails, clientName } = input.details;
  const { documentTitle, paragraph } = quoteTextStyles;
  const textWidthPt = widthPt - TITLE_COLUMN_PT;
  const senderBlocks = [
    ...(businessName ? [createTextBlock(businessName, textStyles.title, textWidthPt)] : []),
    ...createParagraphs(formatContactDetails(contactDetails), textWidthPt),
  ];
  const projectStyle = businessName ? textStyles.heading : textStyles.title;
  const { heightPt, shapes } = stackBlocks([
    ...senderBlocks,
    createTextBlock(input.projectName, projectStyle, textWidthPt, SECTION_GAP_PT),
    ...createParagraphs(clientName && `Prepared for ${clientName}`, textWidthPt),
  ]);

  const dateY = documentTitle.lineHeightPt + CAPTION_GAP_PT;
  const date = dayjs(input.date).format('D MMMM YYYY');
  return {
    heightPt: Math.max(heightPt, dateY + paragraph.lineHeightPt),
    shapes: [
      ...shapes,
      drawText('Quote', { x: widthPt - GLYPH_OVERHANG_PT, y: 0 }, documentTitle, 'end'),
      drawText(date, { x: widthPt - GLYPH_OVERHANG_PT, y: dateY }, paragraph, 'end'),
    ],
  };
}
