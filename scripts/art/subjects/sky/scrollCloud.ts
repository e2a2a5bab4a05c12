import { LEAF_PRESSURE, paintStroke, paintWash } from '../../engine/brush';
import { smoothstep } from '../../engine/math';
import type { Pigment } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { WHITE_FILL } from '../../techniques/markStyles';

const LOBES = [
  '-120,30 -156,16 -154,-18 -112,-28',
  '-112,-28 -96,-58 -54,-58',
  '-54,-58 -22,-86 26,-76 44,-42',
  '44,-42 80,-46 104,-18',
  '104,-18 160,-14 210,2 290,-2',
];
const UNDERSIDE = '290,-2 210,20 130,22 60,40 -30,34';
const SCROLLS = [
  '44,-42 30,-14 -4,-12 -16,-36 2,-48 14,-36',
  '-112,-28 -84,-18 -82,6 -104,12 -112,-4',
  '20,14 80,10 130,2 190,10',
];

/** Paints a curled cloud (祥云), 450 units wide, whose tail trails to the right of the origin. */
export function paintScrollCloud(sheet: Sheet, pigment: Pigment, density: number): void {
  const outline = [...LOBES, UNDERSIDE].join(' ');
  const [, topY] = sheet.transformPoint([0, -86]);
  const [, bottomY] = sheet.transformPoint([0, 44]);
  const fadeHeight = 44 * sheet.scale;
  paintWash(sheet, outline, {
    ...WHITE_FILL,
    density: 0.5,
    mask: (_, y) => smoothstep(bottomY, bottomY - fadeHeight, y),
  });
  paintWash(sheet, outline, {
    pigment,
    density: density * 0.62,
    opacity: 0.8,
    bleed: 9,
    softness: 0.55,
    mottle: 0.5,
    rim: 0,
    halo: 0,
    roughness: 4,
    load: (_, y) => smoothstep(bottomY + fadeHeight, topY, y),
  });
  // Opaque lines replace the wash beneath them, so the darkest pixel stays close to `density`.
  for (const path of [...LOBES, ...SCROLLS]) {
    paintStroke(sheet, path, {
      width: 6,
      pigment,
      density,
      opacity: 1,
      pressure: LEAF_PRESSURE,
      dryness: [0.15, 0.45],
      rim: 0,
      halo: 0,
      mottle: 0.1,
      roughness: 1,
    });
  }
}
