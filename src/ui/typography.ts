import type { TextStyle } from 'react-native';

import { clampToRange } from '../domain/limits';

export const FONTS = {
  regular: 'Barlow_400Regular',
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  condensedSemiBold: 'BarlowCondensed_600SemiBold',
  condensedBold: 'BarlowCondensed_700Bold',
};

export const TEXT_VARIANTS = {
  hero: { fontFamily: FONTS.condensedBold, fontSize: 52, lineHeight: 54 },
  fieldValue: { fontFamily: FONTS.condensedSemiBold, fontSize: 38 },
  smallFieldValue: { fontFamily: FONTS.condensedSemiBold, fontSize: 29 },
  title: { fontFamily: FONTS.condensedBold, fontSize: 34 },
  statistic: { fontFamily: FONTS.condensedSemiBold, fontSize: 26, fontVariant: ['tabular-nums'] },
  subtitle: { fontFamily: FONTS.condensedSemiBold, fontSize: 26 },
  displayLabel: { fontFamily: FONTS.condensedSemiBold, fontSize: 28, letterSpacing: 3, textTransform: 'uppercase' },
  heading: { fontFamily: FONTS.condensedSemiBold, fontSize: 22 },
  button: { fontFamily: FONTS.semiBold, fontSize: 17 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 21 },
  paragraph: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  secondaryStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 17 },
  tab: { fontFamily: FONTS.semiBold, fontSize: 11 },
  label: { fontFamily: FONTS.semiBold, fontSize: 12, letterSpacing: 1, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The Dynamic Type limit inside controls whose width is fixed. */
export const COMPACT_FONT_SCALE = 1.3;
const MAX_SCALED_FONT_SIZE = 34;

/** Dynamic Type doubles small text. Text that is already large grows less, as in the system's own styles. */
export function getMaxFontScale(fontSize: number): number {
  return clampToRange(MAX_SCALED_FONT_SIZE / fontSize, { min: 1, max: 2 });
}
