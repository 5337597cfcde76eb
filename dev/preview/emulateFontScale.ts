import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** What `forwardRef` returns, which is how react-native-web defines `Text` and `TextInput`. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextComponent(component: unknown, fontScale: number): void {
  const textComponent = component as ForwardRefComponent;
  const renderUnscaled = textComponent.render;
  textComponent.render = (props, ref) => {
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const scale =
      props.allowFontScaling === false
        ? 1
        : Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
    const scaledStyle = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return renderUnscaled({ ...props, style: [props.style, scaledStyle] }, ref);
  };
}

/** With `?fontScale=2` in its address, the preview shows the app as a phone set to 200% text does. */
export function emulateFontScale(): void {
  const fontScale = Number(new URLSearchParams(location.search).get('fontScale') ?? 1);
  if (fontScale === 1) return;

  const getDimensions = Dimensions.get;
  Dimensions.get = (dimension) => ({ ...getDimensions(dimension), fontScale });
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
  scaleTextComponent(Text, fontScale);
  scaleTextComponent(TextInput, fontScale);
}
