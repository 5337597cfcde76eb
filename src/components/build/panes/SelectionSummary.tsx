import { useStore } from 'zustand';

import { useLengthDisplay } from '@/hooks/useLengthDisplay';

import { PaneSummary, SummaryButton } from './PaneSummary';
import { describeItemStatus } from '../items/describeItemStatus';
import { ItemTile } from '../items/ItemTile';
import type { ItemProps } from '../useBuildEditor';

export function SelectionSummary({ editor, item }: ItemProps) {
  const { unit } = useLengthDisplay();
  const isSnapped = useStore(
    editor.toolStore,
    ({ pointer }) => pointer.phase === 'dragging' && pointer.step.snapKeys.length > 0,
  );
  const isEditing = editor.pane === 'item';
  const openLabel = editor.isReadOnly ? 'Details' : 'Edit';

  function toggleEditing() {
    editor.showPane(isEditing ? 'summary' : 'item');
    editor.sendEvent({ type: 'selectTool', tool: 'move' });
  }

  return (
    <PaneSummary
      leading={<ItemTile editor={editor} item={item} />}
      title={item.name}
      subtitle={describeItemStatus(editor, item, unit) + (isSnapped ? ' · Snapped' : '')}
    >
      <SummaryButton
        label={isEditing ? 'Done' : openLabel}
        variant="secondary"
        onPress={toggleEditing}
      />
    </PaneSummary>
  );
}
