/** `qty` identical panels, at their cut size. */
export interface LayoutPart {
  id: string;
  label: string;
  /** Along the grain. */
  lengthMm: number;
  widthMm: number;
  qty: number;
  grainLocked: boolean;
}

/** The parts of one `Board`, and the sheets they are cut from. */
export interface LayoutInput {
  parts: readonly LayoutPart[];
  /** Along the grain. */
  sheetLengthMm: number;
  sheetWidthMm: number;
  kerfMm: number;
  /** Lost on each of the four edges, the kerf of the trim cut included. */
  trimMm: number;
  /** When false, `grainLocked` is ignored and every panel may rotate. */
  grain: boolean;
}

export interface SearchOptions {
  /** Default: 2000, or none when `iterationLimit` is set. The first layout is always completed. */
  timeoutMs?: number;
  /** Counted after the first layout. The same input, seed and limit give the same layout. */
  iterationLimit?: number;
  seed?: number;
  /** Limits every sheet to three cut stages. */
  simpleCuts?: boolean;
  /** An abort resolves with the best layout so far. */
  signal?: { readonly aborted: boolean };
  /** Called with the first layout, after each saved sheet, about ten times a second, and with the result. */
  onProgress?: (progress: LayoutProgress) => void;
  /** Awaited between time slices. Default: a zero-delay timer. */
  yieldToEventLoop?: () => Promise<void>;
  /** The clock for the timeout and the time slices. Default: `performance.now`. */
  getTimeMs?: () => number;
}

export interface LayoutProgress {
  /** The best layout so far. It is the same object until a better one is found. */
  layout: Layout;
  /** From 0 to 1. It jumps to 1 when the search ends early. */
  fraction: number;
}

/** x runs along the sheet's length and y along its width. */
export type SheetAxis = 'x' | 'y';

/** `x` and `y` are the minimum corner, in mm from the corner of the untrimmed sheet. */
export interface SheetRectangle {
  x: number;
  y: number;
  sizeXMm: number;
  sizeYMm: number;
}

export interface Placement extends SheetRectangle {
  sheetIndex: number;
  partId: string;
  /** True when the part's length runs along y. */
  rotated: boolean;
}

/** One edge-to-edge cut through one piece. */
export interface Cut {
  /** `trim` cleans a factory edge, `split` divides a piece, `size` takes waste off a single panel. */
  kind: 'trim' | 'split' | 'size';
  piece: SheetRectangle;
  /** A rip runs along x, at y = `positionMm`. A crosscut runs along y, at x = `positionMm`. */
  direction: 'rip' | 'crosscut';
  /** The edge that the cut leaves. The kerf lies above this coordinate, or below it for a trim cut. */
  positionMm: number;
  /** The distance from the piece's minimum edge to `positionMm`. */
  fenceMm: number;
  /**
   * 0 for trim cuts, 1 for cuts across the sheet, 2 for cuts across the resulting strips, and so on.
   * A `size` cut has the stage of the cut that separated its panel.
   */
  stage: number;
  /** Indexes into `Layout.placements` of the panels that this cut completes: none, one or two. */
  finishedPlacementIndexes: number[];
}

export interface LayoutSheet {
  /** In sawing order: the trim, all parallel cuts of a piece, then each resulting piece in turn. */
  cuts: Cut[];
  /** Leftovers of a reusable size, inside the trim, largest first. */
  offcuts: SheetRectangle[];
  stageCount: number;
}

/** Plain JSON. */
export interface Layout {
  sheetCount: number;
  /** No layout has fewer sheets, so `sheetCount === lowerBound` proves the count optimal. */
  lowerBound: number;
  /** From 0 to 100, unrounded: the share of the untrimmed sheets that is not panels. */
  wastePct: number;
  /** Ordered by `sheetIndex`. */
  placements: Placement[];
  /** Indexed by `sheetIndex`, fullest first. */
  sheets: LayoutSheet[];
}

export interface OversizePart {
  partId: string;
  label: string;
  lengthMm: number;
  widthMm: number;
  fitsWithoutTrim: boolean;
  fitsWithoutGrainLock: boolean;
}

export type LayoutInputIssue =
  | { code: 'invalidSheetSize'; maxMm: number }
  | { code: 'invalidKerf'; maxMm: number }
  /** Negative, or so large that nothing of the sheet remains. */
  | { code: 'invalidTrim' }
  /** A size that is not positive, or a `qty` that is not a non-negative integer. */
  | { code: 'invalidParts'; parts: { partId: string; label: string }[] }
  | { code: 'tooManyPanels'; panelCount: number; maxPanelCount: number }
  | {
      code: 'oversizeParts';
      parts: OversizePart[];
      usableLengthMm: number;
      usableWidthMm: number;
      trimMm: number;
    };
