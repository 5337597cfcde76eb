import { createNamedProject } from '../../server/dev/seedProjects';
import { enterValue, openCard, tapButton } from '../support/controls';
import { pickFile } from '../support/files';
import { expect, submitSignIn, test } from '../support/fixtures';

/** Signs in to `account` in a browser context with storage and a connection of its own. */
async function openSecondDevice(browser, account) {
  const page = await (await browser.newContext()).newPage();
  await page.goto('/');
  await submitSignIn(page, account);
  await expect(page.getByText('All changes synced')).toBeVisible();
  return page;
}

test('acceptance 12: an offline edit appears on a second device after reconnecting', async ({
  page,
  context,
  browser,
  signIn,
}) => {
  const account = await signIn({ projects: [createNamedProject('Vanity', 'base-cabinet')] });
  const secondPage = await openSecondDevice(browser, account);
  await openCard(secondPage, 'Vanity');
  const secondWidthField = secondPage.getByRole('textbox', { name: 'Width', exact: true });

  await context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await openCard(page, 'Vanity');
  await enterValue(page, 'Width', '800');
  await tapButton(page, 'Save');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await tapButton(page, 'Back');
  await expect(page.getByText('1 project not synced')).toBeVisible();
  await expect(secondWidthField).toHaveValue('600');

  await context.setOffline(false);
  await expect(page.getByText('All changes synced')).toBeVisible();
  // Returning to the foreground pulls at once, without waiting for the poll interval.
  await secondPage.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(secondWidthField).toHaveValue('800');
  await secondPage.context().close();
});

test('an exported project file imports as a second project', async ({ page, signIn }) => {
  await signIn({ projects: [createNamedProject('Vanity', 'base-cabinet')] });
  await tapButton(page, 'Options for Vanity');
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Export')]);
  await pickFile(page, 'Import', await download.path());
  await expect(page.getByRole('button', { name: 'Vanity, Plan · Today' })).toHaveCount(2);
  await expect(page.getByText('All changes synced')).toBeVisible();
});

test('a photo chosen offline is served by the server after reconnecting', async ({
  page,
  context,
  signIn,
}) => {
  await signIn({ projects: [createNamedProject('Vanity', 'base-cabinet')] });
  await tapButton(page, 'Options for Vanity');
  await context.setOffline(true);
  await tapButton(page, 'Add a photo');
  await pickFile(page, 'Choose from library', 'assets/icon.png');
  await expect(page.getByText('1 project not synced')).toBeVisible();

  const photoResponse = page.waitForResponse(
    (response) => response.url().includes('/photo') && response.request().method() === 'GET',
  );
  await context.setOffline(false);
  expect(await (await photoResponse).headerValue('content-type')).toBe('image/jpeg');
  await expect(page.getByRole('dialog').locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
});
