import { tapButton } from '../support/controls';
import { openPlan, tapSwitch } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { dragTouch, getCenter, pinchTouch, startTouch } from '../support/touch';

test('inspects and resizes a cabinet by touch', async ({ page, signIn }) => {
  await signIn();
  await openPlan(page, 'Base cabinet');
  const getLabel = (text) => page.getByTestId('dimension-lines').getByText(text, { exact: true });
  const heightLine = page.getByTestId('dimension-lines').locator('path').nth(1);
  const getLineLength = async () => (await heightLine.boundingBox()).height;
  const heightLabel = await getCenter(getLabel('720'));
  const doorPoint = { x: heightLabel.x + 80, y: heightLabel.y };
  const captureDoor = () => page.screenshot({ clip: { ...doorPoint, width: 8, height: 8 } });

  await test.step('a tap selects the door, and Hide removes it from the picture', async () => {
    const doorPixels = await captureDoor();
    await page.touchscreen.tap(doorPoint.x, doorPoint.y);
    await expect(page.getByLabel('Finished size: 717 × 597 mm')).toBeVisible();
    await tapButton(page, 'Hide');
    await tapSwitch(page, 'Hidden pieces, 1');
    await expect.poll(captureDoor).not.toEqual(doorPixels);
    await tapButton(page, 'Show all');
    await expect.poll(captureDoor).toEqual(doorPixels);
    await tapButton(page, 'Close details');
  });

  await test.step('a pinch zooms in, and Fit restores the framing', async () => {
    const fittedLength = await getLineLength();
    await pinchTouch(page, doorPoint, 80, 160);
    await expect.poll(getLineLength).toBeGreaterThan(1.2 * fittedLength);
    await tapButton(page, 'Fit to screen');
    await expect.poll(getLineLength).toBeCloseTo(fittedLength, 0);
  });

  await test.step('a slider resizes the model before the finger lifts', async () => {
    const start = await getCenter(page.getByRole('slider', { name: 'Width' }));
    const touch = await startTouch(page, start);
    await touch.moveTo({ x: start.x + 100, y: start.y });
    await expect(getLabel('1200')).toBeVisible();
    await touch.end();
    await tapButton(page, 'Undo');
    await expect(getLabel('600')).toBeVisible();
  });

  await test.step('a drag orbits out of the front view', async () => {
    await tapSwitch(page, 'Views and camera');
    await page.getByRole('radio', { name: 'Front' }).click();
    await expect(page.getByRole('radio', { name: 'Front' })).toBeChecked();
    await dragTouch(page, doorPoint, { x: doorPoint.x + 90, y: doorPoint.y + 20 });
    await expect(page.getByRole('radio', { name: '3D' })).toBeChecked();
  });

  await test.step('a drag on the grabber collapses the sheet', async () => {
    const grabber = await getCenter(page.getByRole('button', { name: 'Expand controls' }));
    await dragTouch(page, grabber, { x: grabber.x, y: grabber.y + 200 });
    await expect(page.getByRole('button', { name: 'Show controls' })).toBeVisible();
  });
});
