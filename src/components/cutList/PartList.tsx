import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChipGroup, SectionHeader, Text, useColumnStyle, type Option } from '@/components/ui';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { describeSizeConvention, type CutList } from '@core/cutList';
import { sizes, spacing } from '@core/theme';
import type { Unit } from '@core/types';

import { createPartListEntries, type PartGrouping, type PartListEntry } from './partListEntries';
import { PartRow } from './PartRow';
import { PartTableHeader } from './PartTableCells';

const GROUPING_OPTIONS: Option<PartGrouping>[] = [
  { value: 'board', label: 'By board' },
  { value: 'cabinet', label: 'By cabinet' },
];

/** The least width, in unscaled text points, at which sizes fit beside a name. */
const MIN_SPLIT_WIDTHS: Record<Unit, number> = { mm: 300, cm: 300, in: 370 };

interface PartListProps {
  cutList: CutList;
  notices: ReactNode;
  onOpenPart: (partId: string) => void;
}

function useRowLayout(unit: Unit) {
  const { width, fontScale } = useWindowLayout();
  const { left, right } = useSafeAreaInsets();
  const textWidth = (width - left - right) / fontScale;
  if (textWidth >= sizes.contentWidth) return 'table';
  return textWidth >= MIN_SPLIT_WIDTHS[unit] ? 'split' : 'stacked';
}

export function PartList({ cutList, notices, onOpenPart }: PartListProps) {
  const display = useLengthDisplay();
  const layout = useRowLayout(display.unit);
  const columnStyle = useColumnStyle('content');
  const [grouping, setGrouping] = useState<PartGrouping>('board');
  const entries = useMemo(
    () => createPartListEntries(cutList, grouping, display.unit),
    [cutList, grouping, display.unit],
  );

  function renderEntry(entry: PartListEntry) {
    if (entry.type === 'part') {
      return <PartRow entry={entry} display={display} layout={layout} onPress={onOpenPart} />;
    }
    return (
      <>
        <View style={styles.sectionHeader}>
          <SectionHeader title={entry.title} detail={entry.detail} />
        </View>
        {layout === 'table' && <PartTableHeader />}
      </>
    );
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={({ item }) => <View style={columnStyle}>{renderEntry(item)}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={[columnStyle, styles.listHeader]}>
          {notices}
          {cutList.items.length > 1 && (
            <ChipGroup
              label="Group parts"
              surface="card"
              options={GROUPING_OPTIONS}
              value={grouping}
              onChange={setGrouping}
            />
          )}
        </View>
      }
      ListFooterComponent={
        <View style={columnStyle}>
          <Text variant="caption" color="textMuted" style={styles.footnote}>
            {describeSizeConvention(cutList, display)}
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.sm, paddingTop: spacing.xs },
  sectionHeader: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  footnote: { paddingHorizontal: spacing.xs, paddingTop: spacing.lg, paddingBottom: spacing.xl },
});
