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

export interface SheetSize {
  /** Along the grain. */
  sheetLengthMm: number;
  sheetWidthMm: number;
}

/** What a sheet count depends on, besides the parts. */
export interface SheetSettings {
  /** For every board that has no entry in `boardSheetSizes`. */
  sheetSize: SheetSize;
  /** Keyed by `boardKey`. */
  boardSheetSizes: Record<string, SheetSize>;
  kerfMm: number;
  trimMm: number;
  grain: boolean;
}
