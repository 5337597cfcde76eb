import { ALL_EDGES } from '../construction';
import {
  applyReduction,
  describeCutStep,
  describeRunProblem,
  describeSuggestion,
  estimateSheetCount,
  findRunProblems,
  findSuggestions,
  getDefaultRunSettings,
  getFinishedPanels,
  isRunCurrent,
  listCutSteps,
  optimizeCutList,
  packedRunSchema,
  packRun,
  unpackRun,
} from './index';
import { createPanelProject, createSampleRun, createSizedPlanProject } from './testing/sampleRuns';
import { createKitchenProject, createSampleCutList } from '../cutList/testing/sampleProjects';

const SETTINGS = getDefaultRunSettings('mm');
const INCH_SETTINGS = getDefaultRunSettings('in');
const SEARCH_OPTIONS = { iterationLimit: 100, yieldToEventLoop: async () => {} };
const CABINET = createSizedPlanProject('base-cabinet');

function optimizeProject(content, changes = {}, options = {}) {
  const settings = { ...SETTINGS, ...changes };
  return optimizeCutList(createSampleCutList(content), settings, { ...SEARCH_OPTIONS, ...options });
}

function findProblems(content, changes = {}) {
  return findRunProblems(createSampleCutList(content), { ...SETTINGS, ...changes });
}

describe('optimizeCutList', () => {
  const square = { lengthMm: 500, widthMm: 500 };

  it('gives each board its own sheets', async () => {
    const run = await optimizeProject(
      createPanelProject([
        square,
        { ...square, finishId: 'oak' },
        { ...square, material: 'mdf', thicknessMm: 6 },
      ]),
    );
    expect(run.boards.map(({ layout }) => layout.sheetCount)).toEqual([1, 1, 1]);
    expect(run.sheetCount).toBe(3);
  });

  it('computes wastePct over sheets of different sizes', async () => {
    const run = await optimizeProject(
      createPanelProject([square, { ...square, finishId: 'oak' }]),
      {
        boardSheetSizes: { 'melamine:oak:18': { sheetLengthMm: 1000, sheetWidthMm: 600 } },
      },
    );
    expect(run.wastePct).toBeCloseTo(100 * (1 - 500_000 / (2440 * 1220 + 1000 * 600)));
  });

  it.each([
    [1218, 1],
    [1219, 2],
  ])('lays out four panels of %d x 608 with kerf 4 on %d sheets', async (lengthMm, sheetCount) => {
    const content = createPanelProject(Array(4).fill({ lengthMm, widthMm: 608 }));
    expect(await optimizeProject(content, { kerfMm: 4, trimMm: 0 })).toMatchObject({ sheetCount });
  });

  it('nests a banded door at its cut size', async () => {
    const { boards } = await optimizeProject(CABINET);
    expect(boards.flatMap(({ layout }) => layout.placements)).toContainEqual(
      expect.objectContaining({ sizeXMm: 713, sizeYMm: 593 }),
    );
  });

  it('sums the net length of all edge bands', async () => {
    expect((await optimizeProject(CABINET)).edgeBandLengthMm).toBe(3130 + 2628);
  });

  it('reports progress only with a layout of every board', async () => {
    const onProgress = jest.fn();
    const { boards } = await optimizeProject(CABINET, {}, { onProgress });
    expect(onProgress.mock.calls[0][0].boards).toHaveLength(boards.length);
  });

  it('applies timeoutMs to all boards together', async () => {
    let timeMs = 0;
    const options = { iterationLimit: undefined, timeoutMs: 1000, getTimeMs: () => ++timeMs };
    await optimizeProject(createKitchenProject(5), {}, options);
    expect(timeMs).toBeLessThan(1200);
  });
});

describe('findRunProblems', () => {
  it('refuses a project without parts', () => {
    expect(findProblems(createPanelProject([]))).toEqual([{ code: 'emptyProject' }]);
  });

  it('applies the panel limit to the sum of all boards', () => {
    expect(findProblems(createKitchenProject(450))).toMatchObject([{ code: 'tooManyPanels' }]);
  });

  it('reports an invalid sheet size once for all boards', () => {
    const problems = findProblems(CABINET, { sheetSize: { sheetLengthMm: 0, sheetWidthMm: 1220 } });
    expect(problems).toMatchObject([{ code: 'invalidSheetSize' }]);
  });

  it('accepts kerf 0', () => {
    expect(findProblems(CABINET, { kerfMm: 0 })).toEqual([]);
  });

  it('names the oversize parts of every board with their cabinet', () => {
    const problems = findProblems(CABINET, {
      sheetSize: { sheetLengthMm: 650, sheetWidthMm: 650 },
    });
    const text = problems.map((problem) => describeRunProblem(problem, 'mm').message).join();
    expect(text).toContain('Side of “Base cabinet” is 720 × 559 mm');
    expect(text).toContain('Door of “Base cabinet” is 713 × 593 mm');
    expect(text).toContain('Back of “Base cabinet” is 698 × 578 mm');
  });
});

describe('estimateSheetCount', () => {
  it('is within 15% of a layout of a large project', () => {
    const content = createKitchenProject(20);
    const estimate = estimateSheetCount(createSampleCutList(content), SETTINGS);
    expect(Math.abs(estimate / createSampleRun(content).sheetCount - 1)).toBeLessThan(0.15);
  });

  it('returns null when a part is oversize', () => {
    const cutList = createSampleCutList(createPanelProject([{ lengthMm: 3000, widthMm: 100 }]));
    expect(estimateSheetCount(cutList, SETTINGS)).toBeNull();
  });
});

describe('isRunCurrent', () => {
  const panel = { lengthMm: 700, widthMm: 300 };
  const run = createSampleRun(createPanelProject([panel]));
  const isCurrentFor = (panels) =>
    isRunCurrent(run, createSampleCutList(createPanelProject(panels)));

  it.each([
    { lengthMm: 700.1 },
    { thicknessMm: 16 },
    { finishId: 'oak' },
    { edges: ALL_EDGES },
    { grainLocked: false },
  ])('is false after the change %j', (change) => {
    expect(isCurrentFor([{ ...panel, ...change }])).toBe(false);
  });

  it('is false after a part is added', () => {
    expect(isCurrentFor([panel, panel])).toBe(false);
  });

  it('stays true after a rename', () => {
    expect(isCurrentFor([{ ...panel, name: 'Plinth' }])).toBe(true);
  });
});

describe('packRun', () => {
  it.each(['mm', 'in'])('restores every layout through JSON for a project in %s', (unit) => {
    const run = createSampleRun(createKitchenProject(5, unit), getDefaultRunSettings(unit));
    const restoredRun = unpackRun(packedRunSchema.parse(JSON.parse(JSON.stringify(packRun(run)))));
    expect(restoredRun.boards.map(({ layout }) => layout)).toEqual(
      run.boards.map(({ layout }) => layout),
    );
    expect(run).toMatchObject(restoredRun);
  });

  it('keeps a run near the panel limit under 2 MB', () => {
    const content = createKitchenProject(370, 'in');
    const items = content.items.map((item) => ({ ...item, id: item.id.padEnd(36, '-') }));
    const run = createSampleRun({ ...content, items }, INCH_SETTINGS);
    expect(run.boards.flatMap(({ layout }) => layout.placements).length).toBeGreaterThan(4900);
    expect(JSON.stringify(packRun(run)).length).toBeLessThan(2_000_000);
  });
});

describe('findSuggestions', () => {
  // At depth 293, two sides, two shelves and the plinth fill the usable width with four kerfs:
  // 2 * 292 + 2 * 262 + 80 + 4 * 3 = 1200.
  const bookcase = createSizedPlanProject('bookcase', { depthMm: 301 });

  async function findDepthSuggestion(content, unit = 'mm') {
    const run = await optimizeProject(content, getDefaultRunSettings(unit));
    const suggestions = await findSuggestions(content, run, unit, SEARCH_OPTIONS);
    return { run, suggestion: suggestions.find(({ key }) => key === 'depthMm') };
  }

  it('offers the smallest reduction that saves a sheet', async () => {
    const { suggestion } = await findDepthSuggestion(bookcase);
    expect(describeSuggestion(suggestion, 'mm')).toMatch(/^8 mm less depth saves one sheet of /);
  });

  it('proves the saving with a layout of the reduced plan', async () => {
    const { run, suggestion } = await findDepthSuggestion(bookcase);
    const items = [applyReduction(bookcase.items[0], suggestion)];
    expect(isRunCurrent(suggestion.run, createSampleCutList({ ...bookcase, items }))).toBe(true);
    expect(suggestion.run.sheetCount).toBe(run.sheetCount - 1);
  });

  it('reduces by sixteenths of an inch when the unit is inches', async () => {
    const content = createSizedPlanProject('bookcase', { depthMm: 304.8 }, 'in');
    const { suggestion } = await findDepthSuggestion(content, 'in');
    expect(describeSuggestion(suggestion, 'in')).toMatch(/^7\/16 in less depth/);
  });

  it('offers no reduction above 30 mm', async () => {
    const content = createSizedPlanProject('bookcase', { depthMm: 324 });
    expect((await findDepthSuggestion(content)).suggestion).toBeUndefined();
  });

  it('offers nothing for a project with several items', async () => {
    const items = [bookcase.items[0], { ...bookcase.items[0], id: 'second' }];
    expect((await findDepthSuggestion({ ...bookcase, items })).suggestion).toBeUndefined();
  });
});

describe('cut steps', () => {
  it('finish every panel of every board exactly once', () => {
    const content = createKitchenProject(5);
    const panels = listCutSteps(createSampleRun(content)).flatMap(getFinishedPanels);
    const expectedCodes = createSampleCutList(content).parts.flatMap(({ code, qty }) =>
      Array(qty).fill(code),
    );
    expect(panels.map(({ part }) => part.code).sort()).toEqual(expectedCodes.sort());
  });

  it('give the two trims and then the cut sizes of a single panel', () => {
    const run = createSampleRun(createPanelProject([{ lengthMm: 700.5, widthMm: 300 }]));
    const measurements = listCutSteps(run).map((step) => describeCutStep(step, 'mm').measurement);
    expect(measurements.sort()).toEqual(['10', '10', '300', '700.5']);
  });
});
