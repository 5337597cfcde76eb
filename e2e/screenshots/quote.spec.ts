import { getPlanTemplate } from '../../core/catalog';
import { LONG_NAME } from '../../core/cutList/testing/sampleProjects';
import { createSampleBox } from '../../core/drawing/testing/sampleDesigns';
import { createBuildProject, createPlanProject } from '../../core/project';
import { createQuotedCabinet } from '../../core/quote/testing/sampleQuotes';
import { enterValue, tapButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

async function openQuote(page, projectName) {
  await tapButton(page, `Options for ${projectName}`);
  await tapButton(page, 'Quote');
  await expect(page.getByRole('heading', { name: 'Quote', exact: true })).toBeVisible();
}

test('a priced cabinet', async ({ page, signIn, saveScreenshot }) => {
  const project = createQuotedCabinet({ businessName: 'Alder & Ash Joinery' });
  await signIn({ projects: [project] });
  await openQuote(page, project.name);
  await expect(page.getByText('€541.47').first()).toBeVisible();
  await saveScreenshot('quote-costs');

  await page.getByText('Add a line').scrollIntoViewIfNeeded();
  await saveScreenshot('quote-labour');

  await tapButton(page, 'Change Delivery');
  await expect(page.getByRole('button', { name: 'Remove', exact: true })).toBeVisible();
  await saveScreenshot('quote-extra-line');
  await tapButton(page, 'Close');

  // A wide window shows both tabs' content at once.
  for (const tab of await page.getByRole('tab', { name: "Client's price" }).all())
    await tab.click();
  await expect(page.getByText('Your client pays')).toBeVisible();
  await saveScreenshot('quote-price');

  await tapButton(page, 'Quote PDF');
  await expect(page.getByRole('button', { name: 'Save and share' })).toBeVisible();
  await saveScreenshot('quote-pdf');
  await tapButton(page, 'Close');

  await tapButton(page, 'Currency, EUR');
  await expect(page.getByRole('radio', { name: /Euro/ })).toBeChecked();
  await saveScreenshot('quote-currency');

  await page.getByRole('searchbox', { name: 'Search currencies' }).fill('yen');
  await page.getByRole('radio', { name: /yen/ }).click();
  await expect(page.getByText('Change to JPY?')).toBeVisible();
  await saveScreenshot('quote-currency-change');
});

test('a first quote in inches', async ({ page, signIn, saveScreenshot }) => {
  const plan = createPlanProject(getPlanTemplate('three-bay-wardrobe'), {
    itemId: 'a',
    unit: 'in',
  });
  const plinth = createSampleBox('Plinth', { w: 3048, h: 152.4, d: 25.4 });
  const project = { ...plan, kind: 'build', name: LONG_NAME, items: [...plan.items, plinth] };
  await signIn({ projects: [project], defaultUnit: 'in' });
  await openQuote(page, LONG_NAME);
  await expect(page.getByText('Sheet count missing')).toBeVisible();
  await saveScreenshot('quote-new');

  await tapButton(page, 'Quote PDF');
  await expect(page.getByText('No total to send yet')).toBeVisible();
  await saveScreenshot('quote-missing');
  await tapButton(page, 'Close');

  await enterValue(page, 'Oak melamine · 3/4 in, per sheet', '1,200');
  await page.getByText(/could mean 1200/).scrollIntoViewIfNeeded();
  await saveScreenshot('quote-ambiguous');
  await enterValue(page, 'Oak melamine · 3/4 in, per sheet', '$125,000.50');

  await tapButton(page, 'Change Oak melamine · 3/4 in');
  await enterValue(page, 'Sheets to charge', '4.5');
  await expect(page.getByRole('button', { name: 'Use estimate' })).toBeVisible();
  await saveScreenshot('quote-board');
});

test('a stale sheet count and an empty room', async ({ page, signIn, saveScreenshot }) => {
  const sheetCountOverrides = { 'melamine:oak:18': { sheetCount: 0.5, fingerprint: 'earlier' } };
  const projects = [createQuotedCabinet({ sheetCountOverrides }), createBuildProject('mm')];
  await signIn({ projects });
  await openQuote(page, projects[0].name);
  await expect(page.getByText(/needs a new count/)).toBeVisible();
  await saveScreenshot('quote-stale-count');

  await tapButton(page, 'Back');
  await openQuote(page, projects[1].name);
  await expect(page.getByText('Nothing to quote yet')).toBeVisible();
  await saveScreenshot('quote-empty');
});
