import { createContext, use, type ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  useWindowDimensions,
  type StyleProp,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { FONTS, TEXT_STYLES, type TextVariant } from '../../constants/typography';
import { usePalette } from './theme';

export type TextColor =
  'text' | 'secondaryText' | 'brand' | 'onBrand' | 'onHeader' | 'success' | 'warning' | 'danger';

/** Titles are large already; at full scale one word would be wider than a small phone. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.15,
  title: 1.3,
  heading: 1.5,
  subheading: 1.6,
};
const DEFAULT_MAX_FONT_SCALE = 2;
const LIMITED_MAX_FONT_SCALE = 1.4;

const MaxFontScaleContext = createContext(DEFAULT_MAX_FONT_SCALE);

/** Limits the font scale in an area that cannot grow or scroll, such as a footer or the camera frame. */
export function FontScaleLimit({ children }: { children: ReactNode }): ReactNode {
  return <MaxFontScaleContext value={LIMITED_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'center' | 'right';
  /** React Native translates this prop for `View` only. */
  'aria-live'?: 'polite';
}

function scaleTextStyle(style: StyleProp<TextStyle>, scale: number): StyleProp<TextStyle> {
  const { fontSize = 0, lineHeight = 0 } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize * scale, lineHeight: lineHeight * scale }];
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: TextProps): ReactNode {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const maxFontScale = Math.min(
    use(MaxFontScaleContext),
    maxFontSizeMultiplier ?? MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE,
  );
  // Android applies maxFontSizeMultiplier to fontSize but not to lineHeight, so the limit is applied here.
  const isLimited = allowFontScaling && fontScale > maxFontScale;
  const textStyle = [TEXT_STYLES[variant], { color: palette[color], textAlign: align }, style];
  return (
    <NativeText
      accessibilityLiveRegion={textProps['aria-live']}
      allowFontScaling={allowFontScaling && !isLimited}
      style={isLimited ? scaleTextStyle(textStyle, maxFontScale) : textStyle}
      {...textProps}
    />
  );
}

/** The one stressed word of a serif title. It inherits size and color from the enclosing `Text`. */
export function Emphasis({ children }: { children: ReactNode }): ReactNode {
  return <NativeText style={{ fontFamily: FONTS.serifItalic }}>{children}</NativeText>;
}
