import fc from 'fast-check';
import Papa from 'papaparse';

import { createCutListCsv } from './createCutListCsv';
import { formatCutSize } from '../cutList';
import { createSampleCutList, createSampleProject } from '../cutList/testing/sampleProjects';
import { createSampleBox, createSampleItem } from '../drawing/testing/sampleDesigns';
import { UNITS } from '../types';
import { parseLength } from '../units';

const SHELF_BOX = { w: 477.5, h: 18, d: 300 };

function createCsv(items, options = {}) {
  const cutList = createSampleCutList(createSampleProject(items));
  return createCutListCsv(cutList, { unit: 'mm', decimalSeparator: '.', ...options });
}

function parseRows(csv) {
  return Papa.parse(csv, { header: true, delimiter: ',' }).data;
}

test('a list without parts is the header row', () => {
  expect(createCsv([])).toBe(
    '\uFEFFCode,Cabinet,Label,Quantity,Finished length (mm),Finished width (mm),' +
      'Cut length (mm),Cut width (mm),Thickness (mm),Material,Finish,Band L1,Band L2,Band W1,' +
      'Band W2,Band finish,Band thickness (mm),Grain locked,Groove (mm)',
  );
});

describe('a base cabinet', () => {
  const cabinet = createSampleItem('base-cabinet', {
    material: 'melamine',
    finishId: 'white',
    frontMaterial: 'mdf',
    frontFinishId: 'oak',
  });

  test.each([
    'A1,Base cabinet,Side,2,720,560,720,559,18,Melamine,White,Yes,No,No,No,White,1,Yes,' +
      '"6 wide, 8 deep, 18 from L2"',
    'Base cabinet,Door,1,717,597,713,593,18,MDF,Oak,Yes,Yes,Yes,Yes,Oak,2,Yes,',
    'Base cabinet,Back,1,698,578,698,578,6,MDF,White,No,No,No,No,,,No,',
  ])('has the row %s', (expectedRow) => {
    expect(createCsv([cabinet])).toContain(expectedRow);
  });
});

test('a label with a comma and a quote stays one cell', () => {
  const [row] = parseRows(createCsv([createSampleBox('Shelf, 24" left', SHELF_BOX)]));
  expect(row).toMatchObject({ Label: 'Shelf, 24" left', Quantity: '1' });
});

test.each(['=A1+1', '+1', '-1', '@SUM(A1)', '=A1\n+1'])(
  'the label %j is marked as text',
  (name) => {
    const [row] = parseRows(createCsv([createSampleBox(name, SHELF_BOX)]));
    expect(row).toMatchObject({ Cabinet: `'${name}`, Label: `'${name}` });
  },
);

test('a decimal comma gives a BOM, semicolons, commas in numbers and no unit in cells', () => {
  const csv = createCsv([createSampleBox('Tür', SHELF_BOX)], { decimalSeparator: ',' });
  expect(csv.split('\r\n')).toEqual([
    expect.stringMatching(/^\uFEFFCode;Cabinet;Label;Quantity;Finished length \(mm\);/),
    'A1;Tür;Tür;1;477,5;300;477,5;300;18;Melamine;White;No;No;No;No;;;Yes;',
  ]);
});

test.each([
  [19.05, '0.75'],
  [18.25625, '0.71875'],
  [18, '0.709'],
])('a thickness of %d mm is %s in inches', (h, expected) => {
  const [row] = parseRows(
    createCsv([createSampleBox('Shelf', { ...SHELF_BOX, h })], { unit: 'in' }),
  );
  expect(row['Thickness (in)']).toBe(expected);
});

test('a cut length equals the displayed one in every unit', () => {
  const lengthsMm = fc.integer({ min: 300_000, max: 2_400_000 }).map((microns) => microns / 1000);
  const property = fc.property(lengthsMm, fc.constantFrom(...UNITS), (w, unit) => {
    const [row] = parseRows(createCsv([createSampleBox('Shelf', { ...SHELF_BOX, w })], { unit }));
    const [displayed] = formatCutSize({ cutLengthMm: w, cutWidthMm: 300 }, unit).split(' × ');
    expect(parseLength(row[`Cut length (${unit})`], unit)).toEqual({
      ...parseLength(displayed, unit),
      ok: true,
    });
  });
  fc.assert(property, { seed: 1 });
});
