import type { Axis } from '../types';

/** A range along one axis, in millimetres. */
export interface Interval {
  start: number;
  end: number;
}

/** An axis-aligned box as one interval per axis. */
export type Region = Record<Axis, Interval>;

export function createIntervalFrom(start: number, size: number): Interval {
  return { start, end: start + size };
}

export function createIntervalTo(end: number, size: number): Interval {
  return { start: end - size, end };
}

export function createIntervalAround(midpoint: number, size: number): Interval {
  return createIntervalFrom(midpoint - size / 2, size);
}

export function getIntervalSize({ start, end }: Interval): number {
  return end - start;
}

export function getMidpoint({ start, end }: Interval): number {
  return (start + end) / 2;
}

/** Moves both ends outward by `margin`, or inward when it is negative. */
export function expandInterval({ start, end }: Interval, margin: number): Interval {
  return { start: start - margin, end: end + margin };
}

/** `count` consecutive intervals of equal size. */
export function divideInterval(interval: Interval, count: number): Interval[] {
  const size = getIntervalSize(interval) / count;
  const intervals: Interval[] = [];
  for (let index = 0; index < count; index++) {
    intervals.push(createIntervalFrom(interval.start + index * size, size));
  }
  return intervals;
}

/** The first and the last `size` of `interval`. */
export function getEndIntervals({ start, end }: Interval, size: number): [Interval, Interval] {
  return [createIntervalFrom(start, size), createIntervalTo(end, size)];
}
