import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { defineLastRun } from '@/stores/runs/storedValues';
import { unpackRun } from '@core/sheetLayout';
import { createPanelProject, createSizedPlanProject } from '@core/sheetLayout/testing/sampleRuns';

import { restartDevice } from '../../dev/testing/launchStores';
import {
  enterValue,
  getTextInput,
  pressButton,
  pressByRole,
  renderApp,
  renderProjectScreen,
  renderSignedInApp,
} from '../../dev/testing/renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const CABINET = createSizedPlanProject('base-cabinet');
const SINGLE_PANEL = createPanelProject([{ lengthMm: 700, widthMm: 300 }]);
/** They share one sheet only when they are turned across the grain. */
const THREE_PANELS = createPanelProject(Array(3).fill({ lengthMm: 1190, widthMm: 800 }));

function openOptimize(content, unit = 'mm') {
  return renderProjectScreen('OptimizeProject', { projects: [content], unit });
}

async function runOptimizer(content) {
  const app = await openOptimize(content);
  await pressButton('Run');
  return app;
}

async function restartOnRoute(app, routeName) {
  screen.unmount();
  const restartedApp = await renderApp(await restartDevice(app));
  await restartedApp.navigate(routeName, { projectId: app.projectId });
}

function changeFinish(app) {
  const items = CABINET.items.map((item) => ({ ...item, finishId: 'navy' }));
  return act(async () => app.draftActions.edit((content) => ({ ...content, items })));
}

function getStoredRun({ account, projectId }) {
  return unpackRun(account.getPersistedStore(defineLastRun(projectId)).getState().value);
}

describe('Optimize', () => {
  it('acceptance 8: rotates no grain-locked part, and shows sheet count and waste', async () => {
    const app = await runOptimizer(THREE_PANELS);
    const { placements } = getStoredRun(app).boards[0].layout;
    expect(placements.map(({ rotated }) => rotated)).toEqual([false, false, false]);
    expect(screen.getByText(/2440 × 1220 mm · Grain on/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Sheets: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Waste: 52%')).toBeOnTheScreen();
  });

  it('acceptance 9: refuses a part of 3000 mm on a 2440 sheet and names it', async () => {
    const content = createPanelProject([{ name: 'Pelmet', lengthMm: 3000, widthMm: 200 }]);
    const app = await runOptimizer(content);
    expect(screen.getByText(/A1 Pelmet is 3000 × 200 mm/)).toBeOnTheScreen();
    expect(app.getRouteName()).toBe('OptimizeProject');
  });

  it('rotates parts when grain is off', async () => {
    await openOptimize(THREE_PANELS);
    await pressByRole('switch', 'Follow the grain');
    await pressButton('Run');
    expect(screen.getByLabelText('Sheet: 1')).toBeOnTheScreen();
  });

  it('runs the project that is chosen in the picker', async () => {
    const app = await renderSignedInApp({ projects: [SINGLE_PANEL] });
    app.services.clock.advanceTime(1000);
    await act(() => app.account.projectActions.addProject(CABINET));
    await app.navigate('Tabs', { screen: 'Optimize' });
    await pressByRole('radio', /Kitchen/);
    await pressButton('Run');
    expect(screen.getByText(/^Kitchen · 2440/)).toBeOnTheScreen();
  });

  it.each(['1000*600', '0'])('keeps the sheet length %s and does not run', async (text) => {
    const app = await openOptimize(SINGLE_PANEL);
    await pressByRole('radio', /Custom size/);
    await enterValue('Sheet length', text);
    await pressButton('Run');
    expect(getTextInput('Sheet length').props).toMatchObject({ value: text, 'aria-invalid': true });
    expect(app.getRouteName()).toBe('OptimizeProject');
  });

  it('runs with a kerf of 3,2 that is still being typed', async () => {
    const app = await openOptimize(SINGLE_PANEL);
    fireEvent.changeText(getTextInput('Kerf'), '3,2');
    await pressButton('Run');
    expect(getStoredRun(app).settings.kerfMm).toBe(3.2);
  });

  it('offers a run without trim when the trim makes a part oversize', async () => {
    const strip = { name: 'Strip', lengthMm: 2438.4, widthMm: 76.2 };
    await openOptimize(createPanelProject([strip, strip, strip], 'in'), 'in');
    await enterValue('Trim', '1/2');
    await pressButton('Run');
    expect(screen.getByText(/Strip is 96 × 3 in.*trim of 1\/2 in.*95 × 47 in/s)).toBeOnTheScreen();
    await pressButton('Run without trim');
    expect(screen.getByText('Kerf 1/8 in · No trim')).toBeOnTheScreen();
  });

  it("uses a board's own sheet size for that board only", async () => {
    const app = await openOptimize(CABINET);
    await pressButton(/MDF · 6 mm/);
    await pressByRole(
      'radio',
      /2800 × 2070/,
      within(screen.getAllByLabelText('Sheet size').at(-1)),
    );
    await pressButton('Done');
    await pressButton('Run');
    const { boards } = getStoredRun(app);
    expect([boards[0].sheetLengthMm, boards.at(-1).sheetLengthMm]).toEqual([2440, 2800]);
  });

  it('remembers its inputs after a restart', async () => {
    const app = await openOptimize(SINGLE_PANEL);
    await enterValue('Kerf', '2.2');
    await restartOnRoute(app, 'OptimizeProject');
    expect(getTextInput('Kerf')).toHaveDisplayValue('2.2');
  });
});

describe('Sheet layout', () => {
  it('shows the first layout while the search continues', async () => {
    const app = await openOptimize(CABINET);
    app.account.runs.subscribe(({ searches }) => {
      if (searches[app.projectId]?.bestRun) app.services.scheduler.pauseWork();
    });
    await pressButton('Run');
    expect(screen.getByLabelText('Sheets: 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Optimizing')).toBeOnTheScreen();
  });

  it('stores no run after Cancel', async () => {
    const app = await openOptimize(CABINET);
    const resumeWork = app.services.scheduler.pauseWork();
    await pressButton('Run');
    await pressButton('Cancel');
    await act(async () => resumeWork());
    expect(app.getRouteName()).toBe('OptimizeProject');
    expect(screen.queryByText('Last layout')).toBeNull();
  });

  it('shows the last run after a restart', async () => {
    await restartOnRoute(await runOptimizer(SINGLE_PANEL), 'OptimizeProject');
    await pressButton(/Last layout/);
    expect(screen.getByText('Sheet 1 of 1 · Fewest possible')).toBeOnTheScreen();
  });

  it('offers neither export nor cut steps once the parts change', async () => {
    await changeFinish(await runOptimizer(CABINET));
    expect(screen.getByText('This layout is out of date')).toBeOnTheScreen();
    expect(screen.queryByText(/Export PDF|Cut steps/)).toBeNull();
  });

  it('replaces an out-of-date run on Run again', async () => {
    await changeFinish(await runOptimizer(CABINET));
    await pressButton('Run again');
    expect(screen.getByText('Export PDF')).toBeOnTheScreen();
  });

  it('applies a suggestion to the draft and keeps its layout as the current run', async () => {
    const app = await runOptimizer(createSizedPlanProject('bookcase', { depthMm: 301 }));
    const { sheetCount } = getStoredRun(app);
    await pressButton(/^Apply: 8 mm less depth/);
    expect(app.draftActions.getContent().items[0].params.depthMm).toBe(293);
    expect(getStoredRun(app).sheetCount).toBe(sheetCount - 1);
    expect(screen.getByText('Export PDF')).toBeOnTheScreen();
  });

  it('names the cabinet of a part that is tapped on the full-screen sheet', async () => {
    await runOptimizer(CABINET);
    await pressButton(/MDF · 6 mm, Sheet 1 of 1/);
    const layout = { width: 800, height: 412 };
    fireEvent(screen.getByTestId('sheet-viewport'), 'layout', { nativeEvent: { layout } });
    await act(async () => fireGestureHandler(getByGestureTestId('sheet-tap'), [{ x: 60, y: 60 }]));
    expect(screen.getByText('A · Base cabinet')).toBeOnTheScreen();
  });
});

describe('Cut steps', () => {
  async function makeCuts(content, cutCount) {
    const app = await runOptimizer(content);
    await pressButton('Cut steps');
    for (let index = 0; index < cutCount; index++) await pressButton('Next');
    return app;
  }

  it('keeps the screen awake', async () => {
    await makeCuts(SINGLE_PANEL, 0);
    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('ends in a finished state', async () => {
    await makeCuts(SINGLE_PANEL, 4);
    expect(screen.getByText('1 part from 1 sheet, in 4 cuts.')).toBeOnTheScreen();
  });

  it('resumes at the same cut after a restart', async () => {
    await restartOnRoute(await makeCuts(SINGLE_PANEL, 2), 'CutSteps');
    expect(screen.getByText('Cut 3 of 4')).toBeOnTheScreen();
  });

  it('starts again once the maker confirms a new run', async () => {
    await restartOnRoute(await makeCuts(SINGLE_PANEL, 2), 'OptimizeProject');
    await pressButton('Run');
    await pressButton('Replace');
    await pressButton('Cut steps');
    expect(screen.getByText('Cut 1 of 4')).toBeOnTheScreen();
  });

  it('shows no cut once the parts change', async () => {
    await changeFinish(await makeCuts(CABINET, 1));
    expect(screen.getByText('This layout is out of date')).toBeOnTheScreen();
    expect(screen.queryByText('Next')).toBeNull();
  });
});
