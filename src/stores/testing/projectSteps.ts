import { createBuildProject, createCustomBoxItem } from '@core/project';

/** A Build project whose items have the given ids. */
export function createContent(name = 'Kitchen', itemIds = ['a']) {
  return itemIds.reduce((content, id) => addItem(id)(content), {
    ...createBuildProject('mm'),
    name,
  });
}

export function addItem(id) {
  const item = createCustomBoxItem({ id, name: id, customBox: { w: 600, h: 18, d: 300 } });
  return (content) => ({ ...content, items: [...content.items, item] });
}

export const getItemIds = (content) => content.items.map((item) => item.id);
export const getProjects = (device) => device.account.projects.getState().projects;
export const getProject = (device, id) => device.account.projects.getState().projectsById[id];
export const getDraftActions = (device, id) => device.account.drafts.getState().getDraftActions(id);
export const getToastMessage = (device) => device.stores.toast.getState().toast?.message;

/** Maps each project's name to its item ids. */
export function getItemIdsByName(device) {
  return Object.fromEntries(
    getProjects(device).map(({ content }) => [content.name, getItemIds(content)]),
  );
}

export async function syncDevices(...devices) {
  for (const device of devices) await device.account.syncEngine.requestSync();
}

export async function addSyncedProject(device, content = createContent()) {
  const id = await device.account.projectActions.addProject(content);
  await syncDevices(device);
  return id;
}

export async function saveItem(device, projectId, itemId) {
  const actions = getDraftActions(device, projectId);
  actions.edit(addItem(itemId));
  await actions.save();
}

/** Lets every promise chain that waits for no timer run to its end. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
