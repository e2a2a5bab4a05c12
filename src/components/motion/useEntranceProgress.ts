import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from './ReducedMotionProvider';

type Entrance = {
  /** Runs from 0 to 1. */
  progress: Animated.Value;
  /** Jumps to the end. Returns false if the animation had already ended. */
  skipEntrance(): boolean;
};

function createAnimation(
  progress: Animated.Value,
  timing: number | 'spring',
): Animated.CompositeAnimation {
  const config = { toValue: 1, useNativeDriver: true };
  if (timing === 'spring') return Animated.spring(progress, { ...config, friction: 6 });
  return Animated.timing(progress, { ...config, duration: timing, easing: Easing.linear });
}

/**
 * Animates once on mount, as a spring or linearly over `timing` milliseconds. Ends at once under
 * reduced motion and when another screen covers this one.
 */
export function useEntranceProgress(timing: number | 'spring'): Entrance {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  const hasEndedRef = useRef(isMotionReduced);

  const skipEntrance = useCallback(() => {
    if (hasEndedRef.current) return false;
    hasEndedRef.current = true;
    progress.setValue(1);
    return true;
  }, [progress]);

  useFocusEffect(
    useCallback(() => {
      if (hasEndedRef.current) return;
      createAnimation(progress, timing).start(() => {
        hasEndedRef.current = true;
      });
      return () => void skipEntrance();
    }, [progress, timing, skipEntrance]),
  );

  return { progress, skipEntrance };
}
