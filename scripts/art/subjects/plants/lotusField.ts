import { paintDot, paintStroke } from '../../engine/brush';
import { lerp } from '../../engine/math';
import { INDIGO, MALACHITE, ROUGE, SAP_GREEN, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';

const DEEP_GREEN = mixPigments(MALACHITE, INDIGO, 0.3);

function paintDistantBloom(sheet: Sheet): void {
  paintStroke(sheet, '0,-20 1,4', { width: 2.5, pigment: DEEP_GREEN, pressure: 1, roughness: 0.5 });
  for (const petal of ['0,-20 -10,-27 -14,-38', '0,-20 10,-27 14,-38', '0,-20 0,-32 0,-45']) {
    paintStroke(sheet, petal, {
      width: 12,
      pigment: ROUGE,
      density: 0.5,
      pressure: [0.4, 1, 0.1],
      load: [0.4, 1.4],
      opacity: 0.9,
      roughness: 0.5,
    });
  }
}

/** Paints distant leaves and blooms in a `width` by `depth` px area, larger towards the bottom. */
export function paintLotusField(sheet: Sheet, width: number, depth: number): void {
  const { random } = sheet;
  const leafCount = Math.round((width * depth) / 520);
  for (let index = 0; index < leafCount; index++) {
    const proximity = (index / leafCount) ** 1.8;
    const plant = transformSheet(sheet, {
      x: random(0, width * lerp(1, 0.5, proximity)),
      y: depth * proximity,
      scale: lerp(0.4, 1.1, proximity),
    });
    const leaf = transformSheet(plant, { rotation: random(-0.2, 0.2) });
    paintDot(leaf, 0, 0, random(28, 46), {
      aspect: 0.34,
      pigment: mixPigments(SAP_GREEN, DEEP_GREEN, random(0.2, 1)),
      density: lerp(0.22, 0.5, proximity) * random(0.7, 1.2),
      opacity: 0.6,
      bleed: 3,
      softness: 0.4,
      mottle: 0.6,
    });
    if (index % 9 === 8) paintDistantBloom(plant);
  }
}
