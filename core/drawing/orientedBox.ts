import { addVectors, convertToRadians, enclosePoints, subtractVectors } from '../geometry';
import type { Axis, Bounds, Vec3 } from '../types';

/** A box turned about the vertical through its centre. */
export interface OrientedBox {
  center: Vec3;
  size: Vec3;
  rotationY: number;
}

/** The minimum and maximum of an unturned box along `axis`. */
export function getBoxRange({ center, size }: OrientedBox, axis: Axis): [min: number, max: number] {
  return [center[axis] - size[axis] / 2, center[axis] + size[axis] / 2];
}

/** The part of an unturned box that lies from `minMm` to `maxMm` along `axis`. */
export function clipBox(box: OrientedBox, axis: Axis, minMm: number, maxMm: number): OrientedBox {
  const [boxMinMm, boxMaxMm] = getBoxRange(box, axis);
  const startMm = Math.max(boxMinMm, minMm);
  const endMm = Math.min(boxMaxMm, maxMm);
  return {
    ...box,
    center: { ...box.center, [axis]: (startMm + endMm) / 2 },
    size: { ...box.size, [axis]: endMm - startMm },
  };
}

/** Whether two unturned boxes overlap along `axis`. */
export function areBoxesOverlapping(a: OrientedBox, b: OrientedBox, axis: Axis): boolean {
  return Math.abs(a.center[axis] - b.center[axis]) < (a.size[axis] + b.size[axis]) / 2;
}

/** The axis-aligned bounds of `boxes`. */
export function encloseBoxes(boxes: readonly OrientedBox[]): Bounds {
  const extremes: Vec3[] = [];
  for (const { center, size, rotationY } of boxes) {
    const sine = Math.abs(Math.sin(convertToRadians(rotationY)));
    const cosine = Math.abs(Math.cos(convertToRadians(rotationY)));
    const halfSize = {
      x: (size.x * cosine + size.z * sine) / 2,
      y: size.y / 2,
      z: (size.x * sine + size.z * cosine) / 2,
    };
    extremes.push(subtractVectors(center, halfSize), addVectors(center, halfSize));
  }
  return enclosePoints(extremes);
}
