import { paintStroke } from '../engine/brush';
import { GAMBOGE, SAP_GREEN, mixPigments } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { defineSticker } from '../engine/sticker';
import { paintDragonfly } from '../subjects/dragonfly';
import { paintLotusBud } from '../subjects/lotusBloom';
import { GREEN_LEAF, paintLotusLeaf } from '../subjects/lotusLeaf';
import { paintRoundWash } from '../subjects/roundWash';

const LEGS = ['-34,-10 -76,14 -76,14 -102,62', '-14,4 -44,44 -44,44 -90,74'];

function paintBackground(sheet: Sheet): void {
  paintRoundWash(sheet, 256, mixPigments(GAMBOGE, SAP_GREEN, 0.5), 0.46, SAP_GREEN);
  const leaf = transformSheet(sheet, { x: -60, y: 226, scale: 0.86, rotation: 0.06, seed: 8 });
  paintLotusLeaf(leaf, { ...GREEN_LEAF, aspect: 0.34, droop: 0, density: 0.85 });
  paintLotusBud(transformSheet(sheet, { x: -128, y: 236, scale: 1.25, rotation: 0.16, seed: 5 }));
}

function paintSubject(sheet: Sheet): void {
  for (const leg of LEGS) paintStroke(sheet, leg, { width: 7, density: 2, pressure: [1, 0.6] });
  paintDragonfly(
    transformSheet(sheet, { x: -10, y: -52, scale: 1.12, rotation: -0.2, seed: 2 }),
    1.35,
  );
}

export const artwork = defineSticker({
  transform: { x: 392, y: 384, scale: 1.05 },
  paintBackground,
  paintSubject,
});
