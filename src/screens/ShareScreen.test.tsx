import { act, screen } from '@testing-library/react-native';

import { dropRequest, interceptRequests } from '@/stores/testing/networkSteps';
import { getDraftActions } from '@/stores/testing/projectSteps';
import { getPlanTemplate } from '@core/catalog';
import { createBuildProject, createPlanProject } from '@core/project';
import { createQuotedCabinet } from '@core/quote/testing/sampleQuotes';

import {
  enterValue,
  pressButton,
  pressByRole,
  renderSignedInApp,
} from '../../dev/testing/renderApp';

const CABINET = createPlanProject(getPlanTemplate('base-cabinet'), { itemId: 'a', unit: 'mm' });

const setNavyFinish = (content) => ({
  ...content,
  items: [{ ...content.items[0], finishId: 'navy' }],
});
const findHeading = (name) => screen.findByRole('heading', { name });
const getButton = (name) => screen.getByRole('button', { name });

/** Renders Home with one project, and returns what its maker and its client can do. */
async function renderProject({ content = CABINET, isSaved = true } = {}) {
  const app = await renderSignedInApp({ projects: isSaved ? [content] : [] });
  const { api, drafts } = app.account;
  const projectId = app.projectIds[0] ?? drafts.getState().createDraft(content);
  const draftActions = getDraftActions(app, projectId);
  const getLink = async () => (await api.request((client) => client.GET('/share'))).links[0];

  return {
    ...app,
    projectId,
    getLink,
    openShareScreen: () => app.navigate('Share', { projectId }),
    editProject: () => act(() => draftActions.edit(setNavyFinish)),
    saveProject: () => act(() => draftActions.save()),
    async getSharedDesign() {
      const params = { path: { token: (await getLink()).token } };
      return api.request((client) => client.GET('/share/{token}', { params }));
    },
    /** Creates the link and answers it while the app is in the background. */
    async receiveResponse(status, clientComment) {
      const { token, designHash } = await api.request((client) =>
        client.POST('/share', { body: { projectId } }),
      );
      const request = { params: { path: { token } }, body: { status, designHash, clientComment } };
      await api.request((client) => client.POST('/share/{token}/respond', request));
      await act(async () => app.services.appLifecycle.emitForeground());
    },
  };
}

async function openShareScreen(options) {
  const app = await renderProject(options);
  await app.openShareScreen();
  return app;
}

async function openLinkedProject() {
  const app = await openShareScreen();
  await pressButton('Create link');
  await findHeading('Pending');
  return { ...app, url: `https://api.kerfbench.test/view#${(await app.getLink()).token}` };
}

async function openApprovedProject() {
  const app = await openShareScreen();
  await app.receiveResponse('approved', 'Go ahead.');
  await findHeading('Approved');
  return app;
}

describe('creating a link', () => {
  it('names, saves and pushes a new project first', async () => {
    const app = await openShareScreen({ isSaved: false });
    await pressButton('Save and create link');
    await enterValue('Name', 'Hall cabinet');
    await pressButton('Save project');
    await findHeading('Pending');
    expect((await app.getSharedDesign()).snapshot.name).toBe('Hall cabinet');
  });

  it('gives the link the unit that the maker is working in', async () => {
    const app = await openShareScreen();
    act(() => app.account.preferences.getState().setUnit('in'));
    await pressButton('Create link');
    await findHeading('Pending');
    expect((await app.getSharedDesign()).unit).toBe('in');
  });

  it('shows the error and creates no link when the push fails', async () => {
    const app = await openShareScreen();
    app.editProject();
    interceptRequests(app, /^PUT/, dropRequest);
    await pressButton('Save and create link');
    expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
    expect(await app.getLink()).toBeUndefined();
  });

  it('is disabled for an empty room', async () => {
    await openShareScreen({ content: createBuildProject('mm') });
    expect(screen.getByText(/It has no furniture/)).toBeOnTheScreen();
    expect(getButton('Create link')).toBeDisabled();
  });
});

describe('a live link', () => {
  it('is sent through the share sheet', async () => {
    const { services, url } = await openLinkedProject();
    await pressButton('Send link');
    expect(services.linkSharing.sentMessages).toMatchObject([{ url }]);
  });

  it('is copied', async () => {
    const { services, url } = await openLinkedProject();
    await pressButton(/Copy link/);
    expect(services.linkSharing.copiedUrls).toEqual([url]);
  });

  it('is revoked only after a confirmation', async () => {
    const app = await openLinkedProject();
    await pressButton(/Revoke link/);
    expect((await app.getLink()).status).toBe('pending');
    await pressButton('Revoke');
    await findHeading('Link revoked');
    expect((await app.getLink()).status).toBe('revoked');
  });

  it('has every action disabled offline, with the reason', async () => {
    const { services } = await openLinkedProject();
    await act(async () => services.connectivity.setOnline(false));
    expect(screen.getByText('Sharing needs a connection')).toBeOnTheScreen();
    for (const name of ['Send link', /Copy link/, /Show QR code/, /Revoke link/]) {
      expect(getButton(name)).toBeDisabled();
    }
  });

  it('shows a request for changes with its comment and time', async () => {
    const app = await openLinkedProject();
    await app.receiveResponse('changes_requested', 'Wider, please.');
    await findHeading('Changes requested');
    expect(screen.getByText('Wider, please.')).toBeOnTheScreen();
    expect(screen.getByText(/^Today, \d+:\d\d$/)).toBeOnTheScreen();
  });
});

describe('an approval', () => {
  it('is qualified while there are unsaved changes', async () => {
    const app = await openApprovedProject();
    app.editProject();
    expect(await findHeading('Another version was approved')).toBeOnTheScreen();
  });

  it.each([
    ['a saved change is not pushed', /^PUT/],
    ['the status after a pushed change is not fetched', /^GET .*\/share$/],
  ])('is qualified while %s', async (_, pattern) => {
    const app = await openApprovedProject();
    interceptRequests(app, pattern, dropRequest);
    app.editProject();
    await app.saveProject();
    await act(() => app.account.syncEngine.requestSync());
    expect(await findHeading('Another version was approved')).toBeOnTheScreen();
  });

  it('becomes pending with the next save, and keeps its comment', async () => {
    const app = await openApprovedProject();
    app.editProject();
    await pressButton('Save and update link');
    await findHeading('Pending');
    expect(screen.getByText('Go ahead.')).toBeOnTheScreen();
  });

  it("shows on Home's card", async () => {
    const app = await renderProject();
    await app.receiveResponse('approved');
    expect(await screen.findByText('Approved')).toBeOnTheScreen();
  });

  it("is qualified on Home's card after an offline save", async () => {
    const app = await renderProject();
    await app.receiveResponse('approved');
    await screen.findByText('Approved');
    await act(async () => app.services.connectivity.setOnline(false));
    app.editProject();
    await app.saveProject();
    expect(screen.getByText('Old approval')).toBeOnTheScreen();
  });
});

describe('with the quote and Optimize', () => {
  it('the quote opens the Share screen', async () => {
    const app = await renderProject();
    await app.navigate('Quote', { projectId: app.projectId });
    await pressByRole('tab', "Client's price");
    await pressButton('Share with client');
    expect(app.getRouteName()).toBe('Share');
  });

  it('the total of unsaved changes shows before the link gets it', async () => {
    const app = await openShareScreen({ content: createQuotedCabinet() });
    await act(() =>
      getDraftActions(app, app.projectId).edit((content) => ({
        ...content,
        quote: { ...content.quote, showsTotalOnLink: false },
      })),
    );
    expect(screen.getByText('Once you save, the link shows no total')).toBeOnTheScreen();
  });

  it('Optimize warns only after an approved design is edited', async () => {
    const app = await openApprovedProject();
    await app.navigate('OptimizeProject', { projectId: app.projectId });
    expect(screen.queryByText(/hasn't approved this version/)).toBeNull();
    await app.editProject();
    expect(screen.getByText(/hasn't approved this version/)).toBeOnTheScreen();
  });
});
