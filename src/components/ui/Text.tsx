import { createContext, memo, use, type ReactNode } from 'react';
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

/** The default `maxFontSizeMultiplier` of each `Text` below the provider. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

const NO_BREAK_SPACE = '\u00A0';
/** A digit and the space between it and a fraction or a unit, as both in "22 31/32 in". */
const SPACE_IN_LENGTH_PATTERN = /(\d) (?=\d+\/\d|(?:mm|cm|m|in|ft)\b)/g;

/** A length that wraps, such as "22" above "31/32", is misread at the saw. */
function preventLengthWrapping(node: ReactNode): ReactNode {
  if (Array.isArray(node)) return node.map(preventLengthWrapping);
  if (typeof node !== 'string') return node;
  return node.replace(SPACE_IN_LENGTH_PATTERN, `$1${NO_BREAK_SPACE}`);
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align,
  numeric = false,
  style,
  children,
  ...textProps
}: TextProps) {
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={LIMITED_VARIANTS.includes(variant) ? LIMITED_FONT_SCALE : maxFontScale}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        numeric && styles.numeric,
        style,
      ]}
    >
      {preventLengthWrapping(children)}
    </NativeText>
  );
});

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
});
