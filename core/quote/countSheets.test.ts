import { createKitchenProject } from '../cutList/testing/sampleProjects';
import { getDefaultRunSettings } from '../sheetLayout';
import { countSheets } from './countSheets';
import { measureDesign } from './quantities';

describe('countSheets', () => {
  const sheet = { sheetLengthMm: 2440, sheetWidthMm: 1220, kerfMm: 3, trimMm: 10, grain: true };
  const countPanelSheets = (lengthMm, widthMm, qty, grainLocked = true) =>
    countSheets({
      ...sheet,
      parts: [{ id: 'a', label: 'A', lengthMm, widthMm, qty, grainLocked }],
    });

  // The trimmed sheet of 2420 x 1200 holds 3 x 2 of these.
  it.each([
    [6, 1],
    [7, 2],
    [60, 10],
  ])('puts %d panels of 720 x 560 on %d sheets', (qty, expected) => {
    expect(countPanelSheets(720, 560, qty)).toBe(expected);
  });

  it('leaves a kerf between panels', () => {
    expect(countPanelSheets(2300, 599, 2)).toBe(2);
  });

  it('rotates a panel that is not grain-locked', () => {
    expect(countPanelSheets(500, 2000, 2, false)).toBe(1);
  });

  it('returns null for a panel that fits only across the grain', () => {
    expect(countPanelSheets(500, 2000, 1)).toBeNull();
  });

  // Recorded output: a difference would change the totals of saved quotes.
  it('returns the recorded counts for a kitchen of 30 units', () => {
    const { boards } = measureDesign(createKitchenProject(30), getDefaultRunSettings('mm'));
    expect(boards.map((board) => board.estimatedSheetCount)).toEqual([27, 7, 8]);
  });

  it.each([
    [true, 353],
    [false, 354],
  ])('returns the recorded count for 1,000 mixed sizes when grain is %s', (grain, expected) => {
    const parts = Array.from({ length: 1000 }, (_, index) => ({
      id: String(index),
      label: 'A',
      lengthMm: 100 + ((index * 389) % 1900),
      widthMm: 60 + ((index * 211) % 640),
      qty: 1 + (index % 4),
      grainLocked: index % 3 > 0,
    }));
    expect(countSheets({ ...sheet, grain, parts })).toBe(expected);
  });
});
