import { defineFigure, getUnitSystem } from '../construction';
import type { Interval, Region } from '../geometry';
import { createBuildProject, MAX_SCENE_LENGTH_MM } from '../project';
import type { ProjectContent, Room, Unit, Vec3 } from '../types';
import { getBoxRegion, getRoomRegion, mapAxes, type ItemBox } from './itemBox';

const DEFAULT_WIDTH_MM = defineFigure(3600, 144);
const DEFAULT_DEPTH_MM = defineFigure(2400, 96);
const DEFAULT_HEIGHT_MM = defineFigure(2500, 96);

const SCENE_INTERVAL: Interval = { start: -MAX_SCENE_LENGTH_MM, end: MAX_SCENE_LENGTH_MM };
const SCENE_REGION: Region = {
  x: SCENE_INTERVAL,
  y: { ...SCENE_INTERVAL, start: 0 },
  z: SCENE_INTERVAL,
};

export const WALLS = ['back', 'left', 'right', 'front'] as const;
export type Wall = (typeof WALLS)[number];

/** The rotation of an item whose back is against the wall. */
export const WALL_ROTATIONS_DEG: Record<Wall, number> = {
  back: 0,
  left: 90,
  front: 180,
  right: 270,
};

export function getDefaultRoom(unit: Unit): Room {
  const system = getUnitSystem(unit);
  return {
    widthMm: DEFAULT_WIDTH_MM[system],
    depthMm: DEFAULT_DEPTH_MM[system],
    heightMm: DEFAULT_HEIGHT_MM[system],
  };
}

export function setRoom(content: ProjectContent, room: Room | null): ProjectContent {
  return { ...content, settings: { ...content.settings, room } };
}

export function createRoomProject(unit: Unit): ProjectContent {
  return setRoom(createBuildProject(unit), getDefaultRoom(unit));
}

/** Where items may be: in the room, or else anywhere above the floor that a project can store. */
export function getSceneLimits(room: Room | null): Region {
  return getRoomRegion(room, 0) ?? SCENE_REGION;
}

/** The shortest move that brings `box` within the scene's limits. An oversize box starts at them. */
export function getOffsetIntoLimits(box: ItemBox, room: Room | null): Vec3 {
  const limits = getSceneLimits(room);
  const region = getBoxRegion(box, 0);
  return mapAxes((axis) =>
    Math.max(
      limits[axis].start - region[axis].start,
      Math.min(limits[axis].end - region[axis].end, 0),
    ),
  );
}
