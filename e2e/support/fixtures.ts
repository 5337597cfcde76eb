import path from 'node:path';

import { expect, test as baseTest } from '@playwright/test';

import { createAccount } from './accounts';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../screenshots');
/** Covers layout passes and the 3D view's last frame. */
const SETTLE_MS = 400;

export async function submitSignIn(page, { email, password }) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

export const test = baseTest.extend({
  fontScale: [1, { option: true }],
  safeAreaInsets: [{}, { option: true }],

  /** A page with the device's insets. An uncaught error on it fails the test. */
  page: async ({ page, safeAreaInsets }, provide) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },

  /** `openApp(query)` loads the app. `query.billing` sets the fake store's state. */
  openApp: async ({ page, fontScale }, provide) => {
    await provide((query) => page.goto(`/?${new URLSearchParams({ fontScale, ...query })}`));
  },

  /** `signIn(options)` opens Home with a new account; see `createAccount` for the options. */
  signIn: async ({ page, openApp }, provide) => {
    await provide(async (accountOptions) => {
      const [account] = await Promise.all([createAccount(accountOptions), openApp()]);
      await submitSignIn(page, account);
      return account;
    });
  },

  /** `saveScreenshot(name)` writes screenshots/<device>/<name>.png. */
  saveScreenshot: async ({ page }, provide, { project }) => {
    await provide(async (name) => {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, project.name, `${name}.png`) });
    });
  },
});

export { expect };
