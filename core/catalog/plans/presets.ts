import { defineFigure } from '../../construction';
import type { PlanStructure, Section } from '../structure';

type Carcass = Omit<PlanStructure, 'bays'>;

export const ON_FLOOR: Carcass = { base: 'floor', top: 'inset', back: 'grooved' };
export const ON_PLINTH: Carcass = { ...ON_FLOOR, base: 'plinth' };
export const ON_LEGS: Carcass = { ...ON_FLOOR, base: 'legs' };
export const ON_WALL: Carcass = { ...ON_FLOOR, base: 'wall' };

export const OPEN_SHELVES: Section = { content: 'shelves' };
export const FIXED_SHELVES: Section = { content: 'fixedShelves' };
export const CUPBOARD: Section = { content: 'shelves', door: 'door' };
export const OPEN_HANGING: Section = { content: 'hanging' };
/** `drawerCount` drawers that share the available height. */
export const DRAWERS: Section = { content: 'drawers' };
/** `drawerCount` drawers of a set height, which leave the rest of the bay to other sections. */
export const CLOTHES_DRAWERS: Section = {
  content: 'drawers',
  drawerHeightMm: defineFigure(200, 8),
};
export const SINGLE_DRAWER: Section = {
  content: 'drawers',
  count: 1,
  heightMm: defineFigure(180, 7),
};
