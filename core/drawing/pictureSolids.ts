import { AXES, getMaxCorner, transformToScene } from '../geometry';
import { finishes } from '../theme';
import type { DesignItem, ItemModel, Motion } from '../types';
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

/** A picture drops detail until it has at most this many solids, or one for each item. */
const MAX_SOLID_COUNT = 700;
/** With more solids than this, handle posts are too small to see. */
const MAX_SOLID_COUNT_WITH_POSTS = 80;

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

/**
 * Splits `box` at the plane `z`. An open drawer covers the front below it, which covers the carcass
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

/** The panels and fittings of `model` that can show, in its coordinates. */
function createDetailedSolids(model: ItemModel, fronts: FrontsPose): Solid[] {
  const solids = createSolids(model);
  const requestedAmounts = getRequestedAmounts(model, fronts);
  const openAmounts = getOpenAmounts(solids, (motion) => requestedAmounts.get(motion) ?? 0);
  return solids.flatMap((solid) => {
    const isDrawerBox = solid.motion?.kind === 'slide' && solid.panel && !isFront(solid);
    const isOpen = solid.motion && openAmounts.get(solid.motion);
    if (isDrawerBox && !isOpen) return [];

    const box = getOpenBox(trimGroovedEdges(solid, solids), openAmounts);
    const boxes = isDrawerBox ? splitBox(box, getMaxCorner(model.carcassBounds).z) : [box];
    return boxes.map((piece) => ({ ...solid, box: piece }));
  });
}

/** One box in the carcass's colour. An item without parts is one box already. */
function createBlockSolids(model: ItemModel, bounds = model.overallBounds): Solid[] {
  const [part] = model.parts;
  return part ? [createPlainSolid(bounds, finishes[part.finishId].color)] : createSolids(model);
}

function createBlockAndFrontSolids(model: ItemModel): Solid[] {
  return [...createBlockSolids(model, model.carcassBounds), ...createSolids(model).filter(isFront)];
}

function transformSolid(solid: Solid, item: DesignItem): PictureSolid {
  const { center, size, rotationY } = solid.box;
  const box = {
    center: transformToScene(center, item),
    size,
    rotationY: rotationY + item.rotationY,
  };
  return { solid, item, box };
}

/** Returns null as soon as there are more than `MAX_SOLID_COUNT`. */
function collectSolids(
  items: readonly DesignItem[],
  createItemSolids: (model: ItemModel) => Solid[],
): PictureSolid[] | null {
  const solids: PictureSolid[] = [];
  for (const item of items) {
    solids.push(...createItemSolids(item.model).map((solid) => transformSolid(solid, item)));
    if (solids.length > MAX_SOLID_COUNT) return null;
  }
  return solids;
}

function isHandlePost({ fittingKind, lengthAxis }: Solid): boolean {
  return fittingKind === 'handle' && lengthAxis === 'z';
}

/** What a drawing shows of `items`, in as much detail as their number allows. */
export function createPictureSolids(
  items: readonly DesignItem[],
  fronts: FrontsPose,
): PictureSolid[] {
  const solids =
    collectSolids(items, (model) => createDetailedSolids(model, fronts)) ??
    collectSolids(items, createBlockAndFrontSolids) ??
    items.flatMap((item) =>
      createBlockSolids(item.model).map((solid) => transformSolid(solid, item)),
    );
  if (solids.length <= MAX_SOLID_COUNT_WITH_POSTS) return solids;
  return solids.filter(({ solid }) => !isHandlePost(solid));
}
