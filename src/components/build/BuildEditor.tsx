import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DraftHeader } from '@/components/editor/draft/DraftHeader';
import { DraftNotices } from '@/components/editor/draft/DraftNotices';
import { HistoryButtons } from '@/components/editor/draft/HistoryButtons';
import { EditorLayout } from '@/components/editor/layout/EditorLayout';
import { usePaneLayout } from '@/components/editor/layout/usePaneLayout';
import { ViewPicker } from '@/components/editor/view/ViewPicker';
import type { SceneViewportHandle } from '@/components/viewport';
import { usePlanGate } from '@/hooks/useAccess';
import { useBackButton } from '@/hooks/useBackButton';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { ViewName } from '@core/drawing';
import type { ProjectContent } from '@core/types';

import { AddDrawer } from './add/AddDrawer';
import type { AddEntry, AddSection } from './add/addEntries';
import { BuildToolbar } from './BuildToolbar';
import { ItemListSection } from './items/ItemListSection';
import { ItemListSheet } from './items/ItemListSheet';
import { getPaneSlots } from './panes/paneSlots';
import { ToolTabs } from './ToolTabs';
import { useBuildEditor } from './useBuildEditor';
import { BuildViewport } from './viewport/BuildViewport';

export function BuildEditor({
  projectId,
  content,
}: {
  projectId: string;
  content: ProjectContent;
}) {
  const { isNarrow } = useWindowLayout();
  const { isLargeWindow } = usePaneLayout();
  const [viewport, setViewport] = useState<SceneViewportHandle | null>(null);
  const [viewName, setViewName] = useState<ViewName>('threeQuarter');
  const [addSection, setAddSection] = useState<AddSection>('cabinet');
  const editor = useBuildEditor(projectId, content, viewport);
  const { dialog, pane, sendEvent, showDialog, showPane } = editor;
  const runWithPlan = usePlanGate();

  useBackButton(pane !== 'summary' || editor.tool === 'piece', () => {
    if (pane === 'summary') sendEvent({ type: 'selectTool', tool: 'move' });
    else showPane('summary');
  });

  function addEntry({ template, addItems }: AddEntry) {
    showDialog(null);
    if (pane !== 'item') showPane('summary');
    runWithPlan(template, () => sendEvent({ type: 'addItems', addItems }));
  }

  const showsItemList =
    isLargeWindow && editor.tool !== 'align' && (pane === 'summary' || pane === 'tool');
  const viewPicker = <ViewPicker value={viewName} onChange={(name) => viewport?.setView(name)} />;
  // The smallest phones have no height to spare for a row of controls above the room.
  const { children, ...paneSlots } = getPaneSlots(editor, isNarrow && viewPicker);
  return (
    <>
      <EditorLayout
        renderViewport={(insets) => (
          <BuildViewport
            ref={setViewport}
            editor={editor}
            insets={insets}
            viewName={viewName}
            onViewChange={setViewName}
          />
        )}
        header={<DraftHeader projectId={projectId} />}
        topControls={
          !isNarrow && (
            <View style={styles.topControls}>
              {viewPicker}
              <HistoryButtons projectId={projectId} />
            </View>
          )
        }
        edgeControls={isNarrow && <HistoryButtons projectId={projectId} vertical />}
        toolbar={<BuildToolbar editor={editor} />}
        footer={<ToolTabs editor={editor} />}
        {...paneSlots}
      >
        <DraftNotices projectId={projectId} />
        {children}
        {showsItemList && <ItemListSection editor={editor} />}
      </EditorLayout>
      {dialog === 'add' && (
        <AddDrawer
          section={addSection}
          onChangeSection={setAddSection}
          onAdd={addEntry}
          onClose={() => showDialog(null)}
        />
      )}
      {(dialog === 'items' || dialog === 'alignTarget') && <ItemListSheet editor={editor} />}
    </>
  );
}

const styles = StyleSheet.create({
  topControls: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
});
