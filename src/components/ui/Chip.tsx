import { ScrollView, StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, radii, sizes, spacing } from '@core/theme';

import type { SingleChoiceProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  checked: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  /** `card` stands out on the page, `inset` on a card. */
  surface?: 'card' | 'inset';
  disabled?: boolean;
}

export function Chip({
  label,
  checked,
  onPress,
  role = 'radio',
  surface = 'inset',
  disabled,
}: ChipProps) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: colors[checked ? 'accent' : surface] }]}
    >
      <Text variant="label" color={checked ? 'onAccent' : 'textSecondary'}>
        {label}
      </Text>
    </Touchable>
  );
}

type ChipListProps<Value> = SingleChoiceProps<Value> & Pick<ChipProps, 'surface'>;

/** Single-choice chips that wrap onto further rows. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  ...chipProps
}: ChipListProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          {...chipProps}
          label={option.label}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** Single-choice chips in one row that scrolls from screen edge to screen edge. */
export function ChipStrip<Value>(props: ChipListProps<Value>) {
  const { gutter } = useWindowLayout();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={{ paddingHorizontal: gutter }}
    >
      <ChipGroup surface="card" {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  strip: { flexGrow: 0, flexShrink: 0 },
});
