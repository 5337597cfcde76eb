import { addDoorHandle } from './handles';
import { addScrewedPanel, measureInterval, type ModelDraft } from './modelDraft';
import {
  ALL_EDGES,
  findHingeBoring,
  getHingeCount,
  getScrewCount,
  L1_EDGE,
} from '../../construction';
import type { Material } from '../../types';
import { normalizeMm } from '../../units';
import type { DoorLayout, PlanLayout } from '../layout/types';

const OPEN_ANGLE_DEG = 90;
/** Two doors can hang on one divider, and their handles would meet at a right angle. */
const DIVIDER_OPEN_ANGLE_DEG = 80;

function isHalfOverlay({ overlayMm }: DoorLayout): boolean {
  const boring = findHingeBoring(overlayMm);
  if (!boring) throw new RangeError(`no hinge supports overlayMm ${overlayMm}`);
  return boring.hinge.overlay === 'half';
}

export function addDoors(draft: ModelDraft, layout: PlanLayout, material: Material): void {
  const hasInnerDrawers = layout.drawerStacks.some((stack) => stack.supports.length > 0);
  layout.doors.forEach((door, index) => {
    const { region } = door;
    const motionId = `door${index + 1}`;
    const isOnDivider = isHalfOverlay(door);
    const isHingedLeft = door.hingeSide === 'left';
    const angleDeg = isOnDivider && !hasInnerDrawers ? DIVIDER_OPEN_ANGLE_DEG : OPEN_ANGLE_DEG;
    draft.panels.push({ kind: door.name, region, edges: ALL_EDGES, motionId });
    draft.motions.push({
      id: motionId,
      kind: 'swing',
      // A concealed hinge keeps the door within its own width, as this outer corner does.
      pivot: {
        x: normalizeMm(isHingedLeft ? region.x.start : region.x.end),
        z: normalizeMm(region.z.end),
      },
      angleDeg: isHingedLeft ? -angleDeg : angleDeg,
    });
    draft.hardware.push({
      typeId: isOnDivider ? 'halfOverlayHinge' : 'fullOverlayHinge',
      stepId: 'doors',
      qty: getHingeCount({
        heightMm: measureInterval(region.y),
        widthMm: measureInterval(region.x),
        thicknessMm: layout.params.thicknessMm,
        material,
      }),
    });
    addDoorHandle(draft, layout, door, motionId);
  });
}

export function addBlindCorner(draft: ModelDraft, { blindCorner }: PlanLayout): void {
  if (!blindCorner) return;
  const { post, panel } = blindCorner;
  const qty = 2 * getScrewCount(measureInterval(panel.y));
  addScrewedPanel(draft, { kind: 'cornerPost', region: post, edges: { ...L1_EDGE, l2: true } });
  draft.panels.push({ kind: 'blindPanel', region: panel, edges: ALL_EDGES });
  draft.hardware.push({ typeId: 'shortScrew', stepId: 'blindCorner', qty });
}
