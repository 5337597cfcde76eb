import { randomUUID } from 'node:crypto';

import { getPlanTemplate } from '../../core/catalog';
import { createPlanProject } from '../../core/project';
import { createExampleKitchen } from '../../core/sceneEditor';
import type { ProjectContent } from '../../core/types';

export function createNamedProject(name: string, templateId: string): ProjectContent {
  const options = { itemId: randomUUID(), unit: 'mm' } as const;
  return { ...createPlanProject(getPlanTemplate(templateId), options), name };
}

export function createFreeProjects(): ProjectContent[] {
  return [
    createNamedProject('Study bookcase', 'bookcase'),
    createNamedProject('Bedroom drawers', 'chest-of-drawers'),
  ];
}

export function createProProjects(): ProjectContent[] {
  return [
    { ...createExampleKitchen(randomUUID), name: 'Alder Street kitchen' },
    createNamedProject('Dining room sideboard', 'sideboard'),
    createNamedProject('Guest room wardrobe', 'three-door-wardrobe'),
    createNamedProject('Hall shoe bench', 'shoe-bench'),
    createNamedProject('Living room library', 'library-bookcase'),
    createNamedProject('Nursery dresser', 'double-dresser'),
  ];
}
