import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing, type ColorName } from '@core/theme';

import { Text } from './Text';

interface CountBadgeProps {
  count: number;
  color: ColorName;
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** A number on its parent's top right corner. The control's own label must include it. */
export function CountBadge({ count, color, size, style }: CountBadgeProps) {
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        { minWidth: size, minHeight: size, backgroundColor: colors[color] },
        style,
      ]}
    >
      <Text variant="micro" color="onAccent" align="center" numeric>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    pointerEvents: 'none',
  },
});
