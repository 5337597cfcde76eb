import { addDrawerHandle } from './handles';
import { addScrewedPanel, type ModelDraft } from './modelDraft';
import {
  ALL_EDGES,
  DRAWER_BOX_CLEARANCE_MM,
  DRAWER_GROOVE_DEPTH_MM,
  L1_EDGE,
  NO_EDGES,
  SCREWS_PER_FRONT,
} from '../../construction';
import {
  createIntervalAround,
  createIntervalFrom,
  createIntervalTo,
  getEndIntervals,
  getMidpoint,
  type Interval,
} from '../../geometry';
import type { Groove } from '../../types';
import type { DrawerStack, PlanLayout } from '../layout/types';

/** How far an open drawer is drawn out, as a fraction of its slide's length. */
const OPEN_TRAVEL_RATIO = 0.7;

interface Drawer {
  stack: DrawerStack;
  slot: Interval;
  motionId: string;
}

function addDrawerBox(draft: ModelDraft, layout: PlanLayout, drawer: Drawer): void {
  const { params, settings, system } = layout;
  const { stack, slot, motionId } = drawer;
  const { box, bay } = stack;
  const centerX = getMidpoint(stack.opening);
  const outsideX = createIntervalAround(centerX, box.outsideWidthMm);
  const insideX = createIntervalAround(centerX, box.insideWidthMm);
  const outsideZ = createIntervalTo(stack.frontZ.start, box.lengthMm);
  const lowerEdgeMm = slot.start + params.thicknessMm + DRAWER_BOX_CLEARANCE_MM;
  const y = createIntervalFrom(lowerEdgeMm, box.heightMm);
  const edges = L1_EDGE;
  const grooves: Groove[] = [
    {
      edge: 'l2',
      offsetMm: box.bottomRecessMm,
      widthMm: settings.backThicknessMm,
      depthMm: DRAWER_GROOVE_DEPTH_MM[system],
    },
  ];

  for (const x of getEndIntervals(outsideX, box.thicknessMm)) {
    const region = { x, y, z: outsideZ };
    draft.panels.push({ kind: 'drawerSide', region, edges, grooves, motionId });
  }
  for (const z of getEndIntervals(outsideZ, box.thicknessMm)) {
    const region = { x: insideX, y, z };
    addScrewedPanel(draft, { kind: 'drawerEnd', region, edges, grooves, bay, motionId });
  }
  const bottom = {
    x: createIntervalAround(centerX, box.bottomWidthMm),
    y: createIntervalFrom(lowerEdgeMm + box.bottomRecessMm, settings.backThicknessMm),
    z: createIntervalAround(getMidpoint(outsideZ), box.bottomLengthMm),
  };
  draft.panels.push({ kind: 'drawerBottom', region: bottom, edges: NO_EDGES, bay, motionId });
}

function addDrawer(draft: ModelDraft, layout: PlanLayout, drawer: Drawer): void {
  const { stack, slot, motionId } = drawer;
  const { box } = stack;
  const y = createIntervalAround(getMidpoint(slot), stack.frontHeightMm);
  const front = { x: stack.frontX, y, z: stack.frontZ };
  const slideTypeId = layout.settings.slideMount === 'side' ? 'sideMountSlide' : 'undermountSlide';
  const travelMm = Math.round(box.slideLengthMm * OPEN_TRAVEL_RATIO);

  draft.panels.push({ kind: 'drawerFront', region: front, edges: ALL_EDGES, motionId });
  draft.motions.push({ id: motionId, kind: 'slide', travelMm });
  draft.hardware.push(
    { typeId: slideTypeId, stepId: 'drawerFronts', qty: 1, lengthMm: box.slideLengthMm },
    { typeId: 'shortScrew', stepId: 'drawerFronts', qty: SCREWS_PER_FRONT },
  );
  addDrawerHandle(draft, layout, front, motionId);
  addDrawerBox(draft, layout, drawer);
}

export function addDrawers(draft: ModelDraft, layout: PlanLayout): void {
  let drawerCount = 0;
  for (const stack of layout.drawerStacks) {
    for (const region of stack.supports) {
      addScrewedPanel(draft, { kind: 'drawerSupport', region, edges: L1_EDGE });
    }
    for (const slot of stack.slots) {
      drawerCount += 1;
      addDrawer(draft, layout, { stack, slot, motionId: `drawer${drawerCount}` });
    }
  }
}
