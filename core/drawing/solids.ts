import { getCenter } from '../geometry';
import { finishes, sceneColors } from '../theme';
import type { Axis, Bounds, Fitting, ItemModel, Motion, Part } from '../types';
import { parseColor, type Rgb } from './lighting';
import type { OrientedBox } from './orientedBox';

/** One drawn body: a panel, a fitting or a piece of one, a floor or a wall. */
export interface Solid {
  /** In its item's coordinates, with doors and drawers closed. */
  box: OrientedBox;
  shape: 'box' | 'cylinder';
  /** The direction of the grain, or the axis of a cylinder. */
  lengthAxis: Axis;
  color: Rgb;
  hasWoodGrain: boolean;
  motion?: Motion;
  panel?: { id: string; part: Part; index: number };
  fittingKind?: Fitting['kind'];
}

/** How far a handle's posts are from its middle, as a share of its length. */
const HANDLE_POST_OFFSET = 0.38;
const MAX_HANDLE_DIAMETER_MM = 14;
const MAX_DARK_COMPONENT = 0.5;

/** Identifies the panel at `part.panelBounds[panelIndex]` within a project. */
export function getPanelId(partId: string, panelIndex: number): string {
  return `${partId}#${panelIndex}`;
}

export function isFront({ panel }: Solid): boolean {
  const role = panel?.part.role;
  return role === 'door' || role === 'drawerFront' || role === 'fixedFront';
}

function createBox(bounds: Bounds): OrientedBox {
  return { center: getCenter(bounds), size: bounds.size, rotationY: 0 };
}

export function createPlainSolid(bounds: Bounds, hexColor: string): Solid {
  return {
    box: createBox(bounds),
    shape: 'box',
    lengthAxis: 'x',
    color: parseColor(hexColor),
    hasWoodGrain: false,
  };
}

function findMotion(model: ItemModel, motionId: string | undefined): Motion | undefined {
  return motionId === undefined ? undefined : model.motions.find(({ id }) => id === motionId);
}

function createPanelSolids(part: Part, model: ItemModel): Solid[] {
  const finish = finishes[part.finishId];
  const color = parseColor(finish.color);
  return part.panelBounds.map((bounds, index) => ({
    box: createBox(bounds),
    shape: 'box',
    lengthAxis: part.edgeFaces.w1.axis,
    color,
    hasWoodGrain: finish.hasWoodGrain,
    motion: findMotion(model, bounds.motionId),
    panel: { id: getPanelId(part.id, index), part, index },
  }));
}

/** A round bar on two posts, inside the box of `handle`. */
function createHandleSolids(handle: Solid): Solid[] {
  const { center, size } = handle.box;
  const lengthAxis = size.x >= size.y ? 'x' : 'y';
  const diameterMm = Math.min(size.x, size.y, size.z / 2, MAX_HANDLE_DIAMETER_MM);
  const bar: Solid = {
    ...handle,
    shape: 'cylinder',
    lengthAxis,
    box: {
      center: { ...center, z: center.z + (size.z - diameterMm) / 2 },
      size: { x: diameterMm, y: diameterMm, z: diameterMm, [lengthAxis]: size[lengthAxis] },
      rotationY: 0,
    },
  };
  const createPost = (offset: number): Solid => ({
    ...bar,
    lengthAxis: 'z',
    box: {
      center: {
        ...center,
        [lengthAxis]: center[lengthAxis] + offset * size[lengthAxis],
        z: center.z - diameterMm * 0.4,
      },
      size: { x: diameterMm * 0.7, y: diameterMm * 0.7, z: size.z - diameterMm * 0.8 },
      rotationY: 0,
    },
  });
  return [bar, createPost(-HANDLE_POST_OFFSET), createPost(HANDLE_POST_OFFSET)];
}

/** A dark handle would vanish on a dark front, which gets one in bright metal. */
function getHandleColor(handle: Solid, panels: readonly Solid[]): Rgb {
  const front = panels.find((panel) => panel.motion === handle.motion && isFront(panel));
  const isFrontDark = front && Math.max(...front.color) < MAX_DARK_COMPONENT;
  return isFrontDark ? parseColor(sceneColors.brightHandle) : handle.color;
}

function createFittingSolids(
  fitting: Fitting,
  model: ItemModel,
  panels: readonly Solid[],
): Solid[] {
  const { kind, finishId, size } = fitting;
  const finish = finishId && finishes[finishId];
  const defaultColor = sceneColors[kind === 'worktop' ? 'placeholder' : kind];
  const solid: Solid = {
    ...createPlainSolid(fitting, finish?.color ?? defaultColor),
    lengthAxis: size.x >= size.z ? 'x' : 'z',
    hasWoodGrain: finish?.hasWoodGrain ?? false,
    motion: findMotion(model, fitting.motionId),
    fittingKind: kind,
  };
  switch (kind) {
    case 'handle':
      return createHandleSolids({ ...solid, color: getHandleColor(solid, panels) });
    case 'hangingRail':
      return [{ ...solid, shape: 'cylinder' }];
    case 'leg':
      return [{ ...solid, shape: 'cylinder', lengthAxis: 'y' }];
    case 'worktop':
    case 'placeholder':
      return [solid];
  }
}

/** Everything that the 3D view and the drawings show of `model`. */
export function createSolids(model: ItemModel): Solid[] {
  const panels = model.parts.flatMap((part) => createPanelSolids(part, model));
  return panels.concat(
    model.fittings.flatMap((fitting) => createFittingSolids(fitting, model, panels)),
  );
}
