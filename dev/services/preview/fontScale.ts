import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** react-native-web defines `Text` and `TextInput` with `forwardRef`. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Scales text as a phone's text size setting does, which react-native-web lacks. Call it before the first render.
 * `adjustsFontSizeToFit` still has no effect, so a layout that holds here does not depend on it.
 */
export function applyFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
