import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import type { CutStepText } from '@core/sheetLayout';
import { colors, spacing, typography } from '@core/theme';
import type { Unit } from '@core/types';

import { useMeasuredSize } from '../useMeasuredSize';

const DIGIT_WIDTH_EM = 0.62;
const FRACTION_SCALE = 0.6;
/** The card's padding and the unit beside the figure. */
const RESERVED_WIDTH = 2 * spacing.lg + 56;

/** The measurement of one cut, large enough to read from the far side of the saw. */
export function FenceCard({ text, unit }: { text: CutStepText; unit: Unit }) {
  const { measurementLabel, measurement, instruction } = text;
  const [size, handleLayout] = useMeasuredSize();
  // The fraction of "22 31/32" is smaller, so that it cannot be read as part of the whole number.
  const [wholeNumber = '', fraction = ''] = measurement.split(' ');
  const widthEm = (wholeNumber.length + fraction.length * FRACTION_SCALE) * DIGIT_WIDTH_EM;
  const availableWidth = size ? size.width - RESERVED_WIDTH : Infinity;
  const fontSize = Math.min(typography.readout.fontSize, availableWidth / widthEm);
  const figureProps = { variant: 'readout', color: 'onAccent', maxFontSizeMultiplier: 1 } as const;
  return (
    <Card
      accessible
      role="group"
      aria-label={`${measurementLabel} ${measurement} ${unit}. ${instruction}`}
      aria-live="polite"
      onLayout={handleLayout}
      style={styles.card}
    >
      <Text variant="label" color="accentTint" align="center">
        {measurementLabel}
      </Text>
      <View style={styles.figure}>
        <Text {...figureProps} numeric style={{ fontSize }}>
          {wholeNumber}
        </Text>
        {fraction !== '' && (
          <Text {...figureProps} numeric style={{ fontSize: fontSize * FRACTION_SCALE }}>
            {fraction}
          </Text>
        )}
        <Text variant="heading" color="accentTint" maxFontSizeMultiplier={1}>
          {unit}
        </Text>
      </View>
      <Text variant="bodyStrong" color="onAccent" align="center">
        {instruction}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 0, backgroundColor: colors.accentDeep },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
