import type { TextStyle } from 'react-native';
import { FONT_FAMILY } from '../assets/fonts';

/**
 * On Android, font padding would make lines 18% taller than on iOS, and a bold weight would
 * replace the font with the system's.
 */
export const baseTextStyle: TextStyle = { fontFamily: FONT_FAMILY, includeFontPadding: false };

export const textVariants = {
  display: { fontSize: 32 },
  title: { fontSize: 22 },
  label: { fontSize: 19 },
  body: { fontSize: 17 },
  paragraph: { fontSize: 17, lineHeight: 26 },
  caption: { fontSize: 15 },
  footnote: { fontSize: 13 },
  fine: { fontSize: 12 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

export const wideTextVariants: Record<TextVariant, TextStyle> = {
  display: { fontSize: 42 },
  title: { fontSize: 30 },
  label: { fontSize: 23 },
  body: { fontSize: 21 },
  paragraph: { fontSize: 21, lineHeight: 32 },
  caption: { fontSize: 19 },
  footnote: { fontSize: 17 },
  fine: { fontSize: 16 },
};

/** Limits on the system font scale. `fixed` applies to bars and other areas that cannot scroll. */
export const maxFontScales = { scrolling: 2, fixed: 1.25 };
