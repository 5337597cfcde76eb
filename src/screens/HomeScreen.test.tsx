import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, RefreshControl } from 'react-native';

import { formatProjectDate } from '@/components/project';
import {
  createContent,
  dropRequest,
  getDraftActions,
  getProject,
  getProjects,
  holdResponses,
  interceptRequests,
  respondWithError,
  restoreNetwork,
  saveItem,
  syncDevices,
} from '@/stores/testing/projectSteps';
import { getPlanTemplate } from '@core/catalog';
import { drawDesign } from '@core/drawing/drawDesign';
import { createPlanProject } from '@core/project';
import { serializeProjectFile } from '@core/projectFile';

import { createTestServices } from '../../dev/testing/createTestServices';
import { addDevice, restartDevice, signUpDevice } from '../../dev/testing/launchStores';
import { enterValue, pressButton, renderApp, renderSignedInApp } from '../../dev/testing/renderApp';

jest.mock('@core/drawing/drawDesign', () => ({ drawDesign: jest.fn(() => '<svg></svg>') }));

function createPlan(name = 'Vanity') {
  return {
    ...createPlanProject(getPlanTemplate('base-cabinet'), { itemId: 'a', unit: 'mm' }),
    name,
  };
}

function setWidth(widthMm) {
  return (content) => ({
    ...content,
    items: content.items.map((item) => ({ ...item, params: { ...item.params, widthMm } })),
  });
}

function getCardLabels() {
  return screen
    .queryAllByLabelText(/, (Plan|Build) · /)
    .map((card) => card.props.accessibilityLabel);
}

async function renderProject(content = createPlan()) {
  const app = await renderSignedInApp({ projects: [content] });
  return { ...app, projectId: app.projectIds[0] };
}

async function pressMenuButtons(...names) {
  for (const name of ['Options for Vanity', ...names]) await pressButton(name);
}

describe('formatProjectDate', () => {
  it.each([
    ['2026-03-10T00:00', 'Today'],
    ['2026-03-11T08:00', 'Today'],
    ['2026-03-09T23:59', 'Yesterday'],
    ['2026-01-04T12:00', '4 Jan'],
    ['2025-12-28T12:00', '28 Dec 2025'],
  ])('formats %s as %s on 10 March 2026', (timestamp, expected) => {
    expect(formatProjectDate(timestamp, '2026-03-10T09:00')).toBe(expected);
  });
});

describe('Home without projects', () => {
  it('opens Catalog from the empty state', async () => {
    const app = await renderSignedInApp();
    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    await pressButton('Browse the catalog');
    expect(app.getRouteName()).toBe('Catalog');
  });

  it('shows skeletons until the first sync ends', async () => {
    const device = await signUpDevice();
    const releaseResponses = holdResponses(device, /GET .*projects/);
    await renderApp(await restartDevice(device));
    expect(screen.getAllByLabelText('Loading')).toHaveLength(4);
    await act(async () => releaseResponses());
    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });

  it('shows an error, not the empty state, when the first sync fails', async () => {
    const services = createTestServices();
    interceptRequests({ services }, /GET .*projects/, dropRequest);
    await renderSignedInApp({ services });
    expect(screen.getByText("Couldn't load your projects")).toBeOnTheScreen();
  });

  it('retries a failed storage read on Try again', async () => {
    const device = await signUpDevice();
    await device.account.projectActions.addProject(createPlan());
    await syncDevices(device);
    device.services.storage.failingReads = /projects/;
    await renderApp(await restartDevice(device));
    device.services.storage.failingReads = null;
    await pressButton('Try again');
    expect(await screen.findByText('Vanity')).toBeOnTheScreen();
  });
});

describe('project cards', () => {
  it('shows the name, kind and date', async () => {
    await renderProject(createContent('Kitchen'));
    expect(getCardLabels()).toEqual(['Kitchen, Build · Today']);
  });

  it('updates the date on foreground', async () => {
    const { services } = await renderProject();
    services.clock.now = () => new Date('2026-03-11T09:00Z');
    await act(async () => services.appLifecycle.emitForeground());
    expect(getCardLabels()).toEqual(['Vanity, Plan · Yesterday']);
  });

  it.each([
    ['PlanEditor', createPlan()],
    ['BuildEditor', createContent('Vanity')],
  ])('opens %s for a project of that kind', async (routeName, content) => {
    const app = await renderProject(content);
    await pressButton(/^Vanity, /);
    expect(app.getRouteName()).toBe(routeName);
  });

  it('marks a saved project that has unsaved changes', async () => {
    const app = await renderProject();
    await act(async () => getDraftActions(app, app.projectId).edit(setWidth(800)));
    expect(getCardLabels()).toEqual(['Vanity, Plan · Today, Unsaved']);
  });

  it('leaves the Settings button to the top bar on a tablet', async () => {
    Dimensions.set({ window: { width: 820, height: 1180, scale: 2, fontScale: 1 } });
    await renderProject();
    expect(screen.getAllByRole('button', { name: 'Settings' })).toHaveLength(1);
  });
});

describe('search', () => {
  async function searchFor(query) {
    await renderSignedInApp({ projects: [createPlan("Zoë's oak desk"), createPlan('Oak vanity')] });
    await pressButton('Search');
    await enterValue('Search projects', query);
  }

  it('matches every word, ignoring order, case, accents and apostrophes', async () => {
    await searchFor(' OAK zoe’s ');
    expect(getCardLabels()).toEqual(["Zoë's oak desk, Plan · Today"]);
  });

  it('shows an empty state when nothing matches', async () => {
    await searchFor('gazebo');
    expect(screen.getByText('No projects found')).toBeOnTheScreen();
  });

  it('shows every project again on Cancel', async () => {
    await searchFor('gazebo');
    await pressButton('Cancel search');
    expect(getCardLabels()).toHaveLength(2);
  });
});

describe('sync', () => {
  it("pulls another device's project on pull to refresh", async () => {
    const otherDevice = await addDevice(await renderSignedInApp());
    await otherDevice.account.projectActions.addProject(createPlan());
    await syncDevices(otherDevice);
    await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
    expect(await screen.findByText('Vanity')).toBeOnTheScreen();
  });

  it('counts unsynced projects while offline', async () => {
    const { services } = await renderProject();
    await act(async () => services.connectivity.setOnline(false));
    await pressMenuButtons('Duplicate');
    expect(screen.getByText('1 project not synced')).toBeOnTheScreen();
  });

  async function renderRefusedProject() {
    const services = createTestServices();
    interceptRequests({ services }, /PUT/, respondWithError('body_too_large'));
    return renderSignedInApp({ services, projects: [createPlan()] });
  }

  it("shows the server's reason for a refused project", async () => {
    await renderRefusedProject();
    expect(getCardLabels()).toEqual(['Vanity, Plan · Today, Not synced']);
    await pressMenuButtons();
    expect(screen.getByText(/^This is too large to save to your account/)).toBeOnTheScreen();
  });

  it('retries a refused project when the sync status is pressed', async () => {
    restoreNetwork(await renderRefusedProject());
    await pressButton(/Sync now/);
    expect(await screen.findByText('All changes synced')).toBeOnTheScreen();
  });

  it('explains a conflict copy', async () => {
    const app = await renderProject(createContent('Kitchen'));
    const otherDevice = await addDevice(app);
    await act(async () => {
      await saveItem(otherDevice, app.projectId, 'b');
      await syncDevices(otherDevice);
      await saveItem(app, app.projectId, 'c');
      await syncDevices(app);
    });
    await pressButton('Options for Kitchen (conflict copy)');
    expect(screen.getByText(/^“Kitchen” was changed on two devices/)).toBeOnTheScreen();
  });
});

describe('unsaved drafts', () => {
  async function renderDraft() {
    const device = await signUpDevice();
    const draftId = device.account.drafts.getState().createDraft(createPlan());
    const draftActions = getDraftActions(device, draftId);
    draftActions.edit(setWidth(800));
    return { ...(await renderApp(device)), draftActions };
  }

  it('resumes a draft in PlanEditor', async () => {
    const app = await renderDraft();
    await pressButton(/Not saved yet/);
    expect(app.getRouteName()).toBe('PlanEditor');
  });

  it('discards a draft after confirmation', async () => {
    const { draftActions } = await renderDraft();
    await pressButton('Discard Vanity');
    expect(draftActions.getContent()).not.toBeNull();
    await pressButton('Discard');
    expect(draftActions.getContent()).toBeNull();
  });

  it('draws no picture for an edit while another screen is in front', async () => {
    const { navigate, draftActions } = await renderDraft();
    await navigate('Settings');
    drawDesign.mockClear();
    await act(async () => draftActions.preview(setWidth(850)));
    await act(async () => draftActions.edit(setWidth(900)));
    expect(drawDesign).not.toHaveBeenCalled();
    await pressButton('Back');
    expect(drawDesign).toHaveBeenCalledTimes(1);
  });
});

describe('project menu', () => {
  it('duplicates a project', async () => {
    await renderProject();
    await pressMenuButtons('Duplicate');
    expect(await screen.findByText('Vanity (copy)')).toBeOnTheScreen();
  });

  it('renames a project', async () => {
    await renderProject();
    await pressMenuButtons('Rename');
    await enterValue('Name', ' Guest vanity ');
    await pressButton('Rename');
    expect(getCardLabels()).toEqual(['Guest vanity, Plan · Today']);
  });

  it('refuses a blank name', async () => {
    await renderProject();
    await pressMenuButtons('Rename');
    await enterValue('Name', '  ');
    await pressButton('Rename');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  });

  it('deletes a project after confirmation', async () => {
    await renderProject();
    await pressMenuButtons('Delete', 'Delete project');
    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });

  it('keeps a project when its deletion is cancelled', async () => {
    await renderProject();
    await pressMenuButtons('Delete', 'Keep project');
    expect(getCardLabels()).toEqual(['Vanity, Plan · Today']);
  });

  it('shows a failed write and keeps the project', async () => {
    const app = await renderProject();
    app.services.storage.failingWrites = /projects/;
    await pressMenuButtons('Delete', 'Delete project');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save/);
    expect(getProjects(app)).toHaveLength(1);
  });

  it("offers no Duplicate, Rename or Export for a newer app's project", async () => {
    const device = await signUpDevice();
    const otherDevice = await addDevice(device);
    await otherDevice.account.projectActions.addProject(createPlan());
    interceptRequests(device, /GET .*projects/, async (forward) => {
      const body = await (await forward()).text();
      return new Response(body.replace('base-cabinet', 'future-plan'));
    });
    await syncDevices(otherDevice, device);
    await renderApp(device);
    await pressMenuButtons();
    expect(screen.getByText(/made with a newer version/)).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /Duplicate|Rename|Export/ })).toEqual([]);
  });
});

describe('photos', () => {
  it.each([
    ['Take a photo', 'camera'],
    ['Choose from library', 'library'],
  ])('uploads the photo from %s', async (buttonName, source) => {
    const app = await renderProject();
    await pressMenuButtons('Add a photo', buttonName);
    await act(() => syncDevices(app));
    expect(app.services.pickers.requestedSources).toEqual([source]);
    expect(app.services.network.requests).toContain(`POST /projects/${app.projectId}/photo`);
  });

  it('shows the drawing again after Remove photo', async () => {
    await renderProject();
    await pressMenuButtons('Add a photo', 'Take a photo', 'Remove photo', 'Done');
    expect(screen.getByTestId('design-picture', { hidden: true })).toBeOnTheScreen();
  });

  it('shows the drawing when the photo fails to load', async () => {
    const app = await renderProject();
    await pressMenuButtons('Add a photo', 'Take a photo', 'Done');
    await act(() => syncDevices(app));
    fireEvent(screen.getByTestId('project-photo'), 'error', { nativeEvent: { error: '404' } });
    expect(screen.getByTestId('design-picture', { hidden: true })).toBeOnTheScreen();
  });

  it('sets no photo when the picker is cancelled', async () => {
    const app = await renderProject();
    app.services.pickers.photoResult = { status: 'cancelled' };
    await pressMenuButtons('Add a photo', 'Take a photo');
    expect(getProject(app, app.projectId).photoSource).toBeNull();
  });

  it('links to the system settings when the camera permission is denied', async () => {
    const { services } = await renderProject();
    services.pickers.photoResult = { status: 'permissionDenied' };
    await pressMenuButtons('Add a photo', 'Take a photo', 'Open device settings');
    expect(services.pickers.hasOpenedAppSettings).toBe(true);
  });
});

describe('project files', () => {
  const quote = { currencyCode: 'EUR' };
  const getExportedFile = ({ services }) =>
    JSON.parse(services.files.saved.get('Vanity.json').text);

  async function importText(fileText) {
    const app = await renderProject();
    app.services.pickers.fileText = fileText;
    await pressButton('Import');
    return app;
  }

  it('imports a file as a new project', async () => {
    await importText(serializeProjectFile(createPlan()));
    expect(getCardLabels()).toEqual(['Vanity, Plan · Today', 'Vanity, Plan · Today']);
  });

  it('shows a refusal and adds no project', async () => {
    const app = await importText('{"panels":[]}');
    expect(screen.getByText(/^This file is from another app/)).toBeOnTheScreen();
    expect(getProjects(app)).toHaveLength(1);
  });

  it('shows no error when the picker is cancelled', async () => {
    await importText(null);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('saves and shares the project file on Export', async () => {
    const app = await renderProject();
    await pressMenuButtons('Export');
    expect(getExportedFile(app)).toEqual({ format: 'kerfbench', ...createPlan() });
    expect(app.services.files.sharedFileNames).toEqual(['Vanity.json']);
  });

  it('omits the quote by default', async () => {
    const app = await renderProject({ ...createPlan(), quote });
    await pressMenuButtons('Export', 'Export');
    expect(getExportedFile(app)).not.toHaveProperty('quote');
  });

  it('exports the quote when Include prices is on', async () => {
    const app = await renderProject({ ...createPlan(), quote });
    await pressMenuButtons('Export');
    fireEvent.press(screen.getByRole('switch', { name: 'Include prices' }));
    await pressButton('Export');
    expect(getExportedFile(app).quote).toMatchObject(quote);
  });
});
