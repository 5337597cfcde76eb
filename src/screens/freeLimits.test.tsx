import { act, fireEvent, screen } from '@testing-library/react-native';

import { openEditor, startSliderDrag } from '@/components/editor/testing/editorSteps';
import { NEEDS_PRO_MESSAGE } from '@/hooks/useReadOnlyMessage';
import { getAccess, grantPro, HOUR_MS, recordUsage } from '@/stores/testing/accessSteps';
import { createScene } from '@core/sceneEditor/testing/sampleScenes';
import { createSizedPlanProject } from '@core/sheetLayout/testing/sampleRuns';

import {
  chooseOption,
  enterValue,
  getTextInput,
  pressButton,
  pressControl,
  renderSignedInApp,
} from '../../dev/testing/renderApp';

const ROOM = { ...createScene(createSizedPlanProject('base-cabinet').items), name: 'Kitchen' };

const purchasePro = () => pressButton('Start 14-day free trial');
const getRemainingCounts = (app) => getAccess(app).remainingCounts;
const getSavedContents = ({ account }) =>
  Object.values(account.projects.getState().projectsById).map(({ content }) => content);

describe('parameter edits', () => {
  async function openFreeEditor(usedCount) {
    const editor = await openEditor('base-cabinet', { isPro: false });
    await act(() => recordUsage(editor, 'paramEdit', usedCount));
    return editor;
  }

  it('applies the 20th', async () => {
    const editor = await openFreeEditor(19);
    expect(screen.getByText('1 free edit left this month')).toBeOnTheScreen();
    await enterValue('Width', '800');
    expect(editor.getParams().widthMm).toBe(800);
  });

  it('defers the 21st until a purchase', async () => {
    const editor = await openFreeEditor(20);
    await enterValue('Width', '800');
    expect(editor.getParams().widthMm).toBe(600);
    await purchasePro();
    expect(editor.getParams().widthMm).toBe(800);
  });

  it('removes the preview of a blocked drag', async () => {
    const editor = await openFreeEditor(20);
    const drag = await startSliderDrag('Width');
    await drag.moveToPercent(90);
    await drag.end();
    expect(editor.getParams().widthMm).toBe(600);
  });

  it('keeps the Paywall on top when a button commits the blocked value', async () => {
    const editor = await openFreeEditor(20);
    fireEvent.changeText(getTextInput('Width'), '800');
    await pressControl('Cut list');
    expect(editor.getRouteName()).toBe('Paywall');
  });

  it('counts a slider drag once', async () => {
    const editor = await openFreeEditor(0);
    const drag = await startSliderDrag('Width');
    for (const percent of [60, 70, 80]) await drag.moveToPercent(percent);
    await drag.end();
    expect(getRemainingCounts(editor).paramEdit).toBe(19);
  });

  it('allows a run of stepper taps as the 20th', async () => {
    const editor = await openFreeEditor(19);
    const { shelfCount } = editor.getParams();
    await chooseOption('Controls', 'Interior');
    await pressControl('More shelves');
    await pressControl('More shelves');
    expect(editor.getParams().shelfCount).toBe(shelfCount + 2);
  });

  it.each([
    ['unchanged', '600'],
    ['invalid', '10'],
  ])('does not count an %s value', async (_name, text) => {
    const editor = await openFreeEditor(0);
    await enterValue('Width', text);
    expect(getRemainingCounts(editor).paramEdit).toBe(20);
  });
});

describe('optimizer runs', () => {
  async function openOptimize(usedCount, content = createSizedPlanProject('base-cabinet')) {
    const app = await renderSignedInApp({ isPro: false, projects: [content] });
    await act(() => recordUsage(app, 'optimizeRun', usedCount));
    await app.navigate('OptimizeProject', { projectId: app.projectIds[0] });
    return app;
  }

  it('completes and counts the 3rd', async () => {
    const app = await openOptimize(2);
    expect(screen.getByText('1 free run left this month')).toBeOnTheScreen();
    await pressButton('Run');
    expect(screen.getByLabelText('Export PDF')).toBeOnTheScreen();
    expect(getRemainingCounts(app).optimizeRun).toBe(0);
  });

  it('defers the 4th until a purchase', async () => {
    const app = await openOptimize(3);
    await pressButton('Run');
    expect(app.getRouteName()).toBe('Paywall');
    await purchasePro();
    expect(app.getRouteName()).toBe('SheetLayout');
  });

  it('keeps the layout of a suggestion that the Paywall deferred', async () => {
    const app = await openOptimize(0, createSizedPlanProject('bookcase', { depthMm: 301 }));
    await act(() => recordUsage(app, 'paramEdit', 20));
    await pressButton('Run');
    await pressButton(/^Apply: 8 mm less depth/);
    await purchasePro();
    expect(app.account.drafts.getState().editedDrafts).toHaveProperty(app.projectIds[0]);
    expect(screen.getByLabelText('Export PDF')).toBeOnTheScreen();
  });

  it('does not count a cancelled run', async () => {
    const app = await openOptimize(0);
    const resumeWork = app.services.scheduler.pauseWork();
    await pressButton('Run');
    await pressButton('Cancel');
    await act(async () => resumeWork());
    expect(getRemainingCounts(app).optimizeRun).toBe(3);
  });
});

describe('an unsaved room', () => {
  async function openFreeRoom() {
    const app = await renderSignedInApp({ isPro: false });
    const drafts = app.account.drafts.getState();
    const projectId = drafts.createDraft(createScene([]));
    const { edit, getContent } = drafts.getDraftActions(projectId);
    await act(async () => edit(() => ROOM));
    await app.navigate('BuildEditor', { projectId });
    return { ...app, getContent };
  }

  it('says that saving needs Pro', async () => {
    await openFreeRoom();
    expect(screen.getByText('Saving needs Pro')).toBeOnTheScreen();
  });

  it('is saved whole after a purchase', async () => {
    const app = await openFreeRoom();
    await pressControl('Save');
    await purchasePro();
    await pressControl('Save project');
    expect(getSavedContents(app)).toEqual([ROOM]);
  });

  it('is saved and closed after a purchase that the leave guard started', async () => {
    const app = await openFreeRoom();
    await pressControl('Back');
    await act(async () => fireEvent.press(screen.getAllByLabelText('Save').at(-1)));
    await purchasePro();
    await pressControl('Save project');
    expect(getSavedContents(app)).toEqual([ROOM]);
    expect(app.getRouteName()).toBe('Home');
  });

  it('opens the Paywall from Share', async () => {
    const app = await openFreeRoom();
    await pressControl('Share with client');
    await pressButton('Save and create link');
    expect(app.getRouteName()).toBe('Paywall');
  });

  it('takes a Pro plan only after a purchase', async () => {
    const app = await openFreeRoom();
    await pressControl('Add');
    await pressControl('Add Bathroom vanity, Pro');
    expect(app.getContent().items).toHaveLength(1);
    await purchasePro();
    expect(app.getContent().items).toHaveLength(2);
  });
});

it('opens the Paywall for Import', async () => {
  await renderSignedInApp({ isPro: false });
  await pressButton(/^Import/);
  expect(screen.getByText('Importing a project file needs Pro.')).toBeOnTheScreen();
});

describe('after expiry', () => {
  async function renderExpiredApp(content) {
    const app = await renderSignedInApp({ projects: [content] });
    await act(() => grantPro(app, -HOUR_MS));
    return app;
  }

  it.each(['BuildEditor', 'CutList', 'Quote'])(
    '%s says that a room is read-only',
    async (route) => {
      const app = await renderExpiredApp(ROOM);
      await app.navigate(route, { projectId: app.projectIds[0] });
      expect(screen.getByText(NEEDS_PRO_MESSAGE)).toBeOnTheScreen();
    },
  );

  it.each([
    ['vanity', true],
    ['base-cabinet', false],
  ])('the fields of %s have readOnly %s', async (templateId, expected) => {
    const app = await renderExpiredApp(createSizedPlanProject(templateId));
    await app.navigate('PlanEditor', { projectId: app.projectIds[0] });
    expect(getTextInput('Width').props.readOnly).toBe(expected);
  });

  it('a room can be exported', async () => {
    const app = await renderExpiredApp(ROOM);
    await pressButton('Options for Kitchen');
    await pressButton('Export');
    expect(app.services.files.sharedFileNames).toHaveLength(1);
  });

  it('a room is duplicated only after a purchase', async () => {
    const app = await renderExpiredApp(ROOM);
    await pressButton('Options for Kitchen');
    await pressButton('Duplicate');
    expect(getSavedContents(app)).toHaveLength(1);
    await purchasePro();
    expect(getSavedContents(app)).toHaveLength(2);
  });
});
