import type { Figure, ShelfLoad } from '../construction';

/** What a bay holds between two horizontal panels. */
export interface Section {
  content: 'empty' | 'shelves' | 'fixedShelves' | 'drawers' | 'hanging' | 'doubleHanging' | 'oven';
  /** Adjacent sections that name the same door share it. Drawers behind a door are set back. */
  door?: DoorName;
  /** The number of shelves or drawers. Absent means `shelfCount` or `drawerCount`. */
  count?: number;
  /** From joint to joint of the fronts. */
  heightMm?: Figure;
  /** Makes the section's height this much per drawer. */
  drawerHeightMm?: Figure;
  /** Its share of the height that sections of a set height leave. Default 1. */
  share?: number;
}

export type DoorName = 'door' | 'lowerDoor' | 'upperDoor';
export type HorizontalSide = 'left' | 'right';

/** The space between two uprights. */
export interface Bay {
  /** From the bottom up, with a fixed shelf between each two. */
  sections: readonly Section[];
  /** Its share of the carcass's width. Default 1. */
  share?: number;
  /** Open to the floor, as under a desk. */
  isKneeSpace?: boolean;
  /** The end that a neighbour hides in a corner. A fixed panel covers it. */
  blindSide?: HorizontalSide;
}

/** Everything that the generator knows about a plan. */
export interface PlanStructure {
  base: 'floor' | 'plinth' | 'legs' | 'wall';
  /** `inset` is between the sides. `overlay` lies on them and reaches over the fronts. */
  top: 'inset' | 'overlay' | 'flatRails' | 'uprightRail';
  /** `grooved` is thin board; `rails` and `panel` are carcass board. */
  back: 'grooved' | 'rails' | 'panel' | 'none';
  /** From left to right. A plan with `bayCount` repeats them in order. */
  bays: readonly Bay[];
  /** A worktop hides the upper ends of the sides, so they are not banded. */
  isUnderWorktop?: boolean;
  /** Default `general`. */
  shelfLoad?: ShelfLoad;
  /** Default `MIN_SHELF_SPACING_MM`. */
  minShelfSpacingMm?: number;
}

export function hasDoor(bay: Bay): boolean {
  return bay.sections.some((section) => section.door !== undefined);
}

export function hasFront(bay: Bay): boolean {
  return bay.sections.some(({ door, content }) => door !== undefined || content === 'drawers');
}
