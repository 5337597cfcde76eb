import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, sizes, spacing } from '@core/theme';

import type { TabParamList } from './routes';
import { TabButton } from './TabButton';

/** The tabs: a bottom bar on a phone, a side menu on a tablet. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { isTablet, isDesktop } = useWindowLayout();

  const buttons = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      name={route.name as keyof TabParamList}
      selected={index === state.index}
      wide={isDesktop}
      onPress={() => {
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(route.name);
      }}
    />
  ));

  if (!isTablet) {
    return (
      <View
        role="tablist"
        aria-label="Main menu"
        style={[styles.bottomBar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
      >
        {buttons.map((button) => (
          <View key={button.key} style={styles.bottomCell}>
            {button}
          </View>
        ))}
      </View>
    );
  }

  const menuWidth = isDesktop ? sizes.sideMenuWidth : sizes.sideRailWidth;
  return (
    <ScrollView
      style={[styles.sideMenu, { width: menuWidth + insets.left }]}
      contentContainerStyle={{ paddingLeft: insets.left, paddingBottom: insets.bottom }}
    >
      <View role="tablist" aria-label="Side menu" style={styles.sideList}>
        {buttons}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bottomBar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  bottomCell: { flex: 1 },
  sideMenu: {
    flexGrow: 0,
    flexShrink: 0,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.card,
  },
  sideList: { gap: spacing.md, padding: spacing.md },
});
