import { constructQuickSolution, improveConstruction } from './constructSolution';
import { createLayout } from './createLayout';
import { DEFAULT_STAGE_LIMIT, SIMPLE_CUTS_STAGE_LIMIT } from './limits';
import { computeLowerBound } from './lowerBound';
import { createProblem } from './problem';
import { createRandom } from './random';
import { reduceSheetCount } from './reduceSheetCount';
import type { Search, Steps } from './search';
import { simplifyCuts } from './simplifyCuts';
import { createSliceTimer } from './sliceTimer';
import type { Layout, LayoutInput, SearchOptions } from './types';
import { assertValidLayoutInput } from './validateLayoutInput';

const DEFAULT_TIMEOUT_MS = 2000;
const DEFAULT_SEED = 1;
const PROGRESS_INTERVAL_MS = 100;

/**
 * Lays out the parts of one board: fewest sheets first, then simple cuts and a large offcut.
 * It works in time slices, and rejects with a `LayoutInputError` when the input is invalid.
 */
export async function optimizeLayout(request: LayoutInput & SearchOptions): Promise<Layout> {
  const { iterationLimit, signal, onProgress } = request;
  const timeoutMs =
    request.timeoutMs ?? (iterationLimit === undefined ? DEFAULT_TIMEOUT_MS : Infinity);
  const timer = createSliceTimer(request);

  assertValidLayoutInput(request);
  const problem = createProblem(request);
  const lowerBound = computeLowerBound(problem);

  const construction = constructQuickSolution(problem);
  let step = construction.next();
  for (; !step.done; step = construction.next()) {
    if (timer.isSliceOver(timer.getElapsedMs())) await timer.startNextSlice();
  }

  const search: Search = {
    problem,
    lowerBound,
    random: createRandom(request.seed ?? DEFAULT_SEED),
    stageLimit: request.simpleCuts ? SIMPLE_CUTS_STAGE_LIMIT : DEFAULT_STAGE_LIMIT,
    budgetFraction: 0,
    bestSolution: step.value,
  };
  let reportedSolution = search.bestSolution;
  let layout = createLayout(problem, reportedSolution, lowerBound);
  let nextProgressMs = 0;
  function reportProgress(fraction: number) {
    if (reportedSolution !== search.bestSolution) {
      reportedSolution = search.bestSolution;
      layout = createLayout(problem, reportedSolution, lowerBound);
    }
    nextProgressMs = timer.getElapsedMs() + PROGRESS_INTERVAL_MS;
    onProgress?.({ layout, fraction });
  }
  reportProgress(0);

  const steps = improveSolution(search);
  for (let iteration = 0; iteration < (iterationLimit ?? Infinity); iteration++) {
    const elapsedMs = timer.getElapsedMs();
    if (elapsedMs >= timeoutMs) break;
    const timeFraction = elapsedMs / timeoutMs;
    search.budgetFraction = iterationLimit ? iteration / iterationLimit : timeFraction;

    // A report starts a slice, because converting a large solution takes much of one.
    const isReportDue =
      elapsedMs >= nextProgressMs || search.bestSolution.length < layout.sheetCount;
    if (isReportDue || timer.isSliceOver(elapsedMs)) await timer.startNextSlice();
    if (isReportDue) reportProgress(Math.max(search.budgetFraction, timeFraction));
    if (signal?.aborted || steps.next().done) break;
  }

  reportProgress(1);
  return layout;
}

/** The first layout of `optimizeLayout`, synchronously. A full run never needs more sheets. */
export function createQuickLayout(input: LayoutInput): Layout {
  assertValidLayoutInput(input);
  const problem = createProblem(input);
  const construction = constructQuickSolution(problem);
  let step = construction.next();
  while (!step.done) step = construction.next();
  return createLayout(problem, step.value, computeLowerBound(problem));
}

/** A sheet count that no layout of these parts can beat. */
export function getSheetLowerBound(input: LayoutInput): number {
  assertValidLayoutInput(input);
  return computeLowerBound(createProblem(input));
}

function* improveSolution(search: Search): Steps {
  yield* improveConstruction(search);
  yield* reduceSheetCount(search);
  yield* simplifyCuts(search);
}
