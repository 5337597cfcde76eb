import type { AssemblyStep, Bounds, ItemModel, PlanParams } from '../../types';
import type { CarcassLayout } from '../layout/types';
import type { PlanTemplate } from '../planTemplate';
import { ASSEMBLY_STEPS } from './assemblySteps';
import { addBack } from './backPanels';
import { addCarcass, addShelves } from './carcassPanels';
import { addBlindCorner, addDoors } from './doorPanels';
import { addDrawers } from './drawerPanels';
import { addHangingRails, addMounting, addOven } from './fittings';
import { groupHardware } from './groupHardware';
import { groupParts, type PartOptions, type StepPart } from './groupParts';
import { convertToBounds, type HardwareUse, type ModelDraft } from './modelDraft';
import { getDefaultConstructionSettings } from '../../construction';
import { findValidLayout, type ValidationOptions } from '../validation/validateParams';

/** Materials and finishes default to the template's, and `itemId` to the template's id. */
export type GenerateOptions = Partial<PartOptions> & ValidationOptions;

function createAssemblySteps(
  stepParts: readonly StepPart[],
  hardwareUses: readonly HardwareUse[],
  itemId: string,
): AssemblyStep[] {
  const usedStepIds = new Set([...stepParts, ...hardwareUses].map(({ stepId }) => stepId));
  const usedSteps = ASSEMBLY_STEPS.filter(({ id }) => usedStepIds.has(id));
  return usedSteps.map(({ id, title, instruction }) => {
    const partIds = stepParts.filter(({ stepId }) => stepId === id).map(({ part }) => part.id);
    const uses = hardwareUses.filter(({ stepId }) => stepId === id);
    return { title, instruction, partIds, hardware: groupHardware(uses, itemId) };
  });
}

function getOverallBounds({ outer, frontZ, hasFronts }: CarcassLayout): Bounds {
  return convertToBounds({
    x: outer.x,
    y: { start: 0, end: outer.y.end },
    z: { start: 0, end: hasFronts ? frontZ.end : outer.z.end },
  });
}

/** Missing params take their defaults. Throws a RangeError for params that fail `validateParams`. */
export function generateParts(
  template: PlanTemplate,
  params: PlanParams,
  options: GenerateOptions = {},
): ItemModel {
  const settings = options.construction ?? getDefaultConstructionSettings('mm');
  const layout = findValidLayout(template, params, settings);
  if (!layout) {
    throw new RangeError(`invalid params for template ${template.id}: ${JSON.stringify(params)}`);
  }
  const partOptions: PartOptions = {
    itemId: options.itemId ?? template.id,
    material: options.material ?? template.material,
    finishId: options.finishId ?? template.finishId,
    frontMaterial: options.frontMaterial ?? template.frontMaterial,
    frontFinishId: options.frontFinishId ?? template.frontFinishId,
    partOverrides: options.partOverrides ?? {},
  };

  const draft: ModelDraft = { panels: [], hardware: [], fittings: [], motions: [] };
  addCarcass(draft, layout);
  addShelves(draft, layout);
  addBlindCorner(draft, layout);
  addDoors(draft, layout, partOptions.frontMaterial);
  addDrawers(draft, layout);
  addBack(draft, layout);
  addHangingRails(draft, layout);
  addOven(draft, layout);
  addMounting(draft, layout);

  const stepParts = groupParts(draft.panels, layout, partOptions);
  return {
    parts: stepParts.map(({ part }) => part),
    hardware: groupHardware(draft.hardware, partOptions.itemId),
    fittings: draft.fittings,
    motions: draft.motions,
    assemblySteps: createAssemblySteps(stepParts, draft.hardware, partOptions.itemId),
    carcassBounds: convertToBounds(layout.carcass.outer),
    overallBounds: getOverallBounds(layout.carcass),
  };
}
