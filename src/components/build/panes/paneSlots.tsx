import type { ReactNode } from 'react';

import type { PaneSlots } from '@/components/editor/layout/PaneBody';
import { PaneTitle } from '@/components/editor/layout/PaneTitle';
import { CameraControls } from '@/components/editor/view/CameraControls';
import { Notice } from '@/components/ui';

import { AlignControls } from './AlignControls';
import { ItemPane } from './ItemPane';
import { MoveControls } from './MoveControls';
import { PieceControls, PieceSummary } from './PieceControls';
import { RoomControls } from './RoomControls';
import { RotateControls } from './RotateControls';
import { SceneSummary } from './SceneSummary';
import { SelectionSummary } from './SelectionSummary';
import type { BuildEditorState } from '../useBuildEditor';

const TOOL_CONTROLS = { move: MoveControls, rotate: RotateControls, align: AlignControls };

/** What the sheet or the side panel holds for the current pane, tool and selection. */
export function getPaneSlots(
  editor: BuildEditorState,
  viewPicker: ReactNode,
): Omit<PaneSlots, 'footer'> {
  const { pane, tool, selectedItem: item } = editor;
  const closePane = () => editor.showPane('summary');
  if (pane === 'camera') {
    return {
      contentKey: pane,
      paneHeader: <PaneTitle title="Camera" onClose={closePane} />,
      children: (
        <>
          {viewPicker}
          <CameraControls viewport={editor.viewport} />
        </>
      ),
    };
  }
  if (pane === 'room') {
    return {
      contentKey: pane,
      paneHeader: <PaneTitle title="Room" onClose={closePane} />,
      children: <RoomControls editor={editor} />,
    };
  }
  if (tool === 'piece') {
    return {
      contentKey: tool,
      prefersCollapsed: pane !== 'tool',
      paneHeader: <PieceSummary editor={editor} />,
      children: <PieceControls editor={editor} />,
    };
  }
  if (item) {
    const Controls = pane === 'item' ? ItemPane : TOOL_CONTROLS[tool];
    return {
      contentKey: pane === 'item' ? pane : tool,
      prefersCollapsed: pane === 'summary',
      paneHeader: <SelectionSummary editor={editor} item={item} />,
      children: <Controls key={item.id} editor={editor} item={item} />,
    };
  }

  const hasItems = editor.content.items.length > 0;
  const needsSelection = hasItems && pane === 'tool';
  return {
    contentKey: 'scene',
    prefersCollapsed: hasItems && !needsSelection && !editor.hasNotice,
    paneHeader: <SceneSummary editor={editor} />,
    children: needsSelection ? (
      <Notice
        message={`Tap the item that you want to ${tool}.`}
        action={{ label: 'Choose from the list', onPress: () => editor.showDialog('items') }}
      />
    ) : (
      <RoomControls editor={editor} />
    ),
  };
}
