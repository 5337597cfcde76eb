import { layOutFixedShelves } from './shelfLayout';
import type { PlanLayout, SectionLayout } from './types';
import {
  HANGING_RAIL_CLEARANCE_MM,
  HANGING_RAIL_DROP_MM,
  isShorter,
  MIN_HANGING_HEIGHT_MM,
  MIN_SHELF_SPACING_MM,
  type Figure,
} from '../../construction';
import { expandInterval } from '../../geometry';

/**
 * Puts a rail at each of `railHeightsMm`, under a fixed shelf. Where the section is too low for
 * that shelf, the rail hangs under the section's ceiling instead.
 */
export function layOutHangingRails(
  layout: PlanLayout,
  { bay, opening }: SectionLayout,
  railHeightsMm: readonly Figure[],
): void {
  const { system, params } = layout;
  const dropMm = HANGING_RAIL_DROP_MM[system];
  const x = expandInterval(bay.opening, -HANGING_RAIL_CLEARANCE_MM[system] / 2);
  let floorMm = opening.start;
  for (const railHeightMm of railHeightsMm) {
    const shelfUndersideMm = railHeightMm[system] - layout.mountingHeightMm + dropMm;
    const shelfTopMm = shelfUndersideMm + params.thicknessMm;
    const hasShelf = !isShorter(opening.end - shelfTopMm, MIN_SHELF_SPACING_MM);
    if (hasShelf) layOutFixedShelves(layout, bay, [shelfUndersideMm]);

    const heightMm = (hasShelf ? shelfUndersideMm : opening.end) - dropMm;
    layout.hangingRails.push({ x, heightMm });
    if (isShorter(heightMm - floorMm, MIN_HANGING_HEIGHT_MM)) {
      layout.violations.push('hangingTooLow');
    }
    floorMm = shelfTopMm;
  }
}
