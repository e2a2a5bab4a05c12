import { paintDot, paintStroke } from '../../engine/brush';
import { GAMBOGE, ORANGE, VERMILION } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';

const CRACKER_COUNT = 14;

function paintSparks(sheet: Sheet): void {
  const { random } = sheet;
  paintDot(sheet, 0, 0, 24, {
    pigment: GAMBOGE,
    density: 0.8,
    opacity: 0.8,
    bleed: 8,
    softness: 1,
  });
  for (let rotation = -0.8; rotation < 4; rotation += random(0.45, 0.65)) {
    paintStroke(transformSheet(sheet, { rotation }), `10,0 ${random(28, 46)},0`, {
      width: 5,
      pigment: ORANGE,
      density: 1.2,
      pressure: [0.2, 1, 0.1],
      roughness: 0.4,
    });
  }
}

/** Paints a lit string of firecrackers that hangs 190 units below the origin. */
export function paintFirecrackers(sheet: Sheet): void {
  paintStroke(sheet, '0,0 0,146', { width: 2.5, density: 1.3, pressure: 1, roughness: 0.4 });
  for (let index = 0; index < CRACKER_COUNT; index++) {
    const cracker = transformSheet(sheet, {
      y: 22 + index * 7.5,
      isMirrored: index % 2 === 0,
      rotation: sheet.random(-0.15, 0.15),
    });
    paintStroke(cracker, '2,0 23,12', {
      width: 10,
      pigment: VERMILION,
      density: 1.1,
      pressure: 1,
      side: 0.3,
      isFlat: true,
      opacity: 1,
      roughness: 0.4,
    });
    paintStroke(cracker, '20,6 16,13', {
      width: 3,
      pigment: GAMBOGE,
      pressure: 1,
      opacity: 1,
      roughness: 0,
    });
  }
  paintSparks(transformSheet(sheet, { y: 152 }));
}
