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
  const getContext = (selectedId: string | null = null) => ({
    content,
    selectedId,
    unit,
    createId,
  });
  function addPlan(templateId: string, selectedId?: string) {
    const item = createPlanItem(getPlanTemplate(templateId), { id: templateId, unit });
    content = addPlanItem(getContext(selectedId), item);
    return content.items.at(-1) ?? item;
  }

  addPlan('blind-corner-left');
  addPlan('sink-base');
  const drawerBase = addPlan('kitchen-drawer-base');
  addPlan('pantry');

  const firstOfReturn = addPlan('kitchen-base');
  content = replaceItems(content, [
    placeAgainstWall(content, firstOfReturn, 'left') ?? firstOfReturn,
  ]);
  addPlan('kitchen-drawer-base');

  const { endPanel, worktop, plinth } = componentPresets;
  for (const preset of [endPanel, worktop, worktop, plinth, plinth]) {
    content = addComponent(getContext(), preset);
  }

  addPlan('wall-cabinet', drawerBase.id);
  addPlan('wall-cabinet');
  addPlan('wall-cabinet');
  return content;
}
