import type { CutNode, Solution } from './cutTree';
import { insertPanels } from './insertPanels';
import type { InsertionOptions } from './insertPanels';
import { SIMPLE_CUTS_STAGE_LIMIT } from './limits';
import { listRoots } from './packing';
import type { Packing } from './packing';
import { createDemand, getPatternValue, takeSheets, updatePriorities } from './pattern';
import type { Problem } from './problem';
import { createRandom } from './random';
import type { Random } from './random';
import { hasReachedLowerBound } from './search';
import type { Search, Steps } from './search';
import { createStripPattern } from './stripPattern';
import { sumBy } from './sumBy';

interface ConstructionEffort {
  /** A panel's value is its area to this power, so above 1 the large panels are placed first. */
  valueExponent: number;
  /** The number of patterns tried for each sheet. */
  maxTrialCount: number;
  /** Caps trials times panel types, which gives large jobs fewer trials. */
  workLimit: number;
}

const QUICK_EFFORT: ConstructionEffort = { valueExponent: 1.3, maxTrialCount: 8, workLimit: 1000 };
const FULL_EFFORT: ConstructionEffort = {
  valueExponent: 1.02,
  maxTrialCount: 40,
  workLimit: 10_000,
};

const QUICK_SEED = 1;
const PRIORITY_EXPONENT = 0.05;
/** With fewer, there are too few identical panels to make good strips. */
const MIN_PANELS_PER_TYPE = 1.5;
/** In this range, best fit lays out mixed sizes faster than strips do, on about as many sheets. */
const BEST_FIT_PANEL_COUNT = { min: 20, max: 300 };
const BEST_FIT_OPTIONS: InsertionOptions = {
  getWeight: (panelType) => panelType.area,
  maxUnplacedWeight: 0,
  skipProbability: 0,
  wasteWeights: [2],
};

/** The first solution. It has at most three stages and does not depend on the caller's seed. */
export function constructQuickSolution(problem: Problem): Steps<Solution> {
  const random = createRandom(QUICK_SEED);
  const { min, max } = BEST_FIT_PANEL_COUNT;
  return !hasRepeatedPanels(problem) && problem.panelCount >= min && problem.panelCount <= max
    ? constructByBestFit(problem, random)
    : constructByStrips(problem, QUICK_EFFORT, random);
}

/** Constructs a second solution with more trials for each sheet, and keeps the better one. */
export function* improveConstruction(search: Search): Steps {
  const { problem, random } = search;
  if (hasReachedLowerBound(search) || !hasRepeatedPanels(problem)) return;
  const solution = yield* constructByStrips(problem, FULL_EFFORT, random);
  if (compareSolutions(solution, search.bestSolution) < 0) search.bestSolution = solution;
}

function hasRepeatedPanels({ panelCount, panelTypes }: Problem): boolean {
  return panelCount >= MIN_PANELS_PER_TYPE * panelTypes.length;
}

/** Fewer sheets first, then the solution whose free area is concentrated on fewer sheets. */
function compareSolutions(a: Solution, b: Solution): number {
  const getSquaredArea = (root: CutNode) => root.panelArea ** 2;
  return a.length - b.length || sumBy(b, getSquaredArea) - sumBy(a, getSquaredArea);
}

/** Inserts the panels largest first, and adds a sheet whenever one does not fit. */
function* constructByBestFit(problem: Problem, random: Random): Steps<Solution> {
  const rules = { problem, stageLimit: SIMPLE_CUTS_STAGE_LIMIT, getSheetCost: () => 0 };
  const packing: Packing = {
    rules,
    sheetLimit: problem.panelCount,
    sheets: [],
    unplacedPanels: [],
  };
  for (const panelType of problem.panelTypes) {
    packing.unplacedPanels = panelType.parts.map(() => panelType);
    insertPanels(packing, BEST_FIT_OPTIONS, random);
    yield;
  }
  return listRoots(packing);
}

/** Cuts each sheet to the most valuable of several random patterns. */
function* constructByStrips(
  problem: Problem,
  { valueExponent, maxTrialCount, workLimit }: ConstructionEffort,
  random: Random,
): Steps<Solution> {
  const trialCount = Math.min(maxTrialCount, Math.ceil(workLimit / problem.panelTypes.length));
  let demands = problem.panelTypes.map((type) => createDemand(type, type.area ** valueExponent));
  updatePriorities(demands, PRIORITY_EXPONENT);

  const roots: CutNode[] = [];
  while (demands.length > 0) {
    let bestPattern = createStripPattern(problem, demands, 'y', random);
    let bestValue = getPatternValue(bestPattern);
    yield;
    for (let trial = 1; trial < trialCount; trial++) {
      const pattern = createStripPattern(problem, demands, trial % 2 === 0 ? 'y' : 'x', random);
      const value = getPatternValue(pattern);
      if (value > bestValue) {
        bestPattern = pattern;
        bestValue = value;
      }
      yield;
    }
    roots.push(...takeSheets(bestPattern, Infinity));
    demands = demands.filter((demand) => demand.remainingCount > 0);
  }
  return roots;
}
