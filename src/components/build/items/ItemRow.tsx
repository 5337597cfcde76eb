import { StyleSheet, View } from 'react-native';

import { IconButton, ListRow } from '@/components/ui';
import { getProjectCutList } from '@/hooks/useCutList';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { describeItem } from '@core/cutList';
import { colors, spacing } from '@core/theme';

import { describeItemStatus } from './describeItemStatus';
import { ItemTile } from './ItemTile';
import type { ItemProps } from '../useBuildEditor';

export function ItemRow({ editor, item, onPress }: ItemProps & { onPress: () => void }) {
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

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  selectedRow: { backgroundColor: colors.accentWash },
  summary: { flex: 1 },
});
