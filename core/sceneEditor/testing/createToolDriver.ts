import { createId, ROOM } from './sampleScenes';
import {
  createProjection,
  fitCameraPose,
  getFramedPoints,
  getViewOrientation,
  projectPoint,
} from '../../drawing';
import { generateDesign } from '../../project';
import { applyToolEvent } from '../tools/applyToolEvent';
import { createToolState } from '../tools/toolState';

const VIEW_RECT = { left: 0, top: 0, right: 600, bottom: 600 };
const FRONT_NORMAL = { x: 0, y: 0, z: 1 };

/** Sends pointer events to the tools. A finger is aimed at a scene point, on `itemId` if given. */
export function createToolDriver(
  content,
  { viewName = 'threeQuarter', unit = 'mm', isReadOnly = false } = {},
) {
  const orientation = getViewOrientation(viewName, generateDesign(content));
  const projection = createProjection(
    fitCameraPose(getFramedPoints([], content.settings.room ?? ROOM), orientation, VIEW_RECT),
  );
  const driver = {
    content,
    projection,
    state: createToolState(unit),
    outcomes: [],
    sendEvent(event, hit = null) {
      const view = { getProjection: () => projection, pickAt: () => hit };
      const transition = applyToolEvent(driver.state, event, {
        content: driver.content,
        view,
        unit,
        createId,
        isReadOnly,
      });
      driver.state = transition.state;
      driver.content = transition.content ?? driver.content;
      if (transition.outcome) driver.outcomes.push(transition.outcome);
    },
    sendPointer(type, [x, y, z], itemId = null) {
      const point = { x, y, z };
      driver.sendEvent(
        { type, point: projectPoint(projection, point) },
        itemId && { itemId, point, normal: FRONT_NORMAL },
      );
    },
    holdPoint(coordinates, itemId = null) {
      driver.sendPointer('holdStart', coordinates, itemId);
      driver.sendEvent({ type: 'holdEnd' });
    },
  };
  return driver;
}
