import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { ModalSheet } from '@/components/ui';
import { formatCount } from '@core/cutList';
import { spacing } from '@core/theme';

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
    <ModalSheet
      title={choosesTarget ? 'Align to' : formatCount(content.items.length, 'item')}
      subtitle={choosesTarget ? undefined : 'Hidden items stay in the cut list.'}
      scrolls={false}
      onClose={() => showDialog(null)}
    >
      <FlashList
        data={content.items.filter((item) => !choosesTarget || item !== selectedItem)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ItemRow editor={editor} item={item} onPress={() => chooseItem(item.id)} />
        )}
        contentContainerStyle={styles.list}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: spacing.sm },
});
