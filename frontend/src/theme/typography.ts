import type { TextStyle } from 'react-native';

/** PostScript names, which is how iOS finds an embedded font. app.config.ts registers the same names on Android. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
  icons: 'Ionicons',
} as const;

const { regular, medium, semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  display: { fontFamily: extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  cardTitle: { fontFamily: bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 22 },
  fieldLabel: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  // A lineHeight misaligns the text of a single-line TextInput on iOS.
  input: { fontFamily: regular, fontSize: 16 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.5, textTransform: 'uppercase' },
  tag: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: semiBold, fontSize: 11, lineHeight: 14, letterSpacing: -0.1 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** iOS offers up to 357%, at which a fixed header and footer leave no height for the content. */
export const MAX_FONT_SCALE = 2;

/** Large styles grow less, as in both platforms' own type scales, so that a word still fits on a line. */
export const maxFontScales: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.4, heading: 1.6 };
