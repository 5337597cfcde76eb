import { normalizeMm } from '../units';
import { floorToStep } from './measurementSystem';

export const SYSTEM_HOLE_DIAMETER_MM = 5;
export const SYSTEM_HOLE_PITCH_MM = 32;
/** From the banded front edge to the front row, and the least from the rear row to the back. */
export const SYSTEM_ROW_SETBACK_MM = 37;

/** Both rows of the 32 mm system, from the banded edge; null when two rows do not fit. */
export function getSystemRows(
  insideDepthMm: number,
): { frontRowMm: number; rearRowMm: number } | null {
  const spacingMm = floorToStep(insideDepthMm - 2 * SYSTEM_ROW_SETBACK_MM, SYSTEM_HOLE_PITCH_MM);
  if (spacingMm <= 0) return null;
  return { frontRowMm: SYSTEM_ROW_SETBACK_MM, rearRowMm: SYSTEM_ROW_SETBACK_MM + spacingMm };
}

/** One row's hole centres from the panel's end. None is nearer than `marginMm` to either end. */
export function getSystemHolePositions(panelLengthMm: number, marginMm: number): number[] {
  const rowLengthMm = floorToStep(panelLengthMm - 2 * marginMm, SYSTEM_HOLE_PITCH_MM);
  const holeCount = Math.max(0, rowLengthMm / SYSTEM_HOLE_PITCH_MM + 1);
  return Array.from({ length: holeCount }, (_, index) =>
    normalizeMm(marginMm + index * SYSTEM_HOLE_PITCH_MM),
  );
}
