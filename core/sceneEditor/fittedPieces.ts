import { getIntervalSize, ORIGIN, type Region } from '../geometry';
import type { ProjectContent, SceneItem } from '../types';
import { normalizeMm } from '../units';
import { containsInterval, getItemRegion, mapAxes, translateItem } from './itemBox';
import { appendItems, replaceItems } from './itemEdits';
import { spansRun } from './runs';

/** The furthest that the end of a worktop or a plinth moves to meet another in a corner. */
const MAX_CORNER_OFFSET_MM = 100;

/** Moves the left and right ends of a custom box along its width. */
export function moveBoxEnds(item: SceneItem, leftOffsetMm: number, rightOffsetMm: number) {
  if (!item.customBox) return item;
  const w = normalizeMm(item.customBox.w + rightOffsetMm - leftOffsetMm);
  if (w <= 0) return item;
  const resized = { ...item, customBox: { ...item.customBox, w } };
  return translateItem(resized, { x: leftOffsetMm }, item.rotationY);
}

/** An unused id for one more piece of the same kind as `piece`. */
export function createPieceId(items: readonly SceneItem[], piece: SceneItem): string {
  const ids = new Set(items.map(({ id }) => id));
  let number = 1;
  while (ids.has(`${piece.componentKind}-${number}`)) number++;
  return `${piece.componentKind}-${number}`;
}

/** Gives a custom box the size and position of `region`, which is measured in the frame. */
export function setBoxRegion(item: SceneItem, region: Region, frameDeg: number): SceneItem {
  const { x, y, z } = mapAxes((axis) => normalizeMm(getIntervalSize(region[axis])));
  return translateItem(
    { ...item, customBox: { w: x, h: y, d: z }, position: ORIGIN, rotationY: frameDeg },
    mapAxes((axis) => region[axis].start),
    frameDeg,
  );
}

/** Moves an end of `item` onto the face of a piece that passes it at a right angle. */
function joinCorner(content: ProjectContent, item: SceneItem, other: SceneItem): SceneItem {
  if (Math.abs(item.rotationY - other.rotationY) % 180 !== 90) return item;
  const { x, y, z } = getItemRegion(content, item, item.rotationY);
  const crossing = getItemRegion(content, other, item.rotationY);
  if (!containsInterval(crossing.z, z) || crossing.y.start !== y.start) return item;
  const limitOffset = (offsetMm: number) =>
    Math.abs(offsetMm) <= MAX_CORNER_OFFSET_MM ? offsetMm : 0;
  return moveBoxEnds(
    item,
    limitOffset(crossing.x.end - x.start),
    limitOffset(crossing.x.start - x.end),
  );
}

/** Appends `pieces`, all of one kind. Worktops and plinths are butted together in each corner. */
export function appendJoinedPieces(content: ProjectContent, pieces: SceneItem[]): ProjectContent {
  const existingPieces = content.items.filter(
    (item) => spansRun(item) && item.componentKind === pieces[0]?.componentKind,
  );
  const joinPieces = (items: SceneItem[], others: SceneItem[]) =>
    items.map((item) => others.reduce((joined, other) => joinCorner(content, joined, other), item));
  const joinedContent = replaceItems(content, joinPieces(existingPieces, pieces));
  return appendItems(joinedContent, joinPieces(pieces, existingPieces));
}
