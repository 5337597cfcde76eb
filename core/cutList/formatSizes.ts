import { ceilToStep } from '../construction';
import type { LengthDisplay, Part, Unit } from '../types';
import {
  formatRunningLength,
  formatSizeValues,
  getPartPrecision,
  MM_PER_FOOT,
  MM_PER_METRE,
  type LengthPrecision,
} from '../units';
import type { CutPart } from './types';

/**
 * The precision of every length that is set on a saw, whatever the display setting. At standard
 * precision a 24 in part less its 1/32 in band would read as 24 in.
 */
export const CUT_PRECISION: LengthPrecision = 'fine';

export const ROUNDED_SIGN = '≈';

/** "713 × 593", without the unit. */
export function formatCutSize(
  part: Pick<CutPart, 'cutLengthMm' | 'cutWidthMm'>,
  unit: Unit,
): string {
  return formatSizeValues([part.cutLengthMm, part.cutWidthMm], unit, CUT_PRECISION);
}

/** Starts with "≈" when the display's precision shows other values than `CUT_PRECISION` would. */
export function formatFinishedValues(lengthsMm: readonly number[], display: LengthDisplay): string {
  const text = formatSizeValues(lengthsMm, display.unit, getPartPrecision(display));
  return text === formatSizeValues(lengthsMm, display.unit, CUT_PRECISION)
    ? text
    : `${ROUNDED_SIGN} ${text}`;
}

/** "717 × 597" or "≈ 478 × 300", without the unit. */
export function formatFinishedSize(
  part: Pick<Part, 'lengthMm' | 'widthMm'>,
  display: LengthDisplay,
): string {
  return formatFinishedValues([part.lengthMm, part.widthMm], display);
}

/** A running length to buy, rounded up so that it is never short: 3330 mm is "3.4 m". */
export function formatOrderLength(lengthMm: number, unit: Unit): string {
  const stepMm = (unit === 'in' ? MM_PER_FOOT : MM_PER_METRE) / 10;
  return formatRunningLength(ceilToStep(lengthMm, stepMm), unit);
}
