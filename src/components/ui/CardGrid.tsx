import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import clamp from 'lodash/clamp';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { sizes, spacing } from '@core/theme';

const HALF_GAP = spacing.md / 2;
const TABLET_CARD_WIDTH = 210;

interface CardGridProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'keyExtractor' | 'refreshing' | 'onRefresh'
> {
  renderCard: (item: Item) => ReactElement;
  /** Scrolls with the cards. */
  header?: ReactElement;
  emptyState?: ReactElement;
  /** A change scrolls to the top. Unlike a `key`, it keeps the cards mounted. */
  scrollResetKey?: string | null;
}

/** A virtualized grid: two cards a row on a phone, one with large text, three to five on a tablet. */
export function CardGrid<Item>({
  renderCard,
  header,
  emptyState,
  scrollResetKey,
  ...listProps
}: CardGridProps<Item>) {
  const { width: windowWidth, gutter, isTablet, isCompact } = useWindowLayout();
  const { bottom } = useSafeAreaInsets();
  const [width, setWidth] = useState(windowWidth);
  const listRef = useRef<FlashListRef<Item>>(null);
  useLayoutEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  const gridWidth = Math.min(width - 2 * gutter, sizes.gridWidth);
  const phoneColumnCount = isCompact ? 1 : 2;
  const columnCount = isTablet
    ? clamp(Math.floor(gridWidth / TABLET_CARD_WIDTH), 3, 5)
    : phoneColumnCount;

  return (
    // A screen that is not in front can report a width of 0.
    <View
      style={styles.grid}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <FlashList
        {...listProps}
        ref={listRef}
        numColumns={columnCount}
        renderItem={({ item }) => <View style={styles.cell}>{renderCard(item)}</View>}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: (width - gridWidth) / 2 - HALF_GAP,
          paddingBottom: bottom + spacing.lg,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  header: { paddingHorizontal: HALF_GAP, paddingBottom: HALF_GAP },
  cell: { flexGrow: 1, padding: HALF_GAP },
});
