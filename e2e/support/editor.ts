import { expect } from '@playwright/test';

import { openCard, openTab } from './controls';

/** Opens the catalog plan named `name` in the editor. */
export async function openPlan(page, name) {
  await openTab(page, 'Catalog');
  await page.getByRole('searchbox', { name: 'Search plans' }).fill(name);
  await openCard(page, name);
  await expect(page.getByRole('textbox', { name: 'Width' })).toBeVisible();
}

export function tapSwitch(scope, name) {
  return scope.getByRole('switch', { name }).click();
}

export function chooseOption(scope, groupName, name) {
  return scope
    .getByRole('radiogroup', { name: groupName, exact: true })
    .getByRole('radio', { name, exact: true })
    .click();
}
