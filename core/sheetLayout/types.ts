import type { CutPart } from '../cutList';
import type { Layout, LayoutInput } from '../optimizer';
import type { Board, SheetSettings } from '../types';

export interface RunSettings extends SheetSettings {
  simpleCuts: boolean;
}

/** What a sheet shows of a part. Its names are in the cut list, so a rename outdates no run. */
export type SheetPart = Pick<
  CutPart,
  'id' | 'code' | 'cutLengthMm' | 'cutWidthMm' | 'qty' | 'edges' | 'grainLocked'
>;

export interface BoardParts {
  boardKey: string;
  board: Board;
  parts: readonly SheetPart[];
}

/** The sheets of one board. */
export interface BoardLayout extends BoardParts, Omit<LayoutInput, 'parts'> {
  layout: Layout;
}

/** The sheets of a whole cut list. */
export interface OptimizeRun {
  settings: RunSettings;
  /** In the order of `CutList.boards`. */
  boards: BoardLayout[];
  sheetCount: number;
  /** From 0 to 100, unrounded, over the sheets of all boards. */
  wastePct: number;
  /** The net length of all edge bands. */
  edgeBandLengthMm: number;
}
