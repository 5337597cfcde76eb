import { getPatternValue } from './pattern';
import type { Demand, Pattern } from './pattern';

/** A smaller coefficient is floating-point error. */
const PIVOT_TOLERANCE = 1e-7;

export interface BasisRow {
  /** Null in the initial basis, where each sheet holds a single panel. */
  pattern: Pattern | null;
  /** Fractional. */
  sheetCount: number;
  /** A row of the inverse basis matrix, with one entry per demand. */
  inverse: number[];
}

/**
 * A solution of the linear program "meet the demands with the fewest sheets", in which a pattern
 * may be cut a fractional number of times. Each demand's `value` holds its dual value, so a
 * pattern improves the solution when its value is above 1.
 */
export interface SimplexBasis {
  demands: readonly Demand[];
  rows: BasisRow[];
}

export function createBasis(demands: readonly Demand[]): SimplexBasis {
  for (const demand of demands) demand.value = 1;
  const rows = demands.map((demand) => ({
    pattern: null,
    sheetCount: demand.remainingCount,
    inverse: demands.map((other) => (other === demand ? 1 : 0)),
  }));
  return { demands, rows };
}

/** One pivot of the revised simplex method: the pattern replaces the first row that it uses up. */
export function enterBasis({ demands, rows }: SimplexBasis, pattern: Pattern): void {
  const indexes = pattern.demands.map((demand) => demands.indexOf(demand));
  const column = rows.map((row) => ({ row, coefficient: sumEntries(row.inverse, indexes) }));

  let pivot = null;
  let sheetCount = Infinity;
  for (const entry of column) {
    const { row, coefficient } = entry;
    if (coefficient > PIVOT_TOLERANCE && row.sheetCount / coefficient < sheetCount) {
      sheetCount = row.sheetCount / coefficient;
      pivot = entry;
    }
  }
  if (!pivot) return;

  const { coefficient: pivotCoefficient, row: pivotRow } = pivot;
  const inverse = pivotRow.inverse.map((entry) => entry / pivotCoefficient);
  for (const { row, coefficient } of column) {
    if (Math.abs(coefficient) < PIVOT_TOLERANCE) continue;
    row.sheetCount -= coefficient * sheetCount;
    subtractMultiple(row.inverse, inverse, coefficient);
  }
  rows[rows.indexOf(pivotRow)] = { pattern, sheetCount, inverse };

  const gain = getPatternValue(pattern) - 1;
  demands.forEach((demand, index) => {
    demand.value -= gain * (inverse[index] ?? 0);
  });
}

function sumEntries(vector: readonly number[], indexes: readonly number[]): number {
  let sum = 0;
  for (let index = indexes.length - 1; index >= 0; index--) sum += vector[indexes[index] ?? 0] ?? 0;
  return sum;
}

function subtractMultiple(target: number[], vector: readonly number[], factor: number): void {
  for (let index = target.length - 1; index >= 0; index--) {
    target[index] = (target[index] ?? 0) - factor * (vector[index] ?? 0);
  }
}
