import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from './ReducedMotionProvider';

const DURATION_MS = 360;
const KEYFRAME_OFFSETS = [0, 0.25, 0.5, 0.75, 1];
const KEYFRAMES = {
  none: { scale: [1, 1, 1, 1, 1], translateX: [0, 0, 0, 0, 0] },
  pop: { scale: [1, 1.04, 1.05, 0.99, 1], translateX: [0, 0, 0, 0, 0] },
  shake: { scale: [1, 1, 1, 1, 1], translateX: [0, -6, 6, -3, 0] },
};

export type FeedbackMotionKind = keyof typeof KEYFRAMES;

type Props = { kind: FeedbackMotionKind; style?: StyleProp<ViewStyle>; children: ReactNode };

/** Pops or shakes `children` once each time `kind` changes. */
export function FeedbackMotion({ kind, style, children }: Props): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (kind === 'none' || isMotionReduced) return;
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.reset();
  }, [kind, isMotionReduced, progress]);

  const transform = useMemo(() => {
    const { scale, translateX } = KEYFRAMES[kind];
    return [
      { scale: progress.interpolate({ inputRange: KEYFRAME_OFFSETS, outputRange: scale }) },
      {
        translateX: progress.interpolate({ inputRange: KEYFRAME_OFFSETS, outputRange: translateX }),
      },
    ];
  }, [kind, progress]);

  return <Animated.View style={[style, { transform }]}>{children}</Animated.View>;
}
