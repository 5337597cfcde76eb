import type { LayoutSheet, Placement } from '../optimizer';
import type { BoardLayout, OptimizeRun, SheetPart } from './types';

/** One physical sheet of a run. */
export interface RunSheet {
  boardLayout: BoardLayout;
  /** Among the sheets of `boardLayout`. */
  sheetIndex: number;
}

export interface SheetPanel {
  /** Into `Layout.placements`. */
  placementIndex: number;
  placement: Placement;
  part: SheetPart;
}

const panelsBySheetCache = new WeakMap<BoardLayout, SheetPanel[][]>();

function groupPanelsBySheet({ parts, layout }: BoardLayout): SheetPanel[][] {
  const partsById = new Map(parts.map((part) => [part.id, part]));
  const panelsBySheet = layout.sheets.map((): SheetPanel[] => []);
  layout.placements.forEach((placement, placementIndex) => {
    const part = partsById.get(placement.partId);
    if (!part) throw new Error(`placement has unknown partId ${placement.partId}`);
    panelsBySheet[placement.sheetIndex]?.push({ placementIndex, placement, part });
  });
  return panelsBySheet;
}

/** Every sheet of `run`, board by board. */
export function listSheets(run: OptimizeRun): RunSheet[] {
  return run.boards.flatMap((boardLayout) =>
    boardLayout.layout.sheets.map((_, sheetIndex) => ({ boardLayout, sheetIndex })),
  );
}

export function getLayoutSheet({ boardLayout: { layout }, sheetIndex }: RunSheet): LayoutSheet {
  const sheet = layout.sheets[sheetIndex];
  if (!sheet) throw new Error(`sheetIndex must be < ${layout.sheetCount}, got ${sheetIndex}`);
  return sheet;
}

export function getSheetPanels({ boardLayout, sheetIndex }: RunSheet): readonly SheetPanel[] {
  const panelsBySheet = panelsBySheetCache.get(boardLayout) ?? groupPanelsBySheet(boardLayout);
  panelsBySheetCache.set(boardLayout, panelsBySheet);
  return panelsBySheet[sheetIndex] ?? [];
}

/** "Sheet 2 of 3", counted within its board. */
export function describeSheetNumber({ boardLayout, sheetIndex }: RunSheet): string {
  return `Sheet ${sheetIndex + 1} of ${boardLayout.layout.sheetCount}`;
}
