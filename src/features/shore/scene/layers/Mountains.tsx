import { useId, useMemo, type ReactElement } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';
import { PathLayers } from '../../drawing/PathLayers';
import { drawMountains } from '../geometry/mountainDrawing';
import { getSummitY, type MountainRange } from '../geometry/mountainRanges';
import { Glow } from '../Glow';
import { SceneCanvas } from '../SceneCanvas';
import { useSceneFrame } from '../useSceneFrame';
import { sceneColors } from '../scenePalette';

/** Space above the highest summit for its pines, in scene units. */
const TOP_MARGIN = 14;

type Props = { range: MountainRange };

export function Mountains({ range }: Props): ReactElement {
  const { halfWidth, getBandBounds } = useSceneFrame();
  const bodyGradientId = useId();
  const inkGradientId = useId();
  const layers = useMemo(
    () =>
      drawMountains(range, halfWidth, {
        body: `url(#${bodyGradientId})`,
        ink: `url(#${inkGradientId})`,
      }),
    [range, halfWidth, bodyGradientId, inkGradientId],
  );
  const summitY = getSummitY(range);
  const gradientAxis = { x1: 0, y1: summitY, x2: 0, y2: range.baseY };

  return (
    <SceneCanvas bounds={getBandBounds(summitY - TOP_MARGIN, range.baseY)}>
      <Defs>
        <LinearGradient id={bodyGradientId} gradientUnits="userSpaceOnUse" {...gradientAxis}>
          <Stop offset={0.55} stopColor={range.color} />
          <Stop offset={0.75} stopColor={range.color} stopOpacity={0.8} />
          <Stop offset={1} stopColor={range.color} stopOpacity={0} />
        </LinearGradient>
        <LinearGradient id={inkGradientId} gradientUnits="userSpaceOnUse" {...gradientAxis}>
          <Stop offset={0.5} stopColor={sceneColors.ink} />
          <Stop offset={0.96} stopColor={sceneColors.ink} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <PathLayers layers={layers} />
      {range.mistPatches.map(({ x, y }) => (
        <Glow
          key={x}
          x={x}
          y={y}
          radiusX={96}
          radiusY={17}
          color={sceneColors.mist}
          opacity={0.72}
        />
      ))}
    </SceneCanvas>
  );
}
