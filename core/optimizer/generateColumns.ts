import type { CutNode, Solution } from './cutTree';
import { mutatePattern } from './mutatePattern';
import {
  createDemand,
  getPatternValue,
  isWithinDemand,
  listDemands,
  takeSheets,
  updatePriorities,
} from './pattern';
import type { Pattern } from './pattern';
import type { Problem } from './problem';
import { pickRandomItem } from './random';
import type { Search, Steps } from './search';
import { createBasis, enterBasis } from './simplexBasis';
import type { SimplexBasis } from './simplexBasis';
import { createStripPattern } from './stripPattern';

/** With more panel types, the linear program does not converge within a few seconds. */
const MAX_TYPE_COUNT = 40;
const MIN_PANELS_PER_TYPE = 5;

const FIRST_TRIALS_PER_TYPE = 80;
/** For the panels that remain after each rounding. */
const LATER_TRIALS_PER_TYPE = 12;
const TRIALS_PER_BATCH = 8;
const BATCHES_PER_POOL_SCAN = 12;
const MUTATION_PROBABILITY = 0.8;
/** A pattern enters the basis when its value is above this. */
const MIN_ENTERING_VALUE = 1.0005;
/** A sheet count that is this close to the next integer is rounded up. */
const ROUNDING_MARGIN = 0.1;
/** No new patterns are tried after this share of the budget. */
const BUDGET_FRACTION = 0.6;

/** True for jobs with many panels of few types, whose best layouts repeat a few dense patterns. */
export function suitsColumnGeneration({ panelTypes, panelCount }: Problem): boolean {
  const typeCount = panelTypes.length;
  return typeCount <= MAX_TYPE_COUNT && panelCount >= MIN_PANELS_PER_TYPE * typeCount;
}

/**
 * Column generation (Gilmore and Gomory), starting from the best solution's patterns: solves for
 * fractional sheet counts, cuts the whole sheets among them, and repeats with the other panels.
 */
export function* generateColumns(search: Search): Steps<Solution> {
  const { problem, random } = search;
  let demands = problem.panelTypes.map((panelType) => createDemand(panelType, 1));
  let pool: Pattern[] = [...new Set(search.bestSolution)].map((root) => ({
    root,
    demands: listDemands(root, demands),
  }));

  const roots: CutNode[] = [];
  while (demands.length > 0) {
    const basis = createBasis(demands);
    const trialsPerType = roots.length === 0 ? FIRST_TRIALS_PER_TYPE : LATER_TRIALS_PER_TYPE;
    yield* improveBasis(search, basis, pool, trialsPerType * demands.length);

    const wholeSheets = takeWholeSheets(basis);
    roots.push(...wholeSheets);
    if (wholeSheets.length === 0) {
      roots.push(...takeSheets(createStripPattern(problem, demands, 'y', random), Infinity));
    }
    demands = demands.filter((demand) => demand.remainingCount > 0);
    pool = pool.filter(isWithinDemand);
    yield;
  }
  return roots;
}

/** Tries new patterns in batches, and adds those that improve the basis to `pool`. */
function* improveBasis(
  search: Search,
  basis: SimplexBasis,
  pool: Pattern[],
  trialCount: number,
): Steps {
  const { problem, stageLimit, random } = search;
  const rules = { problem, stageLimit, getSheetCost: () => 0 };
  for (let batchIndex = 0; batchIndex * TRIALS_PER_BATCH < trialCount; batchIndex++) {
    if (batchIndex % BATCHES_PER_POOL_SCAN === 0) yield* enterPatterns(basis, pool);
    if (search.budgetFraction > BUDGET_FRACTION) return;

    const demands = basis.demands.filter((demand) => demand.value > 0);
    updatePriorities(demands, 0);
    const batch: Pattern[] = [];
    for (let trial = 0; trial < TRIALS_PER_BATCH; trial++) {
      // A pattern of the basis has the value 1, so any improvement on it may enter.
      const { pattern } = pickRandomItem(basis.rows, random);
      const candidate =
        pattern && random() < MUTATION_PROBABILITY
          ? mutatePattern(pattern, demands, rules, random)
          : createStripPattern(problem, demands, trial % 2 === 0 ? 'y' : 'x', random);
      if (improvesBasis(candidate)) batch.push(candidate);
      yield;
    }
    pool.push(...batch);
    yield* enterPatterns(basis, batch);
  }
}

/** Pivots until none of the patterns improves the basis. */
function* enterPatterns(basis: SimplexBasis, patterns: readonly Pattern[]): Steps {
  let candidates = patterns.filter(improvesBasis);
  while (candidates.length > 0) {
    const values = candidates.map(getPatternValue);
    const bestPattern = candidates[values.indexOf(Math.max(...values))];
    if (bestPattern && improvesBasis(bestPattern)) enterBasis(basis, bestPattern);
    yield;
    candidates = candidates.filter((_, index) => (values[index] ?? 0) > MIN_ENTERING_VALUE);
    if (candidates.length === 0) candidates = patterns.filter(improvesBasis);
  }
}

function improvesBasis(pattern: Pattern): boolean {
  return getPatternValue(pattern) > MIN_ENTERING_VALUE;
}

/** Rounds the sheet counts down, except that the most used pattern is cut at least once. */
function takeWholeSheets({ rows }: SimplexBasis): CutNode[] {
  const roots: CutNode[] = [];
  for (const { pattern, sheetCount } of [...rows].sort((a, b) => b.sheetCount - a.sheetCount)) {
    const count = Math.max(Math.floor(sheetCount + ROUNDING_MARGIN), roots.length === 0 ? 1 : 0);
    if (pattern) roots.push(...takeSheets(pattern, count));
  }
  return roots;
}
