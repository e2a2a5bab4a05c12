import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import { BLUE_INK, INDIGO, INK, mixPigments } from '../../engine/pigments';
import type { Sheet } from '../../engine/sheet';
import { parsePoints, sampleSpline } from '../../engine/spline';
import type { StrokeOptions } from '../../engine/style';

const RIDGE = '-180,-392 -90,-382 90,-382 180,-392';
const RIGHT_HIP = '180,-392 226,-326 276,-298 322,-300';
const EAVE = '322,-300 256,-258 120,-248 -120,-248 -256,-258 -322,-300';
const LEFT_HIP = '-322,-300 -276,-298 -226,-326 -180,-392';

const TILE_BLUE = mixPigments(INK, INDIGO, 0.5);

/** Paints a tiled hip roof in the coordinates of the inn. */
export function paintInnRoof(sheet: Sheet): void {
  const mask = paintWash(sheet, `${RIDGE} ${RIGHT_HIP} ${EAVE} ${LEFT_HIP}`, {
    pigment: TILE_BLUE,
    density: 0.36,
    opacity: 1,
    mottle: 0.8,
    bleed: 4,
  });
  for (const [x, y] of sampleSpline(parsePoints(EAVE), 29).slice(1, -1)) {
    paintStroke(sheet, `${x},${y} ${x * 0.83},${y - 52} ${x * 0.72},-390`, {
      width: 17,
      pigment: TILE_BLUE,
      density: sheet.random(0.4, 0.85),
      pressure: [1, 0.7],
      load: [1.2, 0.6],
      dryness: [0, 0.25, 0.5],
      side: 0.6,
      bleed: 3,
      softness: 0.3,
      mask,
    });
    paintDot(sheet, x, y, 8, { pigment: BLUE_INK, density: 1.3, bleed: 2 });
  }
  const edge: StrokeOptions = {
    width: 13,
    pigment: BLUE_INK,
    density: 1.7,
    pressure: [0.3, 1, 0.9, 1, 0.3],
    dryness: [0.1, 0.35],
    bleed: 3,
    halo: 0.15,
  };
  paintStroke(sheet, `-204,-416 ${RIDGE} 204,-416`, { ...edge, width: 20 });
  paintStroke(sheet, `-338,-318 ${LEFT_HIP}`, edge);
  paintStroke(sheet, `${RIGHT_HIP} 338,-318`, edge);
  paintStroke(sheet, EAVE, { ...edge, width: 6 });
}
