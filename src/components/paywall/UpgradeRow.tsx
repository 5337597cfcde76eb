import { StyleSheet } from 'react-native';

import { LIMITED_FONT_SCALE, Text, Touchable } from '@/components/ui';
import { useAccessGate, useIsPro } from '@/hooks/useAccess';
import { colors, radii, sizes, spacing } from '@core/theme';

/** One line about a limit of Free, which opens the Paywall. A subscriber sees nothing. */
export function UpgradeRow({ message, isWarning }: { message: string; isWarning: boolean }) {
  const isPro = useIsPro();
  const runWithAccess = useAccessGate();
  if (isPro) return null;
  return (
    <Touchable
      feedback="fade"
      onPress={() => runWithAccess({ kind: 'upgrade' })}
      style={[styles.row, isWarning && styles.warning]}
    >
      <Text
        variant="caption"
        color={isWarning ? 'warningText' : 'textSecondary'}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        numeric
        style={styles.message}
      >
        {message}
      </Text>
      <Text variant="label" color="accentText" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        Get Pro
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.inset,
  },
  warning: { backgroundColor: colors.warningTint },
  message: { flex: 1 },
});
