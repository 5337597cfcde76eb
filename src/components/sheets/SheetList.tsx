import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatRow, Text, useColumnStyle, type ColumnWidth } from '@/components/ui';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import {
  describeSawSettings,
  findCommonSheetSize,
  formatWastePct,
  listSheets,
  type OptimizeRun,
  type RunSheet,
} from '@core/sheetLayout';
import { spacing } from '@core/theme';
import { formatRunningLength } from '@core/units';

import { Legend } from './Legend';
import { SheetCard, type RunStatus } from './SheetCard';

const HALF_GAP = spacing.md / 2;

interface SheetListProps {
  run: OptimizeRun;
  status: RunStatus;
  /** `grid` has two sheets a row. */
  width: ColumnWidth;
  onOpenSheet: (sheet: RunSheet) => void;
  /** Shown between the totals and the sheets. */
  children: ReactNode;
}

/** A run's totals and its sheets, of which only those in view are drawn. */
export function SheetList({ run, status, width, onOpenSheet, children }: SheetListProps) {
  const { unit } = useLengthDisplay();
  const { gutter } = useWindowLayout();
  const columnStyle = useColumnStyle(width);
  const sheets = useMemo(() => listSheets(run), [run]);
  const stats = [
    { label: run.sheetCount === 1 ? 'Sheet' : 'Sheets', value: String(run.sheetCount) },
    { label: 'Waste', value: formatWastePct(run.wastePct) },
    { label: 'Edge band', value: formatRunningLength(run.edgeBandLengthMm, unit) },
  ];

  return (
    <View style={[columnStyle, styles.column]}>
      <FlashList
        data={sheets}
        numColumns={width === 'grid' ? 2 : 1}
        keyExtractor={({ boardLayout, sheetIndex }) => `${boardLayout.boardKey}/${sheetIndex}`}
        renderItem={({ item: sheet }) => (
          <View style={styles.cell}>
            <SheetCard
              sheet={sheet}
              status={status}
              showsSheetSize={!findCommonSheetSize(run)}
              onPress={() => onOpenSheet(sheet)}
            />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.cell}>
            <StatRow stats={stats} color={status === 'outOfDate' ? 'textMuted' : 'text'} />
            {children}
          </View>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <Legend labels={['Edge band', 'Grain', 'Offcut', 'Waste']} />
            <Text variant="caption" color="textMuted" align="center">
              {describeSawSettings(run.settings, unit)}
            </Text>
          </View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: gutter - HALF_GAP }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, paddingHorizontal: 0 },
  cell: { gap: spacing.md, paddingHorizontal: HALF_GAP, paddingBottom: spacing.md },
  footer: { gap: spacing.xs, paddingBottom: spacing.lg },
});
