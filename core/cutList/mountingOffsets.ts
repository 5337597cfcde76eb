import type { Axis, Bounds, Part, PartRole, Unit } from '../types';
import { formatLengthValue, normalizeMm } from '../units';
import { CUT_PRECISION } from './formatSizes';
import type { CutPart } from './types';

const ABOVE_SIDE_ENDS = "above the sides' lower ends";

/** The roles whose position must be marked out, and how it is measured. */
const MEASUREMENTS: Partial<Record<PartRole, { axis: Axis; face: string; reference: string }>> = {
  fixedShelf: { axis: 'y', face: 'Underside', reference: ABOVE_SIDE_ENDS },
  drawerSide: { axis: 'y', face: 'Lower edge', reference: ABOVE_SIDE_ENDS },
  divider: { axis: 'x', face: 'Left face', reference: 'from the outside of the left side' },
};

export function listMountingOffsets({ role, panelBounds }: Part, carcassBounds: Bounds): number[] {
  const axis = MEASUREMENTS[role]?.axis;
  if (!axis) return [];
  const offsetsMm = panelBounds.map(({ position }) =>
    normalizeMm(position[axis] - carcassBounds.position[axis]),
  );
  return [...new Set(offsetsMm)].sort((first, second) => first - second);
}

/** "Underside at 268, 456 mm above the sides' lower ends"; null for a part without offsets. */
export function describeMountingOffsets(
  { role, mountingOffsetsMm }: CutPart,
  unit: Unit,
): string | null {
  const measurement = MEASUREMENTS[role];
  if (!measurement) return null;
  const values = mountingOffsetsMm.map((offsetMm) =>
    formatLengthValue(offsetMm, unit, CUT_PRECISION),
  );
  return `${measurement.face} at ${values.join(', ')} ${unit} ${measurement.reference}`;
}
