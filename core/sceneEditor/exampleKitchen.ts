import { getPlanTemplate } from '../catalog';
import { createPlanItem } from '../project';
import type { ProjectContent, Unit } from '../types';
import { addComponent, componentPresets } from './components';
import { addPlanItem, replaceItems } from './itemEdits';
import { placeAgainstWall } from './placement';
import { createRoomProject } from './room';

/** An L-shaped kitchen of nine cabinets, made with the same edits as a maker would make. */
export function createExampleKitchen(createId: () => string, unit: Unit = 'mm'): ProjectContent {
  let content = createRoomProject(unit);
  const getContext = () => ({ content, selectedId: null, unit, createId });
  function addPlans(...templateIds: string[]) {
    for (const id of templateIds) {
      content = addPlanItem(getContext(), createPlanItem(getPlanTemplate(id), { id, unit }));
    }
  }

  addPlans('blind-corner-left', 'sink-base', 'kitchen-drawer-base', 'pantry');
  addPlans('wall-cabinet', 'wall-cabinet', 'wall-cabinet');

  addPlans('kitchen-base');
  const newestItem = content.items.at(-1);
  const movedItem = newestItem && placeAgainstWall(content, newestItem, 'left');
  if (movedItem) content = replaceItems(content, [movedItem]);
  addPlans('kitchen-drawer-base');

  const { endPanel, worktop, plinth } = componentPresets;
  for (const preset of [endPanel, worktop, plinth]) {
    content = addComponent(getContext(), preset);
  }
  return content;
}
