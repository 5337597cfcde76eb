import type { FinishId, Material } from './board';
import type { Axis, Vec3 } from './geometry';
import type { PartOverride } from './part';
import type { PlanParams } from './plan';
import type { Quote } from './quote';

export const PROJECT_KINDS = ['plan', 'build'] as const;
export type ProjectKind = (typeof PROJECT_KINDS)[number];

export const COMPONENT_KINDS = [
  'panel',
  'shelf',
  'filler',
  'endPanel',
  'plinth',
  'worktop',
  'appliance',
] as const;
export type ComponentKind = (typeof COMPONENT_KINDS)[number];

/** Millimetres along x, y and z. */
export interface CustomBox {
  w: number;
  h: number;
  d: number;
}

/** A plan (`templateId` is set) or a box that the maker sized (`customBox` is set), never both. */
export interface SceneItem {
  id: string;
  name: string;
  templateId: string | null;
  /** The plan's `generatorVersion` when the maker last accepted its parts. */
  generatorVersion: number | null;
  params: PlanParams;
  customBox: CustomBox | null;
  /** What a `customBox` stands for. Absent for a piece drawn with Create piece. */
  componentKind?: ComponentKind;
  /** The grain direction of a `customBox` panel. Absent means along its longest side. */
  grainAxis?: Axis;
  /** Where the item's origin is in the scene. */
  position: Vec3;
  /** Degrees about the vertical through the item's origin, counter-clockwise seen from above. */
  rotationY: number;
  material: Material;
  finishId: FinishId;
  frontMaterial: Material;
  frontFinishId: FinishId;
  /** Keyed by `Part.overrideKey`. */
  partOverrides: Record<string, PartOverride>;
  /** Hidden from the maker's 3D view. It stays in the cut list. */
  hidden: boolean;
}

export interface ConstructionSettings {
  /** Selects the allowances and the step that part sizes are rounded to. Not the display unit. */
  measurementSystem: 'metric' | 'inch';
  /** Backs and drawer bottoms. */
  backThicknessMm: number;
  carcassBandMm: number;
  frontBandMm: number;
  /** Whether cut sizes are finished sizes minus the bands. */
  deductBands: boolean;
  frontGapMm: number;
  /** null follows the carcass thickness. */
  drawerBoxThicknessMm: number | null;
  slideMount: 'side' | 'undermount';
  slideLengthSystem: 'metric' | 'inch';
}

/** Spans x from 0 to `widthMm` and z from 0 to `depthMm`. The back wall is at z = 0. */
export interface Room {
  widthMm: number;
  depthMm: number;
  heightMm: number;
}

export interface ProjectSettings {
  construction: ConstructionSettings;
  room: Room | null;
}

/** What a maker edits, saves, syncs and exports. Everything else is derived from it. */
export interface ProjectContent {
  schemaVersion: number;
  name: string;
  kind: ProjectKind;
  items: SceneItem[];
  settings: ProjectSettings;
  quote?: Quote;
}
