import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { IconButton, ListRow, ModalSheet } from '@/components/ui';
import { getProjectCutList } from '@/hooks/useCutList';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { describeItem, formatCount } from '@core/cutList';
import { colors, spacing } from '@core/theme';

import { describeItemStatus } from './describeItemStatus';
import { ItemTile } from './ItemTile';
import type { EditorProps, ItemProps } from '../useBuildEditor';

function ItemRow({ editor, item, onPress }: ItemProps & { onPress: () => void }) {
  const { unit } = useLengthDisplay();
  const partGroup = getProjectCutList(editor.content).cutList.items.find(
    ({ itemId }) => itemId === item.id,
  );
  return (
    <View style={[styles.row, item === editor.selectedItem && styles.selectedRow]}>
      <View style={styles.summary}>
        <ListRow
          flush
          title={partGroup ? describeItem(partGroup) : item.name}
          subtitle={describeItemStatus(editor, item, unit)}
          leading={<ItemTile editor={editor} item={item} />}
          chevron={false}
          onPress={onPress}
        />
      </View>
      <IconButton
        icon={item.hidden ? 'eye-off-outline' : 'eye-outline'}
        label={`Hide ${item.name}`}
        variant="plain"
        checked={item.hidden}
        disabled={editor.isReadOnly}
        onPress={() =>
          editor.editItem(item.id, (_content, current) => ({ ...current, hidden: !current.hidden }))
        }
      />
    </View>
  );
}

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
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  selectedRow: { backgroundColor: colors.accentWash },
  summary: { flex: 1 },
});
