import clamp from 'lodash/clamp';
import { useEffect, useRef } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, type TextInput } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { sizes, spacing, typography } from '@core/theme';

import { InputBox } from './InputBox';
import { MAX_FONT_SCALE, Text } from './Text';
import type { PendingText } from './usePendingText';

const BOX_WIDTH = { min: 116, max: 180, padding: 28 };
const CHARACTER_WIDTH = 10.5;
const HALF_WIDTH_CHARACTERS = /[ /.,]/g;
/** `decimal-pad` has no minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Grows with `text`, because a clipped figure reads as another number. */
function getBoxWidth(text: string): number {
  const halfWidthCount = text.match(HALF_WIDTH_CHARACTERS)?.length ?? 0;
  const textWidth = (text.length - halfWidthCount / 2) * CHARACTER_WIDTH;
  return clamp(textWidth + BOX_WIDTH.padding, BOX_WIDTH.min, BOX_WIDTH.max);
}

interface NumericInputProps {
  label: string;
  field: PendingText;
  invalid: boolean;
  suffix?: string;
  allowNegative?: boolean;
  disabled?: boolean;
}

/** The input of `LengthField` and `NumberField`. */
export function NumericInput({
  label,
  field,
  invalid,
  suffix,
  allowNegative,
  disabled,
}: NumericInputProps) {
  const { fontScale } = useWindowLayout();
  const inputRef = useRef<TextInput>(null);

  // Android's back button hides the keyboard without a blur, which would leave the text uncommitted.
  useEffect(() => {
    if (Platform.OS !== 'android' || !field.isFocused) return;
    const subscription = Keyboard.addListener('keyboardDidHide', () => inputRef.current?.blur());
    return () => subscription.remove();
  }, [field.isFocused]);

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
      <InputBox
        ref={inputRef}
        aria-label={label}
        accessibilityHint={suffix}
        value={field.text}
        invalid={invalid}
        readOnly={disabled}
        keyboardType={allowNegative ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
        returnKeyType="done"
        autoCorrect={false}
        selectTextOnFocus
        onChangeText={field.changeText}
        onSubmitEditing={field.commit}
        onFocus={field.handleFocus}
        onBlur={field.handleBlur}
        style={styles.input}
        boxStyle={[
          styles.box,
          { width: getBoxWidth(field.text + (suffix ?? '')) * Math.min(fontScale, MAX_FONT_SCALE) },
        ]}
        trailing={
          suffix ? (
            <Text variant="caption" color="textMuted" aria-hidden>
              {suffix}
            </Text>
          ) : null
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: spacing.xs,
    minHeight: sizes.touchTarget + 2 * sizes.fieldBorder,
    paddingLeft: spacing.sm,
  },
  input: {
    fontSize: typography.subheading.fontSize,
    fontWeight: typography.subheading.fontWeight,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
  },
});
