import { transformToScene } from '../geometry';
import { finishes } from '../theme';
import type { Bounds, DesignItem, ItemModel, Motion, Part } from '../types';
import { getOpenBox } from './motion';
import { createPlainSolid, createSolids, isFront, type OrientedBox, type Solid } from './solids';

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
const AJAR_DOOR_AMOUNT = 0.9;

/** The camera stands to the right, where a door hinged on the left hides nothing when open. */
function getAjarAmounts({ motions }: ItemModel): Map<Motion, number> {
  const doors = motions.filter((motion) => motion.kind === 'swing');
  const drawers = motions.filter((motion) => motion.kind === 'slide');
  const door = doors.filter(({ angleDeg }) => angleDeg < 0).pop();
  const drawer = drawers[Math.floor(drawers.length / 2)];
  const amounts = new Map<Motion, number>();
  if (door && doors.length > 1) amounts.set(door, AJAR_DOOR_AMOUNT);
  if (drawer) amounts.set(drawer, AJAR_DRAWER_AMOUNT);
  return amounts;
}

function getOpenAmounts(model: ItemModel, fronts: FrontsPose): Map<Motion, number> {
  if (fronts === 'ajar') return getAjarAmounts(model);
  return new Map(fronts === 'open' ? model.motions.map((motion) => [motion, 1]) : []);
}

function createBlock(bounds: Bounds, part: Part): Solid {
  return createPlainSolid(bounds, finishes[part.finishId].color);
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

  const openAmounts = getOpenAmounts(model, fronts);
  return solids.flatMap((solid) => {
    const openAmount = (solid.motion && openAmounts.get(solid.motion)) ?? 0;
    const isDrawerBox = solid.motion?.kind === 'slide' && solid.panel && !isFront(solid);
    if (isDrawerBox && openAmount === 0) return [];
    const isHandlePost = solid.fittingKind === 'handle' && solid.lengthAxis === 'z';
    if (isHandlePost && itemCount > MAX_ITEMS_WITH_HANDLE_POSTS) return [];
    return { ...solid, box: getOpenBox(solid, openAmount) };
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
