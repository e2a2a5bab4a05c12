import { paintStroke } from '../engine/brush';
import { INK, OCHRE, ORANGE, VERMILION, createPigment, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { paintGlyph, paintQuestionMark, type Glyph } from '../subjects/objects/glyphs';
import { paintPeachBlossom } from '../subjects/trees/peachBlossom';
import { defineModeCard } from '../techniques/modeCard';
import { paintOutlinedShape } from '../techniques/outlinedShape';

const BLOSSOMS = [
  { x: 112, y: 58, scale: 0.7 },
  { x: -116, y: -40, scale: 0.56, rotation: 0.6 },
];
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
    fill: { pigment: ORANGE, density: 0.4, mottle: 0.8, roughness: 1.5, bleed: 3 },
    contour: { width: 4, density: 1, dryness: [0.2, 0.45, 0.6], roughness: 0.8, bleed: 1 },
    paintInterior: (mask) => {
      for (const path of ['-19,-92 -18,0 -20,98', '19,98 18,0 20,-92']) {
        paintStroke(sheet, path, {
          width: 46,
          pigment: VERMILION,
          density: 0.42,
          pressure: 1,
          load: [1.5, 0.9, 0.6],
          side: 0.6,
          dryness: [0, 0.15, 0.5],
          streak: 0.5,
          isFlat: true,
          mask,
        });
      }
    },
  });
  for (const rod of ['-42,-90 42,-90', '-42,97 42,97']) {
    paintStroke(sheet, rod, {
      width: 10,
      pigment: mixPigments(OCHRE, INK, 0.5),
      density: 1.3,
      pressure: [1, 0.8, 1],
      side: 0.6,
      dryness: [0.1, 0.35],
      opacity: 1,
      roughness: 0.5,
    });
  }
}

function paintCouplet(sheet: Sheet): void {
  const firstScroll = transformSheet(sheet, { x: -55, y: 2, scale: 1.06, rotation: 0.03 });
  paintScroll(firstScroll);
  FIRST_LINE.forEach((glyph, index) => {
    paintGlyph(transformSheet(firstScroll, { y: -54 + index * 56, scale: 0.52 }), glyph);
  });
  const secondScroll = transformSheet(sheet, { x: 55, y: 2, scale: 1.06, rotation: -0.03 });
  paintScroll(secondScroll);
  paintQuestionMark(transformSheet(secondScroll, { y: 2, scale: 0.84 }));
  for (const blossom of BLOSSOMS) paintPeachBlossom(transformSheet(sheet, blossom));
}

export const artwork = defineModeCard({
  discPigment: createPigment(78, 136, 196),
  paintSubject: paintCouplet,
});
