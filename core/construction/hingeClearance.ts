import { expandInterval, type Interval } from '../geometry';
import {
  ceilToStep,
  floorToStep,
  isShorter,
  SIZE_STEP_MM,
  type MeasurementSystem,
} from './measurementSystem';

/** From a hinge's centre to the nearest shelf: half a mounting plate, and room to adjust it. */
const HINGE_SHELF_CLEARANCE_MM = 35;

/**
 * Moves each hinge whose plate would meet one of `shelves` to the nearest position that clears
 * them all. `positionsMm` and `shelves` are measured from the same end of the door.
 */
export function offsetHingesFromShelves(
  positionsMm: readonly number[],
  shelves: readonly Interval[],
  system: MeasurementSystem,
): number[] {
  const stepMm = SIZE_STEP_MM[system];
  const blockedRanges = shelves.map((shelf) => expandInterval(shelf, HINGE_SHELF_CLEARANCE_MM));
  const isBlocked = (positionMm: number) =>
    blockedRanges.some(
      ({ start, end }) => isShorter(start, positionMm) && isShorter(positionMm, end),
    );
  const candidatesMm = blockedRanges
    .flatMap(({ start, end }) => [floorToStep(start, stepMm), ceilToStep(end, stepMm)])
    .filter((candidateMm) => !isBlocked(candidateMm));

  return positionsMm.map((positionMm) => {
    if (!isBlocked(positionMm)) return positionMm;
    const getDistanceMm = (candidateMm: number) => Math.abs(candidateMm - positionMm);
    return candidatesMm.reduce((nearestMm, candidateMm) =>
      getDistanceMm(candidateMm) < getDistanceMm(nearestMm) ? candidateMm : nearestMm,
    );
  });
}
