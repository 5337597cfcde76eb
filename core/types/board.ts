export const MATERIALS = ['melamine', 'mdf', 'plywood'] as const;
export type Material = (typeof MATERIALS)[number];

export const FINISH_IDS = [
  'white',
  'cashmere',
  'grey',
  'graphite',
  'sage',
  'navy',
  'birch',
  'oak',
  'cherry',
  'walnut',
] as const;
export type FinishId = (typeof FINISH_IDS)[number];

/** A stock type. Parts of different boards never share a sheet. */
export interface Board {
  material: Material;
  finishId: FinishId;
  thicknessMm: number;
}

export interface EdgeBand {
  finishId: FinishId;
  thicknessMm: number;
}
