import Papa from 'papaparse';

import { enterValue, openTab, tapButton } from '../support/controls';
import { chooseOption, openPlan } from '../support/editor';
import { downloadText } from '../support/files';
import { expect, test } from '../support/fixtures';
import { printDocument } from '../support/printedPages';
import { submitSignUp } from '../support/signUp';

const METRIC_LENGTH = /\d\s*(mm|cm|m)\b|\(mm\)|in mm|millimet/;

/** Label, quantity, cut length and cut width, calculated by hand from docs/construction.md. */
const EXPECTED_PARTS = [
  ['Side', 2, '43 31/32', '17 31/32'],
  ['Top', 1, '30 9/16', '17 31/32'],
  ['Bottom', 1, '30 9/16', '17 31/32'],
  ['Plinth', 1, '30 9/16', '3'],
  ['Drawer front', 5, '7 15/16', '31 3/4'],
  ['Drawer side', 10, '16', '5 23/32'],
  // 30 9/16 less 1 1/32 for the slides and 2 x 23/32 for the box's sides.
  ['Drawer box front and back', 10, '28 3/32', '5 23/32'],
  ['Drawer bottom', 5, '28 15/32', '14 15/16'],
  ['Back', 1, '40 1/16', '31 1/16'],
];

function convertToDecimal(mixedFraction) {
  const [whole, numerator = 0, denominator = 1] = mixedFraction.split(/[ /]/).map(Number);
  return whole + numerator / denominator;
}

async function expectNoMetricLength(page) {
  expect(await page.locator('body').innerText()).not.toMatch(METRIC_LENGTH);
}

/** Exports the document that the open sheet has selected, and returns its printed text. */
async function exportDocument(page) {
  const html = await downloadText(page, 'Save and share');
  const printPage = await page.context().newPage();
  expect((await printDocument(printPage, html)).textFaults).toEqual([]);
  const texts = await printPage.locator('text').allTextContents();
  await printPage.close();
  return texts.join('|');
}

test.use({ locale: 'en-US' });

test('a chest of drawers in 23/32 in plywood reaches the saw with no metric length', async ({
  page,
  openApp,
}) => {
  await test.step('sign up and size the chest', async () => {
    await openApp();
    await submitSignUp(page);
    await openPlan(page, 'Chest of drawers');
    await enterValue(page, 'Height', '44');
    await enterValue(page, 'Thickness', '23/32');
    await expect(page.getByText('32 × 44 × 18 3/4 in')).toBeVisible();
    await expectNoMetricLength(page);
    await openTab(page, 'Interior');
    await expectNoMetricLength(page);
    await openTab(page, 'Finish');
    await chooseOption(page, 'Carcass material', 'Plywood');
  });

  await test.step('the cut list has every cut size', async () => {
    await tapButton(page, 'Cut list');
    for (const [label, qty, length, width] of EXPECTED_PARTS) {
      const name = new RegExp(`^A\\d+ ${label}, quantity ${qty}, .*cut ${length} × ${width},`);
      await page.getByRole('button', { name }).scrollIntoViewIfNeeded();
    }
    await expectNoMetricLength(page);
    await openTab(page, 'Hardware');
    await expect(page.getByText('16 in long')).toBeVisible();
    await expectNoMetricLength(page);
    await openTab(page, 'Edge band');
    // The 20 edges of the fronts are 399 3/8 in, and each takes 1 1/2 in more.
    await expect(page.getByText('429 3/8 in')).toBeVisible();
    await expectNoMetricLength(page);
  });

  await test.step('the CSV has the same sizes as decimals', async () => {
    const csv = await downloadText(page, 'Export CSV');
    const rows = Papa.parse(csv, { header: true, dynamicTyping: true }).data;
    expect(csv).not.toMatch(METRIC_LENGTH);
    expect(
      rows.map((row) => [row.Label, row.Quantity, row['Cut length (in)'], row['Cut width (in)']]),
    ).toEqual(
      EXPECTED_PARTS.map(([label, qty, ...size]) => [label, qty, ...size.map(convertToDecimal)]),
    );
  });

  await test.step('the run uses sheets of 96 x 48 in', async () => {
    await tapButton(page, 'Optimize');
    await expect(page.getByRole('radio', { name: /96 × 48 in/ })).toBeChecked();
    await expectNoMetricLength(page);
    await tapButton(page, 'Run');
    await expect(page.getByRole('button', { name: 'Cut steps' })).toBeVisible();
    await expectNoMetricLength(page);
  });

  await test.step('the fence is set to a cut size of the first finished part', async () => {
    await tapButton(page, 'Cut steps');
    const finishedSize = page.getByText(/ × .*\sin · (L1|All edges|No band)/).first();
    for (let cutNumber = 2; !(await finishedSize.isVisible()); cutNumber++) {
      await tapButton(page, 'Next');
      await expect(page.getByText(`Cut ${cutNumber} of`)).toBeVisible();
      await expectNoMetricLength(page);
    }
    const sizeText = (await finishedSize.innerText()).replace(/\s/g, ' ');
    const [, length, width] = /^(.+) × (.+) in ·/.exec(sizeText);
    const name = new RegExp(`^Set the fence to (${length}|${width}) in`);
    await expect(page.getByRole('group', { name })).toBeVisible();
    await tapButton(page, 'Back');
  });

  await test.step('the report has the same sizes, and no melamine', async () => {
    await tapButton(page, 'Export PDF');
    const text = await exportDocument(page);
    expect(text).not.toMatch(METRIC_LENGTH);
    expect(text).not.toContain('melamine');
    for (const [label, qty, length, width] of EXPECTED_PARTS) {
      expect(text).toContain(`${label}|${qty}|${length} × ${width}`);
    }
  });

  await test.step('each panel has a label with its size, also on A4', async () => {
    await tapButton(page, 'Export PDF');
    await page.getByRole('radio', { name: /Part labels/ }).click();
    await chooseOption(page, 'Paper size', 'A4');
    await expectNoMetricLength(page);
    const text = await exportDocument(page);
    expect(text).not.toMatch(METRIC_LENGTH);
    for (const [label, qty, length, width] of EXPECTED_PARTS) {
      const labelText = `|${label}|Chest of drawers|${length} × ${width} in|`;
      expect(text.split(labelText).length - 1).toBe(qty);
    }
  });
});
