import { createQuoteDocument } from './createQuoteDocument';
import { createKitchenProject } from '../../cutList/testing/sampleProjects';
import { createCustomBoxItem, generateDesign } from '../../project';
import { calculateQuote, measureDesign } from '../../quote';
import { createQuotedCabinet } from '../../quote/testing/sampleQuotes';

const cabinet = createQuotedCabinet();
const { quote } = cabinet;

function createHtml(changes = {}) {
  return createQuoteDocument({
    projectName: cabinet.name,
    design: generateDesign(cabinet),
    details: quote,
    price: calculateQuote(measureDesign(cabinet, quote.sheetSettings), quote).totals.price,
    currencyCode: 'EUR',
    locale: { languageTag: 'en-GB', decimalSeparator: '.' },
    display: { unit: 'mm', finePrecision: false },
    paperSize: 'a4',
    date: new Date(2026, 2, 10),
    ...changes,
  }).html;
}

function listTexts(changes) {
  return Array.from(createHtml(changes).matchAll(/<text[^>]*>([^<]*)</g), (match) => match[1]);
}

test('prints the date, the sizes and the finishes', () => {
  expect(listTexts()).toEqual(
    expect.arrayContaining([
      '10 March 2026',
      '600 mm',
      '720 mm',
      '560 mm',
      'Oak melamine',
      'Sage melamine',
    ]),
  );
});

test('prints the business and the client', () => {
  const details = { ...quote, businessName: 'Alder Joinery', clientName: 'Ana Ruiz' };
  expect(listTexts({ details })).toEqual(
    expect.arrayContaining(['Alder Joinery', 'Prepared for Ana Ruiz']),
  );
});

test('omits the headings of empty details', () => {
  expect(listTexts().join()).not.toMatch(/Prepared for|TERMS/);
});

test('prints no amount or percentage but the price and its tax', () => {
  expect(listTexts().filter((text) => /[€%]/.test(text))).toEqual([
    '€455.02',
    'Tax at 19%',
    '€86.45',
    '€541.47',
  ]);
});

test('omits tax when taxPct is 0', () => {
  const price = { subtotalMinor: 45_502, taxPct: 0, taxMinor: 0, totalMinor: 45_502 };
  expect(listTexts({ price }).join()).not.toMatch(/tax/i);
});

test('prints no millimetres when unit is inches', () => {
  const design = generateDesign(createKitchenProject(3, 'in'));
  expect(listTexts({ design, display: { unit: 'in' } }).join()).not.toMatch(/\bmm\b/);
});

test.each(['businessName', 'contactDetails', 'clientName', 'terms'])(
  'escapes markup in %s',
  (key) => {
    expect(createHtml({ details: { ...quote, [key]: '<b>A&B</b>' } })).toContain(
      '&lt;b&gt;A&amp;B&lt;/b&gt;',
    );
  },
);

test('continues long terms on another page', () => {
  const html = createHtml({ details: { ...quote, terms: `${'A clause.\n'.repeat(50)}The end.` } });
  expect(html.split('<section>')[2]).toContain('The end.');
});

test('lists identical items once, with their quantity', () => {
  const kitchen = createKitchenProject(6);
  const texts = listTexts({ design: generateDesign(kitchen) });
  const [, , , qty] = texts.slice(texts.lastIndexOf(kitchen.items[0].name));
  expect(qty).toBe('2');
});

test('does not list an appliance as included', () => {
  const customBox = { w: 600, h: 1800, d: 600 };
  const fridge = createCustomBoxItem({
    id: 'f',
    name: 'Fridge',
    componentKind: 'appliance',
    customBox,
  });
  const design = generateDesign({ ...cabinet, items: [...cabinet.items, fridge] });
  expect(listTexts({ design })).not.toContain('Fridge');
});
