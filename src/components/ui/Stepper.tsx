import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@core/theme';

import { FieldRow, type FieldRowProps } from './FieldRow';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps extends Pick<FieldRowProps, 'label' | 'hint' | 'error'> {
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  disabled?: boolean;
}

export function Stepper({
  value,
  min,
  max,
  onChange,
  disabled = false,
  ...rowProps
}: StepperProps) {
  const noun = rowProps.label.toLowerCase();
  return (
    <FieldRow {...rowProps}>
      <View style={[styles.stepper, Boolean(rowProps.error) && styles.invalid]}>
        <IconButton
          icon="remove"
          label={`Fewer ${noun}`}
          variant="plain"
          disabled={disabled || value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text
          aria-label={`${rowProps.label}: ${value}`}
          aria-live="polite"
          variant="subheading"
          align="center"
          numeric
          style={styles.value}
        >
          {value}
        </Text>
        <IconButton
          icon="add"
          label={`More ${noun}`}
          variant="plain"
          disabled={disabled || value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  invalid: { backgroundColor: colors.dangerTint },
  value: { minWidth: spacing.xl + spacing.xs },
});
