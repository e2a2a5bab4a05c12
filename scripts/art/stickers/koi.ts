import { LEAF_PRESSURE, paintDot, paintStroke } from '../engine/brush';
import { MALACHITE, SAP_GREEN } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { defineSticker } from '../engine/sticker';
import { paintKoi } from '../subjects/animals/koi';
import { paintPeachBlossom } from '../subjects/trees/peachBlossom';
import { POND_HIGHLIGHT, POND_WATER } from '../subjects/water/pond';

const BLOSSOMS = [
  { x: -138, y: 146, scale: 1.6, rotation: 0.3, seed: 4 },
  { x: -60, y: 186, scale: 1.05, rotation: 1, seed: 4 },
];

function paintBackground(sheet: Sheet): void {
  paintDot(sheet, -10, 16, 210, { ...POND_WATER, density: 0.3, jitter: 0.01 });
  const eddy = '-150,-110 -196,10 -156,136 -30,202 110,166 180,50 166,-80';
  paintStroke(sheet, eddy, { ...POND_WATER, width: 62, density: 0.45 });
  for (const path of ['-50,90 0,104 56,76', '-20,126 10,130 40,118']) {
    paintStroke(sheet, path, POND_HIGHLIGHT);
  }
  const leaf = { width: 30, pigment: SAP_GREEN, density: 1.3, pressure: LEAF_PRESSURE, side: 0.5 };
  for (const path of ['-150,150 -196,150 -238,124', '-140,160 -160,200 -196,220']) {
    paintStroke(sheet, path, { ...leaf, opacity: 1 });
  }
  for (const transform of BLOSSOMS) paintPeachBlossom(transformSheet(sheet, transform));
  const bubble = { pigment: MALACHITE, density: 0.35, rim: 2.5, jitter: 0.04 };
  paintDot(sheet, -228, -148, 10, bubble);
  paintDot(sheet, -212, -186, 16, bubble);
}

export const artwork = defineSticker({
  transform: { x: 386, y: 380, scale: 1.25 },
  paintBackground,
  paintSubject: paintKoi,
});
