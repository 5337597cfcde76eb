import { findPlanTemplate, findValidLayout, generateParts } from '../catalog';
import type { ConstructionSettings, Design, ItemModel, ProjectContent, SceneItem } from '../types';
import {
  classifyCustomBox,
  createPlaceholderModel,
  generateCustomBoxModel,
} from './customBoxModel';
import { MAX_ITEM_COUNT } from './limits';

const MAX_CACHED_MODEL_COUNT = 2 * MAX_ITEM_COUNT;
/** Replaces a size that an item of an unknown plan does not state. */
const UNKNOWN_SIZE_MM = 600;

/** The latest model of each item id, least recently used first. */
const modelCache = new Map<string, { inputKey: string; model: ItemModel }>();

/** Serializes everything that an item's model depends on, apart from its id. */
function getInputKey(item: SceneItem, construction: ConstructionSettings): string {
  const { customBox, componentKind } = item;
  const isNameOnPart = customBox && classifyCustomBox(customBox, componentKind) === 'panel';
  return JSON.stringify([
    item.templateId,
    item.params,
    customBox,
    componentKind,
    item.grainAxis,
    isNameOnPart ? item.name : null,
    item.material,
    item.finishId,
    item.frontMaterial,
    item.frontFinishId,
    item.partOverrides,
    construction,
  ]);
}

function generateUncachedModel(item: SceneItem, construction: ConstructionSettings): ItemModel {
  const { customBox, params } = item;
  if (customBox) return generateCustomBoxModel(item, customBox, construction);
  const template = findPlanTemplate(item.templateId);
  if (template && findValidLayout(template, params, construction)) {
    return generateParts(template, params, { ...item, itemId: item.id, construction });
  }
  return createPlaceholderModel({
    w: params.widthMm || UNKNOWN_SIZE_MM,
    h: params.heightMm || UNKNOWN_SIZE_MM,
    d: params.depthMm || UNKNOWN_SIZE_MM,
  });
}

/**
 * Memoized: moving, rotating, hiding or renaming an item returns the same object, which callers
 * must not mutate. A rename regenerates only a custom panel, whose name is its part's label.
 *
 * An item with an unknown plan or invalid params becomes a placeholder without parts, so that its
 * project still opens. `findContentErrors` reports such items.
 */
export function generateItemModel(item: SceneItem, construction: ConstructionSettings): ItemModel {
  const inputKey = getInputKey(item, construction);
  let entry = modelCache.get(item.id);
  if (entry?.inputKey !== inputKey) {
    entry = { inputKey, model: generateUncachedModel(item, construction) };
  }
  modelCache.delete(item.id);
  modelCache.set(item.id, entry);
  if (modelCache.size > MAX_CACHED_MODEL_COUNT) {
    const [oldestId] = modelCache.keys();
    if (oldestId !== undefined) modelCache.delete(oldestId);
  }
  return entry.model;
}

/** Includes hidden items: hiding changes only the maker's 3D view. */
export function generateDesign({
  items,
  settings,
}: Pick<ProjectContent, 'items' | 'settings'>): Design {
  return {
    items: items.map((item) => ({
      id: item.id,
      name: item.name,
      position: item.position,
      rotationY: item.rotationY,
      model: generateItemModel(item, settings.construction),
    })),
    room: settings.room,
  };
}
