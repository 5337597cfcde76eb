import type { Material } from '../types';

export const ELASTIC_MODULUS_N_PER_MM2: Record<Material, number> = {
  melamine: 2800,
  mdf: 2200,
  plywood: 6000,
};

const DENSITY_KG_PER_M3: Record<Material, number> = {
  melamine: 680,
  mdf: 750,
  plywood: 550,
};

/** Backs and drawer bottoms. */
export const THIN_BOARD_MATERIAL: Material = 'mdf';

export function getAreaMassKgPerM2(material: Material, thicknessMm: number): number {
  return (DENSITY_KG_PER_M3[material] * thicknessMm) / 1000;
}
