import { projectContentSchema } from '../project';
import { createExampleKitchen } from './exampleKitchen';
import { describeFitProblem, findFitProblems } from './fitProblems';
import { placeAgainstWall } from './placement';
import { setRoom } from './room';
import {
  addEntries,
  createCabinet,
  createId,
  createScene,
  getSpan,
  ROOM,
} from './testing/sampleScenes';
import { applyToolEvent } from './tools/applyToolEvent';
import { createToolState } from './tools/toolState';
import { setItemDistance } from './transforms';
import { deleteItem, updateItem } from './updateItem';

/** Cabinets A, B and C, each 600 wide, from `startMm` along the back wall. */
function createRun(componentKeys = ['worktop', 'plinth'], startMm = 0) {
  const cabinets = ['A', 'B', 'C'].map((id, index) =>
    createCabinet(id, { x: startMm + 600 * index }),
  );
  return addEntries(createScene(cabinets), componentKeys);
}

const findByName = (content, name) => content.items.find((item) => item.name === name);

function updateByName(content, name, getChanges) {
  return updateItem(content, findByName(content, name).id, (item) => ({
    ...item,
    ...getChanges(item),
  }));
}

const moveItem = (content, name, x) =>
  updateByName(content, name, (item) => setItemDistance(content, item, 'x', x));
const setParams = (content, name, changes) =>
  updateByName(content, name, ({ params }) => ({ params: { ...params, ...changes } }));
const resizeBox = (content, name, changes) =>
  updateByName(content, name, ({ customBox }) => ({ customBox: { ...customBox, ...changes } }));

function addThroughTool(content, key, selectedId) {
  const event = { type: 'addItems', addItems: () => addEntries(content, [key], { selectedId }) };
  return applyToolEvent(createToolState('mm'), event, { content }).content;
}

function listSpans(content, kind, axis = 'x') {
  return content.items
    .filter(({ componentKind }) => componentKind === kind)
    .map(({ name }) => getSpan(content, name, axis));
}

describe.each(['worktop', 'plinth'])('a %s', (kind) => {
  it('shortens when the last cabinet is deleted', () => {
    expect(listSpans(deleteItem(createRun(), 'C'), kind)).toEqual([[0, 1200]]);
  });

  it('divides when a middle cabinet is deleted', () => {
    expect(listSpans(deleteItem(createRun(), 'B'), kind)).toEqual([
      [0, 600],
      [1200, 1800],
    ]);
  });

  it('is deleted with its only cabinet', () => {
    expect(listSpans(['A', 'B', 'C'].reduce(deleteItem, createRun()), kind)).toEqual([]);
  });

  it('follows a cabinet that leaves the run', () => {
    expect(listSpans(moveItem(createRun(), 'C', 2000), kind)).toEqual([
      [0, 1200],
      [2000, 2600],
    ]);
  });

  it('is one piece when a cabinet moves to the other end', () => {
    expect(listSpans(moveItem(createRun(), 'A', 1800), kind)).toEqual([[600, 2400]]);
  });

  it('follows a cabinet to another wall', () => {
    const run = createRun();
    const content = updateItem(run, 'C', (item) => placeAgainstWall(run, item, 'right'));
    expect(listSpans(content, kind, 'z')[1]).toEqual([0, 600]);
  });

  it('extends to a cabinet that is added to the run', () => {
    expect(listSpans(addThroughTool(createRun(), 'kitchen-base', 'C'), kind)).toEqual([[0, 2400]]);
  });
});

describe('refitRun', () => {
  it('restores the content when a cabinet moves away and back', () => {
    const run = createRun();
    expect(moveItem(moveItem(run, 'B', 2500), 'B', 600)).toEqual(run);
  });

  it('continues the worktop, but not the plinth, at a dishwasher that replaces a cabinet', () => {
    const content = addThroughTool(deleteItem(createRun(), 'B'), 'dishwasher', 'A');
    expect(listSpans(content, 'worktop')).toEqual([[0, 1800]]);
    expect(listSpans(content, 'plinth')).toHaveLength(2);
  });

  it('keeps a typed depth and the overhang at the unaffected end', () => {
    const content = deleteItem(resizeBox(createRun(), 'Worktop', { w: 1830, d: 900 }), 'A');
    expect(findByName(content, 'Worktop').customBox).toEqual({ w: 1230, h: 38, d: 900 });
  });

  it('raises the worktop in one piece when each cabinet is made higher', () => {
    const content = ['B', 'A', 'C'].reduce(
      (current, name) => setParams(current, name, { heightMm: 780 }),
      createRun(),
    );
    expect(listSpans(content, 'worktop', 'y')).toEqual([[930, 968]]);
  });

  it('splits a plinth that grows past a sheet', () => {
    const content = addThroughTool(createRun(), 'sink-base', 'C');
    expect(listSpans(content, 'plinth')).toEqual([
      [0, 1800],
      [1800, 2600],
    ]);
  });

  it('keeps the corner joints when the return loses a cabinet', () => {
    const kitchen = createExampleKitchen(createId);
    const content = deleteItem(kitchen, kitchen.items[8].id);
    expect(listSpans(content, 'worktop', 'z')).toContainEqual([600, 1178]);
    expect(listSpans(content, 'plinth', 'z')).toContainEqual([520, 1178]);
  });

  it('leaves a valid project with no overlap after any deletion from the example kitchen', () => {
    const kitchen = createExampleKitchen(createId);
    for (const { id } of kitchen.items) {
      const content = projectContentSchema.parse(deleteItem(kitchen, id));
      expect(findFitProblems(content).filter(({ code }) => code !== 'notFlush')).toEqual([]);
    }
  });
});

describe.each([
  ['left', 100],
  ['right', 0],
])('a filler at the %s end of a run from wall to wall', (_side, startMm) => {
  const run = setRoom(createRun([], startMm), { ...ROOM, widthMm: 1900 });
  const filledRun = addEntries(run, ['filler', 'worktop', 'plinth']);

  it.each([
    [650, 50],
    [500, 200],
  ])('absorbs a cabinet width of %d', (widthMm, expectedWidthMm) => {
    const content = setParams(filledRun, 'B', { widthMm });
    expect(findByName(content, 'Filler').customBox.w).toBe(expectedWidthMm);
    expect(listSpans(content, 'worktop')).toEqual([[0, 1900]]);
    expect(findFitProblems(content)).toEqual([]);
  });
});

describe('findFitProblems', () => {
  const describeProblems = (content) => findFitProblems(content).map(describeFitProblem);

  it.each(['mm', 'in'])('finds none in the example kitchen in %s', (unit) => {
    expect(describeProblems(createExampleKitchen(createId, unit))).toEqual([]);
  });

  it('reports an end panel whose cabinet became deeper', () => {
    expect(describeProblems(setParams(createRun(['endPanel']), 'C', { depthMm: 600 }))).toEqual([
      'End panel is not flush with the top and front of a cabinet.',
    ]);
  });

  it('reports a filler that no longer reaches the wall', () => {
    const content = createRun(['filler'], 1715);
    expect(describeProblems(setRoom(content, { ...ROOM, widthMm: 3620 }))).toEqual([
      'Filler leaves a gap.',
    ]);
  });

  it('reports a plinth that was moved off its run', () => {
    expect(describeProblems(moveItem(createRun(), 'Plinth', 1800))).toEqual([
      'Plinth is not on a cabinet.',
    ]);
  });
});
