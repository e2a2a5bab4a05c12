import { useResponsiveMetrics } from '../../theme/responsiveMetrics';

export const TILE_GAP = 8;

const SIZES = {
  compact: { sceneHeight: 200, minTileWidth: 165, minTileHeight: 120 },
  regular: { sceneHeight: 268, minTileWidth: 165, minTileHeight: 136 },
  wide: { sceneHeight: 400, minTileWidth: 230, minTileHeight: 188 },
};
const MIN_COLUMN_COUNT = 2;

type ShoreLayout = {
  /** From the top of the window to the first row. */
  sceneHeight: number;
  /** Horizontal padding that centres the grid in the window. */
  gridInset: number;
  columnCount: number;
  tileWidth: number;
  minTileHeight: number;
  visibleRowCount: number;
};

export function useShoreLayout(): ShoreLayout {
  const { windowWidth, windowHeight, shoreWidth, sizeClass, topInset, bottomInset, buttonHeight } =
    useResponsiveMetrics();
  const { minTileWidth, minTileHeight } = SIZES[sizeClass];
  const sceneHeight = topInset + SIZES[sizeClass].sceneHeight;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(shoreWidth / minTileWidth));
  const visibleGridHeight = windowHeight - sceneHeight - buttonHeight - bottomInset;

  return {
    sceneHeight,
    gridInset: (windowWidth - shoreWidth) / 2,
    columnCount,
    tileWidth: (shoreWidth - (columnCount - 1) * TILE_GAP) / columnCount,
    minTileHeight,
    visibleRowCount: Math.max(1, Math.ceil(visibleGridHeight / (minTileHeight + TILE_GAP))),
  };
}
