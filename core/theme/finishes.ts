import type { FinishId, Material } from '../types';

export interface Finish {
  name: string;
  color: string;
  hasWoodGrain: boolean;
}

export const finishes: Record<FinishId, Finish> = {
  white: { name: 'White', color: '#F7F6F2', hasWoodGrain: false },
  cashmere: { name: 'Cashmere', color: '#DCD1C2', hasWoodGrain: false },
  grey: { name: 'Grey', color: '#B4B8BC', hasWoodGrain: false },
  graphite: { name: 'Graphite', color: '#4A4E55', hasWoodGrain: false },
  sage: { name: 'Sage', color: '#93A98F', hasWoodGrain: false },
  navy: { name: 'Navy', color: '#3A4D6B', hasWoodGrain: false },
  birch: { name: 'Birch', color: '#E8D3AC', hasWoodGrain: true },
  oak: { name: 'Oak', color: '#D9B27C', hasWoodGrain: true },
  cherry: { name: 'Cherry', color: '#B06F45', hasWoodGrain: true },
  walnut: { name: 'Walnut', color: '#7D5539', hasWoodGrain: true },
};

export const materialNames: Record<Material, string> = {
  melamine: 'Melamine',
  mdf: 'MDF',
  plywood: 'Plywood',
};
