import { createContext, use, useState, type ComponentType, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { colors, radii, sizes, spacing, typography } from '@core/theme';

import { MAX_FONT_SCALE } from './Text';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export const DEFAULT_INPUT_CONTEXT: { Input: ComponentType<InputProps> } = { Input: TextInput };

/** A bottom sheet provides its own text input here, which tells the sheet about the keyboard. */
export const InputContext = createContext(DEFAULT_INPUT_CONTEXT);

export interface InputBoxProps extends InputProps {
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
}

/** The bordered text input that every field is built on. */
export function InputBox({
  invalid = false,
  leading,
  trailing,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const { Input } = use(InputContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        boxStyle,
        inputProps.readOnly && styles.readOnly,
        isFocused && styles.focused,
        invalid && styles.invalid,
      ]}
    >
      {leading}
      <Input
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance="light"
        disableFullscreenUI
        aria-invalid={invalid}
        {...inputProps}
        style={[styles.input, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    borderWidth: sizes.fieldBorder,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  readOnly: { borderColor: colors.divider, backgroundColor: colors.inset },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger, backgroundColor: colors.dangerWash },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
