import { findPlanTemplate, getMountingHeightMm } from '../catalog';
import { getMidpoint, ORIGIN } from '../geometry';
import { appendNameSuffix, generateItemModel, MAX_ITEM_COUNT } from '../project';
import type { Axis, ComponentKind, ProjectContent, SceneItem, Unit } from '../types';
import { getItemRegion } from './itemBox';
import { findAnchor, placeItem } from './placement';
import { findRun, type RunMember } from './runs';

export const ITEM_LIMIT_MESSAGE = `A room holds up to ${MAX_ITEM_COUNT} items. Delete one, or start another room.`;

const FRONT_COMPONENT_KINDS: readonly (ComponentKind | undefined)[] = [
  'filler',
  'endPanel',
  'plinth',
];

/** What decides the size and the position of a new item. */
export interface AddContext {
  content: ProjectContent;
  selectedId: string | null;
  unit: Unit;
  createId: () => string;
}

export function findItem(content: ProjectContent, itemId: string | null): SceneItem | undefined {
  return content.items.find(({ id }) => id === itemId);
}

/** Replaces the items that have the ids of `replacements`. */
export function replaceItems(
  content: ProjectContent,
  replacements: readonly SceneItem[],
): ProjectContent {
  const itemsById = new Map(replacements.map((item) => [item.id, item]));
  return { ...content, items: content.items.map((item) => itemsById.get(item.id) ?? item) };
}

export function removeItems(content: ProjectContent, items: readonly SceneItem[]): ProjectContent {
  const ids = new Set(items.map(({ id }) => id));
  return { ...content, items: content.items.filter(({ id }) => !ids.has(id)) };
}

function createUniqueName(items: readonly SceneItem[], name: string): string {
  const names = new Set(items.map((item) => item.name));
  const stem = name.replace(/ \d+$/, '');
  // In "Base 600" the number is part of the name, unless an item is named "Base".
  const baseName = names.has(stem) ? stem : name;
  let uniqueName = name;
  for (let number = 2; names.has(uniqueName); number++) {
    uniqueName = appendNameSuffix(baseName, ` ${number}`);
  }
  return uniqueName;
}

/** Appends `newItems`, and numbers any name that is in use. */
export function appendItems(
  content: ProjectContent,
  newItems: readonly SceneItem[],
): ProjectContent {
  const items = [...content.items];
  for (const item of newItems) items.push({ ...item, name: createUniqueName(items, item.name) });
  return { ...content, items };
}

/** The nearest item of `anchor`'s run that is lower than `heightMm`, or else `anchor` itself. */
function findBaseUnit(content: ProjectContent, anchor: SceneItem, heightMm: number): SceneItem {
  const midpointMm = getMidpoint(getItemRegion(content, anchor, anchor.rotationY).x);
  const baseUnits = findRun(content, anchor).filter(({ region }) => region.y.end < heightMm);
  const getDistanceMm = ({ region }: RunMember) => Math.abs(getMidpoint(region.x) - midpointMm);
  return baseUnits.sort((a, b) => getDistanceMm(a) - getDistanceMm(b))[0]?.item ?? anchor;
}

/** Adds a copy of a plan's item beside the selection. A wall unit starts at mounting height. */
export function addPlanItem(context: AddContext, source: SceneItem): ProjectContent {
  const { content, selectedId, unit, createId } = context;
  const getDefaultHeightMm = ({ templateId }: SceneItem) => {
    const template = findPlanTemplate(templateId);
    return template ? getMountingHeightMm(template, unit) : 0;
  };
  const anchor = findAnchor(content, selectedId);
  const heightMm = getDefaultHeightMm(source);
  const continuesWallRun = anchor && heightMm > 0 && getDefaultHeightMm(anchor) === heightMm;
  const position = { ...ORIGIN, y: continuesWallRun ? anchor.position.y : heightMm };
  const item = { ...source, id: createId(), position, hidden: false };
  return appendItems(content, [
    placeItem(content, item, anchor && findBaseUnit(content, anchor, heightMm)),
  ]);
}

export function duplicateItem({ content, selectedId, createId }: AddContext): ProjectContent {
  const source = findItem(content, selectedId);
  if (!source) return content;
  const copy = { ...source, id: createId(), hidden: false };
  return appendItems(content, [placeItem(content, copy, source)]);
}

/** Gives every plan the boards of `source`. Fillers, end panels and plinths match its fronts. */
export function applyFinishToAll(content: ProjectContent, source: SceneItem): ProjectContent {
  const { material, finishId, frontMaterial, frontFinishId } = source;
  const items = content.items.map((item) => {
    if (item.templateId) return { ...item, material, finishId, frontMaterial, frontFinishId };
    if (!FRONT_COMPONENT_KINDS.includes(item.componentKind)) return item;
    return { ...item, material: frontMaterial, finishId: frontFinishId };
  });
  return { ...content, items };
}

/** Turns the grain of a custom panel. Its length and width swap, and each band stays on its edge. */
export function setGrainAxis(content: ProjectContent, item: SceneItem, grainAxis: Axis): SceneItem {
  const [part] = generateItemModel(item, content.settings.construction).parts;
  if (part?.edgeFaces.l1.axis !== grainAxis) return item;
  const { l1, l2, w1, w2 } = part.edges;
  const override = {
    ...item.partOverrides[part.overrideKey],
    edges: { l1: w1, l2: w2, w1: l1, w2: l2 },
  };
  return { ...item, grainAxis, partOverrides: { [part.overrideKey]: override } };
}
