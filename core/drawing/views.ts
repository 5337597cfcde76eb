import { getCorners, ORIGIN, transformToScene, type ItemTransform } from '../geometry';
import type { Bounds, Design, DesignItem, Room, Vec3 } from '../types';
import type { Orientation } from './projection';
import { getRoomBounds } from './room';

export type ViewName = 'threeQuarter' | 'front' | 'side' | 'top';

const ORIENTATIONS: Record<ViewName, Orientation> = {
  threeQuarter: { azimuthDeg: 30, elevationDeg: 17, isParallel: false },
  front: { azimuthDeg: 0, elevationDeg: 0, isParallel: true },
  side: { azimuthDeg: 90, elevationDeg: 0, isParallel: true },
  top: { azimuthDeg: 0, elevationDeg: 90, isParallel: true },
};
/** A layout is seen from higher up, so that its floor plan reads. */
const LAYOUT_ELEVATION_DEG = 27;
/** Tall furniture is seen from lower down, so that its shelves do not hide the rails under them. */
const TALL_ITEM_ELEVATION_DEG = 13;
const MIN_TALL_HEIGHT_MM = 1500;
const EMPTY_SCENE_SIZE: Vec3 = { x: 2400, y: 900, z: 1800 };
const MAX_SHADOW_HEIGHT_MM = 200;

export function getViewOrientation(viewName: ViewName, design: Design): Orientation {
  const orientation = ORIENTATIONS[viewName];
  if (viewName !== 'threeQuarter') return orientation;
  const [item] = design.items;
  if (!item || design.items.length > 1 || design.room) {
    return { ...orientation, elevationDeg: LAYOUT_ELEVATION_DEG };
  }
  const isTall = item.model.overallBounds.size.y >= MIN_TALL_HEIGHT_MM;
  return isTall ? { ...orientation, elevationDeg: TALL_ITEM_ELEVATION_DEG } : orientation;
}

/** The corners, in scene coordinates, of `bounds` in an item's coordinates. */
export function getSceneCorners(bounds: Bounds, transform: ItemTransform): Vec3[] {
  return getCorners(bounds).map((corner) => transformToScene(corner, transform));
}

/** The points that a fitted camera shows: the items, the room, or else a patch of empty floor. */
export function getFramedPoints(itemCorners: Vec3[], room: Room | null): Vec3[] {
  if (room) return itemCorners.concat(getCorners(getRoomBounds(room)));
  if (itemCorners.length > 0) return itemCorners;
  return getCorners({ position: ORIGIN, size: EMPTY_SCENE_SIZE });
}

export function hasContactShadow(item: DesignItem): boolean {
  return item.position.y <= MAX_SHADOW_HEIGHT_MM;
}
