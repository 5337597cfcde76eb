import {
  addVectors,
  convertToRadians,
  enclosePoints,
  getCenter,
  getVectorLength,
  scaleVector,
  subtractVectors,
} from '../geometry';
import type { Vec3 } from '../types';
import { encloseScreenPoints, type ScreenPoint, type ScreenRect } from './screenGeometry';

const FIELD_OF_VIEW_DEG = 24;
/** Where the rays of a parallel projection start: outside any design. */
const MAX_EYE_DISTANCE_MM = 1_000_000;

export interface Orientation {
  /** 0 looks at the front and 90 at the right side. */
  azimuthDeg: number;
  /** 0 is level and 90 looks straight down. */
  elevationDeg: number;
  /** A parallel projection, in which equal lengths look equal. */
  isParallel: boolean;
}

/** A camera. Every field interpolates, also between perspective and parallel projections. */
export interface CameraPose {
  azimuthDeg: number;
  elevationDeg: number;
  target: Vec3;
  /** Where `target` is on the screen. */
  screenTarget: ScreenPoint;
  /** The scale at the depth of `target`. */
  pointsPerMm: number;
  /** 1 / the eye's distance from `target` in mm; 0 for a parallel projection. */
  inverseDistance: number;
}

/** A pose with its unit axes in scene coordinates. `backward` points from the target to the eye. */
export interface Projection extends CameraPose {
  right: Vec3;
  up: Vec3;
  backward: Vec3;
}

export interface Ray {
  origin: Vec3;
  /** A unit vector. */
  direction: Vec3;
}

export function createProjection(pose: CameraPose): Projection {
  const sinAzimuth = Math.sin(convertToRadians(pose.azimuthDeg));
  const cosAzimuth = Math.cos(convertToRadians(pose.azimuthDeg));
  const sinElevation = Math.sin(convertToRadians(pose.elevationDeg));
  const cosElevation = Math.cos(convertToRadians(pose.elevationDeg));
  return {
    ...pose,
    right: { x: cosAzimuth, y: 0, z: -sinAzimuth },
    up: { x: -sinAzimuth * sinElevation, y: cosElevation, z: -cosAzimuth * sinElevation },
    backward: { x: sinAzimuth * cosElevation, y: sinElevation, z: cosAzimuth * cosElevation },
  };
}

export function projectPoint(projection: Projection, point: Vec3): ScreenPoint {
  const { target, screenTarget, right, up, backward } = projection;
  const x = point.x - target.x;
  const y = point.y - target.y;
  const z = point.z - target.z;
  const towardEyeMm = x * backward.x + y * backward.y + z * backward.z;
  const scale = projection.pointsPerMm / (1 - towardEyeMm * projection.inverseDistance);
  return {
    x: screenTarget.x + (x * right.x + z * right.z) * scale,
    y: screenTarget.y - (x * up.x + y * up.y + z * up.z) * scale,
  };
}

/** The direction from `point` to the eye. It is a unit vector only at the target. */
export function getEyeDirection(projection: Projection, point: Vec3): Vec3 {
  const { target, backward, inverseDistance } = projection;
  return {
    x: backward.x - (point.x - target.x) * inverseDistance,
    y: backward.y - (point.y - target.y) * inverseDistance,
    z: backward.z - (point.z - target.z) * inverseDistance,
  };
}

/** The ray of scene points that project to `screenPoint`. */
export function createRay(projection: Projection, screenPoint: ScreenPoint): Ray {
  const { target, screenTarget, right, up, pointsPerMm, inverseDistance } = projection;
  const offset = addVectors(
    scaleVector(right, (screenPoint.x - screenTarget.x) / pointsPerMm),
    scaleVector(up, (screenTarget.y - screenPoint.y) / pointsPerMm),
  );
  const point = addVectors(target, offset);
  const direction = scaleVector(getEyeDirection(projection, point), -1);
  const eyeDistanceMm = Math.min(1 / inverseDistance, MAX_EYE_DISTANCE_MM);
  return {
    origin: subtractVectors(point, scaleVector(direction, eyeDistanceMm)),
    direction: scaleVector(direction, 1 / getVectorLength(direction)),
  };
}

/** The pose that shows `points` centred in `rect` and as large as they fit. */
export function fitCameraPose(
  points: readonly Vec3[],
  { azimuthDeg, elevationDeg, isParallel }: Orientation,
  rect: ScreenRect,
): CameraPose {
  const bounds = enclosePoints(points);
  const radiusMm = Math.max(getVectorLength(bounds.size) / 2, 1);
  const unitPose: CameraPose = {
    azimuthDeg,
    elevationDeg,
    target: getCenter(bounds),
    screenTarget: { x: 0, y: 0 },
    pointsPerMm: 1,
    inverseDistance: isParallel ? 0 : Math.sin(convertToRadians(FIELD_OF_VIEW_DEG / 2)) / radiusMm,
  };
  const unitProjection = createProjection(unitPose);
  const extent = encloseScreenPoints(points.map((point) => projectPoint(unitProjection, point)));
  const pointsPerMm = Math.min(
    Math.max(rect.right - rect.left, 1) / Math.max(extent.right - extent.left, 1),
    Math.max(rect.bottom - rect.top, 1) / Math.max(extent.bottom - extent.top, 1),
  );
  const screenTarget = {
    x: (rect.left + rect.right - (extent.left + extent.right) * pointsPerMm) / 2,
    y: (rect.top + rect.bottom - (extent.top + extent.bottom) * pointsPerMm) / 2,
  };
  return { ...unitPose, pointsPerMm, screenTarget };
}
