import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@core/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionCardProps {
  title: string;
  subtitle?: string;
  checked: boolean;
  onPress: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function OptionCard({
  title,
  subtitle,
  checked,
  onPress,
  leading,
  trailing,
  disabled,
  style,
}: OptionCardProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.card, checked && styles.checked, style]}
    >
      {leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={checked ? 'accentText' : 'text'} numeric>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    padding: spacing.md,
    borderWidth: sizes.optionBorder,
    borderColor: colors.divider,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  text: { flexGrow: 1, flexShrink: 1 },
});
