import { paintStroke, paintWash } from '../../engine/brush';
import { BLUE_INK, GAMBOGE, INK, ORANGE, VERMILION, mixPigments } from '../../engine/pigments';
import { transformSheet, type Sheet } from '../../engine/sheet';
import { WHITE_FILL } from '../../techniques/markStyles';
import { paintBattlements, paintBrickwork } from './frontierWall';

const PLATFORM = '-132,0 -112,-128 112,-128 132,0';
const GATEWAY = '-34,0 -34,0 -34,-52 -22,-78 0,-86 22,-78 34,-52 34,0 34,0';
const EAVES = '-112,-60 -80,-47 0,-45 80,-47 112,-60';
const ROOF_TOP = '104,-62 74,-66 54,-82 54,-82 0,-80 -54,-82 -54,-82 -74,-66 -104,-62';
const PENNANT = '0,-110 0,-110 26,-108 50,-96 80,-98 80,-98 52,-80 26,-80 0,-70 0,-70';

function paintStorey(sheet: Sheet): void {
  paintWash(sheet, '-72,0 -72,-50 72,-50 72,0', {
    isPolygon: true,
    pigment: mixPigments(VERMILION, INK, 0.25),
    density: 1,
    opacity: 1,
    mottle: 0.6,
  });
  for (const x of [-46, -16, 16, 46]) {
    paintStroke(sheet, `${x},-35 ${x},-18`, {
      width: 14,
      pigment: GAMBOGE,
      density: 0.65,
      opacity: 1,
      pressure: 1,
      isFlat: true,
      roughness: 0.6,
    });
  }
  paintWash(sheet, `${EAVES} ${ROOF_TOP}`, {
    pigment: BLUE_INK,
    density: 1.5,
    opacity: 1,
    mottle: 0.7,
  });
  paintStroke(sheet, EAVES, { width: 8, density: 2, pressure: [0.3, 1, 1, 1, 0.3] });
  paintStroke(sheet, ROOF_TOP, {
    ...WHITE_FILL,
    width: 11,
    pressure: [0.2, 0.8, 1, 0.8, 0.2],
    dryness: 0.15,
    roughness: 3,
  });
}

function paintBanner(sheet: Sheet): void {
  paintWash(sheet, PENNANT, { pigment: VERMILION, density: 1, opacity: 1, mottle: 0.6 });
  paintStroke(sheet, '0,0 0,-120', { width: 4, density: 1.8, pressure: [1, 0.6], roughness: 0.5 });
}

/** Paints a gate under a two-storey tower, 264 units wide and 275 tall, that stands on the origin. */
export function paintFrontierGate(sheet: Sheet): void {
  paintStorey(transformSheet(sheet, { y: -206, scale: 0.78 }));
  paintStorey(transformSheet(sheet, { y: -134 }));
  paintBanner(transformSheet(sheet, { x: 138, y: -72, scale: 0.85 }));
  paintBattlements(sheet, '-104,-128 104,-128', 15);
  paintBrickwork(sheet, PLATFORM, 0.45);
  const mask = paintWash(sheet, GATEWAY, { pigment: GAMBOGE, density: 0.55, opacity: 1 });
  paintStroke(sheet, GATEWAY, {
    width: 36,
    pigment: ORANGE,
    density: 0.7,
    pressure: 1,
    bleed: 7,
    softness: 1,
    mask,
  });
  paintStroke(sheet, GATEWAY, {
    width: 10,
    density: 1.5,
    pressure: [0.7, 1, 0.8, 1, 0.6],
    dryness: [0.1, 0.4],
  });
  for (const corner of ['-112,-128 -132,0', '112,-128 132,0']) {
    paintStroke(sheet, corner, { width: 6, density: 1.2, dryness: [0.2, 0.5] });
  }
}
