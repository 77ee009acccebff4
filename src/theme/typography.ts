/** Android selects a font asset by file name, so styles never set `fontWeight`. */
export const fonts = {
  semiBold: 'Nunito-SemiBold',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
  black: 'Nunito-Black',
  blackItalic: 'Nunito-BlackItalic',
} as const;

export const typography = {
  display: {fontFamily: fonts.black, fontSize: 28, lineHeight: 36},
  headline: {fontFamily: fonts.black, fontSize: 22, lineHeight: 28},
  title: {fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 26},
  bodyStrong: {fontFamily: fonts.extraBold, fontSize: 16, lineHeight: 22},
  bodyMedium: {fontFamily: fonts.bold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22},
  labelStrong: {fontFamily: fonts.extraBold, fontSize: 14, lineHeight: 19},
  label: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19},
  captionStrong: {fontFamily: fonts.extraBold, fontSize: 12, lineHeight: 16},
  caption: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16},
  overline: {
    fontFamily: fonts.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

export type TextPreset = keyof typeof typography;
