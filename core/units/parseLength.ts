import type { Unit } from '../types';
import { MM_PER_FOOT, MM_PER_INCH, MM_PER_METRE, MM_PER_UNIT, normalizeMm } from './conversion';

export type LengthErrorCode =
  | 'empty'
  | 'notALength'
  | 'negative'
  | 'multipleValues'
  | 'ambiguousSeparator'
  | 'ambiguousFraction'
  | 'zeroDenominator';

export type ParseLengthResult =
  { ok: true; lengthMm: number } | { ok: false; errorCode: LengthErrorCode };

const MAX_TEXT_LENGTH = 40;

const UNIT_SUFFIXES = [
  { pattern: /(mm|millimet(re|er)s?)\.?$/, mmPerUnit: MM_PER_UNIT.mm },
  { pattern: /(cm|centimet(re|er)s?)\.?$/, mmPerUnit: MM_PER_UNIT.cm },
  { pattern: /(m|met(re|er)s?)\.?$/, mmPerUnit: MM_PER_METRE },
  { pattern: /("|in\.?|inch(es)?)$/, mmPerUnit: MM_PER_INCH },
];
const FEET_AND_INCHES = /^(.+?) ?(?:'|ft\.?|feet|foot)[ -]*(.*)$/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION = /^(?:(\d+)(?: ?- ?| ))?(\d+) ?\/ ?(\d+)$/;
const THOUSANDS_GROUP = /^[1-9]\d?([.,])\d{3}$/;
const SPACED_THOUSANDS = /^[1-9] \d{3}$/;

function createFailure(errorCode: LengthErrorCode): ParseLengthResult {
  return { ok: false, errorCode };
}

function createSuccess(lengthMm: number): ParseLengthResult {
  return { ok: true, lengthMm: normalizeMm(lengthMm) };
}

/** Maps vulgar fractions, typographic quotes and dashes, and full-width digits to ASCII. */
function normalizeText(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(/⁄/g, '/')
    .replace(/[‘’′]/g, "'")
    .replace(/[“”]|''/g, '"')
    .replace(/[‐-—−]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

function parseFraction(match: RegExpExecArray, mmPerUnit: number): ParseLengthResult {
  const whole = Number(match[1] ?? 0);
  const numerator = Number(match[2]);
  const denominator = Number(match[3]);
  if (denominator === 0) return createFailure('zeroDenominator');
  // "235/8" is more often "23 5/8" with a missed space than 29.375.
  if (numerator >= denominator) return createFailure('ambiguousFraction');
  return createSuccess((whole + numerator / denominator) * mmPerUnit);
}

/** Whether `separator` before three digits can be read as a thousands or a decimal separator. */
function isAmbiguousSeparator(separator: string, mmPerUnit: number): boolean {
  if (mmPerUnit === MM_PER_METRE) return false;
  return mmPerUnit === MM_PER_UNIT.mm || (mmPerUnit === MM_PER_UNIT.cm && separator === ',');
}

function parseNumber(text: string, mmPerUnit: number): ParseLengthResult {
  const fraction = FRACTION.exec(text);
  if (fraction) return parseFraction(fraction, mmPerUnit);

  if (mmPerUnit === MM_PER_UNIT.mm && SPACED_THOUSANDS.test(text)) {
    return createSuccess(Number(text.replace(' ', '')));
  }
  const separator = THOUSANDS_GROUP.exec(text)?.[1];
  if (separator && isAmbiguousSeparator(separator, mmPerUnit)) {
    return createFailure('ambiguousSeparator');
  }
  if (DECIMAL.test(text)) return createSuccess(Number(text.replace(',', '.')) * mmPerUnit);
  return createFailure(/\d.*[x×*].*\d/.test(text) ? 'multipleValues' : 'notALength');
}

function parseWithSuffix(text: string, unit: Unit): ParseLengthResult {
  const suffix = UNIT_SUFFIXES.find(({ pattern }) => pattern.test(text));
  if (!suffix) return parseNumber(text, MM_PER_UNIT[unit]);
  return parseNumber(text.replace(suffix.pattern, '').trim(), suffix.mmPerUnit);
}

function parseFeetAndInches(feetText: string, inchText: string): ParseLengthResult {
  const feet = parseNumber(feetText, MM_PER_FOOT);
  if (!feet.ok || inchText === '') return feet;
  const inches = parseWithSuffix(inchText, 'in');
  return inches.ok ? createSuccess(feet.lengthMm + inches.lengthMm) : inches;
}

function parseMagnitude(text: string, unit: Unit): ParseLengthResult {
  const [, feetText, inchText = ''] = FEET_AND_INCHES.exec(text) ?? [];
  return feetText ? parseFeetAndInches(feetText, inchText) : parseWithSuffix(text, unit);
}

/** Reads a length as makers type it. A unit suffix in `text` overrides `unit`. */
export function parseLength(
  text: string,
  unit: Unit,
  { allowNegative = false } = {},
): ParseLengthResult {
  if (text.length > MAX_TEXT_LENGTH) return createFailure('notALength');
  const normalizedText = normalizeText(text);
  if (normalizedText === '') return createFailure('empty');
  if (!normalizedText.startsWith('-')) return parseMagnitude(normalizedText, unit);

  const magnitude = parseMagnitude(normalizedText.slice(1).trim(), unit);
  if (!magnitude.ok) return magnitude;
  return allowNegative ? createSuccess(-magnitude.lengthMm) : createFailure('negative');
}
