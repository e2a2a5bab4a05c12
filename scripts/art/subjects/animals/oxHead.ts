import { LEAF_PRESSURE, paintDot, paintStroke } from '../../engine/brush';
import { INK, OCHRE, ORANGE, ROUGE } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { paintEye } from '../../techniques/facialFeatures';
import { paintShadedShape, type ShapeStyle } from '../../techniques/outlinedShape';
import { DARK_BROWN, HAIR, HIDE, PALE_PATCH, RUSSET } from './oxStyles';

const HORN: ShapeStyle = { pigment: OCHRE, shadePigment: INK, density: 0.22, contourWidth: 5 };
const MUZZLE: ShapeStyle = { pigment: ORANGE, density: 0.12, contourWidth: 5.5 };

function paintHornAndEar(sheet: Sheet): void {
  const mask = paintShadedShape(
    sheet,
    ['30,-70 58,-84 68,-102 62,-128', '62,-128 88,-106 86,-72 60,-50'],
    HORN,
  );
  paintDot(sheet, 70, -126, 24, { pigment: DARK_BROWN, density: 0.8, bleed: 8, softness: 1, mask });
  paintShadedShape(sheet, ['60,-40 98,-54 138,-34', '138,-34 106,-4 64,-12'], {
    ...HIDE,
    contourWidth: 5.5,
  });
  paintStroke(sheet, '72,-24 98,-28 124,-32', {
    width: 21,
    pigment: ROUGE,
    density: 0.4,
    pressure: LEAF_PRESSURE,
    opacity: 0.75,
    bleed: 3,
    softness: 0.6,
  });
}

/** Paints the head from the front around the origin, 276 units wide from ear to ear. */
export function paintOxHead(sheet: Sheet): void {
  for (const isMirrored of [false, true]) paintHornAndEar(transformSheet(sheet, { isMirrored }));
  const mask = paintShadedShape(
    sheet,
    ['-50,58 -78,14 -66,-48 -26,-76', '14,-79 66,-50 80,10 56,62'],
    { ...HIDE, density: 0.62, contourWidth: 7.5 },
  );
  paintStroke(sheet, '-4,-70 -7,-20 -8,50', { ...PALE_PATCH, width: 34, mask });
  for (const x of [-60, 54]) {
    paintDot(sheet, x, 14, 13, {
      pigment: ROUGE,
      density: 0.55,
      opacity: 0.6,
      bleed: 5,
      softness: 1,
      mask,
    });
  }
  paintShadedShape(
    sheet,
    ['-50,28 -6,19 38,28', '58,46 52,74 24,88', '-6,91 -38,88 -64,74 -69,46'],
    MUZZLE,
  );
  for (const x of [-30, 14]) {
    paintDot(sheet, x, 44, 5, { aspect: 1.25, pigment: DARK_BROWN, density: 1.5, roughness: 0.5 });
  }
  paintStroke(sheet, '-34,64 -8,73 20,63', { width: 4, density: 1.6, roughness: 0.5 });
  for (const x of [-41, 30]) paintEye(sheet, x, -12, 10);
  for (const path of ['2,-92 -16,-72 -26,-50', '0,-92 0,-68 -6,-44', '-2,-90 14,-72 18,-52']) {
    paintStroke(sheet, path, { ...HAIR, width: 17, pigment: RUSSET, density: 1.5 });
  }
}
