import fc from 'fast-check';

import { createSampleBox } from '../drawing/testing/sampleDesigns';
import { generateItemModel, projectContentSchema } from '../project';
import { createExampleKitchen } from './exampleKitchen';
import { applyFinishToAll, duplicateItem, replaceItems, setGrainAxis } from './itemEdits';
import { findOverlappingIds } from './overlaps';
import { placeAgainstWall } from './placement';
import { createRoomProject } from './room';
import {
  addEntries,
  createCabinet,
  createId,
  createScene,
  getSpan,
  ROOM,
} from './testing/sampleScenes';
import { alignItem, parseAngle, rotateItem, setItemDistance } from './transforms';
import { updateItem } from './updateItem';

const createRun = (startMm = 0) =>
  createScene(['A', 'B', 'C'].map((id, index) => createCabinet(id, { x: startMm + 600 * index })));

describe('adding a plan', () => {
  it('places it on the right of the selected item', () => {
    const content = addEntries(createScene([createCabinet('A', { x: 1000 })]), ['sink-base']);
    expect(getSpan(content, 'Sink base', 'x')).toEqual([1600, 2400]);
  });

  it('places it on the left when the right is occupied', () => {
    const content = addEntries(createRun(1000), ['sink-base'], { selectedId: 'A' });
    expect(getSpan(content, 'Sink base', 'x')).toEqual([200, 1000]);
  });

  it('continues a rotated run with the backs in line', () => {
    const scene = createScene([createCabinet('A', { z: 600 }, { rotationY: 90 })]);
    expect(addEntries(scene, ['sink-base']).items[1]).toMatchObject({
      rotationY: 90,
      position: { x: 0, y: 0, z: 1400 },
    });
  });

  it('continues on the next wall when the run is full', () => {
    const content = addEntries(createScene(createRun().items, { ...ROOM, widthMm: 1800 }), [
      'sink-base',
    ]);
    expect(getSpan(content, 'Sink base', 'z')).toEqual([578, 1378]);
  });

  it('places a wall unit above the selected base unit at mounting height', () => {
    const content = addEntries(createRun(), ['wall-cabinet'], { selectedId: 'B' });
    expect(content.items[3].position).toEqual({ x: 600, y: 1430, z: 0 });
  });

  it('places a wall unit above the base unit beside a selected tall unit', () => {
    const content = addEntries(createRun(), ['pantry', 'wall-cabinet']);
    expect(getSpan(content, 'Wall cabinet', 'x')).toEqual([1200, 1800]);
  });

  it('leaves a gap of exactly 0 between inch sizes', () => {
    const keys = ['kitchen-base', 'sink-base', 'pantry'];
    const content = addEntries(createRoomProject('in'), keys, { unit: 'in' });
    expect(content.items.map(({ position }) => position.x)).toEqual([0, 609.6, 1447.8]);
  });

  it('overlaps nothing at any rotation of the run', () => {
    const property = fc.property(fc.integer({ min: 0, max: 359 }), (rotationY) => {
      const scene = createScene([createCabinet('A', {}, { rotationY })], null);
      const content = addEntries(scene, ['sink-base', 'endPanel', 'worktop', 'plinth']);
      expect(findOverlappingIds(content)).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  });

  it('numbers the name of a duplicate', () => {
    const content = addEntries(createScene([]), ['pantry', 'pantry']);
    const { items } = duplicateItem({
      content,
      selectedId: content.items[1].id,
      unit: 'mm',
      createId,
    });
    expect(items.map(({ name }) => name)).toEqual(['Pantry', 'Pantry 2', 'Pantry 3']);
  });
});

describe('adding a component', () => {
  it('fits a worktop to the base units and the dishwasher, up to the tall unit', () => {
    const content = addEntries(createRun(), ['dishwasher', 'pantry', 'worktop']);
    expect(content.items.at(-1)).toMatchObject({
      customBox: { w: 2400, h: 38, d: 600 },
      position: { x: 0, y: 870, z: 0 },
    });
  });

  it.each(['A', 'B'])(
    'adds and butts both worktops of a corner when %s is selected',
    (selectedId) => {
      const scene = createScene([
        createCabinet('A'),
        createCabinet('B', { z: 1178 }, { rotationY: 90 }),
      ]);
      const content = addEntries(scene, ['worktop'], { selectedId });
      const returnWorktop = content.items.findLast(({ rotationY }) => rotationY === 90);
      expect(getSpan(content, returnWorktop.name, 'z')).toEqual([600, 1178]);
    },
  );

  it('adds a plinth on both sides of a gap at once', () => {
    const scene = createScene([createCabinet('A'), createCabinet('B', { x: 1200 })]);
    const content = addEntries(scene, ['plinth']);
    expect(['Plinth', 'Plinth 2'].map((name) => getSpan(content, name, 'x'))).toEqual([
      [1200, 1800],
      [0, 600],
    ]);
  });

  it('splits a plinth at the last cabinet joint that fits a sheet', () => {
    const content = addEntries(createRun(), ['sink-base', 'pantry', 'plinth']);
    expect(['Plinth', 'Plinth 2'].map((name) => getSpan(content, name, 'x'))).toEqual([
      [0, 1800],
      [1800, 3200],
    ]);
  });

  it('sizes a filler to the gap between the run and the wall', () => {
    expect(addEntries(createRun(85), ['filler']).items[3]).toMatchObject({
      customBox: { w: 85, h: 720, d: 18 },
      position: { x: 0, y: 150, z: 560 },
    });
  });

  it('puts an end panel on the open end of the run, in the finish of the fronts', () => {
    expect(addEntries(createRun(), ['endPanel'], { selectedId: 'A' }).items[3]).toMatchObject({
      customBox: { w: 18, h: 870, d: 578 },
      position: { x: 1800, y: 0, z: 0 },
      finishId: 'sage',
    });
  });

  it('sizes an end panel to the cabinet that it covers', () => {
    const content = addEntries(addEntries(createRun(), ['pantry']), ['endPanel'], {
      selectedId: 'B',
    });
    expect(getSpan(content, 'End panel', 'y')).toEqual([0, 2150]);
  });
});

describe('findOverlappingIds', () => {
  it('ignores items that only touch', () => {
    expect(findOverlappingIds(createRun())).toEqual([]);
  });

  it('returns both items of an overlap of 1 mm', () => {
    const scene = createScene([createCabinet('A'), createCabinet('B', { x: 599 })]);
    expect(findOverlappingIds(scene).sort()).toEqual(['A', 'B']);
  });

  it.each([
    [10, []],
    [-10, ['A', 'B']],
  ])('tests a box at 45 degrees whose back is %d mm past a corner', (offsetMm, expectedIds) => {
    const diagonal = createCabinet('B', { x: 400 + offsetMm, z: 778 }, { rotationY: 45 });
    expect(findOverlappingIds(createScene([createCabinet('A'), diagonal])).sort()).toEqual(
      expectedIds,
    );
  });

  it('returns an item that passes through a wall', () => {
    expect(findOverlappingIds(createScene([createCabinet('A', { x: 3001 })]))).toEqual(['A']);
  });
});

describe('transforms', () => {
  const transformFirst = (content, transform, ...args) =>
    replaceItems(content, [transform(content, content.items[0], ...args)]);

  it('rotates a free-standing item about its centre', () => {
    const content = transformFirst(
      createScene([createCabinet('A', { x: 1000, z: 1000 })]),
      rotateItem,
      90,
    );
    expect([getSpan(content, 'A', 'x'), getSpan(content, 'A', 'z')]).toEqual([
      [1011, 1589],
      [989, 1589],
    ]);
  });

  it('keeps a rotated item against the wall and the neighbour that it touched', () => {
    const scene = createScene([createCabinet('A', { x: 600 }), createCabinet('B')]);
    const content = transformFirst(scene, rotateItem, -90);
    expect([getSpan(content, 'A', 'x'), getSpan(content, 'A', 'z')]).toEqual([
      [600, 1178],
      [0, 600],
    ]);
  });

  it.each([
    ['left', 'x', [2000, 2600]],
    ['center', 'x', [2100, 2700]],
    ['right', 'x', [2200, 2800]],
    ['back', 'z', [1000, 1578]],
    ['front', 'z', [722, 1300]],
    ['top', 'y', [630, 1500]],
  ])('aligns %s', (alignment, axis, expectedSpan) => {
    const target = createSampleBox(
      'B',
      { w: 800, h: 1500, d: 300 },
      { position: { x: 2000, y: 0, z: 1000 } },
    );
    const content = transformFirst(
      createScene([createCabinet('A'), target]),
      alignItem,
      target,
      alignment,
    );
    expect(getSpan(content, 'A', axis)).toEqual(expectedSpan);
  });

  it('measures a typed distance to the nearest side of a rotated item', () => {
    const scene = createScene([createCabinet('A', { z: 600 }, { rotationY: 90 })]);
    expect(getSpan(transformFirst(scene, setItemDistance, 'z', 250), 'A', 'z')).toEqual([250, 850]);
  });

  it.each([
    ['back', [0, 600], [0, 578]],
    ['left', [0, 578], [0, 600]],
    ['right', [3022, 3600], [0, 600]],
    ['front', [0, 600], [1822, 2400]],
  ])('places an item against the %s wall', (wall, ...expectedSpans) => {
    const content = transformFirst(
      createScene([createCabinet('A', { x: 900, z: 900 })]),
      placeAgainstWall,
      wall,
    );
    expect([getSpan(content, 'A', 'x'), getSpan(content, 'A', 'z')]).toEqual(expectedSpans);
  });

  it.each([
    ['22,5', 22.5],
    [' -90° ', -90],
    ['', null],
    ['1e2', null],
    ['361', null],
  ])('parses the angle %j as %j', (text, expected) => {
    expect(parseAngle(text)).toBe(expected);
  });
});

describe('updateItem', () => {
  const setWidth = (content, itemId, widthMm) =>
    updateItem(content, itemId, (item) => ({ ...item, params: { ...item.params, widthMm } }));
  const getStarts = (content) => content.items.map(({ position }) => position.x);

  it.each([
    [800, [0, 600, 1400]],
    [400, [0, 600, 1000]],
  ])('keeps the run closed at a width of %d', (widthMm, expectedStarts) => {
    expect(getStarts(setWidth(createRun(), 'B', widthMm))).toEqual(expectedStarts);
  });

  it('grows to the left when the run ends at the right wall', () => {
    expect(getStarts(setWidth(createRun(1800), 'B', 800))).toEqual([1600, 2200, 3000]);
  });

  it.each(['Worktop', 'Plinth'])('resizes the %s of the run', (name) => {
    const content = setWidth(addEntries(createRun(), ['worktop', 'plinth']), 'B', 800);
    expect(getSpan(content, name, 'x')).toEqual([0, 2000]);
  });

  it('splits a plinth that outgrows a sheet', () => {
    const content = setWidth(addEntries(createRun(), ['pantry', 'plinth']), 'B', 700);
    expect(['Plinth', 'Plinth 2'].map((name) => getSpan(content, name, 'x'))).toEqual([
      [0, 1900],
      [1900, 2500],
    ]);
  });

  it('leaves an item that does not touch the run', () => {
    const scene = createScene([createCabinet('A'), createCabinet('B', { x: 900 })]);
    expect(getStarts(setWidth(scene, 'A', 800))).toEqual([0, 900]);
  });
});

it('applies a finish to cabinets and plinths but not to worktops', () => {
  const content = addEntries(createScene([createCabinet('A')]), ['plinth', 'worktop']);
  const { items } = applyFinishToAll(
    content,
    createCabinet('B', {}, { finishId: 'grey', frontFinishId: 'navy' }),
  );
  expect(items.map(({ finishId }) => finishId)).toEqual(['grey', 'navy', 'oak']);
});

it("keeps a shelf's band on its front edge when the grain turns", () => {
  const content = addEntries(createScene([]), ['shelf']);
  const { parts } = generateItemModel(
    setGrainAxis(content, content.items[0], 'z'),
    content.settings.construction,
  );
  expect(parts[0]).toMatchObject({
    lengthMm: 250,
    edges: { l1: false, w1: true },
    edgeFaces: { w1: { axis: 'z', side: 'max' } },
  });
});

describe.each(['mm', 'in'])('the example kitchen in %s', (unit) => {
  const kitchen = createExampleKitchen(createId, unit);

  it('is a valid project of nine cabinets', () => {
    expect(
      projectContentSchema.parse(kitchen).items.filter(({ templateId }) => templateId),
    ).toHaveLength(9);
  });

  it('has no overlap', () => {
    expect(findOverlappingIds(kitchen)).toEqual([]);
  });
});
