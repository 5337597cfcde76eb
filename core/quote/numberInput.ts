import { MAX_PRICE_MINOR } from '../project';
import { FACTOR_DECIMAL_COUNT, FACTOR_SCALE, scaleFactor } from './arithmetic';
import { getCurrency } from './currencies';
import { getCurrencyDecimalCount } from './money';

/** `value` is null for empty text. `message` is written for the user. */
export type NumberInputResult = { ok: true; value: number | null } | { ok: false; message: string };

interface DecimalFormat {
  decimalCount: number;
  /** The device's. */
  decimalSeparator: string;
}

/** Each captures the whole part and the fraction. Groups have three digits, or two as in 1,20,000. */
const NUMBER_PATTERNS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:(?:,\d{3})*|(?:,\d{2})*),\d{3})(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/,
];
/** The separator in "1,200" could mark thousands or decimals. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** The dash in "12,-" stands for no cents. */
const ZERO_FRACTION_PATTERN = /[.,][-–]$/;
const CURRENCY_PATTERN = /[$£¥฿\u20A0-\u20BF]|\b[A-Z]{3}\b/;

function refuseInput(message: string): NumberInputResult {
  return { ok: false, message };
}

function formatScaledInteger(value: number, format: DecimalFormat): string {
  const { decimalCount, decimalSeparator } = format;
  return (value / 10 ** decimalCount).toFixed(decimalCount).replace('.', decimalSeparator);
}

/** Parses a decimal into an integer count of its smallest step, without floating-point error. */
function parseScaledInteger(text: string, format: DecimalFormat): NumberInputResult {
  const { decimalCount, decimalSeparator } = format;
  if (/^[-−–]/.test(text)) return refuseInput("This can't be negative.");
  const match = NUMBER_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match || !/\d/.test(text)) {
    const example = decimalCount === 0 ? '1200' : `12${decimalSeparator}5`;
    return refuseInput(`Enter a number, such as ${example}.`);
  }

  const wholeDigits = (match[1] ?? '').replace(/\D/g, '');
  const fractionDigits = match[2] ?? '';
  const significantFraction = fractionDigits.replace(/0+$/, '');
  if (AMBIGUOUS_PATTERN.test(text)) {
    const thousands = wholeDigits + fractionDigits;
    if (decimalCount === 0) return { ok: true, value: Number(thousands) };
    if (decimalCount < fractionDigits.length || !text.includes(decimalSeparator)) {
      const decimal = formatFactor(Number(`${wholeDigits}.${fractionDigits}`), decimalSeparator);
      return refuseInput(`“${text}” could mean ${thousands} or ${decimal}. Type the one you mean.`);
    }
  }
  if (significantFraction.length > decimalCount) {
    return refuseInput(
      decimalCount === 0 ? 'Enter a whole amount.' : `Use ${decimalCount} decimals at most.`,
    );
  }
  return { ok: true, value: Number(wholeDigits + significantFraction.padEnd(decimalCount, '0')) };
}

/** Removes one of `affixes` from the start or the end of `text`, ignoring case. */
function removeAffix(text: string, affixes: readonly string[]): string {
  const lowerCaseText = text.toLowerCase();
  for (const affix of affixes.map((value) => value.toLowerCase())) {
    if (lowerCaseText.startsWith(affix)) return text.slice(affix.length).trim();
    if (lowerCaseText.endsWith(affix)) return text.slice(0, -affix.length).trim();
  }
  return text;
}

/** "AUD", "AU$", "A$" and "$". A sign of letters may end in a full stop: "kr.". */
function listCurrencyAffixes(currencyCode: string): string[] {
  const { code, sign } = getCurrency(currencyCode);
  if (/[a-z]$/i.test(sign)) return [code, `${sign}.`, sign];
  return [code, code.slice(0, 2) + sign, code.slice(0, 1) + sign, sign];
}

/** Reads a price as people type it. `value` is in minor units. */
export function parsePrice(
  input: string,
  currencyCode: string,
  decimalSeparator: string,
): NumberInputResult {
  const text = input.normalize('NFKC').trim();
  if (text === '') return { ok: true, value: null };
  const numberText = removeAffix(text, listCurrencyAffixes(currencyCode));
  if (CURRENCY_PATTERN.test(numberText)) {
    return refuseInput(`Enter the price in ${currencyCode}, or change the quote's currency.`);
  }
  const format = { decimalCount: getCurrencyDecimalCount(currencyCode), decimalSeparator };
  const result = parseScaledInteger(numberText.replace(ZERO_FRACTION_PATTERN, ''), format);
  return result.ok && (result.value ?? 0) > MAX_PRICE_MINOR
    ? refuseInput(`Enter ${formatScaledInteger(MAX_PRICE_MINOR, format)} or less.`)
    : result;
}

/** Reads a quantity or a percentage, with or without its `suffix`. */
export function parseFactor(
  input: string,
  { max, suffix }: { max: number; suffix: string },
  decimalSeparator: string,
): NumberInputResult {
  const text = input.normalize('NFKC').trim();
  if (text === '') return { ok: true, value: null };
  const format = { decimalCount: FACTOR_DECIMAL_COUNT, decimalSeparator };
  const result = parseScaledInteger(removeAffix(text, [suffix]), format);
  if (!result.ok) return result;
  const value = (result.value ?? 0) / FACTOR_SCALE;
  return value > max ? refuseInput(`Enter ${max} or less.`) : { ok: true, value };
}

/** The text of a price field: "1200.50". `parsePrice` reads it back unchanged. */
export function formatPriceInput(
  amountMinor: number,
  currencyCode: string,
  decimalSeparator: string,
): string {
  const decimalCount = getCurrencyDecimalCount(currencyCode);
  return formatScaledInteger(amountMinor, { decimalCount, decimalSeparator });
}

/** A quantity or a percentage as it is counted, without trailing zeros: "8.875", "20". */
export function formatFactor(factor: number, decimalSeparator: string): string {
  return String(scaleFactor(factor) / FACTOR_SCALE).replace('.', decimalSeparator);
}
