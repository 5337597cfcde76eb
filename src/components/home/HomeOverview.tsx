import { StyleSheet, View } from 'react-native';

import { ExpiredSessionNotice } from '@/components/auth/ExpiredSessionNotice';
import { Text } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import { spacing } from '@core/theme';

import { HomeActions } from './HomeActions';
import { SyncStatusButton } from './SyncStatusButton';
import { UnsavedDrafts } from './UnsavedDrafts';

/** Everything that scrolls above the project cards. */
export function HomeOverview({ hasProjects }: { hasProjects: boolean }) {
  const isExpired = useSession((session) => session.isExpired);
  return (
    <>
      <View style={styles.sections}>
        {isExpired && <ExpiredSessionNotice />}
        <HomeActions />
        <UnsavedDrafts />
      </View>
      {hasProjects && (
        <View style={styles.gridHeading}>
          <Text role="heading" variant="heading">
            Recent
          </Text>
          <SyncStatusButton />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
  gridHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.md,
    // The status button's touch target already leaves a gap above the cards.
    marginBottom: -spacing.sm,
  },
});
