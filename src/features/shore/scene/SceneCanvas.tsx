import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useSceneFrame, type Bounds } from './useSceneFrame';

type Props = { bounds: Bounds; children: ReactNode };

/** An Svg root in scene units. Android allocates a bitmap of its size, so `bounds` is kept tight. */
export function SceneCanvas({ bounds, children }: Props): ReactElement {
  const { convertToWindow } = useSceneFrame();
  const viewBox = `${bounds.left} ${bounds.top} ${bounds.width} ${bounds.height}`;

  return (
    <View style={[styles.canvas, convertToWindow(bounds)]}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="none">
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { position: 'absolute' } });
