import { defineFigure, HINGED_THICKNESS_MM, OVEN_NICHE_MM } from '../../construction';
import type { PlanDeclaration } from '../planTemplate';
import { CUPBOARD, DRAWERS, ON_LEGS, ON_WALL, SINGLE_DRAWER } from './presets';

/** Fronts of tall units break at this height, in line with the base units beside them. */
const BASE_HEIGHT_MM = defineFigure(720, 28.5);
const MIN_OVEN_HOUSING_WIDTH_MM = OVEN_NICHE_MM.width + 2 * Math.ceil(HINGED_THICKNESS_MM.max);
const UNDER_WORKTOP = { ...ON_LEGS, top: 'flatRails', isUnderWorktop: true } as const;

const BASE_UNIT = {
  category: 'cabinet',
  carcass: ['melamine', 'white'],
  fronts: ['mdf', 'sage'],
  width: { min: 300, max: 1200, default: 600, inches: 24 },
  height: { min: 550, max: 900, default: 720, inches: 28.5 },
  depth: { min: 300, max: 700, default: 560, inches: 23 },
} as const;

const BASE_CORNER = {
  ...BASE_UNIT,
  width: { min: 850, max: 1200, default: 950, inches: 39 },
  depth: { ...BASE_UNIT.depth, min: 530, max: 650 },
  shelfCount: { min: 0, max: 3, default: 1 },
};

const TALL_UNIT = { ...BASE_UNIT, height: { min: 1700, max: 2300, default: 2000, inches: 78 } };

const WALL_UNIT = {
  ...BASE_UNIT,
  fronts: ['melamine', 'oak'],
  height: { min: 300, max: 1100, default: 720, inches: 30 },
  depth: { min: 150, max: 620, default: 320, inches: 12 },
  shelfCount: { min: 0, max: 4, default: 2 },
  // Its top is then level with the top of a tall unit.
  mountingHeightMm: defineFigure(1430, 54),
} as const;

const WALL_CORNER = {
  ...WALL_UNIT,
  width: { min: 600, max: 920, default: 750, inches: 30 },
  depth: { ...WALL_UNIT.depth, min: 250, max: 400 },
};

export const kitchenPlans: PlanDeclaration[] = [
  {
    ...BASE_UNIT,
    id: 'kitchen-base',
    name: 'Kitchen base',
    description: 'A cupboard on legs, with two rails to carry the worktop.',
    keywords: ['lower', 'door'],
    generatorVersion: 1,
    shelfCount: { min: 0, max: 3, default: 1 },
    structure: { ...UNDER_WORKTOP, bays: [{ sections: [CUPBOARD] }] },
  },
  {
    ...BASE_UNIT,
    id: 'kitchen-drawer-base',
    name: 'Kitchen drawer base',
    description: 'A unit on legs with drawers for pans and cutlery.',
    keywords: ['lower', 'pots'],
    generatorVersion: 1,
    drawerCount: { min: 2, max: 5, default: 3 },
    structure: { ...UNDER_WORKTOP, bays: [{ sections: [DRAWERS] }] },
  },
  {
    ...BASE_UNIT,
    id: 'drawer-door-base',
    name: 'Drawer and door base',
    description: 'A kitchen unit with a cutlery drawer above its cupboard.',
    keywords: ['lower', 'drawerline'],
    generatorVersion: 1,
    width: { ...BASE_UNIT.width, default: 500, inches: 21 },
    shelfCount: { min: 0, max: 2, default: 1 },
    structure: { ...UNDER_WORKTOP, bays: [{ sections: [CUPBOARD, SINGLE_DRAWER] }] },
  },
  {
    ...BASE_UNIT,
    id: 'sink-base',
    name: 'Sink base',
    description:
      'A kitchen unit with upright rails to clear the bowl and an open rear for the pipes.',
    keywords: ['lower', 'basin', 'plumbing'],
    generatorVersion: 1,
    width: { min: 450, max: 1200, default: 800, inches: 33 },
    structure: {
      ...UNDER_WORKTOP,
      top: 'uprightRail',
      back: 'rails',
      bays: [{ sections: [{ content: 'empty', door: 'door' }] }],
    },
  },
  {
    ...WALL_UNIT,
    id: 'wall-cabinet',
    name: 'Wall cabinet',
    description: 'A kitchen cupboard that hangs above the worktop.',
    keywords: ['upper', 'door', 'bathroom'],
    generatorVersion: 1,
    structure: { ...ON_WALL, bays: [{ sections: [CUPBOARD] }] },
  },
  {
    ...BASE_CORNER,
    id: 'blind-corner-left',
    name: 'Blind corner, left',
    description: 'A base unit whose left end runs into the corner, with its door on the right.',
    keywords: ['kitchen', 'L-shaped'],
    generatorVersion: 1,
    structure: { ...UNDER_WORKTOP, bays: [{ blindSide: 'left', sections: [CUPBOARD] }] },
  },
  {
    ...BASE_CORNER,
    id: 'blind-corner-right',
    name: 'Blind corner, right',
    description: 'A base unit whose right end runs into the corner, with its door on the left.',
    keywords: ['kitchen', 'L-shaped'],
    generatorVersion: 1,
    structure: { ...UNDER_WORKTOP, bays: [{ blindSide: 'right', sections: [CUPBOARD] }] },
  },
  {
    ...WALL_CORNER,
    id: 'wall-corner-left',
    name: 'Wall corner, left',
    description: 'A wall unit whose left end runs into the corner, with its door on the right.',
    keywords: ['kitchen', 'L-shaped', 'blind', 'upper'],
    generatorVersion: 1,
    structure: { ...ON_WALL, bays: [{ blindSide: 'left', sections: [CUPBOARD] }] },
  },
  {
    ...WALL_CORNER,
    id: 'wall-corner-right',
    name: 'Wall corner, right',
    description: 'A wall unit whose right end runs into the corner, with its door on the left.',
    keywords: ['kitchen', 'L-shaped', 'blind', 'upper'],
    generatorVersion: 1,
    structure: { ...ON_WALL, bays: [{ blindSide: 'right', sections: [CUPBOARD] }] },
  },
  {
    ...TALL_UNIT,
    id: 'oven-housing',
    name: 'Oven housing',
    description: 'A tall kitchen unit with drawers, a vented oven niche and a cupboard above.',
    keywords: ['appliance', 'tower', 'cooker'],
    generatorVersion: 1,
    width: { min: MIN_OVEN_HOUSING_WIDTH_MM, max: 900, default: 600, inches: 24 },
    depth: { ...BASE_UNIT.depth, min: OVEN_NICHE_MM.depth },
    drawerCount: { min: 2, max: 4, default: 2 },
    shelfCount: { min: 0, max: 2, default: 1 },
    structure: {
      ...ON_LEGS,
      bays: [
        { sections: [{ ...DRAWERS, heightMm: BASE_HEIGHT_MM }, { content: 'oven' }, CUPBOARD] },
      ],
    },
  },
  {
    ...TALL_UNIT,
    id: 'pantry',
    name: 'Pantry',
    description: 'A tall kitchen cupboard with shelves behind upper and lower doors.',
    keywords: ['larder', 'tower', 'utility'],
    generatorVersion: 1,
    shelfCount: { min: 1, max: 6, default: 3 },
    structure: {
      ...ON_LEGS,
      bays: [
        {
          sections: [
            { content: 'shelves', count: 1, door: 'lowerDoor', heightMm: BASE_HEIGHT_MM },
            { content: 'shelves', door: 'upperDoor' },
          ],
        },
      ],
    },
  },
];
