import { LEAF_PRESSURE, paintStroke } from '../engine/brush';
import { defineIllustration } from '../engine/illustration';
import { MALACHITE, SAP_GREEN } from '../engine/pigments';
import { transformSheet, type Sheet } from '../engine/sheet';
import { paintDuckling } from '../subjects/birds/duckling';
import { paintGoose } from '../subjects/birds/goose';
import { paintLotusBloom, paintLotusBud } from '../subjects/plants/lotusBloom';
import { GREEN_LEAF, paintLotusLeaf } from '../subjects/plants/lotusLeaf';
import { paintLotusStem } from '../subjects/plants/lotusStem';
import { POND_HIGHLIGHT, POND_WATER } from '../subjects/water/pond';
import { paintVignette } from '../techniques/vignette';

const RIPPLES = [
  '150,432 230,470 370,480',
  '400,478 520,466 596,428',
  '250,500 370,510 500,498',
  '90,404 140,398 200,402',
];

function paintWater(sheet: Sheet): void {
  paintVignette(transformSheet(sheet, { x: 360, y: 260 }), 340, 250, SAP_GREEN, 0.2);
  paintVignette(transformSheet(sheet, { x: 360, y: 436 }), 356, 100, MALACHITE, 0.36);
  for (const path of RIPPLES) {
    paintStroke(sheet, path, { ...POND_WATER, width: 12, density: 0.3, pressure: LEAF_PRESSURE });
  }
}

function paintLotus(sheet: Sheet): void {
  const stems = transformSheet(sheet, { scale: 0.55 });
  paintLotusStem(stems, '980,200 1070,460 1060,800', 0.9);
  paintLotusStem(stems, '200,520 216,660 250,800', 0.9);
  paintLotusStem(stems, '1180,560 1150,680 1120,800', 0.9);
  const canopy = transformSheet(sheet, { x: 530, y: 96, scale: 0.7, rotation: 0.16, seed: 4 });
  paintLotusLeaf(canopy, { ...GREEN_LEAF, aspect: 0.42, droop: 45, density: 0.75 });
  paintLotusBloom(transformSheet(sheet, { x: 112, y: 296, scale: 0.54, rotation: -0.14, seed: 5 }));
  paintLotusBud(transformSheet(sheet, { x: 648, y: 316, scale: 0.56, rotation: 0.22, seed: 5 }));
}

function paintScene(sheet: Sheet): void {
  paintWater(sheet);
  paintLotus(sheet);
  const goose = transformSheet(sheet, { x: 376, y: 426, scale: 0.8, seed: 3 });
  paintDuckling(
    transformSheet(goose, { x: 66, y: -144, scale: 1.05, rotation: -0.06, seed: 2 }),
    'sleeping',
  );
  paintGoose(goose, { expression: 'sleeping', headRotation: -0.1 });
  const waterline = '-214,-4 -120,30 10,40 130,26 214,-12';
  paintStroke(goose, waterline, {
    ...POND_WATER,
    width: 38,
    pressure: LEAF_PRESSURE,
    opacity: 1,
    dryness: 0,
  });
  paintStroke(goose, '-150,34 -40,52 90,46', POND_HIGHLIGHT);
  const pad = { ...GREEN_LEAF, aspect: 0.34, droop: 0, density: 0.75 };
  paintLotusLeaf(transformSheet(sheet, { x: 130, y: 448, scale: 0.5, seed: 8 }), pad);
  paintLotusLeaf(transformSheet(sheet, { x: 608, y: 470, scale: 0.36, seed: 2 }), pad);
}

export const artwork = defineIllustration({
  width: 720,
  height: 540,
  maxKilobytes: 65,
  paint: paintScene,
});
