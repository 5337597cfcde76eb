import type { FinishId } from './board';
import type { Bounds, Vec3 } from './geometry';
import type { Hardware } from './hardware';
import type { Part } from './part';
import type { Room } from './project';

/** How a door or a drawer opens. */
export type Motion =
  | {
      id: string;
      kind: 'swing';
      /** The vertical hinge line. */
      pivot: { x: number; z: number };
      /** Counter-clockwise seen from above, so negative for a door hinged on the left. */
      angleDeg: number;
    }
  | { id: string; kind: 'slide'; travelMm: number };

/** Something that is drawn but not cut. */
export interface Fitting extends Bounds {
  kind: 'handle' | 'hangingRail' | 'leg' | 'worktop' | 'placeholder';
  finishId?: FinishId;
  motionId?: string;
}

export interface AssemblyStep {
  title: string;
  /** The maker's words, without measurements, so that it reads the same in every unit. */
  instruction: string;
  partIds: string[];
  hardware: Hardware[];
}

/**
 * Everything generated for one item, in the item's coordinates. The origin is the left rear
 * corner of the carcass at the level it stands on, so a carcass on legs starts above y = 0.
 */
export interface ItemModel {
  parts: Part[];
  hardware: Hardware[];
  fittings: Fitting[];
  motions: Motion[];
  assemblySteps: AssemblyStep[];
  /** W x H x D: without fronts and legs. */
  carcassBounds: Bounds;
  /** With closed fronts and legs, without handles. Its minimum corner is the origin. */
  overallBounds: Bounds;
}

export interface DesignItem {
  id: string;
  name: string;
  position: Vec3;
  rotationY: number;
  model: ItemModel;
}

/** A project's generated geometry as plain JSON: the input of the 3D view, drawings and cut list. */
export interface Design {
  items: DesignItem[];
  room: Room | null;
}
