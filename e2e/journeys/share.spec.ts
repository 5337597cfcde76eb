import decodeQrCode from 'jsqr';

import { openCard, tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { createWardrobe, getCommentField, openViewer } from '../support/share';

/** Decodes a screenshot of `locator`, as a camera would see it. */
async function scanQrCode(locator) {
  const png = [...(await locator.screenshot())];
  const { pixels, width, height } = await locator.evaluate(async (_, bytes) => {
    const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    return { pixels: data, width: image.width, height: image.height };
  }, png);
  return decodeQrCode(pixels, width, height).data;
}

test("acceptance 11: a client's approval shows on the maker's Share screen", async ({
  page,
  browser,
  signIn,
}) => {
  await signIn({ projects: [createWardrobe()] });
  await openCard(page, 'Bedroom wardrobe');
  await tapButton(page, 'Share with client');
  await tapButton(page, 'Create link');
  await openCard(page, 'Show QR code');
  const url = await scanQrCode(page.getByRole('img', { name: 'QR code of the link' }));
  await tapButton(page, 'Close');
  await expect(page.getByRole('heading', { name: 'Pending' })).toBeVisible();

  const clientPage = await browser.newPage();
  await openViewer(clientPage, url);
  await getCommentField(clientPage).fill('Go ahead.');
  await tapButton(clientPage, 'Approve');
  await expect(clientPage.getByText('Approved. Thank you!')).toBeVisible();
  await clientPage.close();

  await expect(page.getByRole('heading', { name: 'Approved', exact: true })).toBeVisible();
  await expect(page.getByText('Go ahead.')).toBeVisible();
});
