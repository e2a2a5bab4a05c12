import { paintDot, paintStroke } from '../../engine/brush';
import { GAMBOGE, INK, OCHRE, SAP_GREEN, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { paintShadedShape, type ShapeStyle } from '../../techniques/outlinedShape';

const SHELL: ShapeStyle = {
  pigment: mixPigments(SAP_GREEN, INK, 0.2),
  density: 0.9,
  contourWidth: 3,
};
const WING: ShapeStyle = {
  pigment: mixPigments(GAMBOGE, SAP_GREEN, 0.4),
  density: 0.14,
  contourWidth: 3,
};
const VEIN = { width: 1.6, pigment: mixPigments(OCHRE, INK, 0.5), pressure: 1, roughness: 0.2 };
const WING_VEINS = ['16,8 17,40 9,78', '14,12 9,42 5,70', '3,44 11,48 19,42', '3,60 9,64 16,58'];

function paintSide(sheet: Sheet): void {
  paintStroke(sheet, '16,-8 27,-14 25,-27', { ...VEIN, width: 3.4, density: 1.6 });
  paintShadedShape(sheet, ['18,0 22,30 17,62 7,86', '7,86 0,60 1,30 8,14'], WING);
  for (const vein of WING_VEINS) paintStroke(sheet, vein, VEIN);
  paintDot(sheet, 18, -20, 4.5, { density: 2, opacity: 1, roughness: 0.3 });
  paintStroke(sheet, '10,-6 8,4 3,-2 0,10', { ...VEIN, width: 2.6, pigment: GAMBOGE, opacity: 1 });
}

/** Paints a cicada with closed wings, 115 units long, head up, with its thorax at the origin. */
export function paintCicada(sheet: Sheet): void {
  paintShadedShape(
    sheet,
    ['-17,-22 0,-27 17,-22', '17,-22 20,0 12,34 0,54', '0,54 -12,34 -20,0 -17,-22'],
    SHELL,
  );
  paintStroke(sheet, '-18,-12 0,-10 18,-12', { ...VEIN, width: 2.6, density: 1.6 });
  for (const isMirrored of [false, true]) paintSide(transformSheet(sheet, { isMirrored }));
}
