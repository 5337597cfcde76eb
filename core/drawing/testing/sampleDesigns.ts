import { getPlanTemplate } from '../../catalog';
import {
  createBuildProject,
  createCustomBoxItem,
  createPlanItem,
  generateDesign,
} from '../../project';
import type { CustomBox, Design, Room, SceneItem } from '../../types';

const GRID_PITCH_MM = { x: 600, z: 1500 };

export function createSampleItem(templateId: string, changes: Partial<SceneItem> = {}): SceneItem {
  const item = createPlanItem(getPlanTemplate(templateId), { id: templateId, unit: 'mm' });
  return { ...item, ...changes, params: { ...item.params, ...changes.params } };
}

export function createSampleBox(
  id: string,
  customBox: CustomBox,
  changes: Partial<SceneItem> = {},
): SceneItem {
  return { ...createCustomBoxItem({ id, name: id, customBox }), ...changes };
}

export function createSampleDesign(items: SceneItem[], room: Room | null = null): Design {
  return generateDesign({ items, settings: { ...createBuildProject('mm').settings, room } });
}

/** Rows of base cabinets that touch side to side. */
export function createCabinetGrid(itemCount: number): SceneItem[] {
  const columnCount = Math.ceil(Math.sqrt(2 * itemCount));
  return Array.from({ length: itemCount }, (_, index) => {
    const x = (index % columnCount) * GRID_PITCH_MM.x;
    const z = Math.floor(index / columnCount) * GRID_PITCH_MM.z;
    return createSampleItem('base-cabinet', { id: `cabinet-${index}`, position: { x, y: 0, z } });
  });
}
