import { listPanels } from './cutTree';
import type { CutNode, Solution } from './cutTree';
import { generateColumns, suitsColumnGeneration } from './generateColumns';
import { insertPanels } from './insertPanels';
import { SIMPLE_CUTS_STAGE_LIMIT } from './limits';
import { copyPacking, createPacking, getPackingCost, listRoots } from './packing';
import type { PanelType } from './problem';
import { removeSubtrees } from './removeSubtrees';
import { hasReachedLowerBound } from './search';
import type { Search, Steps } from './search';
import { sumBy } from './sumBy';
import { swapSubtrees } from './swapSubtrees';

/** The rest of the budget is kept for simplifying the cuts. */
const BUDGET_FRACTION = 0.95;
/** An attempt to save a sheet ends after the panel count to this power, so small jobs finish early. */
const ITERATION_LIMIT_EXPONENT = 3;
/** Three stages get a shorter attempt of their own before more stages are allowed. */
const SIMPLE_ATTEMPT_ITERATION_LIMIT = 400;

const SWAPS_PER_ITERATION = 3;
const SKIP_PROBABILITY = 0.05;
/** An unplaced panel's weight grows by this share of its area every `panelCount` iterations. */
const WEIGHT_GROWTH = 0.22;
const SQUARED_FREE_AREA_REWARD = 0.5;
const FREE_RECTANGLE_REWARD = 0.12;

// These three are multiples of the mean panel area.
const TEMPERATURE = 0.012;
const EXTRA_STAGE_COST = 0.003;
/** The most that one iteration is expected to lower the sheet cost. */
const SHEET_COST_MARGIN = 0.2;

/** Removes one sheet at a time from the best solution, for as long as that succeeds. */
export function* reduceSheetCount(search: Search): Steps {
  const iterationLimit = search.problem.panelCount ** ITERATION_LIMIT_EXPONENT;
  if (search.stageLimit > SIMPLE_CUTS_STAGE_LIMIT) {
    const simpleIterationLimit = Math.min(iterationLimit, SIMPLE_ATTEMPT_ITERATION_LIMIT);
    yield* removeSheets(search, SIMPLE_CUTS_STAGE_LIMIT, simpleIterationLimit, search.bestSolution);
  }
  yield* removeSheets(
    search,
    search.stageLimit,
    iterationLimit,
    yield* selectStartSolution(search),
  );
}

function* selectStartSolution(search: Search): Steps<Solution> {
  if (hasReachedLowerBound(search) || !suitsColumnGeneration(search.problem)) {
    return search.bestSolution;
  }
  const solution = yield* generateColumns(search);
  // It may have more stages, so it becomes the best solution only if it saves a sheet.
  if (solution.length < search.bestSolution.length) search.bestSolution = solution;
  return solution.length === search.bestSolution.length ? solution : search.bestSolution;
}

function* removeSheets(
  search: Search,
  stageLimit: number,
  iterationLimit: number,
  startSolution: Solution,
): Steps {
  let solution: Solution | null = startSolution;
  while (!hasReachedLowerBound(search)) {
    solution = yield* removeEmptiestSheet(search, stageLimit, iterationLimit, solution);
    if (!solution) return;
    search.bestSolution = solution;
  }
}

/**
 * Anneals at a fixed temperature on the weight of the unplaced panels. Concentrated free space is
 * rewarded, since that is where they will eventually fit. Returns null if some stay unplaced.
 */
function* removeEmptiestSheet(
  search: Search,
  stageLimit: number,
  iterationLimit: number,
  solution: Solution,
): Steps<Solution | null> {
  const { problem, random } = search;
  const { meanPanelArea } = problem;
  const [emptiestRoot, ...roots] = [...solution].sort((a, b) => a.panelArea - b.panelArea);
  if (!emptiestRoot) return null;

  const getSheetCost = (root: CutNode, maxFreeArea: number) =>
    EXTRA_STAGE_COST * meanPanelArea * Math.max(0, root.stageCount - SIMPLE_CUTS_STAGE_LIMIT) -
    SQUARED_FREE_AREA_REWARD * (1 - root.panelArea) * (1 - root.panelArea) -
    FREE_RECTANGLE_REWARD * maxFreeArea;
  const weightGrowthRate = WEIGHT_GROWTH / problem.panelCount;
  const weights = new Map<PanelType, number>();
  const getWeight = (panelType: PanelType) => weights.get(panelType) ?? panelType.area;
  const drawMaxCostIncrease = () => -TEMPERATURE * meanPanelArea * Math.log(random());

  const rules = { problem, stageLimit, getSheetCost };
  let packing = createPacking(roots, listPanels(emptiestRoot), rules);
  for (let iteration = 0; iteration < iterationLimit; iteration++) {
    yield;
    if (search.budgetFraction > BUDGET_FRACTION) return null;

    const maxCostIncrease = drawMaxCostIncrease();
    const swapLimits = { maxCostIncrease, minGain: -maxCostIncrease / SQUARED_FREE_AREA_REWARD };
    for (let count = 0; count < SWAPS_PER_ITERATION; count++) {
      swapSubtrees(packing, swapLimits, random);
    }

    for (const panelType of packing.unplacedPanels) {
      weights.set(panelType, getWeight(panelType) + weightGrowthRate * panelType.area);
    }
    // Drawing the acceptance threshold first lets a hopeless insertion stop early.
    const allowedWeight = sumBy(packing.unplacedPanels, getWeight) + drawMaxCostIncrease();
    const maxUnplacedWeight = allowedWeight + SHEET_COST_MARGIN * meanPanelArea;

    const candidate = copyPacking(packing);
    removeSubtrees(candidate, random);
    const options = { getWeight, maxUnplacedWeight, skipProbability: SKIP_PROBABILITY };
    const unplacedWeight = insertPanels(candidate, options, random);
    if (unplacedWeight === 0) return listRoots(candidate);
    if (unplacedWeight > maxUnplacedWeight) continue;

    const costIncrease = getPackingCost(candidate) - getPackingCost(packing);
    if (unplacedWeight + costIncrease <= allowedWeight) packing = candidate;
  }
  return null;
}
