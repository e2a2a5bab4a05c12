import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PathLayers } from '../../drawing/PathLayers';
import { drawWater, WATER_BOTTOM_Y } from '../geometry/waterDrawing';
import { Glow } from '../Glow';
import { SceneCanvas } from '../SceneCanvas';
import { HORIZON_Y, MOON } from '../sceneCoordinates';
import { useSceneFrame } from '../useSceneFrame';
import { horizonMistGradient, sceneColors, waterGradient } from '../scenePalette';

const MIST_HEIGHT = 22;
const SHEEN_RADIUS = 48;

/** Opaque from the horizon down, so that it hides the slower layers as the grid scrolls. */
export function Water(): ReactElement {
  const { halfWidth, getBandBounds, convertToWindow } = useSceneFrame();
  const layers = useMemo(() => drawWater(halfWidth), [halfWidth]);
  const bounds = getBandBounds(HORIZON_Y, WATER_BOTTOM_Y);
  const windowBounds = convertToWindow(bounds);
  const mistBounds = convertToWindow(getBandBounds(HORIZON_Y - MIST_HEIGHT, HORIZON_Y));

  return (
    <>
      <View style={[styles.water, { top: mistBounds.top }]}>
        <LinearGradient {...horizonMistGradient} style={{ height: mistBounds.height }} />
        <LinearGradient {...waterGradient} style={{ height: windowBounds.height }} />
        <View style={styles.deepWater} />
      </View>
      <SceneCanvas bounds={bounds}>
        <Glow
          x={MOON.x}
          y={HORIZON_Y + SHEEN_RADIUS}
          radiusX={SHEEN_RADIUS}
          color={sceneColors.moonlight}
          opacity={0.25}
        />
        <PathLayers layers={layers} />
      </SceneCanvas>
    </>
  );
}

const styles = StyleSheet.create({
  water: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  deepWater: { flex: 1, backgroundColor: sceneColors.deepWater },
});
