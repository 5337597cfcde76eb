import type { Board, EdgeBand } from './board';
import type { Bounds, BoxFace } from './geometry';

/** L1 and L2 are parallel to the length; L1 is the front or top one. */
export const EDGE_KEYS = ['l1', 'l2', 'w1', 'w2'] as const;
export type EdgeKey = (typeof EDGE_KEYS)[number];
export type BandedEdges = Record<EdgeKey, boolean>;

export type PartRole =
  | 'side'
  | 'top'
  | 'bottom'
  | 'rail'
  | 'divider'
  | 'fixedShelf'
  | 'shelf'
  | 'back'
  | 'plinth'
  | 'door'
  | 'drawerFront'
  | 'fixedFront'
  | 'drawerSide'
  | 'drawerEnd'
  | 'drawerBottom'
  | 'custom';

/** A through groove parallel to `edge`; `offsetMm` runs from that finished edge to its near wall. */
export interface Groove {
  edge: EdgeKey;
  offsetMm: number;
  widthMm: number;
  depthMm: number;
}

/** One physical panel, in its item's coordinates. */
export interface PanelBounds extends Bounds {
  /** The `Motion` that moves this panel when doors and drawers open. */
  motionId?: string;
}

/** One cut list row: `qty` identical panels. Sizes are finished sizes, edge bands included. */
export interface Part extends Board {
  /** Unique in a project. */
  id: string;
  itemId: string;
  /** Key into `SceneItem.partOverrides`. It does not change when the item is resized. */
  overrideKey: string;
  role: PartRole;
  label: string;
  /** Along the grain, even when it is the shorter side. */
  lengthMm: number;
  widthMm: number;
  qty: number;
  edges: BandedEdges;
  /** The band applied to each edge that is true in `edges`. */
  edgeBand: EdgeBand;
  grainLocked: boolean;
  grooves: Groove[];
  /**
   * The faces of each panel's box that are its L1 and W1 edges. The length, and so the grain,
   * runs along `w1.axis`, and the width along `l1.axis`.
   */
  edgeFaces: { l1: BoxFace; w1: BoxFace };
  /** One box per panel, so its length equals `qty`. */
  panelBounds: PanelBounds[];
}

/** The maker's changes to a generated part. */
export interface PartOverride {
  edges?: BandedEdges;
  grainLocked?: boolean;
}
