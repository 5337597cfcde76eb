import { convertToBounds, measureInterval, type ModelDraft } from './modelDraft';
import { getLegCount, getWallAnchorCount, HANGING_RAIL_DIAMETER_MM } from '../../construction';
import {
  createIntervalAround,
  expandInterval,
  getEndIntervals,
  getMidpoint,
  type Interval,
} from '../../geometry';
import type { PlanLayout } from '../layout/types';

const LEG_WIDTH_MM = 40;
const LEG_SIDE_INSET_MM = 25;
/** Leaves room for a kitchen plinth, at its setback, in front of the legs. */
const LEG_FRONT_INSET_MM = 60;

function addLegs(draft: ModelDraft, { carcass, params }: PlanLayout): void {
  const { body } = carcass;
  const legCount = getLegCount(params.widthMm);
  const y = { start: 0, end: body.y.start };
  const rows = getEndIntervals(expandInterval(body.z, -LEG_FRONT_INSET_MM), LEG_WIDTH_MM);
  const insetX = expandInterval(body.x, -LEG_SIDE_INSET_MM);
  const columns: Interval[] = getEndIntervals(insetX, LEG_WIDTH_MM);
  if (legCount > rows.length * columns.length) {
    columns.push(createIntervalAround(getMidpoint(body.x), LEG_WIDTH_MM));
  }
  for (const x of columns) {
    for (const z of rows) draft.fittings.push({ kind: 'leg', ...convertToBounds({ x, y, z }) });
  }
  draft.hardware.push({ typeId: 'leg', stepId: 'legs', qty: legCount });
}

/** Adds what the unit stands on or hangs from, and what keeps it from tipping. */
export function addMounting(draft: ModelDraft, layout: PlanLayout): void {
  const { structure, params, carcass } = layout;
  if (structure.base === 'wall') {
    const uprightCount = params.bayCount + 1;
    draft.hardware.push({ typeId: 'wallBracket', stepId: 'wallBrackets', qty: uprightCount });
    return;
  }
  if (structure.base === 'legs') addLegs(draft, layout);
  const qty = getWallAnchorCount(params.widthMm, carcass.outer.y.end);
  if (qty > 0) draft.hardware.push({ typeId: 'wallAnchor', stepId: 'wallAnchors', qty });
}

export function addHangingRails(draft: ModelDraft, { hangingRails, carcass }: PlanLayout): void {
  const z = createIntervalAround(getMidpoint(carcass.inner.z), HANGING_RAIL_DIAMETER_MM);
  for (const { x, heightMm } of hangingRails) {
    const y = createIntervalAround(heightMm, HANGING_RAIL_DIAMETER_MM);
    draft.fittings.push({ kind: 'hangingRail', ...convertToBounds({ x, y, z }) });
    draft.hardware.push(
      { typeId: 'hangingRail', stepId: 'hangingRails', qty: 1, lengthMm: measureInterval(x) },
      { typeId: 'railSupport', stepId: 'hangingRails', qty: 2 },
    );
  }
}

export function addOven(draft: ModelDraft, { ovenNiche }: PlanLayout): void {
  if (!ovenNiche) return;
  draft.fittings.push({ kind: 'placeholder', finishId: 'graphite', ...convertToBounds(ovenNiche) });
}
