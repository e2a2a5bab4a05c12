import { paintStroke } from '../engine/brush';
import { defineIllustration } from '../engine/illustration';
import {
  GAMBOGE,
  INDIGO,
  INK,
  OCHRE,
  VERMILION,
  createPigment,
  mixPigments,
} from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { paintGlyph, paintQuestionMark, type Glyph } from '../subjects/objects/glyphs';
import { paintBackgroundDisc } from '../techniques/backgroundDisc';
import { paintOutlinedShape } from '../techniques/outlinedShape';

const GOLD = { pigment: GAMBOGE, density: 0.4, opacity: 1 };
const FIRST_LINE: readonly Glyph[] = ['山', '中', '月'];

function paintScroll(sheet: Sheet): void {
  paintStroke(sheet, '-26,-92 0,-114 0,-114 26,-92', {
    width: 3,
    density: 1.8,
    pressure: 1,
    roughness: 0.3,
  });
  paintOutlinedShape(sheet, {
    edges: ['-37,-90 37,-90', '37,-90 37,96', '37,96 -37,96', '-37,96 -37,-90'],
    fill: { pigment: VERMILION, density: 1.2, mottle: 0.6, granulation: 0.2, roughness: 0.6 },
    contour: { width: 4.5, roughness: 0.5, bleed: 1 },
  });
  for (const rod of ['-42,-90 42,-90', '-42,97 42,97']) {
    paintStroke(sheet, rod, {
      width: 10,
      pigment: mixPigments(OCHRE, INK, 0.5),
      density: 1.8,
      pressure: 1,
      opacity: 1,
      roughness: 0.5,
    });
  }
}

function paintScene(sheet: Sheet): void {
  paintBackgroundDisc(transformSheet(sheet, { scale: 0.52 }), {
    pigment: createPigment(78, 136, 196),
    density: 0.46,
    accentPigment: INDIGO,
  });
  const firstScroll = transformSheet(sheet, { x: -55, y: 2, scale: 1.06, rotation: 0.03 });
  paintScroll(firstScroll);
  FIRST_LINE.forEach((glyph, index) => {
    paintGlyph(transformSheet(firstScroll, { y: -54 + index * 56, scale: 0.52 }), glyph, GOLD);
  });
  const secondScroll = transformSheet(sheet, { x: 55, y: 2, scale: 1.06, rotation: -0.03 });
  paintScroll(secondScroll);
  paintQuestionMark(transformSheet(secondScroll, { y: 2, scale: 0.84 }), GOLD);
}

export const artwork = defineIllustration({
  width: 300,
  height: 300,
  maxKilobytes: 20,
  paint: (sheet) => paintScene(transformSheet(sheet, { x: 150, y: 150 })),
});
