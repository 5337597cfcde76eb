import { act, renderHook } from '@testing-library/react-native';

import { getProjectCutList } from '@/hooks/useCutList';
import { useProjects } from '@/hooks/useProjects';
import { useUser } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { getDefaultRunSettings } from '@core/sheetLayout';

import { createStandInIdToken } from '../../../dev/memoryServer';
import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  addDevice,
  getAccount,
  launchStores,
  restartDevice,
  signUpDevice,
  TEST_CREDENTIALS,
} from '../../../dev/testing/launchStores';
import { StoresProvider } from '../StoresProvider';
import {
  deferResponses,
  dropRequest,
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
  getProjects,
  getToastMessage,
  saveItem,
  syncDevices,
} from '../testing/projectSteps';

const OTHER_CREDENTIALS = { email: 'other@example.com', password: 'another-password' };
const UNREACHABLE_MESSAGE = "Can't reach the server, try again";

let phone;
let id;

beforeEach(async () => {
  phone = await signUpDevice();
  id = await addSyncedProject(phone);
});

const getSession = () => phone.stores.session.getState();
const getPreferences = (device) => device.account.preferences.getState();
const wrapper = ({ children }) => <StoresProvider {...phone}>{children}</StoresProvider>;

async function switchAccount(action, credentials) {
  await getSession().signOut();
  await getSession()[action](credentials);
  return { ...phone, account: getAccount(phone.stores) };
}

describe('signing in', () => {
  beforeEach(async () => {
    await getSession().signOut();
    await flushPromises();
  });

  test("rejects with the server's message", async () => {
    const attempt = getSession().signIn({ ...TEST_CREDENTIALS, password: 'wrong' });
    await expect(attempt).rejects.toMatchObject({
      code: 'invalid_credentials',
      status: 401,
      message: 'Wrong e-mail or password.',
    });
  });

  test('rejects when the server is unreachable', async () => {
    interceptRequests(phone, /login/, dropRequest);
    await expect(getSession().signIn(TEST_CREDENTIALS)).rejects.toThrow(UNREACHABLE_MESSAGE);
  });

  test('aborts the request after 10 s', async () => {
    const neverRespond = jest.fn(() => new Promise(() => {}));
    const onError = jest.fn();
    interceptRequests(phone, /login/, neverRespond);
    getSession().signIn(TEST_CREDENTIALS).catch(onError);

    await jest.advanceTimersByTimeAsync(9_999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ message: UNREACHABLE_MESSAGE }));
    expect(neverRespond.mock.calls[0][1].signal.aborted).toBe(true);
  });

  test('accepts a platform credential', async () => {
    const idToken = createStandInIdToken('google', { subject: '1', email: 'g@example.com' });
    await getSession().signInWithPlatform({ provider: 'google', idToken });
    expect(getSession().user).toMatchObject({ email: 'g@example.com', signInMethod: 'google' });
  });

  test('a password reset signs in', async () => {
    const { email } = TEST_CREDENTIALS;
    await getSession().requestPasswordReset(email);
    const [{ code }] = phone.services.server.sentMail;
    await getSession().resetPassword({ email, code, password: 'a-new-password' });
    expect(getSession()).toMatchObject({ status: 'signedIn', user: { email } });
  });
});

describe('the stored session', () => {
  test('an offline launch restores the user and the projects', async () => {
    phone.services.connectivity.setOnline(false);
    phone = await restartDevice(phone);
    expect(getSession().user.email).toBe(TEST_CREDENTIALS.email);
    expect(getProjects(phone)).toHaveLength(1);
  });

  test('a 401 marks it expired and deletes nothing', async () => {
    phone.services.server.expireSessions();
    await syncDevices(phone);
    phone = await restartDevice(phone);
    expect(getSession()).toMatchObject({ status: 'signedIn', isExpired: true });
    expect(getProjects(phone)).toHaveLength(1);
  });

  test('a failed read starts signed out', async () => {
    phone.services.tokenStorage.readSession = () => Promise.reject(new Error('keychain locked'));
    expect((await launchStores(phone.services)).session.getState().status).toBe('signedOut');
  });
});

describe('signing out', () => {
  test('unsyncedCount is 0 after syncNow has pushed the changes', async () => {
    await saveItem(phone, id, 'b');
    await phone.account.projectActions.syncNow();
    expect(phone.account.projects.getState().unsyncedCount).toBe(0);
  });

  test('unsyncedCount counts the projects that could not be pushed', async () => {
    phone.services.connectivity.setOnline(false);
    await saveItem(phone, id, 'b');
    await phone.account.projectActions.addProject(createContent('Wardrobe'));
    await phone.account.projectActions.syncNow();
    expect(phone.account.projects.getState().unsyncedCount).toBe(2);
  });

  test('dismisses the toast', async () => {
    phone.stores.toast.getState().showToast('Imported “Kitchen”.');
    await getSession().signOut();
    expect(getToastMessage(phone)).toBeUndefined();
  });

  test('cancels a running optimizer', async () => {
    const resumeWork = phone.services.scheduler.pauseWork();
    const { executeRun } = phone.account.runs.getState();
    const run = executeRun(
      id,
      getProjectCutList(createContent()).cutList,
      getDefaultRunSettings('mm'),
    );
    await getSession().signOut();
    resumeWork();
    expect(await run).toBe(false);
  });

  test('revokes the token on the server', async () => {
    const api = phone.services.api.withToken(phone.account.session.getState().token);
    await getSession().signOut();
    await flushPromises();
    await expect(api.request((client) => client.GET('/account'))).rejects.toMatchObject({
      status: 401,
    });
  });

  test('an offline sign-out persists across a restart', async () => {
    phone.services.connectivity.setOnline(false);
    await getSession().signOut();
    expect((await launchStores(phone.services)).session.getState().status).toBe('signedOut');
  });

  test('mounted hooks keep their values', async () => {
    const { result } = renderHook(() => ({ user: useUser(), ...useProjects() }), { wrapper });
    await act(() => getSession().signOut());
    expect(result.current).toMatchObject({
      user: { email: TEST_CREDENTIALS.email },
      projects: [{ id }],
    });
  });
});

describe('a second account on the device', () => {
  beforeEach(async () => {
    interceptRequests(phone, /^PUT/, dropRequest);
    await saveItem(phone, id, 'unsynced');
    await phone.account.projectActions.addProject(createContent('Wardrobe'));
    getDraftActions(phone, id).edit(addItem('unsaved'));
    await syncDevices(phone);
  });

  test('sees no project, draft or cached response of the first', async () => {
    phone.account.queryClient.setQueryData(['share'], ['link']);
    const other = await switchAccount('signUp', OTHER_CREDENTIALS);
    expect(getProjects(other)).toEqual([]);
    expect(other.account.drafts.getState().drafts).toEqual({});
    expect(other.account.queryClient.getQueryData(['share'])).toBeUndefined();
  });

  test('receives nothing from a run that the first had started', async () => {
    const releaseResponses = deferResponses(phone, /^PUT/);
    const firstRun = syncDevices(phone);
    const other = await switchAccount('signUp', OTHER_CREDENTIALS);
    releaseResponses();
    await firstRun;
    await syncDevices(other);
    expect(getProjects(other)).toEqual([]);
  });

  test("the first account's api sends no further request", async () => {
    await switchAccount('signUp', OTHER_CREDENTIALS);
    const request = phone.account.api.request((client) => client.GET('/health'));
    await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(phone.services.network.requests).not.toContain('GET /health');
  });

  test("the first account's changes sync when it signs in again", async () => {
    await switchAccount('signUp', OTHER_CREDENTIALS);
    restoreNetwork(phone);
    await syncDevices(await switchAccount('signIn', TEST_CREDENTIALS));
    expect(getItemIdsByName(await addDevice(phone))).toEqual({
      Kitchen: ['a', 'unsynced'],
      Wardrobe: ['a'],
    });
  });
});

describe('deleting the account', () => {
  test('removes its records, photos and token from the device', async () => {
    interceptRequests(phone, /photo/, dropRequest);
    await phone.account.projectActions.setPhoto(id, 'file:///photo.jpg');
    getDraftActions(phone, id).edit(addItem('b'));
    await getSession().deleteAccount({ password: TEST_CREDENTIALS.password });
    await flushPromises();
    expect(phone.services.storage.entries.size).toBe(0);
    expect(phone.services.photoFiles.files.size).toBe(0);
    expect(await phone.services.tokenStorage.readSession()).toBeNull();
  });

  test("keeps another account's records", async () => {
    const entries = new Map(phone.services.storage.entries);
    await switchAccount('signUp', OTHER_CREDENTIALS);
    await getSession().deleteAccount({ password: OTHER_CREDENTIALS.password });
    expect(phone.services.storage.entries).toEqual(entries);
  });

  test('a wrong password changes nothing', async () => {
    await expect(getSession().deleteAccount({ password: 'wrong' })).rejects.toThrow(
      'Wrong password.',
    );
    expect(getSession()).toMatchObject({ status: 'signedIn', isExpired: false });
  });
});

describe('preferences', () => {
  test("a new account takes the unit of the device's region", async () => {
    const services = createTestServices();
    services.locale.defaultUnit = 'in';
    expect(getPreferences(await signUpDevice(services)).unit).toBe('in');
  });

  test('a default unit that is set offline syncs after a restart', async () => {
    const tablet = await addDevice(phone);
    phone.services.connectivity.setOnline(false);
    getPreferences(phone).setDefaultUnit('in');
    phone = await restartDevice(phone);
    phone.services.connectivity.setOnline(true);
    await syncDevices(phone, tablet);
    expect(getPreferences(tablet)).toMatchObject({ unit: 'in', defaultUnit: 'in' });
  });

  test('an older response does not undo a new default unit', async () => {
    const releaseResponses = deferResponses(phone, /^GET .*account/);
    const run = syncDevices(phone);
    await flushPromises();
    getPreferences(phone).setDefaultUnit('cm');
    releaseResponses();
    await run;
    await syncDevices(phone);
    expect(getPreferences(phone).defaultUnit).toBe('cm');
  });

  test('setUnit persists across a sync and leaves the default unit', async () => {
    getPreferences(phone).setUnit('in');
    await syncDevices(phone);
    expect(getPreferences(phone)).toMatchObject({ unit: 'in', defaultUnit: 'mm' });
  });

  test('fine precision persists across a restart', async () => {
    getPreferences(phone).setFinePrecision(true);
    await flushPromises();
    phone = await restartDevice(phone);
    expect(getPreferences(phone).finePrecision).toBe(true);
  });
});

describe('useSyncStatus', () => {
  test.each([
    ['synced', () => {}],
    ['offline', () => phone.services.connectivity.setOnline(false)],
    ['expired', () => phone.services.server.expireSessions()],
    ['error', () => interceptRequests(phone, /^PUT/, dropRequest)],
    ['refused', () => interceptRequests(phone, /^PUT/, respondWithError('invalid_request'))],
  ])('reports %s', async (status, arrange) => {
    arrange();
    await saveItem(phone, id, 'b');
    await syncDevices(phone);
    expect(renderHook(useSyncStatus, { wrapper }).result.current.status).toBe(status);
  });
});
