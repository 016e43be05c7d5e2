/** Each name is both the font's file name (Android) and its PostScript name (iOS). */
export const fonts = {
  regular: 'ReadexPro-Regular',
  medium: 'ReadexPro-Medium',
  semiBold: 'ReadexPro-SemiBold',
  arabic: 'Amiri-Regular',
  quran: 'AmiriQuran-Regular',
} as const;

export const textVariants = {
  display: { fontFamily: fonts.semiBold, fontSize: 30, lineHeight: 40 },
  largeTitle: { fontFamily: fonts.semiBold, fontSize: 28, lineHeight: 38 },
  title: { fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  reading: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 25 },
  label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
} as const;

export type TextVariant = keyof typeof textVariants;
