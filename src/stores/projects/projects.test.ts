import * as z from 'zod';

import { planTemplates } from '@core/catalog';
import { createPlanProject } from '@core/project';

import { getProjectDataKey } from './projectData';
import { addDevice, restartDevice, signUpDevice } from '../../../dev/testing/launchStores';
import {
  dropRequest,
  dropResponse,
  interceptRequests,
  respondWithError,
  restoreNetwork,
} from '../testing/networkSteps';
import {
  addItem,
  addSyncedProject,
  createContent,
  getDraftActions,
  getItemIds,
  getItemIdsByName,
  getProject,
  getProjects,
  getToastMessage,
  saveItem,
  syncDevices,
} from '../testing/projectSteps';

const PHOTO_URI = 'file:///cache/photo.jpg';
const WRITE_ERROR = "Couldn't save on this device";

let phone;
let actions;
let storage;
let id;

beforeEach(async () => {
  phone = await signUpDevice();
  actions = phone.account.projectActions;
  storage = phone.services.storage;
  id = await addSyncedProject(phone);
});

const getStorageKey = (key) => `users/${phone.account.userId}/${key}`;

describe('actions', () => {
  test('lists the most recently changed project first', async () => {
    phone.services.clock.advanceTime(1000);
    const otherId = await addSyncedProject(phone, createContent('Wardrobe'));
    expect(getProjects(phone).map((project) => project.id)).toEqual([otherId, id]);
  });

  test('keeps the identity of a summary that a sync did not change', async () => {
    const summary = getProject(phone, id);
    await addSyncedProject(phone, createContent('Wardrobe'));
    await actions.syncNow();
    expect(getProject(phone, id)).toBe(summary);
  });

  test('refuses a blank name', async () => {
    await expect(actions.renameProject(id, '  ')).rejects.toThrow('Enter a name.');
  });

  test('duplicates a clean project on the server', async () => {
    const copyId = await actions.duplicateProject(id);
    expect(phone.services.network.requests).toContain(`POST /projects/${id}/duplicate`);
    expect(getProject(phone, copyId)).toMatchObject({
      syncState: 'synced',
      content: { name: 'Kitchen (copy)' },
    });
  });

  test('duplicates unsynced content on the device', async () => {
    phone.services.connectivity.setOnline(false);
    await saveItem(phone, id, 'b');
    await actions.duplicateProject(id);
    expect(getItemIdsByName(phone)['Kitchen (copy)']).toEqual(['a', 'b']);
  });

  test('makes one duplicate when the response is lost', async () => {
    interceptRequests(phone, /duplicate/, dropResponse);
    await saveItem(phone, await actions.duplicateProject(id), 'b');
    await syncDevices(phone);
    expect(getProjects(phone)).toHaveLength(2);
  });

  test('pushProject resolves once the server has the revision', async () => {
    interceptRequests(phone, /^PUT/, dropRequest);
    await saveItem(phone, id, 'b');
    await syncDevices(phone);
    restoreNetwork(phone);
    await actions.pushProject(id);
    expect(getProject(phone, id).isDirty).toBe(false);
  });

  test('pushProject rejects for a draft that was never saved', async () => {
    const draftId = phone.account.drafts.getState().createDraft(createContent());
    await expect(actions.pushProject(draftId)).rejects.toThrow("isn't in your account");
  });

  test("pushProject rejects with the server's refusal", async () => {
    interceptRequests(phone, /^PUT/, respondWithError('body_too_large'));
    await saveItem(phone, id, 'b');
    await expect(actions.pushProject(id)).rejects.toThrow('too large');
  });
});

describe('photos', () => {
  test('shows the local file while offline', async () => {
    phone.services.connectivity.setOnline(false);
    await actions.setPhoto(id, PHOTO_URI);
    expect(getProject(phone, id)).toMatchObject({
      syncState: 'pending',
      photoSource: { uri: PHOTO_URI },
    });
  });

  test('retries a failed upload after a restart', async () => {
    interceptRequests(phone, /photo/, dropRequest);
    await actions.setPhoto(id, PHOTO_URI);
    await syncDevices(phone);
    restoreNetwork(phone);
    await syncDevices(await restartDevice(phone));
    expect(getProject(await addDevice(phone), id).photoSource).toEqual({
      uri: expect.stringContaining(`https://api.kerfbench.test/projects/${id}/photo`),
      headers: { Authorization: expect.stringMatching(/^Bearer ./) },
    });
  });

  test('uploads the photo of a project that was created offline', async () => {
    phone.services.connectivity.setOnline(false);
    const newId = await actions.addProject(createContent('Wardrobe'));
    await actions.setPhoto(newId, PHOTO_URI);
    phone.services.connectivity.setOnline(true);
    await syncDevices(phone);
    expect(getProject(phone, newId).photoSource.uri).toContain(`/projects/${newId}/photo`);
  });

  test('deletes the local file after the upload', async () => {
    await actions.setPhoto(id, PHOTO_URI);
    await syncDevices(phone);
    expect(phone.services.photoFiles.files.size).toBe(0);
  });

  test('keeps a refused photo and marks the project', async () => {
    interceptRequests(phone, /photo/, respondWithError('invalid_photo'));
    await actions.setPhoto(id, PHOTO_URI);
    await syncDevices(phone);
    expect(getProject(phone, id)).toMatchObject({
      syncState: 'refused',
      photoSource: { uri: PHOTO_URI },
    });
  });

  test('removes a photo on every device', async () => {
    await actions.setPhoto(id, PHOTO_URI);
    await syncDevices(phone);
    const tablet = await addDevice(phone);
    await actions.setPhoto(id, null);
    await syncDevices(phone, tablet);
    expect(getProject(tablet, id).photoSource).toBeNull();
  });
});

describe("a newer app's project", () => {
  async function pullNewerRow(fields) {
    const { row } = JSON.parse(storage.entries.get(getStorageKey(`projects/${id}`)));
    const newerRow = { ...row, schemaVersion: 99, revisionId: 'newer', ...fields };
    const page = JSON.stringify({ projects: [newerRow], cursor: 9, hasMore: false });
    interceptRequests(phone, /since=/, async () => new Response(page));
    await syncDevices(phone);
    return newerRow;
  }

  test('is listed as read-only', async () => {
    await pullNewerRow({});
    expect(getItemIdsByName(phone)).toEqual({ Kitchen: ['a'] });
    expect(getProject(phone, id).readOnlyReason).toBe('newerApp');
  });

  test('is read-only when only its plan is newer', async () => {
    const [item] = createPlanProject(planTemplates[0], { itemId: 'a', unit: 'mm' }).items;
    await pullNewerRow({ schemaVersion: 1, items: [{ ...item, generatorVersion: 99 }] });
    expect(getProject(phone, id).readOnlyReason).toBe('newerApp');
  });

  test('shows no items when this release cannot read them', async () => {
    await pullNewerRow({ items: { format: 'tree' } });
    expect(getItemIdsByName(phone)).toEqual({ Kitchen: [] });
  });

  test('is stored unchanged after a save and a rename', async () => {
    const newerRow = await pullNewerRow({ lighting: 'warm' });
    await saveItem(phone, id, 'b');
    await expect(actions.renameProject(id, 'Pantry')).rejects.toThrow('Update the app');
    expect(JSON.parse(storage.entries.get(getStorageKey(`projects/${id}`))).row).toEqual(newerRow);
  });
});

describe('storage failures', () => {
  test.each(['projects/', 'drafts/'])('a failed read of %s destroys nothing', async (prefix) => {
    interceptRequests(phone, /^PUT/, respondWithError('internal_error'));
    await saveItem(phone, id, 'unsynced');
    getDraftActions(phone, id).edit(addItem('unsaved'));
    storage.failingReads = new RegExp(prefix);
    phone = await restartDevice(phone);
    await syncDevices(phone);
    expect(phone.account.projects.getState()).toMatchObject({ loadStatus: 'error', projects: [] });

    storage.failingReads = null;
    await phone.account.loadData();
    expect(getItemIdsByName(phone)).toEqual({ Kitchen: ['a', 'unsynced'] });
    expect(getItemIds(getDraftActions(phone, id).getContent())).toContain('unsaved');
  });

  test('a failed write rejects and changes nothing', async () => {
    storage.failingWrites = /./;
    await expect(actions.deleteProject(id)).rejects.toThrow(WRITE_ERROR);
    expect(getItemIdsByName(phone)).toEqual({ Kitchen: ['a'] });
  });

  test('a page that could not be stored is pulled again', async () => {
    await addSyncedProject(await addDevice(phone), createContent('Wardrobe'));
    storage.failingWrites = /projects\//;
    await syncDevices(phone);
    storage.failingWrites = null;
    phone = await restartDevice(phone);
    await syncDevices(phone);
    expect(getProjects(phone)).toHaveLength(2);
  });

  test("a corrupt record is backed up and replaced by the server's row", async () => {
    storage.entries.set(getStorageKey(`projects/${id}`), '{"row":');
    phone = await restartDevice(phone);
    await syncDevices(phone);
    expect(storage.entries.get(getStorageKey(`unreadable/projects/${id}`))).toBe('{"row":');
    expect(getItemIdsByName(phone)).toEqual({ Kitchen: ['a'] });
  });
});

describe('persisted values', () => {
  const getState = (key = 'hints') =>
    phone.account
      .getPersistedStore({ key, schema: z.array(z.string()), initialValue: [] })
      .getState();
  const appendValue = (value, key?) => getState(key).updateValue((values) => [...values, value]);

  async function readAfterRestart(key?) {
    phone = await restartDevice(phone);
    await getState(key).waitUntilLoaded();
    return getState(key).value;
  }

  test('an update before the first read is applied to the stored value', async () => {
    await appendValue('first');
    phone = await restartDevice(phone);
    await appendValue('second');
    expect(await readAfterRestart()).toEqual(['first', 'second']);
  });

  test('an update after a failed read overwrites nothing', async () => {
    await appendValue('first');
    storage.failingReads = /hints/;
    phone = await restartDevice(phone);
    await appendValue('second');
    storage.failingReads = null;
    await appendValue('third');
    expect(await readAfterRestart()).toEqual(['first', 'second', 'third']);
  });

  test('a failed write is shown', async () => {
    storage.failingWrites = /hints/;
    await appendValue('first');
    expect(getToastMessage(phone)).toContain(WRITE_ERROR);
  });

  test("a project's value is removed only after the project is deleted", async () => {
    const key = getProjectDataKey(id, 'run');
    await appendValue('layout', key);
    expect(await readAfterRestart(key)).toEqual(['layout']);
    await phone.account.projectActions.deleteProject(id);
    expect(await readAfterRestart(key)).toEqual([]);
  });
});
