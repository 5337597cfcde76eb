import { getPlanTemplate } from '../../core/catalog';
import { createPlanProject } from '../../core/project';
import { enterValue, openCard, openTab, tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

function getResult(page, name) {
  return page.getByRole('group', { name, exact: true }).first();
}

function selectOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

function showDiagram(page) {
  return page
    .getByRole('img', { name: /^Diagram/ })
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'end' }));
}

/** The cut list renders only the rows near its viewport. */
async function openPart(page, label) {
  const row = page.getByRole('button', { name: new RegExp(`^A\\d+ ${label}`) });
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await expect(async () => {
    await page.mouse.wheel(0, height / 4);
    await expect(row).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await row.click();
}

const DEFAULT_RESULTS = [
  ['unit-conversion', 'Unit conversion', 'Inches: ≈ 23 5/8'],
  ['squareness', 'Squareness', 'When square: 1000'],
  ['shelf-spacing', 'Shelf spacing', 'Clear space: 249'],
  ['shelf-sag', 'Shelf sag', 'Sag: 2.4'],
  ['line-boring', '32 mm line boring', 'Rear row: 485'],
  ['hinge-drilling', 'Hinge drilling', 'Edge to centre: 23'],
  ['handle-placement', 'Handle placement', 'From the top: 60'],
  ['drawer-fronts', 'Drawer fronts', 'Front height: 177'],
  ['drawer-box', 'Drawer box sizes', 'Box width: 538'],
];

test('each tool with its defaults', async ({ page, signIn, saveScreenshot }) => {
  await signIn();
  await openTab(page, 'Tools');
  for (const [screenshotName, toolName, result] of DEFAULT_RESULTS) {
    await openCard(page, toolName);
    await expect(getResult(page, result)).toBeVisible();
    await saveScreenshot(`tools-${screenshotName}`);
    await tapButton(page, 'Back');
  }
});

test('a Free user in inches', async ({ page, signIn, saveScreenshot }) => {
  await signIn({ isPro: false, defaultUnit: 'in' });
  await openTab(page, 'Tools');
  await expect(page.getByText('Doors and drawers')).toBeVisible();
  await saveScreenshot('tools-list');

  await openCard(page, 'Squareness');
  await enterValue(page, 'Diagonal A', '40 1/8');
  await enterValue(page, 'Diagonal B', '39 7/8');
  await expect(getResult(page, 'Difference: 1/4')).toBeVisible();
  await showDiagram(page);
  await saveScreenshot('tools-out-of-square');
  await tapButton(page, 'Back');

  await openCard(page, 'Shelf spacing');
  await enterValue(page, 'Opening height', '3');
  await expect(getResult(page, 'Clear space: –')).toBeVisible();
  await showDiagram(page);
  await saveScreenshot('tools-impossible');
});

test('opened from a part', async ({ page, signIn, saveScreenshot }) => {
  const project = createPlanProject(getPlanTemplate('wardrobe-on-drawers'), {
    itemId: 'a',
    unit: 'in',
  });
  await signIn({ defaultUnit: 'in', projects: [project] });
  await openCard(page, project.name);
  await tapButton(page, 'Cut list');
  await openPart(page, 'Door');
  await page.getByText('Handle placement').scrollIntoViewIfNeeded();
  await saveScreenshot('tools-part');

  await openCard(page, 'Handle placement');
  await selectOption(page, 'Door 2');
  await expect(page.getByRole('radio', { name: 'Right', exact: true })).toBeChecked();
  await showDiagram(page);
  await saveScreenshot('tools-part-handle');
  await tapButton(page, 'Back');

  await openCard(page, 'Hinge drilling');
  await page.getByText('Cup centres from the top').scrollIntoViewIfNeeded();
  await expect(page.getByText('Make a test bore')).toBeVisible();
  await saveScreenshot('tools-part-hinge');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');

  await openPart(page, 'Drawer front');
  await openCard(page, 'Drawer fronts');
  await selectOption(page, 'Graduated');
  await expect(page.getByText('Top front', { exact: true })).toBeVisible();
  await showDiagram(page);
  await saveScreenshot('tools-part-graduated');
});
