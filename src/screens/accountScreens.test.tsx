import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { dropRequest, interceptRequests, restoreNetwork } from '@/stores/testing/networkSteps';
import {
  addItem,
  createContent,
  getDraftActions,
  getItemIdsByName,
  saveItem,
  syncDevices,
} from '@/stores/testing/projectSteps';

import { createMemoryServer } from '../../dev/memoryServer';
import { createTestServices } from '../../dev/testing/createTestServices';
import { addDevice, getAccount, TEST_CREDENTIALS } from '../../dev/testing/launchStores';
import {
  enterValue,
  getTextInput,
  pressButton,
  renderSignedInApp,
  renderSignedOutApp,
} from '../../dev/testing/renderApp';

jest.mock('expo-constants', () => ({ expoConfig: { version: '4.5.6' } }));

const { email, password } = TEST_CREDENTIALS;

/** Renders Sign in against a server that has the test account. */
async function renderSignIn() {
  const services = createTestServices();
  services.server.createAccount(TEST_CREDENTIALS);
  const app = await renderSignedOutApp(services);
  await screen.findByLabelText('Continue with Google');
  return app;
}

async function submitForm(textByLabel, buttonName) {
  for (const [label, text] of Object.entries(textByLabel)) await enterValue(label, text);
  await pressButton(buttonName);
}

function expectRoute(app, routeName) {
  return waitFor(() => expect(app.getRouteName()).toBe(routeName));
}

async function renderGoogleAccount() {
  const app = await renderSignedOutApp();
  await pressButton('Continue with Google');
  await screen.findByText('No projects yet');
  return { ...app, account: getAccount(app.stores) };
}

describe('Sign in', () => {
  it('opens Home, whatever the case and padding of the e-mail', async () => {
    const app = await renderSignIn();
    await submitForm({ 'E-mail': ` ${email.toUpperCase()} `, Password: password }, 'Sign in');
    await expectRoute(app, 'Home');
  });

  it('shows field errors and sends no request for invalid input', async () => {
    const { services } = await renderSignIn();
    await submitForm({ 'E-mail': 'maker' }, 'Sign in');
    expect(screen.getByText('Enter an e-mail address like name@example.com.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(services.network.requests).not.toContain('POST /auth/login');
  });

  it("shows the server's message for a wrong password", async () => {
    await renderSignIn();
    await submitForm({ 'E-mail': email, Password: 'wrong' }, 'Sign in');
    expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
  });

  it('keeps the input when the server is unreachable', async () => {
    interceptRequests(await renderSignIn(), /login/, dropRequest);
    await submitForm({ 'E-mail': email, Password: password }, 'Sign in');
    expect(await screen.findByText("Can't reach the server, try again")).toBeOnTheScreen();
    expect(getTextInput('E-mail')).toHaveDisplayValue(email);
    expect(getTextInput('Password')).toHaveDisplayValue(password);
  });

  it('unmasks the password on Show password', async () => {
    await renderSignIn();
    expect(getTextInput('Password')).toHaveProp('secureTextEntry', true);
    await pressButton('Show password');
    expect(getTextInput('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('Sign up', () => {
  async function signUp(textByLabel) {
    const app = await renderSignIn();
    await pressButton('Sign up');
    await submitForm(textByLabel, 'Create account');
    return app;
  }

  it('opens Home for a new account', async () => {
    await expectRoute(await signUp({ 'E-mail': 'new@example.com', Password: password }), 'Home');
  });

  it('refuses a short password', async () => {
    await signUp({ 'E-mail': 'new@example.com', Password: 'short' });
    expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters.');
  });

  it("shows the server's message for a registered e-mail", async () => {
    await signUp({ 'E-mail': email, Password: password });
    expect(
      await screen.findByText(/^An account with this e-mail already exists/),
    ).toBeOnTheScreen();
  });
});

describe('password reset', () => {
  async function requestCode() {
    const app = await renderSignIn();
    await submitForm({ 'E-mail': email }, 'Forgot password?');
    await pressButton('Send code');
    await screen.findByText(/a code is on its way/);
    return { ...app, sentMail: app.services.server.sentMail };
  }

  it('signs in with the mailed code and a new password', async () => {
    const app = await requestCode();
    await submitForm(
      { Code: app.sentMail[0].code, 'New password': 'new-password' },
      'Save and sign in',
    );
    await expectRoute(app, 'Home');
  });

  it("shows the server's message for a wrong code", async () => {
    await requestCode();
    await submitForm({ Code: '0000 0000', 'New password': 'new-password' }, 'Save and sign in');
    expect(await screen.findByText(/^This code is wrong or has expired/)).toBeOnTheScreen();
  });

  it('sends a second code to the same address', async () => {
    const { sentMail } = await requestCode();
    await pressButton('Get a new code');
    await pressButton('Send code');
    await screen.findByText(/a code is on its way/);
    expect(sentMail.map(({ to }) => to)).toEqual([email, email]);
  });
});

describe('platform sign-in', () => {
  it.each(['Apple', 'Google'])('opens Home through %s', async (providerName) => {
    const app = await renderSignedOutApp();
    await pressButton(`Continue with ${providerName}`);
    await expectRoute(app, 'Home');
  });

  it.each([
    ['server', ['google'], ['apple', 'google']],
    ['build', ['apple', 'google'], ['google']],
  ])(
    'hides a provider that the %s has not configured',
    async (_side, providers, buildProviders) => {
      const services = createTestServices({ server: createMemoryServer({ providers }) });
      services.platformSignIn.providers = buildProviders;
      await renderSignedOutApp(services);
      await screen.findByLabelText('Continue with Google');
      expect(screen.queryByLabelText('Continue with Apple')).toBeNull();
    },
  );

  it('shows no error when the dialog is cancelled', async () => {
    const app = await renderSignedOutApp();
    app.services.platformSignIn.requestCredential = async () => null;
    await pressButton('Continue with Google');
    expect(app.getRouteName()).toBe('SignIn');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('expired session', () => {
  async function expireSession(app) {
    app.services.server.expireSessions();
    await act(() => syncDevices(app));
  }

  it('pushes the edits made meanwhile after signing in again', async () => {
    const app = await renderSignedInApp({ projects: [createContent()] });
    await expireSession(app);
    await act(() => saveItem(app, app.projectIds[0], 'b'));
    await pressButton('Sign in again');
    await submitForm({ Password: password }, 'Sign in');
    await screen.findByText('All changes synced');
    expect(getItemIdsByName(await addDevice(app))).toEqual({ Kitchen: ['a', 'b'] });
  });

  it('renews through a password reset', async () => {
    const app = await renderSignedInApp({ projects: [createContent()] });
    await expireSession(app);
    for (const name of ['Sign in again', 'Forgot password?', 'Send code']) await pressButton(name);
    await screen.findByText(/a code is on its way/);
    const [{ code }] = app.services.server.sentMail;
    await submitForm({ Code: code, 'New password': 'new-password' }, 'Save and sign in');
    expect(await screen.findByText('All changes synced')).toBeOnTheScreen();
  });

  it('renews a Google account through Google', async () => {
    await expireSession(await renderGoogleAccount());
    await pressButton('Sign in again');
    await pressButton('Continue with Google');
    await waitFor(() => expect(screen.queryByText('Your sign-in has expired')).toBeNull());
  });
});

describe('Settings', () => {
  async function renderSettings() {
    const app = await renderSignedInApp({ projects: [createContent()] });
    await pressButton('Settings');
    return app;
  }

  it('shows the app version', async () => {
    await renderSettings();
    expect(screen.getByText('Kerfbench 4.5.6')).toBeOnTheScreen();
  });

  it('syncs the default unit to another device', async () => {
    const app = await renderSettings();
    fireEvent.press(screen.getByRole('radio', { name: 'in' }));
    await act(() => syncDevices(app));
    expect((await addDevice(app)).account.preferences.getState().defaultUnit).toBe('in');
  });

  it('turns fine precision on', async () => {
    const { account } = await renderSettings();
    await act(async () => fireEvent.press(screen.getByRole('switch', { name: 'Fine precision' })));
    expect(account.preferences.getState().finePrecision).toBe(true);
  });

  it('pushes pending edits before signing out', async () => {
    const app = await renderSettings();
    interceptRequests(app, /PUT/, dropRequest);
    await act(() => saveItem(app, app.projectIds[0], 'b'));
    restoreNetwork(app);
    await pressButton('Sign out');
    await pressButton('Sign out now');
    await expectRoute(app, 'SignIn');
    expect(getItemIdsByName(await addDevice(app))).toEqual({ Kitchen: ['a', 'b'] });
  });

  it.each([
    ['a save', (app, id) => saveItem(app, id, 'b'), /“Kitchen” is not synced/],
    [
      'a draft',
      (app, id) => getDraftActions(app, id).edit(addItem('b')),
      /“Kitchen” has unsaved changes/,
    ],
    [
      'a deletion',
      (app, id) => app.account.projectActions.deleteProject(id),
      /1 deletion not synced/,
    ],
  ])('warns of %s made offline before signing out', async (_description, makeChange, expected) => {
    const app = await renderSettings();
    await act(async () => {
      app.services.connectivity.setOnline(false);
      await makeChange(app, app.projectIds[0]);
    });
    await pressButton('Sign out');
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('deletes the account with its password', async () => {
    const app = await renderSettings();
    await pressButton('Delete account');
    await submitForm({ Password: password }, 'Delete my account');
    await expectRoute(app, 'SignIn');
    await expect(addDevice(app)).rejects.toThrow('Wrong e-mail or password.');
  });

  it('clears cached photos when the account is deleted', async () => {
    const { services } = await renderSettings();
    const clearDownloads = jest.spyOn(services.photoFiles, 'clearDownloads');
    await pressButton('Delete account');
    await submitForm({ Password: password }, 'Delete my account');
    await waitFor(() => expect(clearDownloads).toHaveBeenCalledTimes(1));
  });

  it('keeps the account when the password is wrong', async () => {
    const app = await renderSettings();
    await pressButton('Delete account');
    await submitForm({ Password: 'wrong' }, 'Delete my account');
    expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
    expect(app.getRouteName()).toBe('Settings');
  });

  it('deletes a Google account with a fresh credential', async () => {
    const app = await renderGoogleAccount();
    for (const name of ['Settings', 'Delete account', 'Delete my account']) await pressButton(name);
    await expectRoute(app, 'SignIn');
    expect(app.services.network.requests).toContain('DELETE /account');
  });
});
