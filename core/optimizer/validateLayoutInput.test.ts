import { LayoutInputError, optimizeLayout, validateLayoutInput } from '.';
import { createInput, createPart } from './testing/sampleInputs';

test.each([
  [{ sheetLengthMm: 0 }, 'invalidSheetSize'],
  [{ sheetWidthMm: NaN }, 'invalidSheetSize'],
  [{ sheetLengthMm: 20_001 }, 'invalidSheetSize'],
  [{ kerfMm: -3 }, 'invalidKerf'],
  [{ trimMm: -1 }, 'invalidTrim'],
  [{ trimMm: 610 }, 'invalidTrim'],
  [{ parts: [createPart(0, 100)] }, 'invalidParts'],
  [{ parts: [createPart(100, 100, { qty: 1.5 })] }, 'invalidParts'],
  [{ parts: [createPart(100, 100, { qty: 5001 })] }, 'tooManyPanels'],
  [{ parts: [createPart(100, 100, { qty: 1e12 })] }, 'tooManyPanels'],
])('reports %j as %s', (overrides, code) => {
  expect(validateLayoutInput(createInput([], overrides))).toMatchObject([{ code }]);
});

test('accepts 5,000 panels and a kerf of 0', () => {
  expect(
    validateLayoutInput(createInput([createPart(100, 100, { qty: 5000 })], { kerfMm: 0 })),
  ).toEqual([]);
});

test('lists every oversize part and whether its grain lock is the cause', () => {
  const parts = [createPart(3000, 400), createPart(500, 500), createPart(400, 1300)];
  expect(validateLayoutInput(createInput(parts))[0].parts).toMatchObject([
    { partId: '3000x400', fitsWithoutTrim: false, fitsWithoutGrainLock: false },
    { partId: '400x1300', fitsWithoutTrim: false, fitsWithoutGrainLock: true },
  ]);
});

test('reports the trim and usable size for a part that fits only without trim', () => {
  const sheet = { sheetLengthMm: 96 * 25.4, sheetWidthMm: 48 * 25.4, trimMm: 12.7 };
  expect(
    validateLayoutInput(createInput([createPart(2438.4, 76.2, { qty: 3 })], sheet)),
  ).toMatchObject([
    {
      code: 'oversizeParts',
      parts: [{ fitsWithoutTrim: true }],
      trimMm: 12.7,
      usableLengthMm: 2413,
      usableWidthMm: 1193.8,
    },
  ]);
});

test('optimizeLayout rejects with the issues and names the part', async () => {
  const input = createInput([createPart(3000, 400, { label: 'Worktop' })]);
  const error = await optimizeLayout(input).catch((reason) => reason);
  expect(error).toBeInstanceOf(LayoutInputError);
  expect(error.issues).toEqual(validateLayoutInput(input));
  expect(error.message).toContain('Worktop');
});
