import { expect } from '@playwright/test';

import { createCredentials } from './accounts';
import { tapButton } from './controls';

/** Creates a new account, starting from the sign-in screen. */
export async function submitSignUp(page) {
  const { email, password } = createCredentials();
  await tapButton(page, 'Sign up');
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
  await page.getByRole('textbox', { name: 'E-mail', exact: true }).fill(email);
  await page.getByRole('textbox', { name: 'Password', exact: true }).fill(password);
  await tapButton(page, 'Create account');
}
