import { createRay, getScreenDistance, type Projection, type ScreenPoint } from '../../drawing';
import { addVectors, scaleVector } from '../../geometry';
import type { Axis, Vec3 } from '../../types';

export const HOLD_DURATION_MS = 400;
/** Screen distances, in points. */
const SNAP_TOLERANCE = 10;
export const FINGER_RADIUS = 24;
const JITTER_DISTANCE = 4;

/** From a lower eye the floor is too foreshortened to drag on. */
const MIN_FLOOR_DRAG_ELEVATION_DEG = 14;
const MIN_RAY_SLOPE = 0.02;

/** The furniture under a screen point, with the outward normal of the face that was hit. */
interface SurfaceHit {
  itemId: string;
  point: Vec3;
  normal: Vec3;
}

/** What the tools need from the 3D view. */
export interface PointerView {
  getProjection(): Projection;
  pickAt(point: ScreenPoint): SurfaceHit | null;
}

export function getSnapToleranceMm(projection: Projection): number {
  return SNAP_TOLERANCE / projection.pointsPerMm;
}

/** The axis that a drag leaves unchanged: y from above, and the line of sight from a level view. */
export function getFixedAxis({ elevationDeg, backward }: Projection): Axis {
  if (elevationDeg >= MIN_FLOOR_DRAG_ELEVATION_DEG) return 'y';
  return Math.abs(backward.x) > Math.abs(backward.z) ? 'x' : 'z';
}

/** The point under `screenPoint` whose `axis` is `coordinateMm`; null past that plane's horizon. */
export function intersectPlane(
  projection: Projection,
  screenPoint: ScreenPoint,
  axis: Axis,
  coordinateMm: number,
): Vec3 | null {
  const { origin, direction } = createRay(projection, screenPoint);
  const distanceMm = (coordinateMm - origin[axis]) / direction[axis];
  if (Math.abs(direction[axis]) < MIN_RAY_SLOPE || distanceMm < 0) return null;
  return { ...addVectors(origin, scaleVector(direction, distanceMm)), [axis]: coordinateMm };
}

/**
 * Where a held point is after the finger has moved from `start` to `finger`, or null while it has
 * not moved. A point under the fingertip first slides out, ahead of the finger or behind it.
 */
export function followFinger(
  heldPoint: ScreenPoint,
  start: ScreenPoint,
  finger: ScreenPoint,
): ScreenPoint | null {
  const travel = getScreenDistance(start, finger);
  if (travel <= JITTER_DISTANCE) return null;
  const directionX = (finger.x - start.x) / travel;
  const directionY = (finger.y - start.y) / travel;
  const distance = getScreenDistance(start, heldPoint);
  const ahead = (heldPoint.x - start.x) * directionX + (heldPoint.y - start.y) * directionY;
  let pointTravel = travel;
  if (distance < FINGER_RADIUS) {
    const halfChord = Math.sqrt(ahead ** 2 - distance ** 2 + FINGER_RADIUS ** 2);
    pointTravel +=
      ahead > JITTER_DISTANCE ? Math.min(halfChord - ahead, travel) : -halfChord - ahead;
  }
  if (pointTravel <= 0) return null;
  return { x: heldPoint.x + directionX * pointTravel, y: heldPoint.y + directionY * pointTravel };
}
