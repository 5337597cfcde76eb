import type { BayLayout, PlanLayout, SectionLayout } from './types';
import {
  floorToStep,
  getShelfSpacing,
  isShorter,
  MAX_HEIGHT_WITHOUT_FIXED_SHELF_MM,
  MIN_SHELF_SPACING_MM,
  OPEN_SHELF_SETBACK_MM,
  SHELF_LENGTH_CLEARANCE_MM,
  SHELF_SETBACK_BEHIND_DOOR_MM,
  SIZE_STEP_MM,
} from '../../construction';
import { createIntervalFrom, expandInterval, getIntervalSize } from '../../geometry';

export function layOutFixedShelves(
  layout: PlanLayout,
  bay: BayLayout,
  undersidesMm: number[],
): void {
  if (undersidesMm.length === 0) return;
  const { z } = layout.carcass.inner;
  layout.shelfStacks.push({ kind: 'fixedShelf', bay, x: bay.opening, z, undersidesMm });
}

function layOutAdjustableShelves(
  layout: PlanLayout,
  { bay, declaration }: SectionLayout,
  undersidesMm: number[],
): void {
  if (undersidesMm.length === 0) return;
  const { system, carcass } = layout;
  const setback = declaration.door ? SHELF_SETBACK_BEHIND_DOOR_MM : OPEN_SHELF_SETBACK_MM;
  const depthMm = getIntervalSize(carcass.inner.z) - setback[system];
  layout.shelfStacks.push({
    kind: declaration.door ? 'shelf' : 'openShelf',
    bay,
    x: expandInterval(bay.opening, -SHELF_LENGTH_CLEARANCE_MM[system] / 2),
    z: createIntervalFrom(carcass.inner.z.start, floorToStep(depthMm, SIZE_STEP_MM[system])),
    undersidesMm,
  });
}

/** Spaces `shelfCount` shelves evenly. With 0 it only checks the section's clear height. */
export function layOutShelves(
  layout: PlanLayout,
  section: SectionLayout,
  shelfCount: number,
): void {
  const { params, system, structure } = layout;
  const { bay, declaration, opening } = section;
  const spacing = getShelfSpacing({
    openingMm: getIntervalSize(opening),
    shelfCount,
    thicknessMm: params.thicknessMm,
    system,
  });
  const minSpacingMm = structure.minShelfSpacingMm ?? MIN_SHELF_SPACING_MM;
  if (isShorter(Math.min(...spacing.spacingsMm), minSpacingMm)) {
    layout.violations.push('shelvesTooClose');
  }

  const undersidesMm = spacing.undersidesMm.map((offsetMm) => opening.start + offsetMm);
  if (declaration.content === 'fixedShelves') {
    layOutFixedShelves(layout, bay, undersidesMm);
    return;
  }
  const hasFixedShelf = bay.declaration.sections.length > 1;
  if (!hasFixedShelf && params.heightMm > MAX_HEIGHT_WITHOUT_FIXED_SHELF_MM) {
    layOutFixedShelves(layout, bay, undersidesMm.splice(Math.floor(shelfCount / 2), 1));
  }
  layOutAdjustableShelves(layout, section, undersidesMm);
}
