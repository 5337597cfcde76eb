import { constructQuickSolution, improveConstruction } from './constructSolution';
import { createLayout } from './createLayout';
import { DEFAULT_STAGE_LIMIT, SIMPLE_CUTS_STAGE_LIMIT } from './limits';
import { computeLowerBound } from './lowerBound';
import { createProblem } from './problem';
import { createRandom } from './random';
import { reduceSheetCount } from './reduceSheetCount';
import type { Search, Steps } from './search';
import { simplifyCuts } from './simplifyCuts';
import { createSliceTimer, type SliceTimer } from './sliceTimer';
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
  const quickSolution = await runInSlices(constructQuickSolution(problem), timer);
  const lowerBound = await runInSlices(computeLowerBound(problem, quickSolution.length), timer);

  const search: Search = {
    problem,
    lowerBound,
    random: createRandom(request.seed ?? DEFAULT_SEED),
    stageLimit: request.simpleCuts ? SIMPLE_CUTS_STAGE_LIMIT : DEFAULT_STAGE_LIMIT,
    budgetFraction: 0,
    bestSolution: quickSolution,
  };
  let reportedSolution = search.bestSolution;
  let layout = await runInSlices(createLayout(problem, reportedSolution, lowerBound), timer);
  let nextProgressMs = 0;
  async function reportProgress(fraction: number) {
    if (reportedSolution !== search.bestSolution) {
      reportedSolution = search.bestSolution;
      layout = await runInSlices(createLayout(problem, reportedSolution, lowerBound), timer);
    }
    nextProgressMs = timer.getElapsedMs() + PROGRESS_INTERVAL_MS;
    onProgress?.({ layout, fraction });
  }
  await reportProgress(0);

  const steps = improveSolution(search);
  for (let iteration = 0; iteration < (iterationLimit ?? Infinity); iteration++) {
    const elapsedMs = timer.getElapsedMs();
    if (elapsedMs >= timeoutMs) break;
    const timeFraction = elapsedMs / timeoutMs;
    search.budgetFraction = iterationLimit ? iteration / iterationLimit : timeFraction;

    const isReportDue =
      elapsedMs >= nextProgressMs || search.bestSolution.length < layout.sheetCount;
    if (timer.isSliceOver(elapsedMs)) await timer.startNextSlice();
    if (isReportDue) await reportProgress(Math.max(search.budgetFraction, timeFraction));
    if (signal?.aborted || steps.next().done) break;
  }

  await reportProgress(1);
  return layout;
}

/** The first layout of `optimizeLayout`, synchronously. A full run never needs more sheets. */
export function createQuickLayout(input: LayoutInput): Layout {
  assertValidLayoutInput(input);
  const problem = createProblem(input);
  const solution = runToCompletion(constructQuickSolution(problem));
  const lowerBound = runToCompletion(computeLowerBound(problem, solution.length));
  return runToCompletion(createLayout(problem, solution, lowerBound));
}

/** A sheet count that no layout of these parts can beat. */
export function getSheetLowerBound(input: LayoutInput): number {
  assertValidLayoutInput(input);
  return runToCompletion(computeLowerBound(createProblem(input)));
}

function* improveSolution(search: Search): Steps {
  yield* improveConstruction(search);
  yield* reduceSheetCount(search);
  yield* simplifyCuts(search);
}

async function runInSlices<Result>(steps: Steps<Result>, timer: SliceTimer): Promise<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (timer.isSliceOver(timer.getElapsedMs())) await timer.startNextSlice();
  }
}

function runToCompletion<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
