import type { StepId } from './assemblySteps';
import type { HardwareTypeId } from './hardwareTypes';
import { PANEL_TYPES, type PanelKind } from './panelTypes';
import { getScrewCount } from '../../construction';
import { getIntervalSize, type Interval, type Region } from '../../geometry';
import type { BandedEdges, Bounds, Fitting, Groove, Motion } from '../../types';
import { normalizeMm } from '../../units';
import type { BayLayout } from '../layout/types';

/** Within one item, panels of one `kind` have the same `edges` and `grooves`. */
export interface Panel {
  kind: PanelKind;
  region: Region;
  edges: BandedEdges;
  grooves?: Groove[];
  /** Set when the panel's size follows the width of a bay. */
  bay?: BayLayout;
  motionId?: string;
}

export interface HardwareUse {
  typeId: HardwareTypeId;
  stepId: StepId;
  qty: number;
  lengthMm?: number;
}

/** Collects single panels and hardware before they are grouped into an `ItemModel`. */
export interface ModelDraft {
  panels: Panel[];
  hardware: HardwareUse[];
  fittings: Fitting[];
  motions: Motion[];
}

/** The size of `interval` without floating-point error, so that equal panels compare equal. */
export function measureInterval(interval: Interval): number {
  return normalizeMm(getIntervalSize(interval));
}

export function convertToBounds({ x, y, z }: Region): Bounds {
  return {
    position: { x: normalizeMm(x.start), y: normalizeMm(y.start), z: normalizeMm(z.start) },
    size: { x: measureInterval(x), y: measureInterval(y), z: measureInterval(z) },
  };
}

/** Adds a panel that is butt-jointed at both W edges, and the screws of those joints. */
export function addScrewedPanel(draft: ModelDraft, panel: Panel): void {
  const { axes, stepId } = PANEL_TYPES[panel.kind];
  const qty = 2 * getScrewCount(measureInterval(panel.region[axes.width]));
  draft.panels.push(panel);
  draft.hardware.push({ typeId: 'carcassScrew', stepId, qty });
}
