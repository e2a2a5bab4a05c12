import type { ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { PathLayers } from '../../drawing/PathLayers';
import { GEESE_SIZE, geeseDrawing } from '../figures/geeseDrawing';
import { useSceneFrame } from '../useSceneFrame';
import { useOscillation } from '../useOscillation';

const BOUNDS = { left: 74, top: 206, ...GEESE_SIZE };
const DRIFT_PERIOD_MS = 16000;
const DRIFT_DISTANCE = 8;

export function Geese(): ReactElement {
  const { convertToWindow } = useSceneFrame();
  const translateX = useOscillation(DRIFT_PERIOD_MS).interpolate({
    inputRange: [-1, 1],
    outputRange: [DRIFT_DISTANCE, -DRIFT_DISTANCE],
  });

  return (
    <Animated.View style={[styles.geese, convertToWindow(BOUNDS), { transform: [{ translateX }] }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${BOUNDS.width} ${BOUNDS.height}`}>
        <PathLayers layers={geeseDrawing} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ geese: { position: 'absolute' } });
