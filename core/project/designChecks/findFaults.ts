import type { CheckedDesign } from './checkedDesign';
import type { DesignCheckCode } from './types';
import type { PlanLayout } from '../../catalog';
import {
  getDoorMassKg,
  getShelfSagMm,
  isShorter,
  MAX_DOOR_MASS_KG,
  MAX_DRAWER_WIDTH_TO_SLIDE_RATIO,
  MAX_HANGING_RAIL_SPAN_MM,
  MAX_SAG_RATIO,
  MIN_HANGING_DEPTH_MM,
  SHELF_LOADS_KG_PER_M2,
} from '../../construction';
import { getIntervalSize } from '../../geometry';
import type { PartRole } from '../../types';

/** Matches the parts that have this role and each size that is given. */
export interface PartFilter {
  role: PartRole;
  lengthMm?: number;
  widthMm?: number;
}

/** A measured `value`, its `limit`, and the parts that were measured. */
export interface Measurement {
  value: number;
  limit: number;
  parts: PartFilter;
}

function exceedsLimit({ value, limit }: Measurement): boolean {
  return isShorter(limit, value);
}

function measureSag(
  { layout, item }: CheckedDesign,
  spanMm: number,
  parts: PartFilter,
): Measurement {
  const { thicknessMm } = layout.params;
  const loadKgPerM2 = SHELF_LOADS_KG_PER_M2[layout.structure.shelfLoad ?? 'general'];
  const value = getShelfSagMm({ spanMm, thicknessMm, material: item.material, loadKgPerM2 });
  return { value, limit: spanMm * MAX_SAG_RATIO, parts };
}

function findSaggingShelves(design: CheckedDesign): Measurement[] {
  return design.layout.shelfStacks
    .map(({ kind, x }) => {
      const lengthMm = getIntervalSize(x);
      const role = kind === 'fixedShelf' ? 'fixedShelf' : 'shelf';
      return measureSag(design, lengthMm, { role, lengthMm });
    })
    .filter(exceedsLimit);
}

/** Only an overlay top is a work surface or a seat. */
function findSaggingTop(design: CheckedDesign): Measurement[] {
  if (design.layout.structure.top !== 'overlay') return [];
  return design.layout.bays
    .map(({ opening }) => measureSag(design, getIntervalSize(opening), { role: 'top' }))
    .filter(exceedsLimit);
}

function getDoorFilters({ doors }: PlanLayout): Required<PartFilter>[] {
  return doors.map(({ region }) => ({
    role: 'door',
    lengthMm: getIntervalSize(region.y),
    widthMm: getIntervalSize(region.x),
  }));
}

function findWideDoors({ layout }: CheckedDesign): Measurement[] {
  return getDoorFilters(layout)
    .map((door) => ({ value: door.widthMm, limit: door.lengthMm, parts: door }))
    .filter(exceedsLimit);
}

function findHeavyDoors({ layout, item }: CheckedDesign): Measurement[] {
  const board = { thicknessMm: layout.params.thicknessMm, material: item.frontMaterial };
  return getDoorFilters(layout)
    .map((door) => ({
      value: getDoorMassKg({ heightMm: door.lengthMm, widthMm: door.widthMm, ...board }),
      limit: MAX_DOOR_MASS_KG,
      parts: door,
    }))
    .filter(exceedsLimit);
}

function findShallowHanging({ layout }: CheckedDesign): Measurement[] {
  const insideDepthMm = getIntervalSize(layout.carcass.inner.z);
  if (layout.hangingRails.length === 0 || !isShorter(insideDepthMm, MIN_HANGING_DEPTH_MM)) {
    return [];
  }
  return [{ value: insideDepthMm, limit: MIN_HANGING_DEPTH_MM, parts: { role: 'side' } }];
}

function findLongRails({ layout }: CheckedDesign): Measurement[] {
  const parts: PartFilter = { role: 'side' };
  return layout.hangingRails
    .map(({ x }) => ({ value: getIntervalSize(x), limit: MAX_HANGING_RAIL_SPAN_MM, parts }))
    .filter(exceedsLimit);
}

function findWideDrawers({ layout }: CheckedDesign): Measurement[] {
  return layout.drawerStacks
    .map(({ box, frontX, frontHeightMm }) => {
      const parts: PartFilter = {
        role: 'drawerFront',
        lengthMm: frontHeightMm,
        widthMm: getIntervalSize(frontX),
      };
      const limit = box.slideLengthMm * MAX_DRAWER_WIDTH_TO_SLIDE_RATIO;
      return { value: box.outsideWidthMm, limit, parts };
    })
    .filter(exceedsLimit);
}

/** A carcass is assembled lying down, and sweeps the diagonal of its side when it is raised. */
function findTallCarcass({ layout, settings: { room } }: CheckedDesign): Measurement[] {
  if (!room) return [];
  const { outer } = layout.carcass;
  const parts: PartFilter = { role: 'side' };
  const diagonalMm = Math.hypot(outer.y.end, outer.z.end);
  return [{ value: diagonalMm, limit: room.heightMm, parts }].filter(exceedsLimit);
}

const FAULT_FINDERS: Record<DesignCheckCode, (design: CheckedDesign) => Measurement[]> = {
  shelfSag: findSaggingShelves,
  topSag: findSaggingTop,
  doorWiderThanHigh: findWideDoors,
  doorTooHeavy: findHeavyDoors,
  tooShallowForHangers: findShallowHanging,
  railTooLong: findLongRails,
  drawerTooWide: findWideDrawers,
  tooTallForRoom: findTallCarcass,
};

/** The measurements of `design` that are beyond the limit of the check `code`. */
export function findFaults(design: CheckedDesign, code: DesignCheckCode): Measurement[] {
  return FAULT_FINDERS[code](design);
}
