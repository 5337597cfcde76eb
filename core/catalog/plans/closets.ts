import type { PlanDeclaration } from '../planTemplate';
import { CLOTHES_DRAWERS, ON_PLINTH, OPEN_HANGING, OPEN_SHELVES } from './presets';

const CLOSET = { ...ON_PLINTH, shelfLoad: 'clothes' } as const;
/** The closet's own wall serves as the back. */
const BACKLESS_CLOSET = { ...CLOSET, back: 'rails' } as const;
const DOUBLE_HANGING = { content: 'doubleHanging' } as const;

export const closetPlans: PlanDeclaration[] = [
  {
    id: 'reach-in-closet',
    name: 'Reach-in closet',
    description: 'A hanging rail beside a stack of shelves, open to the wall behind.',
    category: 'closet',
    isFree: true,
    keywords: ['bedroom', 'organizer', 'built-in'],
    generatorVersion: 1,
    carcass: ['melamine', 'white'],
    width: { min: 900, max: 2440, default: 1500, inches: 60 },
    height: { min: 1800, max: 2400, default: 2100, inches: 84 },
    depth: { min: 400, max: 700, default: 580, inches: 23 },
    shelfCount: { min: 1, max: 8, default: 5 },
    bayCount: { min: 2, max: 5, default: 2 },
    structure: {
      ...BACKLESS_CLOSET,
      bays: [{ share: 2, sections: [OPEN_HANGING] }, { sections: [OPEN_SHELVES] }],
    },
  },
  {
    id: 'double-hang-closet',
    name: 'Double-hang closet',
    description: 'Two hanging rails in every bay, for shirts, jackets and folded trousers.',
    category: 'closet',
    keywords: ['reach-in', 'walk-in', 'organizer'],
    generatorVersion: 1,
    carcass: ['plywood', 'birch'],
    width: { min: 600, max: 2440, default: 1600, inches: 64 },
    height: { min: 2050, max: 2400, default: 2300, inches: 90 },
    depth: { min: 400, max: 700, default: 580, inches: 23 },
    bayCount: { min: 1, max: 4, default: 2 },
    structure: { ...BACKLESS_CLOSET, bays: [{ sections: [DOUBLE_HANGING] }] },
  },
  {
    id: 'closet-organizer',
    name: 'Closet organizer',
    description: 'Double and long hanging rails on either side of drawers and shelves.',
    category: 'closet',
    keywords: ['reach-in', 'walk-in', 'organiser', 'dressing room'],
    generatorVersion: 1,
    carcass: ['melamine', 'walnut'],
    fronts: ['melamine', 'cashmere'],
    width: { min: 1500, max: 2440, default: 2200, inches: 88 },
    height: { min: 2050, max: 2400, default: 2300, inches: 90 },
    depth: { min: 400, max: 700, default: 580, inches: 23 },
    drawerCount: { min: 1, max: 6, default: 4 },
    shelfCount: { min: 1, max: 6, default: 3 },
    structure: {
      ...CLOSET,
      bays: [
        { share: 3, sections: [DOUBLE_HANGING] },
        { share: 2, sections: [CLOTHES_DRAWERS, OPEN_SHELVES] },
        { share: 3, sections: [OPEN_HANGING] },
      ],
    },
  },
  {
    id: 'closet-tower',
    name: 'Closet tower',
    description: 'A narrow column of drawers under open shelves for folded clothes.',
    category: 'closet',
    keywords: ['walk-in', 'organizer'],
    generatorVersion: 1,
    carcass: ['melamine', 'cashmere'],
    fronts: ['melamine', 'oak'],
    width: { min: 350, max: 1000, default: 600, inches: 24 },
    height: { min: 1500, max: 2400, default: 2100, inches: 84 },
    depth: { min: 320, max: 650, default: 450, inches: 18 },
    drawerCount: { min: 1, max: 6, default: 4 },
    shelfCount: { min: 1, max: 6, default: 3 },
    structure: { ...CLOSET, bays: [{ sections: [CLOTHES_DRAWERS, OPEN_SHELVES] }] },
  },
  {
    id: 'linen-closet',
    name: 'Linen closet',
    description: 'Open shelves for towels between an upper and a lower cupboard.',
    category: 'closet',
    keywords: ['bathroom', 'laundry', 'hall'],
    generatorVersion: 1,
    carcass: ['melamine', 'birch'],
    fronts: ['mdf', 'white'],
    width: { min: 350, max: 1100, default: 700, inches: 28 },
    height: { min: 1600, max: 2400, default: 2000, inches: 80 },
    depth: { min: 300, max: 600, default: 400, inches: 16 },
    shelfCount: { min: 0, max: 3, default: 1 },
    structure: {
      ...CLOSET,
      bays: [
        {
          sections: [
            { content: 'shelves', count: 1, door: 'lowerDoor', share: 4 },
            { ...OPEN_SHELVES, share: 3 },
            { content: 'shelves', count: 1, door: 'upperDoor', share: 3 },
          ],
        },
      ],
    },
  },
];
