import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { applyOpacity, themeColors } from '../../../theme/colors';
import { useResponsiveMetrics } from '../../../theme/responsiveMetrics';

const FADE_IN_SCROLL_RANGE = [0, 40];

type Props = { scrollOffset: Animated.Value };

/** Keeps the light status bar legible while tiles scroll under it. */
export function StatusBarScrim({ scrollOffset }: Props): ReactElement {
  const { topInset } = useResponsiveMetrics();
  const opacity = scrollOffset.interpolate({
    inputRange: FADE_IN_SCROLL_RANGE,
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });

  return (
    <Animated.View style={[styles.scrim, { opacity }]}>
      <LinearGradient
        colors={[
          themeColors.shore,
          applyOpacity(themeColors.shore, 0.9),
          applyOpacity(themeColors.shore, 0),
        ]}
        locations={[0, 0.6, 1]}
        style={{ height: topInset + 10 }}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
