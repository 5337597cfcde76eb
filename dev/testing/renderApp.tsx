import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';

import { App } from '@/App';

import { createTestServices } from './createTestServices';
import { launchStores, signUpDevice } from './launchStores';

/** Renders the whole app on a device from `launchStores.ts`. */
export async function renderApp(device) {
  const navigationRef = createNavigationContainerRef();
  render(<App services={device.services} stores={device.stores} navigationRef={navigationRef} />);
  await flushUpdates();
  return {
    ...device,
    getRouteName: () => navigationRef.getCurrentRoute().name,
    async navigate(routeName, params) {
      act(() => navigationRef.navigate(routeName, params));
      await flushUpdates();
    },
  };
}

export async function renderSignedOutApp(services = createTestServices()) {
  return renderApp({ services, stores: await launchStores(services) });
}

/** Renders Home for a new account that has saved `projects`. Returns their ids as `projectIds`. */
export async function renderSignedInApp({
  services = createTestServices(),
  projects = [],
  unit = 'mm',
  isPro = true,
} = {}) {
  services.locale.defaultUnit = unit;
  const device = await signUpDevice(services);
  if (isPro) services.server.grantPro(device.account.session.getState().user.email);

  const projectIds = [];
  for (const content of projects)
    projectIds.push(await device.account.projectActions.addProject(content));
  await device.account.syncEngine.requestSync();
  return { ...(await renderApp(device)), projectIds };
}

/** `renderSignedInApp`, and then opens `routeName` for the first of `options.projects`. */
export async function renderProjectScreen(routeName, options) {
  const app = await renderSignedInApp(options);
  const [projectId] = app.projectIds;
  await app.navigate(routeName, { projectId });
  return {
    ...app,
    projectId,
    draftActions: app.account.drafts.getState().getDraftActions(projectId),
    getSavedContent: () => app.account.projects.getState().projectsById[projectId].content,
  };
}

/** Lets pending promises settle, and renders their state changes. */
export function flushUpdates() {
  return act(async () => {});
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates();
}

export function pressControl(label, scope = screen) {
  fireEvent.press(scope.getByLabelText(label));
  return flushUpdates();
}

export function pressByRole(role, name, scope = screen) {
  fireEvent.press(scope.getByRole(role, { name }));
  return flushUpdates();
}

export function chooseOption(groupLabel, label) {
  return pressControl(label, within(screen.getByLabelText(groupLabel)));
}

export function getTextInput(label) {
  return screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
}

/** Types into a field and stays in it. */
export function typeText(label, text) {
  fireEvent(getTextInput(label), 'focus');
  fireEvent.changeText(getTextInput(label), text);
}

/** Types into a field and leaves it. */
export async function enterValue(label, text) {
  typeText(label, text);
  fireEvent(getTextInput(label), 'blur');
  await flushUpdates();
}
