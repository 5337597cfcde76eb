import { ceilToStep, floorToStep } from '../../construction';
import { normalizeMm } from '../../units';

/**
 * The multiple of `step` between `from` and `to`, nearest to `from`, that satisfies `predicate`;
 * null when the search finds none. Exponential search: a result always satisfies `predicate`, and
 * is the nearest one when `predicate` is monotonic.
 */
export function findNearestValue(
  { from, to, step }: { from: number; to: number; step: number },
  predicate: (value: number) => boolean,
): number | null {
  const lowest = ceilToStep(Math.min(from, to), step);
  const highest = floorToStep(Math.max(from, to), step);
  const lastIndex = Math.round((highest - lowest) / step);
  if (lastIndex < 0) return null;
  const getValue = (index: number) =>
    normalizeMm(from <= to ? lowest + index * step : highest - index * step);

  let failingIndex = -1;
  let passingIndex = 0;
  while (!predicate(getValue(passingIndex))) {
    if (passingIndex === lastIndex) return null;
    failingIndex = passingIndex;
    passingIndex = Math.min(lastIndex, 4 * passingIndex + 1);
  }
  while (passingIndex - failingIndex > 1) {
    const middleIndex = Math.floor((failingIndex + passingIndex) / 2);
    if (predicate(getValue(middleIndex))) passingIndex = middleIndex;
    else failingIndex = middleIndex;
  }
  return getValue(passingIndex);
}
