import type { Quote, SheetSettings, Unit } from '../types';

const FALLBACK_CURRENCY_CODE = 'USD';

export interface NewQuoteOptions {
  /** The maker's other quotes, in any order. */
  previousQuotes: readonly Quote[];
  deviceCurrencyCode: string | null;
  unit: Unit;
  /** The maker's current optimizer settings. */
  sheetSettings: SheetSettings;
  now: Date;
}

/**
 * Takes each price from the latest quote that has it in the last quote's currency. Nothing that
 * belongs to one job carries over: hours, extra lines, sheet counts, the client, the link's total.
 */
export function createQuote(options: NewQuoteOptions): Quote {
  const { sheetSize, boardSheetSizes, kerfMm, trimMm, grain } = options.sheetSettings;
  const quotes = [...options.previousQuotes].sort(
    (first, second) => Date.parse(first.editedAt) - Date.parse(second.editedAt),
  );
  const lastQuote = quotes.at(-1);
  const currencyCode =
    lastQuote?.currencyCode ?? options.deviceCurrencyCode ?? FALLBACK_CURRENCY_CODE;
  const priceEntries = quotes
    .filter((quote) => quote.currencyCode === currencyCode)
    .flatMap((quote) => Object.entries(quote.unitPricesMinor));
  return {
    currencyCode,
    lengthUnit: options.unit === 'in' ? 'ft' : 'm',
    unitPricesMinor: Object.fromEntries(priceEntries),
    sheetSettings: {
      sheetSize,
      boardSheetSizes: { ...lastQuote?.sheetSettings.boardSheetSizes, ...boardSheetSizes },
      kerfMm,
      trimMm,
      grain,
    },
    sheetCountOverrides: {},
    labourHours: null,
    extraLines: [],
    markupPct: lastQuote?.markupPct ?? 0,
    taxPct: lastQuote?.taxPct ?? 0,
    showsTotalOnLink: false,
    businessName: lastQuote?.businessName ?? '',
    contactDetails: lastQuote?.contactDetails ?? '',
    clientName: '',
    terms: lastQuote?.terms ?? '',
    editedAt: options.now.toISOString(),
  };
}
