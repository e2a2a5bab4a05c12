import type { TextVariant } from '../../../theme/typography';

type TileMetrics = {
  tilePadding: number;
  /** The character size of a short title. */
  titleSize: number;
  textVariant: TextVariant;
  badgeSize: number;
  motifWidth: number;
};

const MEDIUM_TILE_WIDTH = 160;
const LARGE_TILE_WIDTH = 220;

/** `bylineWidth` holds the longest byline at the default font scale. */
const SIZES = {
  small: {
    tilePadding: 10,
    titleSize: 23,
    textVariant: 'footnote',
    badgeSize: 22,
    bylineWidth: 61,
  },
  medium: {
    tilePadding: 11,
    titleSize: 26,
    textVariant: 'caption',
    badgeSize: 25,
    bylineWidth: 72,
  },
  large: { tilePadding: 16, titleSize: 36, textVariant: 'caption', badgeSize: 32, bylineWidth: 92 },
} as const;

function getTileSizeClass(tileWidth: number): keyof typeof SIZES {
  if (tileWidth >= LARGE_TILE_WIDTH) return 'large';
  return tileWidth >= MEDIUM_TILE_WIDTH ? 'medium' : 'small';
}

export function getTileMetrics(tileWidth: number): TileMetrics {
  const { bylineWidth, ...sizes } = SIZES[getTileSizeClass(tileWidth)];
  return { ...sizes, motifWidth: tileWidth - 2 * sizes.tilePadding - bylineWidth };
}
