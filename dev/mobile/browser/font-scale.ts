import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, useWindowDimensions, type TextProps } from 'react-native';

const DEFAULT_ROOT_FONT_SIZE = 16;

/** In react-native-web, `Text` and `TextInput` are `forwardRef` objects. */
interface WebTextComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function readFontScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
}

/**
 * Scales as Android does, which gives larger text boxes than iOS: `maxFontSizeMultiplier` limits `fontSize` only,
 * and `letterSpacing` scales too.
 */
function useScaledStyle({
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier,
}: TextProps): TextProps['style'] {
  const { fontScale } = useWindowDimensions();
  if (fontScale === 1 || !allowFontScaling) return style;
  const { fontSize, lineHeight, letterSpacing } = StyleSheet.flatten([style]);
  return [
    style,
    {
      fontSize: fontSize && fontSize * Math.min(fontScale, maxFontSizeMultiplier ?? Infinity),
      lineHeight: lineHeight && lineHeight * fontScale,
      letterSpacing: letterSpacing && letterSpacing * fontScale,
    },
  ];
}

/** Makes the browser's root font size stand in for a phone's text size, which react-native-web ignores. */
export function emulateFontScale(): void {
  Dimensions.get('window').fontScale = readFontScale();
  // This listener is registered first, so the app's listeners receive the modified object.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = readFontScale();
  });

  for (const component of [Text, TextInput] as unknown as WebTextComponent[]) {
    const renderUnscaled = component.render;
    component.render = function ScaledText(props, ref) {
      return renderUnscaled({ ...props, style: useScaledStyle(props) }, ref);
    };
  }
}
