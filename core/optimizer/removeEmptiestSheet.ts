import { listPanels } from './cutTree';
import type { CutNode, Solution } from './cutTree';
import { insertPanels } from './insertPanels';
import { SIMPLE_CUTS_STAGE_LIMIT } from './limits';
import { copyPacking, createPacking, getPackingCost, listRoots } from './packing';
import type { PanelType, Problem } from './problem';
import { removeSubtrees } from './removeSubtrees';
import type { Search, Steps } from './search';
import { sumBy } from './sumBy';
import { swapSubtrees } from './swapSubtrees';

/** The rest of the budget is kept for simplifying the cuts. */
const BUDGET_FRACTION = 0.95;

const SWAPS_PER_ITERATION = 3;
const REMOVAL_OPTIONS = { tournamentSize: 3, wholeSheetProbability: 0.7 };
const SKIP_PROBABILITY = 0.04;
const WASTE_WEIGHTS = [0.2, 0.2, 0.2, 7];
/** Weights start at area to this power, so that it is the small panels that stay unplaced. */
const WEIGHT_EXPONENT = 1.2;
/** An unplaced panel's weight grows by this share of its area every `panelCount` iterations. */
const WEIGHT_GROWTH = 0.28;
const SQUARED_FREE_AREA_REWARD = 0.6;
const FREE_RECTANGLE_REWARD = 0.07;

// These three are multiples of the mean panel area.
const TEMPERATURE = 0.013;
const EXTRA_STAGE_COST = 0.003;
/** The most that one iteration is expected to lower the sheet cost. */
const SHEET_COST_MARGIN = 0.15;

export interface AttemptLimits {
  stageLimit: number;
  iterationLimit: number;
}

/**
 * Anneals at a fixed temperature on the weight of the unplaced panels. Concentrated free space is
 * rewarded, since that is where they will eventually fit. Returns null if some stay unplaced.
 */
export function* removeEmptiestSheet(
  search: Search,
  solution: Solution,
  { stageLimit, iterationLimit }: AttemptLimits,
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
  const weights = createWeights(problem);
  const getWeight = (panelType: PanelType) => weights.get(panelType) ?? 0;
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
    removeSubtrees(candidate, REMOVAL_OPTIONS, random);
    const unplacedWeight = insertPanels(
      candidate,
      {
        getWeight,
        maxUnplacedWeight,
        skipProbability: SKIP_PROBABILITY,
        wasteWeights: WASTE_WEIGHTS,
      },
      random,
    );
    if (unplacedWeight === 0) return listRoots(candidate);
    if (unplacedWeight > maxUnplacedWeight) continue;

    const costIncrease = getPackingCost(candidate) - getPackingCost(packing);
    if (unplacedWeight + costIncrease <= allowedWeight) packing = candidate;
  }
  return null;
}

function createWeights({ panelTypes, meanPanelArea }: Problem): Map<PanelType, number> {
  const getInitialWeight = (area: number) =>
    meanPanelArea * (area / meanPanelArea) ** WEIGHT_EXPONENT;
  return new Map(panelTypes.map((panelType) => [panelType, getInitialWeight(panelType.area)]));
}
