import type { Board, EdgeBand, Hardware, Part } from '../types';

/** A `Part`, whose `lengthMm` and `widthMm` stay its finished size, with its code and cut size. */
export interface CutPart extends Part {
  /** `itemCode` and the part's number in that item: "A1". Unique in a project. */
  code: string;
  itemCode: string;
  itemName: string;
  boardKey: string;
  /** 0 when the bands take up the whole finished length. */
  cutLengthMm: number;
  /** 0 when the bands take up the whole finished width. */
  cutWidthMm: number;
  /** Where fixed shelves, dividers and drawer sides are in the carcass. Empty for other parts. */
  mountingOffsetsMm: number[];
}

interface PartGroup {
  parts: CutPart[];
  /** The sum of `qty` over `parts`. */
  panelCount: number;
}

export interface BoardGroup extends PartGroup {
  boardKey: string;
  board: Board;
}

export interface ItemGroup extends PartGroup {
  itemId: string;
  itemCode: string;
  itemName: string;
}

export interface HardwareTotal extends Omit<Hardware, 'itemId'> {
  /** The same for the same product in every project. */
  hardwareKey: string;
}

export interface EdgeBandTotal {
  /** The same for the same band in every project. */
  bandKey: string;
  edgeBand: EdgeBand;
  edgeCount: number;
  /** The sum of the banded edges' finished lengths. */
  netLengthMm: number;
  /** `netLengthMm` plus `CutList.bandAllowanceMm` for each edge. */
  orderLengthMm: number;
}

/** Plain JSON. `parts` are in code order. */
export interface CutList extends PartGroup {
  /** Thickest first. */
  boards: BoardGroup[];
  /** Only the items that have parts. */
  items: ItemGroup[];
  hardware: HardwareTotal[];
  edgeBands: EdgeBandTotal[];
  /** The overhang of one edge's band, which is trimmed off after banding. */
  bandAllowanceMm: number;
  deductBands: boolean;
}
