import { createMoneyFormatter, formatFactor } from '../../quote';
import { colors } from '../../theme';
import {
  drawLine,
  drawRect,
  drawText,
  stackBlocks,
  textStyles,
  type Block,
  type Markup,
  type TextStyle,
} from '../pdf';
import type { QuoteDocumentInput } from './quoteDocumentInput';
import { CAPTION_GAP_PT, createCaption, quoteTextStyles } from './quoteStyles';

const ROW_HEIGHT_PT = 22;
const TOTAL_HEIGHT_PT = 44;
const PADDING_PT = 14;
const CORNER_RADIUS_PT = 10;

type Cell = [text: string, style: TextStyle];

function drawCells(label: Cell, amount: Cell, widthPt: number, heightPt: number): Markup[] {
  const getY = ([, style]: Cell) => (heightPt - style.lineHeightPt) / 2;
  return [
    drawText(label[0], { x: PADDING_PT, y: getY(label) }, label[1]),
    drawText(amount[0], { x: widthPt - PADDING_PT, y: getY(amount) }, amount[1], 'end'),
  ];
}

function createAmountRow(label: string, amount: string, widthPt: number): Block {
  const shapes = [
    drawLine({ x: 0, y: 0 }, { x: widthPt, y: 0 }),
    ...drawCells([label, textStyles.body], [amount, textStyles.strong], widthPt, ROW_HEIGHT_PT),
  ];
  return { heightPt: ROW_HEIGHT_PT, shapes };
}

function createTotalRow(label: string, amount: string, widthPt: number): Block {
  const { totalLabel, total } = quoteTextStyles;
  const background = { x: 0, y: 0, width: widthPt, height: TOTAL_HEIGHT_PT };
  const shapes = [
    drawRect(background, { fill: colors.accentDeep }, CORNER_RADIUS_PT),
    ...drawCells([label, totalLabel], [amount, total], widthPt, TOTAL_HEIGHT_PT),
  ];
  return { heightPt: TOTAL_HEIGHT_PT, shapes };
}

/** The total, under the price before tax and the tax when there is any. */
export function createPriceSection(input: QuoteDocumentInput, widthPt: number): Block {
  const { price, currencyCode, locale } = input;
  const formatAmount = createMoneyFormatter(currencyCode, locale.languageTag);
  const hasTax = price.taxPct > 0;
  const taxLabel = `Tax at ${formatFactor(price.taxPct, locale.decimalSeparator)}%`;
  const taxRows = [
    createAmountRow('Price before tax', formatAmount(price.subtotalMinor), widthPt),
    createAmountRow(taxLabel, formatAmount(price.taxMinor), widthPt),
  ];
  const rows = stackBlocks([
    ...(hasTax ? taxRows : []),
    createTotalRow(hasTax ? 'Total with tax' : 'Total', formatAmount(price.totalMinor), widthPt),
  ]);
  return stackBlocks([createCaption('Price', widthPt), { ...rows, gapPt: CAPTION_GAP_PT }]);
}
