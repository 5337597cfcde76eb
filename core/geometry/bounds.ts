import type { Axis, Bounds, Vec3 } from '../types';
import { addVectors, scaleVector, subtractVectors } from './vectors';

export const AXES: readonly Axis[] = ['x', 'y', 'z'];
export const ORIGIN: Vec3 = { x: 0, y: 0, z: 0 };

export function getMaxCorner({ position, size }: Bounds): Vec3 {
  return addVectors(position, size);
}

export function getCenter({ position, size }: Bounds): Vec3 {
  return addVectors(position, scaleVector(size, 0.5));
}

export function getCorners(bounds: Bounds): Vec3[] {
  const min = bounds.position;
  const max = getMaxCorner(bounds);
  const corners: Vec3[] = [];
  for (const x of [min.x, max.x]) {
    for (const y of [min.y, max.y]) {
      corners.push({ x, y, z: min.z }, { x, y, z: max.z });
    }
  }
  return corners;
}

/** The smallest box that contains `points`; a zero-size box at the origin when there are none. */
export function enclosePoints(points: readonly Vec3[]): Bounds {
  const min = { ...(points[0] ?? ORIGIN) };
  const max = { ...min };
  for (const { x, y, z } of points) {
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    min.z = Math.min(min.z, z);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
    max.z = Math.max(max.z, z);
  }
  return { position: min, size: subtractVectors(max, min) };
}

export function encloseBounds(boxes: readonly Bounds[]): Bounds {
  return enclosePoints(boxes.flatMap((box) => [box.position, getMaxCorner(box)]));
}
