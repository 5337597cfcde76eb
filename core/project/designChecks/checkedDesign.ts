import {
  findPlanTemplate,
  findValidLayout,
  type PlanLayout,
  type PlanTemplate,
} from '../../catalog';
import type { ProjectSettings, SceneItem } from '../../types';

/** A buildable plan item, with the layout that the checks measure. */
export interface CheckedDesign {
  item: SceneItem;
  settings: ProjectSettings;
  template: PlanTemplate;
  layout: PlanLayout;
}

/** Null for a custom box and for an item that cannot be built. */
export function createCheckedDesign(
  item: SceneItem,
  settings: ProjectSettings,
): CheckedDesign | null {
  const template = findPlanTemplate(item.templateId);
  if (!template) return null;
  const layout = findValidLayout(template, item.params, settings.construction);
  return layout && { item, settings, template, layout };
}
