import {
  getOpenAmounts,
  getOpenBox,
  isFront,
  mixColors,
  parseColor,
  type OrientedBox,
  type Rgb,
  type Solid,
} from '../drawing';
import { addVectors, getCenter, scaleVector, subtractVectors } from '../geometry';
import { sceneColors } from '../theme';
import type { ItemModel, Motion, Vec3 } from '../types';
import type { SolidInstance } from './SolidBatch';
import { getMotionAmount, getMotionKey, type ModelPose, type SceneViewState } from './viewState';

/** Everything that an item's instances depend on. Fields are compared by identity. */
export interface ItemAppearance extends Pick<
  SceneViewState,
  'hiddenPanelIds' | 'selectedPanelIds'
> {
  itemId: string;
  model: ItemModel;
  pose: ModelPose;
  tint: keyof typeof TINT_COLORS | null;
  isGhost: boolean;
  assemblyStepIndex: number | null;
}

export interface ItemInstance extends SolidInstance {
  visibility: 'opaque' | 'ghost' | 'hidden';
}

const TINT_COLORS = {
  selection: parseColor(sceneColors.selection),
  overlap: parseColor(sceneColors.overlap),
};
const TINT_STRENGTH = 0.85;
/** Fully exploded, each panel is this much further from the item's centre. */
const EXPLODE_SPREAD = 0.55;
/** Doors and drawers also move forward by this share of the item's depth. */
const EXPLODE_FRONT_TRAVEL = 0.45;

function getExplodeOffset(solid: Solid, solids: readonly Solid[], model: ItemModel): Vec3 {
  const isHandle = solid.fittingKind === 'handle';
  const front = isHandle
    ? solids.find((each) => each.motion === solid.motion && isFront(each))
    : null;
  const fromCenter = subtractVectors((front ?? solid).box.center, getCenter(model.carcassBounds));
  const offset = scaleVector(fromCenter, EXPLODE_SPREAD);
  if (solid.motion || isHandle || isFront(solid)) {
    offset.z += model.carcassBounds.size.z * EXPLODE_FRONT_TRAVEL;
  }
  return offset;
}

function getPosedBox(
  solid: Solid,
  solids: readonly Solid[],
  openAmounts: ReadonlyMap<Motion, number>,
  { model, pose }: ItemAppearance,
): OrientedBox {
  const box = getOpenBox(solid, openAmounts);
  if (pose.explodeAmount === 0) return box;
  const offset = scaleVector(getExplodeOffset(solid, solids, model), pose.explodeAmount);
  return { ...box, center: addVectors(box.center, offset) };
}

/** The step that adds `solid`. What no step names, such as an appliance, comes after them all. */
function findStepIndex({ panel, fittingKind }: Solid, { assemblySteps }: ItemModel): number {
  const stepIndex = assemblySteps.findIndex((step) =>
    panel
      ? step.partIds.includes(panel.part.id)
      : step.hardware.some(({ kind }) => kind === fittingKind),
  );
  return stepIndex === -1 ? assemblySteps.length : stepIndex;
}

function getVisibility(solid: Solid, appearance: ItemAppearance): ItemInstance['visibility'] {
  const { hiddenPanelIds, assemblyStepIndex, model, isGhost } = appearance;
  if (solid.panel && hiddenPanelIds?.includes(solid.panel.id)) return 'hidden';
  const isInLaterStep =
    assemblyStepIndex !== null && findStepIndex(solid, model) > assemblyStepIndex;
  return isGhost || isInLaterStep ? 'ghost' : 'opaque';
}

function getColor(solid: Solid, appearance: ItemAppearance): Rgb {
  const { selectedPanelIds, assemblyStepIndex, model } = appearance;
  const isHighlighted =
    (solid.panel && selectedPanelIds?.includes(solid.panel.id)) ||
    (assemblyStepIndex !== null && findStepIndex(solid, model) === assemblyStepIndex);
  const itemTint = solid.shape === 'box' ? appearance.tint : null;
  const tint = isHighlighted ? 'selection' : itemTint;
  return tint ? mixColors(solid.color, TINT_COLORS[tint], TINT_STRENGTH) : solid.color;
}

export function createItemInstances(
  solids: readonly Solid[],
  appearance: ItemAppearance,
): ItemInstance[] {
  const openAmounts = getOpenAmounts(solids, ({ id }) =>
    getMotionAmount(appearance.pose, getMotionKey(appearance.itemId, id)),
  );
  return solids.map((solid, index) => ({
    solid,
    box: getPosedBox(solid, solids, openAmounts, appearance),
    color: getColor(solid, appearance),
    grainSeed: solid.hasWoodGrain ? index + 1 : 0,
    visibility: getVisibility(solid, appearance),
  }));
}
