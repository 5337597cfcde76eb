import type { DrawerBox, MeasurementSystem } from '../../construction';
import type { Interval, Region } from '../../geometry';
import type { ConstructionSettings } from '../../types';
import type { ResolvedParams } from '../planTemplate';
import type { Bay, DoorName, HorizontalSide, PlanStructure, Section } from '../structure';

/** A reason why params within their min and max still cannot be built. */
export type ViolationCode =
  | 'bayTooNarrow'
  | 'bayTooWide'
  | 'kneeSpaceTooNarrow'
  | 'doorTooNarrow'
  | 'doorTooLow'
  | 'drawersTooLow'
  | 'drawersTooHigh'
  | 'noSlideFits'
  | 'shelvesTooClose'
  | 'hangingTooLow';

/** The carcass's main dimensions, in the item's coordinates. */
export interface CarcassLayout {
  /** W x H x D. */
  outer: Region;
  /** What the sides enclose, themselves included: `outer` less an overlay top and its overhang. */
  body: Region;
  /** The clear space within the sides, bottom, top and back. */
  inner: Region;
  /** The height that fronts cover. */
  coverY: Interval;
  /** The depth that closed fronts occupy. */
  frontZ: Interval;
  hasFronts: boolean;
}

export interface BayLayout {
  declaration: Bay;
  /** The clear width between its uprights. */
  opening: Interval;
  /** The width that its fronts cover, from joint to joint. */
  cover: Interval;
  /** Equal for bays whose widths match, within rounding, at every size of the carcass. */
  widthClass: string;
}

export interface SectionLayout {
  declaration: Section;
  bay: BayLayout;
  /** The clear height between its horizontal panels. */
  opening: Interval;
  /** The height that its fronts cover, from joint to joint. */
  cover: Interval;
}

/** Identical shelves, one above the other. */
interface ShelfStack {
  kind: 'fixedShelf' | 'shelf' | 'openShelf';
  bay: BayLayout;
  x: Interval;
  z: Interval;
  undersidesMm: number[];
}

/** Identical drawers, one above the other. */
export interface DrawerStack {
  bay: BayLayout;
  /** The clear width between the panels that carry the slides. */
  opening: Interval;
  /** The height that each drawer's front covers, gaps included. */
  slots: Interval[];
  frontX: Interval;
  frontZ: Interval;
  frontHeightMm: number;
  box: DrawerBox;
  /** The uprights that carry drawers behind doors. Empty for other drawers. */
  supports: Region[];
}

export interface DoorLayout {
  name: DoorName;
  bay: BayLayout;
  region: Region;
  hingeSide: HorizontalSide;
  /** How much of the upright on `hingeSide` the door covers. */
  overlayMm: number;
}

interface HangingRailLayout {
  x: Interval;
  heightMm: number;
}

/**
 * A plan's structure resolved to dimensions. It is much cheaper to compute than the parts, so
 * validation and design checks search over it. It is complete only when `violations` is empty.
 */
export interface PlanLayout {
  structure: PlanStructure;
  params: ResolvedParams;
  settings: ConstructionSettings;
  system: MeasurementSystem;
  mountingHeightMm: number;
  carcass: CarcassLayout;
  bays: BayLayout[];
  shelfStacks: ShelfStack[];
  drawerStacks: DrawerStack[];
  doors: DoorLayout[];
  hangingRails: HangingRailLayout[];
  blindCorner: { panel: Region; post: Region } | null;
  ovenNiche: Region | null;
  violations: ViolationCode[];
}
