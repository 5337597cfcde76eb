import type { SheetSettings } from './board';

export const PRICED_LENGTH_UNITS = ['m', 'ft'] as const;
/** What edge band, hanging rails and worktops are priced by. */
export type PricedLengthUnit = (typeof PRICED_LENGTH_UNITS)[number];

interface SheetCountOverride {
  sheetCount: number;
  /** Of the parts and the sheet size that it was entered for. It applies to no others. */
  fingerprint: string;
}

/** A cost that the design does not imply, such as delivery. */
export interface ExtraLine {
  id: string;
  name: string;
  amountMinor: number | null;
}

/** The text of the client's PDF. An empty string is omitted. */
export interface QuoteDetails {
  businessName: string;
  contactDetails: string;
  clientName: string;
  terms: string;
}

/**
 * A project's prices. Amounts are integers in the minor unit of `currencyCode`. Quantities and
 * percentages count to three decimals. An absent or null value is missing, which is not 0.
 */
export interface Quote extends QuoteDetails {
  currencyCode: string;
  lengthUnit: PricedLengthUnit;
  /** Keyed by `QuoteLine.key`. Prices that this design does not use are kept for the next quote. */
  unitPricesMinor: Record<string, number>;
  /** Stored with the quote, so that every device counts the same sheets. */
  sheetSettings: SheetSettings;
  /** Keyed by `boardKey`. */
  sheetCountOverrides: Record<string, SheetCountOverride>;
  labourHours: number | null;
  extraLines: ExtraLine[];
  markupPct: number;
  taxPct: number;
  showsTotalOnLink: boolean;
  /** Orders a maker's quotes, so that a new one starts from the latest prices. */
  editedAt: string;
}

export interface Money {
  amountMinor: number;
  currencyCode: string;
}
