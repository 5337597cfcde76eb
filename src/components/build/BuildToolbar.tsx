import { useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import {
  Icon,
  LIMITED_FONT_SCALE,
  NameDialog,
  SegmentedControl,
  Text,
  Toolbar,
  ToolbarButton,
  Touchable,
  useCommitFields,
  type Option,
} from '@/components/ui';
import { usePlanGate } from '@/hooks/useAccess';
import { useDraftActions } from '@/hooks/useDraft';
import { findPlanTemplate } from '@core/catalog';
import { deleteItem, duplicateItem, type PieceOptions } from '@core/sceneEditor';
import { spacing } from '@core/theme';
import type { SceneItem } from '@core/types';

import type { EditorProps, ItemProps, Pane } from './useBuildEditor';

const SHAPE_PICKER_WIDTH = 144;

const SHAPE_OPTIONS: Option<PieceOptions['shape']>[] = [
  { value: 'panel', label: 'Panel' },
  { value: 'cube', label: 'Cube' },
];

function PieceOptionControls({ editor: { pieceOptions, sendEvent } }: EditorProps) {
  const { shape, keepsGoing } = pieceOptions;
  const setOptions = (options: Partial<PieceOptions>) =>
    sendEvent({ type: 'setPieceOptions', options });
  return (
    <>
      <SegmentedControl
        label="Shape"
        options={SHAPE_OPTIONS}
        value={shape}
        onChange={(newShape) => setOptions({ shape: newShape })}
        style={styles.shapePicker}
      />
      <Touchable
        role="switch"
        aria-label="Keep going"
        aria-checked={keepsGoing}
        onPress={() => setOptions({ keepsGoing: !keepsGoing })}
        style={styles.toggle}
      >
        <Icon
          name={keepsGoing ? 'checkmark-circle' : 'ellipse-outline'}
          color={keepsGoing ? 'accent' : 'textSecondary'}
        />
        <Text variant="label" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          Keep going
        </Text>
      </Touchable>
    </>
  );
}

function ItemButtons({ editor, item }: ItemProps) {
  const { edit } = useDraftActions(editor.projectId);
  const commitFields = useCommitFields();
  const runWithPlan = usePlanGate();
  const [isRenaming, setIsRenaming] = useState(false);
  const changeItem = (changes: Partial<SceneItem>) =>
    editor.editItem(item.id, (_content, current) => ({ ...current, ...changes }));

  function duplicateSelection() {
    commitFields();
    runWithPlan(findPlanTemplate(item.templateId), () =>
      editor.sendEvent({ type: 'addItems', addItems: duplicateItem }),
    );
  }

  function deleteSelection() {
    editor.showPane('summary');
    edit((content) => deleteItem(content, item.id));
    // A toast would cover the Undo button.
    AccessibilityInfo.announceForAccessibility(`Deleted “${item.name}”. Undo brings it back.`);
  }

  return (
    <>
      <ToolbarButton icon="copy-outline" caption="Duplicate" onPress={duplicateSelection} />
      <ToolbarButton icon="text-outline" caption="Rename" onPress={() => setIsRenaming(true)} />
      <ToolbarButton
        icon="eye-off-outline"
        caption="Hide"
        checked={item.hidden}
        onPress={() => changeItem({ hidden: !item.hidden })}
      />
      <ToolbarButton icon="trash-outline" caption="Delete" onPress={deleteSelection} />
      {isRenaming && (
        <NameDialog
          title="Rename this item"
          initialName={item.name}
          submitLabel="Rename item"
          onSubmit={(name) => changeItem({ name })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

function SceneButtons({ editor: { pane, showPane, viewport } }: EditorProps) {
  const getToggleProps = (target: Pane) => ({
    checked: pane === target,
    onPress: () => showPane(pane === target ? 'summary' : target),
  });
  return (
    <>
      <ToolbarButton
        icon="home-outline"
        caption="Room"
        label="Room size"
        {...getToggleProps('room')}
      />
      <ToolbarButton icon="videocam-outline" caption="Camera" {...getToggleProps('camera')} />
      <ToolbarButton
        icon="scan-outline"
        caption="Fit"
        label="Fit to screen"
        onPress={() => viewport?.fitView()}
      />
    </>
  );
}

/** Floats over the room, with the actions of the selection or else those of the whole room. */
export function BuildToolbar({ editor }: EditorProps) {
  const { selectedItem, isReadOnly } = editor;
  if (editor.tool === 'piece') {
    return (
      <Toolbar label="Piece options">
        <PieceOptionControls editor={editor} />
      </Toolbar>
    );
  }

  function clearSelection() {
    editor.showPane('summary');
    editor.sendEvent({ type: 'selectItem', itemId: null });
  }

  return (
    <Toolbar label={selectedItem ? 'Item actions' : 'Room actions'}>
      {!selectedItem && <SceneButtons editor={editor} />}
      {selectedItem && !isReadOnly && <ItemButtons editor={editor} item={selectedItem} />}
      <ToolbarButton
        icon="list-outline"
        caption="List"
        label="Item list"
        disabled={editor.content.items.length === 0}
        onPress={() => editor.showDialog('items')}
      />
      {selectedItem && (
        <ToolbarButton icon="checkmark" caption="Deselect" onPress={clearSelection} />
      )}
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  shapePicker: { width: SHAPE_PICKER_WIDTH },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
});
