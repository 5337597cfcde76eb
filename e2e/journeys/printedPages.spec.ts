import {
  createKitchenProject,
  createSampleProject,
  LONG_NAME,
} from '../../core/cutList/testing/sampleProjects';
import { createSampleBox } from '../../core/drawing/testing/sampleDesigns';
import { createPartLabels, createWorkshopReport } from '../../core/reports';
import { createReportInput } from '../../core/reports/testing/sampleReportInput';
import { expect, test } from '../support/fixtures';
import { printDocument } from '../support/printedPages';

function createSmallPartsInput(smallPartCount, size = { w: 80, h: 18, d: 40 }) {
  const smallParts = Array.from({ length: smallPartCount }, (_, index) =>
    createSampleBox(`Block ${index}`, size),
  );
  const largePart = createSampleBox('W'.repeat(120), { w: 2000, h: 18, d: 600 });
  return createReportInput(createSampleProject([largePart, ...smallParts]));
}

function createKitchenInput() {
  const kitchen = createKitchenProject(16, 'in');
  const items = kitchen.items.map((item) => ({ ...item, name: LONG_NAME }));
  return createReportInput({ ...kitchen, name: LONG_NAME, items }, 'in', 'letter');
}

const DOCUMENT_FACTORIES = {
  'the report of one large and 6 small parts': () => createWorkshopReport(createSmallPartsInput(6)),
  'the report of 30 different parts on a sheet': () =>
    createWorkshopReport(createSmallPartsInput(29)),
  'the report of 30 strips with callouts': () =>
    createWorkshopReport(createSmallPartsInput(30, { w: 700, h: 18, d: 20 })),
  'the report of 200 panels in inches': () => createWorkshopReport(createKitchenInput()),
  'the labels of 200 panels in inches': () => createPartLabels(createKitchenInput()),
};

for (const [title, createDocument] of Object.entries(DOCUMENT_FACTORIES)) {
  test(`${title}: no extra page, and no small, clipped or overlapping text`, async ({ page }) => {
    const { html } = await createDocument();
    const printResult = await printDocument(page, html);
    expect(printResult).toEqual({
      pageCount: await page.locator('section').count(),
      textFaults: [],
    });
  });
}
