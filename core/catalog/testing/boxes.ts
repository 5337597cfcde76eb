import type { Axis, Bounds, BoxFace, EdgeKey, ItemModel, Part } from '../../types';

export const TOLERANCE_MM = 1e-3;
export const AXES: Axis[] = ['x', 'y', 'z'];

export interface Box {
  min: Record<Axis, number>;
  max: Record<Axis, number>;
}

export interface PanelBox extends Box {
  part: Part;
  motionId?: string;
}

export function isClose(a: number, b: number) {
  return Math.abs(a - b) < TOLERANCE_MM;
}

export function createBox({ position, size }: Bounds): Box {
  const max = { x: position.x + size.x, y: position.y + size.y, z: position.z + size.z };
  return { min: { ...position }, max };
}

export function listPanels(model: ItemModel): PanelBox[] {
  return model.parts.flatMap((part) =>
    part.panelBounds.map((bounds) => ({ ...createBox(bounds), part, motionId: bounds.motionId })),
  );
}

export function encloseBoxes(boxes: Box[]): Box {
  const box = { min: { x: 0, y: 0, z: 0 }, max: { x: 0, y: 0, z: 0 } };
  for (const axis of AXES) {
    box.min[axis] = Math.min(...boxes.map(({ min }) => min[axis]));
    box.max[axis] = Math.max(...boxes.map(({ max }) => max[axis]));
  }
  return box;
}

export function getSize(box: Box, axis: Axis) {
  return box.max[axis] - box.min[axis];
}

function overlapsOn(a: Box, b: Box, axis: Axis) {
  return a.max[axis] - b.min[axis] > TOLERANCE_MM && b.max[axis] - a.min[axis] > TOLERANCE_MM;
}

export function intersects(a: Box, b: Box) {
  return overlapsOn(a, b, 'y') && overlapsOn(a, b, 'x') && overlapsOn(a, b, 'z');
}

export function replaceExtent(box: Box, axis: Axis, a: number, b: number): Box {
  return {
    min: { ...box.min, [axis]: Math.min(a, b) },
    max: { ...box.max, [axis]: Math.max(a, b) },
  };
}

/** The slab between two distances from `face`, outside the box when they are positive. */
export function getSlab(box: Box, { axis, side }: BoxFace, fromMm: number, toMm: number): Box {
  const sign = side === 'max' ? 1 : -1;
  return replaceExtent(box, axis, box[side][axis] + sign * fromMm, box[side][axis] + sign * toMm);
}

/** The distance from `face` to the nearest of `others` in front of it; Infinity without one. */
export function measureGap(box: Box, face: BoxFace, others: Box[]) {
  const { axis, side } = face;
  const column = getSlab(box, face, 0, 10_000);
  let gapMm = Infinity;
  for (const other of others) {
    if (!intersects(other, column)) continue;
    const distanceMm =
      side === 'max' ? other.min[axis] - box.max[axis] : box.min[axis] - other.max[axis];
    gapMm = Math.min(gapMm, Math.max(0, distanceMm));
  }
  return gapMm;
}

export function getEdgeFace({ edgeFaces }: Part, edge: EdgeKey): BoxFace {
  const { axis, side } = edge.startsWith('l') ? edgeFaces.l1 : edgeFaces.w1;
  return edge.endsWith('1') ? { axis, side } : { axis, side: side === 'min' ? 'max' : 'min' };
}

export function getThicknessAxis({ edgeFaces }: Part) {
  return AXES.find((axis) => axis !== edgeFaces.l1.axis && axis !== edgeFaces.w1.axis) as Axis;
}

export const LEFT: BoxFace = { axis: 'x', side: 'min' };
export const RIGHT: BoxFace = { axis: 'x', side: 'max' };
export const DOWN: BoxFace = { axis: 'y', side: 'min' };
export const UP: BoxFace = { axis: 'y', side: 'max' };
export const REAR: BoxFace = { axis: 'z', side: 'min' };
export const FRONT: BoxFace = { axis: 'z', side: 'max' };
