import { sumValues } from '../geometry';
import type { ConstructionSettings, Unit } from '../types';
import { convertToMm, LENGTH_TOLERANCE_MM, normalizeMm } from '../units';

export type MeasurementSystem = ConstructionSettings['measurementSystem'];

/** A construction figure in millimetres: its metric value and its round inch counterpart. */
export type Figure = Readonly<Record<MeasurementSystem, number>>;

export function defineFigure(millimetres: number, inches: number): Figure {
  return { metric: millimetres, inch: convertToMm(inches, 'in') };
}

export const SIZE_STEP_MM = defineFigure(1, 1 / 16);

export function getUnitSystem(unit: Unit): MeasurementSystem {
  return unit === 'in' ? 'inch' : 'metric';
}

export function floorToStep(lengthMm: number, stepMm: number): number {
  return normalizeMm(Math.floor((lengthMm + LENGTH_TOLERANCE_MM) / stepMm) * stepMm);
}

export function ceilToStep(lengthMm: number, stepMm: number): number {
  return normalizeMm(Math.ceil((lengthMm - LENGTH_TOLERANCE_MM) / stepMm) * stepMm);
}

export function roundToStep(lengthMm: number, stepMm: number): number {
  return floorToStep(lengthMm + stepMm / 2, stepMm);
}

/** Whether `lengthMm` is less than `limitMm` by more than floating-point error. */
export function isShorter(lengthMm: number, limitMm: number): boolean {
  return lengthMm < limitMm - LENGTH_TOLERANCE_MM;
}

/** Round sizes in proportion to `shares` that sum to `totalMm`. The first take the remainder. */
export function splitLength(
  totalMm: number,
  shares: readonly number[],
  system: MeasurementSystem,
): number[] {
  const stepMm = SIZE_STEP_MM[system];
  const mmPerShare = totalMm / sumValues(shares);
  const sizesMm = shares.map((share) => floorToStep(share * mmPerShare, stepMm));
  let remainderMm = totalMm - sumValues(sizesMm);
  return sizesMm.map((sizeMm) => {
    const extraMm = Math.min(stepMm, remainderMm);
    remainderMm -= extraMm;
    return normalizeMm(sizeMm + extraMm);
  });
}
