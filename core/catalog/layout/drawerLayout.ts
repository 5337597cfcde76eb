import { fitFront } from './frontLayout';
import type { PlanLayout, SectionLayout } from './types';
import {
  getDrawerBox,
  getEqualFrontSizeMm,
  INNER_DRAWER_SETBACK_MM,
  INNER_DRAWER_SIDE_CLEARANCE_MM,
  isShorter,
  MAX_DRAWER_FRONT_HEIGHT_MM,
  MIN_DRAWER_BOX_HEIGHT_MM,
  MIN_DRAWER_FRONT_HEIGHT_MM,
  MIN_FRONTED_OPENING_MM,
} from '../../construction';
import {
  createIntervalFrom,
  divideInterval,
  expandInterval,
  getEndIntervals,
  getIntervalSize,
  type Interval,
  type Region,
} from '../../geometry';

/** The space that a stack's boxes run in, and the area that its fronts cover. */
interface DrawerHousing {
  opening: Interval;
  z: Interval;
  coverX: Interval;
  coverY: Interval;
  supports: Region[];
}

function getDrawerHousing(layout: PlanLayout, section: SectionLayout): DrawerHousing {
  const { system, carcass, params } = layout;
  const { opening, cover } = section.bay;
  const innerZ = carcass.inner.z;
  if (!section.declaration.door) {
    return { opening, z: innerZ, coverX: cover, coverY: section.cover, supports: [] };
  }

  const x = expandInterval(opening, -INNER_DRAWER_SIDE_CLEARANCE_MM[system]);
  const y = section.opening;
  const z = { start: innerZ.start, end: innerZ.end - INNER_DRAWER_SETBACK_MM[system] };
  const supports = getEndIntervals(x, params.thicknessMm).map((end) => ({ x: end, y, z }));
  return { opening: expandInterval(x, -params.thicknessMm), z, coverX: x, coverY: y, supports };
}

export function layOutDrawers(layout: PlanLayout, section: SectionLayout): void {
  const { params, settings, system, violations } = layout;
  const drawerCount = section.declaration.count ?? params.drawerCount;
  const { opening, z, coverX, coverY, supports } = getDrawerHousing(layout, section);
  const openingWidthMm = getIntervalSize(opening);
  const frontHeightMm = getEqualFrontSizeMm({
    coveredMm: getIntervalSize(coverY),
    frontCount: drawerCount,
    gapMm: settings.frontGapMm,
    system,
  });
  if (isShorter(openingWidthMm, MIN_FRONTED_OPENING_MM)) violations.push('bayTooNarrow');
  if (frontHeightMm < MIN_DRAWER_FRONT_HEIGHT_MM) violations.push('drawersTooLow');
  if (frontHeightMm > MAX_DRAWER_FRONT_HEIGHT_MM) violations.push('drawersTooHigh');

  const box = getDrawerBox({
    openingWidthMm,
    insideDepthMm: getIntervalSize(z),
    frontHeightMm,
    carcassThicknessMm: params.thicknessMm,
    settings,
    system,
  });
  if (!box) {
    violations.push('noSlideFits');
    return;
  }
  if (box.heightMm < MIN_DRAWER_BOX_HEIGHT_MM) violations.push('drawersTooLow');

  layout.drawerStacks.push({
    bay: section.bay,
    opening,
    slots: divideInterval(coverY, drawerCount),
    frontX: fitFront(layout, coverX),
    frontZ: createIntervalFrom(z.end, params.thicknessMm),
    frontHeightMm,
    box,
    supports,
  });
}
