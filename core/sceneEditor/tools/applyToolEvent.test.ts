import { getScreenDistance, projectPoint } from '../../drawing';
import { createSampleBox } from '../../drawing/testing/sampleDesigns';
import { generateDesign, MAX_ITEM_COUNT } from '../../project';
import { duplicateItem } from '../itemEdits';
import { FINGER_RADIUS } from './pointer';
import { getGuides, getHeldPoint, getPreviewDesign } from './preview';
import { createToolDriver } from '../testing/createToolDriver';
import { createCabinet, createScene } from '../testing/sampleScenes';

const createPair = () => createScene([createCabinet('A'), createCabinet('B', { x: 2000, z: 800 })]);
/** The middle of B's door, which is further from every edge than a finger's radius. */
const DOOR_POINT = [2300, 435, 1378];

function dragDoor(driver, [offsetX, offsetY, offsetZ]) {
  driver.sendPointer('holdStart', DOOR_POINT, 'B');
  const { grabbedPoint, finger } = driver.state.pointer.start;
  const { x, y, z } = grabbedPoint;
  const from = projectPoint(driver.projection, grabbedPoint);
  const to = projectPoint(driver.projection, { x: x + offsetX, y: y + offsetY, z: z + offsetZ });
  driver.sendEvent({
    type: 'holdMove',
    point: { x: finger.x + to.x - from.x, y: finger.y + to.y - from.y },
  });
}

function getDroppedPosition(offset, options = {}, content = createPair()) {
  const driver = createToolDriver(content, options);
  dragDoor(driver, offset);
  driver.sendEvent({ type: 'holdEnd' });
  return driver.content.items[1].position;
}

describe('tap', () => {
  it('selects the item under the finger', () => {
    const driver = createToolDriver(createPair());
    driver.sendPointer('tap', DOOR_POINT, 'B');
    expect(driver.state.selectedId).toBe('B');
  });

  it.each(['move', 'rotate', 'align', 'piece'])('changes no content with the %s tool', (tool) => {
    const content = createPair();
    const driver = createToolDriver(content);
    driver.sendEvent({ type: 'selectTool', tool });
    driver.sendPointer('tap', DOOR_POINT, 'B');
    driver.sendPointer('tap', [300, 400, 578], 'A');
    driver.sendPointer('tap', [1000, 0, 2000]);
    expect(driver.content).toBe(content);
  });

  it('chooses the target of Align and keeps the selection', () => {
    const driver = createToolDriver(createPair());
    driver.sendEvent({ type: 'selectItem', itemId: 'A' });
    driver.sendEvent({ type: 'selectTool', tool: 'align' });
    driver.sendPointer('tap', DOOR_POINT, 'B');
    expect(driver.state).toMatchObject({ selectedId: 'A', alignTargetId: 'B' });
  });
});

describe('hold and drag', () => {
  it.each([
    ['corner', [2550, 820, 1378], { x: 2600, y: 870, z: 1378 }],
    ['edge', [2050, 435, 1378], { x: 2000, y: 435, z: 1378 }],
  ])('grabs the nearest %s', (_feature, hitPoint, expectedPoint) => {
    const driver = createToolDriver(createPair());
    driver.sendPointer('holdStart', hitPoint, 'B');
    expect(getHeldPoint(driver.state.pointer)).toEqual(expectedPoint);
  });

  it('does not snap an item that is held and released', () => {
    const content = createScene([createCabinet('A'), createCabinet('B', { x: 615 })]);
    const driver = createToolDriver(content);
    driver.holdPoint([900, 400, 578], 'B');
    expect(driver.content).toEqual(content);
  });

  it('snaps to the neighbour and the wall with a gap of exactly 0', () => {
    expect(getDroppedPosition([-1360, 0, -750])).toEqual({ x: 600, y: 0, z: 0 });
  });

  it('snaps exactly to a neighbour that is 23 5/8 in wide', () => {
    const content = createPair();
    content.items[0].params.widthMm = 600.075;
    expect(getDroppedPosition([-1430, 0, -800], { unit: 'in' }, content).x).toBe(600.075);
  });

  it('rounds a position that snaps to nothing to 10 mm', () => {
    expect(getDroppedPosition([-503, 0, 207])).toEqual({ x: 1500, y: 0, z: 1010 });
  });

  it('measures the snap tolerance in screen points', () => {
    const driver = createToolDriver(createPair());
    driver.projection.pointsPerMm *= 10;
    dragDoor(driver, [-1360, 0, -800]);
    expect(driver.state.pointer.step.position.x).toBe(640);
  });

  it('stops at the walls', () => {
    expect(getDroppedPosition([2500, 0, 1500])).toEqual({ x: 3000, y: 0, z: 1822 });
  });

  it('raises the item in the front view', () => {
    expect(getDroppedPosition([0, 500, 0], { viewName: 'front' })).toEqual({
      x: 2000,
      y: 500,
      z: 800,
    });
  });

  it('keeps a point that was under the finger visible beside it', () => {
    const driver = createToolDriver(createPair());
    driver.sendPointer('holdStart', [2600, 870, 1378], 'B');
    driver.sendPointer('holdMove', [1900, 870, 1700]);
    const finger = projectPoint(driver.projection, { x: 1900, y: 870, z: 1700 });
    const heldPoint = projectPoint(driver.projection, getHeldPoint(driver.state.pointer));
    expect(getScreenDistance(finger, heldPoint)).toBeGreaterThan(FINGER_RADIUS - 2);
  });

  it('shows the distance to the nearest obstacle', () => {
    const driver = createToolDriver(createPair());
    dragDoor(driver, [-1120, 0, -800]);
    expect(getGuides(driver.state).flatMap(({ lengthMm }) => lengthMm ?? [])).toEqual([280]);
  });

  it('marks an overlap before the finger lifts', () => {
    const driver = createToolDriver(createPair());
    dragDoor(driver, [-1700, 0, -800]);
    expect(driver.state.pointer.step.overlappingIds).toEqual(['B', 'A']);
  });

  it('previews a move with the same model object', () => {
    const driver = createToolDriver(createPair());
    const design = generateDesign(driver.content);
    dragDoor(driver, [-500, 0, 0]);
    const preview = getPreviewDesign(design, driver.state.pointer, driver.content.settings);
    expect(preview.items[1].model).toBe(design.items[1].model);
  });

  it('commits nothing after a cancel', () => {
    const content = createPair();
    const driver = createToolDriver(content);
    dragDoor(driver, [-500, 0, 0]);
    driver.sendEvent({ type: 'cancel' });
    driver.sendEvent({ type: 'holdEnd' });
    expect(driver.content).toBe(content);
  });

  it('grabs nothing in a read-only project', () => {
    const driver = createToolDriver(createPair(), { isReadOnly: true });
    driver.sendPointer('holdStart', DOOR_POINT, 'B');
    expect(driver.state.pointer.phase).toBe('idle');
  });
});

describe('Create piece', () => {
  const FLOOR_CORNERS = [
    [1000, 0, 1000],
    [1800, 0, 1400],
  ];

  function drawPoints(points, { content = createScene([]), viewName, ...options } = {}) {
    const driver = createToolDriver(content, { viewName });
    driver.sendEvent({ type: 'selectTool', tool: 'piece' });
    driver.sendEvent({ type: 'setPieceOptions', options });
    points.forEach((point) => driver.holdPoint(point));
    return driver;
  }

  it('draws a panel on the floor', () => {
    expect(drawPoints(FLOOR_CORNERS).content.items).toMatchObject([
      { customBox: { w: 800, h: 18, d: 400 }, position: { x: 1000, y: 0, z: 1000 } },
    ]);
  });

  it.each(['threeQuarter', 'front'])(
    'draws a panel on the back wall in the %s view',
    (viewName) => {
      const { content } = drawPoints(
        [
          [1500, 1800, 0],
          [500, 1200, 0],
        ],
        { viewName, panelThicknessMm: 12 },
      );
      expect(content.items).toMatchObject([
        { customBox: { w: 1000, h: 600, d: 12 }, position: { x: 500, y: 1200, z: 0 } },
      ]);
    },
  );

  it('snaps a point to the corner of a cabinet', () => {
    const { state } = drawPoints([[640, 0, 610]], { content: createPair() });
    expect(state.firstPoint).toEqual({ x: 600, y: 0, z: 578 });
  });

  it('reports a cube as a placeholder', () => {
    expect(drawPoints(FLOOR_CORNERS, { shape: 'cube' }).outcomes.at(-1)).toBe('placeholderAdded');
  });

  it('refuses two corners on one line', () => {
    expect(
      drawPoints([
        [1000, 0, 1000],
        [1800, 0, 1000],
      ]).outcomes.at(-1),
    ).toBe('pieceTooSmall');
  });

  it.each([
    [false, 'move'],
    [true, 'piece'],
  ])('with keepsGoing %s continues with the %s tool', (keepsGoing, tool) => {
    expect(drawPoints(FLOOR_CORNERS, { keepsGoing }).state).toMatchObject({
      tool,
      firstPoint: null,
    });
  });

  it('starts a typed piece at the first corner', () => {
    const driver = drawPoints([[1000, 0, 1000]]);
    driver.sendEvent({ type: 'addTypedPiece', size: { x: 18, y: 700, z: 300 } });
    expect(driver.content.items).toMatchObject([
      { customBox: { w: 18, h: 700, d: 300 }, position: { x: 1000, y: 0, z: 1000 } },
    ]);
  });
});

it.each([
  [MAX_ITEM_COUNT - 1, 'itemAdded'],
  [MAX_ITEM_COUNT, 'itemLimitReached'],
])('adding to %d items has the outcome %s', (itemCount, outcome) => {
  const items = Array.from({ length: itemCount }, (_, index) =>
    createSampleBox(`box-${index}`, { w: 100, h: 100, d: 18 }),
  );
  const driver = createToolDriver(createScene(items));
  driver.sendEvent({ type: 'selectItem', itemId: 'box-0' });
  driver.sendEvent({ type: 'addItems', addItems: duplicateItem });
  expect([driver.outcomes, driver.content.items.length]).toEqual([[outcome], MAX_ITEM_COUNT]);
});
