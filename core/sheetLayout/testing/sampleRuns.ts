import { getPlanTemplate } from '../../catalog';
import { createSampleCutList, createSampleProject } from '../../cutList/testing/sampleProjects';
import { createCustomBoxItem, createPlanProject, CUSTOM_PART_OVERRIDE_KEY } from '../../project';
import type { Board, PartOverride, PlanParams, ProjectContent, Unit } from '../../types';
import { createQuickRun } from '../quickRun';
import { getDefaultRunSettings } from '../settings';
import type { OptimizeRun, RunSettings } from '../types';

interface SamplePanel extends Partial<Board>, PartOverride {
  lengthMm: number;
  widthMm: number;
  name?: string;
}

/** A project with one custom box for each of `panels`. */
export function createPanelProject(panels: SamplePanel[], unit: Unit = 'mm'): ProjectContent {
  const items = panels.map((panel, index) => {
    const { lengthMm, widthMm, thicknessMm = 18, name = 'Panel', ...options } = panel;
    const { material, finishId, ...override } = options;
    const customBox = { w: lengthMm, h: widthMm, d: thicknessMm };
    const id = `panel-${index}`;
    const item = createCustomBoxItem({ id, name, customBox, grainAxis: 'x', material, finishId });
    return { ...item, partOverrides: { [CUSTOM_PART_OVERRIDE_KEY]: override } };
  });
  return createSampleProject(items, unit);
}

export function createSizedPlanProject(
  templateId: string,
  params: PlanParams = {},
  unit: Unit = 'mm',
): ProjectContent {
  const content = createPlanProject(getPlanTemplate(templateId), { itemId: 'plan', unit });
  const items = content.items.map((item) => ({ ...item, params: { ...item.params, ...params } }));
  return { ...content, items };
}

export function createSampleRun(
  content: ProjectContent,
  changes: Partial<RunSettings> = {},
): OptimizeRun {
  const settings = { ...getDefaultRunSettings('mm'), ...changes };
  return createQuickRun(createSampleCutList(content), settings);
}
