import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '@core/theme';

import { CountBadge } from './CountBadge';
import type { SingleChoiceProps } from './option';
import { LIMITED_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value> extends SingleChoiceProps<Value> {
  /** `tab` when the segments switch between pages, `radio` when they set a value. */
  role?: 'radio' | 'tab';
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  disabled,
  style,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const ariaState =
          role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
        return (
          <Touchable
            key={String(option.value)}
            role={role}
            aria-label={option.badgeCount ? `${option.label}, ${option.badgeCount}` : option.label}
            {...ariaState}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              >
                {option.label}
              </Text>
              {option.badgeCount ? (
                <CountBadge
                  count={option.badgeCount}
                  color="warning"
                  size={sizes.iconSmall}
                  style={styles.badge}
                />
              ) : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.track },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: SEGMENT_INSET,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - SEGMENT_INSET,
  },
  badge: { top: -spacing.xs },
  selected: { backgroundColor: colors.card, boxShadow: shadows.control },
});
