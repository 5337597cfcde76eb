import { defineFigure } from '../../construction';
import type { PlanDeclaration } from '../planTemplate';
import type { Bay } from '../structure';
import { CUPBOARD, DRAWERS, ON_LEGS, ON_PLINTH, ON_WALL, OPEN_SHELVES } from './presets';

const DESK = { base: 'plinth', top: 'overlay', back: 'panel' } as const;
const KNEE_SPACE: Bay = { isKneeSpace: true, sections: [] };
const DRAWER_BAY: Bay = { sections: [{ ...DRAWERS, count: 1 }] };

export const otherPlans: PlanDeclaration[] = [
  {
    id: 'tv-unit',
    name: 'TV unit',
    description: 'An open bay for equipment between a cupboard and drawers.',
    category: 'other',
    keywords: ['media', 'television', 'stand', 'living room'],
    generatorVersion: 1,
    carcass: ['melamine', 'oak'],
    fronts: ['mdf', 'navy'],
    width: { min: 1000, max: 2400, default: 1600, inches: 64 },
    height: { min: 400, max: 750, default: 500, inches: 20 },
    depth: { min: 320, max: 600, default: 420, inches: 16 },
    drawerCount: { min: 1, max: 4, default: 2 },
    shelfCount: { min: 0, max: 3, default: 1 },
    structure: {
      ...ON_PLINTH,
      bays: [
        { share: 2, sections: [CUPBOARD] },
        { share: 3, sections: [OPEN_SHELVES] },
        { share: 3, sections: [DRAWERS] },
      ],
    },
  },
  {
    id: 'sideboard',
    name: 'Sideboard',
    description: 'A column of drawers between two cupboards, on legs.',
    category: 'other',
    keywords: ['buffet', 'credenza', 'dining', 'living room'],
    generatorVersion: 1,
    carcass: ['melamine', 'walnut'],
    fronts: ['mdf', 'cashmere'],
    width: { min: 1000, max: 2400, default: 1600, inches: 64 },
    height: { min: 450, max: 900, default: 660, inches: 26 },
    depth: { min: 320, max: 600, default: 450, inches: 18 },
    drawerCount: { min: 2, max: 5, default: 3 },
    shelfCount: { min: 0, max: 3, default: 1 },
    structure: {
      ...ON_LEGS,
      bays: [{ sections: [CUPBOARD] }, { sections: [DRAWERS] }, { sections: [CUPBOARD] }],
    },
  },
  {
    id: 'floating-console',
    name: 'Floating console',
    description: 'A slim wall-hung unit with a drawer on each side of an open niche.',
    category: 'other',
    keywords: ['TV', 'media', 'hall', 'dressing table'],
    generatorVersion: 1,
    carcass: ['melamine', 'graphite'],
    fronts: ['melamine', 'oak'],
    width: { min: 900, max: 2400, default: 1500, inches: 60 },
    height: { min: 160, max: 400, default: 250, inches: 10 },
    depth: { min: 300, max: 450, default: 360, inches: 14 },
    mountingHeightMm: defineFigure(400, 16),
    structure: { ...ON_WALL, bays: [DRAWER_BAY, { sections: [{ content: 'empty' }] }, DRAWER_BAY] },
  },
  {
    id: 'desk',
    name: 'Desk',
    description: 'A thick top on two panel ends, braced by a rear panel.',
    category: 'other',
    isFree: true,
    keywords: ['office', 'writing table', 'study'],
    generatorVersion: 1,
    carcass: ['plywood', 'birch'],
    width: { min: 700, max: 1600, default: 1200, inches: 48 },
    height: { min: 600, max: 1100, default: 740, inches: 29 },
    depth: { min: 450, max: 800, default: 600, inches: 24 },
    defaultThicknessMm: defineFigure(25, 1),
    structure: { ...DESK, bays: [KNEE_SPACE] },
  },
  {
    id: 'pedestal-desk',
    name: 'Pedestal desk',
    description: 'A desk with a column of drawers beside the knee space.',
    category: 'other',
    keywords: ['office', 'writing table', 'study', 'computer'],
    generatorVersion: 1,
    carcass: ['melamine', 'oak'],
    fronts: ['melamine', 'white'],
    width: { min: 1000, max: 1800, default: 1350, inches: 54 },
    height: { min: 650, max: 850, default: 740, inches: 29 },
    depth: { min: 450, max: 800, default: 650, inches: 26 },
    drawerCount: { min: 2, max: 4, default: 3 },
    structure: {
      ...DESK,
      bays: [
        { ...KNEE_SPACE, share: 7 },
        { share: 3, sections: [DRAWERS] },
      ],
    },
  },
];
