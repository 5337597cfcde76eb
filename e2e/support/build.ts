import { expect } from '@playwright/test';

import { tapButton } from './controls';
import { chooseOption, tapSwitch } from './editor';
import { startTouch } from './touch';

export function selectTool(page, name) {
  return page.getByRole('toolbar', { name: 'Tools' }).getByRole('radio', { name }).click();
}

export async function addItem(page, name) {
  await tapButton(page, 'Add');
  await page.getByRole('searchbox').fill(name);
  await tapButton(page, `Add ${name}`);
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

export async function selectItem(page, name) {
  await tapButton(page, 'Item list');
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

function getViewPicker(page) {
  return page.getByRole('radiogroup', { name: 'View' });
}

/** On the smallest phones, the view picker is in the Camera pane. */
export async function chooseView(page, name) {
  if (await getViewPicker(page).isVisible()) return chooseOption(page, 'View', name);
  await tapSwitch(page, 'Camera');
  await chooseOption(page, 'View', name);
  await tapSwitch(page, 'Camera');
}

/** Rests a finger on `point` until the app takes it as a hold. */
export async function startHold(page, point) {
  const touch = await startTouch(page, point);
  await expect(page.getByTestId('held-point')).toBeVisible();
  return touch;
}

export async function holdPoint(page, point) {
  const touch = await startHold(page, point);
  await touch.end();
  await expect(page.getByTestId('held-point')).toBeHidden();
}

/** A point of the area between the top controls and the floating toolbar; 0 is its centre. */
export async function getScenePoint(page, offsetX, offsetY) {
  const backButton = page.getByRole('button', { name: 'Back', exact: true });
  const topControl = await backButton.or(getViewPicker(page)).last().boundingBox();
  const toolbar = await page.getByRole('toolbar', { name: /actions|options/ }).boundingBox();
  const top = topControl.y + topControl.height;
  const centerX = toolbar.x + toolbar.width / 2;
  const radius = Math.min(centerX, (toolbar.y - top) / 2);
  return { x: centerX + offsetX * radius, y: (top + toolbar.y) / 2 + offsetY * radius };
}
