import type { CutNode } from './cutTree';
import { insertPanels } from './insertPanels';
import type { InsertionOptions } from './insertPanels';
import { SIMPLE_CUTS_STAGE_LIMIT } from './limits';
import { copyPacking, createPacking, getPackingCost, listRoots } from './packing';
import type { Packing } from './packing';
import { removeSubtrees } from './removeSubtrees';
import { selectSawingPlan } from './sawingCost';
import type { Search, Steps } from './search';

const ITERATIONS_PER_PANEL = 80;
/** In cuts, like the sawing cost. It falls linearly to zero. */
const START_TEMPERATURE = 0.6;
/** Larger jobs start colder, because their budget ends before they could cool. */
const FULL_TEMPERATURE_PANEL_COUNT = 40;
/** More than any saving in cuts can outweigh. */
const COST_PER_SHEET = 1e6;
const REMOVAL_OPTIONS = { tournamentSize: 1, wholeSheetProbability: 0.2 };

const INSERTION_OPTIONS: InsertionOptions = {
  getWeight: (panelType) => panelType.area,
  maxUnplacedWeight: 0,
  skipProbability: 0.2,
  wasteWeights: [0.2, 8, 8],
};

/** Anneals the best solution's sawing cost. It never adds a sheet. */
export function* simplifyCuts(search: Search): Steps {
  const { problem, random } = search;
  const stageLimit = search.bestSolution.reduce(
    (limit, root) => Math.max(limit, root.stageCount),
    SIMPLE_CUTS_STAGE_LIMIT,
  );
  const getSheetCost = (root: CutNode) => selectSawingPlan(root, problem).cost;
  let packing = createPacking(search.bestSolution, [], { problem, stageLimit, getSheetCost });
  let bestCost = getCost(packing);

  const iterationLimit = ITERATIONS_PER_PANEL * problem.panelCount;
  const startTemperature =
    START_TEMPERATURE * Math.min(1, FULL_TEMPERATURE_PANEL_COUNT / problem.panelCount);
  for (let iteration = 0; iteration < iterationLimit; iteration++) {
    yield;
    const candidate = copyPacking(packing);
    removeSubtrees(candidate, REMOVAL_OPTIONS, random);
    if (insertPanels(candidate, INSERTION_OPTIONS, random) > 0) continue;

    const cost = getCost(candidate);
    const temperature = startTemperature * (1 - iteration / iterationLimit);
    if (cost <= getCost(packing) - temperature * Math.log(random())) packing = candidate;
    if (cost < bestCost) {
      bestCost = cost;
      search.bestSolution = listRoots(candidate);
    }
  }
}

function getCost(packing: Packing): number {
  return COST_PER_SHEET * packing.sheets.length + getPackingCost(packing);
}
