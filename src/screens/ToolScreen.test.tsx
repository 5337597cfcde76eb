import { act, screen } from '@testing-library/react-native';

import { toolDefinitions } from '@core/calculators';
import { createSampleCutList, createSampleProject } from '@core/cutList/testing/sampleProjects';
import { createSampleItem } from '@core/drawing/testing/sampleDesigns';

import {
  enterValue,
  flushUpdates,
  getTextInput,
  pressButton,
  pressByRole,
  renderSignedInApp,
  typeText,
} from '../../dev/testing/renderApp';

async function openTool(toolId, options) {
  const app = await renderSignedInApp(options);
  await app.navigate('Tool', { toolId });
  return app;
}

async function openToolsTab(options) {
  const app = await renderSignedInApp(options);
  await app.navigate('Tabs', { screen: 'Tools' });
  return app;
}

async function openPart(templateId, role, options) {
  const content = createSampleProject([createSampleItem(templateId)]);
  const part = createSampleCutList(content).parts.find((candidate) => candidate.role === role);
  const app = await renderSignedInApp({ projects: [content], ...options });
  await app.navigate('PartDetail', { projectId: app.projectIds[0], partId: part.id });
  return app;
}

describe('the Tools tab', () => {
  test('lists every tool, six of them with a Pro badge', async () => {
    await openToolsTab();
    for (const { name } of Object.values(toolDefinitions))
      expect(screen.getByText(name)).toBeOnTheScreen();
    expect(screen.getAllByText('Pro')).toHaveLength(6);
  });

  test('opens a free tool for a Free user', async () => {
    await openToolsTab({ isPro: false });
    await pressButton(/Shelf spacing/);
    expect(screen.getByLabelText('Clear space: 249')).toBeOnTheScreen();
  });

  test('opens the Paywall for a Free user who taps a Pro tool', async () => {
    const app = await openToolsTab({ isPro: false });
    await pressButton(/Hinge drilling/);
    expect(app.getRouteName()).toBe('Paywall');
  });
});

describe('a tool', () => {
  test('is locked when it needs Pro and the user is Free', async () => {
    await openTool('shelfSag', { isPro: false });
    expect(screen.getByText('This tool is part of Pro')).toBeOnTheScreen();
  });

  test('updates its numbers and diagram during typing', async () => {
    await openTool('hingeDrilling');
    typeText('Door height', '1200');
    expect(screen.getByLabelText('Hinges: 3')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Diagram.* 100, 500, 500, 100, 1200$/)).toBeOnTheScreen();
  });

  test('clears its numbers while a field holds unparsable text', async () => {
    await openTool('shelfSpacing');
    typeText('Opening height', '1,200');
    expect(screen.getByLabelText('Clear space: –')).toBeOnTheScreen();
    expect(screen.getByLabelText('Shelf 1: –')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Diagram.*\d/)).toBeNull();
  });

  test('clears its caption while a field is empty', async () => {
    await openTool('squareness');
    expect(screen.getByText('Square')).toBeOnTheScreen();
    typeText('Diagonal A', '');
    expect(screen.queryByText('Square', { includeHiddenElements: true })).toBeNull();
  });

  test('recovers when the text is corrected to the previous value', async () => {
    await openTool('shelfSpacing');
    typeText('Opening height', '');
    typeText('Opening height', '1050');
    expect(screen.getByLabelText('Clear space: 249')).toBeOnTheScreen();
  });

  test('recovers when the unparsable field is hidden', async () => {
    await openTool('drawerFronts');
    await pressByRole('radio', 'Graduated');
    typeText('Step', 'x');
    await pressByRole('radio', 'Equal');
    expect(screen.getByLabelText('Front height: 177')).toBeOnTheScreen();
  });

  test('explains an impossible input on the diagram and beside its field', async () => {
    await openTool('hingeDrilling');
    await enterValue('Thickness', '12');
    expect(screen.getAllByText(/^The cup would break through/)).toHaveLength(2);
    expect(screen.getByLabelText('Edge to centre: –')).toBeOnTheScreen();
  });

  test('switches untouched defaults to round inches', async () => {
    await openTool('shelfSpacing');
    await pressByRole('radio', 'in');
    expect(getTextInput('Shelf thickness')).toHaveDisplayValue('3/4');
  });

  test('keeps a typed length when the unit changes', async () => {
    await openTool('shelfSpacing', { unit: 'in' });
    await enterValue('Opening height', '30 1/2');
    await pressByRole('radio', 'mm');
    expect(getTextInput('Opening height')).toHaveDisplayValue('774.7');
  });

  test('discards unparsable text on Reset', async () => {
    await openTool('shelfSpacing');
    await enterValue('Opening height', 'x');
    await pressButton('Reset');
    expect(getTextInput('Opening height')).toHaveDisplayValue('1050');
    expect(screen.getByLabelText('Clear space: 249')).toBeOnTheScreen();
  });

  test('keeps its input for the next visit', async () => {
    const app = await openTool('shelfSpacing');
    await enterValue('Opening height', '900');
    await pressButton('Back');
    await app.navigate('Tool', { toolId: 'shelfSpacing' });
    expect(getTextInput('Opening height')).toHaveDisplayValue('900');
  });

  test("fills in a brand's hinge figures", async () => {
    await openTool('hingeDrilling');
    await pressByRole('radio', 'Hettich');
    expect(getTextInput('Screw spacing')).toHaveDisplayValue('52');
    expect(screen.getByLabelText('Edge to centre: 21.5')).toBeOnTheScreen();
  });
});

describe('a part of the cut list', () => {
  test('opens hinge drilling with the size of its door', async () => {
    await openPart('four-door-wardrobe', 'door');
    await pressButton(/Hinge drilling/);
    expect(getTextInput('Door height')).toHaveDisplayValue('2217');
    expect(screen.getByLabelText('Hinges: 5')).toBeOnTheScreen();
  });

  test("keeps edited hinge figures, and takes the door's size from the design again", async () => {
    await openPart('four-door-wardrobe', 'door');
    await pressButton(/Hinge drilling/);
    await enterValue('Screw spacing', '48');
    await enterValue('Door height', '2000');
    await pressButton('Back');
    await pressButton(/Hinge drilling/);
    expect(getTextInput('Screw spacing')).toHaveDisplayValue('48');
    expect(getTextInput('Door height')).toHaveDisplayValue('2217');
  });

  test('offers the doors that hang on a divider separately', async () => {
    await openPart('four-door-wardrobe', 'door');
    await pressButton(/Hinge drilling/);
    await pressByRole('radio', 'Doors 2, 3');
    expect(getTextInput('Overlay')).toHaveDisplayValue('7.5');
  });

  test('opens its tool filled in after a Free user subscribes', async () => {
    await openPart('four-door-wardrobe', 'door', { isPro: false });
    await pressButton(/Handle placement/);
    await pressButton('Start 14-day free trial');
    expect(getTextInput('Front height')).toHaveDisplayValue('2217');
  });

  test('has no tools when it is a side', async () => {
    await openPart('base-cabinet', 'side');
    expect(screen.queryByText('Tools for this part')).toBeNull();
  });

  test('closes its tool when the project is deleted', async () => {
    const app = await openPart('base-drawers', 'drawerFront');
    await pressButton(/Drawer box sizes/);
    expect(screen.getByLabelText('Box width: 538')).toBeOnTheScreen();
    await act(() => app.account.projectActions.deleteProject(app.projectIds[0]));
    await flushUpdates();
    expect(screen.queryByLabelText('Box width: 538')).toBeNull();
  });
});
