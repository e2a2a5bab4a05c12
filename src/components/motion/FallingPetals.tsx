import { memo, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { createSeededRandom } from '../../domain/random';
import { applyOpacity, themeColors } from '../../theme/colors';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';
import { useEntranceProgress } from './useEntranceProgress';

const DURATION_MS = 3200;
const PETAL_COUNT = 18;
const PETAL_SIZE = 16;

type Petal = { leftFraction: number; startProgress: number; drift: number; rotation: number };

function createPetals(): Petal[] {
  const random = createSeededRandom(3);
  return Array.from({ length: PETAL_COUNT }, (_, index) => ({
    leftFraction: (index + random()) / PETAL_COUNT,
    startProgress: random() * 0.4,
    drift: (random() - 0.5) * 140,
    rotation: (random() - 0.5) * 900,
  }));
}

const PETALS = createPetals();

/** Petals fall once from above the window to below it. Touches pass through. */
export const FallingPetals = memo(function FallingPetals(): ReactElement {
  const { windowWidth, windowHeight } = useResponsiveMetrics();
  const { progress } = useEntranceProgress(DURATION_MS);

  return (
    <View aria-hidden style={styles.overlay}>
      {PETALS.map(({ leftFraction, startProgress, drift, rotation }) => {
        const inputRange = [startProgress, startProgress + 0.6];
        const fallRange = [-2 * PETAL_SIZE, windowHeight + PETAL_SIZE];
        const transform = [
          { translateY: progress.interpolate({ inputRange, outputRange: fallRange }) },
          { translateX: progress.interpolate({ inputRange, outputRange: [0, drift] }) },
          { rotate: progress.interpolate({ inputRange, outputRange: ['0deg', `${rotation}deg`] }) },
        ];
        const left = leftFraction * windowWidth;
        return <Animated.View key={leftFraction} style={[styles.petal, { left, transform }]} />;
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  petal: {
    position: 'absolute',
    width: PETAL_SIZE,
    height: PETAL_SIZE,
    borderTopLeftRadius: PETAL_SIZE,
    borderTopRightRadius: PETAL_SIZE / 3,
    borderBottomRightRadius: PETAL_SIZE,
    backgroundColor: applyOpacity(themeColors.petal, 0.6),
  },
});
