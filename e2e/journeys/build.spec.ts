import { callApi } from '../support/accounts';
import { addItem, getScenePoint, holdPoint, selectTool, startHold } from '../support/build';
import { enterValue, tapButton } from '../support/controls';
import { chooseOption, tapSwitch } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { dragTouch, getCenter, startTouch } from '../support/touch';

/** The default room and its two side walls. */
const ROOM_OUTER_WIDTH_MM = 3700;
/** The part of a 390 pt phone's width that the top view fills. */
const TOP_VIEW_WIDTH = 358;

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

async function startPiece(page) {
  await tapButton(page, 'Build a room');
  await chooseOption(page, 'View', 'Top');
  await selectTool(page, 'Create piece');
  await expect(page.getByRole('button', { name: 'Show controls' })).toBeVisible();
}

async function drawPiece(page, offsetX) {
  await holdPoint(page, await getScenePoint(page, offsetX, -0.3));
  await holdPoint(page, await getScenePoint(page, offsetX + 0.4, 0.2));
}

test('acceptance 6: in Create piece a tap adds no point, and a hold adds one', async ({
  page,
  signIn,
}) => {
  await signIn();
  await startPiece(page);
  const tapPoint = await getScenePoint(page, -0.5, -0.3);
  const heldPoint = await getScenePoint(page, 0.2, 0.1);

  await page.touchscreen.tap(tapPoint.x, tapPoint.y);
  await expect(page.getByTestId('piece-point')).toHaveCount(0);

  // Had the tap set a point, this hold would have finished the piece.
  await holdPoint(page, heldPoint);
  await expect(getHeading(page, 'Opposite corner')).toBeVisible();
  expect((await getCenter(page.getByTestId('piece-point'))).x).toBeCloseTo(heldPoint.x, -1);
});

test('acceptance 7: with Keep going on, a new piece starts after each piece', async ({
  page,
  signIn,
}) => {
  await signIn();
  await startPiece(page);
  await tapSwitch(page, 'Keep going');

  await drawPiece(page, -0.6);
  await expect(getHeading(page, 'First corner')).toBeVisible();
  await drawPiece(page, 0.1);
  await expect(getHeading(page, 'First corner')).toBeVisible();

  await selectTool(page, 'Move');
  await expect(getHeading(page, 'Panel 2')).toBeVisible();
});

test('builds a run of cabinets by touch, with one turned 90 degrees', async ({ page, signIn }) => {
  const { token } = await signIn();
  await tapButton(page, 'Build a room');
  await chooseOption(page, 'View', 'Top');
  const pointsPerMm = TOP_VIEW_WIDTH / ROOM_OUTER_WIDTH_MM;

  /** Drags the cabinet in the middle of the room by about `offsetX` and `offsetZ` millimetres. */
  async function dragCabinet(offsetX, offsetZ) {
    const center = await getScenePoint(page, 0, 0);
    const touch = await startHold(page, center);
    const start = await getCenter(page.getByTestId('held-point'));
    const offset = { x: offsetX * pointsPerMm, y: offsetZ * pointsPerMm };
    await touch.moveTo({ x: center.x + offset.x, y: center.y + offset.y });
    // The held point trails the finger, so the finger moves on until the point has arrived.
    const held = await getCenter(page.getByTestId('held-point'));
    const finger = {
      x: center.x + 2 * offset.x - (held.x - start.x),
      y: center.y + 2 * offset.y - (held.y - start.y),
    };
    await touch.moveTo(finger);
    return { ...touch, finger };
  }

  async function addCabinetInMiddle() {
    await addItem(page, 'Base cabinet');
    await selectTool(page, 'Move');
    await enterValue(page, 'From the left', '1500');
    await enterValue(page, 'From the back', '900');
  }

  async function hideControls(tool) {
    await selectTool(page, tool);
    await expect(page.getByRole('button', { name: 'Show controls' })).toBeVisible();
  }

  await addItem(page, 'Base cabinet');
  await addCabinetInMiddle();
  await hideControls('Move');

  await test.step('a second finger cancels the move', async () => {
    const { finger } = await dragCabinet(600, 0);
    const touch = await startTouch(page, finger, { x: 60, y: finger.y });
    await expect(page.getByTestId('held-point')).toBeHidden();
    await touch.end();
    await expect(page.getByRole('textbox', { name: 'From the left' })).toHaveValue('1500');
  });

  await test.step('two cabinets are dropped 40 mm from their neighbours', async () => {
    await (await dragCabinet(-860, -860)).end();
    await addCabinetInMiddle();
    await selectTool(page, 'Rotate');
    await tapButton(page, 'Rotate 90° left');
    await hideControls('Rotate');
    await (await dragCabinet(-271, -849)).end();
  });

  await test.step('a drag without a hold moves only the camera', async () => {
    await dragTouch(
      page,
      await getScenePoint(page, -0.45, -0.45),
      await getScenePoint(page, 0.3, 0.3),
    );
  });

  await test.step('the saved neighbours touch exactly', async () => {
    await tapButton(page, 'Save');
    await tapButton(page, 'Save project');
    const fetchItems = async () =>
      (await callApi('GET', '/projects', { token })).projects[0]?.items ?? [];
    await expect.poll(fetchItems).toMatchObject([
      { position: { x: 0, y: 0, z: 0 }, rotationY: 0 },
      { position: { x: 600, y: 0, z: 0 }, rotationY: 0 },
      { position: { x: 1200, y: 0, z: 600 }, rotationY: 90 },
    ]);
  });

  await test.step('the cut list has 5 carcass parts, a door and a back for each cabinet', async () => {
    await tapButton(page, 'Deselect');
    await tapButton(page, 'Cut list');
    await page.setViewportSize({ width: 390, height: 2400 });
    await expect(page.getByText(/^\d+ parts$/)).toHaveText(['15 parts', '3 parts', '3 parts']);
  });
});
