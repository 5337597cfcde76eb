import { generateParts, getPlanTemplate } from '..';
import { getDefaultConstructionSettings } from '../../construction';
import { EDGE_KEYS } from '../../types';
import { convertToMm, formatSizeValues } from '../../units';

function generateModel(id, params = {}, options = {}) {
  return generateParts(getPlanTemplate(id), params, options);
}

function listRows({ parts }, unit = 'mm') {
  return parts.map(({ label, qty, lengthMm, widthMm, thicknessMm, edges }) => [
    label,
    qty,
    formatSizeValues([lengthMm, widthMm, thicknessMm], unit, 'exact'),
    EDGE_KEYS.filter((edge) => edges[edge]).join(' '),
  ]);
}

const findPart = ({ parts }, label) => parts.find((part) => part.label === label);
const listHardware = ({ hardware }, kind) =>
  hardware.filter((line) => line.kind === kind).map(({ label, qty }) => [label, qty]);

describe('worked examples', () => {
  const carcassRows = [
    ['Side', 2, '720 × 560 × 18', 'l1'],
    ['Top', 1, '564 × 560 × 18', 'l1'],
    ['Bottom', 1, '564 × 560 × 18', 'l1'],
  ];
  const backRow = ['Back', 1, '698 × 578 × 6', ''];

  it('generates the parts of the default base cabinet', () => {
    expect(listRows(generateModel('base-cabinet'))).toEqual([
      ...carcassRows,
      ['Shelf', 1, '562 × 516 × 18', 'l1'],
      ['Door', 1, '717 × 597 × 18', 'l1 l2 w1 w2'],
      backRow,
    ]);
  });

  it('generates the hardware of the default base cabinet', () => {
    expect(generateModel('base-cabinet').hardware.map(({ kind, qty }) => [kind, qty])).toEqual([
      ['hinge', 2],
      ['handle', 1],
      ['shelfPin', 4],
      ['screw', 16],
      ['wallAnchor', 1],
    ]);
  });

  it('gives the base cabinet two doors at a width of 800', () => {
    expect(listRows(generateModel('base-cabinet', { widthMm: 800 })).slice(1, 5)).toEqual([
      ['Top', 1, '764 × 560 × 18', 'l1'],
      ['Bottom', 1, '764 × 560 × 18', 'l1'],
      ['Shelf', 1, '762 × 516 × 18', 'l1'],
      ['Door', 2, '717 × 397 × 18', 'l1 l2 w1 w2'],
    ]);
  });

  it('generates the parts of the default base drawers', () => {
    expect(listRows(generateModel('base-drawers'))).toEqual([
      ...carcassRows,
      ['Drawer front', 4, '177 × 597 × 18', 'l1 l2 w1 w2'],
      ['Drawer side', 8, '500 × 120 × 18', 'l1'],
      ['Drawer box front and back', 8, '502 × 120 × 18', 'l1'],
      ['Drawer bottom', 4, '512 × 474 × 6', ''],
      backRow,
    ]);
  });

  it('generates a four-door wardrobe of 2400 x 2300 x 600', () => {
    const params = { widthMm: 2400, heightMm: 2300, depthMm: 600 };
    expect(listRows(generateModel('four-door-wardrobe', params))).toEqual([
      ['Side', 2, '2300 × 600 × 18', 'l1 w1'],
      ['Top', 1, '2364 × 600 × 18', 'l1'],
      ['Bottom', 1, '2364 × 600 × 18', 'l1'],
      ['Plinth', 1, '2364 × 80 × 18', ''],
      ['Rear plinth', 1, '2364 × 80 × 18', ''],
      ['Divider', 1, '2184 × 576 × 18', 'l1'],
      ['Fixed shelf', 2, '1173 × 576 × 18', 'l1'],
      ['Shelf', 3, '1171 × 556 × 18', 'l1'],
      ['Door', 4, '2217 × 597 × 18', 'l1 l2 w1 w2'],
      ['Back', 2, '2198 × 1189 × 6', ''],
    ]);
  });

  it('generates exact fractions for a 32 x 44 x 18 in chest in 23/32 in board', () => {
    const [widthMm, heightMm, depthMm, thicknessMm] = [32, 44, 18, 23 / 32].map((inches) =>
      convertToMm(inches, 'in'),
    );
    const model = generateModel(
      'chest-of-drawers',
      { widthMm, heightMm, depthMm, thicknessMm, drawerCount: 5 },
      { construction: getDefaultConstructionSettings('in') },
    );
    expect(listRows(model, 'in')).toEqual([
      ['Side', 2, '44 × 18 × 23/32', 'l1 w1'],
      ['Top', 1, '30 9/16 × 18 × 23/32', 'l1'],
      ['Bottom', 1, '30 9/16 × 18 × 23/32', 'l1'],
      ['Plinth', 1, '30 9/16 × 3 × 23/32', ''],
      ['Drawer front', 5, '8 1/16 × 31 7/8 × 23/32', 'l1 l2 w1 w2'],
      ['Drawer side', 10, '16 × 5 3/4 × 23/32', 'l1'],
      ['Drawer box front and back', 10, '28 3/32 × 5 3/4 × 23/32', 'l1'],
      ['Drawer bottom', 5, '28 15/32 × 14 15/16 × 1/4', ''],
      ['Back', 1, '40 1/16 × 31 1/16 × 1/4', ''],
    ]);
  });
});

describe('structure', () => {
  it.each([
    [1500, undefined],
    [1501, 1],
  ])('at a height of %d, sets the count of fixed shelves to %s', (heightMm, expected) => {
    expect(findPart(generateModel('bookcase', { heightMm }), 'Fixed shelf')?.qty).toBe(expected);
  });

  it('keeps a wide, low back in one piece', () => {
    const back = findPart(generateModel('sideboard'), 'Back');
    expect(back).toMatchObject({ qty: 1, lengthMm: 1578, widthMm: 638 });
  });

  it('builds a sink base with rails in place of a top, a shelf and a back', () => {
    const roles = generateModel('sink-base').parts.map(({ role }) => role);
    expect(roles).toEqual(['side', 'rail', 'bottom', 'door', 'rail', 'rail']);
  });

  it("covers the neighbour's depth, its front and the post with the blind panel", () => {
    const model = generateModel('blind-corner-left', { widthMm: 1100 });
    const widthsMm = ['Blind panel', 'Door'].map((label) => findPart(model, label).widthMm);
    expect(widthsMm).toEqual([560 + 18 + 50 - 3, 469]);
  });

  it('leaves an oven niche of 564 x 590 x 560', () => {
    const oven = generateModel('oven-housing').fittings.find(({ kind }) => kind === 'placeholder');
    expect(oven.size).toEqual({ x: 564, y: 590, z: 560 });
  });

  it.each([
    ['two-door-wardrobe', [1680]],
    ['double-hang-closet', [1015, 2030, 1015, 2030]],
  ])('hangs the rails of %s at %j', (id, expected) => {
    const rails = generateModel(id).fittings.filter(({ kind }) => kind === 'hangingRail');
    expect(rails.map(({ position, size }) => position.y + size.y / 2)).toEqual(expected);
  });

  it('adds legs and fronts to the overall size', () => {
    expect(generateModel('kitchen-base').overallBounds.size).toEqual({ x: 600, y: 870, z: 578 });
  });

  it('lists half-overlay hinges for doors on a divider', () => {
    expect(listHardware(generateModel('four-door-wardrobe'), 'hinge')).toEqual([
      ['Full-overlay hinges', 10],
      ['Half-overlay hinges', 10],
    ]);
  });

  it('orders the assembly steps of a base cabinet', () => {
    expect(generateModel('base-cabinet').assemblySteps.map(({ title }) => title)).toEqual([
      'Prepare the sides',
      'Join the bottom to the sides',
      'Slide in the back',
      'Close with the top',
      'Anchor it to the wall',
      'Put in the shelves',
      'Hang the doors',
    ]);
  });
});

describe('options', () => {
  it('gives the carcass, the fronts and a hidden back their own boards', () => {
    const model = generateModel(
      'base-cabinet',
      {},
      { material: 'plywood', finishId: 'birch', frontMaterial: 'melamine', frontFinishId: 'navy' },
    );
    expect(['Side', 'Door', 'Back'].map((label) => findPart(model, label))).toMatchObject([
      { material: 'plywood', finishId: 'birch', edgeBand: { finishId: 'birch', thicknessMm: 1 } },
      { material: 'melamine', finishId: 'navy', edgeBand: { finishId: 'navy', thicknessMm: 2 } },
      { material: 'mdf', finishId: 'white', grainLocked: false },
    ]);
  });

  it('matches a visible back to the carcass and locks its grain', () => {
    const back = findPart(generateModel('bookcase', {}, { finishId: 'walnut' }), 'Back');
    expect(back).toMatchObject({ finishId: 'walnut', grainLocked: true });
  });

  it('applies a part override after resizing changes the door count', () => {
    const override = { edges: { l1: true, l2: false, w1: false, w2: true }, grainLocked: false };
    const { overrideKey } = findPart(generateModel('base-cabinet'), 'Door');
    const partOverrides = { [overrideKey]: override };
    const resized = generateModel('base-cabinet', { widthMm: 900 }, { partOverrides });
    expect(findPart(resized, 'Door')).toMatchObject({ qty: 2, ...override });
  });

  it('gives equal cabinets distinct part ids', () => {
    const parts = ['a', 'b'].flatMap((itemId) => generateModel('pantry', {}, { itemId }).parts);
    expect(new Set(parts.map(({ id }) => id)).size).toBe(parts.length);
  });

  it('throws for params that cannot be built', () => {
    expect(() => generateModel('base-drawers', { heightMm: 400 })).toThrow(RangeError);
  });
});

it('keeps the metric allowances when the sizes are round in inches', () => {
  const params = { widthMm: 812.8, heightMm: 1117.6, depthMm: 508 };
  const { parts } = generateParts(getPlanTemplate('chest-of-drawers'), params);
  expect(parts.find(({ role }) => role === 'plinth').widthMm).toBe(80);
});
