import { describeParamError, findPlanTemplate, validateParams, type ParamError } from '../catalog';
import type { ConstructionSettings, ProjectContent, SceneItem, Unit } from '../types';
import { SCHEMA_VERSION } from './limits';

type VersionErrorCode = 'unknownPlan' | 'newerGenerator';

/** Why this release cannot build an item that satisfies `sceneItemSchema`. */
export type ContentError = { itemId: string; itemName: string } & (
  { code: VersionErrorCode } | { code: 'invalidParams'; paramError: ParamError }
);

function findVersionErrorCode(item: SceneItem): VersionErrorCode | null {
  if (item.templateId === null) return null;
  const template = findPlanTemplate(item.templateId);
  if (!template) return 'unknownPlan';
  return (item.generatorVersion ?? 0) > template.generatorVersion ? 'newerGenerator' : null;
}

function findItemError(item: SceneItem, construction: ConstructionSettings): ContentError | null {
  const subject = { itemId: item.id, itemName: item.name };
  const versionErrorCode = findVersionErrorCode(item);
  if (versionErrorCode) return { ...subject, code: versionErrorCode };
  const template = findPlanTemplate(item.templateId);
  if (!template) return null;
  const [paramError] = validateParams(template, item.params, { construction });
  return paramError ? { ...subject, code: 'invalidParams', paramError } : null;
}

/** At most one error per item. */
export function findContentErrors({
  items,
  settings,
}: Pick<ProjectContent, 'items' | 'settings'>): ContentError[] {
  return items.flatMap((item) => findItemError(item, settings.construction) ?? []);
}

/** Validates no params, and reads `items` only when `schemaVersion` is one that this release knows. */
export function needsNewerApp(content: Pick<ProjectContent, 'schemaVersion' | 'items'>): boolean {
  return (
    content.schemaVersion > SCHEMA_VERSION ||
    content.items.some((item) => findVersionErrorCode(item) !== null)
  );
}

export function describeContentError(error: ContentError, unit: Unit): string {
  const name = `“${error.itemName}”`;
  switch (error.code) {
    case 'unknownPlan':
      return `${name} uses a plan that this version of Kerfbench doesn't have. Update the app.`;
    case 'newerGenerator':
      return `${name} was made with a newer version of Kerfbench. Update the app.`;
    case 'invalidParams':
      return `${name} can't be built. ${describeParamError(error.paramError, unit)}`;
  }
}

/** Items whose plan has changed since the maker accepted their parts. */
export function findOutdatedItems({ items }: Pick<ProjectContent, 'items'>): SceneItem[] {
  return items.filter(({ templateId, generatorVersion }) => {
    const template = findPlanTemplate(templateId);
    return template && generatorVersion !== null && generatorVersion < template.generatorVersion;
  });
}

/** Records that the maker accepts the current parts of every outdated item. */
export function acceptPlanUpdates(content: ProjectContent): ProjectContent {
  const outdatedItems = findOutdatedItems(content);
  const items = content.items.map((item) => {
    const template = outdatedItems.includes(item) && findPlanTemplate(item.templateId);
    return template ? { ...item, generatorVersion: template.generatorVersion } : item;
  });
  return { ...content, items };
}
