import type { CutNode, Solution } from './cutTree';
import { listPanels } from './cutTree';
import type { PanelType, Problem } from './problem';
import { createRandom } from './random';
import type { Random } from './random';
import { hasReachedLowerBound } from './search';
import type { Search, Steps } from './search';
import { createStripPattern } from './stripPattern';
import type { Demand, StripPattern } from './stripPattern';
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
/** Small jobs get few rounds: ruin and recreate serves them better. */
const PANELS_PER_ROUND = 40;
/** No round starts after this share of the budget. */
const BUDGET_FRACTION = 0.3;
const CORRECTION_RATE = 0.3;
/** A nearly empty last sheet says little about how hard its panels are to place. */
const MIN_CORRECTION_YIELD = 0.7;

/** The first solution. It has at most three stages and does not depend on the caller's seed. */
export function constructQuickSolution(problem: Problem): Steps<Solution> {
  const values = createValues(problem, QUICK_EFFORT);
  return constructSolution(problem, values, QUICK_EFFORT, createRandom(QUICK_SEED));
}

/**
 * Sequential value correction: constructs whole solutions repeatedly, and after each one raises
 * the value of the panels on wasteful sheets, so that the next round places them earlier.
 */
export function* improveConstruction(search: Search): Steps {
  const values = createValues(search.problem, FULL_EFFORT);
  const roundCount = Math.max(1, Math.floor(search.problem.panelCount / PANELS_PER_ROUND));
  for (let round = 0; round < roundCount; round++) {
    if (hasReachedLowerBound(search) || search.budgetFraction > BUDGET_FRACTION) return;
    const solution = yield* constructSolution(search.problem, values, FULL_EFFORT, search.random);
    if (compareSolutions(solution, search.bestSolution) < 0) search.bestSolution = solution;
    correctValues(values, solution);
  }
}

function createValues(problem: Problem, effort: ConstructionEffort): Map<PanelType, number> {
  return new Map(problem.panelTypes.map((type) => [type, type.area ** effort.valueExponent]));
}

function correctValues(values: Map<PanelType, number>, solution: Solution): void {
  for (const [panelType, value] of values) values.set(panelType, value * (1 - CORRECTION_RATE));
  for (const root of solution) {
    const sheetYield = Math.max(root.panelArea, MIN_CORRECTION_YIELD);
    for (const panelType of listPanels(root)) {
      const targetValue = panelType.area ** FULL_EFFORT.valueExponent / sheetYield;
      const increment = (CORRECTION_RATE * targetValue) / panelType.parts.length;
      values.set(panelType, (values.get(panelType) ?? 0) + increment);
    }
  }
}

/** Fewer sheets first, then the solution whose free area is concentrated on fewer sheets. */
function compareSolutions(a: Solution, b: Solution): number {
  const getSquaredArea = (root: CutNode) => root.panelArea ** 2;
  return a.length - b.length || sumBy(b, getSquaredArea) - sumBy(a, getSquaredArea);
}

/** Cuts each sheet to the most valuable of several random patterns. */
function* constructSolution(
  problem: Problem,
  values: ReadonlyMap<PanelType, number>,
  { maxTrialCount, workLimit }: ConstructionEffort,
  random: Random,
): Steps<Solution> {
  const trialCount = Math.min(maxTrialCount, Math.ceil(workLimit / values.size));
  let demands: Demand[] = [...values].map(([panelType, value]) => ({
    panelType,
    remainingCount: panelType.parts.length,
    value,
    priority: (value / panelType.area) * panelType.area ** PRIORITY_EXPONENT,
  }));

  const roots: CutNode[] = [];
  while (demands.length > 0) {
    let bestPattern = createStripPattern(problem, demands, 'y', random);
    yield;
    for (let trial = 1; trial < trialCount; trial++) {
      const pattern = createStripPattern(problem, demands, trial % 2 === 0 ? 'y' : 'x', random);
      if (pattern.value > bestPattern.value) bestPattern = pattern;
      yield;
    }
    while (consumeDemands(bestPattern)) roots.push(bestPattern.root);
    demands = demands.filter((demand) => demand.remainingCount > 0);
  }
  return roots;
}

/** Subtracts one sheet of the pattern. Returns false, and changes nothing, if too few remain. */
function consumeDemands({ demands }: StripPattern): boolean {
  for (const demand of demands) demand.remainingCount--;
  if (demands.every((demand) => demand.remainingCount >= 0)) return true;
  for (const demand of demands) demand.remainingCount++;
  return false;
}
