import type { StepId } from './assemblySteps';
import { convertToBounds, type ModelDraft } from './modelDraft';
import {
  DEFAULT_HANDLE_CENTERS_MM,
  getDoorHandleHoles,
  getDrawerHandleHoles,
  HANDLE_REACH_HEIGHT_MM,
} from '../../construction';
import { createIntervalFrom, expandInterval, getIntervalSize, type Region } from '../../geometry';
import type { DoorLayout, PlanLayout } from '../layout/types';

const HANDLE_BAR_WIDTH_MM = 14;
const HANDLE_PROJECTION_MM = 28;

/** `holes` spans the two hole centres, on the face of the front. */
function addHandle(draft: ModelDraft, holes: Region, stepId: StepId, motionId: string): void {
  const { position, size } = convertToBounds({
    x: expandInterval(holes.x, HANDLE_BAR_WIDTH_MM / 2),
    y: expandInterval(holes.y, HANDLE_BAR_WIDTH_MM / 2),
    z: createIntervalFrom(holes.z.end, HANDLE_PROJECTION_MM),
  });
  draft.fittings.push({ kind: 'handle', position, size, motionId });
  draft.hardware.push({ typeId: 'handle', stepId, qty: 1 });
}

export function addDrawerHandle(
  draft: ModelDraft,
  { system }: PlanLayout,
  front: Region,
  motionId: string,
): void {
  const [left, right] = getDrawerHandleHoles({
    widthMm: getIntervalSize(front.x),
    heightMm: getIntervalSize(front.y),
    centersMm: DEFAULT_HANDLE_CENTERS_MM[system],
  });
  const x = { start: front.x.start + left.xMm, end: front.x.start + right.xMm };
  const y = createIntervalFrom(front.y.start + left.yMm, 0);
  addHandle(draft, { x, y, z: front.z }, 'drawerFronts', motionId);
}

export function addDoorHandle(
  draft: ModelDraft,
  { system, mountingHeightMm }: PlanLayout,
  { region: door, hingeSide }: DoorLayout,
  motionId: string,
): void {
  const [lower, upper] = getDoorHandleHoles({
    heightMm: getIntervalSize(door.y),
    targetHeightMm: HANDLE_REACH_HEIGHT_MM[system] - mountingHeightMm - door.y.start,
    centersMm: DEFAULT_HANDLE_CENTERS_MM[system],
    system,
  });
  const holeX = hingeSide === 'left' ? door.x.end - lower.xMm : door.x.start + lower.xMm;
  const y = { start: door.y.start + lower.yMm, end: door.y.start + upper.yMm };
  addHandle(draft, { x: createIntervalFrom(holeX, 0), y, z: door.z }, 'doors', motionId);
}
