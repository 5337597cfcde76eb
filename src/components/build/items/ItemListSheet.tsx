import { ListSheet } from '@/components/ui';
import { formatCount } from '@core/cutList';

import { ItemRow } from './ItemRow';
import type { EditorProps } from '../useBuildEditor';

/** Every item of the room. A press selects one, or makes it the target of Align. */
export function ItemListSheet({ editor }: EditorProps) {
  const { content, selectedItem, sendEvent, showDialog } = editor;
  const choosesTarget = editor.dialog === 'alignTarget';

  function chooseItem(itemId: string) {
    sendEvent({ type: choosesTarget ? 'selectAlignTarget' : 'selectItem', itemId });
    showDialog(null);
  }

  return (
    <ListSheet
      title={choosesTarget ? 'Align to' : formatCount(content.items.length, 'item')}
      subtitle={choosesTarget ? undefined : 'Hidden items stay in the cut list.'}
      items={content.items.filter((item) => !choosesTarget || item !== selectedItem)}
      renderRow={(item) => (
        <ItemRow editor={editor} item={item} onPress={() => chooseItem(item.id)} />
      )}
      onClose={() => showDialog(null)}
    />
  );
}
