import { INK, MALACHITE, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { paintDragonfly } from '../animals/dragonfly';
import { paintLotusBloom, paintLotusBud } from './lotusBloom';
import { GREEN_LEAF, paintLotusLeaf } from './lotusLeaf';
import { paintLotusStem } from './lotusStem';

/** Paints leaves, two blooms and a dragonfly on a bud at the lower left of a backdrop. */
export function paintLotusClump(sheet: Sheet): void {
  paintLotusStem(sheet, '398,1944 404,2060 432,2260', 0.6);
  paintLotusStem(sheet, '160,1940 150,2100 90,2480');
  paintLotusStem(sheet, '150,2200 200,2380 180,2560', 0.9);
  paintLotusLeaf(transformSheet(sheet, { x: 10, y: 1960, scale: 0.85, rotation: -0.2, seed: 2 }), {
    ...GREEN_LEAF,
    aspect: 0.48,
    droop: 30,
    density: 0.6,
  });
  paintLotusLeaf(transformSheet(sheet, { x: 110, y: 2130, scale: 1.25, rotation: 0.2, seed: 3 }), {
    pigment: mixPigments(MALACHITE, INK, 0.35),
    tipPigment: mixPigments(MALACHITE, INK, 0.75),
    aspect: 0.52,
    droop: 36,
    density: 0.9,
  });
  paintLotusBloom(transformSheet(sheet, { x: 160, y: 1950, scale: 0.95, rotation: 0.05, seed: 5 }));
  paintLotusStem(sheet, '280,2180 276,2320 310,2500', 0.6);
  paintLotusBloom(
    transformSheet(sheet, {
      x: 280,
      y: 2184,
      scale: 0.66,
      rotation: 0.1,
      isMirrored: true,
      seed: 8,
    }),
    'white',
  );
  paintDragonfly(
    transformSheet(sheet, {
      x: 408,
      y: 1812,
      scale: 0.3,
      rotation: 1.15,
      isMirrored: true,
      seed: 9,
    }),
  );
  paintLotusBud(transformSheet(sheet, { x: 398, y: 1952, scale: 0.8, rotation: 0.08 }));
}
