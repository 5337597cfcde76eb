import type { Axis, BandedEdges, BoxFace, Part } from '../types';

export const NO_EDGES: BandedEdges = { l1: false, l2: false, w1: false, w2: false };
export const L1_EDGE: BandedEdges = { ...NO_EDGES, l1: true };
export const L2_EDGE: BandedEdges = { ...NO_EDGES, l2: true };
export const ALL_EDGES: BandedEdges = { l1: true, l2: true, w1: true, w2: true };

/** Of two opposite edges, number 1 is the left, the top or the front one. */
const FIRST_FACES: Record<Axis, BoxFace> = {
  x: { axis: 'x', side: 'min' },
  y: { axis: 'y', side: 'max' },
  z: { axis: 'z', side: 'max' },
};

export function getEdgeFaces(lengthAxis: Axis, widthAxis: Axis): Part['edgeFaces'] {
  return { l1: FIRST_FACES[widthAxis], w1: FIRST_FACES[lengthAxis] };
}
