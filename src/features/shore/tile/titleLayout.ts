import { getCellMetrics } from '../../../components/verse/cellMetrics';
import type { PhraseCell } from '../../../content/phrase';

/** Both ratios are relative to the largest character size. */
const MIN_SIZE_RATIO = 0.76;
const WRAPPED_SIZE_RATIO = 0.85;

/** Advance widths in the bundled font, in em. No other letter is wider than the default. */
const LETTER_WIDTHS: Partial<Record<string, number>> = {
  i: 0.26,
  l: 0.26,
  j: 0.3,
  w: 0.73,
  m: 0.82,
};
const DEFAULT_LETTER_WIDTH = 0.59;
/** Relative to the character size. It includes the part of the glyph that overhangs its cell. */
const BRACKET_WIDTH_RATIO = 0.45;
const SYLLABLE_PADDING = 3;

type TitleLayout = { rows: PhraseCell[][]; size: number };

function estimateSyllableWidth(syllable: string, pinyinSize: number): number {
  const letters = [...syllable.normalize('NFD').replace(/[^a-z]/g, '')];
  const emWidth = letters.reduce(
    (sum, letter) => sum + (LETTER_WIDTHS[letter] ?? DEFAULT_LETTER_WIDTH),
    0,
  );
  return emWidth * pinyinSize + SYLLABLE_PADDING;
}

function estimateRowWidth(row: PhraseCell[], size: number): number {
  const { cellWidth, pinyinSize } = getCellMetrics(size);
  return row.reduce((sum, { prefix, syllable, suffix }) => {
    const columnWidth = Math.max(cellWidth, estimateSyllableWidth(syllable, pinyinSize));
    return sum + columnWidth + (prefix.length + suffix.length) * size * BRACKET_WIDTH_RATIO;
  }, 0);
}

/** Row lengths differ by at most one, except that a bracketed part gets a row of its own. */
function splitIntoRows(cells: PhraseCell[], rowCount: number): PhraseCell[][] {
  if (rowCount === 1) return [cells];
  const bracketIndex = cells.findIndex(({ prefix }) => prefix !== '');
  if (bracketIndex > 0) return [cells.slice(0, bracketIndex), cells.slice(bracketIndex)];
  const rowLength = Math.ceil(cells.length / rowCount);
  return [cells.slice(0, rowLength), ...splitIntoRows(cells.slice(rowLength), rowCount - 1)];
}

/** Returns the fewest rows, then the largest size up to `maxSize`, that fit `availableWidth`. */
export function fitTitle(
  cells: PhraseCell[],
  availableWidth: number,
  maxSize: number,
): TitleLayout {
  const minSize = Math.round(maxSize * MIN_SIZE_RATIO);
  for (let rowCount = 1; rowCount <= cells.length; rowCount++) {
    const rows = splitIntoRows(cells, rowCount);
    const initialSize = rowCount === 1 ? maxSize : Math.round(maxSize * WRAPPED_SIZE_RATIO);
    for (let size = initialSize; size >= minSize; size--) {
      if (rows.every((row) => estimateRowWidth(row, size) <= availableWidth)) return { rows, size };
    }
  }
  return { rows: splitIntoRows(cells, cells.length), size: minSize };
}
