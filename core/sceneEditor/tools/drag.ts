import type { MeasurementSystem } from '../../construction';
import { projectPoint, type Projection, type ScreenPoint } from '../../drawing';
import {
  AXES,
  clampNumber,
  rotateAboutY,
  subtractVectors,
  transformToItem,
  transformToScene,
} from '../../geometry';
import type { ProjectContent, Room, SceneItem, Vec3 } from '../../types';
import type { Surroundings } from '../gaps';
import { getBoxRegion, getItemBox, mapAxes, translateItem, type ItemBox } from '../itemBox';
import { removeItems } from '../itemEdits';
import { createCollider, findCollisionIds, findOverlappingIds, type Collider } from '../overlaps';
import { getSurroundings } from '../placement';
import { getOffsetIntoLimits } from '../room';
import { createMoveGuides, type Guide } from './guides';
import {
  FINGER_RADIUS,
  followFinger,
  getFixedAxis,
  getSnapToleranceMm,
  intersectPlane,
} from './pointer';
import { snapAlongAxis } from './snapping';

/** The snapshot that a drag starts from. Every step is computed from it and the finger alone. */
export interface DragStart {
  box: ItemBox;
  grabbedPoint: Vec3;
  finger: ScreenPoint;
  room: Room | null;
  /** The frame in which the item is axis-aligned, and in which it snaps. */
  frameDeg: number;
  surroundings: Surroundings;
  colliders: Collider[];
  /** The overlaps that do not involve the dragged item. */
  overlappingIds: string[];
}

export interface DragStep {
  position: Vec3;
  grabbedPoint: Vec3;
  guides: Guide[];
  /** Identifies the edges snapped to; empty when there are none. */
  snapKeys: string[];
  overlappingIds: string[];
}

/** The point of the box's nearest edge, or its corner if that is within `cornerReachMm`. */
function findGrabbedPoint(box: ItemBox, hitPoint: Vec3, cornerReachMm: number): Vec3 {
  const point = transformToItem(hitPoint, box);
  const corner = mapAxes((axis) => (point[axis] < box.size[axis] / 2 ? 0 : box.size[axis]));
  const distances = mapAxes((axis) => Math.abs(point[axis] - corner[axis]));
  const edgeAxis = AXES.reduce((a, b) => (distances[b] > distances[a] ? b : a));
  if (distances[edgeAxis] > cornerReachMm) {
    corner[edgeAxis] = clampNumber(point[edgeAxis], 0, box.size[edgeAxis]);
  }
  return transformToScene(corner, box);
}

export function startDrag(
  content: ProjectContent,
  item: SceneItem,
  hitPoint: Vec3,
  finger: ScreenPoint,
  projection: Projection,
): DragStart {
  const box = getItemBox(content, item);
  const frameDeg = item.rotationY % 90;
  const others = removeItems(content, [item]);
  // A plinth lies within the cabinets' outline, so its edges are no snap targets for them.
  const snapTargets = others.items.filter(
    ({ hidden, componentKind }) =>
      !hidden && (componentKind !== 'plinth' || item.componentKind === 'plinth'),
  );
  return {
    box,
    grabbedPoint: findGrabbedPoint(box, hitPoint, FINGER_RADIUS / projection.pointsPerMm),
    finger,
    room: content.settings.room,
    frameDeg,
    surroundings: getSurroundings({ ...content, items: snapTargets }, item, frameDeg),
    colliders: others.items.map((other) => createCollider(getItemBox(content, other))),
    overlappingIds: findOverlappingIds(others),
  };
}

/** The step that shows the item as `box`, without snapping. */
export function createDragStep(start: DragStart, box = start.box): DragStep {
  const collisionIds = findCollisionIds(createCollider(box), start.colliders, start.room);
  return {
    position: box.position,
    grabbedPoint: transformToScene(transformToItem(start.grabbedPoint, start.box), box),
    guides: [],
    snapKeys: [],
    overlappingIds: [...start.overlappingIds, ...collisionIds],
  };
}

/** Null when the finger is past the horizon of the plane that the item moves in. */
export function computeDragStep(
  start: DragStart,
  finger: ScreenPoint,
  projection: Projection,
  system: MeasurementSystem,
): DragStep | null {
  const { grabbedPoint, frameDeg, surroundings, room } = start;
  const screenPoint = followFinger(projectPoint(projection, grabbedPoint), start.finger, finger);
  if (!screenPoint) return createDragStep(start);
  const fixedAxis = getFixedAxis(projection);
  const point = intersectPlane(projection, screenPoint, fixedAxis, grabbedPoint[fixedAxis]);
  if (!point) return null;

  const moveBox = (box: ItemBox, offset: Vec3) => {
    const moved = translateItem(box, offset);
    return translateItem(moved, getOffsetIntoLimits(moved, room));
  };
  const freeBox = moveBox(start.box, subtractVectors(point, grabbedPoint));
  const freeRegion = getBoxRegion(freeBox, frameDeg);
  const options = { ...surroundings, toleranceMm: getSnapToleranceMm(projection), system };
  const snaps = mapAxes((axis) =>
    axis === fixedAxis ? { offsetMm: 0, target: null } : snapAlongAxis(freeRegion, axis, options),
  );
  const box = moveBox(
    freeBox,
    rotateAboutY(
      mapAxes((axis) => snaps[axis].offsetMm),
      frameDeg,
    ),
  );

  const axes = AXES.filter((axis) => axis !== fixedAxis);
  const region = getBoxRegion(box, frameDeg);
  return {
    ...createDragStep(start, box),
    guides: createMoveGuides({ region, frameDeg, axes, snaps, surroundings }),
    snapKeys: axes.flatMap((axis) => {
      const { target } = snaps[axis];
      return target ? `${axis}=${target.coordinateMm}` : [];
    }),
  };
}
