import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ClearedEdges, Icon, LIMITED_FONT_SCALE, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';
import { colors, sizes, spacing } from '@core/theme';

/** Shows the offline banner above `children`. The banner then clears the status bar for them. */
export function OfflineFrame({ children }: { children: ReactNode }) {
  const isOnline = useIsOnline();
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.frame}>
      {!isOnline && (
        <View
          accessible
          role="status"
          aria-live="polite"
          style={[styles.banner, { paddingTop: insets.top + spacing.sm }]}
        >
          <Icon name="cloud-offline-outline" size={sizes.iconSmall} color="warningText" />
          <Text
            variant="caption"
            color="warningText"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={styles.message}
          >
            {isSignedIn
              ? "You're offline. Changes will sync later."
              : "You're offline. Connect to sign in."}
          </Text>
        </View>
      )}
      <ClearedEdges top={!isOnline}>
        <View style={styles.frame}>{children}</View>
      </ClearedEdges>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.page },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.warningTint,
  },
  message: { flexShrink: 1 },
});
