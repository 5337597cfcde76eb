/** Millimetres. x points right, y up and z toward the front. */
export interface Vec3 {
  x: number;
  y: number;
  z: number;
}

export type Axis = keyof Vec3;

/** An axis-aligned box. `position` is its minimum corner. */
export interface Bounds {
  position: Vec3;
  size: Vec3;
}

/** One face of an axis-aligned box: the one at the minimum or maximum of `axis`. */
export interface BoxFace {
  axis: Axis;
  side: 'min' | 'max';
}

/** A rectangle in a drawing, in points from its top left corner. */
export interface DrawingRect {
  x: number;
  y: number;
  width: number;
  height: number;
}
