import type { Interval, Region } from '../geometry';
import type { Axis } from '../types';
import { LENGTH_TOLERANCE_MM } from '../units';
import { areRegionsFacing } from './itemBox';

const UNBOUNDED: Interval = { start: -Infinity, end: Infinity };

/** What surrounds an item, in one frame. */
export interface Surroundings {
  regions: readonly Region[];
  roomRegion: Region | null;
}

/** The distance from each end of `region` to the next item or wall; Infinity if there is none. */
export function measureGaps(region: Region, axis: Axis, { regions, roomRegion }: Surroundings) {
  const { start, end } = region[axis];
  const limits = roomRegion?.[axis] ?? UNBOUNDED;
  let beforeMm = start - limits.start;
  let afterMm = limits.end - end;
  for (const other of regions) {
    if (!areRegionsFacing(region, other, axis)) continue;
    const fromEndMm = start - other[axis].end;
    const toStartMm = other[axis].start - end;
    if (fromEndMm > -LENGTH_TOLERANCE_MM) beforeMm = Math.min(beforeMm, fromEndMm);
    if (toStartMm > -LENGTH_TOLERANCE_MM) afterMm = Math.min(afterMm, toStartMm);
  }
  return { beforeMm, afterMm };
}

/** The intervals along x, from left to right, where `region` would overlap nothing. */
export function findFreeIntervals(region: Region, { regions, roomRegion }: Surroundings) {
  const limits = roomRegion?.x ?? UNBOUNDED;
  const obstacles = regions
    .filter((other) => areRegionsFacing(region, other, 'x'))
    .sort((a, b) => a.x.start - b.x.start);
  const intervals: Interval[] = [];
  let { start } = limits;
  for (const { x } of obstacles) {
    intervals.push({ start, end: Math.min(x.start, limits.end) });
    start = Math.max(start, x.end);
  }
  intervals.push({ start, end: limits.end });
  return intervals.filter((interval) => interval.end - interval.start > LENGTH_TOLERANCE_MM);
}
