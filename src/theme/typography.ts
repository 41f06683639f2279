import type {TextStyle} from 'react-native';

/** One family per weight. Do not combine these with `fontWeight`: Android would synthesise bold. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeightName = keyof typeof FONTS;

export const TEXT_VARIANTS = {
  display: {fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6},
  title: {fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2},
  heading: {fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 24},
  bodyStrong: {fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22},
  label: {fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20},
  bodySmall: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
  tag: {fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
