import { createBuildProject } from '../../core/project';
import { enterValue, openCard, tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { createWardrobe, shareProject } from '../support/share';

test('the Share screen', async ({ page, signIn, saveScreenshot }) => {
  const emptyRoom = { ...createBuildProject('mm'), name: 'Hallway' };
  const account = await signIn({ projects: [createWardrobe(), emptyRoom] });
  async function saveState(name, text) {
    await expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();
    await saveScreenshot(`share-${name}`);
  }

  await openCard(page, 'Bedroom wardrobe');
  await tapButton(page, 'Share with client');
  await saveState('no-link', 'Send a private link');
  await page.route('**/share', (route) => route.abort());
  await tapButton(page, 'Create link');
  await saveState('create-failed', "Can't reach the server, try again");
  await page.unroute('**/share');
  await tapButton(page, 'Create link');
  await saveState('pending', 'Send link');
  await openCard(page, 'Show QR code');
  await saveState('qr-code', 'Scan to open');
  await tapButton(page, 'Close');
  await page.route('**/share', (route) => route.abort());
  await saveState('refresh-failed', "Couldn't check for an answer");
  await page.unroute('**/share');

  const shared = await shareProject(account, account.projectRows[0]);
  await shared.sendResponse(
    'changes_requested',
    'Could it be a little wider? We have 1.9 m of wall.',
  );
  await saveState('changes-requested', 'Changes requested');

  async function changeWidth(text) {
    await tapButton(page, 'Back');
    await enterValue(page, 'Width', text);
    await tapButton(page, 'Share with client');
  }
  await changeWidth('1880');
  await tapButton(page, 'Save and update link');
  await expect(page.getByText('Earlier request for changes')).toBeVisible();
  await saveState('reset', 'Send link');
  await shared.sendResponse('approved', 'Perfect, go ahead.');
  await saveState('approved', 'Perfect, go ahead.');

  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await saveState('home-badge', 'Approved');
  await openCard(page, 'Hallway');
  await tapButton(page, 'Share with client');
  await saveState('empty-project', "This project can't be shared yet");
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');

  await openCard(page, 'Bedroom wardrobe');
  await tapButton(page, 'Share with client');
  await changeWidth('1900');
  await saveState('outdated-approval', 'Another version was approved');
  await page.context().setOffline(true);
  await saveState('offline', 'Sharing needs a connection');
  await page.context().setOffline(false);
  await openCard(page, 'Revoke link');
  await saveState('revoke', 'Revoke this link?');
  await tapButton(page, 'Revoke');
  await saveState('revoked', 'Link revoked');
});
