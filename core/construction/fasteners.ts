import { convertToMm } from '../units';
import { isShorter } from './measurementSystem';

const SCREW_END_DISTANCE_MM = 50;
const MAX_SCREW_SPACING_MM = 200;
export const SCREWS_PER_FRONT = 4;

/** 27 in, the threshold of US 16 CFR 1261. An anchor alone does not make a unit compliant. */
const WALL_ANCHOR_MIN_HEIGHT_MM = convertToMm(27, 'in');
const MAX_WIDTH_PER_WALL_ANCHOR_MM = 1200;

export function getScrewCount(jointLengthMm: number): number {
  const screwedLengthMm = jointLengthMm - 2 * SCREW_END_DISTANCE_MM;
  return Math.max(2, Math.ceil(screwedLengthMm / MAX_SCREW_SPACING_MM) + 1);
}

/** For a unit that stands on the floor. `heightMm` includes its legs. */
export function getWallAnchorCount(widthMm: number, heightMm: number): number {
  if (isShorter(heightMm, WALL_ANCHOR_MIN_HEIGHT_MM)) return 0;
  return Math.ceil(widthMm / MAX_WIDTH_PER_WALL_ANCHOR_MM);
}
