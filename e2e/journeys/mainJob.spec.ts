import { enterValue, tapButton } from '../support/controls';
import { openPlan } from '../support/editor';
import { downloadText } from '../support/files';
import { expect, test } from '../support/fixtures';
import { printDocument } from '../support/printedPages';
import { submitSignUp } from '../support/signUp';

test('a new maker takes a cabinet from the catalog to a CSV and a PDF', async ({
  page,
  openApp,
}) => {
  await test.step('sign up', async () => {
    await openApp();
    await submitSignUp(page);
    await expect(page.getByText('No projects yet')).toBeVisible();
  });

  await test.step('a base cabinet resized to 800 has two doors in its cut list', async () => {
    await openPlan(page, 'Base cabinet');
    await enterValue(page, 'Width', '800');
    await tapButton(page, 'Cut list');
    const name = /Door, quantity 2, finished 717 × 397, cut 713 × 393/;
    await expect(page.getByRole('button', { name })).toBeVisible();
  });

  await test.step('the CSV has the same sizes', async () => {
    expect(await downloadText(page, 'Export CSV')).toContain('Door,2,717,397,713,393,18');
  });

  await test.step('the PDF of a run has the same sizes and a page per sheet', async () => {
    await tapButton(page, 'Optimize');
    await tapButton(page, 'Run');
    await expect(page.getByRole('group', { name: 'Sheets: 3' })).toBeVisible();
    await tapButton(page, 'Export PDF');
    const html = await downloadText(page, 'Save and share');

    expect(html).toContain('713 × 393');
    const printResult = await printDocument(await page.context().newPage(), html);
    expect(printResult).toEqual({ pageCount: 5, textFaults: [] });
  });
});
