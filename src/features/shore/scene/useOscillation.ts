import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from '../../../components/motion/ReducedMotionProvider';

// The native driver interpolates only linearly, so the sine wave is sampled.
const SEGMENT_COUNT = 32;
const PHASES = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => index / SEGMENT_COUNT);
const SINE_VALUES = PHASES.map((phase) => Math.sin(phase * 2 * Math.PI));

/**
 * Returns a sine wave from -1 to 1 with a period of `periodMs`. It rests at 0 under reduced motion
 * and while another screen covers this one.
 */
export function useOscillation(periodMs: number): Animated.AnimatedInterpolation<number> {
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useFocusEffect(
    useCallback(() => {
      if (isMotionReduced) return;
      const animation = Animated.loop(
        Animated.timing(phase, {
          toValue: 1,
          duration: periodMs,
          easing: Easing.linear,
          isInteraction: false,
          useNativeDriver: true,
        }),
      );
      animation.start();
      return () => {
        animation.stop();
        phase.setValue(0);
      };
    }, [isMotionReduced, periodMs, phase]),
  );

  return phase.interpolate({ inputRange: PHASES, outputRange: SINE_VALUES });
}
