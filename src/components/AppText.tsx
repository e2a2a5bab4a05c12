import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { themeColors } from '../theme/colors';
import {
  baseTextStyle,
  maxFontScales,
  textVariants,
  wideTextVariants,
  type TextVariant,
} from '../theme/typography';
import { useResponsiveMetrics } from '../theme/responsiveMetrics';

type Props = TextProps & {
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
  /** Limits the system font scale further, for text in an area that cannot grow or scroll. */
  isInFixedArea?: boolean;
};

export function AppText({
  variant = 'body',
  color = themeColors.text,
  isCentered = false,
  isInFixedArea = false,
  style,
  ...textProps
}: Props): ReactElement {
  const variants = useResponsiveMetrics().sizeClass === 'wide' ? wideTextVariants : textVariants;

  return (
    <Text
      maxFontSizeMultiplier={isInFixedArea ? maxFontScales.fixed : maxFontScales.scrolling}
      style={[baseTextStyle, variants[variant], { color }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
