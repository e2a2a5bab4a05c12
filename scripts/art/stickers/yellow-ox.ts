import { paintStroke, paintWash } from '../engine/brush';
import { MALACHITE, SAP_GREEN } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { defineSticker } from '../engine/sticker';
import { paintOx } from '../subjects/animals/ox';
import { paintGrassTuft } from '../subjects/plants/grass';
import { paintBackgroundDisc } from '../techniques/backgroundDisc';

function paintMeadow(sheet: Sheet): void {
  paintBackgroundDisc(transformSheet(sheet, { x: 10, y: -246 }), {
    pigment: SAP_GREEN,
    density: 0.5,
    accentPigment: MALACHITE,
  });
  paintWash(sheet, '-266,-6 -200,-48 10,-58 220,-48 280,-4 200,44 10,62 -190,44', {
    mottle: 0.7,
    rim: 0.8,
    roughness: 3,
    bleed: 5,
    pigment: SAP_GREEN,
    density: 0.8,
    opacity: 1,
    granulation: 0.04,
  });
  paintStroke(sheet, '-250,2 -140,36 20,46 220,24', {
    width: 34,
    pigment: MALACHITE,
    density: 0.5,
    side: 0.5,
    bleed: 5,
    softness: 0.7,
    granulation: 0.04,
  });
  for (const [x, y] of [
    [-222, 10],
    [236, 14],
  ]) {
    paintGrassTuft(transformSheet(sheet, { x, y, scale: 1.7 }), 46, 5, 1.2);
  }
}

function paintCalf(sheet: Sheet): void {
  const calf = transformSheet(sheet, { x: 30, y: 8, scale: 0.92 });
  paintOx(calf, { x: -104, y: -356, scale: 1.72, rotation: -0.1, seed: 2 });
}

export const artwork = defineSticker({
  transform: { x: 378, y: 622, scale: 1.02 },
  paintBackground: paintMeadow,
  paintSubject: paintCalf,
});
