import { getSizeAlong } from './cutTree';
import type { Problem } from './problem';
import type { Steps } from './search';
import type { SheetAxis } from './types';

/** Caps function pairs times panel types, which gives large jobs fewer functions. */
const WORK_LIMIT = 15_000;
/** Keeps floating-point error in a sum from raising the bound. */
const SUM_TOLERANCE = 1e-9;

/**
 * Maps a size to a share of the sheet's side, such that sizes which fit side by side never total
 * more than 1. The area bound therefore still holds after both axes are mapped.
 */
type DualFeasibleFunction = (size: number) => number;

/** The mapped size of each panel type in its first and last orientation. */
interface MappedSizes {
  first: number[];
  last: number[];
}

/**
 * The best area bound over pairs of dual feasible functions. It holds for any kind of layout.
 * `upperBound`, the sheet count of a known solution, only ends the work early.
 */
export function* computeLowerBound(problem: Problem, upperBound = Infinity): Steps<number> {
  if (problem.panelCount === 0) return 0;
  let lowerBound = Math.max(
    1,
    Math.ceil(problem.meanPanelArea * problem.panelCount - SUM_TOLERANCE),
  );
  if (lowerBound >= upperBound) return lowerBound;

  const counts = problem.panelTypes.map((panelType) => panelType.parts.length);
  const mappingsY = mapSizes(problem, 'y');
  for (const mappingX of mapSizes(problem, 'x')) {
    const weights = mappingX.first.map((size, index) => size * (counts[index] ?? 0));
    for (const mappingY of mappingsY) {
      // A cheaper test first: rotation can only lower the area.
      if (sumProducts(weights, mappingY.first) <= lowerBound) continue;
      const area = sumMappedArea(counts, mappingX, mappingY) - SUM_TOLERANCE;
      if (area > lowerBound) lowerBound = Math.ceil(area);
      if (lowerBound >= upperBound) return lowerBound;
    }
    yield;
  }
  return lowerBound;
}

function sumProducts(a: readonly number[], b: readonly number[]): number {
  let sum = 0;
  for (let index = a.length - 1; index >= 0; index--) {
    const factor = a[index];
    if (factor) sum += factor * (b[index] ?? 0);
  }
  return sum;
}

function sumMappedArea(
  counts: readonly number[],
  { first: firstX, last: lastX }: MappedSizes,
  { first: firstY, last: lastY }: MappedSizes,
): number {
  let area = 0;
  for (let index = counts.length - 1; index >= 0; index--) {
    const firstArea = (firstX[index] ?? 0) * (firstY[index] ?? 0);
    const lastArea = (lastX[index] ?? 0) * (lastY[index] ?? 0);
    area += (counts[index] ?? 0) * (firstArea < lastArea ? firstArea : lastArea);
  }
  return area;
}

/** One entry per function. */
function mapSizes(problem: Problem, axis: SheetAxis): MappedSizes[] {
  const sizesByType = problem.panelTypes.map(({ orientations }) =>
    orientations.map((orientation) => getSizeAlong(orientation, axis)),
  );
  const firstSizes = sizesByType.map((sizes) => sizes[0] ?? 0);
  const lastSizes = sizesByType.map((sizes) => sizes[sizes.length - 1] ?? 0);

  const capacity = getSizeAlong(problem.usableSize, axis);
  const thresholdCount = Math.floor(Math.sqrt(WORK_LIMIT / sizesByType.length) / 2);
  const thresholds = selectThresholds([...firstSizes, ...lastSizes], capacity, thresholdCount);
  const functions: DualFeasibleFunction[] = [
    (size) => size / capacity,
    ...thresholds.map((threshold) => createThresholdFunction(capacity, threshold)),
    ...thresholds.map((threshold) => createStepFunction(capacity, threshold)),
  ];
  const hasRotation = sizesByType.some((sizes) => sizes.length > 1);
  return functions.map((mapSize) => {
    const first = firstSizes.map(mapSize);
    return { first, last: hasRotation ? lastSizes.map(mapSize) : first };
  });
}

/** An even sample of the small sizes, and of the gaps that the large sizes leave. */
function selectThresholds(sizes: number[], capacity: number, maxCount: number): number[] {
  const candidates = sizes.map((size) => Math.min(size, capacity - size + 1));
  const thresholds = [...new Set(candidates)]
    .filter((threshold) => 2 * threshold <= capacity)
    .sort((a, b) => b - a);
  const stride = Math.ceil(thresholds.length / maxCount);
  return thresholds.filter((_, index) => index % stride === 0);
}

/** Drops sizes below the threshold, and gives the full side to sizes that leave less than it. */
function createThresholdFunction(capacity: number, threshold: number): DualFeasibleFunction {
  return (size) => {
    if (size > capacity - threshold) return 1;
    return size < threshold ? 0 : size / capacity;
  };
}

/** Measures sizes in whole multiples of the threshold (Carlier, Clautiaux and Moukrim). */
function createStepFunction(capacity: number, threshold: number): DualFeasibleFunction {
  const stepCount = Math.floor(capacity / threshold);
  return (size) => {
    if (2 * size === capacity) return 0.5;
    return 2 * size > capacity
      ? 1 - Math.floor((capacity - size) / threshold) / stepCount
      : Math.floor(size / threshold) / stepCount;
  };
}
