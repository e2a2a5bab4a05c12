import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';
import { touchTargetSizes } from '../../theme/tokens';
import { buttonAppearances, type ButtonProps } from './buttonAppearances';
import { PressableCard } from './PressableCard';

type Props = ButtonProps & { icon: LucideIcon };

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
  const { buttonHeight } = useResponsiveMetrics();
  const size = isCompact ? touchTargetSizes.minimum : buttonHeight;

  return (
    <PressableCard
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { width: size, height: size }, cardStyle]}
    >
      <Icon size={24} color={contentColor} fill={isIconFilled ? contentColor : 'none'} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
