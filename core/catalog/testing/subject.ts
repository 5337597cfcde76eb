import type { ConstructionSettings, ItemModel, ParamKey } from '../../types';
import type { PlanTemplate } from '../planTemplate';
import type { PanelBox } from './boxes';

export interface PlanCase {
  template: PlanTemplate;
  params: Record<ParamKey, number>;
  construction: ConstructionSettings;
}

export interface Subject extends PlanCase {
  model: ItemModel;
  panels: PanelBox[];
  /** The panels that no motion moves. */
  fixedPanels: PanelBox[];
}

/** Yields one message per violation. */
export type Invariant = (subject: Subject) => Iterable<string>;
