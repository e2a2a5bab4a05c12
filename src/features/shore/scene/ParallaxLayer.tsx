import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useReducedMotion } from '../../../components/motion/ReducedMotionProvider';
import { useShoreLayout } from '../useShoreLayout';

/** Layers stop after this many scene heights of scrolling, when only water is left in view. */
const MAX_SCROLL_RATIO = 2;

type Props = {
  scrollOffset: Animated.Value;
  /** Points that the layer moves for each point that the grid scrolls. */
  rate: number;
  children: ReactNode;
};

export function ParallaxLayer({ scrollOffset, rate, children }: Props): ReactElement {
  const isMotionReduced = useReducedMotion();
  const maxScrollOffset = useShoreLayout().sceneHeight * MAX_SCROLL_RATIO;
  const translateY = scrollOffset.interpolate({
    inputRange: [0, maxScrollOffset],
    outputRange: [0, isMotionReduced ? 0 : -maxScrollOffset * rate],
    extrapolate: 'clamp',
  });

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { bottom: -maxScrollOffset * rate, transform: [{ translateY }] },
      ]}
    >
      {children}
    </Animated.View>
  );
}
