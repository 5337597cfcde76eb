// The client viewer bundles this file, so it imports types only.
import type { Money } from '../types';

/** A double holds every decimal of 15 digits, so an amount up to this is formatted exactly. */
export const MAX_AMOUNT_MINOR = 999_999_999_999_999;

// ISO 4217. Intl's data differs between devices, and a stored amount must mean the same on all.
const ZERO_DECIMAL_CODES = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(
  ' ',
);
const THREE_DECIMAL_CODES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function getCurrencyDecimalCount(currencyCode: string): number {
  if (ZERO_DECIMAL_CODES.includes(currencyCode)) return 0;
  return THREE_DECIMAL_CODES.includes(currencyCode) ? 3 : 2;
}

/** For many amounts: constructing an `Intl.NumberFormat` is slow on Hermes. */
export function createMoneyFormatter(
  currencyCode: string,
  languageTag: string,
): (amountMinor: number) => string {
  const decimalCount = getCurrencyDecimalCount(currencyCode);
  const numberFormat = new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency: currencyCode,
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
  return (amountMinor) => numberFormat.format(amountMinor / 10 ** decimalCount);
}

/** "€1,200.50" in en-GB, "1.200,50 €" in de-DE. */
export function formatMoney({ amountMinor, currencyCode }: Money, languageTag: string): string {
  return createMoneyFormatter(currencyCode, languageTag)(amountMinor);
}
