import type { Solution } from './cutTree';
import { generateColumns, suitsColumnGeneration } from './generateColumns';
import { SIMPLE_CUTS_STAGE_LIMIT } from './limits';
import { removeEmptiestSheet } from './removeEmptiestSheet';
import type { AttemptLimits } from './removeEmptiestSheet';
import { hasReachedLowerBound } from './search';
import type { Search, Steps } from './search';

/** Limits each attempt to save a sheet, so that small jobs finish early. */
const ITERATIONS_PER_CUBED_PANEL_COUNT = 1.5;
/** Three stages get a shorter attempt of their own before more stages are allowed. */
const SIMPLE_ATTEMPT_ITERATION_LIMIT = 200;

/** Lowers the best solution's sheet count, until it reaches the lower bound or an attempt fails. */
export function* reduceSheetCount(search: Search): Steps {
  const { problem, stageLimit } = search;
  const iterationLimit = ITERATIONS_PER_CUBED_PANEL_COUNT * problem.panelCount ** 3;
  if (stageLimit > SIMPLE_CUTS_STAGE_LIMIT) {
    yield* removeSheets(search, search.bestSolution, {
      stageLimit: SIMPLE_CUTS_STAGE_LIMIT,
      iterationLimit: SIMPLE_ATTEMPT_ITERATION_LIMIT,
    });
  }

  let startSolution = search.bestSolution;
  if (!hasReachedLowerBound(search) && suitsColumnGeneration(problem)) {
    const solution = yield* generateColumns(search);
    // It may have more stages, so it becomes the best solution only if it saves a sheet.
    if (solution.length < startSolution.length) search.bestSolution = solution;
    if (solution.length <= startSolution.length) startSolution = solution;
  }
  yield* removeSheets(search, startSolution, { stageLimit, iterationLimit });
}

function* removeSheets(search: Search, startSolution: Solution, limits: AttemptLimits): Steps {
  let solution: Solution | null = startSolution;
  while (!hasReachedLowerBound(search)) {
    solution = yield* removeEmptiestSheet(search, solution, limits);
    if (!solution) return;
    search.bestSolution = solution;
  }
}
