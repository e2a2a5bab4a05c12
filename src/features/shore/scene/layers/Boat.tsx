import type { ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { PathLayers } from '../../drawing/PathLayers';
import { BOAT_SIZE, boatDrawing, LANTERN } from '../figures/boatDrawing';
import { Glow } from '../Glow';
import { useSceneFrame } from '../useSceneFrame';
import { sceneColors } from '../scenePalette';
import { useOscillation } from '../useOscillation';

const BOUNDS = { left: -104, top: 168, ...BOAT_SIZE };
const ROCKING_PERIOD_MS = 5600;

export function Boat(): ReactElement {
  const { convertToWindow } = useSceneFrame();
  const rotate = useOscillation(ROCKING_PERIOD_MS).interpolate({
    inputRange: [-1, 1],
    outputRange: ['-2deg', '2deg'],
  });

  return (
    <Animated.View style={[styles.boat, convertToWindow(BOUNDS), { transform: [{ rotate }] }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${BOUNDS.width} ${BOUNDS.height}`}>
        <Glow {...LANTERN} radiusX={30} color={sceneColors.lanternGlow} opacity={0.95} />
        <PathLayers layers={boatDrawing} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The origin is the middle of the hull at the waterline.
  boat: { position: 'absolute', transformOrigin: '40% 75%' },
});
