import type { EdgeBandTotal, HardwareTotal } from '../cutList';
import type { Board, EdgeBand, HardwareKind, PricedLengthUnit, SheetSize } from '../types';

export interface BoardQuantity {
  boardKey: string;
  board: Board;
  sheetSize: SheetSize;
  /** null when the parts cannot be laid out, as when one is larger than the sheet. */
  estimatedSheetCount: number | null;
  /** Changes with the sheet size, and with the number or the area of the panels. */
  fingerprint: string;
}

/** What a design needs, before any price. */
export interface DesignQuantities {
  boards: BoardQuantity[];
  edgeBands: EdgeBandTotal[];
  hardware: HardwareTotal[];
}

/** What a unit price buys. */
export type PriceUnit = 'sheet' | PricedLengthUnit | 'each' | 'pair' | 'hundred' | 'hour';

export type LineSubject =
  | ({
      kind: 'sheet';
      /** A count entered for other parts or another sheet size. `quantity` is then missing. */
      staleSheetCount: number | null;
    } & BoardQuantity)
  | { kind: 'band'; edgeBand: EdgeBand }
  | { kind: 'hardware'; hardwareKind: HardwareKind; label: string; lengthMm?: number }
  | { kind: 'labour' }
  | { kind: 'extra'; name: string };

export type UnpricedLine = LineSubject & {
  /** The same for the same product and `priceUnit` in every project. For an extra line, its id. */
  key: string;
  priceUnit: PriceUnit;
  /** In `priceUnit`, but in pieces for `hundred`. null when it is missing. */
  quantity: number | null;
};

export type QuoteLine = UnpricedLine & {
  unitPriceMinor: number | null;
  /** null when the quantity is missing, or the price of a quantity above 0. */
  amountMinor: number | null;
};

export type SheetLine = Extract<QuoteLine, { kind: 'sheet' }>;

/** The only figures that a client may see. */
export interface ClientPrice {
  subtotalMinor: number;
  taxPct: number;
  taxMinor: number;
  totalMinor: number;
}

export interface QuoteTotals {
  costMinor: number;
  markupMinor: number;
  price: ClientPrice;
}

export interface QuoteCalculation {
  lines: QuoteLine[];
  /** The number of lines without an amount. */
  missingCount: number;
  /** null when a line has no amount, or when the total exceeds `MAX_AMOUNT_MINOR`. */
  totals: QuoteTotals | null;
}
