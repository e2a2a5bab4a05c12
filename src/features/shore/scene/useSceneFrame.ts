import { useResponsiveMetrics } from '../../../theme/responsiveMetrics';
import { useShoreLayout } from '../useShoreLayout';
import { SCENE_HEIGHT } from './sceneCoordinates';

export type Bounds = { left: number; top: number; width: number; height: number };

type SceneFrame = {
  /** Half of the window's width, in scene units. */
  halfWidth: number;
  /** Returns the bounds, in scene units, that span the window's width from `top` to `bottom`. */
  getBandBounds(top: number, bottom: number): Bounds;
  /** Converts `bounds` from scene units to points in the window. */
  convertToWindow(bounds: Bounds): Bounds;
  /** The y of the window's top edge, in scene units. */
  windowTop: number;
};

export function useSceneFrame(): SceneFrame {
  const { windowWidth, topInset } = useResponsiveMetrics();
  const { sceneHeight } = useShoreLayout();
  const scale = (sceneHeight - topInset) / SCENE_HEIGHT;
  const halfWidth = windowWidth / scale / 2;

  return {
    halfWidth,
    windowTop: -topInset / scale,
    getBandBounds: (top, bottom) => ({
      left: -halfWidth,
      top,
      width: 2 * halfWidth,
      height: bottom - top,
    }),
    convertToWindow: ({ left, top, width, height }) => ({
      left: windowWidth / 2 + left * scale,
      top: topInset + top * scale,
      width: width * scale,
      height: height * scale,
    }),
  };
}
