import type { ViewStyle } from 'react-native';
import { themeColors } from './colors';

export const OUTLINE_WIDTH = 2;

export const borderRadii = { small: 5, card: 8, pill: 999 };

export const touchTargetSizes = { minimum: 48, primary: 56, widePrimary: 72 };

export const cardStyles = {
  default: {
    backgroundColor: themeColors.card,
    borderColor: themeColors.outline,
    borderRadius: borderRadii.card,
    borderWidth: OUTLINE_WIDTH,
    boxShadow: `2px 3px 0px ${themeColors.shadow}`,
  },
  /** The card moves onto its shadow. */
  pressed: {
    boxShadow: `0px 0px 0px ${themeColors.shadow}`,
    transform: [{ translateX: 2 }, { translateY: 3 }],
  },
  highlighted: {
    backgroundColor: themeColors.highlightFill,
    boxShadow: `0px 0px 0px 4px ${themeColors.highlight}`,
  },
  correct: { backgroundColor: themeColors.correctFill, borderColor: themeColors.correctOutline },
  incorrect: {
    backgroundColor: themeColors.incorrectFill,
    borderColor: themeColors.incorrectOutline,
  },
  inactive: {
    borderColor: themeColors.mutedOutline,
    boxShadow: `0px 0px 0px ${themeColors.shadow}`,
  },
  /** The outline of a card that is absent. */
  placeholder: {
    borderColor: themeColors.mutedOutline,
    borderRadius: borderRadii.card,
    borderStyle: 'dashed',
    borderWidth: OUTLINE_WIDTH,
    backgroundColor: themeColors.verseWash,
  },
} satisfies Record<string, ViewStyle>;
