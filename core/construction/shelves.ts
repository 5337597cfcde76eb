import type { Material } from '../types';
import { normalizeMm } from '../units';
import { ELASTIC_MODULUS_N_PER_MM2, getAreaMassKgPerM2 } from './materials';
import { defineFigure, splitLength, type MeasurementSystem } from './measurementSystem';

/** An adjustable shelf is this much shorter than its opening. */
export const SHELF_LENGTH_CLEARANCE_MM = defineFigure(2, 1 / 16);
export const SHELF_SETBACK_BEHIND_DOOR_MM = defineFigure(20, 13 / 16);
export const OPEN_SHELF_SETBACK_MM = defineFigure(6, 1 / 4);
export const PINS_PER_SHELF = 4;
/** A taller carcass has a fixed shelf, which keeps its sides from bowing. */
export const MAX_HEIGHT_WITHOUT_FIXED_SHELF_MM = 1500;
export const MIN_SHELF_SPACING_MM = 100;
export const MIN_SHOE_SHELF_SPACING_MM = 150;

export const SHELF_LOADS_KG_PER_M2 = { clothes: 25, general: 50, books: 100 } as const;
export type ShelfLoad = keyof typeof SHELF_LOADS_KG_PER_M2;

/** Sag as a fraction of the span: above the first it is a fault, below the second invisible. */
export const MAX_SAG_RATIO = 1 / 200;
export const VISIBLE_SAG_RATIO = 1 / 600;

const GRAVITY_M_PER_S2 = 9.81;

export interface ShelfSpacing {
  /** The `shelfCount + 1` clear heights, from the bottom. */
  spacingsMm: number[];
  /** From the bottom of the opening to each shelf's underside. */
  undersidesMm: number[];
}

export function getShelfSpacing(input: {
  openingMm: number;
  shelfCount: number;
  thicknessMm: number;
  system: MeasurementSystem;
}): ShelfSpacing {
  const { openingMm, shelfCount, thicknessMm, system } = input;
  const shares = new Array<number>(shelfCount + 1).fill(1);
  const spacingsMm = splitLength(openingMm - shelfCount * thicknessMm, shares, system);
  let undersideMm = -thicknessMm;
  const undersidesMm = spacingsMm.slice(0, -1).map((spacingMm) => {
    undersideMm += thicknessMm + spacingMm;
    return normalizeMm(undersideMm);
  });
  return { spacingsMm, undersidesMm };
}

/** Mid-span deflection of a simply supported shelf under an even load and its own weight. */
export function getShelfSagMm(input: {
  spanMm: number;
  thicknessMm: number;
  material: Material;
  loadKgPerM2: number;
}): number {
  const { spanMm, thicknessMm, material, loadKgPerM2 } = input;
  const totalKgPerM2 = loadKgPerM2 + getAreaMassKgPerM2(material, thicknessMm);
  const pressureNPerMm2 = (totalKgPerM2 * GRAVITY_M_PER_S2) / 1e6;
  const modulus = ELASTIC_MODULUS_N_PER_MM2[material];
  return (5 * pressureNPerMm2 * spanMm ** 4) / (32 * modulus * thicknessMm ** 3);
}
