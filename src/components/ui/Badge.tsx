import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones, typography, type Tone } from '@core/theme';

import { Icon, type IconName } from './Icon';
import { LIMITED_FONT_SCALE, Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Badge = memo(function Badge({ label, tone = 'accent', icon }: BadgeProps) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={typography.caption.fontSize} color={foreground} />}
      <Text
        variant="caption"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1, fontWeight: typography.label.fontWeight },
});
