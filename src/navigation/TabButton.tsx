import { StyleSheet, View } from 'react-native';

import { Icon, LIMITED_FONT_SCALE, Text, Touchable, type IconName } from '@/components/ui';
import { colors, radii, sizes, spacing } from '@core/theme';

import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, { idle: IconName; selected: IconName }> = {
  Home: { idle: 'home-outline', selected: 'home' },
  Catalog: { idle: 'grid-outline', selected: 'grid' },
  Build: { idle: 'cube-outline', selected: 'cube' },
  Optimize: { idle: 'cut-outline', selected: 'cut' },
  Tools: { idle: 'construct-outline', selected: 'construct' },
};

interface TabButtonProps {
  name: keyof TabParamList;
  selected: boolean;
  /** Puts the label beside the icon rather than under it. */
  wide: boolean;
  onPress: () => void;
}

export function TabButton({ name, selected, wide, onPress }: TabButtonProps) {
  const color = selected ? 'accentText' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={selected}
      onPress={onPress}
      style={wide ? [styles.wide, selected && styles.selected] : styles.stacked}
    >
      <View style={!wide && [styles.iconPill, selected && styles.selected]}>
        <Icon
          name={TAB_ICONS[name][selected ? 'selected' : 'idle']}
          size={spacing.xl}
          color={color}
        />
      </View>
      <Text
        variant={wide ? 'bodyStrong' : 'micro'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stacked: { alignItems: 'center', gap: spacing.xs, minHeight: sizes.touchTarget },
  wide: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
  iconPill: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.tile,
  },
  selected: { backgroundColor: colors.accentTint },
});
