import type { LengthDisplay, Unit } from '../types';
import {
  convertFromMm,
  LENGTH_TOLERANCE_MM,
  MM_PER_FOOT,
  MM_PER_INCH,
  MM_PER_METRE,
} from './conversion';

/**
 * - `standard`: 1 mm, 0.1 cm, 1/16 in.
 * - `fine`: 0.1 mm, 0.01 cm, 1/32 in.
 * - `exact`: for thickness, kerf, bands and drilling. Like `fine`, but inches are a fraction only
 *   when that fraction is exact, and have three decimals otherwise.
 */
export type LengthPrecision = 'standard' | 'fine' | 'exact';

const EXACT_DENOMINATOR = 64;

/** Rounds half away from zero, also when floating-point error leaves `value` just below a half. */
function roundToInteger(value: number): number {
  return Math.sign(value) * Math.round(Math.abs(value) + 1e-7);
}

function formatDecimal(value: number, decimalCount: number): string {
  const scale = 10 ** decimalCount;
  return String(roundToInteger(value * scale) / scale);
}

function formatFraction(inches: number, maxDenominator: number): string {
  const stepCount = roundToInteger(inches * maxDenominator);
  const sign = stepCount < 0 ? '-' : '';
  const whole = Math.floor(Math.abs(stepCount) / maxDenominator);
  let numerator = Math.abs(stepCount) % maxDenominator;
  if (numerator === 0) return `${sign}${whole}`;

  let denominator = maxDenominator;
  while (numerator % 2 === 0) {
    numerator /= 2;
    denominator /= 2;
  }
  return `${sign}${whole > 0 ? `${whole} ` : ''}${numerator}/${denominator}`;
}

function formatInches(inches: number, precision: LengthPrecision): string {
  if (precision === 'standard') return formatFraction(inches, 16);
  if (precision === 'fine') return formatFraction(inches, 32);
  const nearestFraction = Math.round(inches * EXACT_DENOMINATOR) / EXACT_DENOMINATOR;
  const isExact = Math.abs(inches - nearestFraction) * MM_PER_INCH < LENGTH_TOLERANCE_MM;
  return isExact ? formatFraction(inches, EXACT_DENOMINATOR) : formatDecimal(inches, 3);
}

/** The number alone: "610", "61", "23 5/8". */
export function formatLengthValue(
  lengthMm: number,
  unit: Unit,
  precision: LengthPrecision = 'standard',
): string {
  const value = convertFromMm(lengthMm, unit);
  if (unit === 'in') return formatInches(value, precision);
  const standardDecimalCount = unit === 'cm' ? 1 : 0;
  return formatDecimal(value, standardDecimalCount + (precision === 'standard' ? 0 : 1));
}

/** The number and its unit: "610 mm", "61 cm", "23 5/8 in". */
export function formatLength(lengthMm: number, unit: Unit, precision?: LengthPrecision): string {
  return `${formatLengthValue(lengthMm, unit, precision)} ${unit}`;
}

/** Several lengths without their unit: "720 × 560". */
export function formatSizeValues(
  lengthsMm: readonly number[],
  unit: Unit,
  precision?: LengthPrecision,
): string {
  return lengthsMm.map((lengthMm) => formatLengthValue(lengthMm, unit, precision)).join(' × ');
}

/** Several lengths and their unit: "600 × 720 × 560 mm". */
export function formatSize(
  lengthsMm: readonly number[],
  unit: Unit,
  precision?: LengthPrecision,
): string {
  return `${formatSizeValues(lengthsMm, unit, precision)} ${unit}`;
}

/** A running length, such as an edge band total: "5.8 m", or "18.9 ft" when `unit` is inches. */
export function formatRunningLength(lengthMm: number, unit: Unit): string {
  return unit === 'in'
    ? `${formatDecimal(lengthMm / MM_PER_FOOT, 1)} ft`
    : `${formatDecimal(lengthMm / MM_PER_METRE, 1)} m`;
}

/** The unit as it reads after "Sizes in": "mm", "cm", "inches". */
export function getUnitName(unit: Unit): string {
  return unit === 'in' ? 'inches' : unit;
}

/** The precision at which part sizes are shown. */
export function getPartPrecision(display: LengthDisplay): LengthPrecision {
  return display.finePrecision ? 'fine' : 'standard';
}
