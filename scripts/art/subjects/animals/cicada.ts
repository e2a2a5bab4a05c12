import { paintDot, paintStroke } from '../../engine/brush';
import { OCHRE, SAP_GREEN } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { paintShadedShape } from '../../techniques/outlinedShape';

/** Paints a cicada seen from above, 85 units long, head up, with its thorax at the origin. */
export function paintCicada(sheet: Sheet): void {
  paintStroke(sheet, '0,0 0,20 0,42', {
    width: 24,
    density: 1.4,
    pressure: [1, 0.9, 0.2],
    opacity: 1,
  });
  for (const isMirrored of [false, true]) {
    const half = transformSheet(sheet, { isMirrored });
    for (const leg of ['8,-10 14,-22 10,-28', '12,0 24,-4 28,4']) {
      paintStroke(half, leg, { width: 3, density: 1.7, roughness: 0.4 });
    }
    paintShadedShape(half, ['12,0 24,28 21,66', '21,66 6,44 2,10'], {
      pigment: SAP_GREEN,
      density: 0.3,
      contourWidth: 3,
    });
    for (const vein of ['9,8 17,32 19,58', '6,14 10,34 15,52']) {
      paintStroke(half, vein, { width: 1.6, density: 0.8, roughness: 0.3 });
    }
    paintDot(half, 14, -14, 4.5, { pigment: OCHRE, density: 2, opacity: 1, roughness: 0.3 });
  }
  paintDot(sheet, 0, -5, 15, {
    aspect: 0.85,
    density: 1.6,
    jitter: 0.05,
    opacity: 1,
    roughness: 0.5,
  });
}
