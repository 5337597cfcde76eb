import {
  addItem,
  chooseView,
  getScenePoint,
  holdPoint,
  selectItem,
  selectTool,
  startHold,
} from '../support/build';
import { enterValue, openCard, openTab, tapButton } from '../support/controls';
import { chooseOption, tapSwitch } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { startTouch } from '../support/touch';

test('an L-shaped kitchen of nine cabinets', async ({ page, signIn, saveScreenshot }) => {
  const saveWithText = async (name, text) => {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await saveScreenshot(`build-${name}`);
  };
  await signIn();
  await openTab(page, 'Build');
  await saveWithText('tab-empty', 'Lay out a whole room');
  await tapButton(page, 'New room');
  await saveWithText('empty-room', 'Your room is empty');

  await tapButton(page, 'Add');
  await saveWithText('add-cabinets', 'Kitchen base');
  await chooseOption(page, 'Section', 'Components');
  await saveWithText('add-components', 'Worktop');
  await chooseOption(page, 'Section', 'My plans');
  await saveWithText('add-no-saved-plans', 'No saved plans yet');
  await tapButton(page, 'Close');

  const addItems = async (...names) => {
    for (const name of names) await addItem(page, name);
  };
  await addItems('Blind corner, left', 'Sink base', 'Kitchen drawer base', 'Pantry');
  await addItems('Wall cabinet');
  await tapButton(page, 'Duplicate');
  await tapButton(page, 'Duplicate');
  await saveWithText('hint', 'Hold an item');
  await addItems('Kitchen base');
  await selectTool(page, 'Rotate');
  await tapButton(page, 'Put against the left wall');
  await saveWithText('rotate', 'Angle');
  await addItems('Kitchen drawer base', 'End panel', 'Worktop', 'Plinth');
  await tapButton(page, 'Deselect');
  await page.getByRole('button', { name: /Hold an item/ }).click();
  await tapButton(page, 'Save');
  await enterValue(page, 'Name', 'Alder Street kitchen');
  await saveWithText('kitchen', /^Saved$/);

  await chooseView(page, 'Front');
  await saveWithText('front-view', 'Tap one to select it');
  await chooseView(page, 'Top');
  await saveWithText('top-view', 'Tap one to select it');
  await chooseView(page, '3D');

  const drag = await startHold(page, await getScenePoint(page, 0.45, 0.1));
  await drag.moveTo(await getScenePoint(page, 0.51, 0.125));
  await saveScreenshot('build-drag');
  await drag.moveTo(await getScenePoint(page, 0.1, 0));
  await saveScreenshot('build-overlap');
  await drag.cancel();

  await selectItem(page, 'B · Sink base');
  await selectTool(page, 'Move');
  await saveWithText('move', 'From the left');
  await selectTool(page, 'Align');
  await saveWithText('align', 'Tap the item to align to');
  await tapButton(page, 'Edit');
  await enterValue(page, 'Width', '900');
  await saveWithText('edit-cabinet', '900 × 720 × 560 mm');
  await tapButton(page, 'Item list');
  await saveWithText('item-list', 'Hidden items stay in the cut list.');
  await tapButton(page, 'Close');

  await selectTool(page, 'Create piece');
  await saveWithText('piece-start', 'First corner');
  await holdPoint(page, await getScenePoint(page, -0.1, 0.32));
  const corner = await startHold(page, await getScenePoint(page, 0.25, 0.6));
  await saveWithText('piece-preview', 'Opposite corner');
  await corner.end();
  await tapButton(page, 'Edit');
  await page.getByText('Lock grain').scrollIntoViewIfNeeded();
  await saveWithText('edit-piece', 'Lock grain');
  await tapButton(page, 'Undo');

  await tapSwitch(page, 'Room size');
  await enterValue(page, 'Room width', '100');
  await saveWithText('room-error', /Enter a length from/);
  await enterValue(page, 'Room width', '3600');
  await tapButton(page, 'Save');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await tapButton(page, 'Back');
  await saveWithText('tab', 'Build · Today');

  await openCard(page, 'Alder Street kitchen');
  await selectTool(page, 'Create piece');
  await selectTool(page, 'Create piece');
  await saveWithText('piece-sizes', 'Or type its sizes');
  const pressPoint = await getScenePoint(page, 0, 0.4);
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await startTouch(page, pressPoint);
  await expect(page.getByTestId('hold-ring')).toBeAttached();
  await page.clock.runFor(300);
  await saveScreenshot('build-hold-progress');
});
