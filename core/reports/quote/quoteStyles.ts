import { colors } from '../../theme';
import { createTextBlock, textStyles, wrapText, type Block, type TextStyle } from '../pdf';

export const SECTION_GAP_PT = 18;
export const CAPTION_GAP_PT = 5;

export const quoteTextStyles = {
  documentTitle: { ...textStyles.title, color: colors.accentText },
  paragraph: { ...textStyles.secondary, lineHeightPt: 13 },
  totalLabel: { ...textStyles.subheading, color: colors.onAccent },
  total: { ...textStyles.figure, color: colors.onAccent },
} satisfies Record<string, TextStyle>;

/** The small capitals above a section. */
export function createCaption(text: string, widthPt: number): Block {
  return createTextBlock(text.toUpperCase(), textStyles.columnTitle, widthPt, SECTION_GAP_PT);
}

/** One block per printed line, so that the text can cross pages. Blank lines collapse to one. */
export function createParagraphs(text: string, widthPt: number): Block[] {
  if (text === '') return [];
  const style = quoteTextStyles.paragraph;
  return text
    .replace(/\n\s*\n/g, '\n\n')
    .split('\n')
    .flatMap((paragraph) => wrapText(paragraph.trim(), style, widthPt))
    .map((line, index) => createTextBlock(line, style, widthPt, index === 0 ? CAPTION_GAP_PT : 0));
}
