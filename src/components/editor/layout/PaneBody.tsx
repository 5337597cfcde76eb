import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScrollToFocus } from '@/components/ui';
import { colors, spacing } from '@core/theme';

/** The contents of the pane, which is the bottom sheet or the side panel. */
export interface PaneSlots {
  /** Pinned above `children`: tabs or a `PaneTitle`. */
  paneHeader: ReactNode;
  /** Identifies `children`. A new key scrolls to the top and raises a collapsed sheet. */
  contentKey: string;
  /** For content that needs only `paneHeader` in view: the sheet collapses to show it. */
  prefersCollapsed?: boolean;
  children: ReactNode;
  footer: ReactNode;
}

/** Unlike BottomSheetScrollView, this scrolls at every height of the sheet. */
function PaneContent({ children }: { children: ReactNode }) {
  const focusScrollProps = useScrollToFocus();
  return (
    <ScrollView
      {...focusScrollProps}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

export function PaneBody({ paneHeader, contentKey, children }: Omit<PaneSlots, 'footer'>) {
  return (
    <>
      <View style={styles.header}>{paneHeader}</View>
      <PaneContent key={contentKey}>{children}</PaneContent>
    </>
  );
}

export function PaneFooter(props: Pick<ViewProps, 'children' | 'onLayout'>) {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = Math.max(bottom, spacing.sm);
  return <View {...props} style={[styles.footer, { paddingBottom }]} />;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
});
