import type { Bounds, Vec3 } from '../types';
import { enclosePoints, getCorners } from './bounds';
import { addVectors, subtractVectors } from './vectors';

/** An item's placement: a rotation about its origin, then a translation. */
export interface ItemTransform {
  position: Vec3;
  rotationY: number;
}

export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

/** Rotates counter-clockwise seen from above. Multiples of 90 degrees are exact. */
export function rotateAboutY({ x, y, z }: Vec3, angleDeg: number): Vec3 {
  let sine = Math.sin(convertToRadians(angleDeg));
  let cosine = Math.cos(convertToRadians(angleDeg));
  if (angleDeg % 90 === 0) {
    sine = Math.round(sine);
    cosine = Math.round(cosine);
  }
  return { x: x * cosine + z * sine, y, z: z * cosine - x * sine };
}

export function transformToScene(itemPoint: Vec3, transform: ItemTransform): Vec3 {
  return addVectors(rotateAboutY(itemPoint, transform.rotationY), transform.position);
}

export function transformToItem(scenePoint: Vec3, transform: ItemTransform): Vec3 {
  return rotateAboutY(subtractVectors(scenePoint, transform.position), -transform.rotationY);
}

/** The axis-aligned box, in scene coordinates, around a box in an item's coordinates. */
export function transformBoundsToScene(bounds: Bounds, transform: ItemTransform): Bounds {
  return enclosePoints(getCorners(bounds).map((corner) => transformToScene(corner, transform)));
}
