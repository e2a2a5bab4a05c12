import { paintStroke, paintWash } from '../engine/brush';
import { OCHRE, VERMILION, createPigment } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { defineSticker } from '../engine/sticker';
import { paintKite, paintKiteString } from '../subjects/objects/kite';
import { paintBackgroundDisc } from '../techniques/backgroundDisc';
import { WHITE_FILL } from '../techniques/markStyles';

const SKY_BLUE = createPigment(96, 176, 228);
const CLOUD =
  '-84,22 -88,-4 -56,-16 -56,-16 -36,-46 4,-44 20,-20 20,-20 50,-24 66,-2 66,-2 96,6 84,26 0,30';

function paintBackground(sheet: Sheet): void {
  paintBackgroundDisc(sheet, { pigment: SKY_BLUE, density: 0.46, accentPigment: SKY_BLUE });
  for (const transform of [
    { x: -196, y: 36, scale: 0.62 },
    { x: 184, y: 30, scale: 0.74 },
  ]) {
    paintWash(transformSheet(sheet, transform), CLOUD, { ...WHITE_FILL, bleed: 4, softness: 0.4 });
  }
}

function paintReel(sheet: Sheet): void {
  const wood = { pigment: OCHRE, density: 1.5, opacity: 1, pressure: 1, rim: 1, side: 0.3 };
  paintStroke(sheet, '0,-50 0,92', { ...wood, width: 17 });
  paintWash(sheet, '-26,-30 26,-30 32,0 26,30 -26,30 -32,0', WHITE_FILL);
  for (const y of [-20, -10, 0, 10, 20]) {
    paintKiteString(transformSheet(sheet, { y }), '-31,-3 0,3 31,0', 3.4);
  }
  for (const flange of ['-38,-33 38,-33', '-38,35 38,35']) {
    paintStroke(sheet, flange, { ...wood, width: 16, pigment: VERMILION, density: 1.1 });
  }
}

function paintSubject(sheet: Sheet): void {
  paintKite(transformSheet(sheet, { x: 6, y: -90, scale: 1.02, rotation: -0.16, seed: 2 }));
  paintKiteString(sheet, '6,-90 -40,20 -104,116 -166,166', 5.5);
  paintReel(transformSheet(sheet, { x: -184, y: 176, rotation: -0.5 }));
}

export const artwork = defineSticker({
  transform: { x: 370, y: 386 },
  paintBackground,
  paintSubject,
});
