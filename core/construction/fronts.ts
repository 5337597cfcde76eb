import { floorToStep, isShorter, SIZE_STEP_MM, type MeasurementSystem } from './measurementSystem';

export const MAX_DOOR_WIDTH_MM = 610;
export const MIN_DOOR_WIDTH_MM = 200;
export const MIN_DOOR_HEIGHT_MM = 280;
export const MAX_DOOR_MASS_KG = 18;
export const MIN_DRAWER_FRONT_HEIGHT_MM = 120;
export const MAX_DRAWER_FRONT_HEIGHT_MM = 450;
/** The narrowest opening that has room for a drawer, or for a door and its hinges. */
export const MIN_FRONTED_OPENING_MM = 200;

/** The size of each of `frontCount` equal fronts. It rounds down and the gaps take the rest. */
export function getEqualFrontSizeMm(input: {
  coveredMm: number;
  frontCount: number;
  gapMm: number;
  system: MeasurementSystem;
}): number {
  const { coveredMm, frontCount, gapMm, system } = input;
  return floorToStep(coveredMm / frontCount - gapMm, SIZE_STEP_MM[system]);
}

export function getDoorCount(coveredWidthMm: number, gapMm: number): 1 | 2 {
  return isShorter(MAX_DOOR_WIDTH_MM, coveredWidthMm - gapMm) ? 2 : 1;
}
