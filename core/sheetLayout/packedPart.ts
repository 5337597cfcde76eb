import { getBandedEdgeKeys } from '../cutList';
import type { EdgeKey } from '../types';
import type { SheetPart } from './types';

export type PackedPart = [
  id: string,
  code: string,
  cutLengthMm: number,
  cutWidthMm: number,
  qty: number,
  grainLocked: boolean,
  bandedEdgeKeys: EdgeKey[],
];

export function packPart(part: SheetPart): PackedPart {
  const { id, code, cutLengthMm, cutWidthMm, qty, grainLocked } = part;
  return [id, code, cutLengthMm, cutWidthMm, qty, grainLocked, getBandedEdgeKeys(part.edges)];
}

export function unpackPart(packedPart: PackedPart): SheetPart {
  const [id, code, cutLengthMm, cutWidthMm, qty, grainLocked, edgeKeys] = packedPart;
  const edges = {
    l1: edgeKeys.includes('l1'),
    l2: edgeKeys.includes('l2'),
    w1: edgeKeys.includes('w1'),
    w2: edgeKeys.includes('w2'),
  };
  return { id, code, cutLengthMm, cutWidthMm, qty, grainLocked, edges };
}
