import { randomUUID } from 'node:crypto';

import { getPlanTemplate } from '../../core/catalog';
import {
  createBuildProject,
  createCustomBoxItem,
  createPlanItem,
  createPlanProject,
} from '../../core/project';
import type { ProjectContent, SceneItem, Vec3 } from '../../core/types';

export function createNamedProject(name: string, templateId: string): ProjectContent {
  const options = { itemId: randomUUID(), unit: 'mm' } as const;
  return { ...createPlanProject(getPlanTemplate(templateId), options), name };
}

function createCabinet(templateId: string, position: Vec3): SceneItem {
  return {
    ...createPlanItem(getPlanTemplate(templateId), { id: randomUUID(), unit: 'mm' }),
    position,
  };
}

/** One run along the back wall. The positions follow from the plans' default sizes. */
function createKitchenProject(): ProjectContent {
  const project = createBuildProject('mm');
  return {
    ...project,
    name: 'Alder Street kitchen',
    settings: { ...project.settings, room: { widthMm: 3200, depthMm: 2400, heightMm: 2500 } },
    items: [
      createCabinet('pantry', { x: 0, y: 0, z: 0 }),
      createCabinet('kitchen-drawer-base', { x: 600, y: 0, z: 0 }),
      createCabinet('kitchen-base', { x: 1200, y: 0, z: 0 }),
      createCabinet('drawer-door-base', { x: 1800, y: 0, z: 0 }),
      createCabinet('wall-cabinet', { x: 600, y: 1430, z: 0 }),
      createCabinet('wall-cabinet', { x: 1200, y: 1430, z: 0 }),
      createCabinet('wall-cabinet', { x: 1800, y: 1430, z: 0 }),
      createCustomBoxItem({
        id: randomUUID(),
        name: 'Plinth',
        componentKind: 'plinth',
        customBox: { w: 2400, h: 150, d: 18 },
        position: { x: 0, y: 0, z: 510 },
        finishId: 'sage',
      }),
      createCustomBoxItem({
        id: randomUUID(),
        name: 'Worktop',
        componentKind: 'worktop',
        customBox: { w: 1800, h: 30, d: 600 },
        position: { x: 600, y: 870, z: 0 },
        material: 'plywood',
        finishId: 'oak',
      }),
    ],
  };
}

export function createFreeProjects(): ProjectContent[] {
  return [
    createNamedProject('Study bookcase', 'bookcase'),
    createNamedProject('Bedroom drawers', 'chest-of-drawers'),
  ];
}

export function createProProjects(): ProjectContent[] {
  return [
    createKitchenProject(),
    createNamedProject('Dining room sideboard', 'sideboard'),
    createNamedProject('Guest room wardrobe', 'three-door-wardrobe'),
    createNamedProject('Hall shoe bench', 'shoe-bench'),
    createNamedProject('Living room library', 'library-bookcase'),
    createNamedProject('Nursery dresser', 'double-dresser'),
  ];
}
