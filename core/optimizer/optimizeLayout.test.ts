import { createQuickLayout, getSheetLowerBound, optimizeLayout } from '.';
import { createInput, createPart } from './testing/sampleInputs';

const INCH_SHEET = { sheetLengthMm: 96 * 25.4, sheetWidthMm: 48 * 25.4 };
const MIXED_PARTS = Array.from({ length: 30 }, (_, index) =>
  createPart(300 + ((index * 137) % 900), 150 + ((index * 89) % 450), { qty: 2 }),
);

function optimizeParts(parts, overrides = {}) {
  return optimizeLayout({ ...createInput(parts), iterationLimit: 500, ...overrides });
}

function createTickingClock() {
  let timeMs = 0;
  return () => timeMs++;
}

describe('sheet count', () => {
  test('fits four panels that fill the sheet exactly with their kerfs', async () => {
    const layout = await optimizeParts([createPart(1218, 608, { qty: 4 })], { kerfMm: 4 });
    expect(layout.sheetCount).toBe(1);
    expect(layout.wastePct).toBeCloseTo(0.49, 2);
  });

  test('needs a second sheet when those panels are 1 mm longer', async () => {
    const layout = await optimizeParts([createPart(1219, 608, { qty: 4 })], { kerfMm: 4 });
    expect(layout.sheetCount).toBe(2);
  });

  test('does not use a pinwheel, which has no edge-to-edge cut', async () => {
    const parts = [createPart(600, 400, { qty: 4, grainLocked: false })];
    const layout = await optimizeParts(parts, {
      sheetLengthMm: 1000,
      sheetWidthMm: 1000,
      kerfMm: 0,
    });
    expect(layout.sheetCount).toBe(2);
  });

  test('uses no sheets for no parts', async () => {
    expect(await optimizeLayout(createInput([]))).toEqual({
      sheetCount: 0,
      lowerBound: 0,
      wastePct: 0,
      placements: [],
      sheets: [],
    });
  });

  test('saves sheets over the quick layout', async () => {
    let savedSheetCount = 0;
    for (let partCount = 15; partCount <= 30; partCount++) {
      const parts = MIXED_PARTS.slice(0, partCount);
      const layout = await optimizeParts(parts, { iterationLimit: 1000 });
      savedSheetCount += createQuickLayout(createInput(parts)).sheetCount - layout.sheetCount;
    }
    expect(savedSheetCount).toBeGreaterThan(0);
  });

  test("reaches the optimum of Chvátal's cutting-stock example", async () => {
    const parts = [
      createPart(450, 500, { qty: 97 }),
      createPart(360, 500, { qty: 610 }),
      createPart(310, 500, { qty: 395 }),
      createPart(140, 500, { qty: 211 }),
    ];
    const sheet = { sheetLengthMm: 1000, sheetWidthMm: 500, kerfMm: 0 };
    expect((await optimizeParts(parts, { ...sheet, iterationLimit: 4000 })).sheetCount).toBe(453);
  });

  test('bounds panels that cannot share a sheet at one sheet each', () => {
    expect(getSheetLowerBound(createInput([createPart(1300, 700, { qty: 5 })]))).toBe(5);
  });
});

describe('rounding', () => {
  test('fits a full-size panel on a sheet converted from inches', async () => {
    const layout = await optimizeParts([createPart(2438.4, 1219.2)], INCH_SHEET);
    expect(layout.sheetCount).toBe(1);
  });

  test.each([32, 64])('holds multiples of 1/%i in exactly', async (denominator) => {
    const kerfMm = (3 / denominator) * 25.4;
    const parts = [createPart(96 * 25.4, (16 - 2 / denominator) * 25.4, { qty: 3 })];
    expect((await optimizeParts(parts, { ...INCH_SHEET, kerfMm })).sheetCount).toBe(1);
  });

  test('never rounds a panel down to make it fit', async () => {
    const layout = await optimizeParts([createPart(1220.00002, 1220, { qty: 2 })], { kerfMm: 0 });
    expect(layout.sheetCount).toBe(2);
  });
});

describe('grain', () => {
  test('rotates a free part that fits no other way', async () => {
    const layout = await optimizeParts([createPart(400, 1300, { grainLocked: false })]);
    expect(layout.placements).toMatchObject([{ rotated: true, sizeXMm: 1300, sizeYMm: 400 }]);
  });

  test('rotates a locked part when grain is off', async () => {
    const layout = await optimizeParts([createPart(400, 1300)], { grain: false });
    expect(layout.placements).toMatchObject([{ rotated: true }]);
  });
});

describe('sawing', () => {
  const sides = [createPart(720, 560, { qty: 3 })];

  test('trims, rips one strip, then crosscuts equal panels at one fence setting', async () => {
    const [{ cuts }] = (await optimizeParts(sides, { trimMm: 10 })).sheets;
    expect(cuts.map((cut) => [cut.stage, cut.direction, cut.fenceMm])).toEqual([
      [0, 'rip', 10],
      [0, 'crosscut', 10],
      [1, 'rip', 560],
      [2, 'crosscut', 720],
      [2, 'crosscut', 720],
      [2, 'crosscut', 720],
    ]);
  });

  test('lists the offcuts inside the trim, largest first', async () => {
    const [{ offcuts }] = (await optimizeParts(sides, { trimMm: 10 })).sheets;
    expect(offcuts).toEqual([
      { x: 10, y: 573, sizeXMm: 2420, sizeYMm: 637 },
      { x: 2179, y: 10, sizeXMm: 251, sizeYMm: 560 },
    ]);
  });
});

describe('running', () => {
  test('gives the same layout for the same seed and iteration limit on any clock', async () => {
    const expected = await optimizeParts(MIXED_PARTS, { seed: 7 });
    const layout = await optimizeParts(MIXED_PARTS, { seed: 7, getTimeMs: createTickingClock() });
    expect(layout).toEqual(expected);
  });

  test('returns plain JSON', async () => {
    const layout = await optimizeParts(MIXED_PARTS);
    expect(JSON.parse(JSON.stringify(layout))).toEqual(layout);
  });

  test('reports the quick layout first and the result last', async () => {
    const onProgress = jest.fn();
    const layout = await optimizeParts(MIXED_PARTS, { onProgress });
    const quickLayout = createQuickLayout(createInput(MIXED_PARTS));
    expect(onProgress).toHaveBeenNthCalledWith(1, { layout: quickLayout, fraction: 0 });
    expect(onProgress).toHaveBeenLastCalledWith({ layout, fraction: 1 });
  });

  test('resolves with the best layout so far when aborted', async () => {
    const controller = new AbortController();
    const layout = await optimizeParts(MIXED_PARTS, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    expect(layout).toEqual(createQuickLayout(createInput(MIXED_PARTS)));
  });

  test('stops at the timeout', async () => {
    const getTimeMs = createTickingClock();
    await optimizeLayout({ ...createInput(MIXED_PARTS), timeoutMs: 300, getTimeMs });
    expect(Math.abs(getTimeMs() - 300)).toBeLessThan(10);
  });

  test('completes the first layout when timeoutMs is 0', async () => {
    expect((await optimizeParts(MIXED_PARTS, { timeoutMs: 0 })).placements).toHaveLength(60);
  });

  test('yields at least once per 16 ms', async () => {
    const yieldToEventLoop = jest.fn(async () => {});
    await optimizeParts(MIXED_PARTS, {
      timeoutMs: 320,
      getTimeMs: createTickingClock(),
      yieldToEventLoop,
    });
    expect(yieldToEventLoop.mock.calls.length).toBeGreaterThanOrEqual(20);
  });
});
