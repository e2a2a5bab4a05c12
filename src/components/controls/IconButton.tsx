import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { touchTargetSizes } from '../../theme/tokens';
import { buttonAppearances, type ButtonVariant } from './buttonAppearances';
import { PressableCard } from './PressableCard';

type Props = {
  /** The accessible name. */
  label: string;
  icon: LucideIcon;
  isIconFilled?: boolean;
  variant?: ButtonVariant;
  isCompact?: boolean;
  isDisabled?: boolean;
  onPress(): void;
};

export function IconButton({
  label,
  icon: Icon,
  isIconFilled = false,
  variant = 'secondary',
  isCompact = false,
  isDisabled = false,
  onPress,
}: Props): ReactElement {
  const { cardStyle, contentColor } = buttonAppearances[isDisabled ? 'disabled' : variant];

  return (
    <PressableCard
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, cardStyle]}
    >
      <Icon size={24} color={contentColor} fill={isIconFilled ? contentColor : 'none'} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchTargetSizes.primary,
    height: touchTargetSizes.primary,
    alignItems: 'center',
    justifyContent: 'center',
  },
  compact: { width: touchTargetSizes.minimum, height: touchTargetSizes.minimum },
});
