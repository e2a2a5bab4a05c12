import { paintStroke, paintWash } from '../engine/brush';
import { GAMBOGE, MALACHITE, SAP_GREEN, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { defineSticker } from '../engine/sticker';
import { paintDragonfly } from '../subjects/animals/dragonfly';
import { paintLotusBud } from '../subjects/plants/lotusBloom';
import { paintPond } from '../subjects/water/pond';
import { paintBackgroundDisc } from '../techniques/backgroundDisc';

const LILY_PAD =
  '-86,250 -86,250 10,236 10,236 -40,214 -130,212 -196,236 -160,272 -60,282 16,264 16,264';
const LEGS = [
  '-20,44 -50,68 -50,68 -58,110 -58,110 -69,114',
  '-8,52 -28,80 -28,80 -52,112 -52,112 -45,121',
];

function paintBackground(sheet: Sheet): void {
  paintBackgroundDisc(sheet, {
    pigment: mixPigments(GAMBOGE, SAP_GREEN, 0.4),
    density: 0.44,
    accentPigment: SAP_GREEN,
  });
  paintPond(transformSheet(sheet, { x: -6, y: 226, scale: 0.92 }));
  const pad = {
    pigment: SAP_GREEN,
    tipPigment: MALACHITE,
    density: 1.1,
    opacity: 1,
    rim: 1,
    mottle: 0.7,
  };
  paintWash(sheet, LILY_PAD, pad);
  paintStroke(sheet, '-76,200 -80,230 -78,256', { ...pad, width: 13, density: 1.9, pressure: 1 });
  paintLotusBud(transformSheet(sheet, { x: -80, y: 226, scale: 1.08, rotation: 0.24, seed: 5 }));
}

function paintSubject(sheet: Sheet): void {
  const dragonfly = transformSheet(sheet, { x: -12, y: -62, scale: 1.14, rotation: -0.2, seed: 2 });
  for (const leg of LEGS)
    paintStroke(dragonfly, leg, { width: 6.5, density: 2, pressure: [1, 0.7], roughness: 0.6 });
  paintDragonfly(dragonfly, 1.3);
}

export const artwork = defineSticker({
  transform: { x: 394, y: 392, scale: 1.05 },
  paintBackground,
  paintSubject,
});
