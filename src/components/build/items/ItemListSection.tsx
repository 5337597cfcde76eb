import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import { colors, spacing } from '@core/theme';

import { ItemRow } from './ItemRow';
import type { EditorProps } from '../useBuildEditor';

/** The side panel is not virtualized. */
const MAX_ROW_COUNT = 20;

/** The room's first items, under the controls of a tablet's side panel. */
export function ItemListSection({ editor }: EditorProps) {
  const { items } = editor.content;
  if (items.length === 0) return null;

  function selectItem(itemId: string) {
    editor.showPane('summary');
    editor.sendEvent({ type: 'selectItem', itemId });
  }

  return (
    <View style={styles.section}>
      {items.slice(0, MAX_ROW_COUNT).map((item) => (
        <ItemRow key={item.id} editor={editor} item={item} onPress={() => selectItem(item.id)} />
      ))}
      {items.length > MAX_ROW_COUNT && (
        <Button
          label={`Show all ${items.length} items`}
          variant="plain"
          size="small"
          onPress={() => editor.showDialog('items')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    marginHorizontal: -spacing.lg,
    marginTop: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
