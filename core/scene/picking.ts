import type { OrientedBox, Ray, Solid } from '../drawing';
import {
  addVectors,
  AXES,
  getCenter,
  ORIGIN,
  rotateAboutY,
  scaleVector,
  transformToItem,
  type ItemTransform,
} from '../geometry';
import type { Axis, Vec3 } from '../types';
import type { ItemObject } from './ItemObject';
import { getMotionKey } from './viewState';

export interface ScenePick {
  itemId: string;
  /** null when a fitting was hit. */
  panel: NonNullable<Solid['panel']> | null;
  /** The door or drawer that was hit, as a key of `SceneViewState.motionAmounts`. */
  motionKey: string | null;
  /** The hit point and the outward unit normal of its face, in scene coordinates. */
  point: Vec3;
  normal: Vec3;
}

interface BoxHit {
  distanceMm: number;
  normal: Vec3;
}

function transformRay({ origin, direction }: Ray, transform: ItemTransform): Ray {
  return {
    origin: transformToItem(origin, transform),
    direction: rotateAboutY(direction, -transform.rotationY),
  };
}

/** Where `ray` enters `box`, by the slab method. */
function intersectBox(ray: Ray, { center, size, rotationY }: OrientedBox): BoxHit | null {
  const { origin, direction } = transformRay(ray, { position: center, rotationY });
  let entryMm = -Infinity;
  let exitMm = Infinity;
  let entryAxis: Axis = 'x';
  for (const axis of AXES) {
    const toMinMm = (-size[axis] / 2 - origin[axis]) / direction[axis];
    const toMaxMm = (size[axis] / 2 - origin[axis]) / direction[axis];
    if (Math.min(toMinMm, toMaxMm) > entryMm) {
      entryMm = Math.min(toMinMm, toMaxMm);
      entryAxis = axis;
    }
    exitMm = Math.min(exitMm, Math.max(toMinMm, toMaxMm));
  }
  const isHit = entryMm <= exitMm && exitMm >= 0;
  if (!isHit) return null;
  const normal = { ...ORIGIN, [entryAxis]: -Math.sign(direction[entryAxis]) };
  return { distanceMm: entryMm, normal: rotateAboutY(normal, rotationY) };
}

/** The nearest opaque solid of `objects` on `ray`. */
export function findNearestPick(objects: readonly ItemObject[], ray: Ray): ScenePick | null {
  let nearestPick: ScenePick | null = null;
  let nearestMm = Infinity;
  for (const { item, bounds, instances } of objects) {
    const itemRay = transformRay(ray, item);
    const itemBox = { center: getCenter(bounds), size: bounds.size, rotationY: 0 };
    if (!intersectBox(itemRay, itemBox)) continue;

    for (const { solid, box } of instances) {
      const hit = intersectBox(itemRay, box);
      if (!hit || hit.distanceMm >= nearestMm) continue;
      nearestMm = hit.distanceMm;
      nearestPick = {
        itemId: item.id,
        panel: solid.panel ?? null,
        motionKey: solid.motion ? getMotionKey(item.id, solid.motion.id) : null,
        point: addVectors(ray.origin, scaleVector(ray.direction, hit.distanceMm)),
        normal: rotateAboutY(hit.normal, item.rotationY),
      };
    }
  }
  return nearestPick;
}
