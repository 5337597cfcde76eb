import type { Camera } from 'three';

import type { Projection, ScreenSize } from '../drawing';
import { getDotProduct } from '../geometry';
import type { Vec3 } from '../types';
import { SHADOW_REACH_MM } from './shadowShader';

/** The near plane stays this share of the eye's distance away from the eye. */
const MIN_NEAR_SHARE = 0.1;
const DEPTH_MARGIN_MM = 2 * SHADOW_REACH_MM;

/**
 * The near and far planes as offsets from the target toward the eye. They fit `points`, because
 * Android's depth buffer has 16 bits.
 */
function getDepthRange(projection: Projection, points: readonly Vec3[]) {
  let nearMm = -Infinity;
  let farMm = Infinity;
  for (const point of points) {
    const offsetMm = getDotProduct(point, projection.backward);
    if (offsetMm > nearMm) nearMm = offsetMm;
    if (offsetMm < farMm) farMm = offsetMm;
  }
  const targetMm = getDotProduct(projection.target, projection.backward);
  const maxNearMm = (1 - MIN_NEAR_SHARE) / projection.inverseDistance;
  return {
    nearMm: Math.min(nearMm - targetMm + DEPTH_MARGIN_MM, maxNearMm),
    farMm: farMm - targetMm - DEPTH_MARGIN_MM,
  };
}

/** Gives `camera` the matrices that draw each point where `projectPoint` puts it. */
export function updateCamera(
  camera: Camera,
  projection: Projection,
  { width, height }: ScreenSize,
  visiblePoints: readonly Vec3[],
): void {
  const { right, up, backward, target, screenTarget, pointsPerMm, inverseDistance } = projection;
  camera.matrixAutoUpdate = false;
  camera.matrix.fromArray(
    [
      [right.x, right.y, right.z, 0],
      [up.x, up.y, up.z, 0],
      [backward.x, backward.y, backward.z, 0],
      [target.x, target.y, target.z, 1],
    ].flat(),
  );
  camera.updateMatrixWorld(true);

  // The view's origin is the target, so clip w = 1 - z * inverseDistance.
  const { nearMm, farMm } = getDepthRange(projection, visiblePoints);
  const nearW = 1 - nearMm * inverseDistance;
  const farW = 1 - farMm * inverseDistance;
  const depthScale = (nearW + farW) / (farMm - nearMm);
  const shiftX = (2 * screenTarget.x) / width - 1;
  const shiftY = 1 - (2 * screenTarget.y) / height;
  camera.projectionMatrix.fromArray(
    [
      [(2 * pointsPerMm) / width, 0, 0, 0],
      [0, (2 * pointsPerMm) / height, 0, 0],
      [-shiftX * inverseDistance, -shiftY * inverseDistance, depthScale, -inverseDistance],
      [shiftX, shiftY, farW - depthScale * farMm, 1],
    ].flat(),
  );
}
