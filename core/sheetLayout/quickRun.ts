import type { CutList } from '../cutList';
import { sumValues } from '../geometry';
import { createQuickLayout, getSheetLowerBound } from '../optimizer';
import { createBoardLayout, createLayoutInput } from './layoutInput';
import { findRunProblems } from './problems';
import { createRun } from './run';
import type { OptimizeRun, RunSettings } from './types';

/** Above this, a layout takes too long to follow each edit. */
const MAX_ESTIMATE_LAYOUT_PANEL_COUNT = 100;
const TYPICAL_SHEETS_PER_LOWER_BOUND = 1.08;

/** A run without a search: synchronous and repeatable. Throws when `findRunProblems` finds any. */
export function createQuickRun(cutList: CutList, settings: RunSettings): OptimizeRun {
  const boards = cutList.boards.map((group) =>
    createBoardLayout(group, settings, createQuickLayout(createLayoutInput(group, settings))),
  );
  return createRun(cutList, settings, boards);
}

/** About how many sheets a run would need, or null when it could not start. */
export function estimateSheetCount(cutList: CutList, settings: RunSettings): number | null {
  if (findRunProblems(cutList, settings).length > 0) return null;
  if (cutList.panelCount <= MAX_ESTIMATE_LAYOUT_PANEL_COUNT) {
    return createQuickRun(cutList, settings).sheetCount;
  }
  return sumValues(
    cutList.boards
      .map((group) => getSheetLowerBound(createLayoutInput(group, settings)))
      .map((lowerBound) => Math.round(lowerBound * TYPICAL_SHEETS_PER_LOWER_BOUND)),
  );
}
