import type { CutList } from '../cutList';
import { sumValues } from '../geometry';
import { normalizeMm } from '../units';
import { packPart } from './packedPart';
import type { BoardLayout, BoardParts, OptimizeRun, RunSettings } from './types';

function getEdgeBandLengthMm(cutList: CutList): number {
  return normalizeMm(sumValues(cutList.edgeBands.map((total) => total.netLengthMm)));
}

function getTotalSheetArea({ layout, sheetLengthMm, sheetWidthMm }: BoardLayout): number {
  return layout.sheetCount * sheetLengthMm * sheetWidthMm;
}

export function sumBoardLayouts(
  boards: readonly BoardLayout[],
): Pick<OptimizeRun, 'sheetCount' | 'wastePct'> {
  const sheetArea = sumValues(boards.map(getTotalSheetArea));
  return {
    sheetCount: sumValues(boards.map(({ layout }) => layout.sheetCount)),
    wastePct: sumValues(
      boards.map((board) => (board.layout.wastePct * getTotalSheetArea(board)) / sheetArea),
    ),
  };
}

export function createRun(
  cutList: CutList,
  settings: RunSettings,
  boards: BoardLayout[],
): OptimizeRun {
  const edgeBandLengthMm = getEdgeBandLengthMm(cutList);
  return { settings, boards, edgeBandLengthMm, ...sumBoardLayouts(boards) };
}

/** Equal exactly when a layout of one board's parts is also a layout of the other's. */
export function getPartsFingerprint({ boardKey, parts }: BoardParts): string {
  return JSON.stringify([boardKey, parts.map(packPart)]);
}

/** False once the parts have changed. Such a run must not be exported or cut from. */
export function isRunCurrent(run: OptimizeRun, cutList: CutList): boolean {
  return (
    run.edgeBandLengthMm === getEdgeBandLengthMm(cutList) &&
    run.boards.map(getPartsFingerprint).join() === cutList.boards.map(getPartsFingerprint).join()
  );
}

/** Whether it is proven that no layout of this board has fewer sheets. */
export function hasFewestSheets({ layout }: Pick<BoardLayout, 'layout'>): boolean {
  return layout.sheetCount === layout.lowerBound;
}
