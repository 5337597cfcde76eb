import { AXES, getMaxCorner, transformToScene } from '../geometry';
import { finishes } from '../theme';
import type { Bounds, DesignItem, ItemModel, Motion, Part } from '../types';
import { getOpenAmounts, getOpenBox } from './motion';
import { areBoxesOverlapping, clipBox, getBoxRange, type OrientedBox } from './orientedBox';
import { createPlainSolid, createSolids, isFront, type Solid } from './solids';

/** `ajar` opens one door and one drawer of each item, to show what is inside. */
export type FrontsPose = 'closed' | 'ajar' | 'open';

export interface PictureSolid {
  solid: Solid;
  item: DesignItem;
  /** In scene coordinates. */
  box: OrientedBox;
}

/** Above these item counts a picture drops the details that are too small to see. */
const MAX_ITEMS_WITH_HANDLE_POSTS = 2;
const MAX_ITEMS_WITH_PANELS = 30;
const MAX_ITEMS_WITH_FRONTS = 120;

const AJAR_DRAWER_AMOUNT = 0.6;

/** The camera stands to the right, where a door hinged on the left hides nothing when open. */
function getAjarAmounts({ motions }: ItemModel): Map<Motion, number> {
  const doors = motions.filter((motion) => motion.kind === 'swing');
  const drawers = motions.filter((motion) => motion.kind === 'slide');
  const door = doors.filter(({ angleDeg }) => angleDeg < 0).pop();
  const drawer = drawers[Math.floor(drawers.length / 2)];
  const amounts = new Map<Motion, number>();
  if (door && doors.length > 1) amounts.set(door, 1);
  if (drawer) amounts.set(drawer, AJAR_DRAWER_AMOUNT);
  return amounts;
}

function getRequestedAmounts(model: ItemModel, fronts: FrontsPose): Map<Motion, number> {
  if (fronts === 'ajar') return getAjarAmounts(model);
  return new Map(fronts === 'open' ? model.motions.map((motion) => [motion, 1]) : []);
}

function createBlock(bounds: Bounds, part: Part): Solid {
  return createPlainSolid(bounds, finishes[part.finishId].color);
}

/**
 *  Splits `box` at the plane `z`. An open drawer covers the front below it, which covers the carcass
 * side, which covers the drawer: no painting order is right until the drawer is in two pieces.
 */
function splitBox(box: OrientedBox, z: number): OrientedBox[] {
  const [minZ, maxZ] = getBoxRange(box, 'z');
  if (z <= minZ || z >= maxZ) return [box];
  return [clipBox(box, 'z', minZ, z), clipBox(box, 'z', z, maxZ)];
}

/** Cuts off the edges of a back or a drawer bottom that are hidden in the grooves of `solids`. */
function trimGroovedEdges(solid: Solid, solids: readonly Solid[]): Solid {
  const role = solid.panel?.part.role;
  if (role !== 'back' && role !== 'drawerBottom') return solid;

  let { box } = solid;
  for (const other of solids) {
    if (other.motion !== solid.motion || !other.panel?.part.grooves.length) continue;
    const { l1, w1 } = other.panel.part.edgeFaces;
    const axis = AXES.find((each) => each !== l1.axis && each !== w1.axis);
    if (!axis || !AXES.every((each) => areBoxesOverlapping(solid.box, other.box, each))) continue;
    const [minMm, maxMm] = getBoxRange(other.box, axis);
    const [startMm, endMm] = getBoxRange(box, axis);
    if (startMm > minMm) box = clipBox(box, axis, maxMm, endMm);
    else if (endMm < maxMm) box = clipBox(box, axis, startMm, minMm);
  }
  return { ...solid, box };
}

/** The solids of `model`, in its coordinates, at the detail that suits `itemCount` items. */
function selectSolids(model: ItemModel, itemCount: number, fronts: FrontsPose): Solid[] {
  const [carcassPart] = model.parts;
  if (carcassPart && itemCount > MAX_ITEMS_WITH_FRONTS) {
    return [createBlock(model.overallBounds, carcassPart)];
  }
  const solids = createSolids(model);
  if (carcassPart && itemCount > MAX_ITEMS_WITH_PANELS) {
    return [createBlock(model.carcassBounds, carcassPart), ...solids.filter(isFront)];
  }

  const requestedAmounts = getRequestedAmounts(model, fronts);
  const openAmounts = getOpenAmounts(solids, (motion) => requestedAmounts.get(motion) ?? 0);
  return solids.flatMap((solid) => {
    const isHandlePost = solid.fittingKind === 'handle' && solid.lengthAxis === 'z';
    if (isHandlePost && itemCount > MAX_ITEMS_WITH_HANDLE_POSTS) return [];

    const isDrawerBox = solid.motion?.kind === 'slide' && solid.panel && !isFront(solid);
    const isOpen = solid.motion && openAmounts.get(solid.motion);
    if (isDrawerBox && !isOpen) return [];

    const box = getOpenBox(trimGroovedEdges(solid, solids), openAmounts);
    const boxes = isDrawerBox ? splitBox(box, getMaxCorner(model.carcassBounds).z) : [box];
    return boxes.map((piece) => ({ ...solid, box: piece }));
  });
}

export function createPictureSolids(
  items: readonly DesignItem[],
  fronts: FrontsPose,
): PictureSolid[] {
  return items.flatMap((item) =>
    selectSolids(item.model, items.length, fronts).map((solid) => {
      const { center, size, rotationY } = solid.box;
      const box = {
        center: transformToScene(center, item),
        size,
        rotationY: rotationY + item.rotationY,
      };
      return { solid, item, box };
    }),
  );
}
