import type { TextStyle } from 'react-native';

/** On a phone each weight of a bundled font is its own family. */
export const FONTS = {
  serif: 'CormorantGaramond_600SemiBold',
  serifItalic: 'CormorantGaramond_600SemiBold_Italic',
  sans: 'Inter_400Regular',
  sansBold: 'Inter_600SemiBold',
} as const;

/** Cormorant's default numerals are old-style. */
const SERIF: TextStyle = { fontFamily: FONTS.serif, fontVariant: ['lining-nums'] };

export const TEXT_STYLES = {
  // At this line height descenders extend 3 points below the last line, and Android clips them at the view's edge.
  display: { ...SERIF, fontSize: 48, lineHeight: 52, paddingBottom: 4, marginBottom: -4 },
  title: { ...SERIF, fontSize: 36, lineHeight: 42 },
  heading: { ...SERIF, fontSize: 27, lineHeight: 32 },
  subheading: { ...SERIF, fontSize: 22, lineHeight: 27 },
  lead: { fontFamily: FONTS.sans, fontSize: 16, lineHeight: 25 },
  body: { fontFamily: FONTS.sans, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.sansBold, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: FONTS.sans, fontSize: 13, lineHeight: 19 },
  smallLabel: { fontFamily: FONTS.sansBold, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: FONTS.sans, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: FONTS.sansBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 2,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
