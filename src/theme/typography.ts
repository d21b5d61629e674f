import type { TextStyle } from 'react-native';

/** Each weight is a family of its own, so styles never set `fontWeight`. */
export const fontFamilies = {
  regular: 'Nunito_500Medium',
  medium: 'Nunito_600SemiBold',
  bold: 'Nunito_800ExtraBold',
  arabic: 'ScheherazadeNew_400Regular',
} as const;

export const typography = {
  timer: { fontFamily: fontFamilies.bold, fontSize: 64, lineHeight: 80 },
  number: { fontFamily: fontFamilies.bold, fontSize: 40, lineHeight: 52 },
  display: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 40 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 32 },
  title: { fontFamily: fontFamilies.bold, fontSize: 21, lineHeight: 28 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fontFamilies.medium, fontSize: 16 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** A line height of 2.1 times the font size keeps stacked vowel marks from being clipped. */
export const arabicTypography = {
  small: { fontFamily: fontFamilies.arabic, fontSize: 24, lineHeight: 50 },
  medium: { fontFamily: fontFamilies.arabic, fontSize: 28, lineHeight: 59 },
  large: { fontFamily: fontFamilies.arabic, fontSize: 34, lineHeight: 71 },
} satisfies Record<string, TextStyle>;

export type ArabicTextSize = keyof typeof arabicTypography;

/** Limits for the system font scale; `compact` applies to text inside a fixed-size shape. */
export const maxFontScale = { text: 2, heading: 1.7, control: 1.5, compact: 1.2 } as const;

/** Text that is already large grows less, as it does in the phone's own apps. */
export function getMaxFontScale(variant: TextVariant): number {
  const { fontSize } = typography[variant];
  if (fontSize >= typography.display.fontSize) return maxFontScale.compact;
  return fontSize >= typography.heading.fontSize ? maxFontScale.heading : maxFontScale.text;
}
