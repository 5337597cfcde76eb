import type { Region } from '../geometry';
import type { ProjectContent, Room } from '../types';
import {
  areIntervalsOverlapping,
  areRegionsFacing,
  containsRegion,
  getBoxRegion,
  getItemBox,
  getRoomRegion,
  type ItemBox,
} from './itemBox';

/** A box with its region in the scene. The region omits legs, so a plinth can stand among them. */
export interface Collider {
  box: ItemBox;
  region: Region;
}

export function createCollider(box: ItemBox): Collider {
  const { x, y, z } = getBoxRegion(box, 0);
  return { box, region: { x, y: { start: y.start + box.legHeightMm, end: y.end }, z } };
}

/** The separating axis test: two boxes overlap if they overlap in the frame of each. */
function areColliding(a: Collider, b: Collider): boolean {
  return (
    areRegionsFacing(a.region, b.region, 'y') &&
    areIntervalsOverlapping(a.region.y, b.region.y) &&
    [a.box.rotationY, b.box.rotationY].every((frameDeg) =>
      areRegionsFacing(getBoxRegion(a.box, frameDeg), getBoxRegion(b.box, frameDeg), 'y'),
    )
  );
}

/** The ids of `others` that `subject` overlaps, and its own if it overlaps any or leaves the room. */
export function findCollisionIds(
  subject: Collider,
  others: readonly Collider[],
  room: Room | null,
): string[] {
  const ids = others.filter((other) => areColliding(subject, other)).map(({ box }) => box.id);
  const roomRegion = getRoomRegion(room, 0);
  const leavesRoom = roomRegion !== null && !containsRegion(roomRegion, subject.region);
  return ids.length > 0 || leavesRoom ? [subject.box.id, ...ids] : [];
}

/** The items that overlap another item, a wall or the ceiling. */
export function findOverlappingIds(content: ProjectContent): string[] {
  const colliders = content.items
    .map((item) => createCollider(getItemBox(content, item)))
    .sort((a, b) => a.region.x.start - b.region.x.start);
  const ids = new Set<string>();
  let activeColliders: Collider[] = [];
  for (const collider of colliders) {
    activeColliders = activeColliders.filter(
      ({ region }) => region.x.end > collider.region.x.start,
    );
    findCollisionIds(collider, activeColliders, content.settings.room).forEach((id) => ids.add(id));
    activeColliders.push(collider);
  }
  return [...ids];
}
