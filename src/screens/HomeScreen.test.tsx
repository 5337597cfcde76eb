import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, RefreshControl } from 'react-native';

import {
  createPlan,
  getCardLabels,
  pressMenuButtons,
  renderProject,
} from '@/components/home/testing/homeSteps';
import { formatProjectDate } from '@/components/project';
import {
  deferResponses,
  dropRequest,
  interceptRequests,
  respondWithError,
  restoreNetwork,
} from '@/stores/testing/networkSteps';
import {
  createContent,
  getDraftActions,
  saveItem,
  syncDevices,
} from '@/stores/testing/projectSteps';
import { drawDesign } from '@core/drawing/drawDesign';

import { createTestServices } from '../../dev/testing/createTestServices';
import { addDevice, restartDevice, signUpDevice } from '../../dev/testing/launchStores';
import { enterValue, pressButton, renderApp, renderSignedInApp } from '../../dev/testing/renderApp';

jest.mock('@core/drawing/drawDesign', () => ({ drawDesign: jest.fn(() => '<svg></svg>') }));

function setWidth(widthMm) {
  return (content) => ({
    ...content,
    items: content.items.map((item) => ({ ...item, params: { ...item.params, widthMm } })),
  });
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
    const releaseResponses = deferResponses(device, /GET .*projects/);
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
