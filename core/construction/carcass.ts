import { sumValues } from '../geometry';
import { normalizeMm } from '../units';
import {
  defineFigure,
  floorToStep,
  isShorter,
  roundToStep,
  SIZE_STEP_MM,
  splitLength,
  type MeasurementSystem,
} from './measurementSystem';

export const DEFAULT_THICKNESS_MM = defineFigure(18, 3 / 4);
export const MIN_PANEL_THICKNESS_MM = 3;
export const MAX_PANEL_THICKNESS_MM = 40;
/** The thinnest board that takes a back groove and a screw in its edge. */
export const MIN_CARCASS_THICKNESS_MM = 12;
/** Across the grain of a 2440 x 1220 sheet with a trim of 10. */
export const MAX_PART_WIDTH_MM = 1200;

export const BACK_INSET_MM = defineFigure(18, 3 / 4);
export const BACK_GROOVE_DEPTH_MM = defineFigure(8, 5 / 16);
export const BACK_ENGAGEMENT_MM = defineFigure(7, 1 / 4);
export const RAIL_WIDTH_MM = defineFigure(100, 4);
/** A rail on edge behind a door must end above the top hinge. */
export const UPRIGHT_RAIL_WIDTH_MM = defineFigure(60, 2.5);

export const PLINTH_HEIGHT_MM = defineFigure(80, 3);
export const PLINTH_SETBACK_MM = defineFigure(40, 1.5);
export const LEG_HEIGHT_MM = defineFigure(150, 6);
const MAX_WIDTH_ON_FOUR_LEGS_MM = 800;

export const CORNER_POST_WIDTH_MM = defineFigure(50, 2);
export const OVEN_NICHE_MM = { width: 560, height: 590, depth: 550 } as const;
export const MIN_KNEE_SPACE_MM = 600;
export const DESK_REAR_PANEL_HEIGHT_MM = defineFigure(350, 14);

export interface BayDivision {
  /** The carcass's outside width. */
  widthMm: number;
  thicknessMm: number;
  /** One relative width per bay. */
  shares: readonly number[];
  system: MeasurementSystem;
}

export function getMinOpeningMm(thicknessMm: number): number {
  return 2 * thicknessMm + 50;
}

export function getLegCount(widthMm: number): number {
  return widthMm > MAX_WIDTH_ON_FOUR_LEGS_MM ? 6 : 4;
}

/** Clear widths of bays without fronts: the openings themselves follow `shares`. */
export function getOpenBayWidths({ widthMm, thicknessMm, shares, system }: BayDivision): number[] {
  return splitLength(widthMm - (shares.length + 1) * thicknessMm, shares, system);
}

/** Clear widths of bays whose fronts follow `shares`, each divider centred on a joint of two. */
export function getFrontedBayWidths(division: BayDivision): number[] {
  const { widthMm, thicknessMm, shares, system } = division;
  const mmPerShare = widthMm / sumValues(shares);
  const stepMm = SIZE_STEP_MM[system];
  const maxOpeningMm = floorToStep(MAX_PART_WIDTH_MM - thicknessMm, stepMm);
  const widthsMm: number[] = [];
  let jointMm = 0;
  let openingStartMm = thicknessMm;
  for (const share of shares.slice(0, -1)) {
    jointMm += share * mmPerShare;
    const roundedMm = roundToStep(jointMm - thicknessMm / 2 - openingStartMm, stepMm);
    // Where the bay's fronts fit a sheet, rounding up must not make its back too wide for one.
    const fitsSheet = !isShorter(MAX_PART_WIDTH_MM, share * mmPerShare);
    const openingMm = fitsSheet ? Math.min(roundedMm, maxOpeningMm) : roundedMm;
    widthsMm.push(openingMm);
    openingStartMm += openingMm + thicknessMm;
  }
  return [...widthsMm, normalizeMm(widthMm - thicknessMm - openingStartMm)];
}
