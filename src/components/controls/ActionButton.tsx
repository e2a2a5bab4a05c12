import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { touchTargetSizes } from '../../theme/tokens';
import { AppText } from '../AppText';
import { buttonAppearances, type ButtonVariant } from './buttonAppearances';
import { PressableCard } from './PressableCard';

type Props = {
  label: string;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  variant?: ButtonVariant;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
  onPress(): void;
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

  return (
    <PressableCard
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, isFlexible && styles.flexible, cardStyle]}
    >
      {Icon && <Icon size={22} color={contentColor} fill={isIconFilled ? contentColor : 'none'} />}
      <AppText
        variant={isCompact ? 'body' : 'label'}
        color={contentColor}
        isCentered
        isInFixedArea
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTargetSizes.primary,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 8,
  },
  compact: { minHeight: touchTargetSizes.minimum, gap: 5 },
  flexible: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
