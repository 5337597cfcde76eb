import { useCallback, useMemo, type Ref } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useFinishTyping } from '@/components/ui';
import { SceneViewport, type SceneViewportHandle } from '@/components/viewport';
import { usePreviewValue } from '@/hooks/useCommittedDraft';
import type { ScreenInsets, ScreenPoint, ViewName } from '@core/drawing';
import { generateDesign } from '@core/project';
import { getPreviewDesign, PREVIEW_PIECE_ID, type ToolEvent } from '@core/sceneEditor';

import { HoldHint } from './HoldHint';
import { ToolOverlay } from './ToolOverlay';
import { useHoldGesture } from './useHoldGesture';
import type { EditorProps } from '../useBuildEditor';

const GHOST_ITEM_IDS = [PREVIEW_PIECE_ID];

interface BuildViewportProps extends EditorProps {
  ref: Ref<SceneViewportHandle>;
  insets: ScreenInsets;
  viewName: ViewName;
  onViewChange: (viewName: ViewName) => void;
}

/** The only component that renders on each step of a drag. */
export function BuildViewport({ ref, editor, insets, viewName, onViewChange }: BuildViewportProps) {
  const { projectId, toolStore, sendEvent, isReadOnly } = editor;
  const content = usePreviewValue(projectId, (preview) => preview) ?? editor.content;
  const finishTyping = useFinishTyping();
  const state = useStore(toolStore);
  const { pointer, selectedId, tool } = state;

  const design = useMemo(() => generateDesign(content), [content]);
  const hiddenItemIds = useMemo(
    () => content.items.filter(({ hidden }) => hidden).map(({ id }) => id),
    [content],
  );

  const sendPointerEvent = useCallback(
    (event: ToolEvent) => {
      if (event.type !== 'tap' && event.type !== 'holdStart') return sendEvent(event);
      // Typed text belongs to the current selection, and a tap that ends typing keeps it.
      const endsTyping = event.type === 'tap' && Keyboard.isVisible();
      finishTyping();
      if (!endsTyping) sendEvent(event);
    },
    [finishTyping, sendEvent],
  );
  const handleTap = useCallback(
    (_pick: unknown, point: ScreenPoint) => sendPointerEvent({ type: 'tap', point }),
    [sendPointerEvent],
  );
  const holdGesture = useHoldGesture(sendPointerEvent, !isReadOnly);
  const isDragging = pointer.phase === 'dragging';
  // The selection's tint would hide the finish that is being chosen.
  const choosesFinish =
    editor.pane === 'item' &&
    (editor.itemTab === 'finish' || Boolean(editor.selectedItem?.customBox));
  const tintedIds = [selectedId, state.alignTargetId, PREVIEW_PIECE_ID].filter((id) => id !== null);
  const showsHint =
    content.items.length > 0 && tool === 'move' && editor.pane === 'summary' && !isReadOnly;

  return (
    <SceneViewport
      ref={ref}
      design={getPreviewDesign(design, pointer, content.settings)}
      accessibilityLabel={`3D view of ${content.name}`}
      viewState={{
        hiddenItemIds,
        ghostItemIds: GHOST_ITEM_IDS,
        selectedItemIds: choosesFinish ? [] : tintedIds,
        overlappingItemIds: isDragging ? pointer.step.overlappingIds : editor.overlappingIds,
      }}
      insets={insets}
      autoFit={!isDragging && tool !== 'piece'}
      dragAction={viewName === 'threeQuarter' ? 'orbit' : 'pan'}
      gesture={holdGesture}
      onTap={handleTap}
      onViewChange={onViewChange}
    >
      {(pointer.phase !== 'idle' || state.firstPoint) && <ToolOverlay state={state} />}
      {showsHint && <HoldHint insets={insets} isDragging={isDragging} />}
    </SceneViewport>
  );
}
