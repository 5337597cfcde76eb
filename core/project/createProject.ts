import { getDefaultParams, type PlanTemplate } from '../catalog';
import { getDefaultConstructionSettings } from '../construction';
import { ORIGIN } from '../geometry';
import type { CustomBox, ProjectContent, SceneItem, Unit } from '../types';
import { SCHEMA_VERSION } from './limits';

export interface CustomBoxItemOptions extends Partial<
  Pick<
    SceneItem,
    'componentKind' | 'grainAxis' | 'position' | 'rotationY' | 'material' | 'finishId'
  >
> {
  id: string;
  name: string;
  customBox: CustomBox;
}

/** An item at the origin with the plan's defaults for `unit`. */
export function createPlanItem(
  template: PlanTemplate,
  { id, unit }: { id: string; unit: Unit },
): SceneItem {
  return {
    id,
    name: template.name,
    templateId: template.id,
    generatorVersion: template.generatorVersion,
    params: getDefaultParams(template, unit),
    customBox: null,
    position: ORIGIN,
    rotationY: 0,
    material: template.material,
    finishId: template.finishId,
    frontMaterial: template.frontMaterial,
    frontFinishId: template.frontFinishId,
    partOverrides: {},
    hidden: false,
  };
}

/** Defaults to white melamine at the origin. */
export function createCustomBoxItem({
  position = ORIGIN,
  rotationY = 0,
  material = 'melamine',
  finishId = 'white',
  ...fields
}: CustomBoxItemOptions): SceneItem {
  return {
    ...fields,
    templateId: null,
    generatorVersion: null,
    params: {},
    position,
    rotationY,
    material,
    finishId,
    frontMaterial: material,
    frontFinishId: finishId,
    partOverrides: {},
    hidden: false,
  };
}

export function createBuildProject(unit: Unit): ProjectContent {
  return {
    schemaVersion: SCHEMA_VERSION,
    name: 'New room',
    kind: 'build',
    items: [],
    settings: { construction: getDefaultConstructionSettings(unit), room: null },
  };
}

export function createPlanProject(
  template: PlanTemplate,
  { itemId, unit }: { itemId: string; unit: Unit },
): ProjectContent {
  const item = createPlanItem(template, { id: itemId, unit });
  return { ...createBuildProject(unit), name: template.name, kind: 'plan', items: [item] };
}
