import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { colors, typography, type ColorName, type TextVariant } from '@core/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Tabular figures, for measurements. */
  numeric?: boolean;
}

export const MAX_FONT_SCALE = 2;
/** For text that is already large, and for labels in bars that cannot grow or scroll. */
export const LIMITED_FONT_SCALE = 1.3;

const LIMITED_VARIANTS: readonly TextVariant[] = ['display', 'title', 'micro'];

export function Text({
  variant = 'body',
  color = 'text',
  align,
  numeric = false,
  style,
  ...textProps
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={
        LIMITED_VARIANTS.includes(variant) ? LIMITED_FONT_SCALE : MAX_FONT_SCALE
      }
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        numeric && styles.numeric,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
});
