import { randomUUID } from 'node:crypto';

import { createKitchenProject } from '../../core/cutList/testing/sampleProjects';
import { MAX_NAME_LENGTH } from '../../core/project';
import {
  createPanelProject,
  createSizedPlanProject,
} from '../../core/sheetLayout/testing/sampleRuns';
import { callApi } from '../support/accounts';
import { enterValue, openCard, openTab, tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { getCenter, pinchTouch } from '../support/touch';

async function runOptimizer(page) {
  await tapButton(page, 'Run');
  await expect(page.getByRole('button', { name: 'Cut steps' })).toBeVisible();
}

function openFirstSheet(page) {
  return page
    .getByRole('button', { name: /Sheet 1 of/ })
    .first()
    .click();
}

async function makeCuts(page, cutCount) {
  for (let index = 0; index < cutCount; index++) await tapButton(page, 'Next');
}

test('from the inputs to the saw', async ({ page, signIn, saveScreenshot }) => {
  const planIds = ['tv-unit', 'chest-of-drawers', 'three-bay-wardrobe', 'base-cabinet'];
  const bookcase = createSizedPlanProject('bookcase', { depthMm: 301 });
  await signIn({ projects: [bookcase, ...planIds.map((id) => createSizedPlanProject(id))] });
  await openTab(page, 'Optimize');
  await expect(page.getByRole('radio', { name: /Base cabinet/ })).toBeChecked();
  await saveScreenshot('optimize-form');

  await runOptimizer(page);
  await saveScreenshot('optimize-layout');

  await openFirstSheet(page);
  await tapButton(page, 'Next part');
  await expect(page.getByText('A · Base cabinet')).toBeVisible();
  await saveScreenshot('optimize-sheet');
  await tapButton(page, 'Back');

  await tapButton(page, 'Cut steps');
  await expect(page.getByText('Take off, kerf included')).toBeVisible();
  await saveScreenshot('optimize-step-trim');
  await makeCuts(page, 5);
  await expect(page.getByText('Set the fence to')).toBeVisible();
  await saveScreenshot('optimize-step');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');

  await tapButton(page, 'Run');
  await expect(page.getByText('Replace your layout?')).toBeVisible();
  await saveScreenshot('optimize-replace');
  await tapButton(page, 'Go back');

  await tapButton(page, 'All 5 projects');
  await expect(page.getByText('Choose a project')).toBeVisible();
  await saveScreenshot('optimize-projects');
  await page.getByRole('radio', { name: /Bookcase/ }).click();
  await runOptimizer(page);
  await expect(page.getByText(/^8\smm less depth/)).toBeVisible();
  await saveScreenshot('optimize-suggestion');
  await page.getByRole('button', { name: /^Apply: 8 mm less depth/ }).click();
  await expect(page.getByRole('button', { name: 'Save' })).toBeVisible();
  await saveScreenshot('optimize-suggestion-applied');

  await tapButton(page, 'Back');
  await openTab(page, 'Home');
  await openCard(page, 'Base cabinet');
  await enterValue(page, 'Width', '800');
  await tapButton(page, 'Cut list');
  await tapButton(page, 'Optimize');
  await expect(page.getByRole('button', { name: /Out of date/ })).toBeVisible();
  await saveScreenshot('optimize-project');
  await openCard(page, 'Last layout');
  await expect(page.getByRole('button', { name: 'Run again' })).toBeVisible();
  await saveScreenshot('optimize-out-of-date');
});

test('a kitchen in inches', async ({ page, signIn, saveScreenshot }) => {
  const name = 'Kitchen and utility room for the Harringtons '.repeat(3).slice(0, MAX_NAME_LENGTH);
  await signIn({ defaultUnit: 'in', projects: [{ ...createKitchenProject(15, 'in'), name }] });
  await openTab(page, 'Optimize');
  await tapButton(page, 'Run');
  await expect(page.getByRole('progressbar', { name: 'Optimizing' })).toBeVisible();
  await saveScreenshot('optimize-searching');

  await tapButton(page, 'Cut steps');
  await makeCuts(page, 2);
  await expect(page.getByText('Set the fence to')).toBeVisible();
  await saveScreenshot('optimize-step-inches');
  await tapButton(page, 'Back');

  await openFirstSheet(page);
  await pinchTouch(page, await getCenter(page.getByTestId('sheet-viewport')), 60, 200);
  await expect(page.getByRole('button', { name: 'Fit sheet' })).toBeEnabled();
  await saveScreenshot('optimize-sheet-zoomed');
});

test('refused input', async ({ page, signIn, saveScreenshot }) => {
  await signIn({
    projects: [createPanelProject([{ name: 'Pelmet', lengthMm: 2440, widthMm: 200 }])],
  });
  await openTab(page, 'Optimize');
  await tapButton(page, 'Run');
  await expect(page.getByText('Pelmet is 2440 × 200 mm')).toBeVisible();
  await saveScreenshot('optimize-oversize');

  await tapButton(page, 'Run without trim');
  await tapButton(page, 'Cut steps');
  await makeCuts(page, 1);
  await expect(page.getByText('Everything is cut')).toBeVisible();
  await saveScreenshot('optimize-step-finished');
  await tapButton(page, 'Done');
  await tapButton(page, 'Back');

  await openCard(page, 'White melamine · 18 mm');
  await page.getByRole('dialog').getByRole('radio', { name: /Jumbo/ }).click();
  await expect(page.getByRole('button', { name: 'Same as others' })).toBeVisible();
  await saveScreenshot('optimize-board-size');
  await tapButton(page, 'Done');

  await page.getByRole('radio', { name: 'Custom size' }).click();
  await enterValue(page, 'Sheet length', '1000*600');
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await saveScreenshot('optimize-invalid');

  await page.getByRole('switch', { name: 'Simple cuts' }).check();
  await saveScreenshot('optimize-saw');
});

test('no projects', async ({ page, signIn, saveScreenshot }) => {
  await signIn();
  await openTab(page, 'Optimize');
  await expect(page.getByRole('heading', { name: 'Nothing to optimize yet' })).toBeVisible();
  await saveScreenshot('optimize-empty');
});

test('parts that change on another device', async ({ page, signIn, saveScreenshot }) => {
  const { token, projectRows } = await signIn({
    projects: [createSizedPlanProject('base-cabinet')],
  });
  await openTab(page, 'Optimize');
  await runOptimizer(page);
  await tapButton(page, 'Cut steps');

  const [{ id, createdAt, version, revisionId }] = projectRows;
  const body = {
    ...createSizedPlanProject('base-cabinet', { widthMm: 800 }),
    createdAt,
    updatedAt: new Date(),
    version: version + 1,
    revisionId: randomUUID(),
    ancestorIds: [revisionId],
  };
  await page.context().setOffline(true);
  await callApi('PUT', `/projects/${id}`, { token, body });
  // Reconnecting starts a sync.
  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: 'This layout is out of date' })).toBeVisible();
  await saveScreenshot('optimize-step-out-of-date');
});

test('a first run that fails', async ({ page, signIn, saveScreenshot }) => {
  await signIn({ projects: [createSizedPlanProject('base-cabinet')] });
  await openTab(page, 'Optimize');
  // The finished run then gets no id and cannot be stored.
  await page.evaluate(() => Object.assign(crypto, { getRandomValues: null, randomUUID: null }));
  await tapButton(page, 'Run');
  await expect(page.getByRole('heading', { name: 'No layout yet' })).toBeVisible();
  await saveScreenshot('optimize-no-layout');
});
