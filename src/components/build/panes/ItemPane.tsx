import { FinishControls } from '@/components/editor/controls/FinishControls';
import { ItemControls, ItemTabs } from '@/components/editor/controls/ItemControls';
import { Button } from '@/components/ui';
import { useDraftActions } from '@/hooks/useDraft';
import { useToast } from '@/hooks/useToast';
import { classifyCustomBox } from '@core/project';
import { applyFinishToAll } from '@core/sceneEditor';

import { BoxSizeFields } from './BoxSizeFields';
import { PanelControls } from './PanelControls';
import type { ItemProps } from '../useBuildEditor';

function PlanControls({ editor, item }: ItemProps) {
  const { projectId, itemTab } = editor;
  const itemIds = { projectId, itemId: item.id };
  const { edit } = useDraftActions(projectId);
  const showToast = useToast();

  function applyFinish() {
    edit((content) => applyFinishToAll(content, item));
    showToast('Finish applied to every cabinet, plinth, filler and end panel.');
  }

  return (
    <>
      <ItemTabs {...itemIds} tab={itemTab} onChange={editor.setItemTab} />
      <ItemControls {...itemIds} tab={itemTab} />
      {itemTab === 'finish' && (
        <Button
          label="Apply this finish to all"
          variant="secondary"
          icon="color-fill-outline"
          disabled={editor.isReadOnly}
          onPress={applyFinish}
        />
      )}
    </>
  );
}

/** The sizes, boards and bands of the selected item. */
export function ItemPane({ editor, item }: ItemProps) {
  const { customBox, componentKind } = item;
  if (!customBox) return <PlanControls editor={editor} item={item} />;
  return (
    <>
      <BoxSizeFields
        box={customBox}
        componentKind={componentKind}
        disabled={editor.isReadOnly}
        onChange={(changes) =>
          editor.editItem(item.id, (_content, current) => ({
            ...current,
            customBox: { ...(current.customBox ?? customBox), ...changes },
          }))
        }
      />
      {classifyCustomBox(customBox, componentKind) !== 'placeholder' && (
        <FinishControls projectId={editor.projectId} itemId={item.id} />
      )}
      <PanelControls editor={editor} item={item} />
    </>
  );
}
