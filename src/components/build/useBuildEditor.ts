import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ItemTab } from '@/components/editor/controls/ItemControls';
import { useFinishTyping } from '@/components/ui';
import type { SceneViewportHandle } from '@/components/viewport';
import { useDraftActions } from '@/hooks/useDraft';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useValidateFields } from '@/hooks/useValidateFields';
import { findOutdatedItems } from '@core/project';
import { findItem, findOverlappingIds, updateItem } from '@core/sceneEditor';
import type { ProjectContent, SceneItem } from '@core/types';

import { useToolMachine } from './useToolMachine';

/** What the sheet or side panel shows. `summary` is `tool` with the sheet collapsed. */
export type Pane = 'summary' | 'tool' | 'item' | 'room' | 'camera';
export type Dialog = 'add' | 'items' | 'alignTarget';

/** The state that Build's controls share. It does not change during a drag. */
export function useBuildEditor(
  projectId: string,
  content: ProjectContent,
  viewport: SceneViewportHandle | null,
) {
  const { edit } = useDraftActions(projectId);
  const finishTyping = useFinishTyping();
  const validateFields = useValidateFields();
  const navigation = useRootNavigation();
  const machine = useToolMachine(projectId, viewport);
  const [pane, setPane] = useState<Pane>('summary');
  const [itemTab, setItemTab] = useState<ItemTab>('size');
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const { selectedId, alignTargetId, ...toolFields } = useStore(
    machine.toolStore,
    useShallow(({ tool, selectedId, alignTargetId, pieceOptions, firstPoint }) => ({
      tool,
      selectedId,
      alignTargetId,
      pieceOptions,
      firstPoint,
    })),
  );
  const overlappingIds = useMemo(() => findOverlappingIds(content), [content]);

  return {
    ...machine,
    ...toolFields,
    projectId,
    content,
    viewport,
    overlappingIds,
    hasNotice: machine.isReadOnly || findOutdatedItems(content).length > 0,
    selectedItem: findItem(content, selectedId),
    alignTarget: findItem(content, alignTargetId),
    pane,
    itemTab,
    setItemTab,
    dialog,
    showPane(newPane: Pane) {
      finishTyping();
      setPane(newPane);
    },
    showDialog(newDialog: Dialog | null) {
      finishTyping();
      setDialog(newDialog);
    },
    openCutList() {
      if (validateFields()) navigation.navigate('CutList', { projectId });
    },
    editItem(itemId: string, update: (content: ProjectContent, item: SceneItem) => SceneItem) {
      edit((current) => updateItem(current, itemId, (item) => update(current, item)));
    },
  };
}

export type BuildEditorState = ReturnType<typeof useBuildEditor>;

export interface EditorProps {
  editor: BuildEditorState;
}

export interface ItemProps extends EditorProps {
  item: SceneItem;
}
