import { createNamedProject } from '../../server/dev/seedProjects';
import { openCard, tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('Settings', async ({ page, context, signIn, saveScreenshot }) => {
  await signIn({ projects: [createNamedProject('Hall chest', 'chest-of-drawers')] });
  await expect(page.getByText('All changes synced')).toBeVisible();
  await tapButton(page, 'Settings');
  await expect(page.getByRole('switch', { name: 'Fine precision' })).toBeVisible();
  await saveScreenshot('settings');

  await openCard(page, 'Delete account');
  await page.getByLabel('Password', { exact: true }).fill('dovetail');
  await tapButton(page, 'Delete my account');
  await expect(page.getByText('Wrong password.')).toBeVisible();
  await saveScreenshot('settings-delete-account');
  await tapButton(page, 'Keep my account');

  await context.setOffline(true);
  await tapButton(page, 'Back');
  await tapButton(page, 'Options for Hall chest');
  await tapButton(page, 'Duplicate');
  await tapButton(page, 'Settings');
  await openCard(page, 'Sign out');
  await expect(page.getByText('“Hall chest (copy)” is not synced')).toBeVisible();
  await saveScreenshot('settings-sign-out-unsynced');
});
