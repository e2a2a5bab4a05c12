import type { ViewStyle } from 'react-native';
import { themeColors } from '../../theme/colors';
import { cardStyles } from '../../theme/tokens';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive';

export type ButtonProps = {
  /** Also the accessible name. */
  label: string;
  variant?: ButtonVariant;
  isIconFilled?: boolean;
  isCompact?: boolean;
  isDisabled?: boolean;
  onPress(): void;
};

type ButtonAppearance = { cardStyle: ViewStyle; contentColor: string };

export const buttonAppearances: Record<ButtonVariant | 'disabled', ButtonAppearance> = {
  primary: {
    cardStyle: { backgroundColor: themeColors.primary },
    contentColor: themeColors.inverseText,
  },
  secondary: { cardStyle: {}, contentColor: themeColors.text },
  destructive: { cardStyle: {}, contentColor: themeColors.primary },
  disabled: {
    cardStyle: { ...cardStyles.inactive, backgroundColor: themeColors.page },
    contentColor: themeColors.mutedText,
  },
};
