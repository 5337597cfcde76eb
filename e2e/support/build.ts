import { expect } from '@playwright/test';

import { openCard, tapButton } from './controls';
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
  await openCard(page, name);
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
