import { defineFigure, roundToStep, type MeasurementSystem } from '../../construction';
import type { Region } from '../../geometry';
import type { Axis } from '../../types';
import { LENGTH_TOLERANCE_MM } from '../../units';
import type { Surroundings } from '../gaps';
import { areRegionsFacing } from '../itemBox';

/** A coordinate that snaps to nothing is a multiple of this. */
const GRID_STEP_MM = defineFigure(10, 1 / 4);

export interface SnapOptions extends Surroundings {
  toleranceMm: number;
  system: MeasurementSystem;
}

export interface Snap {
  offsetMm: number;
  /** The coordinate that was snapped to, and the item or room that has it. Null on the grid. */
  target: { coordinateMm: number; region: Region } | null;
}

/**
 * How far to move `region` along `axis`. Contact with a wall, the floor or a facing item wins over
 * an edge that is only in line with another item's.
 */
export function snapAlongAxis(region: Region, axis: Axis, options: SnapOptions): Snap {
  const { regions, roomRegion, toleranceMm, system } = options;
  const { start, end } = region[axis];
  const minOffsetMm = Math.max(-toleranceMm, (roomRegion?.[axis].start ?? -Infinity) - start);
  const maxOffsetMm = Math.min(toleranceMm, (roomRegion?.[axis].end ?? Infinity) - end);
  const contacts: Snap[] = [];
  const alignments: Snap[] = [];

  function addCandidate(snaps: Snap[], edgeMm: number, coordinateMm: number, target: Region) {
    const offsetMm = coordinateMm - edgeMm;
    if (offsetMm < minOffsetMm - LENGTH_TOLERANCE_MM) return;
    if (offsetMm > maxOffsetMm + LENGTH_TOLERANCE_MM) return;
    snaps.push({ offsetMm, target: { coordinateMm, region: target } });
  }

  if (roomRegion) {
    addCandidate(contacts, start, roomRegion[axis].start, roomRegion);
    addCandidate(contacts, end, roomRegion[axis].end, roomRegion);
  } else if (axis === 'y') {
    addCandidate(contacts, start, 0, region);
  }
  for (const other of regions) {
    const edges = other[axis];
    if (edges.start > end + toleranceMm || edges.end < start - toleranceMm) continue;
    addCandidate(alignments, start, edges.start, other);
    addCandidate(alignments, end, edges.end, other);
    if (areRegionsFacing(region, other, axis, toleranceMm)) {
      addCandidate(contacts, start, edges.end, other);
      addCandidate(contacts, end, edges.start, other);
    }
  }

  const snaps = contacts.length > 0 ? contacts : alignments;
  if (snaps.length === 0) {
    return { offsetMm: roundToStep(start, GRID_STEP_MM[system]) - start, target: null };
  }
  return snaps.reduce((a, b) => (Math.abs(b.offsetMm) < Math.abs(a.offsetMm) ? b : a));
}
