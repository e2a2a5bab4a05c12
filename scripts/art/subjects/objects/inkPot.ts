import { LEAF_PRESSURE, paintDot, paintStroke } from '../../engine/brush';
import { INDIGO } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import type { Mask } from '../../engine/style';
import { SHADE, WHITE_FILL } from '../../techniques/markStyles';
import { paintOutlinedShape } from '../../techniques/outlinedShape';

const LEFT_WALL = '-30,-52 -32,-38 -60,-14 -62,26 -34,56';
const RIGHT_WALL = '34,56 62,26 60,-14 32,-38 30,-52';
const GLAZE = { pigment: INDIGO, density: 1.1, roughness: 0.6 };

function paintDecoration(sheet: Sheet, mask: Mask): void {
  paintStroke(sheet, RIGHT_WALL, { ...SHADE, width: 40, pigment: INDIGO, mask });
  for (const band of ['-50,-30 0,-22 50,-30', '-54,42 0,52 54,42']) {
    paintStroke(sheet, band, { ...GLAZE, width: 7, pressure: 1, mask });
  }
  for (let index = 0; index < 5; index++) {
    const petal = transformSheet(sheet, { y: 14, rotation: (index * Math.PI * 2) / 5 });
    paintStroke(petal, '0,-4 0,-16', { ...GLAZE, width: 12, pressure: [0.2, 1] });
  }
  for (const leaf of ['-26,16 -40,14 -54,2', '26,16 40,14 54,2']) {
    paintStroke(sheet, leaf, { ...GLAZE, width: 11, density: 0.7, pressure: LEAF_PRESSURE });
  }
}

/** Paints a blue-and-white pot, 125 wide, around the origin. Its mouth is at (0, -56). */
export function paintInkPot(sheet: Sheet): void {
  paintOutlinedShape(sheet, {
    edges: [LEFT_WALL, '-34,56 0,61 34,56', RIGHT_WALL],
    fill: WHITE_FILL,
    contour: { width: 6.5, roughness: 0.7 },
    paintInterior: (mask) => paintDecoration(sheet, mask),
  });
  paintOutlinedShape(sheet, {
    edges: ['-42,-56 -26,-69 26,-69 42,-56 26,-42 -26,-42 -42,-55'],
    fill: WHITE_FILL,
    contour: { width: 5, roughness: 0.7, dryness: 0.1 },
  });
  paintDot(sheet, 0, -56, 31, { aspect: 0.28, density: 2.6, jitter: 0.02, roughness: 0.5 });
}
