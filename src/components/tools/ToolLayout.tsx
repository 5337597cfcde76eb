import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollContent, useColumnStyle } from '@/components/ui';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, spacing } from '@core/theme';

const STATS_INDEX = 1;

type ToolLayoutProps = Record<'diagram' | 'stats' | 'form' | 'details', ReactNode>;

/** Keeps results in view during typing: beside the form, or on a phone as a row pinned above it. */
export function ToolLayout({ diagram, stats, form, details }: ToolLayoutProps) {
  const { isTablet, isCompact, isNarrow, isLandscape } = useWindowLayout();
  const columnStyle = useColumnStyle('content');

  if (isTablet) {
    return (
      <View style={[columnStyle, styles.columns]}>
        <ScrollContent style={styles.column} contentContainerStyle={styles.columnContent}>
          {stats}
          {diagram}
          {details}
        </ScrollContent>
        <ScrollContent style={styles.column} contentContainerStyle={styles.columnContent}>
          {form}
        </ScrollContent>
      </View>
    );
  }

  // In these cases a pinned row and the keyboard would leave no height for the field.
  const pinsStats = !isCompact && !isNarrow && !isLandscape;
  return (
    <ScrollContent
      width="content"
      stickyHeaderIndices={pinsStats ? [STATS_INDEX] : []}
      contentContainerStyle={styles.phoneContent}
    >
      <View>{diagram}</View>
      <View style={styles.stats}>{stats}</View>
      <View style={styles.body}>
        {form}
        {details}
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
  columnContent: { paddingHorizontal: 0 },
  phoneContent: { gap: spacing.xs },
  stats: { paddingVertical: spacing.sm, backgroundColor: colors.page },
  body: { gap: spacing.md },
});
