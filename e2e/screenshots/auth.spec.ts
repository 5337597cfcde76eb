import { createAccount } from '../support/accounts';
import { enterValue, tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('Sign in, Sign up and password reset', async ({ page, openApp, saveScreenshot }) => {
  const [{ email }] = await Promise.all([createAccount(), openApp()]);
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  await saveScreenshot('auth-sign-in');

  await tapButton(page, 'Sign in');
  await expect(page.getByText('Enter your password.')).toBeVisible();
  await saveScreenshot('auth-sign-in-invalid');

  await page.route('**/auth/login', (route) => route.abort());
  await enterValue(page, 'E-mail', email);
  await enterValue(page, 'Password', 'dovetail');
  await expect(page.getByText("Can't reach the server, try again")).toBeVisible();
  await saveScreenshot('auth-sign-in-unreachable');

  await tapButton(page, 'Sign up');
  await expect(page.getByRole('heading', { name: 'Create your account' })).toBeVisible();
  await saveScreenshot('auth-sign-up');

  await enterValue(page, 'E-mail', email);
  await enterValue(page, 'Password', 'dovetail');
  await expect(page.getByText('An account with this e-mail already exists.')).toBeVisible();
  await saveScreenshot('auth-sign-up-refused');

  await tapButton(page, 'Back');
  await tapButton(page, 'Forgot password?');
  await expect(page.getByRole('heading', { name: 'Reset your password' })).toBeVisible();
  await saveScreenshot('auth-reset-request');

  await tapButton(page, 'Send code');
  await expect(page.getByText('a code is on its way')).toBeVisible();
  await saveScreenshot('auth-reset-code');
});
