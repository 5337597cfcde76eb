import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';

import { openEditor } from '@/components/editor/testing/editorSteps';
import { getPlanTemplate } from '@core/catalog';

import {
  chooseOption,
  enterValue,
  getTextInput,
  pressControl,
  renderSignedInApp,
} from '../../dev/testing/renderApp';

afterEach(() => jest.restoreAllMocks());

/** Android's back button, or on iOS the control named `iosLabel`. */
function pressSystemBack(iosLabel) {
  if (Platform.OS === 'ios') return pressControl(iosLabel);
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

describe('catalog', () => {
  async function openCatalog(options) {
    const app = await renderSignedInApp(options);
    await app.navigate('Tabs', { screen: 'Catalog' });
    return app;
  }

  it("opens a plan as an unsaved draft with the defaults of the maker's unit", async () => {
    const app = await openCatalog({ unit: 'in' });
    await pressControl('Base cabinet, 24 × 30 × 22 in, Free');
    expect(getTextInput('Thickness')).toHaveDisplayValue('3/4');
    expect(app.account.projects.getState().projects).toEqual([]);
  });

  it('offers the other categories when only they match the query', async () => {
    await openCatalog();
    fireEvent.changeText(getTextInput('Search plans'), 'three-bay');
    await chooseOption('Category', 'Shoe racks');
    await pressControl('Search all plans');
    expect(screen.getByLabelText(/^Three-bay wardrobe, .*, Pro$/)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('asks for a name on the first save', async () => {
    const editor = await openEditor('base-cabinet');
    await pressControl('Save');
    fireEvent.changeText(getTextInput('Name'), 'Utility cupboard');
    await pressControl('Save project');
    expect(editor.getSavedContent().name).toBe('Utility cupboard');
  });

  it('includes text that is still being typed', async () => {
    const editor = await openEditor('base-cabinet', { isSaved: true });
    fireEvent.changeText(getTextInput('Width'), '450');
    await pressControl('Save');
    expect(editor.getSavedContent().items[0].params.widthMm).toBe(450);
  });

  it('reports a failed write and keeps the changes', async () => {
    const editor = await openEditor('base-cabinet', { isSaved: true });
    await enterValue('Width', '450');
    editor.services.storage.failingWrites = /./;
    await pressControl('Save');
    expect(editor.stores.toast.getState().toast.tone).toBe('danger');
    expect(screen.getByText('Unsaved changes')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  async function leaveWithTypedWidth(options) {
    const editor = await openEditor('base-cabinet', options);
    fireEvent.changeText(getTextInput('Width'), '450');
    await pressSystemBack('Back');
    return editor;
  }

  it('closes an unchanged draft without asking', async () => {
    const editor = await openEditor('base-cabinet');
    await pressSystemBack('Back');
    expect(editor.getRouteName()).toBe('Home');
    expect(editor.getContent()).toBeNull();
  });

  it('keeps the changes on Keep editing', async () => {
    const editor = await leaveWithTypedWidth();
    await pressControl('Keep editing');
    expect(editor.getRouteName()).toBe('PlanEditor');
    expect(editor.getParams().widthMm).toBe(450);
  });

  it('restores the saved project on Discard', async () => {
    const editor = await leaveWithTypedWidth({ isSaved: true });
    await pressControl('Discard');
    expect(editor.getRouteName()).toBe('Home');
    expect(editor.getParams().widthMm).toBe(600);
  });

  it('names and stores a new project on Save', async () => {
    const editor = await leaveWithTypedWidth();
    await act(async () => fireEvent.press(screen.getAllByLabelText('Save').at(-1)));
    await pressControl('Save project');
    expect(editor.getRouteName()).toBe('Home');
    expect(editor.getSavedContent().items[0].params.widthMm).toBe(450);
  });
});

describe('inspecting', () => {
  it('shows the sizes, bands and groove of a panel chosen from the list', async () => {
    await openEditor('base-cabinet');
    await pressControl('Hidden pieces');
    fireEvent.press(screen.getByText('Side 1 of 2'));
    expect(screen.getByLabelText('Cut size: 720 × 559 mm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bands: L1 · Oak band · 1 mm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Groove: 6 mm wide, 8 mm deep, 18 mm from L2')).toBeOnTheScreen();
  });

  it('hides a panel without changing the project', async () => {
    const editor = await openEditor('base-cabinet');
    const initialContent = editor.getContent();
    await pressControl('Hidden pieces');
    await pressControl(/^Hide A\d Door$/);
    expect(screen.getByText('1 hidden piece')).toBeOnTheScreen();
    expect(editor.getContent()).toBe(initialContent);
  });

  it('lists the parts and hardware of an assembly step', async () => {
    await openEditor('base-cabinet');
    await pressControl('Assembly steps');
    await pressControl('Next');
    expect(screen.getByText('Bottom')).toBeOnTheScreen();
    expect(screen.getByText('Carcass screws')).toBeOnTheScreen();
  });

  it('returns from the assembly steps to the fields on back', async () => {
    await openEditor('base-cabinet');
    await pressControl('Assembly steps');
    await pressSystemBack('Close details');
    expect(getTextInput('Width')).toBeOnTheScreen();
  });

  it('keeps the tab and typed text when rotation swaps the sheet for a side panel', async () => {
    await openEditor('base-cabinet');
    await pressControl('Interior');
    fireEvent.changeText(getTextInput('Front gap'), '4');
    await act(async () =>
      Dimensions.set({ window: { width: 667, height: 375, scale: 2, fontScale: 1 } }),
    );
    expect(screen.getByTestId('side-panel')).toBeOnTheScreen();
    expect(getTextInput('Front gap')).toHaveDisplayValue('4');
  });
});

describe('project states', () => {
  it('is read-only for an item from a newer generator', async () => {
    await openEditor('base-cabinet', { itemFields: { generatorVersion: 99 } });
    expect(getTextInput('Width')).toHaveProp('readOnly', true);
    expect(screen.queryByLabelText('Save')).toBeNull();
  });

  it('asks for an update when the plan is unknown', async () => {
    await openEditor('base-cabinet', { itemFields: { templateId: 'future-plan' } });
    expect(screen.getByText('Update to open this project')).toBeOnTheScreen();
  });

  it('offers the default params for stored params that are invalid', async () => {
    const editor = await openEditor('base-cabinet', { params: { widthMm: 10, heightMm: 10 } });
    await pressControl("Use the plan's sizes");
    expect(editor.getParams()).toMatchObject({ widthMm: 600, heightMm: 720 });
  });

  it('records the current generatorVersion when a plan update is accepted', async () => {
    jest.replaceProperty(getPlanTemplate('base-cabinet'), 'generatorVersion', 99);
    const editor = await openEditor('base-cabinet', { itemFields: { generatorVersion: 1 } });
    await pressControl('Accept the update');
    expect(editor.getContent().items[0].generatorVersion).toBe(99);
  });

  it('shows MissingProject when the open project is deleted', async () => {
    const editor = await openEditor('base-cabinet', { isSaved: true });
    await act(() => editor.account.projectActions.deleteProject(editor.projectId));
    expect(screen.getByText('This project is gone')).toBeOnTheScreen();
  });
});
