import { defineFigure } from '../../construction';
import type { PlanDeclaration } from '../planTemplate';
import { CUPBOARD, DRAWERS, ON_FLOOR } from './presets';

export const cabinetPlans: PlanDeclaration[] = [
  {
    id: 'base-cabinet',
    name: 'Base cabinet',
    description: 'A plain cupboard with adjustable shelves, to stand under a worktop.',
    category: 'cabinet',
    isFree: true,
    keywords: ['kitchen', 'workshop', 'garage', 'door'],
    generatorVersion: 1,
    carcass: ['melamine', 'oak'],
    fronts: ['melamine', 'sage'],
    width: { min: 300, max: 1200, default: 600, inches: 24 },
    height: { min: 400, max: 1200, default: 720, inches: 30 },
    depth: { min: 250, max: 700, default: 560, inches: 22 },
    shelfCount: { min: 0, max: 5, default: 1 },
    structure: { ...ON_FLOOR, isUnderWorktop: true, bays: [{ sections: [CUPBOARD] }] },
  },
  {
    id: 'vanity',
    name: 'Bathroom vanity',
    description:
      'A wall-hung unit for a countertop basin, with drawers and an open rear for the pipes.',
    category: 'cabinet',
    keywords: ['sink', 'washstand', 'floating'],
    generatorVersion: 1,
    carcass: ['plywood', 'walnut'],
    fronts: ['mdf', 'white'],
    width: { min: 750, max: 1500, default: 1050, inches: 42 },
    height: { min: 400, max: 750, default: 540, inches: 21 },
    depth: { min: 380, max: 600, default: 480, inches: 19 },
    drawerCount: { min: 2, max: 4, default: 2 },
    mountingHeightMm: defineFigure(250, 10),
    structure: {
      base: 'wall',
      top: 'overlay',
      back: 'rails',
      bays: [{ share: 2, sections: [{ content: 'empty', door: 'door' }] }, { sections: [DRAWERS] }],
    },
  },
];
