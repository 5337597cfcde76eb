import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '@/components/app/Logo';
import { Icon, LIMITED_FONT_SCALE, Text, Touchable } from '@/components/ui';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useSession } from '@/hooks/useSession';
import { colors, radii, sizes, spacing } from '@core/theme';

/** The tablet's top navigation bar. */
export function TopBar() {
  const navigation = useRootNavigation();
  const email = useSession((session) => session.user?.email);
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      aria-label="Top bar"
      style={[
        styles.bar,
        {
          paddingTop: top + spacing.xs,
          paddingLeft: left + spacing.xxl,
          paddingRight: right + spacing.xxl,
        },
      ]}
    >
      <Touchable
        aria-label="Kerfbench home"
        onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
        style={styles.link}
      >
        <Logo size={spacing.xxl} />
        <Text variant="heading" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          Kerfbench
        </Text>
      </Touchable>
      <Touchable
        aria-label="Settings"
        onPress={() => navigation.navigate('Settings')}
        style={[styles.link, styles.account]}
      >
        <Text
          variant="label"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.email}
        >
          {email}
        </Text>
        <Icon name="settings-outline" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xl,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  account: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.inset,
  },
  email: { flexShrink: 1 },
});
