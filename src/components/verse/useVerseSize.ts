import type { Poem } from '../../content/types';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';
import { useBackdropLayout } from '../layout/useBackdropLayout';
import { fitCharacterSize } from './cellMetrics';

const MIN_SIZE = 29;
/** The height of four lines with their pinyin, relative to the character size. */
const QUATRAIN_HEIGHT_RATIO = 7.1;
const VERSE_METRICS = {
  compact: { maxSize: 40, headingHeight: 68 },
  regular: { maxSize: 44, headingHeight: 126 },
  wide: { maxSize: 64, headingHeight: 156 },
};

/** Returns the largest character size that fits the width and keeps a quatrain on pale paint. */
export function useVerseSize(poem: Poem): number {
  const { contentWidth, sizeClass, fontScale } = useResponsiveMetrics();
  const { textZoneHeight } = useBackdropLayout();
  const { maxSize, headingHeight } = VERSE_METRICS[sizeClass];

  const sizeForHeight = Math.floor((textZoneHeight - headingHeight) / QUATRAIN_HEIGHT_RATIO);
  const preferredSize = Math.min(maxSize, Math.max(MIN_SIZE, sizeForHeight));
  const maxCellCount = Math.max(...poem.lines.map((line) => line.length));
  return fitCharacterSize(maxCellCount, contentWidth, preferredSize * Math.max(1, fontScale));
}
