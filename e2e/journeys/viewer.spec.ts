import { randomUUID } from 'node:crypto';

import { AxeBuilder } from '@axe-core/playwright';

import { createQuotedCabinet } from '../../core/quote/testing/sampleQuotes';
import { createExampleKitchen } from '../../core/sceneEditor';
import { tapButton } from '../support/controls';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import {
  createWardrobe,
  disableWebGl,
  getCommentField,
  openViewer,
  shareContent,
} from '../support/share';
import { dragTouch, getCenter, pinchTouch } from '../support/touch';

const MAX_TRANSFER_BYTES = 250_000;

test.use({ viewport: { width: 320, height: 568 } });

async function openContent(page, content = createWardrobe(), unit = 'mm') {
  const shared = await shareContent(content, unit);
  await openViewer(page, shared.url);
  return shared;
}

/** For tests that are not about the 3D view, whose software rendering is slow. */
async function openWithoutWebGl(page, content, unit) {
  await disableWebGl(page);
  return openContent(page, content, unit);
}

test('transfers at most 250 KB, all from its own origin', async ({ page }) => {
  const requests = [];
  page.on('request', (request) => requests.push(request));
  await openWithoutWebGl(page, createExampleKitchen(randomUUID));

  const sizes = await Promise.all(requests.map((request) => request.sizes()));
  const byteCount = sizes.reduce(
    (sum, size) => sum + size.responseHeadersSize + size.responseBodySize,
    0,
  );
  expect(byteCount).toBeLessThanOrEqual(MAX_TRANSFER_BYTES);
  expect(new Set(requests.map((request) => new URL(request.url()).origin))).toEqual(
    new Set([API_URL]),
  );
});

test('has no axe violation and no horizontal overflow at 320 px in any state', async ({ page }) => {
  async function checkState(text) {
    await expect(page.getByText(text)).toBeVisible();
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  }

  const shared = await shareContent(createExampleKitchen(randomUUID));
  const heldRoute = new Promise((resolve) => page.route('**/share/*', resolve, { times: 1 }));
  await page.goto(shared.url);
  await checkState('Loading the design');
  await (await heldRoute).abort();
  await checkState("Can't load the design");
  await tapButton(page, 'Try again');
  await page.locator('summary').press('Enter');
  await checkState('Sink base');
  await shared.saveChanges(createQuotedCabinet());
  await tapButton(page, 'Approve');
  await checkState('The design has just changed');
  await tapButton(page, 'Approve');
  await checkState('Approved. Thank you!');
});

test('moves the 3D view by drag, pinch and key', async ({ page }) => {
  await openContent(page);
  await tapButton(page, 'Sizes');
  const canvas = page.getByRole('application');
  const center = await getCenter(canvas);
  const line = page.locator('.dimension-lines path').first();

  for (const moveView of [
    () => dragTouch(page, center, { x: center.x + 30, y: center.y }),
    () => pinchTouch(page, center, 80, 120),
    () => canvas.press('ArrowLeft'),
  ]) {
    const pathData = await line.getAttribute('d');
    await moveView();
    await expect(line).not.toHaveAttribute('d', pathData);
  }
});

test('opens a door that is tapped', async ({ page }) => {
  await openContent(page, createQuotedCabinet());
  await tapButton(page, 'Sizes');
  const overlay = page.locator('.dimension-lines');
  await expect(overlay).toContainText('720');
  const closedLines = await overlay.innerHTML();
  await page.getByRole('application').tap();
  // The height line moves out of an open door's way.
  await expect.poll(() => overlay.innerHTML()).not.toBe(closedLines);
});

test('can be answered by keyboard alone', async ({ page }) => {
  await openWithoutWebGl(page);
  for (const key of ['Tab', 'Tab', 'Tab', 'N', 'o', 'Tab', 'Enter']) await page.keyboard.press(key);
  await expect(page.getByRole('heading', { name: 'Your request is sent' })).toBeFocused();
  await expect(page.getByRole('blockquote')).toHaveText('No');
});

test("shows a drawing with sizes in the maker's unit without WebGL", async ({ page }) => {
  await openWithoutWebGl(page, createQuotedCabinet(), 'in');
  await tapButton(page, 'Sizes');
  await expect(page.getByRole('img', { name: 'Drawing of Base cabinet' })).toContainText('23 5/8');
  await expect(page.getByRole('main')).not.toContainText(/\bmm\b/);
});

test('shows the total that the maker chose to show', async ({ page }) => {
  await openWithoutWebGl(page, createQuotedCabinet());
  await expect(page.getByText('€541.47')).toBeInViewport();
});

test('keeps markup in the name and the comment as text', async ({ page }) => {
  const markup = '</title><img src=x> & <b>"Hall"</b>';
  await openWithoutWebGl(page, createWardrobe(markup));
  await getCommentField(page).fill(markup);
  await tapButton(page, 'Approve');
  await expect(page.getByRole('blockquote')).toHaveText(markup);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(markup);
});

test('keeps the comment after a network failure', async ({ page }) => {
  await openWithoutWebGl(page);
  await getCommentField(page).fill('Go ahead.');
  await page.route('**/respond', (route) => route.abort());
  await tapButton(page, 'Approve');
  await expect(page.getByRole('alert')).toContainText("Your answer wasn't sent");
  await expect(getCommentField(page)).toHaveValue('Go ahead.');
});

test('shows a design that changed meanwhile instead of approving it', async ({ page }) => {
  const shared = await openWithoutWebGl(page);
  await getCommentField(page).fill('Go ahead.');
  await shared.saveChanges({ name: 'Guest wardrobe' });
  await tapButton(page, 'Approve');
  await expect(page.getByRole('alert')).toContainText('The design has just changed');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Guest wardrobe');
  await expect(getCommentField(page)).toHaveValue('Go ahead.');
});

test('says that a comment was not sent when someone else answered first', async ({ page }) => {
  const shared = await openWithoutWebGl(page);
  await getCommentField(page).fill('Wider, please.');
  await shared.sendResponse('approved');
  await tapButton(page, 'Request changes');
  await expect(page.getByRole('heading', { name: 'Already approved' })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Wider, please.');
});

test('says that a revoked design is no longer available', async ({ page }) => {
  const shared = await shareContent(createWardrobe());
  await shared.revokeLink();
  await page.goto(shared.url);
  await expect(page.getByRole('heading')).toHaveText('This design is no longer available');
});
