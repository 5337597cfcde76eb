import { addScrewedPanel, measureInterval, type ModelDraft } from './modelDraft';
import {
  BACK_GROOVE_DEPTH_MM,
  BACK_INSET_MM,
  getScrewCount,
  L1_EDGE,
  L2_EDGE,
  NO_EDGES,
  PINS_PER_SHELF,
  PLINTH_SETBACK_MM,
  RAIL_WIDTH_MM,
  UPRIGHT_RAIL_WIDTH_MM,
} from '../../construction';
import { createIntervalFrom, createIntervalTo, type Interval } from '../../geometry';
import type { BandedEdges, Groove } from '../../types';
import type { PlanLayout } from '../layout/types';

function getBackGrooves({ structure, settings, system }: PlanLayout): Groove[] {
  if (structure.back !== 'grooved') return [];
  const offsetMm = BACK_INSET_MM[system];
  const depthMm = BACK_GROOVE_DEPTH_MM[system];
  return [{ edge: 'l2', offsetMm, widthMm: settings.backThicknessMm, depthMm }];
}

/** The front edge, and the rear one of a unit that can stand away from the wall. */
function getOuterEdges({ structure }: PlanLayout): BandedEdges {
  return { ...L1_EDGE, l2: structure.back === 'none' || structure.back === 'panel' };
}

/** The front edge, and the rear one when nothing is behind it. */
function getInnerEdges({ structure }: PlanLayout): BandedEdges {
  return { ...L1_EDGE, l2: structure.back === 'none' };
}

function addSide(
  draft: ModelDraft,
  layout: PlanLayout,
  kind: 'side' | 'innerSide',
  startMm: number,
): void {
  const { structure, carcass, params } = layout;
  draft.panels.push({
    kind,
    region: { ...carcass.body, x: createIntervalFrom(startMm, params.thicknessMm) },
    edges: {
      ...getOuterEdges(layout),
      w1: structure.top !== 'overlay' && !structure.isUnderWorktop,
      w2: structure.base === 'wall',
    },
    grooves: getBackGrooves(layout),
  });
}

function addTop(draft: ModelDraft, layout: PlanLayout): void {
  const { outer, inner } = layout.carcass;
  const { thicknessMm, depthMm, bayCount } = layout.params;
  const { x } = inner;
  const y = createIntervalTo(outer.y.end, thicknessMm);
  const edges = getOuterEdges(layout);
  const grooves = getBackGrooves(layout);

  switch (layout.structure.top) {
    case 'inset':
      addScrewedPanel(draft, { kind: 'top', region: { x, y, z: outer.z }, edges, grooves });
      break;
    case 'overlay': {
      const allVisible = { ...edges, w1: true, w2: true };
      const region = { ...outer, y };
      const qty = (bayCount + 1) * getScrewCount(measureInterval(layout.carcass.body.z));
      draft.panels.push({ kind: 'overlayTop', region, edges: allVisible, grooves });
      draft.hardware.push({ typeId: 'shortScrew', stepId: 'overlayTop', qty });
      break;
    }
    case 'flatRails': {
      const railWidthMm = RAIL_WIDTH_MM[layout.system];
      const front = { x, y, z: createIntervalTo(depthMm, railWidthMm) };
      const rear = { x, y, z: createIntervalFrom(0, railWidthMm) };
      addScrewedPanel(draft, { kind: 'frontRail', region: front, edges });
      addScrewedPanel(draft, { kind: 'rearRail', region: rear, edges, grooves });
      break;
    }
    case 'uprightRail': {
      const railWidthMm = UPRIGHT_RAIL_WIDTH_MM[layout.system];
      const z = createIntervalTo(depthMm, thicknessMm);
      const region = { x, y: createIntervalTo(outer.y.end, railWidthMm), z };
      addScrewedPanel(draft, { kind: 'uprightRail', region, edges: L2_EDGE });
    }
  }
}

/** Adds a bottom that spans `x`, with the plinth under it. */
function addBottom(draft: ModelDraft, layout: PlanLayout, x: Interval): void {
  const { body, coverY } = layout.carcass;
  const { thicknessMm, bayCount } = layout.params;
  addScrewedPanel(draft, {
    kind: 'bottom',
    region: { x, y: createIntervalFrom(coverY.start, thicknessMm), z: body.z },
    edges: getOuterEdges(layout),
    grooves: getBackGrooves(layout),
  });
  if (layout.structure.base !== 'plinth') return;

  const setbackMm = PLINTH_SETBACK_MM[layout.system];
  const y = { start: body.y.start, end: coverY.start };
  const front = { x, y, z: createIntervalTo(body.z.end - setbackMm, thicknessMm) };
  addScrewedPanel(draft, { kind: 'plinth', region: front, edges: NO_EDGES });
  // Dividers stand on the bottom, which then needs support at the rear too.
  if (bayCount > 1) {
    const rear = { x, y, z: createIntervalFrom(setbackMm, thicknessMm) };
    addScrewedPanel(draft, { kind: 'rearPlinth', region: rear, edges: NO_EDGES });
  }
}

function addDivider(draft: ModelDraft, layout: PlanLayout, startMm: number): void {
  const { structure, carcass, params } = layout;
  const region = { ...carcass.inner, x: createIntervalFrom(startMm, params.thicknessMm) };
  const qty = getScrewCount(measureInterval(region.z));
  draft.panels.push({ kind: 'divider', region, edges: getInnerEdges(layout) });
  draft.hardware.push({ typeId: 'carcassScrew', stepId: 'dividers', qty });
  // An overlay top counts its own screws, for every upright.
  if (structure.top !== 'overlay') {
    const stepId = structure.top === 'inset' ? 'insetTop' : 'topRails';
    draft.hardware.push({ typeId: 'carcassScrew', stepId, qty });
  }
}

export function addCarcass(draft: ModelDraft, layout: PlanLayout): void {
  const { bays, carcass } = layout;
  const dividerStartsMm = bays.slice(0, -1).map((bay) => bay.opening.end);
  const pedestals = bays.filter((bay) => !bay.declaration.isKneeSpace);
  addSide(draft, layout, 'side', 0);
  addSide(draft, layout, 'side', carcass.inner.x.end);
  addTop(draft, layout);

  if (pedestals.length < bays.length) {
    // No bottom crosses a knee space, so every upright reaches the floor.
    for (const startMm of dividerStartsMm) addSide(draft, layout, 'innerSide', startMm);
    for (const pedestal of pedestals) addBottom(draft, layout, pedestal.opening);
  } else {
    addBottom(draft, layout, carcass.inner.x);
    for (const startMm of dividerStartsMm) addDivider(draft, layout, startMm);
  }
}

export function addShelves(draft: ModelDraft, layout: PlanLayout): void {
  const edges = getInnerEdges(layout);
  for (const { kind, bay, x, z, undersidesMm } of layout.shelfStacks) {
    for (const undersideMm of undersidesMm) {
      const y = createIntervalFrom(undersideMm, layout.params.thicknessMm);
      const panel = { kind, region: { x, y, z }, edges, bay };
      if (kind === 'fixedShelf') {
        addScrewedPanel(draft, panel);
      } else {
        draft.panels.push(panel);
        draft.hardware.push({ typeId: 'shelfPin', stepId: 'shelves', qty: PINS_PER_SHELF });
      }
    }
  }
}
