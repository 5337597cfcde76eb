import { fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getPlanTemplate } from '@core/catalog';
import { createPlanProject } from '@core/project';
import { createCabinet, createScene } from '@core/sceneEditor/testing/sampleScenes';

import {
  chooseOption,
  enterValue,
  getTextInput,
  pressControl,
  renderProjectScreen,
  renderSignedInApp,
  typeText,
} from '../../dev/testing/renderApp';

const CABINETS = [createCabinet('Sink'), createCabinet('Hob', { x: 2000, z: 800 })];

async function openRoom(items = CABINETS, otherProjects = []) {
  const app = await renderProjectScreen('BuildEditor', {
    projects: [createScene(items), ...otherProjects],
  });
  return { ...app, getItems: () => app.draftActions.getContent().items };
}

async function openRoomWithSelection() {
  const room = await openRoom();
  await pressControl('Item list');
  fireEvent.press(await screen.findByText('B · Hob'));
  return { ...room, getSelectedItem: () => room.getItems()[1] };
}

describe('opening Build', () => {
  it('acceptance 1: a new account has an empty Home with buttons to the Catalog and Build', async () => {
    const app = await renderSignedInApp();
    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    await pressControl('Browse the catalog');
    expect(app.getRouteName()).toBe('Catalog');
    await app.navigate('Tabs', { screen: 'Home' });
    await pressControl('Lay out a room');
    expect(screen.getByText('Your room is empty')).toBeOnTheScreen();
  });

  it('reopens a saved room from the Build tab', async () => {
    const app = await renderSignedInApp({ projects: [createScene(CABINETS)] });
    await app.navigate('Tabs', { screen: 'Build' });
    await pressControl(/^New room, Build/);
    expect(screen.getByText('2 items')).toBeOnTheScreen();
  });
});

it('configures the hold for 400 ms and one finger', async () => {
  await openRoom();
  expect(getByGestureTestId('scene-hold').config).toMatchObject({
    activateAfterLongPress: 400,
    maxPointers: 1,
  });
});

it('disables the hold in a read-only room', async () => {
  const app = await renderSignedInApp();
  const content = createScene([createCabinet('Sink', {}, { generatorVersion: 99 })]);
  await app.navigate('BuildEditor', {
    projectId: app.account.drafts.getState().createDraft(content),
  });
  expect(getByGestureTestId('scene-hold').config.enabled).toBe(false);
});

it('adds a saved plan with its name and sizes', async () => {
  const plan = createPlanProject(getPlanTemplate('bookcase'), { itemId: 'item', unit: 'mm' });
  plan.items[0].params.widthMm = 750;
  const room = await openRoom([], [{ ...plan, name: 'Cookbooks' }]);
  await pressControl('Add');
  await chooseOption('Section', 'My plans');
  await pressControl('Add Cookbooks');
  expect(room.getItems()).toMatchObject([{ name: 'Cookbooks', params: { widthMm: 750 } }]);
});

it('adds a piece with a size that is still being typed', async () => {
  const room = await openRoom([]);
  await pressControl('Create piece');
  typeText('Width', '845');
  await pressControl('Add piece');
  expect(room.getItems()[0].customBox).toEqual({ w: 845, h: 600, d: 18 });
});

describe('the selected item', () => {
  it('moves to a typed position', async () => {
    const room = await openRoomWithSelection();
    await enterValue('Above the floor', '125');
    expect(room.getSelectedItem().position.y).toBe(125);
  });

  it('refuses a position outside the room', async () => {
    await openRoomWithSelection();
    await enterValue('From the left', '3100');
    expect(screen.getByText('Enter a length from 0 mm to 3000 mm.')).toBeOnTheScreen();
  });

  it('rotates to a typed angle', async () => {
    const room = await openRoomWithSelection();
    await pressControl('Rotate');
    await enterValue('Angle', '-45');
    expect(room.getSelectedItem().rotationY).toBe(315);
  });

  it('aligns to an item chosen from the list', async () => {
    const room = await openRoomWithSelection();
    await pressControl('Align');
    fireEvent.press(await screen.findByText('Tap the item to align to'));
    fireEvent.press(await screen.findByText('A · Sink'));
    await pressControl('Align back');
    expect(room.getSelectedItem().position.z).toBe(0);
  });

  it("is resized with the Plan editor's fields", async () => {
    const room = await openRoomWithSelection();
    await pressControl('Edit');
    await enterValue('Width', '450');
    expect(room.getSelectedItem().params.widthMm).toBe(450);
  });

  it('is renamed', async () => {
    const room = await openRoomWithSelection();
    await pressControl('Rename');
    fireEvent.changeText(getTextInput('Name'), 'Island');
    await pressControl('Rename item');
    expect(room.getSelectedItem().name).toBe('Island');
  });

  it('is restored by Undo after Delete', async () => {
    const room = await openRoomWithSelection();
    await pressControl('Delete');
    expect(room.getItems()).toHaveLength(1);
    await pressControl('Undo');
    expect(room.getItems()).toEqual(CABINETS);
  });
});
