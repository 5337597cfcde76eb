import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useProjectActions } from '@/hooks/useProjects';
import { useSyncLabel } from '@/hooks/useSyncLabel';
import { colors, sizes, spacing, tones } from '@core/theme';

/** Shows the sync status. Pressing it does what pull to refresh does. */
export function SyncStatusButton() {
  const { text, icon, tone } = useSyncLabel();
  const sync = useAsyncAction(useProjectActions().syncNow);
  const color = tones[tone].foreground;
  return (
    <Touchable aria-label={`${text}. Sync now`} onPress={() => sync.run()} style={styles.button}>
      {sync.isRunning ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={sizes.iconSmall} color={color} />
      )}
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
