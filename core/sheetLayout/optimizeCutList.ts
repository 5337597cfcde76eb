import type { CutList } from '../cutList';
import { optimizeLayout, type SearchOptions } from '../optimizer';
import { createBoardLayout, createLayoutInput } from './layoutInput';
import { createRun, hasFewestSheets } from './run';
import { createTurnQueue } from './turnQueue';
import type { BoardLayout, BoardParts, OptimizeRun, RunSettings } from './types';

/** A board that cannot save another sheet waits this much longer for each of its time slices. */
const LOW_PRIORITY_DELAY_TURN_COUNT = 8;

/** `timeoutMs` is for all boards together. */
export type RunOptions = Omit<SearchOptions, 'simpleCuts' | 'onProgress'> &
  Required<Pick<SearchOptions, 'yieldToEventLoop'>>;

type ProgressOptions<Result> = RunOptions & {
  /** First called when every board has a layout. `fraction` runs from 0 to 1. */
  onProgress?: (bestResult: Result, fraction: number) => void;
};

/**
 * Searches all boards concurrently, one time slice per turn of the event loop, so that the time
 * that one board does not need goes to the others.
 */
export function optimizeBoards(
  groups: readonly BoardParts[],
  settings: RunSettings,
  { onProgress, yieldToEventLoop, ...searchOptions }: ProgressOptions<BoardLayout[]>,
): Promise<BoardLayout[]> {
  const bestLayouts = new Map<BoardParts, BoardLayout>();
  const fractions = new Map<BoardParts, number>();
  const waitForTurn = createTurnQueue(yieldToEventLoop);

  function getDelayTurnCount(group: BoardParts): number {
    const best = bestLayouts.get(group);
    return best && hasFewestSheets(best) ? LOW_PRIORITY_DELAY_TURN_COUNT : 0;
  }

  function reportProgress(): void {
    const boards = groups.flatMap((group) => bestLayouts.get(group) ?? []);
    if (boards.length === groups.length) onProgress?.(boards, Math.min(...fractions.values()));
  }

  async function optimizeBoard(group: BoardParts): Promise<BoardLayout> {
    const result = await optimizeLayout({
      ...createLayoutInput(group, settings),
      ...searchOptions,
      simpleCuts: settings.simpleCuts,
      yieldToEventLoop: () => waitForTurn(getDelayTurnCount(group)),
      onProgress({ layout, fraction }) {
        fractions.set(group, fraction);
        if (bestLayouts.get(group)?.layout !== layout) {
          bestLayouts.set(group, createBoardLayout(group, settings, layout));
        }
        reportProgress();
      },
    });
    return createBoardLayout(group, settings, result);
  }

  return Promise.all(groups.map(optimizeBoard));
}

/** Lays out every board of a cut list for which `findRunProblems` finds none. */
export async function optimizeCutList(
  cutList: CutList,
  settings: RunSettings,
  { onProgress, ...options }: ProgressOptions<OptimizeRun>,
): Promise<OptimizeRun> {
  const result = await optimizeBoards(cutList.boards, settings, {
    ...options,
    onProgress: (boards, fraction) => onProgress?.(createRun(cutList, settings, boards), fraction),
  });
  return createRun(cutList, settings, result);
}
