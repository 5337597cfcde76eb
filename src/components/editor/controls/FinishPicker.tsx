import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text, Touchable, type SingleChoiceProps } from '@/components/ui';
import { colors, finishes, radii, sceneColors, sizes, spacing } from '@core/theme';
import { FINISH_IDS, type FinishId } from '@core/types';

const GRAIN_PATH =
  'M6 0Q9 14 6 40M12 0Q10 22 13 40M17 0Q21 16 18 40M24 0Q27 20 23 40M29 0Q32 12 29 40M35 0Q33 24 36 40';

export function FinishPicker({
  label,
  value,
  onChange,
  disabled,
}: Omit<SingleChoiceProps<FinishId>, 'options'>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {FINISH_IDS.map((finishId) => {
        const { name, color, hasWoodGrain } = finishes[finishId];
        const isChecked = finishId === value;
        return (
          <Touchable
            key={finishId}
            role="radio"
            aria-label={name}
            aria-checked={isChecked}
            disabled={disabled}
            onPress={() => onChange(finishId)}
            style={styles.cell}
          >
            <View style={[styles.ring, isChecked && styles.checkedRing]}>
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {hasWoodGrain && (
                  <Svg viewBox="0 0 40 40" width="100%" height="100%">
                    <Path d={GRAIN_PATH} fill="none" stroke={sceneColors.edgeLine} opacity={0.16} />
                  </Svg>
                )}
              </View>
            </View>
            <Text
              variant="micro"
              color={isChecked ? 'accentText' : 'textSecondary'}
              numberOfLines={1}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  cell: { width: '20%', alignItems: 'center' },
  ring: {
    padding: sizes.optionBorder,
    borderWidth: sizes.optionBorder,
    borderColor: colors.transparent,
    borderRadius: radii.round,
  },
  checkedRing: { borderColor: colors.accent },
  swatch: {
    width: sizes.touchTarget - spacing.sm,
    height: sizes.touchTarget - spacing.sm,
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.grabber,
    borderRadius: radii.round,
  },
});
