import { ScrollView, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@core/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const FRACTIONS = ['1/2', '1/4', '3/4', '1/8', '3/8', '5/8', '7/8'];
const FRACTIONAL_PART = /([ -]?\d+\/\d*|[.,]\d*)?\s*$/;

function replaceFractionalPart(text: string, fraction: string): string {
  return `${text.replace(FRACTIONAL_PART, '')} ${fraction}`.trimStart();
}

const KEYS = [
  { label: 'Space', caption: 'space', editText: (text: string) => `${text} ` },
  { label: 'Fraction bar', caption: '/', editText: (text: string) => `${text}/` },
  ...FRACTIONS.map((fraction) => ({
    label: fraction,
    caption: fraction,
    editText: (text: string) => replaceFractionalPart(text, fraction),
  })),
];

interface FractionKeysProps {
  text: string;
  onChangeText: (text: string) => void;
}

/** The keys for inch fractions that a phone's decimal keypad lacks. */
export function FractionKeys({ text, onChangeText }: FractionKeysProps) {
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label="Fraction keys"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.keys}
    >
      {KEYS.map(({ label, caption, editText }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={() => onChangeText(editText(text))}
          style={styles.key}
        >
          <Text variant="label" color="accentText" numeric>
            {caption}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  keys: { flexGrow: 1, gap: spacing.xs, paddingTop: spacing.xs },
  key: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.accentTint,
  },
});
