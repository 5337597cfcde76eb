import { act, renderHook } from '@testing-library/react-native';

import { useCommittedDraft } from '@/hooks/useCommittedDraft';
import { useDraftActions } from '@/hooks/useDraft';
import { useUnsavedDrafts } from '@/hooks/useUnsavedDrafts';

import { addDevice, restartDevice, signUpDevice } from '../../../dev/testing/launchStores';
import { StoresProvider } from '../StoresProvider';
import {
  addItem,
  addSyncedProject,
  createContent,
  flushPromises,
  getDraftActions,
  getItemIds,
  getItemIdsByName,
  getProject,
  getToastMessage,
  saveItem,
  syncDevices,
} from '../testing/projectSteps';

let phone;
let id;
let actions;

beforeEach(async () => {
  phone = await signUpDevice();
  id = await addSyncedProject(phone);
  actions = getDraftActions(phone, id);
});

function renderOnPhone(useValue) {
  return renderHook(useValue, {
    wrapper: ({ children }) => <StoresProvider {...phone}>{children}</StoresProvider>,
  });
}

function readHook(useValue) {
  const { result, unmount } = renderOnPhone(useValue);
  unmount();
  return result.current;
}

function getView(projectId = id) {
  return readHook(function useView() {
    return useCommittedDraft(projectId);
  });
}

const getShownItemIds = () => getItemIds(getDraftActions(phone, id).getContent());
const createDraft = () => phone.account.drafts.getState().createDraft(createContent('Bookcase'));

describe('editing', () => {
  test('a saved project has a draft before any edit', () => {
    expect(getView()).toEqual({
      content: createContent(),
      isSaved: true,
      hasUnsavedChanges: false,
      canUndo: false,
      canRedo: false,
    });
  });

  test('an edit changes the draft and not the saved project', () => {
    actions.edit(addItem('b'));
    expect(getShownItemIds()).toEqual(['a', 'b']);
    expect(getItemIdsByName(phone)).toEqual({ Kitchen: ['a'] });
  });

  test('a mounted hook follows edits with the same actions object', () => {
    const { result } = renderOnPhone(function useEditor() {
      return { view: useCommittedDraft(id), actions: useDraftActions(id) };
    });
    const firstActions = result.current.actions;
    act(() => firstActions.edit(addItem('b')));
    expect(result.current.view).toMatchObject({ hasUnsavedChanges: true, canUndo: true });
    expect(result.current.actions).toBe(firstActions);
  });

  test('an unchanged item keeps its identity through edit, save and sync', async () => {
    const [item] = actions.getContent().items;
    await saveItem(phone, id, 'b');
    await syncDevices(phone);
    expect(actions.getContent().items[0]).toBe(item);
  });

  test('each preview starts from the committed content', () => {
    actions.preview(addItem('b'));
    actions.preview(addItem('c'));
    expect(getShownItemIds()).toEqual(['a', 'c']);
  });

  test('a preview writes nothing', async () => {
    const entries = new Map(phone.services.storage.entries);
    actions.preview(addItem('b'));
    await flushPromises();
    expect(phone.services.storage.entries).toEqual(entries);
  });

  test('cancelPreview restores the committed content', () => {
    actions.preview(addItem('b'));
    actions.cancelPreview();
    expect(getShownItemIds()).toEqual(['a']);
  });
});

describe('undo and redo', () => {
  test('a drag is one undo step', () => {
    actions.preview(addItem('b'));
    actions.edit(addItem('c'));
    actions.undo();
    expect(getView()).toMatchObject({
      content: createContent(),
      hasUnsavedChanges: false,
      canUndo: false,
    });
  });

  test('redo repeats the undone edit', () => {
    actions.edit(addItem('b'));
    actions.undo();
    actions.redo();
    expect(getShownItemIds()).toEqual(['a', 'b']);
  });

  test('an edit clears the redo stack', () => {
    actions.edit(addItem('b'));
    actions.undo();
    actions.edit(addItem('c'));
    expect(getView().canRedo).toBe(false);
  });

  test('only consecutive edits with one mergeKey share a step', () => {
    actions.edit(addItem('b'), { mergeKey: 'shelves' });
    actions.edit(addItem('c'), { mergeKey: 'drawers' });
    actions.edit(addItem('d'), { mergeKey: 'shelves' });
    actions.edit(addItem('e'), { mergeKey: 'shelves' });
    actions.undo();
    expect(getShownItemIds()).toEqual(['a', 'b', 'c']);
  });

  test('merged edits that cancel out leave no step', () => {
    actions.edit(addItem('b'), { mergeKey: 'shelves' });
    actions.edit(() => createContent(), { mergeKey: 'shelves' });
    expect(getView()).toMatchObject({ canUndo: false, canRedo: false });
  });

  test('an edit that changes nothing adds no step', () => {
    actions.edit((content) => ({ ...content }));
    expect(getView().canUndo).toBe(false);
  });

  test('undo after a save keeps the saved name', async () => {
    actions.edit(addItem('b'));
    await actions.save('Pantry');
    actions.undo();
    expect(getView()).toMatchObject({ content: createContent('Pantry'), hasUnsavedChanges: true });
  });
});

describe('saving', () => {
  test('stores a new draft under its trimmed name', async () => {
    const newId = createDraft();
    await getDraftActions(phone, newId).save(' Hall shelves ');
    expect(getProject(phone, newId).content.name).toBe('Hall shelves');
    expect(getView(newId)).toMatchObject({ isSaved: true, hasUnsavedChanges: false });
  });

  test('a double tap makes one revision', async () => {
    actions.edit(addItem('b'));
    await Promise.all([actions.save(), actions.save()]);
    expect(getProject(phone, id).revision.version).toBe(2);
  });

  test('an edit during the write stays unsaved', async () => {
    const unsubscribe = phone.account.projects.subscribe(() => {
      unsubscribe();
      actions.edit(addItem('c'));
    });
    await saveItem(phone, id, 'b');
    expect(getView()).toMatchObject({
      content: createContent('Kitchen', ['a', 'b', 'c']),
      hasUnsavedChanges: true,
    });
  });

  test('names the item that fails the schema', async () => {
    actions.edit((content) => ({ ...content, items: [{ ...content.items[0], rotationY: 999 }] }));
    await expect(actions.save()).rejects.toThrow(`“a” has a value that can't be saved`);
  });

  test('a failed write rejects and keeps the draft', async () => {
    phone.services.storage.failingWrites = /projects\//;
    await expect(saveItem(phone, id, 'b')).rejects.toThrow("Couldn't save on this device");
    expect(getView()).toMatchObject({
      content: createContent('Kitchen', ['a', 'b']),
      hasUnsavedChanges: true,
    });
  });

  test('a failed write of the draft itself is shown', async () => {
    phone.services.storage.failingWrites = /drafts\//;
    actions.edit(addItem('b'));
    await flushPromises();
    expect(getToastMessage(phone)).toContain("Couldn't save on this device");
  });
});

describe('after a restart', () => {
  test('unsaved edits are restored', async () => {
    actions.edit(addItem('b'));
    phone = await restartDevice(phone);
    expect(getView()).toMatchObject({
      content: createContent('Kitchen', ['a', 'b']),
      hasUnsavedChanges: true,
    });
  });

  test('an edited draft that was never saved is listed', async () => {
    const newId = createDraft();
    getDraftActions(phone, newId).edit(addItem('b'));
    phone = await restartDevice(phone);
    expect(readHook(useUnsavedDrafts)).toMatchObject([{ id: newId, isSaved: false }]);
  });

  test('an unedited new draft is not restored', async () => {
    const newId = createDraft();
    phone = await restartDevice(phone);
    expect(getView(newId)).toBeNull();
  });

  test('discarded edits are not restored', async () => {
    actions.edit(addItem('b'));
    actions.discard();
    phone = await restartDevice(phone);
    expect(getShownItemIds()).toEqual(['a']);
  });

  test('a stored draft that its save could not remove has no unsaved changes', async () => {
    actions.edit(addItem('b'));
    await flushPromises();
    phone.services.storage.failingWrites = /drafts\//;
    await actions.save('Pantry');
    phone = await restartDevice(phone);
    expect(getView()).toMatchObject({ content: { name: 'Pantry' }, hasUnsavedChanges: false });
  });
});

describe('when the saved project changes', () => {
  let tablet;

  beforeEach(async () => {
    tablet = await addDevice(phone);
  });

  test('a draft without unsaved changes adopts the new revision', async () => {
    await saveItem(phone, id, 'b');
    await syncDevices(phone, tablet);
    await saveItem(tablet, id, 'c');
    await syncDevices(tablet, phone);
    expect(getShownItemIds()).toEqual(['a', 'b', 'c']);
  });

  test('the save of an edited draft keeps both designs', async () => {
    actions.edit(addItem('phone'));
    await saveItem(tablet, id, 'tablet');
    await syncDevices(tablet, phone);
    phone.services.clock.advanceTime(1000);
    await actions.save();
    await syncDevices(phone);
    expect(getItemIdsByName(phone)).toEqual({
      Kitchen: ['a', 'phone'],
      'Kitchen (conflict copy)': ['a', 'tablet'],
    });
  });

  test('a stale draft still has unsaved changes after undoing every edit', async () => {
    actions.edit(addItem('phone'));
    await saveItem(tablet, id, 'tablet');
    await syncDevices(tablet, phone);
    actions.undo();
    expect(getView()).toMatchObject({ content: createContent(), hasUnsavedChanges: true });
  });

  test('an edited draft adopts a rename without a conflict', async () => {
    actions.edit(addItem('b'));
    await tablet.account.projectActions.renameProject(id, 'Pantry');
    await syncDevices(tablet, phone);
    await actions.save();
    await syncDevices(phone);
    expect(getItemIdsByName(phone)).toEqual({ Pantry: ['a', 'b'] });
  });

  test('an edited draft is kept after a deletion on another device', async () => {
    actions.edit(addItem('b'));
    await tablet.account.projectActions.deleteProject(id);
    await syncDevices(tablet, phone);
    expect(readHook(useUnsavedDrafts)).toMatchObject([{ id, isSaved: false }]);
  });

  test('a deletion on this device removes the draft', async () => {
    actions.edit(addItem('b'));
    await phone.account.projectActions.deleteProject(id);
    expect(getView()).toBeNull();
  });
});
