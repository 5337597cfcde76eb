import { getMountingHeightMm, getPlanTemplate } from '../../catalog';
import { createBuildProject, createPlanItem, generateDesign, MAX_NAME_LENGTH } from '../../project';
import type { ProjectContent, SceneItem, Unit } from '../../types';
import { createCutList } from '../createCutList';
import type { CutList } from '../types';

const KITCHEN_PLAN_IDS = [
  'pantry',
  'kitchen-drawer-base',
  'sink-base',
  'kitchen-base',
  'drawer-door-base',
];

export const LONG_NAME = 'Tall larder beside the fridge for the Fernández-Okonkwo family, '
  .repeat(2)
  .slice(0, MAX_NAME_LENGTH - 1)
  .concat('s');

export function createSampleProject(items: SceneItem[], unit: Unit = 'mm'): ProjectContent {
  return { ...createBuildProject(unit), name: 'Kitchen', items };
}

/** A row of `itemCount` kitchen units that touch side to side. */
export function createKitchenProject(itemCount: number, unit: Unit = 'mm'): ProjectContent {
  let nextX = 0;
  const items = Array.from({ length: itemCount }, (_, index) => {
    const template = getPlanTemplate(KITCHEN_PLAN_IDS[index % KITCHEN_PLAN_IDS.length] ?? '');
    const item = createPlanItem(template, { id: `item-${index}`, unit });
    const position = { x: nextX, y: getMountingHeightMm(template, unit), z: 0 };
    nextX += item.params.widthMm ?? 0;
    return { ...item, position };
  });
  return createSampleProject(items, unit);
}

export function createSampleCutList(content: ProjectContent): CutList {
  return createCutList(generateDesign(content), content.settings.construction);
}
