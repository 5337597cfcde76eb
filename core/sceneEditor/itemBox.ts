import {
  addVectors,
  AXES,
  createIntervalFrom,
  ORIGIN,
  rotateAboutY,
  type Interval,
  type ItemTransform,
  type Region,
} from '../geometry';
import { generateItemModel } from '../project';
import type { Axis, ProjectContent, Room, SceneItem, Vec3 } from '../types';
import { LENGTH_TOLERANCE_MM, normalizeMm } from '../units';

/** The space that an item takes, with its fronts and legs. */
export interface ItemBox extends ItemTransform {
  id: string;
  size: Vec3;
  legHeightMm: number;
}

export function getItemBox(content: ProjectContent, item: SceneItem): ItemBox {
  const { id, position, rotationY } = item;
  const { overallBounds, carcassBounds } = generateItemModel(item, content.settings.construction);
  const legHeightMm = carcassBounds.position.y;
  return { id, position, rotationY, size: overallBounds.size, legHeightMm };
}

/**
 * The axis-aligned region around `box` in a frame: the scene's axes turned by `frameDeg`. In an
 * item's own frame, x runs along its width and z from its back to its front.
 */
export function getBoxRegion(box: ItemTransform & { size: Vec3 }, frameDeg: number): Region {
  const origin = rotateAboutY(box.position, -frameDeg);
  const width = rotateAboutY({ x: box.size.x, y: 0, z: 0 }, box.rotationY - frameDeg);
  const depth = rotateAboutY({ x: 0, y: 0, z: box.size.z }, box.rotationY - frameDeg);
  const getInterval = (axis: Axis) => ({
    start: origin[axis] + Math.min(width[axis], 0) + Math.min(depth[axis], 0),
    end: origin[axis] + Math.max(width[axis], 0) + Math.max(depth[axis], 0),
  });
  return { x: getInterval('x'), y: createIntervalFrom(origin.y, box.size.y), z: getInterval('z') };
}

export function getItemRegion(content: ProjectContent, item: SceneItem, frameDeg = 0): Region {
  return getBoxRegion(getItemBox(content, item), frameDeg);
}

/** The regions of every item but `item`. */
export function getOtherRegions(content: ProjectContent, item: SceneItem, frameDeg: number) {
  return content.items
    .filter(({ id }) => id !== item.id)
    .map((other) => getItemRegion(content, other, frameDeg));
}

/** Null without a room, and in a frame whose axes are not parallel to the walls. */
export function getRoomRegion(room: Room | null, frameDeg: number): Region | null {
  if (!room || frameDeg % 90 !== 0) return null;
  const size = { x: room.widthMm, y: room.heightMm, z: room.depthMm };
  return getBoxRegion({ position: ORIGIN, rotationY: 0, size }, frameDeg);
}

export function mapAxes<Value>(getValue: (axis: Axis) => Value): Record<Axis, Value> {
  return { x: getValue('x'), y: getValue('y'), z: getValue('z') };
}

/** Moves an item or its box by `offset`, which is measured in the frame. */
export function translateItem<Item extends ItemTransform>(
  item: Item,
  offset: Partial<Vec3>,
  frameDeg = 0,
): Item {
  const position = addVectors(item.position, rotateAboutY({ ...ORIGIN, ...offset }, frameDeg));
  return { ...item, position: mapAxes((axis) => normalizeMm(position[axis])) };
}

export function areLengthsEqual(firstMm: number, secondMm: number): boolean {
  return Math.abs(firstMm - secondMm) < LENGTH_TOLERANCE_MM;
}

/** Intervals that only touch do not overlap, unless `marginMm` widens them. */
export function areIntervalsOverlapping(a: Interval, b: Interval, marginMm = 0): boolean {
  const reachMm = marginMm - LENGTH_TOLERANCE_MM;
  return a.start < b.end + reachMm && b.start < a.end + reachMm;
}

export function containsInterval(outer: Interval, inner: Interval): boolean {
  return (
    inner.start > outer.start - LENGTH_TOLERANCE_MM && inner.end < outer.end + LENGTH_TOLERANCE_MM
  );
}

export function containsRegion(outer: Region, inner: Region): boolean {
  return AXES.every((axis) => containsInterval(outer[axis], inner[axis]));
}

/** Whether the regions would meet if one of them moved along `axis`. */
export function areRegionsFacing(a: Region, b: Region, axis: Axis, marginMm = 0): boolean {
  return (
    (axis === 'x' || areIntervalsOverlapping(a.x, b.x, marginMm)) &&
    (axis === 'z' || areIntervalsOverlapping(a.z, b.z, marginMm)) &&
    (axis === 'y' || areIntervalsOverlapping(a.y, b.y, marginMm))
  );
}
