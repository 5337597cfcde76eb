import times from 'lodash/times';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, Skeleton } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useProjectActions, useProjects } from '@/hooks/useProjects';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { spacing } from '@core/theme';

const SKELETON_ROW_COUNT = 2;

/** Replaces the cards while there are none: skeletons, a load failure or else `children`. */
export function EmptyProjectList({ children }: { children: ReactNode }) {
  const { loadStatus, reload } = useProjects();
  const { syncNow } = useProjectActions();
  const { status, lastSyncedAt } = useSyncStatus();

  if (loadStatus === 'loading') return <CardSkeletons />;
  if (loadStatus === 'error') {
    return (
      <LoadFailure
        message="This device's storage can't be read. Nothing has been changed or deleted."
        onRetry={reload}
      />
    );
  }
  if (status === 'error' && lastSyncedAt === null) {
    return (
      <LoadFailure
        message="The server isn't answering. Projects saved to your account will appear once it does."
        onRetry={syncNow}
      />
    );
  }
  return children;
}

function LoadFailure({ message, onRetry }: { message: string; onRetry: () => Promise<void> }) {
  const retry = useAsyncAction(onRetry);
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="Couldn't load your projects"
      message={message}
    >
      <Button label="Try again" busy={retry.isRunning} onPress={retry.run} />
    </EmptyState>
  );
}

function CardSkeletons() {
  const { isTablet, isDesktop } = useWindowLayout();
  const tabletColumnCount = isDesktop ? 5 : 3;
  const columnCount = isTablet ? tabletColumnCount : 2;
  return times(SKELETON_ROW_COUNT, (rowIndex) => (
    <View key={rowIndex} style={styles.skeletonRow}>
      {times(columnCount, (columnIndex) => (
        <Skeleton key={columnIndex} style={styles.skeleton} />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  skeletonRow: { flexDirection: 'row', gap: spacing.md, padding: spacing.md / 2 },
  skeleton: { flex: 1, aspectRatio: 0.85 },
});
