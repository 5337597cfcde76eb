import { MAX_PRICE_MINOR } from '../project';
import type { ExtraLine, Quote, SheetSize } from '../types';
import { getCurrencyDecimalCount } from './money';
import type { BoardQuantity, QuoteLine } from './types';

/** A null `value` removes the entry. */
function setEntry<Value>(record: Record<string, Value>, key: string, value: Value | null) {
  const entries = { ...record };
  if (value === null) delete entries[key];
  else entries[key] = value;
  return entries;
}

export function addExtraLine(quote: Quote, id: string, name: string): Quote {
  return { ...quote, extraLines: [...quote.extraLines, { id, name, amountMinor: null }] };
}

export function updateExtraLine(quote: Quote, id: string, changes: Partial<ExtraLine>): Quote {
  const extraLines = quote.extraLines.map((line) =>
    line.id === id ? { ...line, ...changes } : line,
  );
  return { ...quote, extraLines };
}

export function removeExtraLine(quote: Quote, id: string): Quote {
  return { ...quote, extraLines: quote.extraLines.filter((line) => line.id !== id) };
}

export function setBoardSheetSize(quote: Quote, boardKey: string, sheetSize: SheetSize): Quote {
  const boardSheetSizes = setEntry(quote.sheetSettings.boardSheetSizes, boardKey, sheetSize);
  return { ...quote, sheetSettings: { ...quote.sheetSettings, boardSheetSizes } };
}

/** With null or the estimate itself, the count follows the design again. */
export function setSheetCount(
  quote: Quote,
  { boardKey, fingerprint, estimatedSheetCount }: BoardQuantity,
  sheetCount: number | null,
): Quote {
  const isEstimate = sheetCount === null || sheetCount === estimatedSheetCount;
  const override = isEstimate ? null : { sheetCount, fingerprint };
  return { ...quote, sheetCountOverrides: setEntry(quote.sheetCountOverrides, boardKey, override) };
}

/** A null `priceMinor` makes the price missing. */
export function setLinePrice(quote: Quote, line: QuoteLine, priceMinor: number | null): Quote {
  if (line.kind === 'extra') return updateExtraLine(quote, line.key, { amountMinor: priceMinor });
  const unitPricesMinor = setEntry(quote.unitPricesMinor, line.key, priceMinor);
  if (line.kind !== 'sheet' || line.boardKey in quote.sheetSettings.boardSheetSizes) {
    return { ...quote, unitPricesMinor };
  }
  // A sheet's price belongs to its size, so the next quote must start from that size too.
  return { ...setBoardSheetSize(quote, line.boardKey, line.sheetSize), unitPricesMinor };
}

export function hasPrices({ unitPricesMinor, extraLines }: Quote): boolean {
  return (
    Object.keys(unitPricesMinor).length > 0 || extraLines.some((line) => line.amountMinor !== null)
  );
}

export type PriceHandling = 'keepFigures' | 'clearPrices';

/**
 * `keepFigures` keeps each price as it reads, so 12.00 EUR becomes 12 JPY and 12.000 KWD. A price
 * that the new currency cannot hold exactly becomes missing; none is rounded.
 */
export function changeCurrency(
  quote: Quote,
  currencyCode: string,
  priceHandling: PriceHandling,
): Quote {
  const oldScale = 10 ** getCurrencyDecimalCount(quote.currencyCode);
  const newScale = 10 ** getCurrencyDecimalCount(currencyCode);
  function convertPrice(priceMinor: number | null): number | null {
    if (priceMinor === null || priceHandling === 'clearPrices') return null;
    const newPriceMinor = (priceMinor * newScale) / oldScale;
    return Number.isInteger(newPriceMinor) && newPriceMinor <= MAX_PRICE_MINOR
      ? newPriceMinor
      : null;
  }

  const unitPricesMinor: Quote['unitPricesMinor'] = {};
  for (const [key, priceMinor] of Object.entries(quote.unitPricesMinor)) {
    const newPriceMinor = convertPrice(priceMinor);
    if (newPriceMinor !== null) unitPricesMinor[key] = newPriceMinor;
  }
  const extraLines = quote.extraLines.map((line) => ({
    ...line,
    amountMinor: convertPrice(line.amountMinor),
  }));
  return { ...quote, currencyCode, unitPricesMinor, extraLines };
}
