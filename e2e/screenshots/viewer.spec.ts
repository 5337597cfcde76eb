import { randomUUID } from 'node:crypto';

import { createQuotedCabinet } from '../../core/quote/testing/sampleQuotes';
import { createExampleKitchen } from '../../core/sceneEditor';
import { tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  createWardrobe,
  disableWebGl,
  getCommentField,
  openViewer,
  shareContent,
} from '../support/share';

const DEFAULT_FONT_SIZE = 16;
const LONG_NAME =
  'Utility room cabinet beside the washing machine for the Fernández-Okonkwo family, second revision with a sage green door';

test.beforeEach(async ({ page, fontScale }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', {
    fontSizes: { standard: DEFAULT_FONT_SIZE * fontScale },
  });
});

test('a plan, from loading to approval', async ({ page, saveScreenshot }) => {
  const content = createWardrobe();
  const shared = await shareContent(content);
  async function saveState(name, text) {
    await expect(page.getByText(text)).toBeVisible();
    await saveScreenshot(`viewer-${name}`);
  }

  const heldRoute = new Promise((resolve) => page.route('**/share/*', resolve, { times: 1 }));
  await page.goto(shared.url);
  await saveState('loading', 'Loading the design');
  await (await heldRoute).abort();
  await saveState('unreachable', "Can't load the design");
  await tapButton(page, 'Try again');
  await saveState('plan', 'Bedroom wardrobe');

  await tapButton(page, 'Open');
  await tapButton(page, 'Sizes');
  await expect(page.locator('svg text').first()).toBeVisible();
  await saveScreenshot('viewer-open');
  await tapButton(page, 'Open');

  await getCommentField(page).fill('Looks lovely. When can you start?');
  await page.route('**/respond', (route) => route.abort(), { times: 1 });
  await tapButton(page, 'Approve');
  await saveState('send-failed', "Your answer wasn't sent");

  await shared.saveChanges({ items: [{ ...content.items[0], frontFinishId: 'sage' }] });
  await tapButton(page, 'Approve');
  await saveState('changed', 'The design has just changed');
  await tapButton(page, 'Approve');
  await saveState('sent', 'Approved. Thank you!');

  await shared.revokeLink();
  await page.reload();
  await saveState('unavailable', 'This design is no longer available');
});

test('a room in inches', async ({ page, saveScreenshot }) => {
  const content = { ...createExampleKitchen(randomUUID, 'in'), name: 'Kitchen' };
  const shared = await shareContent(content, 'in');
  await openViewer(page, shared.url);
  await saveScreenshot('viewer-room');

  await tapButton(page, 'Sizes');
  await page.getByText(`${content.items.length} items`).click();
  await page.getByRole('button', { name: content.items[1].name }).click();
  await saveScreenshot('viewer-room-item');

  await shared.sendResponse('changes_requested', 'Could the pantry go on the left?');
  await page.reload();
  await expect(page.getByText('Changes already requested')).toBeVisible();
  await saveScreenshot('viewer-answered');
});

test('a priced plan with a long name, without WebGL', async ({ page, saveScreenshot }) => {
  await disableWebGl(page);
  await openViewer(page, (await shareContent({ ...createQuotedCabinet(), name: LONG_NAME })).url);
  await expect(page.getByRole('img', { name: 'Drawing of' })).toBeVisible();
  await saveScreenshot('viewer-drawing');
});
