import memoize from 'lodash/memoize';

import type { ProjectSummary } from '@/stores/projects/projectSummary';
import { findPlanTemplate, searchPlanTemplates, type PlanTemplate } from '@core/catalog';
import { createBuildProject, createPlanItem } from '@core/project';
import {
  addComponent,
  addPlanItem,
  componentPresets,
  createComponentItem,
  type AddContext,
  type ComponentPreset,
} from '@core/sceneEditor';
import type { PlanCategory, ProjectContent, SceneItem } from '@core/types';

export type AddSection = PlanCategory | 'components' | 'saved';

/** One tile of the add drawer. */
export interface AddEntry {
  key: string;
  name: string;
  /** Absent for a component. */
  template?: PlanTemplate;
  pictureContent: ProjectContent;
  addItems: (context: AddContext) => ProjectContent;
}

function createPictureContent(item: SceneItem): ProjectContent {
  return { ...createBuildProject('mm'), items: [item] };
}

const getPlanEntry = memoize((template: PlanTemplate): AddEntry => {
  const { id, name } = template;
  return {
    key: id,
    name,
    template,
    pictureContent: createPictureContent(createPlanItem(template, { id, unit: 'mm' })),
    addItems: (context) =>
      addPlanItem(context, createPlanItem(template, { id, unit: context.unit })),
  };
});

const getComponentEntry = memoize((preset: ComponentPreset): AddEntry => ({
  key: preset.name,
  name: preset.name,
  pictureContent: createPictureContent(createComponentItem(preset, preset.name, 'mm')),
  addItems: (context) => addComponent(context, preset),
}));

function getSavedEntries({ id, content, readOnlyReason }: ProjectSummary): AddEntry[] {
  const {
    kind,
    name,
    items: [item],
  } = content;
  if (kind !== 'plan' || !item || readOnlyReason === 'newerApp') return [];
  const template = findPlanTemplate(item.templateId);
  const addItems = (context: AddContext) => addPlanItem(context, { ...item, name });
  return [{ key: id, name, template, pictureContent: content, addItems }];
}

/** The entries of `section`, or those of every section that match a `query`. */
export function findAddEntries(
  section: AddSection,
  query: string,
  projects: readonly ProjectSummary[],
): AddEntry[] {
  const componentEntries = Object.values<ComponentPreset>(componentPresets).map((preset) =>
    getComponentEntry(preset),
  );
  const savedEntries = projects.flatMap(getSavedEntries);
  const searchText = query.trim().toLowerCase();
  const findPlanEntries = (category: PlanCategory | null) =>
    searchPlanTemplates(searchText, category).map((template) => getPlanEntry(template));

  if (searchText !== '') {
    const matches = [...componentEntries, ...savedEntries].filter(({ name }) =>
      name.toLowerCase().includes(searchText),
    );
    return [...matches, ...findPlanEntries(null)];
  }
  if (section === 'components') return componentEntries;
  return section === 'saved' ? savedEntries : findPlanEntries(section);
}
