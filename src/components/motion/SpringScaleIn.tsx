import type { ReactElement, ReactNode } from 'react';
import { Animated } from 'react-native';
import { useEntranceProgress } from './useEntranceProgress';

type Props = { children: ReactNode };

/** Scales `children` down onto the page with a spring, as a sticker or a seal is pressed on. */
export function SpringScaleIn({ children }: Props): ReactElement {
  const { progress } = useEntranceProgress('spring');
  const opacity = progress.interpolate({
    inputRange: [0, 0.4],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });
  const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [2.2, 1] });
  const rotate = progress.interpolate({ inputRange: [0, 1], outputRange: ['-20deg', '0deg'] });

  return (
    <Animated.View style={{ opacity, transform: [{ scale }, { rotate }] }}>
      {children}
    </Animated.View>
  );
}
