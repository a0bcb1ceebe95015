/** Each family name is both the asset's file name (Android) and its PostScript name (iOS). */
export const fonts = {
  sans: 'Inter-Regular',
  sansMedium: 'Inter-Medium',
  sansSemiBold: 'Inter-SemiBold',
  serif: 'Literata-Regular',
  serifSemiBold: 'Literata-SemiBold',
};

export const typography = {
  screenTitle: {fontFamily: fonts.serifSemiBold, fontSize: 30, lineHeight: 38},
  stateTitle: {fontFamily: fonts.serifSemiBold, fontSize: 24, lineHeight: 30},
  cardTitle: {fontFamily: fonts.serifSemiBold, fontSize: 19, lineHeight: 26},
  bookTitle: {fontFamily: fonts.serifSemiBold, fontSize: 17, lineHeight: 23},
  tip: {fontFamily: fonts.serif, fontSize: 18, lineHeight: 27},
  tipCompact: {fontFamily: fonts.serif, fontSize: 16, lineHeight: 24},
  sectionTitle: {fontFamily: fonts.sansSemiBold, fontSize: 18, lineHeight: 24},
  body: {fontFamily: fonts.sans, fontSize: 16, lineHeight: 22},
  bodyStrong: {fontFamily: fonts.sansSemiBold, fontSize: 16, lineHeight: 22},
  paragraph: {fontFamily: fonts.sans, fontSize: 15, lineHeight: 23},
  secondary: {fontFamily: fonts.sans, fontSize: 14, lineHeight: 20},
  label: {fontFamily: fonts.sansSemiBold, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: fonts.sans, fontSize: 13, lineHeight: 18},
  captionStrong: {fontFamily: fonts.sansSemiBold, fontSize: 13, lineHeight: 18},
  badge: {fontFamily: fonts.sansSemiBold, fontSize: 12, lineHeight: 16},
};

export type TextVariant = keyof typeof typography;
