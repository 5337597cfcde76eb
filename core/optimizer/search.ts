import type { Solution } from './cutTree';
import type { Problem } from './problem';
import type { Random } from './random';

/** Work that yields after every iteration, so that its caller can pause or stop it. */
export type Steps<Result = void> = Generator<void, Result, void>;

/** The state that the search phases share. */
export interface Search {
  readonly problem: Problem;
  readonly random: Random;
  readonly lowerBound: number;
  readonly stageLimit: number;
  /** The used share of the iteration limit, or of the timeout when there is no such limit. */
  budgetFraction: number;
  bestSolution: Solution;
}

export function hasReachedLowerBound(search: Search): boolean {
  return search.bestSolution.length <= search.lowerBound;
}
