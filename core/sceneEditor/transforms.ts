import { getIntervalSize, getMidpoint, type Interval } from '../geometry';
import type { Axis, ProjectContent, SceneItem } from '../types';
import { measureGaps } from './gaps';
import { areLengthsEqual, getItemRegion, translateItem } from './itemBox';
import { getSurroundings, moveIntoLimits } from './placement';
import { getSceneLimits } from './room';

export const ALIGNMENTS = ['left', 'center', 'right', 'front', 'back', 'top'] as const;
export type Alignment = (typeof ALIGNMENTS)[number];

const getStart = ({ start }: Interval) => start;
const getEnd = ({ end }: Interval) => end;

const ALIGNED_COORDINATES: Record<Alignment, [Axis, (interval: Interval) => number]> = {
  left: ['x', getStart],
  center: ['x', getMidpoint],
  right: ['x', getEnd],
  front: ['z', getEnd],
  back: ['z', getStart],
  top: ['y', getEnd],
};

/** Degrees as typed, with a decimal point or comma. Null if `text` is not from -360 to 360. */
export function parseAngle(text: string): number | null {
  const digits = text.replace('°', '').replace(',', '.').replace('−', '-').trim();
  const isValid = /^[+-]?(\d+\.?\d*|\.\d+)$/.test(digits) && Math.abs(Number(digits)) <= 360;
  return isValid ? Number(digits) : null;
}

/** Turns `item` about its centre. A side that touched a wall or a neighbour still touches it. */
export function rotateItem(content: ProjectContent, item: SceneItem, angleDeg: number): SceneItem {
  const rotationY = Number((((angleDeg % 360) + 360) % 360).toFixed(2)) % 360;
  const rotated = { ...item, rotationY };
  const before = getItemRegion(content, item);
  const after = getItemRegion(content, rotated);
  const surroundings = getSurroundings(content, item, 0);

  function getOffsetMm(axis: Axis): number {
    const { beforeMm, afterMm } = measureGaps(before, axis, surroundings);
    if (areLengthsEqual(beforeMm, 0)) return before[axis].start - after[axis].start;
    if (areLengthsEqual(afterMm, 0)) return before[axis].end - after[axis].end;
    return getMidpoint(before[axis]) - getMidpoint(after[axis]);
  }
  const offset = { x: getOffsetMm('x'), z: getOffsetMm('z') };
  return moveIntoLimits(content, translateItem(rotated, offset));
}

/** Left, right, front and back are those of `target`, as seen from its front. */
export function alignItem(
  content: ProjectContent,
  item: SceneItem,
  target: SceneItem,
  alignment: Alignment,
): SceneItem {
  const [axis, getCoordinate] = ALIGNED_COORDINATES[alignment];
  const measureItem = (subject: SceneItem) =>
    getCoordinate(getItemRegion(content, subject, target.rotationY)[axis]);
  const offset = { [axis]: measureItem(target) - measureItem(item) };
  return moveIntoLimits(content, translateItem(item, offset, target.rotationY));
}

/** The item's distance from the left wall, the floor or the back wall, and the range it may have. */
export function getItemDistance(content: ProjectContent, item: SceneItem, axis: Axis) {
  const interval = getItemRegion(content, item)[axis];
  const { start, end } = getSceneLimits(content.settings.room)[axis];
  const maxMm = Math.max(start, end - getIntervalSize(interval));
  return { distanceMm: interval.start, minMm: start, maxMm };
}

export function setItemDistance(
  content: ProjectContent,
  item: SceneItem,
  axis: Axis,
  distanceMm: number,
): SceneItem {
  return translateItem(item, { [axis]: distanceMm - getItemRegion(content, item)[axis].start });
}
