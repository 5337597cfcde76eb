import {
  acceptPlanUpdates,
  createBuildProject,
  createCustomBoxItem,
  createPlanItem,
  createPlanProject,
  CUSTOM_PART_OVERRIDE_KEY,
  describeContentError,
  findContentErrors,
  findOutdatedItems,
  generateDesign,
  generateItemModel,
  needsNewerApp,
} from '.';
import { getPlanTemplate } from '../catalog';

const emptyProject = createBuildProject('mm');
const { construction } = emptyProject.settings;
const drawers = createPlanItem(getPlanTemplate('base-drawers'), { id: 'drawers', unit: 'mm' });

const createContent = (...items) => ({ ...emptyProject, items });

function generateBoxModel([w, h, d], fields = {}) {
  const item = createCustomBoxItem({ id: 'box', name: 'Piece', customBox: { w, h, d } });
  return generateItemModel({ ...item, ...fields }, construction);
}

describe('createPlanProject', () => {
  it('gives inch params and settings to a maker who works in inches', () => {
    const project = createPlanProject(getPlanTemplate('bookcase'), { itemId: 'a', unit: 'in' });
    expect(project).toMatchObject({
      name: 'Bookcase',
      kind: 'plan',
      items: [{ id: 'a', templateId: 'bookcase', params: { thicknessMm: 19.05 } }],
      settings: { construction: { backThicknessMm: 6.35 } },
    });
  });
});

describe('generateItemModel', () => {
  it.each([
    { position: { x: 100, y: 0, z: 50 } },
    { rotationY: 90 },
    { name: 'Renamed' },
    { hidden: true },
    { params: { ...drawers.params } },
  ])('returns the same object after the change %j', (change) => {
    const model = generateItemModel(drawers, construction);
    expect(generateItemModel({ ...drawers, ...change }, construction)).toBe(model);
  });

  it.each([
    { params: { widthMm: 700 } },
    { templateId: 'base-cabinet' },
    { material: 'plywood' },
    { finishId: 'navy' },
    { frontMaterial: 'plywood' },
    { frontFinishId: 'navy' },
    { partOverrides: { side: { grainLocked: false } } },
  ])('regenerates after the change %j', (change) => {
    const model = generateItemModel(drawers, construction);
    expect(generateItemModel({ ...drawers, ...change }, construction)).not.toEqual(model);
  });

  it('regenerates after a construction setting changes', () => {
    const model = generateItemModel(drawers, construction);
    expect(generateItemModel(drawers, { ...construction, frontGapMm: 2 })).not.toEqual(model);
  });

  it.each([{ templateId: 'hammock' }, { params: { ...drawers.params, drawerCount: 8 } }])(
    'returns a placeholder without parts for %j',
    (change) => {
      expect(generateItemModel({ ...drawers, ...change }, construction)).toMatchObject({
        parts: [],
        fittings: [{ kind: 'placeholder', size: { x: 600, y: 720, z: 560 } }],
      });
    },
  );
});

describe('generateDesign', () => {
  it("keeps a front's length along its grain when the cabinet is rotated", () => {
    const [item] = generateDesign(createContent({ ...drawers, rotationY: 90 })).items;
    const front = item.model.parts.find(({ role }) => role === 'drawerFront');
    expect(front).toMatchObject({ lengthMm: 177, widthMm: 597 });
  });

  it('includes hidden items', () => {
    expect(generateDesign(createContent({ ...drawers, hidden: true })).items).toHaveLength(1);
  });

  it('traces the parts of two equal cabinets to their own items', () => {
    const { items } = generateDesign(createContent(drawers, { ...drawers, id: 'copy' }));
    const itemIds = items.map(({ model }) => new Set(model.parts.map(({ itemId }) => itemId)));
    expect(itemIds).toEqual([new Set(['drawers']), new Set(['copy'])]);
  });
});

describe('custom boxes', () => {
  it('makes one unsplit part of a panel that is longer than a sheet', () => {
    expect(generateBoxModel([3000, 18, 400]).parts).toMatchObject([
      { role: 'custom', label: 'Piece', qty: 1, lengthMm: 3000, widthMm: 400, thicknessMm: 18 },
    ]);
  });

  it.each([
    [2.9, 0],
    [3, 1],
    [40, 1],
    [40.1, 0],
  ])('makes a box with a smallest side of %d into %d parts', (thicknessMm, expected) => {
    expect(generateBoxModel([500, 400, thicknessMm]).parts).toHaveLength(expected);
  });

  it('runs the length along grainAxis', () => {
    const [part] = generateBoxModel([1300, 400, 18], { grainAxis: 'y' }).parts;
    expect(part).toMatchObject({ lengthMm: 400, widthMm: 1300, edgeFaces: { w1: { axis: 'y' } } });
  });

  it('ignores a grainAxis that runs through the thickness', () => {
    expect(generateBoxModel([1300, 400, 18], { grainAxis: 'z' }).parts[0].lengthMm).toBe(1300);
  });

  it('takes bands and grain lock from partOverrides', () => {
    const override = { edges: { l1: true, l2: true, w1: false, w2: false }, grainLocked: false };
    const partOverrides = { [CUSTOM_PART_OVERRIDE_KEY]: override };
    expect(generateBoxModel([500, 400, 18], { partOverrides }).parts).toMatchObject([override]);
  });

  it('bands the front edge of a shelf', () => {
    const [part] = generateBoxModel([800, 18, 300], { componentKind: 'shelf' }).parts;
    expect(part.edges).toEqual({ l1: true, l2: false, w1: false, w2: false });
  });

  it('relabels the part when the item is renamed', () => {
    generateBoxModel([500, 400, 18]);
    expect(generateBoxModel([500, 400, 18], { name: 'Filler' }).parts[0].label).toBe('Filler');
  });

  it('bands an end panel as thickly as the fronts', () => {
    const [part] = generateBoxModel([18, 870, 578], { componentKind: 'endPanel' }).parts;
    expect(part.edgeBand.thicknessMm).toBe(2);
  });

  it('lists a worktop by length and cuts no part for it', () => {
    expect(generateBoxModel([620, 38, 3100], { componentKind: 'worktop' })).toMatchObject({
      parts: [],
      fittings: [{ kind: 'worktop' }],
      hardware: [{ kind: 'worktop', qty: 1, lengthMm: 3100 }],
    });
  });

  it('keeps a thin appliance out of the cut list', () => {
    expect(generateBoxModel([580, 6, 510], { componentKind: 'appliance' })).toMatchObject({
      parts: [],
      fittings: [{ kind: 'placeholder' }],
    });
  });
});

describe('content errors', () => {
  it('finds none in a valid project', () => {
    const box = createCustomBoxItem({ id: 'box', name: 'Box', customBox: { w: 1, h: 1, d: 1 } });
    expect(findContentErrors(createContent(drawers, box))).toEqual([]);
  });

  describe.each([
    ['unknownPlan', { templateId: 'hammock' }, true],
    ['newerGenerator', { generatorVersion: 999 }, true],
    ['invalidParams', { params: { widthMm: 10 } }, false],
  ])('%s', (code, change, expectedNeedsNewerApp) => {
    const content = createContent({ ...drawers, ...change });

    it('is reported with its item', () => {
      expect(findContentErrors(content)).toMatchObject([{ code, itemId: 'drawers' }]);
    });

    it(`makes needsNewerApp return ${expectedNeedsNewerApp}`, () => {
      expect(needsNewerApp(content)).toBe(expectedNeedsNewerApp);
    });
  });

  it('reads no items of a newer schemaVersion', () => {
    expect(needsNewerApp({ schemaVersion: 999, items: null })).toBe(true);
  });

  it("names the item and the limit in the maker's unit", () => {
    const [error] = findContentErrors(createContent({ ...drawers, params: { widthMm: 10 } }));
    expect(describeContentError(error, 'in')).toBe(
      "“Base drawers” can't be built. Width must be at least 11 13/16 in.",
    );
  });
});

describe('outdated items', () => {
  const outdated = { ...drawers, id: 'old', generatorVersion: drawers.generatorVersion - 1 };

  it('finds only items of an older generatorVersion', () => {
    expect(findOutdatedItems(createContent(drawers, outdated))).toEqual([outdated]);
  });

  it('finds none after acceptPlanUpdates', () => {
    expect(findOutdatedItems(acceptPlanUpdates(createContent(outdated)))).toEqual([]);
  });

  it('keeps a newer generatorVersion in acceptPlanUpdates', () => {
    const content = createContent({ ...drawers, generatorVersion: 999 });
    expect(acceptPlanUpdates(content)).toEqual(content);
  });
});
