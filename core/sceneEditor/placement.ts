import { isShorter } from '../construction';
import { clampNumber, getIntervalSize, type Interval } from '../geometry';
import type { ProjectContent, SceneItem } from '../types';
import { findFreeIntervals, type Surroundings } from './gaps';
import {
  areIntervalsOverlapping,
  containsInterval,
  getItemBox,
  getItemRegion,
  getOtherRegions,
  getRoomRegion,
  translateItem,
} from './itemBox';
import { getOffsetIntoLimits, WALL_ROTATIONS_DEG, WALLS, type Wall } from './room';

export function getSurroundings(
  content: ProjectContent,
  item: SceneItem,
  frameDeg: number,
): Surroundings {
  return {
    regions: getOtherRegions(content, item, frameDeg),
    roomRegion: getRoomRegion(content.settings.room, frameDeg),
  };
}

export function moveIntoLimits(content: ProjectContent, item: SceneItem): SceneItem {
  return translateItem(item, getOffsetIntoLimits(getItemBox(content, item), content.settings.room));
}

/** Slides `item` along its width into the nearest free space; of two, into the right-hand one. */
function slideToFreeSpace(content: ProjectContent, item: SceneItem): SceneItem | null {
  const region = getItemRegion(content, item, item.rotationY);
  const surroundings = getSurroundings(content, item, item.rotationY);
  const { roomRegion } = surroundings;
  if (roomRegion && !containsInterval(roomRegion.z, region.z)) return null;

  const widthMm = getIntervalSize(region.x);
  const offsetsMm = findFreeIntervals(region, surroundings)
    .filter((interval) => !isShorter(getIntervalSize(interval), widthMm))
    .map(({ start, end }) => clampNumber(0, start - region.x.start, end - region.x.end));
  if (offsetsMm.length === 0) return null;
  const x = offsetsMm.reduce((a, b) => (isShorter(Math.abs(a), Math.abs(b)) ? a : b));
  return translateItem(item, { x }, item.rotationY);
}

/** Turns `item` to `frameDeg` and puts its left rear corner at `x` and `z` of that frame. */
function placeInFrame(item: SceneItem, frameDeg: number, x: number, z: number): SceneItem {
  const position = { x: 0, y: item.position.y, z: 0 };
  return translateItem({ ...item, position, rotationY: frameDeg }, { x, z }, frameDeg);
}

/** The first free space along `wall`, counted from the back or the left. Null if there is none. */
export function placeAgainstWall(
  content: ProjectContent,
  item: SceneItem,
  wall: Wall,
): SceneItem | null {
  const frameDeg = WALL_ROTATIONS_DEG[wall];
  const room = getRoomRegion(content.settings.room, frameDeg);
  if (!room) return null;
  const startsAtRight = wall === 'left' || wall === 'front';
  const x = startsAtRight ? room.x.end - getItemBox(content, item).size.x : room.x.start;
  return slideToFreeSpace(content, placeInFrame(item, frameDeg, x, room.z.start));
}

function placeInRun(content: ProjectContent, item: SceneItem, anchor: SceneItem) {
  const { x, y, z } = getItemRegion(content, anchor, anchor.rotationY);
  const { size } = getItemBox(content, item);
  const heights: Interval = { start: item.position.y, end: item.position.y + size.y };
  // Centred on the anchor, the item is equally near to the space on either side of it.
  const centringMm = areIntervalsOverlapping(y, heights) ? (getIntervalSize(x) - size.x) / 2 : 0;
  const placed = placeInFrame(item, anchor.rotationY, x.start + centringMm, z.start);
  return slideToFreeSpace(content, placed);
}

/** Plinths and fillers stand at the front of a run, so their backs do not mark its line. */
function canAnchor({ componentKind }: SceneItem): boolean {
  return componentKind !== 'plinth' && componentKind !== 'filler';
}

/** The selected item, or else the newest, that a new item can line up with. */
export function findAnchor(content: ProjectContent, selectedId: string | null) {
  const candidates = content.items.filter(canAnchor);
  return candidates.find(({ id }) => id === selectedId) ?? candidates.at(-1);
}

/**
 * Puts `item`, at its own height, in free space beside `anchor` with their backs in line. When that
 * run is full it tries each wall. In a full room it overlaps at the origin.
 */
export function placeItem(
  content: ProjectContent,
  item: SceneItem,
  anchor: SceneItem | undefined,
): SceneItem {
  let placed = anchor && placeInRun(content, item, anchor);
  for (const wall of WALLS) placed ??= placeAgainstWall(content, item, wall);
  return moveIntoLimits(content, placed ?? placeInFrame(item, 0, 0, 0));
}
