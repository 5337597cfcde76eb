import { act, getDefaultNormalizer, screen } from '@testing-library/react-native';

import { ALL_EDGES } from '@core/construction';
import { createSampleProject } from '@core/cutList/testing/sampleProjects';
import { createSampleBox, createSampleItem } from '@core/drawing/testing/sampleDesigns';

import { createTestServices } from '../../dev/testing/createTestServices';
import {
  pressButton,
  pressByRole,
  renderProjectScreen,
  renderSignedInApp,
} from '../../dev/testing/renderApp';

const cabinet = createSampleItem('base-cabinet', {
  finishId: 'oak',
  frontFinishId: 'oak',
  frontMaterial: 'melamine',
});
const cabinetProject = createSampleProject([cabinet]);

/** Opens the cut list of a saved project, with no editor beneath it. */
function openSavedProject(content = cabinetProject, options = {}) {
  return renderProjectScreen('CutList', { projects: [content], ...options });
}

/** For content that cannot be saved. */
async function openDraft(items) {
  const app = await renderSignedInApp();
  const { createDraft } = app.account.drafts.getState();
  const projectId = await act(async () => createDraft(createSampleProject(items)));
  await app.navigate('CutList', { projectId });
}

function getHeadings() {
  const normalizeText = getDefaultNormalizer();
  return screen.getAllByRole('heading').map((heading) => normalizeText(heading.props.children));
}

describe('the list', () => {
  test('names the items of a room that overlap', async () => {
    await openDraft([cabinet, { ...cabinet, id: 'copy', name: 'Copy' }]);
    expect(screen.getByText(/Copy overlaps another item or a wall/)).toBeOnTheScreen();
  });

  test('has a section per board', async () => {
    await openSavedProject();
    expect(getHeadings()).toEqual(['Cut list', 'Oak melamine · 18 mm', 'White MDF · 6 mm']);
  });

  test('shows the finished size and the cut size of a banded door', async () => {
    await openSavedProject();
    expect(screen.getByLabelText(/^A\d Door/)).toHaveTextContent(
      /Door\s×\s1717 × 597All edges · GrainCut 713 × 593$/,
    );
  });

  test('groups a room by cabinet', async () => {
    await openSavedProject(
      createSampleProject([cabinet, { ...cabinet, id: 'b', name: 'Baño <A&B>' }]),
    );
    await pressByRole('radio', 'By cabinet');
    expect(getHeadings().sort()).toEqual(['A · Base cabinet', 'B · Baño <A&B>', 'Cut list']);
  });

  test.each([
    ['Hardware', 'Shelf pins'],
    ['Edge band', '2788 mm'],
  ])('shows its totals under %s', async (tab, expectedText) => {
    await openSavedProject();
    await pressByRole('tab', tab);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('opens OptimizeProject on Optimize', async () => {
    const app = await openSavedProject();
    await pressButton('Optimize');
    expect(app.getRouteName()).toBe('OptimizeProject');
  });

  test('shows MissingProject when the project is deleted', async () => {
    const app = await openSavedProject();
    await act(() => app.account.projectActions.deleteProject(app.projectId));
    expect(screen.getByText('This project is gone')).toBeOnTheScreen();
  });
});

describe('options', () => {
  const shelf = createSampleBox('Shelf', { w: 477.5, h: 18, d: 300 });

  test.each([
    ['radio', 'cm', /Door.* finished 71\.7 × 59\.7, cut 71\.3 × 59\.3/],
    ['switch', 'Deduct edge bands', /Door.* finished 717 × 597, cut 717 × 597/],
    ['switch', 'Fine precision', /Shelf.* finished 477\.5 × 300, cut 477\.5 × 300/],
  ])('the %s "%s" changes the sizes', async (role, name, expectedLabel) => {
    await openSavedProject(createSampleProject([cabinet, shelf]));
    await pressButton('Cut list options');
    await pressByRole(role, name);
    await pressButton('Close');
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('a list that cannot be cut', () => {
  const invalidCabinet = createSampleItem('base-cabinet', {
    id: 'b',
    name: 'Sliver',
    params: { widthMm: 20 },
  });

  test('without parts shows the empty state and disables Optimize', async () => {
    await openDraft([]);
    expect(screen.getByText('No parts to cut')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Optimize' })).toBeDisabled();
  });

  test.each([
    ['an invalid item', invalidCabinet, /“Sliver” can't be built/],
    ['an unknown plan', { ...invalidCabinet, templateId: 'future' }, /“Sliver” uses a plan/],
  ])('names %s and disables the export', async (_title, item, expectedMessage) => {
    await openDraft([cabinet, item]);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  });

  test('names a part that is smaller than its bands and disables the export', async () => {
    const partOverrides = { piece: { edges: ALL_EDGES } };
    const project = createSampleProject([
      createSampleBox('Strip', { w: 700, h: 5, d: 4 }, { partOverrides }),
    ]);
    const construction = { ...project.settings.construction, carcassBandMm: 3 };
    await openSavedProject({ ...project, settings: { construction, room: null } });

    expect(screen.getByText(/A1 “Strip” is too small for its edge bands/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  });
});

describe('Export CSV', () => {
  test("uses the maker's unit and the device's decimal separator", async () => {
    const services = createTestServices();
    services.locale.decimalSeparator = ',';
    await openSavedProject(cabinetProject, { services, unit: 'cm' });

    await pressButton('Export CSV');

    expect(services.files.saved.get('Kitchen cut list.csv').text).toContain(';71,3;59,3;');
  });

  test.each([
    ['failsToSave', "Couldn't save the file. Check the free space and try again."],
    ['failsToShare', "Couldn't open sharing. CSV saved to your files."],
    ['cancelsDirectoryPicker', 'No copy was saved to your files, because no folder was chosen.'],
  ])('explains the outcome when the device %s', async (failureFlag, expectedMessage) => {
    const app = await openSavedProject();
    app.services.files[failureFlag] = true;
    await pressButton('Export CSV');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('a part', () => {
  async function bandRearEdgeOfSide() {
    const app = await openSavedProject();
    await pressButton(/^A1 Side/);
    await pressByRole('switch', 'L2 · Rear edge');
    return app;
  }

  test('loses the thickness of an added band', async () => {
    await bandRearEdgeOfSide();
    expect(screen.getByLabelText('Cut width: 558')).toBeOnTheScreen();
  });

  test('keeps its bands when the cabinet is resized', async () => {
    const { draftActions } = await bandRearEdgeOfSide();
    const resizeItem = (item) => ({ ...item, params: { ...item.params, depthMm: 500 } });
    await act(async () =>
      draftActions.edit((content) => ({ ...content, items: content.items.map(resizeItem) })),
    );
    expect(screen.getByLabelText('Cut width: 498')).toBeOnTheScreen();
  });

  test("returns to the plan's bands on reset", async () => {
    await bandRearEdgeOfSide();
    await pressButton('Reset bands and grain');
    expect(screen.getByLabelText('Cut width: 559')).toBeOnTheScreen();
  });

  test('is saved without an editor', async () => {
    const app = await bandRearEdgeOfSide();
    await pressByRole('switch', 'Lock grain');
    await pressButton('Save');
    expect(app.getSavedContent().items[0].partOverrides.side).toEqual({
      edges: { l1: true, l2: true, w1: false, w2: false },
      grainLocked: false,
    });
  });

  test('asks to save its change on leaving', async () => {
    await bandRearEdgeOfSide();
    await pressButton('Back');
    await pressButton('Back');
    expect(screen.getByText('Save your changes?')).toBeOnTheScreen();
  });

  test('shows MissingPart when the design no longer has it', async () => {
    const { draftActions } = await bandRearEdgeOfSide();
    await act(async () => draftActions.edit((content) => ({ ...content, items: [] })));
    expect(screen.getByText('This part is gone')).toBeOnTheScreen();
  });
});
