import { addScrewedPanel, measureInterval, type ModelDraft } from './modelDraft';
import {
  BACK_ENGAGEMENT_MM,
  DESK_REAR_PANEL_HEIGHT_MM,
  floorToStep,
  getScrewCount,
  L1_EDGE,
  L2_EDGE,
  MAX_PART_WIDTH_MM,
  NO_EDGES,
  RAIL_WIDTH_MM,
  SIZE_STEP_MM,
} from '../../construction';
import {
  createIntervalFrom,
  createIntervalTo,
  expandInterval,
  type Interval,
} from '../../geometry';
import type { PlanLayout } from '../layout/types';

function fitsAcrossSheet(interval: Interval): boolean {
  return measureInterval(interval) <= MAX_PART_WIDTH_MM;
}

/** Splits `x` behind dividers into the fewest pieces that fit across a sheet. */
function splitBehindDividers({ bays, params, system }: PlanLayout, x: Interval): Interval[] {
  const seamOffsetMm = floorToStep(params.thicknessMm / 2, SIZE_STEP_MM[system]);
  const seamsMm = bays.slice(0, -1).map((bay) => bay.opening.end + seamOffsetMm);
  let piece = createIntervalFrom(x.start, 0);
  const pieces = [piece];
  for (const end of [...seamsMm, x.end]) {
    if (fitsAcrossSheet({ start: piece.start, end })) {
      piece.end = end;
    } else {
      piece = { start: piece.end, end };
      pieces.push(piece);
    }
  }
  return pieces;
}

/** One row of screws per divider and fixed shelf, and a second row along each seam. */
function addBackScrews(draft: ModelDraft, layout: PlanLayout, seamCount: number): void {
  const rowCount = layout.bays.length - 1 + seamCount;
  let qty = rowCount * getScrewCount(measureInterval(layout.carcass.inner.y));
  for (const { kind, x, undersidesMm } of layout.shelfStacks) {
    if (kind === 'fixedShelf') qty += undersidesMm.length * getScrewCount(measureInterval(x));
  }
  if (qty > 0) draft.hardware.push({ typeId: 'shortScrew', stepId: 'back', qty });
}

function addGroovedBack(draft: ModelDraft, layout: PlanLayout): void {
  const { carcass, ovenNiche, settings, system } = layout;
  const fullX = expandInterval(carcass.inner.x, BACK_ENGAGEMENT_MM[system]);
  const fullY = expandInterval(carcass.inner.y, BACK_ENGAGEMENT_MM[system]);
  const z = createIntervalTo(carcass.inner.z.start, settings.backThicknessMm);
  // A wide, low back stays in one piece, with its length along the carcass's width.
  const kind = !fitsAcrossSheet(fullX) && fitsAcrossSheet(fullY) ? 'wideBack' : 'back';
  const columns = kind === 'wideBack' ? [fullX] : splitBehindDividers(layout, fullX);
  const rows = ovenNiche
    ? [
        { start: fullY.start, end: ovenNiche.y.start },
        { start: ovenNiche.y.end, end: fullY.end },
      ]
    : [fullY];
  for (const y of rows) {
    for (const x of columns) draft.panels.push({ kind, region: { x, y, z }, edges: NO_EDGES });
  }
  addBackScrews(draft, layout, columns.length - 1);
}

function addRearRails(draft: ModelDraft, { structure, carcass, params, system }: PlanLayout): void {
  const { x, y } = carcass.inner;
  const z = createIntervalFrom(0, params.thicknessMm);
  const topMm = structure.top === 'uprightRail' ? carcass.outer.y.end : y.end;
  const upper = { x, y: createIntervalTo(topMm, RAIL_WIDTH_MM[system]), z };
  const lower = { x, y: createIntervalFrom(y.start, RAIL_WIDTH_MM[system]), z };
  addScrewedPanel(draft, { kind: 'upperBrace', region: upper, edges: L2_EDGE });
  addScrewedPanel(draft, { kind: 'lowerBrace', region: lower, edges: L1_EDGE });
}

function addRearPanels(draft: ModelDraft, { bays, carcass, params, system }: PlanLayout): void {
  const z = createIntervalFrom(0, params.thicknessMm);
  for (const { declaration, opening: x } of bays) {
    if (declaration.isKneeSpace) {
      const y = createIntervalTo(carcass.inner.y.end, DESK_REAR_PANEL_HEIGHT_MM[system]);
      addScrewedPanel(draft, { kind: 'rearPanel', region: { x, y, z }, edges: L2_EDGE });
    } else {
      const { y } = carcass.inner;
      const qty = 2 * getScrewCount(measureInterval(y));
      draft.panels.push({ kind: 'pedestalBack', region: { x, y, z }, edges: NO_EDGES });
      draft.hardware.push({ typeId: 'carcassScrew', stepId: 'bracing', qty });
    }
  }
}

export function addBack(draft: ModelDraft, layout: PlanLayout): void {
  const { back } = layout.structure;
  if (back === 'grooved') addGroovedBack(draft, layout);
  if (back === 'rails') addRearRails(draft, layout);
  if (back === 'panel') addRearPanels(draft, layout);
}
