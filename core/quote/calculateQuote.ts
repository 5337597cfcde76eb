import { sumValues } from '../geometry';
import type { Money, ProjectContent, Quote } from '../types';
import { multiplyAmount } from './arithmetic';
import { listQuoteLines } from './lines';
import { MAX_AMOUNT_MINOR } from './money';
import { measureDesign } from './quantities';
import type { DesignQuantities, QuoteCalculation, QuoteLine, QuoteTotals } from './types';

export function countMissingAmounts(lines: readonly QuoteLine[]): number {
  return lines.filter((line) => line.amountMinor === null).length;
}

/** Returns null if any line has no amount. */
export function sumLineAmounts(lines: readonly QuoteLine[]): number | null {
  const amountsMinor = lines.flatMap((line) => line.amountMinor ?? []);
  return amountsMinor.length === lines.length ? sumValues(amountsMinor) : null;
}

/** Markup applies to all costs, and tax to the costs plus the markup. Each is rounded once. */
function calculateTotals(costMinor: number, { markupPct, taxPct }: Quote): QuoteTotals | null {
  const markupMinor = multiplyAmount(costMinor, markupPct, 100);
  const subtotalMinor = costMinor + markupMinor;
  const taxMinor = multiplyAmount(subtotalMinor, taxPct, 100);
  const totalMinor = subtotalMinor + taxMinor;
  if (totalMinor > MAX_AMOUNT_MINOR) return null;
  return { costMinor, markupMinor, price: { subtotalMinor, taxPct, taxMinor, totalMinor } };
}

/** `quantities` must have been measured with `quote.sheetSettings`. */
export function calculateQuote(quantities: DesignQuantities, quote: Quote): QuoteCalculation {
  const lines = listQuoteLines(quantities, quote);
  const costMinor = sumLineAmounts(lines);
  return {
    lines,
    missingCount: countMissingAmounts(lines),
    totals: costMinor === null ? null : calculateTotals(costMinor, quote),
  };
}

/** The total on the client's link, or null if the maker hides it or the quote is incomplete. */
export function getClientTotal(content: ProjectContent): Money | null {
  const { quote } = content;
  if (!quote?.showsTotalOnLink) return null;
  const quantities = measureDesign(content, quote.sheetSettings);
  const totals = quantities && calculateQuote(quantities, quote).totals;
  return totals && { amountMinor: totals.price.totalMinor, currencyCode: quote.currencyCode };
}
