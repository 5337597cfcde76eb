import {
  createCutList,
  describeBoard,
  describeEdgeBand,
  describeEdgePosition,
  describeEdges,
  describeGroove,
  describeHardware,
  describeHardwareQty,
  describeItem,
  describeSizeConvention,
  findLinkedParts,
  formatCutSize,
  formatFinishedSize,
  formatOrderLength,
  hasPartOverride,
  isCuttable,
  overridePart,
  resetPart,
  describeMountingOffsets,
  sumEdgeBands,
} from '.';
import { ALL_EDGES, NO_EDGES } from '../construction';
import { createSampleBox, createSampleItem } from '../drawing/testing/sampleDesigns';
import { generateDesign } from '../project';
import { parseLength } from '../units';
import { getItemCode } from './itemCode';
import { createSampleCutList, createSampleProject } from './testing/sampleProjects';

const MM = { unit: 'mm', finePrecision: false };

const cabinet = createSampleItem('base-cabinet', {
  material: 'melamine',
  finishId: 'white',
  frontMaterial: 'melamine',
  frontFinishId: 'oak',
});
const drawerUnit = createSampleItem('base-drawers', { params: { drawerCount: 4 } });

function getCutList(...items) {
  return createSampleCutList(createSampleProject(items));
}

function findPart(cutList, label) {
  return cutList.parts.find((part) => part.label === label);
}

describe('cut sizes', () => {
  test.each([
    ['Side', 2, '720 × 559', cabinet],
    ['Top', 1, '564 × 559', cabinet],
    ['Bottom', 1, '564 × 559', cabinet],
    ['Back', 1, '698 × 578', cabinet],
    ['Shelf', 1, '562 × 515', cabinet],
    ['Door', 1, '713 × 593', cabinet],
    ['Drawer front', 4, '173 × 593', drawerUnit],
    ['Drawer side', 8, '500 × 119', drawerUnit],
    ['Drawer box front and back', 8, '502 × 119', drawerUnit],
    ['Drawer bottom', 4, '512 × 474', drawerUnit],
  ])('%s of a 600 x 720 x 560 unit: %d at %s', (label, qty, cutSize, item) => {
    const part = findPart(getCutList(item), label);
    expect([part.qty, formatCutSize(part, 'mm')]).toEqual([qty, cutSize]);
  });

  test('equal the finished sizes when deductBands is false', () => {
    const design = generateDesign(createSampleProject([cabinet]));
    const door = findPart(
      createCutList(design, { deductBands: false, measurementSystem: 'metric' }),
      'Door',
    );
    expect(formatCutSize(door, 'mm')).toBe('717 × 597');
  });

  test.each([0, 90])('keep the length along the grain at rotationY %d', (rotationY) => {
    const front = findPart(getCutList({ ...drawerUnit, rotationY }), 'Drawer front');
    expect(front).toMatchObject({ lengthMm: 177, widthMm: 597 });
  });

  test('are 0 and not cuttable when the bands are wider than the part', () => {
    const strip = createSampleBox('Strip', { w: 500, h: 5, d: 4 });
    const project = createSampleProject([
      { ...strip, partOverrides: { piece: { edges: ALL_EDGES } } },
    ]);
    const construction = { ...project.settings.construction, carcassBandMm: 3 };

    const [part] = createSampleCutList({
      ...project,
      settings: { construction, room: null },
    }).parts;

    expect([part.cutWidthMm, isCuttable(part)]).toEqual([0, false]);
  });
});

describe('displayed sizes', () => {
  test('a cut size shows a 1/32 in band deduction', () => {
    const size = { cutLengthMm: 30 * 25.4, cutWidthMm: (24 - 1 / 32) * 25.4 };
    expect(formatCutSize(size, 'in')).toBe('30 × 23 31/32');
  });

  test.each([
    [720, MM, '720 × 300'],
    [477.5, MM, '≈ 478 × 300'],
    [477.5, { ...MM, finePrecision: true }, '477.5 × 300'],
  ])('a finished length of %d with %j is %s', (lengthMm, display, expected) => {
    expect(formatFinishedSize({ lengthMm, widthMm: 300 }, display)).toBe(expected);
  });

  test.each([
    [477.5, true],
    [478, false],
  ])('the footnote for a length of %d explains ≈: %s', (w, expected) => {
    const cutList = getCutList(createSampleBox('Shelf', { w, h: 18, d: 300 }));
    expect(describeSizeConvention(cutList, MM).includes('≈')).toBe(expected);
  });

  test.each([
    [3330, 'mm', '3.4 m'],
    [3300, 'mm', '3.3 m'],
    [3050, 'in', '10.1 ft'],
  ])('%d mm to order, in %s, rounds up to %s', (lengthMm, unit, expected) => {
    expect(formatOrderLength(lengthMm, unit)).toBe(expected);
  });
});

describe('boards', () => {
  test('differ by finish, material or thickness, and the thickest comes first', () => {
    const cutList = getCutList(
      createSampleBox('a', { w: 500, h: 500, d: 6 }, { material: 'mdf' }),
      createSampleBox('b', { w: 500, h: 500, d: 18 }),
      createSampleBox('c', { w: 500, h: 500, d: 18 }, { finishId: 'oak' }),
    );
    expect(cutList.boards.map(({ board }) => describeBoard(board, 'mm'))).toEqual([
      'White melamine · 18 mm',
      'Oak melamine · 18 mm',
      'White MDF · 6 mm',
    ]);
  });

  test('typed as 23/32 and as 0.71875 in are one board', () => {
    const items = ['23/32', '0.71875'].map((text) =>
      createSampleBox(text, { w: 500, h: 500, d: parseLength(text, 'in').lengthMm }),
    );
    const { boards } = getCutList(...items);
    expect(boards.map(({ board }) => describeBoard(board, 'in'))).toEqual([
      'White melamine · 23/32 in',
    ]);
  });
});

describe('codes', () => {
  test.each([
    [0, 'A'],
    [7, 'H'],
    [8, 'J'],
    [23, 'Z'],
    [24, 'AA'],
    [48, 'BA'],
  ])('item index %d has code %s', (itemIndex, expected) => {
    expect(getItemCode(itemIndex)).toBe(expected);
  });

  test('distinguish equal cabinets with equal names', () => {
    const { parts } = getCutList(cabinet, { ...cabinet, id: 'copy' });
    const sides = parts.filter((part) => part.label === 'Side');
    expect(sides.map((part) => [part.code, describeItem(part)])).toEqual([
      ['A1', 'A · Base cabinet'],
      ['B1', 'B · Base cabinet'],
    ]);
  });

  test('skip an item without parts', () => {
    const cube = createSampleBox('Fridge', { w: 600, h: 1800, d: 600 });
    expect(getCutList(cube, cabinet).items.map(describeItem)).toEqual(['A · Base cabinet']);
  });
});

describe('totals', () => {
  test('a hidden item stays in the list', () => {
    expect(getCutList({ ...cabinet, hidden: true }).panelCount).toBe(7);
  });

  test('the base cabinet needs 3130 of carcass band and 2628 of front band', () => {
    expect(getCutList(cabinet).edgeBands.map((total) => total.netLengthMm)).toEqual([3130, 2628]);
  });

  test('each band has an order length of 40 more an edge', () => {
    const cutList = getCutList(cabinet);
    const totals = sumEdgeBands(
      [findPart(cutList, 'Door'), findPart(cutList, 'Side')],
      cutList.bandAllowanceMm,
    );
    expect(
      totals.map((total) => [
        describeEdgeBand(total.edgeBand, 'mm'),
        total.netLengthMm,
        total.orderLengthMm,
      ]),
    ).toEqual([
      ['Oak band · 2 mm', 2628, 2788],
      ['White band · 1 mm', 1440, 1520],
    ]);
  });

  test('hardware is summed across items, per length', () => {
    const shallowUnit = { ...drawerUnit, id: 'b', params: { ...drawerUnit.params, depthMm: 460 } };
    const { hardware } = getCutList(drawerUnit, shallowUnit, { ...drawerUnit, id: 'c' });
    const slides = hardware.filter(({ kind }) => kind === 'slide');
    expect(
      slides.map((total) => [describeHardware(total, 'mm'), describeHardwareQty(total)]),
    ).toEqual([
      ['Side-mount slides · 400 mm', '4 pairs'],
      ['Side-mount slides · 500 mm', '8 pairs'],
    ]);
  });

  test('worktops of one length and two depths are listed apart', () => {
    const worktops = [600, 900].map((d) =>
      createSampleBox(`top-${d}`, { w: 2400, h: 38, d }, { componentKind: 'worktop' }),
    );
    expect(getCutList(...worktops).hardware.map((total) => describeHardware(total, 'mm'))).toEqual([
      'Worktop · 2400 × 600 × 38 mm',
      'Worktop · 2400 × 900 × 38 mm',
    ]);
  });

  test('a worktop is hardware, not a part', () => {
    const worktop = createSampleBox(
      'Top',
      { w: 2400, h: 38, d: 600 },
      { componentKind: 'worktop' },
    );
    expect(getCutList(worktop)).toMatchObject({
      parts: [],
      hardware: [{ kind: 'worktop', lengthMm: 2400 }],
    });
  });
});

describe('descriptions', () => {
  const side = findPart(getCutList(cabinet), 'Side');

  test.each([
    ['No band', NO_EDGES],
    ['L1, W2', { ...NO_EDGES, l1: true, w2: true }],
    ['All edges', ALL_EDGES],
  ])('edges: %s', (expected, edges) => {
    expect(describeEdges(edges)).toBe(expected);
  });

  test('the edges of a side are named by their position', () => {
    const positions = ['l1', 'l2', 'w1', 'w2'].map((key) => describeEdgePosition(side, key));
    expect(positions).toEqual(['Front', 'Rear', 'Top', 'Bottom']);
  });

  test('a groove has its width, depth and offset', () => {
    expect(describeGroove(side.grooves[0], 'mm')).toBe('6 mm wide, 8 mm deep, 18 mm from L2');
  });
});

describe('part overrides', () => {
  const project = createSampleProject([cabinet, { ...cabinet, id: 'copy' }]);
  const shelf = findPart(createSampleCutList(project), 'Shelf');
  const bandedProject = overridePart(project, shelf, { edges: ALL_EDGES });

  test('change the cut size in that item only', () => {
    const shelves = createSampleCutList(bandedProject).parts.filter(({ role }) => role === 'shelf');
    expect(shelves.map((part) => formatCutSize(part, 'mm'))).toEqual(['560 × 514', '562 × 515']);
  });

  test('keep the bands when the grain lock changes', () => {
    const content = overridePart(bandedProject, shelf, { grainLocked: false });
    expect(findPart(createSampleCutList(content), 'Shelf')).toMatchObject({
      edges: ALL_EDGES,
      grainLocked: false,
    });
  });

  test('are detected until they are reset', () => {
    const contents = [bandedProject, resetPart(bandedProject, shelf)];
    expect(contents.map((content) => hasPartOverride(content, shelf))).toEqual([true, false]);
  });

  test('link the parts of one item that share an overrideKey', () => {
    const sibling = { ...shelf, id: 'sibling' };
    const { parts } = createSampleCutList(project);
    expect(findLinkedParts([...parts, sibling], shelf)).toEqual([sibling]);
  });
});

describe('describeMountingOffsets', () => {
  test.each([
    ['pantry', 'fixedShelf', "Underside at 711 mm above the sides' lower ends"],
    ['four-door-wardrobe', 'divider', 'Left face at 991 mm from the outside of the left side'],
    [
      'base-drawers',
      'drawerSide',
      "Lower edge at 28, 208, 388, 568 mm above the sides' lower ends",
    ],
    ['base-cabinet', 'shelf', null],
  ])('in %s, for the role %s', (templateId, role, expected) => {
    const part = getCutList(createSampleItem(templateId)).parts.find((each) => each.role === role);
    expect(describeMountingOffsets(part, 'mm')).toBe(expected);
  });
});
