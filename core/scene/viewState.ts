import { interpolateNumber } from '../geometry';

/** How a design is shown. It never changes the design. Panel ids come from `getPanelId`. */
export interface SceneViewState {
  hiddenItemIds?: readonly string[];
  selectedItemIds?: readonly string[];
  overlappingItemIds?: readonly string[];
  /** Translucent and never picked, like the preview of a piece that is being drawn. */
  ghostItemIds?: readonly string[];
  hiddenPanelIds?: readonly string[];
  selectedPanelIds?: readonly string[];
  /** Index into `assemblySteps`. That step's parts are highlighted and later ones are ghosts. */
  assemblyStepIndex?: number | null;
  /** How far every door and drawer is open, from 0 to 1. */
  openAmount?: number;
  /** Overrides `openAmount` for single doors and drawers. Keys come from `getMotionKey`. */
  motionAmounts?: Readonly<Record<string, number>>;
  /** How far the panels are moved apart, from 0 to 1. */
  explodeAmount?: number;
}

/** The animated part of a view state. */
export type ModelPose = Required<
  Pick<SceneViewState, 'openAmount' | 'motionAmounts' | 'explodeAmount'>
>;

/** Identifies a door or a drawer within a project. */
export function getMotionKey(itemId: string, motionId: string): string {
  return `${itemId}/${motionId}`;
}

export function getModelPose(viewState: SceneViewState): ModelPose {
  const { openAmount = 0, motionAmounts = {}, explodeAmount = 0 } = viewState;
  return { openAmount, motionAmounts, explodeAmount };
}

export function getMotionAmount(pose: ModelPose, motionKey: string): number {
  return pose.motionAmounts[motionKey] ?? pose.openAmount;
}

export function interpolateModelPose(from: ModelPose, to: ModelPose, fraction: number): ModelPose {
  const motionAmounts: Record<string, number> = {};
  for (const key of Object.keys({ ...from.motionAmounts, ...to.motionAmounts })) {
    motionAmounts[key] = interpolateNumber(
      getMotionAmount(from, key),
      getMotionAmount(to, key),
      fraction,
    );
  }
  return {
    openAmount: interpolateNumber(from.openAmount, to.openAmount, fraction),
    motionAmounts,
    explodeAmount: interpolateNumber(from.explodeAmount, to.explodeAmount, fraction),
  };
}
