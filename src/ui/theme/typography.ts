import type { TextStyle } from 'react-native';

export const MAX_FONT_SCALE = 2;

export const FONT_FAMILIES = {
  serif: 'Fraunces_600SemiBold',
  serifItalic: 'Fraunces_400Regular_Italic',
  sans: 'Inter_400Regular',
  sansStrong: 'Inter_600SemiBold',
  mono: 'IBMPlexMono_400Regular',
  monoStrong: 'IBMPlexMono_600SemiBold',
};

export const TEXT_VARIANTS = {
  title: { fontFamily: FONT_FAMILIES.serif, fontSize: 32, lineHeight: 38 },
  heading: { fontFamily: FONT_FAMILIES.serif, fontSize: 23, lineHeight: 29 },
  subheading: { fontFamily: FONT_FAMILIES.serif, fontSize: 19, lineHeight: 25 },
  story: { fontFamily: FONT_FAMILIES.serifItalic, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: FONT_FAMILIES.sansStrong, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.sans, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.sansStrong, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONT_FAMILIES.sans, fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontFamily: FONT_FAMILIES.sansStrong, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILIES.sans, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONT_FAMILIES.sansStrong, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONT_FAMILIES.sansStrong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  code: { fontFamily: FONT_FAMILIES.mono, fontSize: 14, lineHeight: 21 },
  codeStrong: { fontFamily: FONT_FAMILIES.monoStrong, fontSize: 14, lineHeight: 21 },
  codeLarge: { fontFamily: FONT_FAMILIES.mono, fontSize: 16, lineHeight: 26 },
  codeLargeStrong: { fontFamily: FONT_FAMILIES.monoStrong, fontSize: 17, lineHeight: 24 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
