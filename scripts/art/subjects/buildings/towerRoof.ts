import { paintDot, paintStroke, paintWash } from '../../engine/brush';
import { GAMBOGE, INK, OCHRE, ORANGE, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import type { Point } from '../../engine/spline';
import type { Mask, StrokeOptions } from '../../engine/style';

export interface TowerRoof {
  eaveHalfWidth: number;
  ridgeHalfWidth: number;
  height: number;
}

const CORNER_LIFT = 34;
const TILE_ROW_COUNT = 8;
const ROOF_LINE: StrokeOptions = {
  density: 1.25,
  roughness: 1.4,
  dryness: [0.42, 0.3, 0.1],
  streak: 0.7,
  side: 0.5,
  bleed: 3,
  halo: 0.15,
};

/** Traces the right half of the eave, from the centre to the upturned corner. */
function traceEave({ eaveHalfWidth }: TowerRoof): Point[] {
  return [
    [0, 0],
    [eaveHalfWidth * 0.5, 0],
    [eaveHalfWidth * 0.84, -9],
    [eaveHalfWidth, -CORNER_LIFT],
  ];
}

/** Traces the right hip, from the upturned corner to the ridge. */
function traceHip({ eaveHalfWidth, ridgeHalfWidth, height }: TowerRoof): Point[] {
  const span = eaveHalfWidth - ridgeHalfWidth;
  return [
    [eaveHalfWidth, -CORNER_LIFT],
    [ridgeHalfWidth + span * 0.72, -19 - height * 0.1],
    [ridgeHalfWidth + span * 0.33, -12 - height * 0.42],
    [ridgeHalfWidth, -height],
  ];
}

function paintRoofHalf(sheet: Sheet, roof: TowerRoof, mask: Mask): void {
  const { eaveHalfWidth, ridgeHalfWidth, height } = roof;
  for (let row = 0; row < TILE_ROW_COUNT; row++) {
    const fraction = (row + 0.5) / TILE_ROW_COUNT;
    const topX = fraction * ridgeHalfWidth;
    const bottomX = fraction * eaveHalfWidth * 0.94;
    paintStroke(
      sheet,
      `${topX},${-height} ${topX * 0.62 + bottomX * 0.38},${-height * 0.45} ${bottomX},0`,
      {
        width: 9,
        pigment: mixPigments(OCHRE, ORANGE, 0.3),
        density: sheet.random(0.25, 0.75),
        pressure: [0.3, 1],
        dryness: [0.1, 0.4],
        side: 0.6,
        bleed: 3,
        softness: 0.35,
        mask,
      },
    );
  }
  paintStroke(sheet, traceEave(roof), {
    ...ROOF_LINE,
    width: 11,
    pressure: [0.35, 0.5, 0.8, 1, 0.15],
  });
  paintStroke(sheet, traceHip(roof), {
    ...ROOF_LINE,
    width: 6,
    density: 0.9,
    pressure: [0.2, 1, 0.4, 0.8],
    dryness: [0.2, 0.5],
  });

  const bellX = eaveHalfWidth - 9;
  paintStroke(sheet, `${bellX},-20 ${bellX},-4`, { width: 1.6, pressure: 1, roughness: 0 });
  paintDot(sheet, bellX, 0, 4, {
    aspect: 1.25,
    pigment: mixPigments(OCHRE, INK, 0.3),
    density: 1.3,
    roughness: 0.4,
  });
}

/** Paints a hipped roof of yellow glazed tiles. The origin is the centre of its eave. */
export function paintTowerRoof(sheet: Sheet, roof: TowerRoof): void {
  const ridgeEnd: Point = [roof.ridgeHalfWidth, -roof.height];
  const rightEdge = [...traceEave(roof), ...traceHip(roof), ridgeEnd];
  const leftEdge = rightEdge.map(([x, y]): Point => [-x, y]).reverse();
  const mask = paintWash(sheet, [...rightEdge, ...leftEdge], {
    pigment: GAMBOGE,
    tipPigment: mixPigments(GAMBOGE, ORANGE, 0.6),
    density: 0.62,
    opacity: 1,
    mottle: 0.9,
    bleed: 6,
    roughness: 2,
  });
  for (const isMirrored of [false, true])
    paintRoofHalf(transformSheet(sheet, { isMirrored }), roof, mask);
}
