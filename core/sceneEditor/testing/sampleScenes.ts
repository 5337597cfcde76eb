import uniqueId from 'lodash/uniqueId';

import { getPlanTemplate } from '../../catalog';
import { createSampleItem } from '../../drawing/testing/sampleDesigns';
import { createPlanItem } from '../../project';
import { normalizeMm } from '../../units';
import { addComponent, componentPresets } from '../components';
import { getItemRegion } from '../itemBox';
import { addPlanItem } from '../itemEdits';
import { createRoomProject, setRoom } from '../room';

export const ROOM = { widthMm: 3600, depthMm: 2400, heightMm: 2500 };

export function createId() {
  return uniqueId('item-');
}

/** A kitchen base, 600 x 870 x 578 with its legs and door. */
export function createCabinet(id, position = {}, changes = {}) {
  return createSampleItem('kitchen-base', {
    id,
    name: id,
    position: { x: 0, y: 0, z: 0, ...position },
    ...changes,
  });
}

export function createScene(items, room = ROOM) {
  return { ...setRoom(createRoomProject('mm'), room), items };
}

/** Adds each plan id or key of `componentPresets`, the first with `selectedId` selected. */
export function addEntries(content, keys, { selectedId = null, unit = 'mm' } = {}) {
  return keys.reduce((current, key, index) => {
    const context = {
      content: current,
      selectedId: index === 0 ? selectedId : null,
      unit,
      createId,
    };
    if (key in componentPresets) return addComponent(context, componentPresets[key]);
    return addPlanItem(context, createPlanItem(getPlanTemplate(key), { id: key, unit }));
  }, content);
}

/** The start and end, along a scene axis, of the item named `name`. */
export function getSpan(content, name, axis) {
  const { start, end } = getItemRegion(
    content,
    content.items.find((item) => item.name === name),
  )[axis];
  return [normalizeMm(start), normalizeMm(end)];
}
