/** Each weight is its own family, because Android ignores `fontWeight` on a custom font. */
export const fontFamilies = {
  regular: 'Lexend_400Regular',
  medium: 'Lexend_500Medium',
  semibold: 'Lexend_600SemiBold',
  bold: 'Lexend_700Bold',
};

export const textVariants = {
  display: { fontFamily: fontFamilies.bold, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 26 },
  stackTitle: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22 },
  cardTitle: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  reading: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 27 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  metadata: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  section: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
} as const;
