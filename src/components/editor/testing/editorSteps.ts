import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getPlanTemplate } from '@core/catalog';
import { createPlanProject } from '@core/project';

import { renderSignedInApp } from '../../../../dev/testing/renderApp';

const SLIDER_THUMB_SIZE = 28;

/** Opens a plan in the editor, as an unsaved draft unless `isSaved`. */
export async function openEditor(
  templateId,
  { unit = 'mm', isSaved = false, isPro = true, params = {}, itemFields = {} } = {},
) {
  const content = createPlanProject(getPlanTemplate(templateId), { itemId: 'item', unit });
  Object.assign(content.items[0].params, params);
  Object.assign(content.items[0], itemFields);

  const app = await renderSignedInApp({ unit, isPro, projects: isSaved ? [content] : [] });
  const drafts = app.account.drafts.getState();
  const projectId = app.projectIds[0] ?? drafts.createDraft(content);
  await app.navigate('PlanEditor', { projectId });

  const { getContent } = drafts.getDraftActions(projectId);
  return {
    ...app,
    projectId,
    getContent,
    getParams: () => getContent().items[0].params,
    getSavedContent: () => app.account.projects.getState().projectsById[projectId]?.content,
  };
}

/** `fireGestureHandler` always ends its gesture, so this emits the native events one by one. */
export async function startSliderDrag(label) {
  const slider = screen.getAllByLabelText(label).find(({ props }) => props.role === 'slider');
  fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 100 + SLIDER_THUMB_SIZE } } });
  let x = 0;

  async function emitEvent(eventName, fields) {
    // Gesture Handler adopts the callbacks of a render asynchronously.
    await act(() => new Promise(setImmediate));
    const { handlerTag } = getByGestureTestId(label);
    await act(async () => DeviceEventEmitter.emit(eventName, { handlerTag, x, ...fields }));
  }

  await emitEvent('onGestureHandlerStateChange', { oldState: State.BEGAN, state: State.ACTIVE });
  return {
    moveToPercent(percent) {
      x = SLIDER_THUMB_SIZE / 2 + percent;
      return emitEvent('onGestureHandlerEvent', { state: State.ACTIVE });
    },
    end: () =>
      emitEvent('onGestureHandlerStateChange', { oldState: State.ACTIVE, state: State.END }),
  };
}
