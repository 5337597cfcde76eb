import { ORIGIN } from '../geometry';
import { sceneColors } from '../theme';
import type { Bounds, Room } from '../types';
import { getEyeDirection, type Projection } from './projection';
import { createPlainSolid, type Solid } from './solids';

const SLAB_MM = 50;
/** Keeps a wall that is seen exactly edge-on, as in the top view. */
const EDGE_ON_TOLERANCE = 1e-6;

/** The room with its floor and walls. */
export function getRoomBounds({ widthMm, heightMm, depthMm }: Room): Bounds {
  return {
    position: { x: -SLAB_MM, y: -SLAB_MM, z: -SLAB_MM },
    size: { x: widthMm + 2 * SLAB_MM, y: heightMm + SLAB_MM, z: depthMm + 2 * SLAB_MM },
  };
}

/**
 * The floor and the walls whose inner face the eye sees, from back to front. They are painted in
 * this order before any furniture, so they never hide it.
 */
export function createRoomSolids(room: Room, projection: Projection): Solid[] {
  const { widthMm, heightMm, depthMm } = room;
  const fromRearLeft = getEyeDirection(projection, ORIGIN);
  const fromFrontRight = getEyeDirection(projection, { x: widthMm, y: 0, z: depthMm });
  const hasLeft = fromRearLeft.x > -EDGE_ON_TOLERANCE;
  const hasRear = fromRearLeft.z > -EDGE_ON_TOLERANCE;
  const hasRight = fromFrontRight.x < EDGE_ON_TOLERANCE;
  const hasFront = fromFrontRight.z < EDGE_ON_TOLERANCE;

  const minX = hasLeft ? -SLAB_MM : 0;
  const minZ = hasRear ? -SLAB_MM : 0;
  const outerWidthMm = widthMm + (hasRight ? SLAB_MM : 0) - minX;
  const outerDepthMm = depthMm + (hasFront ? SLAB_MM : 0) - minZ;
  const floorBounds = {
    position: { x: minX, y: -SLAB_MM, z: minZ },
    size: { x: outerWidthMm, y: SLAB_MM, z: outerDepthMm },
  };
  const solids = [createPlainSolid(floorBounds, sceneColors.floor)];

  const addWall = (x: number, z: number, sizeX: number, sizeZ: number) => {
    const bounds = { position: { x, y: 0, z }, size: { x: sizeX, y: heightMm, z: sizeZ } };
    solids.push(createPlainSolid(bounds, sceneColors.wall));
  };
  if (hasRear) addWall(minX, -SLAB_MM, outerWidthMm, SLAB_MM);
  if (hasFront) addWall(minX, depthMm, outerWidthMm, SLAB_MM);
  if (hasLeft) addWall(-SLAB_MM, 0, SLAB_MM, depthMm);
  if (hasRight) addWall(widthMm, 0, SLAB_MM, depthMm);
  return solids;
}
