import { paintStroke, paintWash } from '../engine/brush';
import { GAMBOGE, MALACHITE, SAP_GREEN, VERMILION, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { paintGlyph } from '../subjects/objects/glyphs';
import { paintWritingBrush } from '../subjects/objects/writingBrush';
import { paintBambooSprig } from '../subjects/plants/bamboo';
import { WHITE_FILL } from '../techniques/markStyles';
import { defineModeCard } from '../techniques/modeCard';

const CELL_EDGES = ['-50,-50 50,-50', '50,-50 50,50', '50,50 -50,50', '-50,50 -50,-50'];
const RULE = { pigment: VERMILION, pressure: 1, roughness: 0.5 };

/** Paints a 田字格 practice cell of side 100 around the origin. */
function paintCell(sheet: Sheet): void {
  paintWash(sheet, CELL_EDGES.join(' '), { ...WHITE_FILL, isPolygon: true, roughness: 0.5 });
  for (let index = 0; index < 4; index++) {
    const quadrant = transformSheet(sheet, { rotation: (index * Math.PI) / 2 });
    for (const dash of ['0,0 7,0', '17,0 27,0', '37,0 48,0']) {
      paintStroke(quadrant, dash, { ...RULE, width: 2.6, density: 0.4 });
    }
  }
  for (const edge of CELL_EDGES) {
    paintStroke(sheet, edge, {
      ...RULE,
      width: 7,
      density: 0.9,
      pressure: [1, 0.6, 0.9, 0.4],
      dryness: [0.05, 0.3, 0.5],
      side: 0.5,
      bleed: 2,
      opacity: 1,
    });
  }
}

function paintPracticeCells(sheet: Sheet): void {
  paintBambooSprig(
    transformSheet(sheet, { x: -128, y: -54, scale: 0.72, rotation: -0.4, seed: 2 }),
    0.8,
  );
  const firstCell = transformSheet(sheet, { x: -98, y: 30, scale: 0.82, rotation: -0.05 });
  paintCell(firstCell);
  paintGlyph(transformSheet(firstCell, { scale: 0.8 }), '山');
  const lastCell = transformSheet(sheet, { x: 98, y: 30, scale: 0.82, rotation: 0.05 });
  paintCell(lastCell);
  paintGlyph(transformSheet(lastCell, { scale: 0.8 }), '月');
  const emptyCell = transformSheet(sheet, { y: 36, scale: 0.96 });
  paintCell(emptyCell);
  paintWash(emptyCell, CELL_EDGES.join(' '), {
    pigment: GAMBOGE,
    density: 0.3,
    mottle: 1,
    rim: 1.5,
    isPolygon: true,
  });
  paintWritingBrush(transformSheet(sheet, { x: -2, y: 26, scale: 0.9, rotation: 0.52 }));
}

export const artwork = defineModeCard({
  discPigment: mixPigments(MALACHITE, SAP_GREEN, 0.3),
  paintSubject: paintPracticeCells,
});
