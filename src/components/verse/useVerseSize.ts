import { isQuatrain } from '../../content/collection';
import type { Poem } from '../../content/types';
import { useResponsiveMetrics } from '../../theme/responsiveMetrics';
import { useBackdropLayout } from '../layout/useBackdropLayout';
import { fitCharacterSize } from './cellMetrics';

const MIN_SIZE = 29;
/** The height of a line with its pinyin, relative to the character size. */
const LINE_HEIGHT_RATIO = 1.8;
const VERSE_METRICS = {
  compact: { maxSize: 40, headingHeight: 68 },
  regular: { maxSize: 44, headingHeight: 126 },
  wide: { maxSize: 64, headingHeight: 156 },
};

/** Returns the largest character size at which `poem` fits the width and its height. */
export function useVerseSize(poem: Poem): number {
  const { contentWidth, sizeClass, fontScale } = useResponsiveMetrics();
  const { textZoneHeight, pageHeight } = useBackdropLayout();
  const { maxSize, headingHeight } = VERSE_METRICS[sizeClass];

  const verseHeight = (isQuatrain(poem) ? textZoneHeight : pageHeight) - headingHeight;
  const sizeForHeight = Math.floor(verseHeight / poem.lines.length / LINE_HEIGHT_RATIO);
  const preferredSize = Math.min(maxSize, Math.max(MIN_SIZE, sizeForHeight));
  const maxCellCount = Math.max(...poem.lines.map((line) => line.length));
  return fitCharacterSize(maxCellCount, contentWidth, preferredSize * Math.max(1, fontScale));
}
