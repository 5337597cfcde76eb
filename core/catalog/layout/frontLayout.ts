import type { PlanLayout } from './types';
import { getEqualFrontSizeMm } from '../../construction';
import { createIntervalAround, getIntervalSize, getMidpoint, type Interval } from '../../geometry';

/** The extent of one front centred in `cover`, with half a gap at each end. */
export function fitFront({ settings, system }: PlanLayout, cover: Interval): Interval {
  const sizeMm = getEqualFrontSizeMm({
    coveredMm: getIntervalSize(cover),
    frontCount: 1,
    gapMm: settings.frontGapMm,
    system,
  });
  return createIntervalAround(getMidpoint(cover), sizeMm);
}
