import fc from 'fast-check';
import times from 'lodash/times';
import unescape from 'lodash/unescape';

import { createPartLabels } from './createPartLabels';
import { createWorkshopReport } from './createWorkshopReport';
import {
  createKitchenProject,
  createSampleProject,
  LONG_NAME,
} from '../../cutList/testing/sampleProjects';
import { createSampleBox, createSampleItem } from '../../drawing/testing/sampleDesigns';
import { colors } from '../../theme';
import {
  getDefaultPaperSize,
  markup,
  measureText,
  paginateBlocks,
  textStyles,
  wrapText,
} from '../pdf';
import { createReportInput } from '../testing/sampleReportInput';

const cabinet = createSampleItem('base-cabinet', { finishId: 'white', frontFinishId: 'oak' });
const cabinetInput = createReportInput(createSampleProject([cabinet]));
const kitchenInput = createReportInput(createKitchenProject(16, 'in'), 'in', 'letter');

/** The lines of text on each page. */
function getPageTexts({ html }) {
  return html
    .split('<section>')
    .slice(1)
    .map((page) => [...page.matchAll(/>([^<]+)<\/text>/g)].map(([, text]) => unescape(text)));
}

function findPage(pdf, title) {
  return getPageTexts(pdf).find((texts) => texts.includes(title));
}

describe('the workshop report', () => {
  let report;
  let kitchenPages;
  beforeAll(async () => {
    report = await createWorkshopReport(cabinetInput);
    kitchenPages = getPageTexts(await createWorkshopReport(kitchenInput));
  });

  test('has a summary, the cut list and a page per sheet', () => {
    expect(getPageTexts(report).map(([_projectName, _caption, title]) => title)).toEqual([
      'Kitchen',
      'Cut list',
      'White melamine · 18 mm · Sheet 1 of 1',
      'Oak melamine · 18 mm · Sheet 1 of 1',
      'White MDF · 6 mm · Sheet 1 of 1',
    ]);
  });

  test.each([
    'White melamine · 18 mm|2440 × 1220 mm|42%|1 sheet',
    'Oak band · 2 mm|2628 mm|2788 mm|2.8 m',
    'Shelf pins|4',
  ])('lists %s to buy', (expectedRow) => {
    expect(getPageTexts(report)[0].join('|')).toContain(expectedRow);
  });

  test.each(['Cut list', 'Oak melamine · 18 mm · Sheet 1 of 1'])(
    'gives the door as 713 × 593 on the page "%s"',
    (title) => {
      expect(findPage(report, title).join('|')).toContain('A5|Door|1|713 × 593');
    },
  );

  test('gives each of six 80 x 40 parts a code on the sheet and a size on its page', async () => {
    const items = [
      createSampleBox('Top', { w: 2000, h: 18, d: 600 }),
      ...times(6, (index) =>
        createSampleBox(`${index}`, { w: 80, h: 18, d: 40 }, { name: 'Block' }),
      ),
    ];
    const texts = getPageTexts(
      await createWorkshopReport(createReportInput(createSampleProject(items))),
    ).at(-1);

    for (const code of ['B1', 'C1', 'D1', 'E1', 'F1', 'G1']) {
      expect(texts.filter((text) => text === code)).toHaveLength(2);
      expect(texts.join('|')).toContain(`${code}|Block|1|80 × 40`);
    }
  });

  test('gives a strip that is narrower than its code a callout', async () => {
    const strip = createSampleBox('Strip', { w: 700, h: 18, d: 20 });
    const texts = getPageTexts(
      await createWorkshopReport(createReportInput(createSampleProject([strip]))),
    ).at(-1);
    expect(texts.filter((text) => text === 'A1')).toHaveLength(2);
  });

  test('draws bands at least three times as heavy as cuts, for greyscale', () => {
    const sheetPage = report.html.split('<section>').find((page) => page.includes('Sheet 1 of 1'));
    const getStrokeWidth = (color) =>
      Number(new RegExp(`stroke="${color}" stroke-width="([\\d.]+)"`).exec(sheetPage)[1]);
    expect(getStrokeWidth(colors.accent)).toBeGreaterThanOrEqual(
      3 * getStrokeWidth(colors.panelStroke),
    );
  });

  test('repeats the heading and the column titles on a continued table', () => {
    const texts = kitchenPages.find((page) => page.includes('White melamine · 3/4 in (continued)'));
    expect(texts).toContain('Cut size');
  });

  test('keeps the table of every sheet of a 200-panel job on the page of its drawing', () => {
    expect(kitchenPages.flat().filter((text) => /from sheet.*continued/.test(text))).toEqual([]);
  });

  test('prints a 120-character name in full', async () => {
    const [texts] = getPageTexts(
      await createWorkshopReport({ ...cabinetInput, projectName: LONG_NAME }),
    );
    expect(texts.join(' ')).toContain(LONG_NAME);
  });
});

describe('part labels', () => {
  test('are one per panel, 14 a page', () => {
    const codeCounts = getPageTexts(createPartLabels(kitchenInput)).map(
      (texts) => texts.filter((text) => text.startsWith('Finished ')).length,
    );
    const { panelCount } = kitchenInput.cutList;
    expect(codeCounts).toEqual(
      times(Math.ceil(panelCount / 14), (index) => Math.min(14, panelCount - 14 * index)),
    );
  });

  test('give the code, name, cabinet, sizes, grain, sheet and bands', () => {
    expect(getPageTexts(createPartLabels(cabinetInput))[0].join('|')).toContain(
      'A5|Door|Base cabinet · Kitchen|713 × 593 mm|Finished 717 × 597 · Grain locked|' +
        'Oak melamine · 18 mm · Sheet 1|All edges: Oak band · 2 mm',
    );
  });
});

describe.each([
  ['createWorkshopReport', createWorkshopReport],
  ['createPartLabels', createPartLabels],
])('%s', (_name, createDocument) => {
  let kitchenDocument;
  beforeAll(async () => {
    kitchenDocument = await createDocument(kitchenInput);
  });

  test('prints a cabinet named Baño <A&B> intact', async () => {
    const content = createSampleProject([cabinet, { ...cabinet, id: 'b', name: 'Baño <A&B>' }]);
    expect(getPageTexts(await createDocument(createReportInput(content))).join()).toContain(
      'Baño <A&B>',
    );
  });

  test('keeps markup in the project name as text', async () => {
    const { html } = await createDocument({ ...cabinetInput, projectName: '</title><script>' });
    expect(html).not.toContain('<script>');
  });

  test('shows no millimetre in inches', () => {
    expect(getPageTexts(kitchenDocument).join()).not.toMatch(/\b(mm|m)\b/);
  });

  test('prints no trailing zeros', async () => {
    expect(getPageTexts(await createDocument(cabinetInput)).join()).not.toMatch(/\.\d*0\b/);
  });

  test('gives the printer and the @page rule the same Letter size', () => {
    expect(kitchenDocument.page).toMatchObject({ widthPt: 612, heightPt: 792 });
    expect(kitchenDocument.html).toContain('size: 612pt 792pt');
  });

  test('throws when the run is for other parts', async () => {
    await expect(async () =>
      createDocument({ ...cabinetInput, run: kitchenInput.run }),
    ).rejects.toThrow('run is not a layout of cutList');
  });
});

describe('page layout', () => {
  test.each([
    ['US', 'letter'],
    ['CA', 'letter'],
    ['DE', 'a4'],
    [null, 'a4'],
  ])('region %s defaults to %s', (regionCode, expected) => {
    expect(getDefaultPaperSize(regionCode)).toBe(expected);
  });

  test('markup escapes strings once, however deeply they are nested', () => {
    expect(markup`<g>${[markup`<text>${'<A&B>'}</text>`]}</g>`.source).toBe(
      '<g><text>&lt;A&amp;B&gt;</text></g>',
    );
  });

  test('wrapText keeps every character and stays within the width', () => {
    const removeSpaces = (text) => text.replace(/\s/g, '');
    const texts = fc.string({ unit: 'grapheme', maxLength: 120, size: 'max' });
    const property = fc.property(fc.oneof(texts, fc.lorem({ maxCount: 20 })), (text) => {
      const lines = wrapText(text, textStyles.body, 60);
      expect(removeSpaces(lines.join(''))).toBe(removeSpaces(text));
      expect(lines.filter((line) => measureText(line, textStyles.body) > 60)).toEqual([]);
    });
    fc.assert(property, { seed: 1 });
  });

  test('paginateBlocks fills no page beyond its height', () => {
    const blocks = fc.record({
      heightPt: fc.integer({ min: 1, max: 300 }),
      gapPt: fc.nat(20),
      shapes: fc.constant([]),
      continuationHeader: fc.constantFrom(undefined, { heightPt: 40, shapes: [] }),
    });
    const property = fc.property(fc.array(blocks, { minLength: 30 }), (section) => {
      expect(paginateBlocks(section, 700).filter((page) => page.heightPt > 700)).toEqual([]);
    });
    fc.assert(property, { seed: 1 });
  });
});
