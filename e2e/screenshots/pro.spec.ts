import { randomUUID } from 'node:crypto';

import { getUsageMonth } from '../../core/access';
import { createNamedProject } from '../../server/dev/seedProjects';
import { callApi } from '../support/accounts';
import { enterValue, openCard, openTab, tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

const PURCHASE_LABEL = 'Start 14-day free trial';

function recordUsage({ token }, kind, count) {
  const month = getUsageMonth(new Date());
  const events = Array.from({ length: count }, () => ({ id: randomUUID(), kind, month }));
  return callApi('POST', '/usage', { token, body: { events } });
}

async function openSettings(page, expectedText) {
  await tapButton(page, 'Settings');
  await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
}

test('Free limits', async ({ page, signIn, openApp, saveScreenshot }) => {
  const projects = [createNamedProject('Hall chest', 'chest-of-drawers')];
  const account = await signIn({ isPro: false, projects });
  await recordUsage(account, 'paramEdit', 19);
  await recordUsage(account, 'optimizeRun', 1);
  await openApp({ billing: 'failing' });
  await openSettings(page, '1 of 3 used');
  await saveScreenshot('settings-free');
  await tapButton(page, 'Back');

  await openTab(page, 'Optimize');
  await expect(page.getByText('2 free runs left this month')).toBeVisible();
  await saveScreenshot('free-optimize');

  await openTab(page, 'Home');
  await openCard(page, 'Build a room');
  await expect(page.getByText('Saving needs Pro')).toBeVisible();
  await saveScreenshot('free-build');
  await tapButton(page, 'Add');
  await expect(page.getByRole('dialog').getByText('Pro', { exact: true }).first()).toBeVisible();
  await saveScreenshot('free-build-add');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');

  await openCard(page, 'Hall chest');
  await expect(page.getByText('1 free edit left this month')).toBeVisible();
  await saveScreenshot('free-editor');
  await enterValue(page, 'Width', '900');
  await enterValue(page, 'Width', '850');
  await tapButton(page, PURCHASE_LABEL);
  await expect(page.getByText('The store declined the payment.')).toBeVisible();
  await saveScreenshot('paywall-declined');
});

test('Paywall', async ({ page, context, signIn, saveScreenshot }) => {
  await signIn({ isPro: false });
  await openSettings(page, 'Kerfbench Free');
  await tapButton(page, 'Back');
  await openTab(page, 'Catalog');
  await page.getByRole('searchbox', { name: 'Search plans' }).fill('Three-bay');
  await openCard(page, 'Three-bay wardrobe');
  await expect(page.getByText('Save 33%')).toBeVisible();
  await saveScreenshot('paywall');

  await context.setOffline(true);
  await expect(page.getByText('Connect to the internet')).toBeVisible();
  await saveScreenshot('paywall-offline');
  await context.setOffline(false);

  await page.route('**/entitlement', (route) => route.abort());
  await tapButton(page, PURCHASE_LABEL);
  await expect(page.getByText('Your purchase is safe')).toBeVisible();
  await saveScreenshot('paywall-unconfirmed');
});

test('Store states', async ({ page, signIn, openApp, saveScreenshot }) => {
  const projects = [createNamedProject('Bedroom wardrobe', 'three-bay-wardrobe')];
  await signIn({ isPro: false, projects });

  async function openPaywall(billing) {
    await openApp({ billing });
    await openSettings(page, 'Kerfbench Free');
    await tapButton(page, 'Get Pro');
  }

  await openPaywall('unreachable');
  await expect(page.getByText("Can't reach the store.")).toBeVisible();
  await saveScreenshot('paywall-unreachable');

  await openPaywall('slow');
  await tapButton(page, 'Restore purchase');
  await expect(page.getByRole('button', { name: PURCHASE_LABEL })).toBeDisabled();
  await saveScreenshot('paywall-busy');

  await openApp({ billing: 'expired' });
  await openSettings(page, 'Expired');
  await saveScreenshot('settings-expired');
  await tapButton(page, 'Back');
  await openCard(page, 'Bedroom wardrobe');
  await expect(page.getByRole('button', { name: 'Get Pro to edit' })).toBeVisible();
  await saveScreenshot('expired-editor');

  await openApp({ billing: 'trial' });
  await openSettings(page, 'Trial');
  await saveScreenshot('settings-trial');
});
