import { L1_EDGE } from '../../construction';
import { colors } from '../../theme';
import { getSheetPanels, listSheets } from '../sheets';
import { drawSheet } from './drawSheet';
import { createSheetProjection, findPanelAt } from './sheetProjection';
import { createPanelProject, createSampleRun } from '../testing/sampleRuns';

/** 5 mm to a point. */
const OPTIONS = { width: 488, unit: 'mm', minFontSize: 7 };

function createSheet(panels, changes = {}) {
  return listSheets(createSampleRun(createPanelProject(panels), { trimMm: 0, ...changes }))[0];
}

function listTexts(markup) {
  const matches = markup.matchAll(/<text x="(.+?)" y="(.+?)" font-size="(.+?)"(.*?)>(.+?)</g);
  return [...matches].map(([, x, y, fontSize, attributes, text]) => ({
    x: Number(x),
    y: Number(y),
    fontSize: Number(fontSize),
    isVertical: attributes.includes('rotate'),
    text,
  }));
}

function findPathData(markup, stroke) {
  return markup.match(new RegExp(`<path d="([^"]+)"[^>]*stroke="${stroke}"`))?.[1];
}

describe('a free part of 400 x 1300 that is banded on L1', () => {
  const sheet = createSheet([{ lengthMm: 400, widthMm: 1300, edges: L1_EDGE, grainLocked: false }]);

  it('has its band on a short edge', () => {
    expect(findPathData(drawSheet(sheet, OPTIONS), colors.accent)).toBe('M1.8 78.2L1.8 1.8');
  });

  it('has its 400 label along a short edge', () => {
    const label = listTexts(drawSheet(sheet, OPTIONS)).find(({ text }) => text === '400');
    expect(label.isVertical).toBe(true);
    expect(label.x).toBeLessThan(12);
  });

  it('keeps its band on a short edge when the sheet is upright', () => {
    const markup = drawSheet(sheet, { ...OPTIONS, width: 244, isUpright: true });
    expect(findPathData(markup, colors.accent)).toBe('M165.8 1.8L242.2 1.8');
  });

  it('is found under a point of the upright drawing', () => {
    const projection = createSheetProjection(sheet.boardLayout, { width: 244, isUpright: true });
    expect(findPanelAt(sheet, projection, { x: 200, y: 250 })).toBe(getSheetPanels(sheet)[0]);
    expect(findPanelAt(sheet, projection, { x: 40, y: 250 })).toBeUndefined();
  });
});

describe('one part of 2000 x 600 and six of 80 x 40', () => {
  const panels = [
    { lengthMm: 2000, widthMm: 600 },
    ...Array(6).fill({ lengthMm: 80, widthMm: 40 }),
  ];
  const texts = listTexts(drawSheet(createSheet(panels), OPTIONS));

  it('shows the code of every part', () => {
    expect(texts.map(({ text }) => text)).toEqual(
      expect.arrayContaining(['A1', 'B1', 'C1', 'D1', 'E1', 'F1', 'G1']),
    );
  });

  it('has no text below minFontSize', () => {
    expect(Math.min(...texts.map(({ fontSize }) => fontSize))).toBeGreaterThanOrEqual(7);
  });
});

it.each([true, false])('draws grain lines only when grain is on: %s', (grain) => {
  const markup = drawSheet(createSheet([{ lengthMm: 700, widthMm: 300 }], { grain }), OPTIONS);
  expect(markup.includes('stroke-dasharray')).toBe(grain);
});

it('labels an offcut with its size rounded down', () => {
  const markup = drawSheet(createSheet([{ lengthMm: 999.2, widthMm: 1220 }]), OPTIONS);
  expect(markup).toContain('Offcut 1437 × 1220');
});

it('draws the highlighted cut across its piece', () => {
  const sheet = createSheet([{ lengthMm: 1000, widthMm: 1220 }]);
  const markup = drawSheet(sheet, { ...OPTIONS, highlightedCutIndex: 0 });
  expect(findPathData(markup, colors.danger)).toBe('M200 0L200 244');
});
