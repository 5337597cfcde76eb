import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, Card, ListRow, ProgressBar, Text, type BadgeProps } from '@/components/ui';
import { useAccess, useAccessGate } from '@/hooks/useAccess';
import {
  FREE_MONTHLY_LIMITS,
  hasFreeLimits,
  type SubscriptionStatus,
  type UsageKind,
} from '@core/access';
import { spacing } from '@core/theme';

const BADGES: Partial<Record<SubscriptionStatus, BadgeProps>> = {
  trial: { label: 'Trial', tone: 'accent' },
  active: { label: 'Active', tone: 'success' },
  expired: { label: 'Expired', tone: 'warning' },
};

function describeSubscription(status: SubscriptionStatus, expiresAt: string | null) {
  const date = dayjs(expiresAt).format('D MMM YYYY');
  switch (status) {
    case 'unknown':
      return { title: 'Not checked yet', subtitle: 'Your plan shows after the next sync' };
    case 'free':
      return { title: 'Kerfbench Free', subtitle: 'Edits and runs reset every month' };
    case 'trial':
      return { title: 'Kerfbench Pro', subtitle: `Trial ends ${date}` };
    case 'active':
      return { title: 'Kerfbench Pro', subtitle: `Runs until ${date}` };
    case 'expired':
      return { title: 'Kerfbench Pro', subtitle: `Ended ${date}` };
  }
}

export function SubscriptionSettings() {
  const status = useAccess((access) => access.status);
  const expiresAt = useAccess((access) => access.expiresAt);
  const runWithAccess = useAccessGate();
  const badge = BADGES[status];
  return (
    <Card>
      <ListRow
        flush
        icon="ribbon-outline"
        {...describeSubscription(status, expiresAt)}
        trailing={badge && <Badge {...badge} />}
      />
      {hasFreeLimits(status) && (
        <>
          <UsageMeter kind="paramEdit" label="Plan edits" />
          <UsageMeter kind="optimizeRun" label="Optimizer runs" />
          <Button
            label={status === 'expired' ? 'Renew Pro' : 'Get Pro'}
            onPress={() => runWithAccess({ kind: 'upgrade' })}
          />
        </>
      )}
    </Card>
  );
}

function UsageMeter({ kind, label }: { kind: UsageKind; label: string }) {
  const limit = FREE_MONTHLY_LIMITS[kind];
  const usedCount = limit - useAccess((access) => access.remainingCounts[kind]);
  return (
    <View style={styles.meter}>
      <View style={styles.labels}>
        <Text variant="label">{label}</Text>
        <Text variant="note" color="textSecondary" numeric>
          {`${usedCount} of ${limit} used`}
        </Text>
      </View>
      <ProgressBar
        label={label}
        fraction={usedCount / limit}
        color={usedCount === limit ? 'warning' : 'accent'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.xs, paddingBottom: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
