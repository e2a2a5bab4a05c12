import { LEAF_PRESSURE, paintDot, paintStroke } from '../engine/brush';
import { GAMBOGE, MALACHITE, ORANGE, ROUGE, SAP_GREEN, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { defineSticker } from '../engine/sticker';
import { paintGibbon } from '../subjects/animals/gibbon';
import { paintPerch } from '../subjects/trees/perch';
import { paintBackgroundDisc } from '../techniques/backgroundDisc';
import { paintOutlinedShape } from '../techniques/outlinedShape';

const LEAVES = [
  { x: -104, y: -266, rotation: 3.3 },
  { x: -96, y: -264, rotation: 2.5 },
  { x: -30, y: -256, rotation: 3.8 },
  { x: 244, y: -240, rotation: 1.3 },
];

function paintLeaf(sheet: Sheet): void {
  paintStroke(sheet, '0,0 40,-6 84,0', {
    width: 34,
    pigment: SAP_GREEN,
    tipPigment: MALACHITE,
    density: 1.2,
    load: [1.5, 1, 0.8],
    pressure: LEAF_PRESSURE,
    side: 0.4,
    opacity: 1,
    rim: 0.9,
  });
  paintStroke(sheet, '0,0 36,-5 68,-2', { width: 4, density: 0.7 });
}

function paintPeach(sheet: Sheet): void {
  paintLeaf(transformSheet(sheet, { x: 14, y: 38, scale: 0.72, rotation: 0.2 }));
  paintOutlinedShape(sheet, {
    edges: ['10,-50 -8,-43 -30,-34 -46,-8 -38,30 -4,42', '2,41 32,36 48,4 42,-24 26,-40 10,-50'],
    fill: { pigment: GAMBOGE, density: 0.2 },
    contour: { width: 7 },
    paintInterior: (mask) =>
      paintDot(sheet, 4, -30, 46, { pigment: ROUGE, density: 0.62, bleed: 12, softness: 1, mask }),
  });
  paintStroke(sheet, '12,-44 22,-16 16,16', { width: 5, pigment: ROUGE, density: 0.7 });
}

function paintDawn(sheet: Sheet): void {
  paintBackgroundDisc(transformSheet(sheet, { x: 10, y: 8, scale: 1.04 }), {
    pigment: mixPigments(ORANGE, GAMBOGE, 0.15),
    density: 0.42,
    accentPigment: ORANGE,
  });
}

function paintLeafyBranch(sheet: Sheet): void {
  paintPerch(sheet, '270,-226 206,-262 120,-264 10,-252 -110,-266');
  for (const leaf of LEAVES) paintLeaf(transformSheet(sheet, leaf));
}

function paintHangingGibbon(sheet: Sheet): void {
  paintPeach(transformSheet(sheet, { x: -250, y: -56 }));
  paintGibbon(sheet, paintLeafyBranch);
}

export const artwork = defineSticker({
  transform: { x: 392, y: 396, scale: 1.02 },
  paintBackground: paintDawn,
  paintSubject: paintHangingGibbon,
});
