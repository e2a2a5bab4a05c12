import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';
import { touchTargetSizes } from '../../theme/tokens';
import { AppText } from '../AppText';
import { buttonAppearances, type ButtonProps } from './buttonAppearances';
import { PressableCard } from './PressableCard';

type Props = ButtonProps & {
  icon?: LucideIcon;
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
};

export function ActionButton({
  label,
  icon: Icon,
  isIconFilled = false,
  variant = 'secondary',
  isCompact = false,
  isDisabled = false,
  isFlexible = false,
  onPress,
}: Props): ReactElement {
  const { cardStyle, contentColor } = buttonAppearances[isDisabled ? 'disabled' : variant];
  const { buttonHeight } = useResponsiveMetrics();

  return (
    <PressableCard
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { minHeight: buttonHeight },
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        cardStyle,
      ]}
    >
      {Icon && <Icon size={22} color={contentColor} fill={isIconFilled ? contentColor : 'none'} />}
      <AppText
        variant={isCompact ? 'body' : 'label'}
        color={contentColor}
        isCentered
        isInFixedArea
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 8,
  },
  compact: { minHeight: touchTargetSizes.minimum, flexShrink: 1, gap: 5, paddingHorizontal: 10 },
  flexible: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
