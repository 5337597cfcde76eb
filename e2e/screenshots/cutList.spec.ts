import { getPlanTemplate } from '../../core/catalog';
import { ALL_EDGES } from '../../core/construction';
import {
  createKitchenProject,
  createSampleProject,
  LONG_NAME,
} from '../../core/cutList/testing/sampleProjects';
import { createSampleBox } from '../../core/drawing/testing/sampleDesigns';
import { createPlanProject } from '../../core/project';
import { openCard, openTab, tapButton } from '../support/controls';
import { chooseOption, openPlan } from '../support/editor';
import { downloadText } from '../support/files';
import { expect, test } from '../support/fixtures';

async function openCutList(page, projectName) {
  await openCard(page, projectName);
  await tapButton(page, 'Cut list');
  await expect(page.getByRole('button', { name: 'Export CSV' })).toBeVisible();
}

function getPartRow(page, code) {
  return page.getByRole('button', { name: new RegExp(`^${code} `) });
}

test('one cabinet', async ({ page, signIn, saveScreenshot }) => {
  const project = createPlanProject(getPlanTemplate('base-cabinet'), { itemId: 'a', unit: 'mm' });
  await signIn({ projects: [project] });
  await openCutList(page, project.name);
  await saveScreenshot('cutList-parts');

  await openTab(page, 'Hardware');
  await expect(page.getByText('Shelf pins')).toBeVisible();
  await saveScreenshot('cutList-hardware');

  await openTab(page, 'Edge band');
  await expect(page.getByText('2788 mm')).toBeVisible();
  await saveScreenshot('cutList-edge-band');

  await tapButton(page, 'Cut list options');
  await expect(page.getByRole('switch', { name: 'Deduct edge bands' })).toBeChecked();
  await saveScreenshot('cutList-options');
  await tapButton(page, 'Close');

  await openTab(page, 'Parts');
  await getPartRow(page, 'A1').click();
  await expect(page.getByRole('img', { name: /^Drawing of the part/ })).toBeVisible();
  await saveScreenshot('cutList-part');

  await page.getByRole('switch', { name: 'W1 · Top edge' }).click();
  await page.getByRole('group', { name: /^Cabinet:/ }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('button', { name: 'Reset bands and grain' })).toBeVisible();
  await saveScreenshot('cutList-part-changed');

  await tapButton(page, 'Back');
  await tapButton(page, 'Optimize');
  await tapButton(page, 'Run');
  await tapButton(page, 'Export PDF');
  await expect(page.getByRole('radio', { name: /Workshop report/ })).toBeChecked();
  await saveScreenshot('cutList-export-pdf');

  const html = await downloadText(page, 'Save and share');
  await page.goto('about:blank');
  await page.setContent(html);
  await page
    .locator('section')
    .nth(2)
    .evaluate((section) => section.scrollIntoView());
  await saveScreenshot('cutList-pdf-sheet');
});

test('a room in inches', async ({ page, signIn, saveScreenshot }) => {
  const project = { ...createKitchenProject(9, 'in'), name: LONG_NAME };
  project.items[0].name = LONG_NAME;
  await signIn({ defaultUnit: 'in', projects: [project] });
  await openCutList(page, LONG_NAME);
  await saveScreenshot('cutList-room-by-board');

  await page.getByRole('radio', { name: 'By cabinet' }).click();
  await expect(page.getByRole('heading', { name: `A · ${LONG_NAME}` })).toBeVisible();
  await saveScreenshot('cutList-room-by-cabinet');

  await getPartRow(page, 'A1').click();
  await expect(page.getByRole('switch', { name: 'Lock grain' })).toBeChecked();
  await saveScreenshot('cutList-part-inches');
});

test('a part that cannot be cut', async ({ page, signIn, saveScreenshot }) => {
  const project = createKitchenProject(1);
  const partOverrides = { piece: { edges: ALL_EDGES } };
  project.items.push(createSampleBox('Strip', { w: 700, h: 5, d: 4 }, { partOverrides }));
  project.settings.construction = { ...project.settings.construction, carcassBandMm: 3 };
  await signIn({ projects: [project] });

  await openCutList(page, project.name);
  await expect(page.getByText('Not every part can be cut')).toBeVisible();
  await saveScreenshot('cutList-error');
});

test('no parts', async ({ page, signIn, saveScreenshot }) => {
  const project = createSampleProject([createSampleBox('Fridge', { w: 600, h: 1800, d: 600 })]);
  await signIn({ projects: [project] });
  await openCutList(page, project.name);
  await expect(page.getByText('No parts to cut')).toBeVisible();
  await saveScreenshot('cutList-empty');
});

test('an item that cannot be built', async ({ page, signIn, saveScreenshot }) => {
  const project = createKitchenProject(2);
  Object.assign(project.items[1].params, { heightMm: 550, drawerCount: 5 });
  await signIn({ projects: [project] });
  await openCutList(page, project.name);
  await expect(page.getByText('Parts are missing from this list')).toBeVisible();
  await saveScreenshot('cutList-content-error');
});

test('a room without Pro', async ({ page, signIn, saveScreenshot }) => {
  const project = createKitchenProject(2);
  await signIn({ isPro: false, projects: [project] });
  await openCutList(page, project.name);
  await expect(page.getByText('Read-only', { exact: true }).last()).toBeVisible();
  await saveScreenshot('cutList-read-only');
});

test('a metric plan converted to inch stock', async ({ page, signIn, saveScreenshot }) => {
  await signIn();
  await openPlan(page, 'Chest of drawers');
  await chooseOption(page, 'Unit', 'in');
  await page.getByRole('button', { name: 'Use inch stock' }).scrollIntoViewIfNeeded();
  await saveScreenshot('cutList-stock-notice');

  await tapButton(page, 'Use inch stock');
  await tapButton(page, 'Cut list');
  await getPartRow(page, 'A6').click();
  await page.getByRole('group', { name: /^Position:/ }).scrollIntoViewIfNeeded();
  await saveScreenshot('cutList-part-position');
});
