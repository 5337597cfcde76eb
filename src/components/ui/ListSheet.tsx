import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@core/theme';

import { ModalSheet } from './ModalSheet';

/** About as many rows as fill a phone. */
const MIN_VIRTUALIZED_ROW_COUNT = 11;

interface ListSheetProps<Item> {
  title: string;
  subtitle?: string;
  items: readonly Item[];
  /** A row spans the sheet, and has its own side padding. */
  renderRow: (item: Item) => ReactElement;
  onClose: () => void;
}

/** A `ModalSheet` as tall as its rows. A long list is virtualized and takes the full height. */
export function ListSheet<Item extends { id: string }>({
  items,
  renderRow,
  ...sheetProps
}: ListSheetProps<Item>) {
  const isVirtualized = items.length >= MIN_VIRTUALIZED_ROW_COUNT;
  return (
    <ModalSheet {...sheetProps} scrolls={!isVirtualized}>
      {isVirtualized ? (
        <FlashList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => renderRow(item)}
          contentContainerStyle={styles.virtualizedList}
        />
      ) : (
        <View style={styles.list}>
          {items.map((item) => (
            <Fragment key={item.id}>{renderRow(item)}</Fragment>
          ))}
        </View>
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  virtualizedList: { paddingVertical: spacing.sm },
  list: { marginHorizontal: -spacing.lg },
});
