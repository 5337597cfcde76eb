import { listPanels } from './cutTree';
import type { CutNode, Solution } from './cutTree';
import { insertPanels } from './insertPanels';
import { SIMPLE_CUTS_STAGE_LIMIT } from './limits';
import { copyPacking, createPacking, listRoots } from './packing';
import type { PanelType } from './problem';
import { removeSubtrees } from './removeSubtrees';
import { hasReachedLowerBound } from './search';
import type { Search, Steps } from './search';
import { sumBy } from './sumBy';

/** The rest of the budget is kept for simplifying the cuts. */
const BUDGET_FRACTION = 0.92;
/** Limits each attempt to save a sheet, so that small jobs finish early. */
const ITERATIONS_PER_SQUARED_PANEL_COUNT = 12;
/** Three stages get a shorter attempt of their own before more stages are allowed. */
const SIMPLE_ATTEMPT_ITERATION_LIMIT = 400;

const SKIP_PROBABILITY = 0.07;
/** An unplaced panel's weight grows by this share of its area every `panelCount` iterations. */
const WEIGHT_GROWTH = 0.15;
const SQUARED_FREE_AREA_REWARD = 0.5;
const FREE_RECTANGLE_REWARD = 0.12;

// These three are multiples of the mean panel area.
const TEMPERATURE = 0.012;
const EXTRA_STAGE_COST = 0.003;
/** The most that one iteration is expected to lower the sheet cost. */
const SHEET_COST_MARGIN = 0.2;

/** Removes one sheet at a time from the best solution, for as long as that succeeds. */
export function* reduceSheetCount(search: Search): Steps {
  const iterationLimit = ITERATIONS_PER_SQUARED_PANEL_COUNT * search.problem.panelCount ** 2;
  if (search.stageLimit > SIMPLE_CUTS_STAGE_LIMIT) {
    const simpleIterationLimit = Math.min(iterationLimit, SIMPLE_ATTEMPT_ITERATION_LIMIT);
    yield* removeSheets(search, SIMPLE_CUTS_STAGE_LIMIT, simpleIterationLimit);
  }
  yield* removeSheets(search, search.stageLimit, iterationLimit);
}

function* removeSheets(search: Search, stageLimit: number, iterationLimit: number): Steps {
  while (!hasReachedLowerBound(search)) {
    const solution = yield* removeEmptiestSheet(search, stageLimit, iterationLimit);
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
): Steps<Solution | null> {
  const { problem, random } = search;
  const { meanPanelArea } = problem;
  const [emptiestRoot, ...roots] = [...search.bestSolution].sort(
    (a, b) => a.panelArea - b.panelArea,
  );
  if (!emptiestRoot) return null;

  const getSheetCost = (root: CutNode, maxFreeArea: number) =>
    EXTRA_STAGE_COST * meanPanelArea * Math.max(0, root.stageCount - SIMPLE_CUTS_STAGE_LIMIT) -
    SQUARED_FREE_AREA_REWARD * (1 - root.panelArea) * (1 - root.panelArea) -
    FREE_RECTANGLE_REWARD * maxFreeArea;
  const weightGrowthRate = WEIGHT_GROWTH / problem.panelCount;
  const weights = new Map<PanelType, number>();
  const getWeight = (panelType: PanelType) => weights.get(panelType) ?? panelType.area;

  const rules = { problem, stageLimit, getSheetCost };
  let packing = createPacking(roots, listPanels(emptiestRoot), rules);
  for (let iteration = 0; iteration < iterationLimit; iteration++) {
    yield;
    if (search.budgetFraction > BUDGET_FRACTION) return null;

    for (const panelType of packing.unplacedPanels) {
      weights.set(panelType, getWeight(panelType) + weightGrowthRate * panelType.area);
    }
    const cost = packing.sheetCost + sumBy(packing.unplacedPanels, getWeight);
    // Drawing the acceptance threshold first lets a hopeless insertion stop early.
    const maxCost = cost - TEMPERATURE * meanPanelArea * Math.log(random());
    const maxUnplacedWeight = maxCost - packing.sheetCost + SHEET_COST_MARGIN * meanPanelArea;

    const candidate = copyPacking(packing);
    removeSubtrees(candidate, random);
    const options = { getWeight, maxUnplacedWeight, skipProbability: SKIP_PROBABILITY };
    const unplacedWeight = insertPanels(candidate, options, random);
    if (unplacedWeight === 0) return listRoots(candidate);
    if (candidate.sheetCost + unplacedWeight <= maxCost) packing = candidate;
  }
  return null;
}
