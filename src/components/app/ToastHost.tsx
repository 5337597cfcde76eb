import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Entrance, Icon, Text } from '@/components/ui';
import { useStores } from '@/stores/StoresProvider';
import { colors, radii, shadows, sizes, spacing } from '@core/theme';

const TONE_STYLES = {
  success: { icon: 'checkmark-circle', backgroundColor: colors.text, durationMs: 3500 },
  danger: { icon: 'alert-circle', backgroundColor: colors.danger, durationMs: 7000 },
} as const;

export function ToastHost() {
  const { toast, dismissToast } = useStore(useStores().toast);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, TONE_STYLES[toast.tone].durationMs);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  if (!toast) return null;
  const { icon, backgroundColor } = TONE_STYLES[toast.tone];
  return (
    <View style={[styles.host, { top: top + spacing.md }]}>
      <Entrance key={toast.message} role="status" style={[styles.toast, { backgroundColor }]}>
        <Icon name={icon} color="onAccent" />
        <Text variant="label" color="onAccent" numberOfLines={4} style={styles.message}>
          {toast.message}
        </Text>
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: sizes.formWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
});
