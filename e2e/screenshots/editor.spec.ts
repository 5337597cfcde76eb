import { getPlanTemplate } from '../../core/catalog';
import { createPlanProject } from '../../core/project';
import { enterValue, openCard, openTab, tapButton } from '../support/controls';
import { chooseOption, openPlan, tapSwitch } from '../support/editor';
import { expect, test } from '../support/fixtures';

function createCabinet(name, itemFields) {
  const content = createPlanProject(getPlanTemplate('base-cabinet'), {
    itemId: 'item',
    unit: 'mm',
  });
  return { ...content, name, items: [{ ...content.items[0], ...itemFields }] };
}

test('catalog', async ({ page, signIn, saveScreenshot }) => {
  await signIn();
  await openTab(page, 'Catalog');
  await expect(page.getByText('Base cabinet', { exact: true })).toBeVisible();
  // Pictures are drawn after their cards.
  await expect(page.getByRole('button', { name: /^Base cabinet,/ }).locator('svg')).toBeVisible();
  await saveScreenshot('catalog-all');

  await chooseOption(page, 'Category', 'Wardrobes');
  await expect(page.getByText('Three-bay wardrobe')).toBeVisible();
  await saveScreenshot('catalog-category');

  await page.getByRole('searchbox', { name: 'Search plans' }).fill('hammock');
  await expect(page.getByText('No plans found')).toBeVisible();
  await saveScreenshot('catalog-empty');
});

test('editor controls', async ({ page, signIn, saveScreenshot }) => {
  await signIn();
  await openPlan(page, 'Three-bay wardrobe');
  await saveScreenshot('editor-size');

  await enterValue(page, 'Width', '90');
  await expect(page.getByText(/Width must be at least/)).toBeVisible();
  await saveScreenshot('editor-invalid');

  await enterValue(page, 'Depth', '500');
  await openTab(page, 'Interior');
  await expect(page.getByText('Construction')).toBeVisible();
  await saveScreenshot('editor-interior');

  await chooseOption(page, 'Slide type', 'Undermount');
  await expect(page.getByText(/cut from thinner board/)).toBeVisible();
  await saveScreenshot('editor-construction');

  await openTab(page, 'Finish');
  await chooseOption(page, 'Carcass finish', 'Walnut');
  await expect(page.getByText('Walnut · Melamine')).toBeVisible();
  await saveScreenshot('editor-finish');

  await page.getByRole('tab', { name: 'Checks' }).click();
  await expect(page.getByText(/Hangers need/)).toBeVisible();
  await saveScreenshot('editor-checks');

  await page.getByRole('button', { name: /Make it .* deep/ }).click();
  await expect(page.getByText('No problems found')).toBeVisible();
  await saveScreenshot('editor-checks-passed');

  await openTab(page, 'Size');
  await chooseOption(page, 'Unit', 'in');
  await page.getByRole('textbox', { name: 'Width' }).click();
  await expect(page.getByRole('toolbar', { name: 'Fraction keys' })).toBeVisible();
  await saveScreenshot('editor-inches');

  await tapButton(page, 'Back');
  await expect(page.getByText('Save your changes?')).toBeVisible();
  await saveScreenshot('editor-leave');

  await tapButton(page, 'Keep editing');
  await tapButton(page, 'Save');
  await expect(page.getByText('Name this project')).toBeVisible();
  await saveScreenshot('editor-name');

  await enterValue(page, 'Name', 'Wardrobe for the back bedroom '.repeat(4));
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText(/You're offline/)).toBeVisible();
  await saveScreenshot('editor-saved-offline');
});

test('editor views', async ({ page, signIn, saveScreenshot }) => {
  await signIn();
  await openPlan(page, 'Chest of drawers');
  await tapSwitch(page, 'Open doors and drawers');
  await saveScreenshot('editor-open');

  await tapSwitch(page, 'Open doors and drawers');
  await tapSwitch(page, 'Exploded view');
  await saveScreenshot('editor-exploded');

  await tapSwitch(page, 'Exploded view');
  await tapSwitch(page, 'Hidden pieces');
  await page.getByRole('button', { name: /Side 2 of 2/ }).click();
  await expect(page.getByText('Finished size')).toBeVisible();
  await saveScreenshot('editor-panel');

  await tapButton(page, 'Hide');
  await expect(page.getByText('1 hidden piece')).toBeVisible();
  await saveScreenshot('editor-hidden');

  await tapButton(page, 'Show all');
  await tapSwitch(page, 'Assembly steps');
  await tapButton(page, 'Next');
  await expect(page.getByText(/Step 2 of/)).toBeVisible();
  await saveScreenshot('editor-assembly');

  await tapSwitch(page, 'Views and camera');
  await chooseOption(page, 'View', 'Front');
  await expect(page.getByRole('radio', { name: 'Front' })).toBeChecked();
  await saveScreenshot('editor-camera');

  await chooseOption(page, 'View', '3D');
  await tapButton(page, 'Close details');
  const hasSheet = await page.getByTestId('control-sheet').isVisible();
  if (!hasSheet) return;
  await tapButton(page, 'Expand controls');
  await expect(page.getByRole('button', { name: 'Hide controls' })).toBeVisible();
  await saveScreenshot('editor-sheet-expanded');

  await tapButton(page, 'Hide controls');
  await expect(page.getByRole('button', { name: 'Show controls' })).toBeVisible();
  await saveScreenshot('editor-sheet-collapsed');
});

test('editor project states', async ({ page, signIn, saveScreenshot }) => {
  await signIn({
    projects: [
      createCabinet('Hall cupboard', { params: { widthMm: 250, heightMm: 720, depthMm: 560 } }),
      createCabinet('Newer cabinet', { generatorVersion: 99 }),
      createCabinet('Corner unit', { templateId: 'future-plan' }),
    ],
  });

  await openCard(page, 'Newer cabinet');
  await expect(page.getByText(/Update the app to change it/)).toBeVisible();
  await saveScreenshot('editor-read-only');
  await tapButton(page, 'Back');

  await openCard(page, 'Corner unit');
  await expect(page.getByText('Update to open this project')).toBeVisible();
  await saveScreenshot('editor-unknown-plan');
  await tapButton(page, 'Back');

  await openCard(page, 'Hall cupboard');
  await expect(page.getByText(/can't be built/)).toBeVisible();
  await saveScreenshot('editor-unbuildable');
});
