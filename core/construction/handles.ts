import { clampNumber } from '../geometry';
import { convertToMm, normalizeMm } from '../units';
import { defineFigure, type MeasurementSystem } from './measurementSystem';

/** Distances between a handle's two holes. */
export const STOCK_HANDLE_CENTERS_MM: Record<MeasurementSystem, readonly number[]> = {
  metric: [64, 96, 128, 160, 192, 224, 256, 320],
  inch: [3, 3.75, 5].map((inches) => convertToMm(inches, 'in')),
};
export const DEFAULT_HANDLE_CENTERS_MM = defineFigure(160, 5);
/** From a door's opening edge to the line of the holes. */
export const HANDLE_EDGE_DISTANCE_MM = defineFigure(40, 1.5);
/** The least distance from a door's top or bottom to the nearest hole. */
export const HANDLE_END_DISTANCE_MM = defineFigure(60, 2.5);
/** The height above the floor that a door's handle is brought nearest to. */
export const HANDLE_REACH_HEIGHT_MM = defineFigure(1050, 42);

/** A hole's centre, from the front's left edge (a door's opening edge) and from its bottom. */
export interface HandleHole {
  xMm: number;
  yMm: number;
}

/** The holes of a horizontal handle in the middle of a drawer front, left one first. */
export function getDrawerHandleHoles(input: {
  widthMm: number;
  heightMm: number;
  centersMm: number;
}): [HandleHole, HandleHole] {
  const { widthMm, heightMm, centersMm } = input;
  const yMm = heightMm / 2;
  return [
    { xMm: normalizeMm((widthMm - centersMm) / 2), yMm },
    { xMm: normalizeMm((widthMm + centersMm) / 2), yMm },
  ];
}

/**
 * The holes of a vertical handle, lower one first. Its middle is as near to `targetHeightMm`
 * above the door's bottom as the door allows: 0 suits a wall unit, `heightMm` a base unit.
 */
export function getDoorHandleHoles(input: {
  heightMm: number;
  targetHeightMm: number;
  centersMm: number;
  system: MeasurementSystem;
  edgeDistanceMm?: number;
  endDistanceMm?: number;
}): [HandleHole, HandleHole] {
  const { heightMm, targetHeightMm, centersMm, system } = input;
  const xMm = input.edgeDistanceMm ?? HANDLE_EDGE_DISTANCE_MM[system];
  const lowestMm = input.endDistanceMm ?? HANDLE_END_DISTANCE_MM[system];
  const highestMm = heightMm - lowestMm - centersMm;
  const lowerHoleMm = clampNumber(targetHeightMm - centersMm / 2, lowestMm, highestMm);
  return [
    { xMm, yMm: normalizeMm(lowerHoleMm) },
    { xMm, yMm: normalizeMm(lowerHoleMm + centersMm) },
  ];
}
