import * as z from 'zod';

import { getBandedEdgeKeys } from '../cutList';
import { EDGE_KEYS } from '../types';
import type { SheetPart } from './types';

export const packedPartSchema = z.tuple([
  z.string(),
  z.string(),
  z.number(),
  z.number(),
  z.number(),
  z.boolean(),
  z.array(z.enum(EDGE_KEYS)),
]);

type PackedPart = z.infer<typeof packedPartSchema>;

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
