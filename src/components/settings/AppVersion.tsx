import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/app/Logo';
import { Text } from '@/components/ui';
import { getAppVersion } from '@/config/appVersion';
import { sizes, spacing } from '@core/theme';

export function AppVersion() {
  return (
    <View style={styles.footer}>
      <Logo size={sizes.iconSmall} />
      <Text variant="caption" color="textMuted">
        Kerfbench {getAppVersion()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
});
