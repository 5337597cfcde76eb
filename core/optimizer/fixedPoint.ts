import { normalizeMm } from '../units';

/** The optimizer's integer unit. It holds every multiple of 0.001 mm and of 1/128 in exactly. */
const UNITS_PER_MM = 16_000;

/** Floating-point error, as in 48 * 25.4 = 1219.1999999999998, must not round to another unit. */
const TOLERANCE_MM = 1e-6;

/** For panels, kerf and trim, which must never come out small. */
export function ceilToUnits(lengthMm: number): number {
  return lengthMm > 0 ? Math.max(1, Math.ceil((lengthMm - TOLERANCE_MM) * UNITS_PER_MM)) : 0;
}

/** For sheets, which must never come out large. */
export function floorToUnits(lengthMm: number): number {
  return Math.floor((lengthMm + TOLERANCE_MM) * UNITS_PER_MM);
}

export function convertUnitsToMm(units: number): number {
  return normalizeMm(units / UNITS_PER_MM);
}
