import type { Unit } from '../types';

export const MM_PER_INCH = 25.4;
export const MM_PER_FOOT = 304.8;
export const MM_PER_METRE = 1000;
export const MM_PER_UNIT: Record<Unit, number> = { mm: 1, cm: 10, in: MM_PER_INCH };

/** Two lengths closer than this are the same length. */
export const LENGTH_TOLERANCE_MM = 1e-4;

/** Removes floating-point error. Six decimals hold every multiple of 1/64 in exactly. */
export function normalizeMm(lengthMm: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round(lengthMm * 1e6) / 1e6 + 0;
}

export function convertToMm(value: number, unit: Unit): number {
  return normalizeMm(value * MM_PER_UNIT[unit]);
}

export function convertFromMm(lengthMm: number, unit: Unit): number {
  return lengthMm / MM_PER_UNIT[unit];
}
