import { paintDot, paintStroke } from '../../engine/brush';
import type { Sheet } from '../../engine/sheet';
import type { MarkOptions, StrokeOptions } from '../../engine/style';

const GLYPH_STROKES = {
  山: ['0,-42 1,-4 0,28', '-35,-6 -35,32 -35,32 0,28 34,25', '36,-10 36,14 34,38'],
  中: ['-34,-20 -28,16', '-32,-18 35,-22 35,-22 28,12', '-28,11 30,8', '0,-46 1,0 0,48'],
  月: [
    '-18,-40 -18,0 -23,26 -36,44',
    '-16,-39 24,-42 24,-42 25,44 25,44 11,38',
    '-16,-13 12,-15',
    '-18,11 12,9',
  ],
};

const CALLIGRAPHY = {
  width: 13,
  density: 2.2,
  pressure: [1.15, 0.7, 1, 0.5],
  load: [1.2, 0.9, 0.7],
  dryness: [0, 0.1, 0.32],
  streak: 0.5,
  roughness: 0.5,
} satisfies StrokeOptions;

export type Glyph = keyof typeof GLYPH_STROKES;

/** Paints a character in a square of side 100 around the origin. */
export function paintGlyph(sheet: Sheet, glyph: Glyph, options: MarkOptions = {}): void {
  for (const path of GLYPH_STROKES[glyph]) paintStroke(sheet, path, { ...CALLIGRAPHY, ...options });
}

/** Paints a question mark, 100 tall, around the origin. */
export function paintQuestionMark(sheet: Sheet, options: MarkOptions = {}): void {
  const style = { ...CALLIGRAPHY, width: 17, pressure: [0.9, 0.6, 1.15, 0.8, 0.4], ...options };
  paintStroke(sheet, '-23,-24 -14,-41 8,-44 24,-28 16,-8 2,4 0,18', style);
  paintDot(sheet, 0, 42, 9, { ...style, load: 1, jitter: 0.06 });
}
