import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { cardStyles } from '../../theme/tokens';
import { TapTarget, type TapTargetProps } from './TapTarget';

type Props = Omit<TapTargetProps, 'style'> & { style?: StyleProp<ViewStyle> };

export function PressableCard({ style, ...tapTargetProps }: Props): ReactElement {
  return (
    <TapTarget
      style={({ pressed }) => [cardStyles.default, style, pressed && cardStyles.pressed]}
      {...tapTargetProps}
    />
  );
}
