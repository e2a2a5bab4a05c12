import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PathLayers } from '../../drawing/PathLayers';
import { moonDrawing } from '../figures/moonDrawing';
import { drawSky } from '../geometry/skyDrawing';
import { Glow } from '../Glow';
import { SceneCanvas } from '../SceneCanvas';
import { HORIZON_Y, MOON } from '../sceneCoordinates';
import { useSceneFrame } from '../useSceneFrame';
import { sceneColors, skyGradient } from '../scenePalette';

export function Sky(): ReactElement {
  const { halfWidth, windowTop, getBandBounds, convertToWindow } = useSceneFrame();
  const layers = useMemo(() => drawSky(halfWidth), [halfWidth]);
  // The extra unit lies under the water, so that pixel rounding leaves no gap at the horizon.
  const bounds = getBandBounds(windowTop, HORIZON_Y + 1);

  return (
    <>
      <LinearGradient {...skyGradient} style={[styles.gradient, convertToWindow(bounds)]} />
      <SceneCanvas bounds={bounds}>
        <PathLayers layers={layers} />
        <Glow
          x={MOON.x}
          y={MOON.y}
          radiusX={MOON.radius * 2.9}
          color={sceneColors.moonlight}
          opacity={0.6}
        />
        <PathLayers layers={moonDrawing} />
      </SceneCanvas>
    </>
  );
}

const styles = StyleSheet.create({ gradient: { position: 'absolute' } });
