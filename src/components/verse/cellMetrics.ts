const MIN_PINYIN_SIZE = 12;
/** The ratios are relative to the character size. At these, a cell holds `chuáng` unwidened. */
const PINYIN_SIZE_RATIO = 0.36;
const CELL_WIDTH_RATIO = 1.32;
const PUNCTUATION_WIDTH_RATIO = 0.3;

type CellMetrics = { pinyinSize: number; cellWidth: number; punctuationWidth: number };

export function getCellMetrics(characterSize: number): CellMetrics {
  return {
    pinyinSize: Math.max(MIN_PINYIN_SIZE, characterSize * PINYIN_SIZE_RATIO),
    cellWidth: characterSize * CELL_WIDTH_RATIO,
    punctuationWidth: characterSize * PUNCTUATION_WIDTH_RATIO,
  };
}

/** Returns the largest size, up to `maxSize`, at which a punctuated line fits `availableWidth`. */
export function fitCharacterSize(
  cellCount: number,
  availableWidth: number,
  maxSize: number,
): number {
  const lineWidthRatio = cellCount * CELL_WIDTH_RATIO + PUNCTUATION_WIDTH_RATIO;
  return Math.min(maxSize, Math.floor(availableWidth / lineWidthRatio));
}
