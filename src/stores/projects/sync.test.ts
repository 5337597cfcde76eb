import { FIRST_RETRY_DELAY_MS, POLL_INTERVAL_MS } from '@/services/sync/syncEngine';

import { createMemoryServer } from '../../../dev/memoryServer';
import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  addDevice,
  restartDevice,
  signUpDevice,
  TEST_CREDENTIALS,
} from '../../../dev/testing/launchStores';
import {
  deferResponses,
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
  flushPromises,
  getDraftActions,
  getItemIdsByName,
  getProject,
  getProjects,
  getToastMessage,
  saveItem,
  syncDevices,
} from '../testing/projectSteps';

let phone;
let tablet;
let id;

beforeEach(async () => {
  phone = await signUpDevice(createTestServices({ server: createMemoryServer({ pageSize: 2 }) }));
  id = await addSyncedProject(phone);
  tablet = await addDevice(phone);
});

const getRevision = (device) => getProject(device, id).revision;

describe('local revisions', () => {
  beforeEach(() => interceptRequests(phone, /^(PUT|DELETE)/, respondWithError('internal_error')));

  test('a save of a clean project increments version and records its ancestor', async () => {
    const base = getRevision(phone);
    await saveItem(phone, id, 'b');
    expect(getProject(phone, id).syncState).toBe('pending');
    expect(getRevision(phone)).toMatchObject({ version: 2, ancestorIds: [base.revisionId] });
    expect(getRevision(phone).revisionId).not.toBe(base.revisionId);
  });

  test('a save of a dirty project appends the previous revisionId', async () => {
    const first = getRevision(phone);
    await saveItem(phone, id, 'b');
    const second = getRevision(phone);
    await saveItem(phone, id, 'c');
    expect(getRevision(phone)).toMatchObject({
      version: 3,
      ancestorIds: [first.revisionId, second.revisionId],
    });
  });

  test('a deletion of a dirty project syncs without a conflict copy', async () => {
    interceptRequests(phone, /^PUT/, dropResponse);
    await saveItem(phone, id, 'b');
    await syncDevices(phone);
    await phone.account.projectActions.deleteProject(id);
    await syncDevices(phone, tablet);
    expect(getProjects(tablet)).toEqual([]);
  });

  test('a save of a stale draft takes version and ancestorIds from its base', async () => {
    const base = getRevision(phone);
    getDraftActions(phone, id).edit(addItem('phone'));
    await saveItem(tablet, id, 'b');
    await saveItem(tablet, id, 'c');
    await syncDevices(tablet, phone);
    await getDraftActions(phone, id).save();
    expect(getRevision(phone)).toMatchObject({ version: 2, ancestorIds: [base.revisionId] });
  });

  test('a dirty revision that a stale draft displaces becomes a conflict copy', async () => {
    getDraftActions(phone, id).edit(addItem('phone'));
    await saveItem(tablet, id, 'tablet');
    await syncDevices(tablet, phone);
    await phone.account.projectActions.renameProject(id, 'Pantry');
    await getDraftActions(phone, id).save();
    expect(getItemIdsByName(phone)).toEqual({
      Kitchen: ['a', 'phone'],
      'Pantry (conflict copy)': ['a', 'tablet'],
    });
  });
});

describe('push responses', () => {
  test('200 for the current revision makes the project clean', async () => {
    await saveItem(phone, id, 'b');
    await syncDevices(phone);
    expect(getProject(phone, id)).toMatchObject({
      syncState: 'synced',
      revision: { version: 2, ancestorIds: [] },
    });
  });

  test('200 for an older revision leaves the newer save dirty', async () => {
    const releaseResponses = deferResponses(phone, /^PUT/);
    await saveItem(phone, id, 'b');
    await flushPromises();
    await saveItem(phone, id, 'c');
    interceptRequests(phone, /^PUT/, dropRequest);
    releaseResponses();
    await syncDevices(phone);
    expect(getProject(phone, id).syncState).toBe('pending');
    expect(getItemIdsByName(phone)).toEqual({ Kitchen: ['a', 'b', 'c'] });
  });

  test.each([
    ['a dropped request', dropRequest],
    ['a dropped response', dropResponse],
    ['500', respondWithError('internal_error')],
    ['429', respondWithError('rate_limited')],
    ["a proxy's 403 page", async () => new Response('<html>', { status: 403 })],
  ])('%s keeps the project dirty until the retry', async (_title, handle) => {
    interceptRequests(phone, /^PUT/, handle);
    await saveItem(phone, id, 'b');
    await flushPromises();
    expect(getProject(phone, id).syncState).toBe('pending');

    restoreNetwork(phone);
    phone.services.clock.advanceTime(FIRST_RETRY_DELAY_MS);
    await flushPromises();
    await syncDevices(tablet);
    expect(getItemIdsByName(tablet)).toEqual({ Kitchen: ['a', 'b'] });
  });

  test('the retry delay doubles after each failure, up to 60 s', async () => {
    const attemptTimes = [];
    interceptRequests(phone, /^PUT/, () => {
      attemptTimes.push(phone.services.clock.now() / 1000);
      return dropRequest();
    });
    await saveItem(phone, id, 'b');
    while (attemptTimes.length < 8) {
      await flushPromises();
      phone.services.clock.advanceTime(1000);
    }
    const delays = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]);
    expect(delays).toEqual([2, 4, 8, 16, 32, 60, 60]);
  });

  test('401 pauses sync', async () => {
    phone.services.server.expireSessions();
    await syncDevices(phone);
    phone.services.network.requests = [];
    await saveItem(phone, id, 'b');
    await syncDevices(phone);
    expect(phone.services.network.requests).toEqual([]);
  });

  test('a sign-in after 401 pushes the saved edit', async () => {
    phone.services.server.expireSessions();
    await saveItem(phone, id, 'b');
    await syncDevices(phone);
    await phone.stores.session.getState().signIn(TEST_CREDENTIALS);
    await flushPromises();
    expect(getItemIdsByName(await addDevice(phone))).toEqual({ Kitchen: ['a', 'b'] });
  });

  test('another 4xx keeps the edit and marks the project', async () => {
    interceptRequests(phone, /^PUT/, respondWithError('body_too_large'));
    await saveItem(phone, id, 'b');
    await syncDevices(phone);
    expect(getItemIdsByName(phone)).toEqual({ Kitchen: ['a', 'b'] });
    expect(getProject(phone, id)).toMatchObject({
      syncState: 'refused',
      refusalMessage: 'This is too large to save to your account.',
    });
  });

  test('only syncNow sends a refused revision again', async () => {
    interceptRequests(phone, /^PUT/, respondWithError('invalid_request'));
    await saveItem(phone, id, 'b');
    await syncDevices(phone);
    restoreNetwork(phone);
    await syncDevices(phone);
    expect(getProject(phone, id).syncState).toBe('refused');
    await phone.account.projectActions.syncNow();
    expect(getProject(phone, id).syncState).toBe('synced');
  });

  test.each(['invalid_request', 'internal_error'])('%s blocks no other project', async (code) => {
    interceptRequests(phone, new RegExp(id), respondWithError(code));
    await saveItem(phone, id, 'b');
    const otherId = await addSyncedProject(phone, createContent('Wardrobe'));
    expect(getProject(phone, otherId).syncState).toBe('synced');
  });
});

describe('pulled rows', () => {
  test('a clean project adopts the row', async () => {
    await saveItem(tablet, id, 'b');
    await syncDevices(tablet, phone);
    expect(getItemIdsByName(phone)).toEqual({ Kitchen: ['a', 'b'] });
  });

  test('a dirty project skips the row', async () => {
    interceptRequests(phone, /^PUT/, respondWithError('internal_error'));
    await saveItem(phone, id, 'phone');
    await saveItem(tablet, id, 'tablet');
    await syncDevices(tablet, phone);
    expect(getItemIdsByName(phone)).toEqual({ Kitchen: ['a', 'phone'] });
  });

  test('a tombstone removes a clean project', async () => {
    await tablet.account.projectActions.deleteProject(id);
    await syncDevices(tablet);
    tablet.services.server.purgeDeletedProjects();
    await syncDevices(phone);
    expect(getProjects(phone)).toEqual([]);
  });

  test('one run fetches every page', async () => {
    for (const name of 'BCDE') await addSyncedProject(tablet, createContent(name));
    await syncDevices(phone);
    expect(getProjects(phone)).toHaveLength(5);
  });
});

describe('conflicts', () => {
  beforeEach(async () => {
    phone.services.connectivity.setOnline(false);
    await saveItem(phone, id, 'phone');
    tablet.services.clock.advanceTime(1000);
    await saveItem(tablet, id, 'tablet');
    await syncDevices(tablet);
    phone.services.connectivity.setOnline(true);
    await syncDevices(phone, tablet);
  });

  test('both edits reach both devices', () => {
    const expected = { Kitchen: ['a', 'tablet'], 'Kitchen (conflict copy)': ['a', 'phone'] };
    expect([phone, tablet].map(getItemIdsByName)).toEqual([expected, expected]);
  });

  test('only the device whose save lost shows a message', () => {
    expect(getToastMessage(phone)).toContain('Kitchen (conflict copy)');
    expect(getToastMessage(tablet)).toBeUndefined();
  });

  test('a rename clears conflictSourceId on every device', async () => {
    const copy = getProjects(phone).find((project) => project.conflictSourceId === id);
    await phone.account.projectActions.renameProject(copy.id, 'Second idea');
    await syncDevices(phone, tablet);
    expect(getProject(tablet, copy.id).conflictSourceId).toBeNull();
  });
});

describe('scheduling', () => {
  test.each([
    ['launch', async () => (phone = await restartDevice(phone))],
    ['foreground', () => phone.services.appLifecycle.emitForeground()],
    ['reconnect', () => [false, true].forEach(phone.services.connectivity.setOnline)],
    ['save', () => phone.account.projectActions.addProject(createContent('Wardrobe'))],
    ['the timer', () => phone.services.clock.advanceTime(POLL_INTERVAL_MS)],
  ])('%s starts a run', async (_title, trigger) => {
    await saveItem(tablet, id, 'b');
    await syncDevices(tablet);
    await trigger();
    await flushPromises();
    expect(getItemIdsByName(phone).Kitchen).toEqual(['a', 'b']);
  });

  test('one request is in flight at a time', async () => {
    phone.services.network.requests = [];
    const releaseResponses = deferResponses(phone, /./);
    await saveItem(phone, id, 'b');
    const { pushProject, syncNow } = phone.account.projectActions;
    const calls = Promise.all([pushProject(id), syncNow()]);
    await flushPromises();
    expect(phone.services.network.requests).toEqual([`PUT /projects/${id}`]);
    releaseResponses();
    await calls;
  });
});
