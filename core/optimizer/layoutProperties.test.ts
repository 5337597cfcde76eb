import fc from 'fast-check';

import { createQuickLayout, getSheetLowerBound, optimizeLayout } from '.';
import { findLayoutViolations } from './testing/findLayoutViolations';
import { createInput, createPart } from './testing/sampleInputs';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 60 };

const sizeArbitrary = fc.oneof(
  fc.integer({ min: 20, max: 1190 }),
  fc.integer({ min: 64, max: 1200 }).map((count) => (count * 25.4) / 64),
  fc.integer({ min: 60, max: 2000 }).map((count) => count / 3),
  fc.constantFrom(244, 305, 608.5, 610),
);

const partArbitrary = fc.record({
  lengthMm: sizeArbitrary,
  widthMm: sizeArbitrary,
  qty: fc.integer({ min: 0, max: 6 }),
  grainLocked: fc.boolean(),
});

const inputArbitrary = fc.record({
  parts: fc
    .array(partArbitrary, { maxLength: 20, size: 'max' })
    .map((parts) => parts.map((part, index) => ({ ...part, id: `${index}`, label: `${index}` }))),
  sheetLengthMm: fc.constantFrom(2440, 2750, 96 * 25.4, 1220),
  sheetWidthMm: fc.constantFrom(1220, 1830, 48 * 25.4),
  kerfMm: fc.constantFrom(0, 3, 3.175),
  trimMm: fc.constantFrom(0, 1, 10, 12.7),
  grain: fc.boolean(),
});

test('every quick layout is valid', () => {
  const property = fc.property(inputArbitrary, (input) => {
    expect(findLayoutViolations(input, createQuickLayout(input))).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  [false, 6],
  [true, 3],
])('with simpleCuts %s, every layout is valid within %i stages', async (simpleCuts, stageLimit) => {
  const property = fc.asyncProperty(inputArbitrary, fc.integer(), async (input, seed) => {
    const layout = await optimizeLayout({ ...input, seed, simpleCuts, iterationLimit: 1000 });
    expect(findLayoutViolations(input, layout)).toEqual([]);
    expect(layout.sheets.filter((sheet) => sheet.stageCount > stageLimit)).toEqual([]);
  });
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 20 });
});

test.each([
  [false, 6],
  [true, 3],
])(
  'with simpleCuts %s, orders of many equal panels are valid within %i stages',
  async (simpleCuts, stageLimit) => {
    const property = fc.asyncProperty(inputArbitrary, fc.integer(), async (baseInput, seed) => {
      const parts = baseInput.parts.slice(0, 6).map((part) => ({ ...part, qty: 20 * part.qty }));
      const input = { ...baseInput, parts };
      const layout = await optimizeLayout({ ...input, seed, simpleCuts, iterationLimit: 3000 });
      expect(findLayoutViolations(input, layout)).toEqual([]);
      expect(layout.sheets.filter((sheet) => sheet.stageCount > stageLimit)).toEqual([]);
    });
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 6 });
  },
);

test('the lower bound of a grid that tiles whole sheets is that sheet count', () => {
  const count = fc.integer({ min: 1, max: 6 });
  const property = fc.property(
    count,
    count,
    count,
    fc.boolean(),
    (columnCount, rowCount, sheetCount, grain) => {
      const parts = [
        createPart(2400 / columnCount, 1200 / rowCount, {
          qty: columnCount * rowCount * sheetCount,
        }),
      ];
      const input = createInput(parts, {
        sheetLengthMm: 2400,
        sheetWidthMm: 1200,
        kerfMm: 0,
        grain,
      });
      expect(getSheetLowerBound(input)).toBe(sheetCount);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['is placed 2 times', (layout) => layout.placements.pop()],
  ['less than a kerf apart', (layout) => (layout.placements[1].x -= 1)],
  ['outside the trim', (layout) => (layout.placements[0].y -= 1)],
  ['crosses the grain', (layout) => (layout.placements[0].rotated = true)],
  ['no cut finishes', (layout) => layout.sheets[0].cuts.pop()],
  ['does not produce', (layout) => (layout.sheets[0].cuts.at(-1).fenceMm -= 1)],
])('the validator reports "%s"', (expectedText, corruptLayout) => {
  const input = createInput([createPart(720, 700, { qty: 3 })], { trimMm: 10 });
  const layout = createQuickLayout(input);
  corruptLayout(layout);
  expect(findLayoutViolations(input, layout).join()).toContain(expectedText);
});
